import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` in a project, with every call that the CLI makes to Expo's servers off. */
export function expoExport(projectRoot: string, options: string[]): void {
  execFileSync(process.execPath, [expoCli, 'export', ...options], {
    cwd: projectRoot,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}
