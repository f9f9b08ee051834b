import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies, version } from '../package.json';
import { EXTERNAL_PACKAGES, getBackendBuildOptions } from './backendBundle';

const outputDirectory = process.argv[2] ?? 'backend/dist';

buildSync({
  ...getBackendBuildOptions('backend/src/index.ts', join(outputDirectory, 'index.js')),
  sourcemap: true,
});

const manifest = {
  name: 'soldbell-backend',
  version,
  private: true,
  main: 'index.js',
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
};
writeFileSync(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
