import { by, type Phrases } from '../parser/pattern';
import { BUYS, DEALS, LEAVES, MOVES, SELLS, WITH_PLAYER } from './sides';

const KEEPS = { kind: 'stay', lead: 'party', step: 'done' } as const;

/** Transfers, loans and departures: what is aimed at, and what is done. */
export const moves: Phrases = {
  /** A price before a name, as in "£15m Jo Bloggs", is a valuation and not a fee. */
  wanted: ["MONEY? <people> ('s? signature)?"],
  dealTo: ['<deal> <inPrinciple>? <across>? to'],
  nthSigning: [
    '(first|second|third|fourth|fifth|latest|new|next|club record|record|summer|january)* signing (of (summer|window))?',
  ],
  move: ['<dealWord>* (move|transfer|switch)'],
  newClub: ['CLUB:to|GROUND:to'],
  oldClub: ['CLUB:from|GROUND:from|COMPETITION? club'],
  ownClub: ['CLUB:club|GROUND:club|COMPETITION? club'],

  aim: [
    [
      '(<dealTo>|(club|transfer)* record to)? (re? (sign|signing)|land|landing|buy|buying|bring in|recruit|acquire|snap up) <wanted>|bring <wanted> in',
      BUYS,
    ],
    ['<deal> for <who> to join|<who> as new signing|<dealTo> make <who> <nthSigning>', BUYS],
    [
      '<dealWord>* ((signing|capture|arrival|addition|availability) of|(move|moving|swoop|raid) for) <wanted>',
      BUYS,
    ],
    ['(pay|paying) CLUB:from? MONEY:fee <addOns>? (for|to sign) <who>', BUYS],
    [
      '<dealTo>? (bring|bringing|take|lure) <wanted> back? to (club|<newClub>|COMPETITION)',
      { ...BUYS, vague: true },
    ],
    [
      '((all|final)? (terms|details) of)? <deal> <inPrinciple>? <across>? (for|of|over) <wanted>',
      DEALS,
    ],
    ['<dealWord>* (<who> (<move>|fee)|(loan|transfer|purchase) of <people>)', DEALS],
    ["<dealWord>* <who> 's? loan (deal|move)?", { ...DEALS, basis: 'loan' }],
    [
      '((all|final)? (terms|details) of)? <dealWord>* <who> (deal|contract)',
      { kind: 'unclearDeal', lead: 'party' },
    ],
    ['<dealTo>? (sell|selling|offload|cash in on) <people> (to CLUB:to)?', SELLS],
    [
      "<dealWord>* (sale of <people>|<who> 's? (sale|exit)) (to CLUB:to)?|<deal> for <who> to join CLUB:to",
      SELLS,
    ],
    [
      '<dealTo>? (loan|loaning) (out <who>|<who> out|<who> out? to CLUB:to)',
      { ...SELLS, basis: 'loan' },
    ],
  ],
  act: [
    [
      '(re? sign~|land~|buy~|bring~ in|snap~ up|recruit~) MONEY:fee? <people>|make~ <who> <nthSigning>',
      BUYS,
    ],
    ['(sell~|offload~|cash~ in on) <people> (to CLUB:to)?|allow <who> to join CLUB:to', SELLS],
    ['(loan~ out?|send~) <who> (out? on loan)? to CLUB:to', { ...SELLS, basis: 'loan' }],
    ['(let <who>|allow <who> to) (leave|go) club?', { kind: 'exit', lead: 'seller' }],
    [
      "(confirm~|announce~) ((departure|exit) of <who>|<who> 's? departure)",
      { kind: 'exit', lead: 'seller', official: true },
    ],
    ['release~ <people>', { kind: 'release', lead: 'seller' }],
    ["terminate~ (<who> 's? contract|contract of <who>)", { kind: 'termination', lead: 'seller' }],
    [
      '(recall~|(activate~|trigger~) clause to recall) <who> (from (loan spell? ((at|with) CLUB:partner)?|CLUB:partner (loan spell?)?))?',
      { kind: 'recall', lead: 'seller' },
    ],
    [
      `((trigger~|activate~|exercise~) MONEY:fee? (option|clause) to)? make~ <who> 's? (signing|loan? (move|deal)|loan)? permanent|
       (trigger~|activate~|exercise~) MONEY:fee? ((buy option clause?|buy clause|option to buy) (for|on|to sign)|option to (sign|buy)) <who>`,
      { ...BUYS, basis: 'permanent' },
    ],
  ],
  clubStep: [
    ['<sharedProgress> (for|over|about) <wanted>', DEALS],
    [
      "<sharedProgress> (<length>? contract)? with <who> ('s? (agent|agents|representatives|camp))?",
      WITH_PLAYER,
    ],
    [
      '<inTalks> <talksWord>* <who> talks <across>?',
      { kind: 'unclearDeal', lead: 'party', step: 'talks' },
    ],
    ['<sharedProgress> with <who> (over|about|on) <move>', BUYS],
    [
      '(agree~|(reach~)? <agreement> on) personal terms with <who>|(reach~)? <agreement> with <who> on personal terms',
      { ...BUYS, step: 'personalTerms' },
    ],
    [
      "(book~|schedule~|arrange~) (<medical> for <who>|<who> 's? <medical>)",
      { ...BUYS, step: 'medical', mood: 'set' },
    ],
    ["block~ <who> 's? <move> to CLUB:to", { ...SELLS, step: 'blocked' }],
    [
      `((insist~|say~|tell~ (CLUB|clubs|suitors)|make~ it? clear|adamant) that? <who> (is|remains)|(consider~|see|view) <who> as?) <unsold>|
       (block~|close~ (door|doors) (to|on)) (<who> 's? (exit|move|sale)|(exit|move|sale) (for|of) <people>)|resist any? offers for <who>`,
      { ...SELLS, step: 'notForSale' },
    ],
    [
      '(want|wants) <people> to <staying>|(do|does) not want to lose <who>',
      { ...KEEPS, mood: 'wanting' },
    ],
    ['(expect|expects) <people> to <staying>', { ...KEEPS, mood: 'expected' }],
    [
      '(confident|optimistic|convinced) that? <who> will <staying>',
      { ...KEEPS, mood: 'confident' },
    ],
    [
      `(would (listen to|consider)|open to (listening to)?) (offers|bids) for <people>|make~ <who> available (for (transfer|sale))?|
       (open to|open~ (door|doors) to) (<people> (leaving|departure)|letting <who> (leave|go))`,
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
  ],
  clubPart: [
    [
      '<aux> <wrapper> (keep|keeping|retain|hold on to) (hold of)? <people> (at <ownClub>)? <term>*',
      KEEPS,
    ],
    [
      '<aux> <wrapper> (listen to|consider) (offers|bids) for <people> <term>*',
      { ...SELLS, step: 'done', mood: 'could' },
    ],
    [
      '<aux> (will|to|(set|willing|ready|prepared) to) (listen to|consider) (offers|bids) for <people> <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
  ],
  unsold: ['not available? for sale|untouchable|off (limits|market)|going nowhere'],
  staying: ['(stay~|remain~) ((at|with) <ownClub>)?'],

  wish: [
    ['<dealTo>? (join|joining|rejoin|(sign|signing) for|(move|moving|heading) to) CLUB:to', MOVES],
    [
      '(make|making|complete|completing|seal|sealing)? <move> (from CLUB:from)? to <newClub>',
      MOVES,
    ],
    [
      '<dealWord>* ((<newClub>|COMPETITION:competition) <move>|COUNTRY:country move)|<dealWord> <move>|<move> from CLUB:from',
      MOVES,
    ],
    ['(<move>|moving|return) to (COUNTRY:country|COMPETITION:competition)', MOVES],
    [
      '<dealWord>* (CLUB:to loan return?|loan to CLUB:to|loan spell (at|with) CLUB:to)',
      { ...MOVES, basis: 'loan' },
    ],
    [
      '(leave|leaving|depart|quit) (<oldClub>|<post>)?|(<move> away from|on way out of) <oldClub>|(CLUB:from|GROUND:from)? <dealWord>* (exit|departure)',
      { kind: 'exit' },
    ],
    ['<staying>|CLUB:club stay', { kind: 'stay' }],
  ],
  ownAct: [
    [
      '(join~|rejoin~|sign~ (for|in at)|(moves|moved|switches|sold) to) CLUB:to|(leave~ <oldClub>? (for|to (join|rejoin)|and join~)) CLUB:to',
      MOVES,
    ],
    [
      'make~ (<dealWord>* <newClub> <move>|<move> to CLUB:to)|return~ to CLUB:to (on <deal>|for MONEY:fee)',
      MOVES,
    ],
    ['(join|joins|joined) <term>|(sign~|join~) <term>* from CLUB:from', MOVES],
    [
      "(sign~ (in|contract)? as|(confirmed|announced|unveiled) as) ROLE:role|become~ CLUB:to 's? <nthSigning>",
      MOVES,
    ],
    ['become~ ROLE:role', MOVES],
    ['(heads|goes|loaned) out? to CLUB:to (on loan)?', { ...MOVES, basis: 'loan' }],
    ['make~ loan move (from CLUB:from)? to CLUB:to permanent', { ...MOVES, basis: 'permanent' }],
    [
      '(leave~|depart~|quit~) <oldClub>|end~ NUMBER year (stay|spell|career|reign) (at|with) <oldClub>|(announce~|confirm~) (CLUB:from (exit|departure)|(exit|departure) from CLUB:from)',
      { kind: 'exit' },
    ],
    ['(stay~|remain~) (at|with) <ownClub>|(commit~|pledge~) future to <ownClub>', { kind: 'stay' }],
    ['released by CLUB:from', { kind: 'release' }],
    [
      '(retire~|(announce~|confirm~) retirement) (from professional? football)? (aged NUMBER|at (age of)? NUMBER)?',
      { kind: 'retirement' },
    ],
  ],
  ownStep: [
    ['<sharedProgress> with CLUB:club', { kind: 'unclearDeal', lead: 'person' }],
    ['<sharedProgress> with CLUB:to (about|over) (joining (COMPETITION? club)?|<deal>)', MOVES],
    ['<medicalAct> (ahead of <wish>)?', MOVES],
    ...by(
      'step',
      {
        personalTerms:
          '(agree~ personal terms with|say~ yes to) CLUB:to|(reach~)? <agreement> with CLUB:to on personal terms',
        medical:
          '(<journey> ,? (for|ahead of|(in order)? to)|(given|granted) permission to) (undergo|have|complete)? <medicalAt> (ahead of <wish>)?',
        notForSale: '(considered|deemed)? not for sale',
        requested: '(hand~ in|submit~) transfer request',
        chose: `(choose~|pick~|accept~) CLUB:to ((over|ahead of) <otherClubs>|as (next|new|preferred)? (destination|club))|
          (give~ green light to|accept~) (CLUB:to 's? (move|proposal|offer)|move to CLUB:to)|give~ green light to CLUB:to`,
        refused:
          '(reject~|turn~ down|snub~) (CLUB:to (bid|offer|proposal|approach)?|<bid> from CLUB:to)',
      },
      MOVES,
    ),
    [
      '<journey> ,? ((in order)? to (complete|seal|finalise)?|for|ahead of|(as|and) ROLE will) (<wish>|sign in at CLUB:to|become ROLE:role)|(heading|headed) (for|to) CLUB:to <term>',
      { ...MOVES, step: 'done', mood: 'set' },
    ],
    [
      '(only wants|prefer~|favours|prioritise~|give~ priority to) CLUB:to (move|switch)?',
      { ...MOVES, step: 'done', mood: 'wanting' },
    ],
    [
      '((told ROLE)? can|(free|allowed|available) to) leave <oldClub>?',
      { ...LEAVES, step: 'done', mood: 'could' },
    ],
    [
      'wants out (of CLUB:from)?|(tell~|inform~) CLUB:from of (desire|wish|intention) to leave',
      { ...LEAVES, step: 'done', mood: 'wanting' },
    ],
    [
      'face~ uncertain (CLUB:club future|future at <ownClub>)',
      { kind: 'stay', lead: 'person', step: 'inDoubt' },
    ],
  ],
  journey: [
    '(travel~|fly~|flies|arrive~|land~|on way|in) ((to|in|at|from)? (CLUB|COUNTRY|GROUND|uk|manchester|london|turin|milano|rome|madrid|paris|istanbul)|right)*',
  ],
  medical: ['medical (test|tests|checks)?'],
  medicalAt: [
    '<medical> ((at|with) <newClub>|as ROLE:role|and contract? signing)*|CLUB:to <medical>',
  ],
  medicalAct: by('step', {
    medical: '(undergo|have|take|complete)? <medicalAt>',
    medicalUnderWay: '(undergoing|having|completing) <medicalAt>',
    medicalTaken: '(undergoes|undergone|underwent|had) <medicalAt>',
    medicalPassed: '(passes|passed|completes|completed) <medicalAt>',
    medicalFailed: 'fail~ <medicalAt>',
  }),

  clause: [
    [
      'PERSON:backer <aux> ((want|wants) <people> to <staying>|(wants|hopes|keen|determined|desperate) to keep <people> (at <ownClub>)?) <term>*',
      { ...KEEPS, mood: 'wanting' },
    ],
    [
      "<who> 's? CLUB:club? (long term)? future (at <ownClub>)? <aux> (appears|looks)? (uncertain|unclear|in doubt|in balance|up in air)",
      { kind: 'stay', lead: 'person', step: 'inDoubt' },
    ],
  ],
};
