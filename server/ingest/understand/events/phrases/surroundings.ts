import type { Phrases } from '../parser/pattern';
import { wordsOf } from './vocabulary';

/** What may stand after a clause and go unwritten. Anything else there means it was misread. */
export const surroundings: Phrases = {
  /** Begins another statement, which is read too. */
  joint: ['(,|-)? (and|but|while|with|\\+|plus)', ',|-|;|:|!'],
  /** Begins background, which is never read: it may tell of another year or another person. */
  background: [
    '(,|-)? (after|following|amid|despite|as|ahead of|in wake of|before|having|who|which|where|when|in (bid|attempt) to)',
    'to (boost|bolster|strengthen|solve|add|fill|replace|be informed|get deal done|seal deal|cover|aid|fund|raise|ease|improve|provide|kick off|begin|join CLUB in|take (break|time)|reunite|underline|succeed|pave way|continue (midfield|summer|squad))',
    [
      'to (end|go|move|leave|keep|extend|maintain|pile|reach|claim|stay|lift|make|top|set up|book|advance|climb|put|continue|ease|seal|secure|earn)',
      { kind: 'result' },
    ],
    ',? (and|but|while|with|\\+)|,|-|:|;|!|\\(',
    'in (boost|blow|search|first signing)|on back of|for (first|second|third) time',
    [
      'during|playing|sustained|suffered|picked up|in (CLUB|COUNTRY|COMPETITION)',
      { kind: 'injury' },
    ],
  ],
  /** Openings that look like an event and are not one. */
  trap: [
    '<clubs> <mood> (consider|considers|see|view|want|wants) <who> as (key|important|crucial|vital|part|future)',
    '<subject> <mood> leave~ CLUB with (NUMBER|no|little|plenty|work|mountain|questions|problem|big|huge|uphill|dilemma|decision)',
  ],
};

/** After a clause, these make it a condition, an opinion or history. */
export const UNSETTLING_WORDS = new Set(
  wordsOf(`if|unless|should|provided|providing|depending|whether|case|says|said|say|claims|claim|believes|
    believe|thinks|insists|urges|demand|demands|predicts|suggests|demanded|joked|jokes|reckons|tips|warns|ago|otd|anniversary|
    true|untrue|wrongly|nonsense|false|fake|denied|denies|deny|quiz|archive`),
);

/** After a clause that reports progress, these may take it back. */
export const REVERSING_WORDS = new Set(
  wordsOf(
    'but|although|though|however|collapse|collapses|collapsed|hijack|hijacked|subject|pending',
  ),
);

/** A headline with one of these is a feature or an opinion, whatever its first sentence recalls. */
export const FEATURE_WORDS = new Set(
  wordsOf(
    '?|why|how|what|inside|explained|analysis|quiz|archive|podcast|remembering|remembered|preview',
  ),
);

export const SPEECH_WORDS = new Set(
  wordsOf(`says|said|insists|admits|claims|believes|hails|praises|slams|criticises|salutes|interview|
    reaction|urges|warns|explains|defends|reveals|laments|blames`),
);

/** An opening line with one of these says something, so the next line is not the main point. */
export const NOT_IN_TEASERS = new Set(wordsOf('"|?|off|never|no|YEAR'));
