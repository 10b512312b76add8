import { checkResult, hasLeagueClub } from './check-result';
import type { Claim, Facts, NewsEvent, Side } from './event';
import { findPhrases, type Found } from './find-phrases';
import { withAftermath, withGoals } from './match-details';
import { genreOf, isToldAsNews, type Genre } from './match-genre';
import type { ParsedPost } from './parse-post';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { differ, sameSide, settle } from './settle';
import { turned } from './turned';

/** A club after one of these is in the table or on the fixture list, and not in the match. */
const isBeforeBystander = anyOf(
  'above|below|behind|of|on|with|leapfrog|leapfrogs|overtake|face|faces|meet|before|former|from|than',
);
const isBeforeOpponent = anyOf('over|against|by|with');

function clubsIn(tokens: Token[]): Side[] {
  return tokens.flatMap((token, at) => {
    if (token.type === 'PERSON') return token.value.club ?? [];
    const before = tokens[at - 1];
    return token.type === 'CLUB' && !(before && isBeforeBystander(before)) ? token.value : [];
  });
}

/** "A 2-1 win over Leeds" is the win of the only other club that the post names. */
function withBothSides({ facts, after }: Found, top: ParsedSentence[]): Facts {
  const named = facts.club ?? facts.opponent;
  // "A win over" and then no club: the opponent is one that was not recognised.
  if (!named || (!facts.opponent && after[0] && isBeforeOpponent(after[0]))) return facts;
  const others = top.flatMap(({ tokens }) => clubsIn(tokens)).filter((one) => differ(one, named));
  const atGround = !facts.opponent && differ(facts.ground, named) ? facts.ground : undefined;
  const other = others.find((one) => sameSide(one, atGround)) ?? others[0];
  if (!sameSide(other, atGround) && others.some((one) => differ(one, other))) return facts;
  return { ...facts, club: facts.club ?? other, opponent: facts.opponent ?? other };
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

function tellingsIn(top: ParsedSentence[], genre: Genre): Claim[] {
  return top.flatMap((sentence) =>
    findPhrases('toldResult', sentence.tokens).flatMap((found) => {
      const { score, club, opponent } = found.facts;
      // With no score, "a win" may be hoped for, and "Leeds defeat" may be either side's.
      const sure = score ?? (club && opponent);
      const told = sure && isToldAsNews(found, sentence, genre);
      return (told && asClaim(withBothSides(found, top))) || [];
    }),
  );
}

/** The side that won on penalties comes first, whichever way the score line runs. */
function shootOutIn(top: ParsedSentence[], line: Claim | null, genre: Genre): Claim | null {
  const [won] = top.flatMap((sentence) =>
    findPhrases('shootOutWin', sentence.tokens).filter((found) =>
      isToldAsNews(found, sentence, genre),
    ),
  );
  const claim = won && asClaim({ ...withBothSides(won, top), outcome: 'drew' });
  if (!claim) return null;
  const shootOut = claim.shootOut ?? line?.shootOut;
  return line ? withTelling({ ...claim, shootOut }, line) : claim;
}

function resultOf(post: ParsedPost, top: ParsedSentence[], genre: Genre): Claim | null {
  const [first] = top;
  const [scoreLine] = findPhrases('scoreLine', first?.tokens ?? []);
  const opens = scoreLine && (genre === 'interview' || isToldAsNews(scoreLine, first, genre));
  const line = opens ? asClaim(scoreLine.facts) : null;
  if (genre === 'interview') return line?.interviewee ? line : null;
  const shootOut = shootOutIn(top, line, genre);
  if (shootOut) return shootOut;
  const tellings = tellingsIn(top, genre);
  if (line) {
    // An outlet also puts the score before a column about one player.
    const scored = top.some(({ tokens }) => findPhrases('toldGoal', tokens).length > 0);
    const reported = genre !== 'plain' || !post.lead || tellings.length > 0 || scored;
    const bare = (scoreLine?.after.length ?? 0) <= 1;
    if (!reported && !bare) return null;
    return tellings.reduce((main, other) => withTelling(main, other) ?? main, line);
  }
  const main = tellings.find(hasLeagueClub) ?? null;
  return tellings.reduce((claim, other) => claim && withTelling(claim, other), main);
}

/** The result that the post reports. A report tells it anywhere in its headline and first sentence. */
export function readMatch(post: ParsedPost, url: string): NewsEvent | null {
  const top = [post.headline, post.lead].flatMap((sentence) => sentence ?? []);
  const genre = genreOf(post, url);
  const result = genre && resultOf(post, top, genre);
  const competition = result?.competition ?? post.label.competition;
  const checked = result && checkResult({ ...result, competition }, post.sentences);
  if (!checked) return null;
  const told = post.headline ? top : post.sentences.slice(0, 3);
  const main = genre === 'interview' ? checked : withAftermath(withGoals(checked, told), top);
  const homeFirst = main.venue === 'away' && !main.onPenalties ? turned(main) : main;
  return { main: homeFirst, further: [], sentences: top.map(({ sentence }) => sentence) };
}
