import type { Club, Glossary, Named, Person, Reporter } from '@/server/ingest/glossary/entries';
import { perGlossary } from '@/server/ingest/glossary/per-glossary';
import { LOOKALIKES, NAME_PARTICLES, PLAIN_GIVEN_NAMES } from '../lexicon/names';
import type { Entity } from '../reading';
import { splitWords, type Word } from '../text/words';

/** What a spelling can stand for. Only `sure` needs no context. */
export type Sense =
  | { type: 'sure'; entity: Entity }
  | { type: 'nickname'; club: Club }
  | { type: 'surname'; person: Person }
  | { type: 'reporterSurname'; reporter: Reporter }
  | { type: 'ground'; club: Club }
  | { type: 'lookalike' };

interface Node {
  next: Map<string, Node>;
  spellings: { words: Word[]; sense: Sense }[];
}

export interface NameIndex {
  root: Node;
  /** How many listed people bear each given name. */
  givenNames: ReadonlyMap<string, number>;
  demonyms: ReadonlySet<string>;
}

export interface NameMatch {
  length: number;
  senses: Sense[];
  /** It ends in an s whose apostrophe was lost, as in "Brightons". */
  lostApostrophe: boolean;
}

const newNode = (): Node => ({ next: new Map(), spellings: [] });
const namesOf = (entry: Named): string[] => [entry.name, ...entry.aliases];
const tagged = (mark: string, names: string[]): string[] =>
  names.map((name) => mark + name.replace(/^[#@]/, ''));
const asHashtags = (names: string[]): string[] =>
  tagged('#', names).map((name) => name.replace(/[ -]/g, ''));

function buildIndex(glossary: Glossary): NameIndex {
  const root = newNode();
  const add = (names: string[], sense: Sense): void => {
    for (const name of new Set(names)) {
      const words = splitWords(name);
      let node = root;
      for (const { key } of words) {
        const child = node.next.get(key) ?? newNode();
        node.next.set(key, child);
        node = child;
      }
      node.spellings.push({ words, sense });
    }
  };
  const addSure = (names: string[], entity: Entity): void => add(names, { type: 'sure', entity });

  for (const club of glossary.clubs) {
    const tags = [
      ...tagged('#', [...club.hashtags, ...club.handles]),
      ...tagged('@', club.handles),
    ];
    // Reporters also write a tag without its mark: ManCity, LFC.
    const bare = tags.map((tag) => tag.slice(1)).filter((tag) => /FC$|^Man[A-Z]/.test(tag));
    addSure([...namesOf(club), ...asHashtags(namesOf(club)), ...tags, ...bare], {
      kind: 'club',
      club,
    });
    add(club.weakAliases, { type: 'nickname', club });
    add(club.grounds, { type: 'ground', club });
  }
  const givenNames = new Map([...PLAIN_GIVEN_NAMES].map((name) => [name, 1]));
  for (const person of glossary.people) {
    const given = splitWords(person.name)[0]?.key ?? '';
    const isFull = (name: string): boolean => name.includes(' ') && name !== person.shortName;
    const full = namesOf(person).filter(isFull);
    const short = [person.shortName, ...namesOf(person).filter((name) => !isFull(name))];
    addSure(full, { kind: 'person', name: person.name, entry: person });
    add([...short, ...asHashtags([person.shortName])], { type: 'surname', person });
    if (person.name.includes(' ')) givenNames.set(given, (givenNames.get(given) ?? 0) + 1);
  }
  for (const reporter of glossary.reporters) {
    if (reporter.kind === 'person')
      add([reporter.name.replace(/^\S+ /, '')], { type: 'reporterSurname', reporter });
    addSure([...namesOf(reporter), ...tagged('@', reporter.handles)], {
      kind: 'reporter',
      reporter,
    });
  }
  for (const country of glossary.countries) {
    addSure([...namesOf(country), ...asHashtags(namesOf(country))], { kind: 'country', country });
  }
  for (const competition of glossary.competitions) {
    const names = namesOf(competition);
    addSure([...names, ...asHashtags(names)], { kind: 'competition', competition });
  }
  add(LOOKALIKES, { type: 'lookalike' });

  const demonyms = glossary.countries.flatMap((country) => country.demonyms).flatMap(splitWords);
  return { root, givenNames, demonyms: new Set(demonyms.map((word) => word.key)) };
}

export const nameIndexOf: (glossary: Glossary) => NameIndex = perGlossary(buildIndex);

/** "Spurs" needs its capital and "MEN" all three; a tag or a particle may have any case. */
function caseAgrees(listed: Word, written: Word, alone: boolean): boolean {
  if (!listed.capitalised || listed.key === 'the') return true;
  if (!alone && NAME_PARTICLES.has(listed.key)) return true;
  const isAcronym = alone && listed.text === listed.text.toUpperCase();
  return isAcronym ? written.text.startsWith(listed.text) : written.capitalised;
}

/** The senses of a node's spellings that the words from `at` really follow, in case and punctuation. */
function sensesOf(node: Node | undefined, words: Word[], at: number): Sense[] {
  return (node?.spellings ?? [])
    .filter((spelling) =>
      spelling.words.every((listed, offset) => {
        const written = words[at + offset] as Word;
        const joined = offset === 0 || written.gap !== 'other' || listed.gap === 'other';
        return joined && caseAgrees(listed, written, spelling.words.length === 1);
      }),
    )
    .map((spelling) => spelling.sense);
}

/** The longest listed name that starts at `words[at]`. */
export function matchName(index: NameIndex, words: Word[], at: number): NameMatch | null {
  let best: NameMatch | null = null;
  let node: Node | undefined = index.root;
  for (let length = 1; node; length += 1) {
    const word = words[at + length - 1];
    if (!word) break;
    const withoutS = word.text.endsWith('s') ? node.next.get(word.key.slice(0, -1)) : undefined;
    node = node.next.get(word.key);
    const exact = sensesOf(node, words, at);
    const senses = exact.length > 0 ? exact : sensesOf(withoutS, words, at);
    if (senses.length > 0) best = { length, senses, lostApostrophe: exact.length === 0 };
  }
  return best;
}

/** The entity that the whole of `name` stands for, with no context needed. */
export function entityNamed(index: NameIndex, name: string): Entity | null {
  const words = splitWords(name);
  const match = matchName(index, words, 0);
  if (match?.length !== words.length || match.lostApostrophe) return null;
  return match.senses.flatMap((sense) => (sense.type === 'sure' ? sense.entity : []))[0] ?? null;
}
