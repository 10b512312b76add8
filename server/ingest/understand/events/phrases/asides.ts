import type { Phrases } from '../parser/pattern';
import { wordsOf } from './vocabulary';

/** Remarks that may stand anywhere and change no fact. A sentence that fails is read again without them. */
export const asides: Phrases = {
  aside: [
    ',? as (exclusively? (revealed|reported|anticipated)|expected|planned) (<lately>|earlier? today|earlier|(on|last) <day>|NUMBER (days|weeks) ago)? ,?',
    '(in|over) (recent|last|past) (few|NUMBER (/ NUMBER)?)? (days|hours|h|weeks)|yesterday|overnight|last night|earlier (today|this week)',
    'at (this stage|moment)|as (it stands|things stand|of today)|so far|for (weeks|months|days|long time)|right away',
    '(in|during) (this|next|current|upcoming|coming)? <window>? transfer window|on deadline day|before (transfer)? deadline',
    'clearly|quickly|swiftly|quietly|internally|concretely|exclusively|recently|newly|dramatically|sensationally|surprisingly|unexpectedly|keenly|intensively|aggressively|urgently|desperately|personally|effectively|essentially|extremely|instantly|promptly|quite|indeed',
    'dramatic|cheeky|bold|daring|massive|big|mega|monster|whopping|staggering|bargain|hefty|sizeable|significant|substantial|important|crucial|decisive|urgent|quick|swift|immediate|dream|marquee|unexpected|remarkable|incredible|last (minute|ditch|gasp)|eye (catching|watering)|long awaited|high profile|much needed|brand|excellent|fantastic|intense|fierce|strong|serious|concrete|genuine|growing|renewed|elite|rising|prolific|gifted|highly (regarded|touted)|sought after|coveted|breakout',
  ],
};

const setOf = (list: string): Set<string> => new Set(wordsOf(list));

/** Nouns that a headline puts after a player, with the word that links them to him in full. */
export const NOUN_LINKS = new Map([
  ...wordsOf('bid|offer|proposal|race|battle|chase|approach|enquiry|agreement|swoop|raid').map(
    (noun) => [noun, 'for'] as const,
  ),
  ['interest', 'in'],
  ['pursuit', 'of'],
  ['availability', 'of'],
  ['signing', 'of'],
]);

/** These open a phrase before the clause that is background up to its comma. */
export const LEAD_IN_WORDS = setOf('despite|after|following|amid|having');

/** An unread phrase after a clause about a transfer. */
export const LOOSE_END = {
  openers: setOf('in|on|at|for|to|by|under|since|during|this|next|within|thanks|because|due|via'),
  closers: setOf(',|-|:|;|!|as|after|amid|following|who|despite|while|but'),
  /** The clause needs one of these: "Leeds want X for derby" is no transfer. */
  proofs: setOf(`sign|signs|signed|signing|bid|bids|offer|offers|proposal|transfer|move|deal|loan|
    medical|swoop|contract|extension|race|shortlist|list|names|options|targets|candidates|enquiry|approach|sell|sale|fee|terms|
    interested|interest|linked`),
  /** These may negate the clause, set a condition, date it, or make it another kind of deal. */
  hazards: setOf(`no|not|never|nor|without|or|only|instead|rather|than|event|condition|return|
    exchange|swap|part|plus|stay|remain|leave|exit|extend|extension|renew|new|terminate|release|
    trial|tour|training|camp|women|play|miss|become|coach|staff|role|job|ambassador|sponsor|
    is|are|was|were|has|have|had|will|would|could|may|might|be|been|doubt|jeopardy|hold|risk|
    tatters|threat|balance|limbo|ice|off|end|ends|fail|fails|failed|fall|falls|rejected|turned|
    blocked|dashed|stalls|stalled|vain|dead|last|past|previous|principle|YEAR|SEASON|future|
    loan|option|obligation|clause|ons|free|verbal|pre|back|temporary|basis|season|prediction|
    simulation|dream|derby|game|match|injury|scan`),
};
