import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../../dev/stack/loopback';

/** Exports a minified web build of an Expo project into its `dist` directory. */
export async function exportWebApp(projectDirectory = 'dev'): Promise<void> {
  await execa('expo', ['export', '--platform', 'web'], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...OFFLINE_ENVIRONMENT, CI: '1' },
  });
}
