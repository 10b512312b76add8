import { checkResult, hasLeagueClub } from './check-result';
import { differ, sameSide, type Match, type NewsEvent } from '../event';
import type { Facts } from '../parser/facts';
import { anyOf } from '../parser/tokens';
import { findPhrases } from '../parser/find-phrases';
import { withAftermath, withGoals, withStage } from './details';
import { genreOf, isToldAsNews, vouchesForLine, type Genre } from './genre';
import { withBothSides } from './sides';
import type { ParsedPost } from '../parse-post';
import type { ParsedSentence } from '../parser/passages';

interface Opening {
  /** The headline and the first sentence. */
  top: ParsedSentence[];
  genre: Genre;
  url: string;
}

const OPPOSITE = { won: 'lost', lost: 'won', drew: 'drew' } as const;

/** The same match, told for the other side. */
export function turned(match: Match): Match {
  const { club, opponent, score, venue, outcome } = match;
  return {
    ...match,
    club: opponent,
    opponent: club,
    score: score && [score[1], score[0]],
    venue: venue && (venue === 'home' ? 'away' : 'home'),
    outcome: outcome && OPPOSITE[outcome],
  };
}

/** The result with the winner as `club`, where there is one. Null where the score and the words disagree. */
function asMatch(facts: Facts): Match | null {
  const { club, opponent, ground, score } = facts;
  if (!club || !opponent || sameSide(club, opponent)) return null;
  const venue = sameSide(ground, opponent)
    ? 'away'
    : (facts.venue ?? (sameSide(ground, club) ? 'home' : undefined));
  const byOrder = score && (score[0] === score[1] ? 'drew' : score[0] > score[1] ? 'won' : 'lost');
  const outcome = facts.outcome ?? byOrder;
  if (byOrder && (outcome === 'drew') !== (byOrder === 'drew')) return null;
  const ordered = score && (outcome === byOrder ? score : ([score[1], score[0]] as typeof score));
  const match: Match = { ...facts, kind: 'result', club, opponent, venue, outcome, score: ordered };
  return outcome === 'lost' ? { ...turned(match), comeback: undefined } : match;
}

/** Adds another telling of the same match. Null where the two disagree. */
function withTelling(main: Match, telling: Match): Match | null {
  const other = sameSide(telling.club, main.club) ? telling : turned(telling);
  if (differ(other.club, main.club) || differ(other.opponent, main.opponent)) return main;
  const otherScore = other.score && main.score && String(other.score) !== String(main.score);
  if (otherScore || other.outcome !== main.outcome) return null;
  return {
    ...main,
    score: main.score ?? other.score,
    venue: main.venue ?? other.venue,
    competition: main.competition ?? other.competition,
    round: main.round ?? other.round,
    leg: main.leg ?? other.leg,
    comeback: main.comeback ?? other.comeback,
  };
}

function tellingsIn({ top, genre, url }: Opening): Match[] {
  return top.flatMap((sentence) =>
    findPhrases('toldResult', sentence.tokens).flatMap((found) => {
      const { score, club, opponent } = found.facts;
      // With no score, "a win" may be hoped for, and "Leeds defeat" may be either side's.
      const sure = score ?? (club && opponent);
      const told = sure && isToldAsNews(found, sentence, genre);
      return (told && asMatch(withBothSides(found, top, url))) || [];
    }),
  );
}

/** The side that won on penalties comes first, whichever way the score line runs. */
function shootOutIn({ top, genre, url }: Opening, line: Match | null): Match | null {
  const [won] = top.flatMap((sentence) =>
    findPhrases('shootOutWin', sentence.tokens).filter((found) =>
      isToldAsNews(found, sentence, genre),
    ),
  );
  const claim = won && asMatch({ ...withBothSides(won, top, url), outcome: 'drew' });
  if (!claim) return null;
  const shootOut = claim.shootOut ?? line?.shootOut;
  return line ? withTelling({ ...claim, shootOut }, line) : claim;
}

function resultOf(opening: Opening): Match | null {
  const { top, genre } = opening;
  const [first] = top;
  const [scoreLine] = findPhrases('scoreLine', first?.tokens ?? []);
  const opens = scoreLine && (genre === 'interview' || isToldAsNews(scoreLine, first, genre));
  const line = opens ? asMatch(scoreLine.facts) : null;
  if (genre === 'interview') return line?.interviewee ? line : null;
  const shootOut = shootOutIn(opening, line);
  if (shootOut) return shootOut;
  const tellings = tellingsIn(opening);
  if (line && scoreLine) {
    if (!vouchesForLine(scoreLine, top, genre)) return null;
    return tellings.reduce((main, other) => withTelling(main, other) ?? main, line);
  }
  const main = tellings.find(hasLeagueClub) ?? null;
  return tellings.reduce((claim, other) => claim && withTelling(claim, other), main);
}

/** The result that the post reports. A report tells it anywhere in its headline and first sentence. */
export function readResult(post: ParsedPost): NewsEvent<Match> | null {
  const { originalUrl: url, postedAt } = post.reading.post;
  const top = [post.headline, post.lead].flatMap((sentence) => sentence ?? []);
  const genre = genreOf(post, url);
  const result = genre && resultOf({ top, genre, url });
  const competition = result?.competition ?? post.label.competition;
  // On a summer tour, the side that is named first is not at home.
  const isTour = /^\d+-0(7|8-0)/.test(postedAt?.toISOString() ?? '');
  const venue = isTour ? undefined : result?.venue;
  const checked = result && checkResult({ ...result, competition, venue }, post.sentences);
  if (!checked) return null;
  const told = post.headline ? top : post.sentences.slice(0, 3);
  const main =
    genre === 'interview' ? checked : withStage(withAftermath(withGoals(checked, told), top), top);
  const homeFirst = main.venue === 'away' && !main.onPenalties ? turned(main) : main;
  return {
    main: homeFirst,
    further: [],
    adjuncts: [],
    sentences: top.map(({ sentence }) => sentence),
  };
}

const isDrawWord = anyOf('draw|drawn');

/** The word "draw" must be there, or it is a preview of a tie that was long known. */
export function readCupDraw({ headline, lead }: ParsedPost): NewsEvent<Match> | null {
  const top = [headline, lead].flatMap((sentence) => sentence ?? []);
  const source = top
    .map(({ passages }) => passages[0])
    .find((first) => first?.facts?.kind === 'cupDraw');
  const isNews =
    source &&
    (source.tokens.some(isDrawWord) ||
      (!source.facts?.mood &&
        !!headline?.tokens.slice(0, 6).some(isDrawWord) &&
        headline.tokens[0]?.type === 'COMPETITION'));
  return isNews
    ? { main: source.facts as Match, further: [], adjuncts: [], sentences: [source.sentence] }
    : null;
}
