import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import type { PushMessage } from '@/contract/schemas/push';
import { isTeamId, type TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { among, type Database, inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { announcements, deviceTokens } from '../db/schema/devices';
import { matches } from '../db/schema/matches';
import { newsItems, type NewsRow } from '../db/schema/news';
import { type DevelopmentRow, developments } from '../db/schema/stories';
import { clubsOf } from '../matches/present';
import { isPublished } from '../news/present';

const MEMBERS_PER_EVENT = 200;
/** After this, word of a kick-off is no longer news. */
const KICKOFF_NEWS_MINUTES = 10;

/** Of `teamIds`, those for which no process has recorded this subject yet. */
async function claim(
  db: Database,
  subject: string,
  teamIds: TeamId[],
  sentAt: Date,
): Promise<TeamId[]> {
  if (teamIds.length === 0) return [];
  const won = await db
    .insert(announcements)
    .values(teamIds.map((teamId) => ({ subject, teamId, sentAt })))
    .onConflictDoNothing()
    .returning();
  return won.map(({ teamId }) => teamId);
}

async function tellFans(
  { db, events }: Context,
  teamIds: TeamId[],
  message: PushMessage,
): Promise<void> {
  if (teamIds.length === 0) return;
  const fans = await db
    .selectDistinct({ id: users.id })
    .from(deviceTokens)
    .innerJoin(users, eq(users.id, deviceTokens.userId))
    .where(and(inArray(users.teamId, teamIds), eq(deviceTokens[message.kind], true)));
  for (let start = 0; start < fans.length; start += MEMBERS_PER_EVENT) {
    const userIds = fans.slice(start, start + MEMBERS_PER_EVENT).map(({ id }) => id);
    events.emit('push', { userIds, message });
  }
}

/**
 * An event is worth a notification unless readers already had a later step when it came. An item
 * with no event is worth one only if it opens its issue.
 */
async function isWorthTelling(db: Database, item: NewsRow, told: DevelopmentRow): Promise<boolean> {
  if (told.late) return false;
  const standingLead = db
    .select({ id: developments.leadItemId })
    .from(developments)
    .where(and(eq(developments.id, told.standsAs), ne(developments.id, told.id)));
  const { id, clusterId, publishedAt, sortAt } = newsItems;
  const cameFirst =
    told.step === null
      ? and(
          among(clusterId, [item.clusterId]),
          sql`(${publishedAt}, ${sortAt}, ${id}) < (${item.publishedAt}, ${item.sortAt}, ${item.id})`,
        )
      : and(inArray(id, standingLead), lt(publishedAt, item.publishedAt!));
  const before = await db
    .select({ id })
    .from(newsItems)
    .where(and(isPublished, cameFirst))
    .limit(1);
  return before.length === 0;
}

/** Tells a team's fans of an item, unless they have heard of its development. */
export async function announceNews(context: Context, itemId: string): Promise<void> {
  const { db, clock } = context;
  const [found] = await db
    .select({ item: newsItems, development: developments })
    .from(newsItems)
    .innerJoin(developments, eq(developments.id, newsItems.developmentId))
    .where(and(isPublished, eq(newsItems.id, itemId)));
  if (!found || found.item.teamIds.length === 0) return;
  const { item, development } = found;
  if (!(await isWorthTelling(db, item, development))) return;

  const untold = await inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('announcements'))`);
    // The record names items, since two developments can merge and one of them lose its id.
    const told = await tx
      .select({ teamId: announcements.teamId })
      .from(announcements)
      .innerJoin(newsItems, eq(newsItems.id, announcements.subject))
      .where(eq(newsItems.developmentId, development.id));
    const teamIds = item.teamIds.filter((id) => !told.some(({ teamId }) => teamId === id));
    return claim(tx, itemId, teamIds, clock());
  });

  await tellFans(context, untold, {
    id: itemId,
    kind: 'myTeamNews',
    title: item.titleKo,
    body: `[${item.byline.outlet?.nameKo ?? item.sourceName}] ${item.summaryKo}`,
    path: `/news/${itemId}`,
  });
}

/** Goes by the fixture list's time, so that it works without a source of live scores. */
export async function announceKickoffs(context: Context): Promise<void> {
  const { db, clock, glossary } = context;
  const now = clock();
  const starting = await db
    .select()
    .from(matches)
    .where(
      and(
        between(matches.kickoffAt, subMinutes(now, KICKOFF_NEWS_MINUTES), now),
        inArray(matches.status, ['scheduled', 'live']),
        eq(matches.kickoffDateOnly, false),
      ),
    );
  for (const match of starting) {
    const { home, away } = clubsOf(match, glossary());
    // With the date, so that a match that is played again is announced again.
    const subject = `${match.id} ${match.kickoffAt.toISOString().slice(0, 10)}`;
    const untold = await claim(db, subject, [home.id, away.id].filter(isTeamId), now);
    await tellFans(context, untold, {
      id: match.id,
      kind: 'matchStart',
      title: `${home.shortKo} vs ${away.shortKo}`,
      body: '킥오프 시간이에요.',
      path: `/match/${match.id}`,
    });
  }
}
