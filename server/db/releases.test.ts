import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { isNull } from 'drizzle-orm';
import { startBringingForward } from '../ingest/bring-forward';
import { packagePath } from '../paths';
import { eventually, httpClient } from '../testing/client';
import { scratchFolder } from '../testing/database';
import { everyRow } from '../testing/rows';
import { startTestServer } from '../testing/server';
import { newsItems } from './schema/news';

const RELEASES = packagePath('server', 'db', 'releases');
const versions = readdirSync(RELEASES)
  .filter((file) => file.endsWith('.json'))
  .map((file) => basename(file, '.json'));

/** `now` without the fields that were added since `then`. */
function asOf(then, now) {
  if (Array.isArray(now)) return now.map((each, index) => asOf(then?.[index], each));
  if (typeof then !== 'object' || then === null || now === null) return now;
  return Object.fromEntries(Object.keys(then).map((key) => [key, asOf(then[key], now[key])]));
}

/** A story's reports were one list, and now stand under developments, each with its own 첫 보도. */
function withReports({ story, ...reply }) {
  const reports = story ?? reply.developments?.flatMap((development) => development.reports) ?? [];
  const byId = reports.toSorted((a, b) => a.id.localeCompare(b.id));
  return { ...reply, reports: byId.map(({ first, ...report }) => report) };
}

assert.ok(versions.length > 0);

for (const version of versions) {
  test(`a database made by ${version} opens whole, and serves what it served`, async (t) => {
    const then = JSON.parse(readFileSync(`${RELEASES}/${version}.json`, 'utf8'));
    const DATA_DIR = scratchFolder();
    execFileSync('tar', ['-xzf', `${RELEASES}/${version}.tar.gz`, '-C', DATA_DIR]);
    const server = await startTestServer({
      frozenAt: then.madeAt,
      settings: { DATA_DIR, DATABASE_URL: '' },
    });
    t.after(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));

    const rows = await everyRow(server.context.db);
    for (const [table, count] of Object.entries(then.rowCounts))
      assert.equal(rows[table].length, count, table);

    const { context } = server;
    const stop = await startBringingForward(context);
    await eventually(
      async () => (await context.db.$count(newsItems, isNull(newsItems.format))) === 0,
    );
    await stop();

    const fan = httpClient(server.url, { authorization: `Bearer ${then.sampleSession}` });
    for (const [path, reply] of Object.entries(then.replies)) {
      const [served, now] = [reply, (await fan.get(path)).body].map(withReports);
      assert.deepEqual(asOf(served, now), served, path);
    }
  });
}
