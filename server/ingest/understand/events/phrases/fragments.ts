import type { Phrases } from '../parser/pattern';

/** A step with its parties left unsaid: "Medical booked on Monday", "No bid yet". */
export const fragments: Phrases = {
  fragment: [
    '<state> <stateDetail>*',
    '<who> <mood> <medicalAct> <stateDetail>*',
    ['<who> <mood> agree~ personal terms <stateDetail>*', { step: 'personalTerms' }],
    ['CLUB:to <aux> (NUMBER %)? agreed personal terms with <who>', { step: 'personalTerms' }],
    ['CLUB:from <aux> <turnDown> (<bidNoun>|it)', { step: 'bidRejected' }],
  ],
  stateDetail: [
    '<term>',
    'between (clubs|parties|NUMBER clubs|all parties)|in (morning|afternoon|COUNTRY|manchester|london)|for ROLE:person|on ROLE side',
  ],
  medicalNoun: ['medical (test|tests|checks)?'],
  medicalAct: [
    [
      '(undergo|have|take|complete)? <medicalNoun> ((at|with) (CLUB:to|GROUND:to))?',
      { step: 'medical' },
    ],
    [
      '(undergoing|having) <medicalNoun> ((at|with) (CLUB:to|GROUND:to))?',
      { step: 'medicalUnderWay' },
    ],
    [
      '(passes|passed|completes|completed) <medicalNoun> ((at|with) (CLUB:to|GROUND:to))?',
      { step: 'medicalPassed' },
    ],
    ['fail~ <medicalNoun> ((at|with) (CLUB:to|GROUND:to))?', { step: 'medicalFailed' }],
  ],
  state: [
    [
      '<medicalNoun> (and (contract? signing|formal steps))? <aux> (booked|scheduled|planned|set|to follow|next|<when>|(will|to) take place)',
      { step: 'medical', mood: 'set' },
    ],
    ['(travel and)? <medicalNoun> <aux> being planned', { step: 'medical', mood: 'planning' }],
    ['<medicalNoun> <aux> (expected|likely|pending)', { step: 'medical', mood: 'expected' }],
    ['<medicalNoun> <aux> (underway|under way|ongoing|taking place)', { step: 'medicalUnderWay' }],
    ['<medicalNoun> <aux> (completed|passed|done)', { step: 'medicalPassed' }],
    ['no <medicalNoun> <aux> (booked|scheduled|planned)? yet?', { step: 'medical', mood: 'not' }],
    [
      'personal terms <aux> (agreed|in place|done)|<agreementWord>* agreement (reached|done|in place)? (on personal terms|with <who> (side|camp)?|on ROLE side)',
      { step: 'personalTerms' },
    ],
    [
      'personal terms <aux> (not yet? been?|yet to be) agreed yet?',
      { step: 'personalTerms', mood: 'notYet' },
    ],
    [
      '<agreementWord>* (agreement|deal) <aux> (reached|in place|agreed|sealed) right?|all agreed',
      { step: 'agreed' },
    ],
    ['<agreementWord> agreement|agreement with CLUB:partner|agreement done', { step: 'agreed' }],
    ['all? (documents|paperwork) <aux> signed', { step: 'papersSigned' }],
    [
      '(no (agreement|deal) (reached|agreed|on fee)?|nothing <aux> agreed) yet?',
      { step: 'agreed', mood: 'not' },
    ],
    [
      '(club to club)? <talksNoun> (between clubs)? <aux> (ongoing|underway|under way|continue|continuing|progressing well?|started|opened|begun)',
      { step: 'talks' },
    ],
    [
      '(<talksNoun>|deal) <aux> (advanced|(at|in) (advanced|final) (stage|stages))|advanced <talksNoun> (ongoing|underway)?',
      { step: 'advancedTalks' },
    ],
    ['no (club to club)? <talksNoun> (taking place)? yet?', { step: 'talks', mood: 'not' }],
    [
      'no (direct|formal)? (contact|contacts|approach) (made|taking place)? yet?',
      { step: 'contact', mood: 'not' },
    ],
    ['no <bidNoun> <aux> (made|sent|submitted|received)? yet?', { step: 'bid', mood: 'not' }],
    ['<bidNoun> <aux> (made|sent|submitted)', { step: 'bid' }],
    ['<bidNoun> (<aux>|was) (rejected|turned down) (by CLUB:from)?', { step: 'bidRejected' }],
    ['<bidNoun> (<aux>|was) accepted (by CLUB:from)?', { step: 'bidAccepted' }],
    ['(which|it) (<aux>|was) (rejected|turned down) (by CLUB:from)?', { step: 'bidRejected' }],
    ['(deal|move|transfer) <aux> (off|collapsed|fallen through)', { step: 'collapsed' }],
  ],
};
