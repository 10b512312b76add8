import type { Club, Glossary } from '@/server/ingest/glossary/entries';
import type { Reading, Sentence } from '../reading';
import { outline, type Outline } from '../text/outline';
import { clubManagedBy, leagueOn, type League } from './league';

/** A post's sentences in the shape that the phrase lists match, by how much each says of its point. */
export interface Gist {
  reading: Reading;
  /** The reader found an event here and could not trust it. */
  isDoubted: boolean;
  /** The league on the post's date. */
  league: League;
  /** The club of a sitting manager who opens the post, as in "Arteta on Saka: …". */
  managersClub: Club | null;
  /** The headline, or the first sentence of a post that has none. */
  top: Outline[];
  /** The top and the sentence after it. */
  lead: Outline[];
  all: Outline[];
}

/** News is told from the top; what a long article says further down is background. */
const SENTENCES_READ = 12;
const SHORTEST_STATEMENT = 4;

export function gistOf(reading: Reading, glossary: Glossary, isDoubted = false): Gist {
  const all = reading.sentences.slice(0, SENTENCES_READ).map(outline);
  // "Official, confirmed." and "Big news!" only introduce the sentence that follows.
  const isPrelude = ({ sentence, slots, text }: Outline): boolean =>
    sentence.role === 'body' &&
    slots.length === 0 &&
    text.trim().split(' ').length <= SHORTEST_STATEMENT;
  const topLength = all[0] && isPrelude(all[0]) ? 2 : 1;
  const opener = all[topLength - 1]?.sentence.mentions.find((mention) => mention.kind === 'person');
  const managedId = opener?.entry && clubManagedBy(opener.entry, reading.post.postedAt);
  return {
    reading,
    isDoubted,
    managersClub: glossary.clubsById.get(managedId ?? '') ?? null,
    league: leagueOn(reading.post.postedAt, glossary),
    top: all.slice(0, topLength),
    lead: all.slice(0, topLength + 1),
    all,
  };
}

export function says(outlines: Outline[], phrases: RegExp): boolean {
  return outlines.some(({ text }) => phrases.test(text));
}

/** The people in a sentence who are not known to be managers or officials. */
function playersIn(sentence: Sentence): string[] {
  return sentence.mentions.flatMap((mention) =>
    mention.kind === 'person' && (mention.entry?.role ?? 'player') === 'player' ? mention.name : [],
  );
}

/** Leaves out the sentences that are about other players only. */
export function about(outlines: Outline[], people: string[]): Outline[] {
  return outlines.filter(({ sentence }) => {
    const players = playersIn(sentence);
    return players.length === 0 || players.some((name) => people.includes(name));
  });
}
