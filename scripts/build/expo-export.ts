import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project, with every call that it makes to Expo's servers off. */
export function runExpo(projectRoot: string, command: string[]): void {
  execFileSync(process.execPath, [expoCli, ...command], {
    cwd: projectRoot,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}

export function expoExport(projectRoot: string, options: string[]): void {
  runExpo(projectRoot, ['export', ...options]);
}
