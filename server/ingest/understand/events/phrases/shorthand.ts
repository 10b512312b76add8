import { by, type Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES, WITH_PLAYER } from './sides';

/** A deal or a step as the subject, as reporters write: "X to Leeds, here we go", "Medical booked". */
export const shorthand: Phrases = {
  namedDeal: [
    [
      "<who> 's? (<move>|<dealWord>* deal)? <term>* to <newClub> <term>*|<who> 's? CLUB:to? <move>",
      MOVES,
    ],
    ['<who> and CLUB:to|CLUB:to and <who>|(<move>|<deal>) for <who> to join? CLUB:to', MOVES],
    [
      "CLUB:club 's? (<dealWord>* <who> (move|transfer|deal)|((<move>|<deal>|attempt) (for|to sign)|(pursuit|signing) of) <who>)",
      BUYS,
    ],
  ],
  parties: [
    [
      '(between|with) CLUB:club and CLUB:partner (for|over|about) <who>|for <who> (between|with) CLUB:club and CLUB:partner',
      DEALS,
    ],
    [
      'for <who> (to (join? CLUB:to|be (announced|unveiled) as ROLE:role)|(at|with) CLUB:to|as ROLE:role)|for <who> <move> to CLUB:to',
      MOVES,
    ],
    ['for CLUB:club to sign <wanted>|(from|by) CLUB:club (to CLUB:from)? <forPlayer>', BUYS],
    ['between (CLUB:club and <who>|<who> and CLUB:club)', WITH_PLAYER],
  ],
  fate: [
    ...by('step', {
      collapsed: 'off|collapse~|fall~ through|break~ down|called off|cancelled',
      inDoubt: 'in (doubt|jeopardy)|at risk',
      stalled: 'stall~|on hold',
      agreed: '(signed and|done and)? sealed|agreed|done|in place',
    }),
    [
      'imminent|almost (done|there)|at final stages|close (to completion)?|(edge~|getting)? closer',
      { step: 'done', mood: 'close' },
    ],
  ],

  /** A step with its parties left unsaid. */
  state: [
    ...by(
      'mood',
      {
        set: '(travel and)? <medical> (and (contract? signing|formal steps))? <aux> ((booked|scheduled|planned|set) for?|to follow|next|(will|to) take place)?',
        planning: '(travel and)? <medical> <aux> being planned',
        expected: '<medical> <aux> (expected|likely|pending)',
        not: 'no <medical> <aux> (booked|scheduled|planned)?',
      },
      { step: 'medical' },
    ),
    ...by('step', {
      medicalUnderWay: '<medical> <aux> <underWay>',
      medicalPassed: '<medical> <aux> (completed|passed|done)',
      personalTerms:
        'personal terms <aux> (agreed|in place|done)|<agreement> (reached|done|in place)? (on personal terms|with <who> (side|camp)?|on ROLE side)',
      agreed: '<agreement> <aux> (reached|in place|agreed|sealed|done|signed)? right?|all agreed',
      papersSigned: '<papers> <aux> (signed|approved|completed)',
      talks: '<talks> (between clubs|<across>)? <aux> <underWay>|deal on',
      advancedTalks:
        '(<talks>|deal) <aux> (advanced|advancing well?|(at|in) (advanced|final) (stage|stages))|advanced <talks> <underWay>?',
      bid: '<bid> <aux> (made|sent|submitted)|(proposal|bid|offer) (worth|of)? MONEY:fee <addOns>?',
    }),
    '(deal|move|transfer|<talks>) <mood> <fate>',
    '(<bid>|which|it) (<aux>|was) <answered>',
    [
      'personal terms <aux> (not yet? been?|yet to be) agreed',
      { step: 'personalTerms', mood: 'notYet' },
    ],
    ...by(
      'step',
      {
        agreed: 'no (agreement|deal) (reached|agreed|on fee)?|nothing <aux> (agreed|done|signed)',
        talks: 'no <talks> <underWay>?',
        contact: 'no (formal|active)? (contact|contacts|approach) (made|<underWay>)?',
        bid: 'no <bid> <aux> (made|sent|submitted|received)?',
      },
      { mood: 'not' },
    ),
  ],
  underWay: [
    'ongoing|underway|under way|taking place|continue|continuing|progressing well?|started|opened|begun',
  ],
  stateDetail: [
    '<term>',
    'yet|between (NUMBER? clubs|all? parties)|in (morning|afternoon|COUNTRY|manchester|london)|for ROLE:person|on ROLE side',
  ],

  fragment: [
    '<state> <stateDetail>*',
    '<who> <mood> <medicalAct> <stateDetail>*',
    ['<who> <mood> agree~ personal terms <stateDetail>*', { step: 'personalTerms' }],
    ['CLUB:from <aux> <turnDown> (<bid>|it)', { step: 'bidRejected' }],
  ],
  clause: [
    '<namedDeal> ,? <mood> <fate> <term>*',
    '<namedDeal> (,|-|:) <state> <stateDetail>*',
    '<state> yet? <parties> <stateDetail>*',
    [
      '<namedDeal> (,|-|:)? ((confirmed|deal done|agreed|all done) and)? here we go',
      { step: 'agreed', hereWeGo: true },
    ],
    ['<namedDeal> (,|-|:) done deal|done deal (:|-|!) <namedDeal>', { step: 'agreed' }],
    ['<namedDeal> ,? <mood> (happen|completed|finalised|confirmed|announced)', { step: 'done' }],
    ['<who> , ROLE:role <term> <term>*', { ...MOVES, step: 'done' }],
    ['<talks> <parties> <aux> <underWay>', { step: 'talks' }],
    '<talks> <parties> <mood> <fate>',
    [
      '(personal terms <aux> (agreed|in place) between (<who> and CLUB:to|CLUB:to and <who>)|(CLUB:to and <who>|<who> and CLUB:to) <mood> agree~ personal terms) <term>*',
      { ...MOVES, step: 'personalTerms' },
    ],
    [
      '(all set|<papers> <aux> being (signed|checked|exchanged|prepared) right?) <parties> <term>*',
      { step: 'done', mood: 'set' },
    ],
  ],
};
