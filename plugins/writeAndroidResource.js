const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Writes `contents` to `resourcePath` under the app's `res` directory, from within an Android mod. */
exports.writeAndroidResource = ({ modRequest }, resourcePath, contents) => {
  const filePath = path.join(modRequest.platformProjectRoot, 'app/src/main/res', resourcePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
};
