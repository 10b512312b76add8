import { checkResult, hasLeagueClub } from './check-result';
import type { Claim, Facts, NewsEvent } from './event';
import { findPhrases } from './find-phrases';
import { withAftermath, withGoals } from './match-details';
import { genreOf, isToldAsNews, vouchesForLine, type Genre } from './match-genre';
import { withBothSides } from './match-sides';
import type { ParsedPost } from './parse-post';
import type { ParsedSentence } from './parser/clauses';
import { differ, sameSide, settle } from './settle';
import { turned } from './turned';

interface Opening {
  /** The headline and the first sentence. */
  top: ParsedSentence[];
  genre: Genre;
  url: string;
}

function asClaim(facts: Facts): Claim | null {
  const claim = facts.club && facts.opponent ? settle({ ...facts, kind: 'result' }) : null;
  if (!claim) return null;
  const placed: Claim = sameSide(claim.ground, claim.opponent)
    ? { ...claim, venue: 'away' }
    : claim;
  // From here on `club` is the winner, where there is one.
  return placed.outcome === 'lost' ? { ...turned(placed), comeback: undefined } : placed;
}

/** Adds another telling of the same match. Null where the two disagree. */
function withTelling(main: Claim, telling: Claim): Claim | null {
  const other = sameSide(telling.club, main.club) ? telling : turned(telling);
  if (differ(other.club, main.club) || differ(other.opponent, main.opponent)) return main;
  const otherScore = other.score && main.score && String(other.score) !== String(main.score);
  if (otherScore || other.outcome !== main.outcome) return null;
  return {
    ...main,
    score: main.score ?? other.score,
    venue: main.venue ?? other.venue,
    competition: main.competition ?? other.competition,
    roundKo: main.roundKo ?? other.roundKo,
    comeback: main.comeback ?? other.comeback,
  };
}

function tellingsIn({ top, genre, url }: Opening): Claim[] {
  return top.flatMap((sentence) =>
    findPhrases('toldResult', sentence.tokens).flatMap((found) => {
      const { score, club, opponent } = found.facts;
      // With no score, "a win" may be hoped for, and "Leeds defeat" may be either side's.
      const sure = score ?? (club && opponent);
      const told = sure && isToldAsNews(found, sentence, genre);
      return (told && asClaim(withBothSides(found, top, url))) || [];
    }),
  );
}

/** The side that won on penalties comes first, whichever way the score line runs. */
function shootOutIn({ top, genre, url }: Opening, line: Claim | null): Claim | null {
  const [won] = top.flatMap((sentence) =>
    findPhrases('shootOutWin', sentence.tokens).filter((found) =>
      isToldAsNews(found, sentence, genre),
    ),
  );
  const claim = won && asClaim({ ...withBothSides(won, top, url), outcome: 'drew' });
  if (!claim) return null;
  const shootOut = claim.shootOut ?? line?.shootOut;
  return line ? withTelling({ ...claim, shootOut }, line) : claim;
}

function resultOf(opening: Opening): Claim | null {
  const { top, genre } = opening;
  const [first] = top;
  const [scoreLine] = findPhrases('scoreLine', first?.tokens ?? []);
  const opens = scoreLine && (genre === 'interview' || isToldAsNews(scoreLine, first, genre));
  const line = opens ? asClaim(scoreLine.facts) : null;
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
export function readMatch(post: ParsedPost, url: string): NewsEvent | null {
  const top = [post.headline, post.lead].flatMap((sentence) => sentence ?? []);
  const genre = genreOf(post, url);
  const result = genre && resultOf({ top, genre, url });
  const competition = result?.competition ?? post.label.competition;
  const checked = result && checkResult({ ...result, competition }, post.sentences);
  if (!checked) return null;
  const told = post.headline ? top : post.sentences.slice(0, 3);
  const main = genre === 'interview' ? checked : withAftermath(withGoals(checked, told), top);
  const homeFirst = main.venue === 'away' && !main.onPenalties ? turned(main) : main;
  return { main: homeFirst, further: [], sentences: top.map(({ sentence }) => sentence) };
}
