import { PLAIN_WORDS } from '../lexicon/english';
import {
  CLUB_AFFIXES,
  NAME_NEIGHBOURS,
  NAME_PARTICLES,
  NOT_IN_PERSON_NAMES,
  PLACE_CUES,
  QUESTION_OPENERS,
  ROLE_WORDS,
} from '../lexicon/names';
import { isTitleCase, splitWords, type Word } from '../text/words';
import { matchName, type NameIndex, type Sense } from './name-index';
import { personByVariant } from './variants';

/** Words that may name something. With no senses, they are a name that the glossary lacks. */
export interface Candidate {
  words: Word[];
  before: Word | undefined;
  /** The word before `before`: "Brazil" in "Brazil striker X". */
  describer: Word | undefined;
  after: Word | undefined;
  senses: Sense[];
  lostApostrophe: boolean;
  titleCase: boolean;
}

const LONGEST_NAME = 4;

const isCertain = (sense: Sense): boolean => ['sure', 'ground', 'lookalike'].includes(sense.type);
const isClub = (sense: Sense): boolean => sense.type === 'sure' && sense.entity.kind === 'club';

class Scanner {
  private readonly titleCase: boolean;

  constructor(
    private readonly words: Word[],
    private readonly index: NameIndex,
  ) {
    this.titleCase = isTitleCase(words);
  }

  scan(): Candidate[] {
    const found: Candidate[] = [];
    let at = 0;
    while (at < this.words.length) {
      const candidate = this.candidateAt(at);
      if (candidate) found.push(candidate);
      at += candidate?.words.length ?? 1;
    }
    return found;
  }

  private candidateAt(at: number): Candidate | null {
    const club = this.clubWithAffixes(at);
    if (club) return club;
    const match = this.listedAt(at);
    const run = this.runLength(at);
    // A listed word gives way to a longer name around it: Milan Škriniar, Jacob Murphy.
    const outgrown =
      run > (match?.length ?? 0) &&
      (!match?.senses.some(isCertain) || (match.length === 1 && this.isGiven(at)));
    if (match && !outgrown) return this.span(at, match.length, match.senses, match.lostApostrophe);
    if (run === 0) return null;
    const unlisted = this.span(at, run, this.variantSenses(at, run));
    return unlisted.senses.length > 0 || this.namesPerson(unlisted)
      ? unlisted
      : { ...unlisted, senses: [{ type: 'lookalike' }] };
  }

  /** The one listed person whom a given name's variant and a listed surname can mean. */
  private variantSenses(at: number, run: number): Sense[] {
    const surname = matchName(this.index, this.words, at + 1);
    if (surname?.length !== run - 1 || surname.lostApostrophe) return [];
    const namesakes = surname.senses.flatMap((sense) =>
      sense.type === 'surname' ? sense.person : [],
    );
    const entry = personByVariant(this.words[at]?.key ?? '', [...new Set(namesakes)]);
    return entry ? [{ type: 'sure', entity: { kind: 'person', name: entry.name, entry } }] : [];
  }

  private listedAt(at: number): ReturnType<typeof matchName> {
    const match = matchName(this.index, this.words, at);
    const isPlural = match?.lostApostrophe && this.isPlain(at) && !match.senses.some(isCertain);
    // "Slots" has lost an apostrophe only where the capital is not the sentence's.
    return isPlural && (this.titleCase || this.words[at]?.opening) ? null : match;
  }

  private clubWithAffixes(at: number): Candidate | null {
    const prefix = this.isAffix(at) && this.words[at + 1]?.gap === 'space' ? 1 : 0;
    const match = this.listedAt(at + prefix);
    if (!match?.senses.some(isClub)) return null;
    const end = at + prefix + match.length;
    const suffix = this.isAffix(end) && this.words[end]?.gap === 'space' ? 1 : 0;
    if (prefix + suffix === 0) return null;
    if ((this.listedAt(at)?.length ?? 0) >= end + suffix - at) return null;
    return this.span(at, end + suffix - at, match.senses);
  }

  private span(at: number, length: number, senses: Sense[], lostApostrophe = false): Candidate {
    const words = this.words.slice(at, at + length);
    const after = this.words[at + length];
    return {
      words,
      before: words[0]?.gap === 'other' ? undefined : this.words[at - 1],
      describer: this.words[at - 2],
      after: after?.gap === 'other' ? undefined : after,
      senses,
      lostApostrophe,
      titleCase: this.titleCase,
    };
  }

  private isAffix(at: number): boolean {
    return CLUB_AFFIXES.has(this.words[at]?.text ?? '');
  }

  private isPlain(at: number): boolean {
    return PLAIN_WORDS.has(this.words[at]?.key ?? '');
  }

  private isGiven(at: number): boolean {
    return this.index.givenNames.has(this.words[at]?.key ?? '');
  }

  private couldBeInName(at: number, first: boolean): boolean {
    const word = this.words[at];
    if (!word?.capitalised || /\d/.test(word.text) || (!first && word.gap === 'other'))
      return false;
    if (word.text.length > 1 && word.text === word.text.toUpperCase()) return false;
    if (NAME_NEIGHBOURS.has(word.key) || ROLE_WORDS.has(word.key)) return false;
    if (this.index.demonyms.has(word.key) && !this.isGiven(at)) return false;
    if (!this.isPlain(at)) return true;
    if (this.titleCase) return first && this.isGiven(at) && !this.isPlain(at + 1);
    // "Will Haaland start?" asks a question, where "Will Ferry signs" names a man.
    if (QUESTION_OPENERS.has(word.key) && first && matchName(this.index, this.words, at + 1))
      return false;
    return !word.opening || this.isGiven(at);
  }

  /** How many words from `at` read as one proper name. */
  private runLength(at: number): number {
    if (!this.couldBeInName(at, true)) return 0;
    let end = at + 1;
    for (let next = end; next - at <= LONGEST_NAME; next += 1) {
      const word = this.words[next];
      if (!word || word.gap === 'other') break;
      if (!word.capitalised && NAME_PARTICLES.has(word.key)) continue;
      const listed = matchName(this.index, this.words, next);
      // "David Villa" is a man, but "Arteta Arsenal" and "Rogers Aston Villa" are two names each.
      const isSurname =
        next === at + 1 && this.isGiven(at) && !this.isPlain(at) && listed?.length === 1;
      if (listed?.senses.some(isCertain) && !(isSurname && !this.listedAt(at))) break;
      const isKoreanStyle = word.gap === 'hyphen' && next - at === 2 && word.text.length <= 5;
      if (!this.couldBeInName(next, false) && !(isKoreanStyle && !this.isPlain(next))) break;
      end = next + 1;
    }
    return end - at;
  }

  private namesPerson({ words, before, after }: Candidate): boolean {
    const [first] = words;
    if (!first || words.some((word) => NOT_IN_PERSON_NAMES.has(word.key))) return false;
    if (words.length === 1 || this.index.givenNames.has(first.key)) return true;
    if (first.key === 'al' || words.every((word) => PLAIN_WORDS.has(word.key))) {
      return ROLE_WORDS.has(before?.key ?? '');
    }
    if (ROLE_WORDS.has(before?.key ?? '')) return true;
    if (words.every((word) => word === first || word.gap === 'hyphen')) return true;
    const cue = before?.key ?? '';
    return !PLACE_CUES.has(cue) && cue !== 'from' && !ROLE_WORDS.has(after?.key ?? '');
  }
}

/** Every run of words in a sentence that may be a name, in order. */
export function scanNames(text: string, index: NameIndex): Candidate[] {
  return new Scanner(splitWords(text), index).scan();
}
