/** Words that change what a report says. The reader and the checks on the model both answer to them. */
export type CueKind = 'loan' | 'undoing' | 'negation' | 'hedge' | 'bound';

export interface Cue {
  kind: CueKind;
  words: string;
  /** Where the words start in the text. */
  index: number;
}

/** A space in a phrase also matches a hyphen. Articles are optional, since the parser drops them. */
const anyOf = (phrases: string): RegExp =>
  new RegExp(
    `(?<!\\w['’]?)(?:${phrases.trim().split(/,\s+/).join('|').replaceAll(' ', '[ -]')})(?!\\w)`,
    'gi',
  );

const CUES: Record<CueKind, RegExp> = {
  loan: anyOf(String.raw`loan(?:s|ed|ee|ing)?, borrow\w*, lend(?:s|ing)?, lent, temporar(?:y|ily)`),
  undoing: anyOf(String.raw`
    den(?:y|ies|ied|ying|ial), reject\w*, refus\w+, rebuff\w*, turn(?:s|ed|ing)? (?:\w+ ){0,3}down,
    knock(?:s|ed)? (?:\w+ ){0,2}back, collaps\w+, (?:falls?|fell|fallen|falling) (?:through|apart),
    (?:breaks?|broke|broken) (?:down|off), call(?:s|ed)? (?:\w+ ){0,2}off, (?:deal|move|transfer|is|are|now) (?:off|dead),
    cancel\w*, scrap(?:s|ped), abandon\w*, abort\w*, shelved, scupper\w*, hijack\w*, veto\w*,
    pull(?:s|ed|ing)? (?:out|(?:the )?plug), back(?:s|ed) out, walk(?:s|ed|ing)? away, withdr[ae]w\w*,
    fail(?:s|ed|ing)?, stall(?:s|ed), on hold, u turn, chang\w+ (?:his |their |of )?(?:minds?|heart), second thoughts,
    in (?:doubt|jeopardy|tatters), untrue, false, inaccurate, incorrect, nonsense, rubbish(?:es|ed)?, premature,
    (?:dismiss\w*|play\w* down) (?:the |these |those )?(?:reports?|claims?|rumours?|talk|links?), wide of (?:the )?mark`),
  negation: anyOf(String.raw`
    not(?! only| just| wait), no(?![.\s]+\d| doubt| wonder| secret| brainer), \w+n['’]t(?! wait), cannot(?! wait), never, neither, nor,
    (?<!for )nothing, nobody, yet to(?! come), unlikely`),
  hedge: anyOf(String.raw`
    could, might, (?<!(?:in|of|since|until|last|next|on|\d) )may(?! \d), reportedly, allegedly, apparently,
    likely, expected to, set to, poised to, close to, closing in, considering, rumou?red,
    (?:understood|believed|thought|said|reported) to`),
  bound: anyOf(String.raw`
    up to, as much as, at least, more than, in excess of, upwards of, less than, in (?:the )?region of`),
};

/** Every cue in an English text, by kind and then in order. */
export function findCues(text: string): Cue[] {
  return (Object.keys(CUES) as CueKind[]).flatMap((kind) =>
    [...text.matchAll(CUES[kind])].map(({ 0: words, index }) => ({ kind, words, index })),
  );
}
