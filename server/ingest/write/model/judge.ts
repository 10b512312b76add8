import { faultOf } from './checks';
import { junkFault } from './checks/form';
import type { Reply } from './engines/engine';
import { inHouseStyle } from './house-style';
import type { Source } from './source';

export interface Verdict {
  /** The reply in house style. */
  korean: string;
  /** Why it cannot be published. */
  fault: string | null;
  /** The fault is that it is no translation at all. */
  malformed: boolean;
}

/** Puts a reply into house style and through the checks. */
export function judge({ text, cutOff }: Reply, source: Source): Verdict {
  // No faithful reply is this long, and the rules need never read one that is.
  if (cutOff || text.length > source.text.length * 4 + 100) {
    return { korean: text, fault: 'the reply did not end', malformed: true };
  }
  const korean = inHouseStyle(text, source);
  const fault = faultOf(source, korean);
  return { korean, fault, malformed: fault !== null && fault === junkFault(source, korean) };
}
