import type { Logger } from 'pino';
import type { Clock } from './clock';
import { type AbuseCheck, loadAbuseCheck } from './comments/abuse';
import type { Config } from './config';
import { connect } from './db/connect';
import { keptValue } from './db/constants';
import type { Connection, Database } from './db/database';
import { addedNames } from './db/schema/ingest';
import { type Events, openEvents } from './events';
import { loadGlossary, withPeople } from './ingest/glossary';
import type { Glossary } from './ingest/glossary/entries';
import { OperatorError } from './operator-error';
import { withInventedNames } from './sample/newsroom/invented-names';

/** What every feature is given. */
export interface Context {
  config: Config;
  db: Database;
  writeTrouble: Connection['writeTrouble'];
  events: Events;
  clock: Clock;
  log: Logger;
  /** The glossary's files, with the names that moderators have added so far. */
  glossary(): Glossary;
  isAbusive: AbuseCheck;
}

async function claimMode(db: Database, { mode, databaseUrl, dataDir }: Config): Promise<void> {
  const recorded = await keptValue(db, 'mode', mode);
  if (recorded === mode) return;
  const place = databaseUrl ? 'DATABASE_URL' : `DATA_DIR ${dataDir}`;
  const advice = recorded === 'live' ? 'with --live' : 'without --live';
  throw new OperatorError(
    `The database in ${place} is in ${recorded} mode. Start it ${advice}, or use another one.`,
  );
}

async function followGlossary(
  files: Glossary,
  db: Database,
  events: Events,
): Promise<() => Glossary> {
  let current = files;
  const reload = async (): Promise<void> => {
    const additions = await db.select().from(addedNames);
    current = additions.length > 0 ? withPeople(files, additions) : files;
  };
  await reload();
  events.on('glossary.changed', reload);
  events.on('gap', reload);
  return () => current;
}

export async function openContext(
  config: Config,
  clock: Clock,
  log: Logger,
): Promise<Context & { close(): Promise<void> }> {
  const listed = loadGlossary(config.settings.GLOSSARY_DIR);
  const glossaryFiles = config.mode === 'sample' ? withInventedNames(listed) : listed;
  const isAbusive = loadAbuseCheck(config.settings.ABUSE_WORDS);
  const { db, relay, writeTrouble, close } = await connect(config, log);
  try {
    await claimMode(db, config);
    const events = await openEvents(relay, log);
    const glossary = await followGlossary(glossaryFiles, db, events);
    return { config, db, writeTrouble, events, clock, log, glossary, isAbusive, close };
  } catch (error) {
    await close();
    throw error;
  }
}
