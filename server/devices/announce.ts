import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, inArray, sql } from 'drizzle-orm';
import type { PushMessage } from '@/contract/schemas/push';
import { isTeamId, type TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { announcements, deviceTokens } from '../db/schema/devices';
import { matches } from '../db/schema/matches';
import { newsItems } from '../db/schema/news';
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

/** Tells a team's fans of an item, unless they have heard of its story at the same stage. */
export async function announceNews(context: Context, itemId: string): Promise<void> {
  const { db, clock } = context;
  const [item] = await db
    .select()
    .from(newsItems)
    .where(and(isPublished, eq(newsItems.id, itemId)));
  if (!item) return;

  const untold = await inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('announcements'))`);
    // The record names items rather than their story, because stories merge and change their id.
    const story = tx
      .select({ id: newsItems.clusterId })
      .from(newsItems)
      .where(eq(newsItems.id, itemId));
    const told = await tx
      .select({ teamId: announcements.teamId })
      .from(announcements)
      .innerJoin(newsItems, eq(newsItems.id, announcements.subject))
      .where(
        and(inArray(newsItems.clusterId, story), eq(newsItems.transferStage, item.transferStage)),
      );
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
