import { MONTHS } from '../kinds';
import { by, type Phrases } from '../parser/pattern';

const LOAN = { basis: 'loan' } as const;

/** The terms of a deal: money, length, loans and clauses. They may come in any order. */
export const terms: Phrases = {
  /** Before a noun: "a club-record £40m five-year deal". */
  dealWord: [
    '<feeWord>',
    '<length> ,?',
    '<window>',
    ['(straight|dry|initial|paid)? loan (to buy)?|temporary', LOAN],
    ['season long', { term: 'season', basis: 'loan' }],
    ['permanent', { basis: 'permanent' }],
    ['free', { price: 'free' }],
    'short term|shock|surprise|major|big|statement|late|potential|possible|proposed|double|dream|bargain|deadline day',
  ],
  feeWord: [
    'MONEY:fee <addOns>?',
    'COUNTRY? record breaking?|british record|transfer|total|final|fixed|cut price',
    ['club record', { clubRecord: true }],
    ['undisclosed', { price: 'undisclosed' }],
    ['reported', { feeReported: true }],
  ],
  deal: [
    '<dealWord>* (deal|deals|move|transfer|switch|package|contract|contracts) <worth>?',
    '<feeWord>* fee <worth>?',
    ['<dealWord>* loan spell?', LOAN],
  ],
  worth: [
    '(worth|of|at|around|totalling|valued at)? MONEY:fee <addOns>? (total? package)? (,? including <extras>)?',
    ',? (that|which)? CEILING:ceiling',
    [
      '(believed|understood|reported|thought) to be worth? MONEY:fee <addOns>?',
      { feeReported: true },
    ],
  ],
  addOns: [
    [
      `(fee|fixed fee?|guaranteed payment?)? (,|,? (plus|\\+|and|with)) (further|additional)? MONEY:addOns (in|of)? <extras>|
       (plus|\\+) MONEY:addOns|fee? ,? (plus|\\+) <extras>`,
      { hasAddOns: true },
    ],
  ],
  extras: [
    '(achievable|potential|possible|performance related)? (add ons|bonuses|variables) (not guaranteed)?',
  ],

  length: [
    'initial? NUMBER:years (year|years|yr|y)',
    'initial? NUMBER:months (month|months)',
    ['NUMBER:years (\\+ NUMBER (year|yr|y)|year \\+ option)', { extraYear: true }],
    ['long term', { term: 'long' }],
    'MONEY:weeklyWage (per|NUMBER) week',
  ],
  window: by('timing', ['january', 'summer', 'winter']),
  startMonth: by('timing', MONTHS),
  onExpiry: [
    '(when|once|after) CLUB? current? (contract|deal) (expires|ends|runs out)|(at end|(on|upon|following) expiry) of CLUB? (contract|deal)',
  ],
  timing: [
    '(in|for|this|during) (this|upcoming|coming)? <window> (of? YEAR:timingYear)? (transfer? window)?',
    '(in|on|from|for) NUMBER? <startMonth> NUMBER? YEAR:timingYear?',
    ...by('timing', {
      nextSummer: 'next summer',
      seasonEnd: '(at|after) <seasonEnd>|(when|once) season ends',
      expiry: '<onExpiry>',
      immediate: 'with immediate effect',
    }),
  ],

  buyClause: by('buyClause', {
    option:
      '(option|right) to (buy|purchase|make (deal|move|it) permanent)|(buy|purchase) option clause? (not mandatory)?|buy clause',
    obligation:
      'obligation to (buy|purchase)|(buy|purchase) obligation|mandatory buy (option|clause)',
    conditional: 'conditional obligation to buy',
    none: 'no (buy option|option|option to buy|buy) clause?',
  }),
  clauseOfDeal: [
    '<buyClause> (,? (for|at|worth|of|set at) reported? MONEY:buyFee)? included?',
    'MONEY:buyFee <buyClause>',
    ['(NUMBER:sellOnPercent (%|per cent|percent))? sell on clause? included?', { hasSellOn: true }],
    [
      'option (of|for|to extend (by|for)) (further|additional|another|extra|\\+)? (NUMBER? (year|season)|NUMBER months)|NUMBER (year|yr) option',
      { extraYear: true },
    ],
    ['MONEY:loanFee loan fee', LOAN],
    'MONEY:releaseClause release clause',
  ],

  term: [
    'from CLUB:from',
    'with CLUB:partner',
    '(for|in|on|as) <deal>',
    [
      'for MONEY:loanFee loan fee|on (loan|temporary basis)|as (possible|potential)? loan (target|option|signing|solution)',
      LOAN,
    ],
    '(for (club record|reported)?)? MONEY:fee <addOns>? (package|fee)?',
    '<worth>',
    ['for (duration of)? SEASON? (season|campaign)', { term: 'season' }],
    ['on permanent basis|permanently', { basis: 'permanent' }],
    ['(on|for) free|as free agent', { price: 'free' }],
    [',? (for|on) undisclosed terms', { price: 'undisclosed' }],
    ',? ((understood|believed) to be|(that|which) (runs|will run|(will keep|keeps) ROLE at (club|CLUB|GROUND)))? (valid|running)? <until>',
    ',? ((with|plus|and|\\+|including|which includes) <clauseOfDeal>|(including|with) <extras>|<extras> included)',
    '<timing>',
    ',? (subject to|pending) <condition>',
    '<asJob>',
    `(at|on) (GROUND|merseyside|tyneside)|in transfer? window|this (month|window)|last week|next year|as new signing|
     (for|from) next season SEASON?|by mutual (consent|agreement)|for ROLE (position|role)|
     as (possible|potential|top|main|priority) (target|option)`,
  ],
  statedLoan: [
    '(on|as) <dealWord>* loan|loan (move|deal|with|until|confirmed)|(straight|season long) loan',
  ],
  condition: by('condition', {
    clearance: 'international clearance',
    permit: '(work permit|visa) ((and|/) international clearance)?',
    medical: 'medical',
    personalTerms: 'personal terms',
  }),

  /** Terms with no verb, or with only the deal as subject: "Loan until June", "The fee is £9m". */
  fragment: [
    '<deal> <aux> (agreed|confirmed)? <term>* (agreed|confirmed|included)?',
    'MONEY:fee <addOns>? (fixed|guaranteed)? <term>*',
    "(<deal> (for <who>)?|it|this|agreement) (is|'s|will be|<aux> expected to be|runs|will run|lasts) (for? <deal>|for <length>|<term>) <term>*",
    '<deal> (includes|will include|features|has) (<clauseOfDeal>|MONEY:fee <addOns>) <term>*',
    '(<clauseOfDeal>|no <extras>) <term>*',
    ["(it (is|'s))? not loan (deal|move)?", { basis: 'permanent' }],
    '<who> <mood> (sign~|pen~|agree~|join~ on) <dealWord>* <length> (deal|contract) ((at|with) (CLUB:to|COMPETITION? club))? <term>*',
    '<who> <mood> (join~|arrive~|move~|come~ in) (at (CLUB|GROUND))? <term> <term>*',
    '(<clubs> will pay CLUB?|CLUB:from <mood> receive) (club record)? MONEY:fee <addOns>? (for <who>)? <term>*',
  ],
};
