import { rm } from 'node:fs/promises';
import type { Config } from '../config';
import { loadBackup } from '../db/backup/load';
import { writeBackup } from '../db/backup/write';
import { connect } from '../db/connect';
import type { Database } from '../db/database';
import { FolderInUse } from '../db/embedded/folder';
import { snapshot } from '../db/embedded/snapshot';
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

function backUpFrom(config: Config, file: string): Promise<void> {
  return withDatabase(config, 'No backup was made', async (db) => {
    // A mistyped DATA_DIR or a forgotten --live must not replace a good backup with an empty one.
    if ((await db.$count(constants)) === 0) throw new Error('this database has never been started');
    await writeBackup(db, file);
    return `Wrote ${file}`;
  });
}

export async function backup(config: Config, file: string): Promise<void> {
  try {
    await backUpFrom(config, file);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    // Reading a copy leaves the server's one connection to its readers.
    const dataDir = `${file}.${process.pid}.copy`;
    try {
      await snapshot(config.dataDir, dataDir).catch((cause: unknown) => {
        throw new OperatorError(`No backup was made: ${messageOf(cause)}`);
      });
      await backUpFrom({ ...config, dataDir }, file);
    } finally {
      await rm(dataDir, { recursive: true, force: true });
    }
  }
}

export function restore(config: Config, file: string): Promise<void> {
  return withDatabase(
    config,
    `${file} was not restored`,
    async (db) => `Restored ${await loadBackup(db, file)} rows`,
  );
}
