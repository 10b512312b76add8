import type { Logger } from 'pino';
import type { Config } from '../config';
import { messageOf, OperatorError } from '../operator-error';
import type { Connection } from './database';

/** Opens the configured database and brings its schema up to date. */
export async function connect(
  { databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>,
  log: Logger,
): Promise<Connection> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl, log);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(dataDir).catch((error: unknown) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`DATA_DIR ${dataDir} cannot be used: ${messageOf(error)}`);
  });
}
