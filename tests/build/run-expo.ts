import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const MOBILE_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

/** Runs an Expo command with the production configuration. */
export function runExpo(directory, ...commandArguments) {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      APP_VARIANT: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
