import type { BuildOptions } from 'esbuild';

/** Cloud Functions installs these itself. Everything else is bundled. */
export const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export function getBackendBuildOptions(entryPoint: string, outfile: string) {
  return {
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  } satisfies BuildOptions;
}
