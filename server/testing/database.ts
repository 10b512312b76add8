import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { openEmbedded } from '../db/embedded';
import { MIGRATIONS } from '../db/migration-files';
import { packagePath } from '../paths';

/** When set, the tests run on this PostgreSQL server instead of the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? null;

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'football-news-'));

/** Copying a migrated database takes a fraction of the time of creating one. */
async function embeddedTemplate() {
  const hashes = readMigrationFiles(MIGRATIONS).map(
    ({ hash, folderMillis }) => hash + folderMillis,
  );
  const version = createHash('sha1').update(hashes.join()).digest('hex');
  const template = packagePath('.cache', `database-${version}`);
  if (!existsSync(template)) {
    const draft = `${template}.${randomUUID()}`;
    mkdirSync(draft, { recursive: true });
    await (await openEmbedded(draft)).close();
    if (existsSync(template)) rmSync(draft, { recursive: true });
    else renameSync(draft, template);
  }
  return template;
}

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database, as the settings that name it. */
export async function createTestDatabase(postgresUrl: string | null = POSTGRES_URL) {
  const DATA_DIR = scratchFolder();
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) {
    cpSync(await embeddedTemplate(), DATA_DIR, { recursive: true });
    return { settings: { DATA_DIR }, remove: async () => removeFolder() };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name });
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      removeFolder();
      await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
