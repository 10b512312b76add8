import { once } from 'node:events';
import { systemClock } from '../clock';
import type { Config } from '../config';
import { createLog } from '../log';
import { startServer } from '../server';

export async function start(config: Config): Promise<void> {
  const log = createLog(config.settings.LOG_LEVEL);
  const signalled = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const { url, stop } = await startServer(config, systemClock, log);

  const addresses = url ? [`App      ${url}/app/`, `Console  ${url}/moderator/`] : [];
  console.log([`Football News is running in ${config.mode} mode`, ...addresses].join('\n  '));

  await signalled;
  log.info('Stopping');
  await stop();
}
