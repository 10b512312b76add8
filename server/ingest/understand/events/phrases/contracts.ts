import { by, type Phrases } from '../parser/pattern';

const CLUB_RENEWS = { kind: 'contract', lead: 'party' } as const;
const PERSON_RENEWS = { kind: 'contract', lead: 'person' } as const;

/** Renewals. "New" or "extension" must be there: a bare contract may be a signing. */
export const contracts: Phrases = {
  contractWord: ['<length>|improved|CLUB:club|,'],
  newContract: [
    '<contractWord>? (new|improved|fresh) <contractWord>* (contract|deal|terms) (offer|proposal)?',
    '<contractWord>* (contract|deal)? (extension|renewal)',
  ],
  hisContract: ["<who> 's? (contract|deal)|contract of <who>"],
  atClub: ['(at|with|from|to (stay|remain) (at|with)) <ownClub>'],

  aim: [
    [
      '<newContract> (with|for) <who>|<who> <newContract>|(extend|extending|renew|renewing) <hisContract>',
      CLUB_RENEWS,
    ],
    ['(sign|tie|tying) <who> down? (to|on) <newContract>', CLUB_RENEWS],
  ],
  act: [
    [
      '(extend~|renew~|(trigger~|activate~) <length>? (extension (in|to|on)|(option|clause) to extend)) <hisContract>',
      CLUB_RENEWS,
    ],
    ['(hand~|give~|reward~|tie~ down?) <who> down? (with|to)? <newContract>', CLUB_RENEWS],
  ],
  clubStep: [
    ['<sharedProgress> with <who> (over|on|about|for) <newContract> <atClub>?', CLUB_RENEWS],
    ...by(
      'step',
      {
        bid: '(offer|offers|offering) <who> <newContract>|(offer~|send~|make~) <newContract> to <who>',
        talks: '<inTalks>? (contract <talks> with <who>|<who> contract <talks>)',
        stalled: '(halt~|pause~) contract <talks> with <who>',
      },
      CLUB_RENEWS,
    ),
  ],
  wish: [
    [
      '(sign|signing)? <newContract> <atClub>?|(extend|extending|renew) CLUB:club? (contract|deal|stay) <atClub>?',
      PERSON_RENEWS,
    ],
  ],
  ownAct: [
    [
      `(sign~|pen~|handed|given|commit~ to|put pen to paper on|commit~ (long term)? future to <ownClub> (with|by (signing|penning))) <newContract> <atClub>?|
       (extend~|renew~) CLUB:club? (contract|deal|stay) <atClub>?`,
      PERSON_RENEWS,
    ],
    [
      '(sign~|pen~) <length>? (CLUB:club (contract|deal)|(contract|deal) (at|with) CLUB:club)',
      { kind: 'unclearDeal' },
    ],
  ],
  ownStep: [
    ['<inTalks> contract <talks> <atClub>?', { ...PERSON_RENEWS, step: 'talks' }],
    ['<sharedProgress> with CLUB:club (over|on|about) <newContract>', PERSON_RENEWS],
    ['offered <newContract> (by CLUB:club|<atClub>)?', { ...CLUB_RENEWS, step: 'bid' }],
  ],
  clause: [
    [
      '(CLUB:club and <who>|<who> and CLUB:club) <mood> <sharedProgress> <about>? <newContract> <atClub>? <term>*',
      CLUB_RENEWS,
    ],
    ["<who> 's? contract <talks> <atClub>? <mood> <fate>", PERSON_RENEWS],
  ],
};
