import type { Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES } from './sides';

/** A deal as the subject, and the verbless forms of reporters: "X to Leeds, here we go". */
export const shorthand: Phrases = {
  namedMove: [
    [
      "<who> 's? <dealWord>* (move|transfer|switch)? (from CLUB:from)? to (CLUB:to|GROUND:to) (from CLUB:from)?",
      MOVES,
    ],
    ["<who> 's? CLUB:to <dealWord>* (move|transfer|switch)", MOVES],
    [
      "CLUB:club 's? (<dealWord>* <who> (move|transfer|signing)|attempt to (complete <deal> for|sign) <who>|<dealWord>* (move|deal) (for|to sign) <who>|pursuit of <who>)",
      BUYS,
    ],
    ["<who> 's? (move|transfer)", MOVES],
  ],
  fate: [
    ['off|collapse~|fall~ through|break~ down|called off|cancelled', { step: 'collapsed' }],
    ['in (doubt|jeopardy)|at risk', { step: 'inDoubt' }],
    ['stall~|on hold', { step: 'stalled' }],
  ],

  clause: [
    [
      '<medicalNoun> <aux> (booked|scheduled|set)? <when>? for <who> ((at|with) CLUB:to)? <term>*',
      { ...MOVES, step: 'medical', mood: 'set' },
    ],
    [
      '<who> <term>* to CLUB:to <term>* (,|-|:)? here we go',
      { ...MOVES, step: 'agreed', hereWeGo: true },
    ],
    [
      '<who> <term>* to CLUB:to <term>* (,|-|:) (done deal|deal (done|agreed|signed|sealed))',
      { ...MOVES, step: 'agreed' },
    ],
    [
      '<agreementWord>* agreement <inPrinciple>? (reached|in place)? for <who> to join CLUB:to <term>*',
      { ...MOVES, step: 'agreed' },
    ],
    '<namedMove> ,? <mood> <fate>',
    [
      '<who> and CLUB:to , deal (close|closer|almost done)',
      { ...MOVES, step: 'done', mood: 'close' },
    ],
    ['<who> and CLUB:to , deal off', { ...MOVES, step: 'collapsed' }],
    [
      'all set for <who> to (be (announced|unveiled) as ROLE:role|join CLUB:to)',
      { ...MOVES, step: 'done', mood: 'set' },
    ],
    [
      'all set for CLUB:club to (confirm|announce|sign) <who> <term>*',
      { ...BUYS, step: 'done', mood: 'set' },
    ],
    ['no <talksNoun> (taking place)? <bothClubs>', { ...DEALS, step: 'talks', mood: 'not' }],
    ['no agreement yet? <bothClubs>', { ...DEALS, step: 'agreed', mood: 'not' }],
    ['<who> and CLUB:to , (deal on|<talksNoun> (ongoing|underway))', { ...MOVES, step: 'talks' }],
    ['<who> and CLUB:to , almost there', { ...MOVES, step: 'done', mood: 'close' }],
    ['<namedMove> (<aux>|was) (confirmed|announced|completed)', { step: 'done' }],
    [
      '(congratulations|good luck) to <who> ,? who <aux> <ownAct> <term>*',
      { step: 'done', lead: 'person' },
    ],
    ['CLUB:to and <who> , (deal on|<talksNoun> (ongoing|underway))', { ...MOVES, step: 'talks' }],
    ['<who> , ROLE:role <term> <term>*', { ...MOVES, step: 'done' }],
    [
      '<namedMove> ,? <aux> <wrapper> (happen|be? (completed|finalised|sealed|done|confirmed|announced)) <when>?',
      { step: 'done' },
    ],
    ['<namedMove> <aux> (done|agreed|sealed)', { step: 'agreed' }],
    ['deal agreed for <who> to join CLUB:to <term>*', { ...MOVES, step: 'agreed' }],
    [
      '<talksNoun> <bothClubs> <aux> (ongoing|underway|continue|continuing|progressing)',
      { ...DEALS, step: 'talks' },
    ],
    ['<talksNoun> <bothClubs> <mood> <fate>', DEALS],
    [
      "<who> 's? contract <talksNoun> <atClub>? <aux> (stall~|on hold)",
      { kind: 'contract', lead: 'person', step: 'stalled' },
    ],
    [
      '(it will be)? <agreementWord>* agreement <inPrinciple>? (reached|in place|signed)? for CLUB:club to <signing> <term>*',
      { ...BUYS, step: 'agreed' },
    ],
    ['done deal (:|-|!) <who> <term>* to CLUB:to <term>*', { ...MOVES, step: 'agreed' }],
  ],
  bothClubs: ['between CLUB:club and CLUB:partner (for|over|about) <who>'],
};
