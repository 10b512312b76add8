import { foldName } from '@/server/ingest/glossary/fold-name';
import {
  ADVERT_TAG,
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
import type { Subject } from './people';
import { quoteOf } from './quote';
import type { Topic } from './topic';

/** Below this, a post with none of the words of news is a caption or a cheer. */
const FEWEST_WORDS = 10;

function formatReason(gist: Gist, { category }: Topic, path: string): string | null {
  const { post } = gist.reading;
  if (REPOST.test(post.title ?? post.text)) return SKIP.repost;
  if (ADVERT_TAG.test(post.text)) return SKIP.advert;
  if (FANTASY.test(post.sourceName) || (!post.title && FANTASY.test(post.text))) return SKIP.quiz;
  const segments = post.sourceKind === 'outlet' ? path.split('/') : [];
  const section = SECTIONS.find(([, names]) => segments.some((segment) => names.has(segment)));
  const [reason] = section ?? FORMATS.find(([, format]) => says(gist.top, format)) ?? [];
  const isVideo = segments.some((segment) => VIDEO_SECTIONS.has(segment));
  return (
    reason ??
    (isVideo && category !== 'transfer' && !says(gist.lead, REPORTED_WORDS) ? SKIP.clip : null)
  );
}

function isWoman({ person }: Subject): boolean {
  const name = foldName(person.name);
  const [given = ''] = name.split(' ');
  return WOMEN_IN_FOOTBALL.has(name) || (!person.entry && WOMENS_GIVEN_NAMES.has(given));
}

function isWomens(gist: Gist, { category, subjects }: Topic, path: string): boolean {
  // A woman who runs a club or a ministry is in the men's news too; one who plays is not.
  const plays = ({ role }: Subject): boolean =>
    role === 'player' || (role === 'unknown' && category !== 'team');
  if (
    subjects.some((subject) => isWoman(subject) && (plays(subject) || says(gist.lead, TEAM_WORK)))
  )
    return true;
  if (says(gist.all, WOMEN) || WOMEN.test(` ${outlineText(path)}`)) return true;
  return says(gist.all, FEMININE) && !says(gist.all, MASCULINE);
}

/** A club's account is mostly promotion, so its posts of any length must state some news. */
function isChatter(gist: Gist, { category }: Topic): boolean {
  const { cleanedText, postingClub, sentences } = gist.reading;
  if (
    category === 'transfer' ||
    [STAFF, RENEWAL, PLAYER_NEWS].some((news) => says(gist.lead, news))
  )
    return false;
  if (says(gist.lead, RESULT) || quoteOf(sentences.slice(0, 1))) return false;
  return postingClub !== null || cleanedText.split(/\s+/, FEWEST_WORDS).length < FEWEST_WORDS;
}

function angleReason(gist: Gist, { category, clubs, subjects }: Topic): string | null {
  const { clubIds, season } = gist.league;
  const isInLeague = (entity: Entity): boolean =>
    entity.kind === 'club'
      ? clubIds.has(entity.club.id)
      : entity.kind === 'person' && !!entity.entry?.leagueSeasons.some((year) => year === season);
  const inTop = gist.top.flatMap(({ sentence }) => sentence.mentions).filter(isInLeague);
  const hasClub = clubs.some(({ id }) => clubIds.has(id));
  const hasSubject = subjects.some(({ person }) => isInLeague(person));

  if (category !== 'transfer' && says(clubs.length > 0 ? gist.top : gist.lead, INTERNATIONAL)) {
    const namesClub = hasClub && inTop.some(({ kind }) => kind === 'club');
    const injured = category === 'player' && says(gist.lead, INJURY) && (hasClub || hasSubject);
    return namesClub || injured || says(gist.top, LEAGUE) ? null : SKIP.international;
  }
  if (hasClub || says(gist.top, LEAGUE_MEMBERS)) return null;
  const playsInLeagueNow = subjects.some(({ person }) => clubIds.has(person.entry?.clubId ?? ''));
  // With only clubs from elsewhere named, a league player's move is still league news.
  const isLeagueNews =
    clubs.length > 0
      ? (category === 'transfer' && hasSubject) || (category === 'league' && says(gist.top, LEAGUE))
      : hasSubject ||
        playsInLeagueNow ||
        inTop.some(({ kind }) => kind === 'person') ||
        says(gist.lead, LEAGUE);
  return isLeagueNews ? null : SKIP.otherLeague;
}

/** Why a post is not news of the men's Premier League, or null when it is. */
export function skipReasonOf(gist: Gist, topic: Topic): string | null {
  const { post } = gist.reading;
  const path = URL.canParse(post.originalUrl)
    ? new URL(post.originalUrl).pathname.toLowerCase()
    : '';
  const format = formatReason(gist, topic, path);
  if (format) return format;
  if (isWomens(gist, topic, path)) return SKIP.women;
  if (says(gist.top, OTHER_SPORTS)) return SKIP.otherSport;
  if (says(gist.top, YOUTH)) return SKIP.youth;
  if (gist.all.length === 0 || (!post.title && isChatter(gist, topic))) return SKIP.noNews;
  return angleReason(gist, topic);
}
