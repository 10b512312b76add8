import type { Config } from '../config';
import { loadBackup } from '../db/backup/load';
import { writeBackup } from '../db/backup/write';
import { connect } from '../db/connect';
import type { Database } from '../db/database';
import { constants } from '../db/schema/system';
import { createLog } from '../log';
import { messageOf, OperatorError } from '../operator-error';

async function withDatabase(
  config: Config,
  failure: string,
  work: (db: Database) => Promise<string>,
): Promise<void> {
  const { db, close } = await connect(config, createLog(config.settings.LOG_LEVEL));
  try {
    console.log(await work(db));
  } catch (error) {
    throw new OperatorError(`${failure}: ${messageOf(error)}`);
  } finally {
    await close();
  }
}

export function backup(config: Config, file: string): Promise<void> {
  return withDatabase(config, 'No backup was made', async (db) => {
    // A mistyped DATA_DIR or a forgotten --live must not replace a good backup with an empty one.
    if ((await db.$count(constants)) === 0) throw new Error('this database has never been started');
    await writeBackup(db, file);
    return `Wrote ${file}`;
  });
}

export function restore(config: Config, file: string): Promise<void> {
  return withDatabase(
    config,
    `${file} was not restored`,
    async (db) => `Restored ${await loadBackup(db, file)} rows`,
  );
}
