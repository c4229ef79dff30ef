import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const EXPO_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exportBundle(projectDirectory: string, options: readonly string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...options], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
