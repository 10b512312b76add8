import type { Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES, SELLS, UNSAID } from './sides';

const RENEWS = { kind: 'contract', lead: 'party' } as const;

/** A headline puts the player before the noun and drops small words: "Leeds revive X interest". */
export const headlines: Phrases = {
  chase: [
    '(race|pursuit|chase|bid|hopes|plans|efforts|attempts) (for|of|to) (<signing>|<wanted>)',
    '<who> (race|pursuit|chase)',
  ],
  wayOut: [
    '(way out|move away|escape route?|route out|route back|lifeline) ((of|from) CLUB:from)?',
  ],

  aim: [
    ['<dealWord>* <who> (arrival|capture)', BUYS],
    [
      '(all terms|every detail|all details|final details|terms|conditions) of <deal> for <who>',
      DEALS,
    ],
    ['(all terms|every detail|all details|final details|terms|conditions) of <who> <deal>', DEALS],
    ["(availability of <who>|<who> 's? availability)", BUYS],
    ['(pay|paying) CLUB:from? MONEY:fee <addOns>? (for|to sign) <who>', BUYS],
    ['<who> (contract|deal) (extension|renewal)', RENEWS],
    ['(tie|tying) <who> down? (to|with) <newContract>', RENEWS],
    ['<who> deal for <feeWord>* fee <worth>', DEALS],
  ],
  act: [
    [
      '(trigger~|activate~|exercise~|take~ up) MONEY:fee? (buy option clause?|buy clause|option to buy|purchase option) (for|on|to sign) <who>',
      { ...BUYS, basis: 'permanent' },
    ],
    [
      "(trigger~|activate~|exercise~|take~ up) MONEY:fee? (buy option clause?|buy clause|option|clause) to make <who> 's? (deal|move|loan|signing|transfer) permanent",
      { ...BUYS, basis: 'permanent' },
    ],
    [
      "(trigger~|activate~|exercise~|take~ up) (<length>? (option|clause) to extend <who> 's? (contract|deal)|<length>? extension (option|clause)? (for <who>|in <who> 's? (contract|deal)))",
      RENEWS,
    ],
  ],
  wish: [
    ['CLUB:club stay', { kind: 'stay' }],
    ['CLUB:club contract (offer|proposal)', { kind: 'unclearDeal' }],
    ['<dealWord>* loan (exit|move away) (from CLUB:from)?', { kind: 'exit', basis: 'loan' }],
  ],

  clause: [
    [
      '<clubs> <mood> (revive~|register~|renew~|rekindle~|reignite~|show~|retain~|maintain~|confirm~) <who> interest',
      { ...BUYS, step: 'interest' },
    ],
    [
      '<clubs> <aux> (given|handed|get|gets|receive~) boost in <chase>',
      { ...BUYS, step: 'boosted' },
    ],
    [
      '<clubs> <aux> (dealt|handed|suffer~|receive~|face|facing) (blow|setback) (in|with) <chase>',
      { ...BUYS, step: 'hindered' },
    ],
    ['<clubs> <mood> offer <who> <wayOut>', { ...BUYS, step: 'target' }],
    [
      '<clubs> <aux> told (to|they must|they will have to) pay MONEY:fee (for|to sign) <who>',
      { ...BUYS, step: 'valued' },
    ],
    [
      '<clubs> <aux> will pay CLUB:from? MONEY:fee <addOns>? (for|to sign) <who> <term>*',
      { ...BUYS, step: 'done', mood: 'set' },
    ],
    [
      "<clubs> <mood> (identify~|see|view|consider|earmark~|line~ up) <who> as (potential|possible|ideal|long term)* (replacement for PERSON|PERSON 's? (replacement|successor)|alternative to PERSON)",
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      '<subject> <aux> (lined up|identified|eyed|seen|emerge~) as (potential|possible)? CLUB:club (target|option)',
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      "<clubs> <aux> (sanction~|approve~|give~ green light (to|for)) <who> 's? <dealWord>* (exit|sale|move to CLUB:to) <term>*",
      { ...SELLS, step: 'done', mood: 'decided' },
    ],
    [
      "<clubs> <aux> block~ <who> 's? <dealWord>* (move|transfer|switch) to CLUB:to",
      { ...SELLS, step: 'blocked' },
    ],
    [
      '<subject> <aux> (heading|headed) (for|to) CLUB:to <term> <term>*',
      { ...MOVES, step: 'done', mood: 'set' },
    ],
    [
      '<subject> <mood> (reject~|turn~ down|snub~) CLUB:to (in favour of|for|to join) CLUB',
      { ...MOVES, step: 'refused' },
    ],
    [
      '<clubs> <mood> <sharedProgress> <link>? <who> contract',
      { kind: 'unclearDeal', lead: 'party' },
    ],
    [
      '<newContract> <aux> (agreed|in place) for <who> <atClub>? <term>*',
      { kind: 'contract', lead: 'person', step: 'agreed' },
    ],
    [
      "<who> 's? contract <atClub>? <aux> automatically? extended <term>*",
      { kind: 'contract', lead: 'person', step: 'done', perfect: true },
    ],
    [
      '<subject> <aux> return~ to CLUB:club (from (CLUB:partner loan spell?|loan spell? (at|with) CLUB:partner)|as loan (at CLUB:partner)? <aux> (terminated|broken|cut short))',
      { kind: 'loanEnd', lead: 'person', step: 'done' },
    ],
    [
      "<who> 's? (loan spell? (at|with) CLUB:partner|CLUB:partner loan spell?) <mood> (terminated|broken|cut short)",
      { kind: 'loanEnd', lead: 'person', step: 'done' },
    ],
    [
      "<clubs> <mood> <turnDown> <bidWord>* CLUB:to 's? <bidNoun>",
      { ...SELLS, step: 'bidRejected', person: UNSAID },
    ],
    [
      "<clubs> <mood> accept~ <bidWord>* CLUB:to 's? <bidNoun>",
      { ...SELLS, step: 'bidAccepted', person: UNSAID },
    ],
    [
      '<clubs> <aux> (expect|expecting|braced for) <bidWord>* CLUB:to <bidNoun>',
      { ...SELLS, step: 'bidReceived', mood: 'expected', person: UNSAID },
    ],
    [
      '<clubs> <aux> see~ <bidNoun> <refused> (by CLUB:from)?',
      { ...BUYS, step: 'bidRejected', person: UNSAID },
    ],
    [
      '<clubs> <mood> agree~ <feeWord>* fee with CLUB:partner',
      { ...DEALS, step: 'agreed', person: UNSAID },
    ],
    [
      '<subject> <aux> (on|added to) transfer? (shortlist|wishlist)',
      { ...BUYS, step: 'shortlisted', vague: true },
    ],
    ['<subject> <aux> (emerge~|identified|lined up) as <rank>', { ...BUYS, vague: true }],
    [
      "<clubs> <mood> hijack~ CLUB 's? <dealWord>* <who> (move|deal|transfer)",
      { ...BUYS, step: 'hijacking' },
    ],
    [
      '<clubs> <aux> <wrapper> (break|smash) (club|transfer)* record (for|to (sign|land)) <who> <term>*',
      { ...BUYS, step: 'done' },
    ],
    [
      '<subject> <aux> (heading|headed) for (CLUB:from|GROUND:from)? exit door?',
      { kind: 'exit', lead: 'person', step: 'done', mood: 'expected' },
    ],
    ['<subject> <aux> (could|may) be on move <term>*', { ...MOVES, step: 'done', mood: 'could' }],
  ],
};
