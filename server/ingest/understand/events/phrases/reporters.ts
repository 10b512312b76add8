import type { Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES, SELLS } from './sides';

const ARRIVING = { ...MOVES, step: 'done', mood: 'set' } as const;

/** How transfer reporters tell the last days of a deal: the journey, the medical and the papers. */
export const reporters: Phrases = {
  place: [
    'CLUB|COUNTRY|GROUND|uk|manchester|london|merseyside|birmingham|turin|milano|rome|madrid|munich|paris|naples|istanbul|lisbon|riyadh',
  ],
  journey: [
    '(travel~|fly~|flies|arrive~|land~|on way|heading|in) ((to|in|at|from)? <place>|<when>|right|with (agent|agents|family|camp) (and COUNTRY? delegation)?)*',
  ],
  papers: ['all? (documents|paperwork|contracts)'],
  /** A deal named by its player: "the X deal", "the deal for X". */
  theDeal: [
    "<who> 's? <dealWord>* (deal|transfer|move) (to CLUB:to)?",
    '<dealWord>* (deal|move) for <who> (to (join)? CLUB:to)?',
  ],

  clause: [
    [
      '<subject> <mood> <journey> ,? (for|(in order)? to (undergo|have|complete)|ahead of) (<medicalNoun> ((at|with) CLUB:to|as ROLE:role|and contract? signing)*|CLUB:to <medicalNoun>) <term>*',
      { ...MOVES, step: 'medical' },
    ],
    [
      '<subject> <aux> <journey> ,? ((in order)? to (complete|seal|finalise)?|ahead of) <wish> <term>*',
      { ...MOVES, step: 'done', mood: 'set' },
    ],
    [
      '<subject> <aux> (will|set to) <journey> (in order)? to (complete|seal|finalise)? <wish> <term>*',
      ARRIVING,
    ],
    [
      '<subject> <aux> completing <medicalNoun> ((at|with) CLUB:to|as ROLE:role) <term>*',
      { ...MOVES, step: 'medicalUnderWay' },
    ],
    [
      "<clubs> <aux> (book~|schedule~|arrange~) (<medicalNoun> <when>? for <who>|<who> 's? <medicalNoun>) <term>*",
      { ...BUYS, step: 'medical', mood: 'set' },
    ],
    [
      "<who> 's? (CLUB:to <medicalNoun>|<medicalNoun> ((at|with) CLUB:to|as ROLE:role)) <aux> (booked|scheduled|set|(will|to) take place) <term>*",
      { ...MOVES, step: 'medical', mood: 'set' },
    ],
    [
      '<medicalNoun> <aux> (completed|passed|done) for <who> ((at|with) CLUB:to|as ROLE:role) <term>*',
      { ...MOVES, step: 'medicalPassed' },
    ],
    [
      '<medicalNoun> <aux> (underway|ongoing) for <who> ((at|with) CLUB:to|as ROLE:role) <term>*',
      { ...MOVES, step: 'medicalUnderWay' },
    ],
    [
      '<papers> <aux> (signed|approved|completed) for (<who> to join CLUB:to|<namedMove>) <term>*',
      { ...MOVES, step: 'papersSigned' },
    ],
    [
      '<papers> <aux> being (signed|checked|exchanged|prepared) right? for <who> to join? CLUB:to <term>*',
      ARRIVING,
    ],
    [
      '<theDeal> <aux> (sealed|agreed|done) (between CLUB:club and CLUB:partner)? <term>*',
      { ...MOVES, step: 'agreed' },
    ],
    [
      '<who> <term>* to CLUB:to <term>* (,|-|:)? (deal|move)? <aux> (almost (done|there)|imminent|at final stages|close|getting closer)',
      { ...MOVES, step: 'done', mood: 'close' },
    ],
    [
      '(<who> (and|to) CLUB:to|CLUB:to and <who>) (,|-|:) (<talksNoun> <across>? <aux> (ongoing|underway|continue|on)|deal on) <term>*',
      { ...MOVES, step: 'talks' },
    ],
    [
      '(<who> (and|to) CLUB:to|CLUB:to and <who>) (,|-|:) (<agreementWord>* agreement (reached|in place|done)|deal (agreed|in place)) <term>*',
      { ...MOVES, step: 'agreed' },
    ],
    [
      '<talksNoun> <aux> (ongoing|underway|continue|continuing|progressing well?|started|opened) <bothClubs> <term>*',
      { ...DEALS, step: 'talks' },
    ],
    [
      '<agreementWord>* (agreement|deal) <inPrinciple>? <aux> (reached|agreed|done|in place) <bothClubs> <term>*',
      { ...DEALS, step: 'agreed' },
    ],
    [
      'personal terms <aux> (agreed|in place) between (<who> and CLUB:to|CLUB:to and <who>) <term>*',
      { ...MOVES, step: 'personalTerms' },
    ],
    [
      '(CLUB:to and <who>|<who> and CLUB:to) <mood> (agree~|reach~ agreement on) personal terms <term>*',
      { ...MOVES, step: 'personalTerms' },
    ],
    [
      '<clubs> <mood> (reach~)? <agreementWord>* agreement (on personal terms with <who>|with <who> on personal terms) <term>*',
      { ...BUYS, step: 'personalTerms' },
    ],
    [
      '<bidNoun> <aux> (sent|submitted|made) (from|by) CLUB:club (to CLUB:from)? <forPlayer> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    ['<theDeal> ,? <mood> <fate>', MOVES],
    ['<namedMove> ,? <aux> (signed and sealed|done and sealed) <term>*', { step: 'agreed' }],
    [
      '<namedMove> ,? <aux> (imminent|almost done|at final stages|edge~ closer|close to completion)',
      { step: 'done', mood: 'close' },
    ],
    ['deal (sealed|done|in place) for <who> to join CLUB:to <term>*', { ...MOVES, step: 'agreed' }],
    [
      '<who> <term>* to CLUB:to <term>* , (confirmed|deal done|agreed|all done) and here we go',
      { ...MOVES, step: 'agreed', hereWeGo: true },
    ],
    ['<who> , ROLE:role <term>* (,|-|!)? here we go', { ...MOVES, step: 'agreed', hereWeGo: true }],
    [
      '<agreementWord>* agreement <bothClubs> <aux> (confirmed|done|in place|reached)',
      { ...DEALS, step: 'agreed' },
    ],
    [
      '<agreementWord>* agreement <bothClubs> <aux> (close|imminent|almost done)',
      { ...DEALS, step: 'agreed', mood: 'close' },
    ],
    ['<talksNoun> <bothClubs> <aux> advancing well?', { ...DEALS, step: 'advancedTalks' }],
    [
      'direct? meeting (took|has taken) place <when>? <bothClubs> deal?',
      { ...DEALS, step: 'talksHeld' },
    ],
    ['<talksNoun> for <who> to CLUB:to <aux> over , deal off', { ...MOVES, step: 'collapsed' }],
    ['<subject> <aux> <journey> in order to become ROLE:role <term>*', ARRIVING],
    [
      '<talksNoun> for <who> <aux> (continue|ongoing|underway|progressing well?) (with|between) CLUB:club and CLUB:partner',
      { ...DEALS, step: 'talks' },
    ],
    [
      "CLUB:club 's? <talksNoun> with CLUB:partner (for|over) <who> <aux> (ongoing|underway|continue|continuing)",
      { ...DEALS, step: 'talks' },
    ],
    ['<namedMove> <aux> (held up|delayed)', { step: 'delayed' }],
    [
      '<subject> <aux> (reach~)? <agreementWord>* agreement with CLUB:to on personal terms <term>*',
      { ...MOVES, step: 'personalTerms' },
    ],
    [
      '(CLUB:club and <who>|<who> and CLUB:club) <mood> agree~ (on|terms on)? <dealWord>* (contract|deal) <term>*',
      { kind: 'unclearDeal', lead: 'party', direct: true, step: 'agreed' },
    ],
    [
      '<clubs> <aux> (offered <dealWord>* contract|send~ (formal|official)? <length>? contract (proposal|offer)) to <who> <term>*',
      { kind: 'unclearDeal', lead: 'party', direct: true, step: 'bid' },
    ],
    [
      '<clubs> <aux> (give~ green light|give~ permission) (for|to) <who> to (travel for|undergo|have) (CLUB:to <medicalNoun>|<medicalNoun> (at|with) CLUB:to)',
      { ...SELLS, step: 'medicalAllowed' },
    ],
    [
      '<clubs> <mood> (in|open~|begin~|start~|hold|enter~|resume~) <talksWord>* <who> talks <across>?',
      { kind: 'unclearDeal', lead: 'party', step: 'talks' },
    ],
    [
      '<subject> <aux> <journey> (as|and) ROLE (will|is set to) (become|sign in as) ROLE:role <term>*',
      ARRIVING,
    ],
    [
      "CLUB:to 's? (next signing <who> ,? <aux> <journey>|new signing <who> <aux> <journey> , set to join) <term>*",
      ARRIVING,
    ],
    [
      '<clubs> <aux> had direct? meeting with CLUB:partner <when>? to discuss about? <wanted> <term>*',
      { ...DEALS, step: 'talksHeld' },
    ],
    [
      '<clubs> <aux> (schedule~|plan~|planned) (new|direct)* (contact|contacts|meeting|talks) with CLUB:partner <when>? (for|to discuss about?) <wanted> <term>*',
      { ...DEALS, step: 'talks', mood: 'set' },
    ],
    [
      "<clubs> <aux> (exchanging|checking) ((,|and) checking)? <papers> for (<who> 's? <deal>|<who>) <term>*",
      { ...DEALS, step: 'advancedTalks' },
    ],
    [
      "<clubs> <aux> (approved|signed) <papers> for <who> 's? <deal> <term>*",
      { ...DEALS, step: 'papersSigned' },
    ],
    [
      '<clubs> <aux> <wrapper> (resolve|sort) final details of <who> <deal> <term>*',
      { kind: 'unclearDeal', lead: 'party', step: 'done' },
    ],
  ],
};
