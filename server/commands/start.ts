import { once } from 'node:events';
import { systemClock } from '../clock';
import type { Config } from '../config';
import { createLog } from '../log';
import { consoleAdvice } from '../moderation/accounts';
import { startServer } from '../server';

export async function start(config: Config): Promise<void> {
  const log = createLog(config.settings.LOG_LEVEL);
  const signalled = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const { context, url, stop } = await startServer(config, systemClock, log);

  const advice = url && (await consoleAdvice(context));
  const addresses = url ? [`App      ${url}/app/`, `Console  ${url}/moderator/  ${advice}`] : [];
  console.log([`Football News is running in ${config.mode} mode`, ...addresses].join('\n  '));

  await signalled;
  log.info('Stopping');
  await stop();
}
