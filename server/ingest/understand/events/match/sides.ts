import { differ, sameSide, type Side } from '../event';
import type { Facts } from '../parser/facts';
import type { Found } from '../parser/find-phrases';
import type { ParsedSentence } from '../parser/passages';
import { anyOf, type Token } from '../parser/tokens';

/** A club after one of these is in the table or on the fixture list, and not in the match. */
const isBeforeBystander = anyOf(
  'above|below|behind|of|on|with|leapfrog|leapfrogs|overtake|face|faces|meet|before|former|from|than',
);
const isBeforeOpponent = anyOf('over|against|by|with|at|to');
const opensOtherMatch = anyOf('while|elsewhere|meanwhile|roundup|wrap');
const COMMON_WORDS = new Set(['united', 'city', 'town', 'real', 'club', 'athletic']);
const SHORTEST_WORD = 3;

function clubsIn(tokens: Token[]): Side[] {
  return tokens.flatMap((token, at) => {
    if (token.type === 'PERSON') return token.value.club ?? [];
    const before = tokens[at - 1];
    return token.type === 'CLUB' && !(before && isBeforeBystander(before)) ? token.value : [];
  });
}

const wordsIn = (text: string): string[] => text.toLowerCase().split(/[^a-z]+/);

/** An outlet's address for a report names the two sides. */
function isInAddress({ name, entry }: Side, url: string): boolean {
  const address = new Set(wordsIn(url));
  return [name, ...(entry?.aliases ?? [])]
    .flatMap(wordsIn)
    .some((word) => word.length >= SHORTEST_WORD && !COMMON_WORDS.has(word) && address.has(word));
}

/** "Drew 0-0 at" and then a name that is no known club: the opponent was not recognised. */
function namesUnknownOpponent([first, second]: Token[]): boolean {
  if (!first || !second || !isBeforeOpponent(first)) return false;
  const capitalised = second.type === 'word' && /^\p{Lu}/u.test(second.value);
  return capitalised || second.type !== 'word' || first.key === 'over' || first.key === 'against';
}

/** "A 2-1 win over Leeds" is the win of the only other club that the post can mean. */
export function withBothSides({ facts, after }: Found, top: ParsedSentence[], url: string): Facts {
  const named = facts.club ?? facts.opponent;
  const tokens = top.flatMap((sentence) => sentence.tokens);
  if (!facts.opponent && namesUnknownOpponent(after)) return facts;
  if (!named) {
    // A draw is the same for both sides, so the address alone may name them.
    const sides = clubsIn(tokens).filter((one) => isInAddress(one, url));
    const [club, opponent, third] = new Map(sides.map((one) => [one.name, one])).values();
    return facts.outcome === 'drew' && !third
      ? { ...facts, club, opponent, venue: undefined }
      : facts;
  }
  const all = clubsIn(tokens).filter((one) => differ(one, named));
  const filed = isInAddress(named, url) ? all.filter((one) => isInAddress(one, url)) : [];
  if (filed.length === 0 && tokens.some(opensOtherMatch)) return facts;
  const others = filed.length > 0 ? filed : all;
  const hosts = facts.opponent ? undefined : others.find((one) => sameSide(one, facts.ground));
  const other = hosts ?? others[0];
  if (!hosts && others.some((one) => differ(one, other))) return facts;
  return { ...facts, club: facts.club ?? other, opponent: facts.opponent ?? other };
}
