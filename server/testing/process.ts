import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../config';
import { packagePath } from '../paths';
import { httpClient } from './client';

/** A free port, and nothing fetched from outside. */
export const SELF_CONTAINED = { PORT: '0', TRANSLATOR_MODEL: 'none', FIXTURES_URL: 'none' };

const BUILT_COMMAND = [process.execPath, packagePath('dist', 'football-news.js')];

/** Runs `football-news` as an operator would, with no model and on a free port. */
export function runCommand(
  args: string[],
  settings: Environment,
  [program, ...first] = BUILT_COMMAND,
) {
  const env = { PATH: process.env.PATH, ...SELF_CONTAINED, ...settings };
  const child = spawn(program!, [...first, ...args], { env: env as NodeJS.ProcessEnv });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    child,
    exited,
    output: () => output,
    kill(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** `football-news start`, once it says that it is running. */
export async function startProcess(args: string[], settings: Environment, command?: string[]) {
  const run = runCommand(['start', ...args], settings, command);
  await new Promise<void>((resolve, reject) => {
    run.child.stdout.on('data', () => run.output().includes('is running') && resolve());
    void run.exited.then(() => reject(new Error(`The server did not start:\n${run.output()}`)));
  });
  const url = /App +(http:\S+)\/app\//.exec(run.output())?.[1] ?? '';
  return { ...run, url, guest: httpClient(url) };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Signs in with a sample token and finishes onboarding. */
export async function signUp(url: string, nickname: string) {
  const { body } = await httpClient(url).post('/auth/social', {
    provider: 'kakao',
    token: `sample:${nickname}`,
  });
  const headers = { authorization: `Bearer ${body.token}` };
  await httpClient(url, headers).put('/me', { nickname, teamId: 'arsenal' });
  return { token: body.token as string, at: (address: string) => httpClient(address, headers) };
}
