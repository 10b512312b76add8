import { MONTHS } from '../kinds';
import { each, rules } from '../parser/rules';

const LOAN = { basis: 'loan' } as const;

/** The terms of a deal: money, length, loans and clauses. They may come in any order. */
export const terms = rules`
  # Before a noun: "a club-record £40m five-year deal".
  dealWord:
    <feeWord>
    <length> ,?
    <window>
    ${LOAN} (straight|dry|initial|paid)? loan (to buy)?|temporary
    ${{ term: 'season', basis: 'loan' }} season long
    ${{ basis: 'permanent' }} permanent
    ${{ price: 'free' }} free
    initial|short term|shock|surprise|major|big|statement|late|potential|possible|proposed|double|dream|bargain|deadline day
  feeWord:
    MONEY:fee <addOns>?
    COUNTRY? record breaking?|british record|transfer|total|final|fixed|cut price
    ${{ clubRecord: true }} club record
    ${{ price: 'undisclosed' }} undisclosed
  deal:
    <dealWord>* (deal|deals|move|transfer|switch|package|contract|contracts) <worth>?
    <feeWord>* fee <worth>?
    ${LOAN} <dealWord>* loan spell?
    ${{ agreement: 'advance' }} pre contract (agreement|deal)?
  worth:
    (worth|of|at|around|totalling|valued at)? MONEY:fee <addOns>? (total? package)? (,? including <extras>)?
    ,? (that|which)? CEILING:ceiling
    ${{ feeReported: true }} (believed|understood|reported|thought) to be worth? MONEY:fee <addOns>?
  addOns: ${{ hasAddOns: true }} (fee|fixed fee?|guaranteed payment?)? (,|,? (plus|\+|and|with)) (further|additional)? MONEY:addOns (in|of)? <extras>|
        (plus|\+) MONEY:addOns|fee? ,? (plus|\+) <extras>
  extras: (achievable|potential|possible|performance related)? (add ons|bonuses|variables) (not guaranteed)?
  length:
    initial? NUMBER:years (year|years|yr|y)
    initial? NUMBER:months (month|months)
    ${{ extraYear: true }} NUMBER:years (\+ NUMBER (year|yr|y)|year \+ option)
    ${{ term: 'long' }} long term
    MONEY:weeklyWage (per|NUMBER) week
  window:
    ${each('timing', ['january', 'summer'])}
  startMonth: ${each('timing', MONTHS)}
  onExpiry: (when|once|after) CLUB? current? (contract|deal) <atClub>? (expires|ends|runs out)|(at end|(on|upon|following) expiry) of CLUB? (contract|
        deal)
  timing:
    (in|for|this|during) (this|upcoming|coming)? <window> (of? YEAR:timingYear)? (transfer? window)?
    (in|on|from|for) NUMBER? <startMonth> NUMBER? YEAR:timingYear?
    ${{ timing: 'nextSummer' }} next summer
    ${{ timing: 'seasonEnd' }} (at|after) <seasonEnd>|(when|once) season ends|from (start of)? next season
    ${{ timing: 'expiry' }} <onExpiry>
    ${{ timing: 'immediate' }} with immediate effect
  buyClause:
    ${{ buyClause: 'option' }} (option|right) to (buy|purchase|make (deal|move|it) permanent)|(buy|purchase) option clause? (not mandatory)?|buy
        clause
    ${{ buyClause: 'obligation' }} obligation to (buy|purchase)|(buy|purchase) obligation|mandatory buy (option|clause)
    ${{ buyClause: 'conditional' }} conditional obligation to buy
    ${{ buyClause: 'none' }} no (buy option|option|option to buy|buy) clause?
  clauseOfDeal:
    <buyClause> (,? (for|at|worth|of|set at) reported? MONEY:buyFee)? included?
    MONEY:buyFee <buyClause>
    ${{ hasSellOn: true }} (NUMBER:sellOnPercent (%|per cent|percent))? sell on clause? included?
    ${{ extraYear: true }} option (of|for|to extend (by|for)) (further|additional|another|extra|\+)? (NUMBER? (year|season)|NUMBER months)|NUMBER
        (year|yr) option
    ${LOAN} MONEY:loanFee loan fee
    MONEY:releaseClause release clause
  term:
    from CLUB:from
    with CLUB:partner
    (for|in|on|as) <deal>
    ${LOAN} for MONEY:loanFee loan fee|on (loan|temporary basis)|as (possible|potential)? loan (target|option|signing|solution)
    (for (club record|reported)?)? MONEY:fee <addOns>? (package|fee)?
    <worth>
    ${{ term: 'season' }} for (duration of)? SEASON? (season|campaign)
    ${{ basis: 'permanent' }} on permanent basis|permanently
    ${{ price: 'free' }} (on|for) free|as free agent
    ${{ price: 'undisclosed' }} ,? (for|on) undisclosed terms
    ,? ((understood|believed) to be|(that|which)? (runs|will run|(will keep|keeps|keeping|to keep) ROLE at (club|CLUB|GROUND)))? (valid|running)? <until>
    ,? ((with|plus|and|\+|including|which includes) <clauseOfDeal>|(including|with) <extras>|<extras> included)
    <timing>
    ,? (subject to|pending) <condition>
    <asJob>
    (at|on) (GROUND|merseyside|tyneside)|in transfer? window|this (month|window)|last week|next year|as new signing|for next season SEASON?|by
        mutual (consent|agreement)|for ROLE (position|role)|as (possible|potential|top|main|priority) (target|option)
  statedLoan: (on|as) <dealWord>* loan|loan (move|deal|with|until|confirmed)|(straight|season long) loan
  condition:
    ${{ condition: 'clearance' }} international clearance
    ${{ condition: 'permit' }} (work permit|visa) ((and|/) international clearance)?
    ${{ condition: 'medical' }} medical
    ${{ condition: 'personalTerms' }} personal terms
  # Terms with no verb, or with only the deal as subject: "Loan until June", "The fee is £9m".
  fragment:
    <deal> <aux> (agreed|confirmed)? <term>* (agreed|confirmed|included)?
    MONEY:fee <addOns>? (fixed|guaranteed)? <term>*
    (<deal> (for <who>)?|it|this|agreement) (is|'s|will be|<aux> expected to be|runs|will run|lasts) (for? <deal>|for <length>|<term>) <term>*
    <deal> (includes|will include|features|has) (<clauseOfDeal>|MONEY:fee <addOns>) <term>*
    (<clauseOfDeal>|no <extras>) <term>*
    ${{ basis: 'permanent' }} (it (is|'s))? not loan (deal|move)?
    <who> <mood> (sign~|pen~|agree~|join~ on) <dealWord>* <length> (deal|contract) ((at|with) (CLUB:to|COMPETITION? club))? <term>*
    <who> <mood> (join~|arrive~|move~|come~ in) (at (CLUB|GROUND))? <term> <term>*
`;
