import type { Phrases } from '../parser/pattern';

const CLUB_RENEWS = { kind: 'contract', lead: 'party' } as const;
const PERSON_RENEWS = { kind: 'contract', lead: 'person' } as const;

/** Renewals. "New" or "extension" must be there: a bare contract may be a signing. */
export const contracts: Phrases = {
  contractWord: [
    '<length>|long term|improved|bumper|lucrative|CLUB:club|MONEY:weeklyWage (per|NUMBER) week',
  ],
  newContract: [
    '<contractWord>? (new|improved|fresh) <contractWord>* (contract|deal|terms) (offer|proposal)?',
    '<contractWord>* (contract|deal)? (extension|renewal)',
  ],
  atClub: ['(at|with|from|to (stay|remain) (at|with)) (CLUB:club|GROUND:club|club)'],

  aim: [
    ['<newContract> (with|for) <who>', CLUB_RENEWS],
    ['(sign|tie) <who> (down)? (to|on) <newContract>', CLUB_RENEWS],
    ['<who> <newContract>', CLUB_RENEWS],
    [
      "(extend|extending|renew|renewing) (<who> 's? (contract|deal)|contract of <who>)",
      CLUB_RENEWS,
    ],
  ],
  act: [
    ["(extend~|renew~) (<who> 's? (contract|deal)|contract of <who>)", CLUB_RENEWS],
    ['(hand~|give~|reward~|tie~ down?|sign~) <who> down? (with|to)? <newContract>', CLUB_RENEWS],
    ["(trigger~|activate~) <length> extension (in|to|on) <who> 's? (contract|deal)", CLUB_RENEWS],
    ['tie~ (down <who>|<who> down)', CLUB_RENEWS],
  ],
  wish: [
    [
      '(sign|signing|commit future to CLUB:club by (signing|penning))? <newContract> <atClub>?',
      PERSON_RENEWS,
    ],
    ['(extend|renew) (contract|deal) <atClub>?', PERSON_RENEWS],
  ],
  ownAct: [
    [
      '(sign~|pen~|handed|given|commit~ to|put pen to paper on) <newContract> <atClub>?',
      PERSON_RENEWS,
    ],
    ['(extend~|renew~) CLUB:club? (contract|deal|stay) <atClub>?', PERSON_RENEWS],
    [
      'commit~ (long term)? future to (CLUB:club|club) (with|by (signing|penning)) <newContract>',
      PERSON_RENEWS,
    ],
    ['renew~ with CLUB:club', PERSON_RENEWS],
  ],
  clause: [
    [
      '<clubs> <mood> <sharedProgress> with <who> (over|on|about|for) <newContract> <atClub>? <term>*',
      CLUB_RENEWS,
    ],
    [
      '<clubs> <mood> (offer|offers|offering) <who> <newContract> <term>*',
      { ...CLUB_RENEWS, step: 'bid' },
    ],
    [
      '<clubs> <mood> (open~|begin~|start~|hold|resume~|in) contract <talksNoun> with <who> <term>*',
      { ...CLUB_RENEWS, step: 'talks' },
    ],
    [
      '(CLUB:club and <who>|<who> and CLUB:club) <mood> (open~|begin~|start~|hold|resume~|in) contract <talksNoun> <term>*',
      { ...CLUB_RENEWS, step: 'talks' },
    ],
    [
      '<subject> <mood> (open~|begin~|start~|hold|resume~|in) contract <talksNoun> <atClub>? <term>*',
      { ...PERSON_RENEWS, step: 'talks' },
    ],
    [
      '<subject> <aux> offered <newContract> (by CLUB:club|<atClub>)? <term>*',
      { ...CLUB_RENEWS, step: 'bid' },
    ],
    [
      '<clubs> <mood> (offer|offers|offering|have offered) <newContract> to <who>',
      { ...CLUB_RENEWS, step: 'bid' },
    ],
    [
      "<who> 's <newContract> <atClub>? <aux> signed <term>*",
      { ...PERSON_RENEWS, step: 'done', past: true },
    ],
    [
      '<clubs> <aux> (halt~|pause~) contract <talksNoun> with <who>',
      { ...CLUB_RENEWS, step: 'stalled' },
    ],
    [
      '<clubs> <mood> (open~|begin~|start~|hold|in)? <who> contract <talksNoun>',
      { ...CLUB_RENEWS, step: 'talks' },
    ],
    [
      '<subject> <mood> (sign~|pen~) <length>? (CLUB:club (contract|deal)|(contract|deal) (at|with) CLUB:club) <term>*',
      { kind: 'unclearDeal', lead: 'person', step: 'done' },
    ],
    [
      '<clubs> <aux> (prepare|prepares|preparing) <newContract> for <who> <term>*',
      { ...CLUB_RENEWS, step: 'bid', mood: 'preparing' },
    ],
    ['<clubs> <aux> offered <newContract> to <who> <term>*', { ...CLUB_RENEWS, step: 'bid' }],
    [
      '<talksNoun> <aux> (continue|ongoing|underway) (with <who>|between (CLUB:club and <who>|<who> and CLUB:club)) (over|on|about|for) <newContract>',
      { ...CLUB_RENEWS, step: 'talks' },
    ],
    [
      '(CLUB:club and <who>|<who> and CLUB:club) <mood> <sharedProgress> <link>? <newContract> <term>*',
      CLUB_RENEWS,
    ],
    [
      '<clubs> <aux> make~ (breakthrough|progress) in contract <talksNoun> with <who>',
      { ...CLUB_RENEWS, step: 'advancedTalks' },
    ],
    ['<clubs> <aux> <wrapper> contract <talksNoun> with <who>', { ...CLUB_RENEWS, step: 'talks' }],
    ['<clubs> <aux> (send~|make~) <newContract> to <who> <term>*', { ...CLUB_RENEWS, step: 'bid' }],
    [
      "<who> 's? contract <talksNoun> <atClub>? <aux> (ongoing|underway|continue|progressing well?)",
      { ...PERSON_RENEWS, step: 'talks' },
    ],
  ],
};
