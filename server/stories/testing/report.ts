import type { NewsRow } from '@/server/db/schema/news';
import type { Happening } from '@/server/ingest/understand/happening';
import type { TestServer } from '@/server/testing/server';

function clubsOf(happening: Happening): string[] {
  const parties =
    happening.matter === 'match'
      ? happening.clubs
      : 'to' in happening
        ? [happening.to, happening.from]
        : [happening.club];
  return parties.flatMap((party) => party?.id ?? []);
}

/** Stores a report of an event, a minute after the last, tagged as the pipeline would tag it. */
export function report(server: TestServer, happening: Happening, fields: Partial<NewsRow> = {}) {
  server.advance(60_000);
  const people = 'person' in happening && happening.person ? [happening.person] : [];
  const titleKo = `${people[0] ?? ''} ${happening.step}`;
  return server.storeItem({ happening, people, clubIds: clubsOf(happening), titleKo, ...fields });
}
