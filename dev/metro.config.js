const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { enableInlineRequires } = require('../scripts/enableInlineRequires');

const config = enableInlineRequires(getDefaultConfig(__dirname));
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
