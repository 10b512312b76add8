import { foldName } from '@/server/ingest/glossary/fold-name';
import type { CollectedPost } from '@/server/ingest/post';
import {
  ADVERT_TAG,
  BOTH_TEAMS,
  FANTASY,
  FEMININE,
  FORMATS,
  INTERNATIONAL,
  LEAGUE,
  LEAGUE_MEMBERS,
  MASCULINE,
  OTHER_SPORTS,
  REPOST,
  SECTIONS,
  SKIP,
  VIDEO_SECTIONS,
  REPORTED_WORDS,
  WOMEN,
  YOUTH,
} from '../lexicon/off-topic';
import { INJURY, PLAYER_NEWS, RENEWAL, RESULT, STAFF, TEAM_WORK } from '../lexicon/topics';
import { WOMEN_IN_FOOTBALL, WOMENS_GIVEN_NAMES } from '../lexicon/women';
import type { Entity } from '../reading';
import { outlineText } from '../text/outline';
import { says, type Gist } from './gist';
import type { League } from './league';
import type { Subject } from './people';
import { quoteOf } from './quote';
import type { Topic } from './topic';

/** Below this, a post with none of the words of news is a caption or a cheer. */
const FEWEST_WORDS = 10;

function markedReason({ title, text, sourceName }: CollectedPost): string | null {
  if (REPOST.test(title ?? text)) return SKIP.repost;
  if (ADVERT_TAG.test(text)) return SKIP.advert;
  return !title && FANTASY.test(`${sourceName} ${text}`) ? SKIP.quiz : null;
}

function formatReason(gist: Gist, { category }: Topic, path: string): string | null {
  const segments = gist.reading.post.sourceKind === 'outlet' ? path.split('/') : [];
  const section = SECTIONS.find(([, names]) => segments.some((segment) => names.has(segment)));
  const format = section ?? FORMATS.find(([, phrases]) => says(gist.top, phrases));
  if (format) return format[0];
  const isVideo = segments.some((segment) => VIDEO_SECTIONS.has(segment));
  const reportsNews = category === 'transfer' || says(gist.lead, REPORTED_WORDS);
  return isVideo && !reportsNews ? SKIP.clip : null;
}

function isWoman({ person }: Subject): boolean {
  const name = foldName(person.name);
  const [given = ''] = name.split(' ');
  return WOMEN_IN_FOOTBALL.has(name) || (!person.entry && WOMENS_GIVEN_NAMES.has(given));
}

function isWomens(gist: Gist, { category, subjects }: Topic, path: string): boolean {
  // A woman who runs a club or a ministry is in the men's news too; one who plays is not.
  const isOnPitch = category !== 'team' || says(gist.lead, TEAM_WORK);
  if (subjects.some((subject) => isWoman(subject) && (isOnPitch || subject.role === 'player')))
    return true;
  if (says(gist.top, WOMEN) || WOMEN.test(` ${outlineText(path)}`))
    return !says(gist.top, BOTH_TEAMS);
  if (says(gist.all, WOMEN)) return !says(gist.all, BOTH_TEAMS);
  return says(gist.all, FEMININE) && !says(gist.all, MASCULINE);
}

/** A club's account is mostly promotion, so its posts of any length must state some news. */
function isChatter(gist: Gist, { category, hasEvent }: Topic): boolean {
  const { cleanedText, postingClub, sentences } = gist.reading;
  const statesNews = [STAFF, RENEWAL, PLAYER_NEWS, RESULT].some((news) => says(gist.lead, news));
  if (hasEvent || category === 'transfer' || statesNews || quoteOf(sentences.slice(0, 1)))
    return false;
  return postingClub !== null || cleanedText.split(/\s+/, FEWEST_WORDS).length < FEWEST_WORDS;
}

function isInLeague(entity: Entity, { clubIds, season }: League): boolean {
  if (entity.kind === 'club') return clubIds.has(entity.club.id);
  return entity.kind === 'person' && !!entity.entry?.leagueSeasons.some((year) => year === season);
}

const [JULY, AUGUST] = [6, 7];

/** In the summer window, last season's players are still the league's to a fan. */
function isSummer({ reading }: Gist): boolean {
  const month = reading.post.postedAt?.getUTCMonth();
  return month === JULY || month === AUGUST;
}

function angleReason(gist: Gist, { category, clubs, subjects }: Topic): string | null {
  const { league } = gist;
  const inTop = gist.top
    .flatMap(({ sentence }) => sentence.mentions)
    .filter((mention) => isInLeague(mention, league));
  const hasClub = clubs.some(({ id }) => league.clubIds.has(id));
  const hasSubject = subjects.some(({ person }) => isInLeague(person, league));

  if (category !== 'transfer' && says(clubs.length > 0 ? gist.top : gist.lead, INTERNATIONAL)) {
    const namesClub = hasClub && inTop.some(({ kind }) => kind === 'club');
    const injured = category === 'player' && says(gist.lead, INJURY) && (hasClub || hasSubject);
    return namesClub || injured || says(gist.top, LEAGUE) ? null : SKIP.international;
  }
  if (hasClub || says(gist.top, LEAGUE_MEMBERS)) return null;
  if (clubs.length > 0) {
    // With only clubs from elsewhere named, a league player's move is still league news.
    const justLeft = subjects.some(({ person }) =>
      isInLeague(person, { ...league, season: league.season && league.season - 1 }),
    );
    const isLeagueNews =
      category === 'transfer'
        ? hasSubject || (justLeft && isSummer(gist))
        : category === 'league' && says(gist.top, LEAGUE);
    return isLeagueNews ? null : SKIP.otherLeague;
  }
  const inSquad = subjects.some(({ person }) => league.clubIds.has(person.entry?.clubId ?? ''));
  const namesPerson = hasSubject || inSquad || inTop.some(({ kind }) => kind === 'person');
  return namesPerson || says(gist.lead, LEAGUE) ? null : SKIP.otherLeague;
}

/** Why a post is not news of the men's Premier League, or null when it is. */
export function skipReasonOf(gist: Gist, topic: Topic): string | null {
  const { post } = gist.reading;
  const path = URL.canParse(post.originalUrl)
    ? new URL(post.originalUrl).pathname.toLowerCase()
    : '';
  const format = markedReason(post) ?? formatReason(gist, topic, path);
  if (format) return format;
  if (isWomens(gist, topic, path)) return SKIP.women;
  if (says(gist.top, OTHER_SPORTS)) return SKIP.otherSport;
  if (says(gist.top, YOUTH)) return SKIP.youth;
  if (gist.all.length === 0 || (!post.title && isChatter(gist, topic))) return SKIP.noNews;
  return angleReason(gist, topic);
}
