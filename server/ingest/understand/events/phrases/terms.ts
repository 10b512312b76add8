import type { Phrases } from '../parser/pattern';
import { koreanRules } from './vocabulary';

/** The terms of a deal: money, length, loans and clauses. They may come in any order. */
export const terms: Phrases = {
  /** Before a noun: "a club-record £40m five-year deal". */
  dealWord: [
    'MONEY:fee <addOns>?',
    '<length>',
    'mammoth|statement|cut price|paid',
    '<window>',
    ['(club|british)? record breaking?', {}],
    ['club record', { clubRecord: true }],
    ['(straight|dry|initial)? loan', { basis: 'loan' }],
    ["season long|season 's", { seasonLong: true }],
    ['permanent', { basis: 'permanent' }],
    ['free', { price: 'free' }],
    ['undisclosed', { price: 'undisclosed' }],
    ['reported', { feeReported: true }],
    'transfer|total|(long|short) term|big money|shock|surprise|sensational|stunning|huge|major',
    'blockbuster|ambitious|audacious|late|potential|possible|proposed|double|lucrative|bumper',
  ],
  deal: [
    '<dealWord>* (deal|move|transfer|switch|package|fee|contract) <worth>?',
    ['<dealWord>* loan spell?', { basis: 'loan' }],
  ],
  worth: [
    '(worth|of|at|around|totalling|valued at)? MONEY:fee <addOns>? (total? package)?',
    '(that|which)? CEILING:ceiling',
    [
      '(believed|understood|reported|thought) to be worth? MONEY:fee <addOns>?',
      { feeReported: true },
    ],
  ],
  addOns: [
    [
      '(fee|fixed fee?|guaranteed payment?)? (,|,? (plus|\\+|and|with)) (further|additional)? MONEY:addOns (in|of)? <extras>',
      { hasAddOns: true },
    ],
    ['(plus|\\+) MONEY:addOns', { hasAddOns: true }],
    ['fee? ,? (plus|\\+) <extras>', { hasAddOns: true }],
  ],
  extras: ['(achievable|potential|possible|performance related)? (add ons|bonuses|variables)'],

  length: [
    'initial? NUMBER:years (year|years|yr|y)',
    'initial? NUMBER:months (month|months)',
    ['NUMBER:years \\+ NUMBER (year|yr|y)', { extraYear: true }],
  ],
  window: koreanRules('windowKo', { january: '1월', summer: '여름', winter: '겨울', july: '7월' }),

  buyClause: [
    [
      '(option|right) to (buy|purchase|make (deal|move|it) permanent)|(buy|purchase) option clause? (not mandatory)?',
      { buyClause: 'option' },
    ],
    [
      'obligation to (buy|purchase)|(buy|purchase) obligation|mandatory buy (option|clause)',
      { buyClause: 'obligation' },
    ],
  ],
  clauseOfDeal: [
    '<buyClause> (,? (for|at|worth|of|set at) reported? MONEY:buyFee)? included?',
    'MONEY:buyFee <buyClause>',
    ['no (buy option|option|option to buy|buy) clause? included?', { buyClause: 'none' }],
    ['(NUMBER:sellOnPercent (%|per cent|percent))? sell on clause? included?', { hasSellOn: true }],
    [
      'option (of|for|to extend (by|for)) (further|additional|another|extra)? (NUMBER? (year|season)|NUMBER months)',
      { extraYear: true },
    ],
    'MONEY:loanFee loan fee',
    ['conditional obligation to buy', { buyClause: 'conditional' }],
    ['option (for|of) \\+ NUMBER (year|season)', { extraYear: true }],
    'MONEY:releaseClause release clause',
  ],

  term: [
    'from CLUB:from',
    'with CLUB:partner',
    '(for|in|on|as) <deal>',
    '(at|on) (GROUND|merseyside|tyneside)',
    'for reported? MONEY:fee <addOns>? fee?',
    '<worth>',
    ', (that|which)? CEILING:ceiling',
    ['on loan', { basis: 'loan' }],
    ['for (duration of)? SEASON? (season|campaign)', { seasonLong: true }],
    ['on permanent basis|permanently', { basis: 'permanent' }],
    ['(on|for) free|as free agent', { price: 'free' }],
    ',? ((understood|believed) to be)? (valid|running)? <until>',
    '(that|which) (runs|will run|(will keep|keeps) ROLE at (club|CLUB)) <until>',
    ',? (with|plus|and|\\+|including|which includes) <clauseOfDeal>',
    ',? ((including|with) <extras>|<extras> included)',
    '(in|for) <window> (transfer? window)?',
    ['this january', { windowKo: '1월' }],
    'in (transfer)? window',
    'this summer',
    ['next summer', { windowKo: '다음 여름' }],
    'next year',
    '<when>',
    'with immediate effect|<lately>',
    '(for|from) (summer YEAR|next season|season SEASON)',
    '(at end of|when) (CLUB? contract expires?|season)',
    'MONEY:fee <addOns>? (package|fee)',
    ',? (subject to|pending) <condition>',
    'after (leaving|being released by) CLUB',
    'as ROLE:role',
    ['as new signing', {}],
  ],
  condition: koreanRules('conditionKo', {
    'international clearance': '국제 이적 승인',
    'work permit|visa': '워크퍼밋 발급',
    'work permit (and|/) international clearance': '워크퍼밋 발급과 국제 이적 승인',
    medical: '메디컬',
    'personal terms and medical|medical and personal terms': '개인 합의와 메디컬',
    'personal terms': '개인 합의',
    'usual? regulatory (processes|approval)': '등록',
  }),

  /** Terms with no verb, or with only the deal as subject: "Loan until June", "The fee is £9m". */
  fragment: [
    '<deal> <aux> (agreed|confirmed)? <term>* (agreed|confirmed|included)?',
    'MONEY:fee <addOns>? (fixed|guaranteed)? <term>*',
    '<deal> (is|will be) (<worth>|valid <until>|for <length>|on loan) <term>*',
    '<deal> (runs|will run|lasts) (<until>|for <length>) <term>*',
    '<deal> (includes|will include|features|has) (<clauseOfDeal>|MONEY:fee <addOns>) <term>*',
    '(agreement|deal) (is|will be)? valid? <until>',
    "(it|this) (is|'s|will be) <deal> <term>*",
    '<clauseOfDeal> <term>*',
    '<who> <mood> earn MONEY:weeklyWage (per|NUMBER) week',
    '<who> <mood> (sign~|pen~|agree~|join~ on) <dealWord>* <length> (deal|contract) ((at|with) (CLUB:to|COMPETITION? club))? <term>*',
    '<clubs> will pay CLUB? (club record)? MONEY:fee <addOns>? (for <who>)?',
    '<who> <mood> (join~|arrive~|move~) <term> <term>*',
    '<deal> (is|will be) for? <deal> <term>*',
    'salary covered (by CLUB)?',
    ['(proposal|bid|offer) (worth|of)? MONEY:fee <addOns>? <term>*', { step: 'bid' }],
    '<deal> (is|will be|<aux> expected to be|set to be) MONEY:fee <addOns>? <term>*',
    '<deal> agreed with <who>',
  ],
};
