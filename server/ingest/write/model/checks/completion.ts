import { outsideQuotations } from '@/server/ingest/write/korean/quotations';
import { without, type Source } from '../source';

const MOVES_KO = '(?<![가-힣])(?:영입|이적|입단|합류|임대|매각|재?계약|계약[을에] (?:체결|서명))';
const DONE_KO = '(?:[을를이가] )? ?(?:완료|확정|마무리|성사)';
const PAST = '(?:했|하였|됐|되었)(?:다|고|으며|지만|습니다)';
/** A move as the sentence's own verb, or as the noun that ends a headline. */
const HAS_MOVED_KO = new RegExp(
  `${MOVES_KO}(?:${DONE_KO})?${PAST}|(?:데려왔|계약을 맺었)(?:다|고|으며|지만)|(?:영입|이적)${DONE_KO}$|, .* (?:영입|입단)$`,
);
const MOVES_NOW_KO = new RegExp(`${MOVES_KO}(?:한다|된다)[.!]?$`);

const DONE_VERBS =
  'sign|join|move|complete|seal|land|arrive|buy|sell|secure|finalise|confirm|announce|recruit|acquire|switch|renew|extend|pen|rejoin|return|add|snap up|bring in|welcome|unveil|leave|loan|send';
const PASTS =
  'signed|joined|moved|completed|sealed|landed|arrived|bought|sold|secured|finali[sz]ed|confirmed|announced|recruited|acquired|switched|transferred|renewed|extended|penned|rejoined|returned|added|snapped up|brought in|unveiled|left|loaned|sent|done|official';
/** Not "to sign", "will be signed" or "a move", and not an aside's "who joined in 2022". */
const HAS_MOVED = new RegExp(
  `(?<!\\b(?:to|will|would|could|may|might|should|can|must|be|being|get|getting|not|never|if|once|who|having|a|an|the|loan|permanent|on|for|his|\\w+['’]s) (?:now |soon |also |deal )?)\\b(?:(?:${DONE_VERBS})s?|${PASTS})\\b(?! (?:close|near|for|ahead|talks|interest))|\\b(?:after|since) (?:signing|joining|moving)|\\bnew signing`,
  'i',
);
const IS_UNDER_WAY =
  /\b(?:(?:to|will) (?:sign|join|buy|sell|complete|move)|agree\w*|bids?|offers?|talks|negotiat\w+|wants?|keen|interest\w*|targets?|eye[sd]?|medical|here we go|clos(?:e|ing) (?:to|in|on))\b/i;
const IS_SETTLED = /\b(?:agree\w*|will|set to|joining|medical|here we go)\b/i;

/** A move that is only wanted, bid for or agreed is never told as complete. */
export function completionFault(source: Source, korean: string): string | null {
  const english = without(source.text, source.mentions).replace(/ +/g, ' ');
  const isOpen = source.moveIsOpen || IS_UNDER_WAY.test(english);
  if (!isOpen || HAS_MOVED.test(english)) return null;
  const narration = outsideQuotations(korean).replace(/\.$/, '');
  const isOnlyWanted = IS_UNDER_WAY.test(english) && !IS_SETTLED.test(english);
  return HAS_MOVED_KO.test(narration) || (isOnlyWanted && MOVES_NOW_KO.test(narration))
    ? 'a move is told as complete, and the original does not say so'
    : null;
}
