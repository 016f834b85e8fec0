import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** Starts Expo's bundler for a workspace in `apps`. It ends with this process, and only its errors are shown. */
export function startMetro(workspace: string, options: string[], variables: Record<string, string>): ChildProcess {
  const directory = join(import.meta.dirname, '../..', workspace);
  const expoCli = createRequire(join(directory, 'package.json')).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCli, 'start', ...options], {
    cwd: directory,
    // Offline and headless: Expo needs no account and opens no window.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  return metro;
}
