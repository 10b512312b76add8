import type { Phrases } from '../parser/pattern';
import { koreanRules } from './vocabulary';

const BUYS = { kind: 'move', lead: 'buyer' } as const;
const SELLS = { kind: 'move', lead: 'seller' } as const;
/** The words do not say which way the player goes. The rest of the post may. */
const DEALS = { kind: 'move', lead: 'party' } as const;
const MOVES = { kind: 'move', lead: 'person' } as const;

/** Transfers and loans. */
export const moves: Phrases = {
  /** A price before a name, as in "£15m Jo Bloggs", is a valuation and not a fee. */
  wanted: ['(MONEY rated?)? <people>'],
  signing: ['(sign|signing|re sign|re signing|land|landing|buy|buying|bring in|recruit) <wanted>'],

  aim: [
    ['(<deal> <across>? to)? <signing>', BUYS],
    ['<dealWord>* (signing|capture|arrival|addition) of <people>', BUYS],
    ['<dealWord>* (move|moving|swoop|raid) for <wanted>', BUYS],
    ['<dealWord>* <who> (signing|swoop)', BUYS],
    ['<deal> <across>? (for|of|over) <wanted>', DEALS],
    ['<dealWord>* <who> <dealWord>* (move|transfer)', DEALS],
    ['<dealWord>* <who> loan (deal|move)?', { ...DEALS, basis: 'loan' }],
    ['<dealWord>* <who> deal', { kind: 'unclearDeal', lead: 'party' }],
    ['(<deal> <across>? to)? (sell|selling|offload|cash in on) <people> (to CLUB:to)?', SELLS],
    ['<dealWord>* (sale of <people>|<who> sale) (to CLUB:to)?', SELLS],
    ['<deal> for <who> to join CLUB:to', SELLS],
  ],
  act: [
    [
      '(re? sign~|land~|buy~|bring~ in|snap~ up|recruit~|beat~ CLUB (and CLUB)? to (sign|signing of)|win~ race (for|to sign)) <wanted>',
      BUYS,
    ],
    ['(sell~|offload~) <people> (to CLUB:to)?', SELLS],
    ['(loan~ out?|send~) <who> (out on loan|on loan)? to CLUB:to', { ...SELLS, basis: 'loan' }],
    ['(let <who>|allow <who> to) (leave|go) club?', { kind: 'exit', lead: 'seller' }],
    ['release~ <people>', { kind: 'release', lead: 'seller' }],
    [
      'recall~ <who> from loan spell? ((at|with) CLUB:partner)?',
      { kind: 'recall', lead: 'seller' },
    ],
    ['recall~ <who> from CLUB:partner loan spell?', { kind: 'recall', lead: 'seller' }],
    [
      '(confirm~|announce~) (departure|exit) of <who>',
      { kind: 'exit', lead: 'seller', official: true },
    ],
  ],

  wish: [
    ['(<deal> to)? (join|joining|sign for|signing for|move to|moving to) CLUB:to', MOVES],
    ['<dealWord>* (move|transfer|switch) (from CLUB:from)? to CLUB:to', MOVES],
    ['<dealWord>* loan (move|switch)? to CLUB:to', { ...MOVES, basis: 'loan' }],
    ['<dealWord>* CLUB:to <dealWord>* (move|transfer|switch)', MOVES],
    ['<dealWord>* CLUB:to loan', { ...MOVES, basis: 'loan' }],
    ['<dealWord>* (move|transfer|switch) from CLUB:from', MOVES],
    ['(leave|leaving) (CLUB:from|club)?|CLUB:from? (exit|departure)', { kind: 'exit' }],
    ['(stay|staying|remain|remaining) ((at|with) (CLUB:club|club))?', { kind: 'stay' }],
  ],
  ownAct: [
    ['(join~|rejoin~|sign~ (for|in at)|move~ to|switch~ to) CLUB:to', MOVES],
    ['make~ <dealWord>* (CLUB:to (move|switch)|(move|switch) to CLUB:to)', MOVES],
    ['leave~ CLUB:from (for|to join|and join~) CLUB:to', MOVES],
    ['(sign~ in? <when>? as|become~|(confirmed|announced|unveiled) as) ROLE:role', MOVES],
    ['(sign~|join~) <term>* from CLUB:from', MOVES],
    ['(leave~|depart~|quit~) (CLUB:from|club)?', { kind: 'exit' }],
    ['(stay~|remain~) ((at|with) (CLUB:club|club))|stay', { kind: 'stay' }],
    ['released by CLUB:from', { kind: 'release' }],
    ['recalled (by CLUB:from)? from loan spell? ((at|with) CLUB:partner)?', { kind: 'recall' }],
    [
      'retire~ (from (professional)? football)? (aged NUMBER|at age of NUMBER)?',
      { kind: 'retirement' },
    ],
    [
      '(announce~|confirm~) retirement (from (professional)? football)? (aged NUMBER|at age of NUMBER)?',
      { kind: 'retirement' },
    ],
  ],

  bidWord: [
    '<dealWord>',
    'written|concrete|fresh|another|any',
    ...koreanRules('bidKo', {
      'official|formal': '공식',
      '(opening|first|initial) (official|formal)?': '첫',
      '(improved|increased) (official|formal)?': '상향',
      'new (official|formal)?': '새',
      second: '두 번째',
      third: '세 번째',
      verbal: '구두',
    }),
  ],
  bidNoun: ['<bidWord>* (bid|bids|offer|offers|proposal) <worth>?'],
  makeBid: ['make~|submit~|send~|lodge~|table~|launch~|present~|place~|put in'],
  forPlayer: ['(for|to sign) <wanted>'],
  turnDown: ['reject~|turn~ down|rebuff~|knock~ back|refuse~'],
  theirBid: ["(CLUB:to 's?)? <bidNoun> (from CLUB:to)? <forPlayer> (from CLUB:to)?"],

  /** Steps whose object is the player, and which only a suitor takes. */
  pursuit: [
    [
      '(interested in|keen on|(show~|express~|register~|retain~|maintain~|hold~|have|has|renew~|rekindle~|revive~|step~ up)? <interestNoun> in)',
      { step: 'interest' },
    ],
    [
      'among (NUMBER|several|number of)? (COMPETITION)? (clubs|sides|teams) (interested in|keen on) signing?',
      { step: 'interest' },
    ],
    ['no interest in', { step: 'interest', mood: 'not' }],
    ['want|wants', { step: 'done', mood: 'wanting' }],
    ['consider|considers|considering', { step: 'done', mood: 'considering' }],
    ['close~ in on|closing on', { step: 'done', mood: 'close' }],
    [
      'eye|eyes|eyeing|target|targets|targeting|targeted|chase|chasing|pursue|pursues|pursuing|set sights on|step~ up pursuit of|turn~ attention to',
      { step: 'target' },
    ],
    [
      'monitor~|track~|scout~|watching|keep~ (tabs|close? eye) on|send~ scouts to watch',
      { step: 'monitoring' },
    ],
    ['shortlist~', { step: 'shortlisted' }],
    ['linked (with|to)', { step: 'linked' }],
    ['<raceStep> (for|over|about|in|of|on)', {}],
  ],
  rank: [
    [
      '(main|top|priority|primary|number NUMBER|first choice) <window>? transfer? target|priority',
      { step: 'topTarget' },
    ],
    ['(key|potential|possible)? <window>? transfer? target', { step: 'target' }],
  ],
  list: ['(shortlist|list|wishlist|wish list|radar) (of (options|targets))?'],

  clause: [
    ["<clubs> <mood> <pursuit> <wanted> ('s? situation)? <term>*", BUYS],
    ['<clubs> <mood> (make~|identify~|see|view|consider) <who> as? <rank> <term>*', BUYS],
    ['<clubs> <mood> add~ <who> <term>* to <list> <term>*', { ...BUYS, step: 'shortlisted' }],
    ['<clubs> <mood> <sharedProgress> (for|over) <wanted> <term>*', DEALS],
    ['<clubs> <mood> <sharedProgress> with <who> <term>*', { kind: 'unclearDeal', lead: 'party' }],
    [
      '<clubs> <mood> <sharedProgress> with <who> (over|about|on) <dealWord>* (move|transfer) <term>*',
      BUYS,
    ],
    ['<clubs> <mood> agree~ personal terms with <who> <term>*', { ...BUYS, step: 'personalTerms' }],
    ['<clubs> <mood> make~ <who> (contact|approach)', { ...BUYS, step: 'contact' }],
    ['<clubs> <mood> make~ <who> enquiry', { ...BUYS, step: 'enquiry' }],

    [
      "<clubs> <mood> (<makeBid>|test CLUB:from 's? resolve with)? <bidNoun> (to CLUB:from)? <forPlayer> (to CLUB:from)? <term>*",
      { ...BUYS, step: 'bid' },
    ],
    ['<clubs> <mood> <makeBid>? <bidWord>* <who> (bid|offer) <term>*', { ...BUYS, step: 'bid' }],
    [
      '<clubs> <mood> (bid~|offer|offers|offering) CLUB:from? MONEY:fee <addOns>? <forPlayer> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    [
      '<clubs> have offered CLUB:from? MONEY:fee <addOns>? <forPlayer> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    [
      '<clubs> <aux> (made|sent|submitted) no <bidNoun> <forPlayer> <term>*',
      { ...BUYS, step: 'bid', mood: 'not' },
    ],
    [
      '<clubs> <aux> (have|has|had|see~) <bidNoun> (<forPlayer> (rejected|turned down) (by CLUB:from)?|(rejected|turned down) (by CLUB:from)? <forPlayer>) <term>*',
      { ...BUYS, step: 'bidRejected' },
    ],
    [
      "CLUB:club 's? <bidNoun> <forPlayer> (<aux>|was) (rejected|turned down) (by CLUB:from)?",
      { ...BUYS, step: 'bidRejected' },
    ],
    [
      '<clubs> <aux> (have|has|had|see~) <bidNoun> (<forPlayer> accepted (by CLUB:from)?|accepted (by CLUB:from)? <forPlayer>) <term>*',
      { ...BUYS, step: 'bidAccepted' },
    ],
    [
      '<clubs> <mood> <turnDown> <theirBid> (this <window>|in <window>)?',
      { ...SELLS, step: 'bidRejected' },
    ],
    ['<clubs> <mood> accept~ <theirBid>', { ...SELLS, step: 'bidAccepted' }],
    ['<clubs> <mood> receive~ <theirBid>', { ...SELLS, step: 'bidReceived' }],
    [
      '<clubs> <aux> approached by CLUB:to (for|over|about) <who> <term>*',
      { ...SELLS, step: 'contact' },
    ],
    [
      "<clubs> <mood> (trigger~|activate~|pay~|meet~) (<who> 's? MONEY:releaseClause? release clause|MONEY:releaseClause? release clause (for|of|to sign) <who>) <term>*",
      { ...BUYS, step: 'clauseTriggered' },
    ],
    ['<clubs> <mood> (value|values|valued) <who> at MONEY:fee', { ...SELLS, step: 'valued' }],
    [
      '<clubs> <mood> (want|wants|demand~|ask~ for?) MONEY:fee (for|to sell) <who>',
      { ...SELLS, step: 'valued' },
    ],
    [
      '<clubs> <aux> (insist~|say~|tell~ CLUB) that? <who> is not for sale <term>*',
      { ...SELLS, step: 'notForSale' },
    ],
    ['<clubs> <mood> listen to offers for <who> <term>*', { ...SELLS, step: 'done' }],

    ['<subject> <aux> (emerge~ as)? <rank> (for|of) <clubs> <term>*', BUYS],
    [
      '<subject> <aux> (wanted|targeted|pursued|eyed|chased) by <clubs> <term>*',
      { ...BUYS, step: 'target' },
    ],
    [
      '<subject> <aux> (attract~|draw~) <interestNoun> from <clubs> <term>*',
      { ...BUYS, step: 'interest' },
    ],
    [
      '<subject> <aux> being? (monitored|tracked|watched|scouted) by <clubs> <term>*',
      { ...BUYS, step: 'monitoring' },
    ],
    [
      "<subject> <aux> (among names)? on (CLUB:club 's? <list>|<list> (of|at) <clubs>) <term>*",
      { ...BUYS, step: 'shortlisted' },
    ],
    ['<subject> <aux> linked (with|to) CLUB:to <term>*', { ...MOVES, step: 'linked' }],
    ['<subject> <aux> not for sale <term>*', { ...MOVES, step: 'notForSale' }],
    ['<subject> <aux> valued at MONEY:fee (this <window>)?', { ...MOVES, step: 'valued' }],
    ['<subject> <mood> (hand~ in|submit~) transfer request', { ...MOVES, step: 'requested' }],
    [
      '<subject> <mood> (<turnDown>|snub~) (CLUB:to (bid|offer|proposal|approach)?|<bidNoun> from CLUB:to)',
      { ...MOVES, step: 'refused' },
    ],
    [
      '<subject> <mood> agree~ personal terms with CLUB:to <term>*',
      { ...MOVES, step: 'personalTerms' },
    ],
    [
      '<subject> <mood> <sharedProgress> with CLUB:club <term>*',
      { kind: 'unclearDeal', lead: 'person' },
    ],
    ['<subject> <mood> <medicalAct> <when>? (ahead of <wish>)? <term>*', MOVES],
    [
      '<subject> <mood> (undergo|have)? CLUB:to <medicalNoun> <term>*',
      { ...MOVES, step: 'medical' },
    ],
    [
      '<medicalNoun> <aux> (booked|scheduled|set)? <when>? for <who> ((at|with) CLUB:to)? <term>*',
      { ...MOVES, step: 'medical', mood: 'set' },
    ],

    ['<who> to CLUB:to <term>* (,|-|:)? here we go', { ...MOVES, step: 'agreed', hereWeGo: true }],
    [
      '<who> to CLUB:to <term>* (,|-|:) (done deal|deal done|deal agreed)',
      { ...MOVES, step: 'agreed' },
    ],
    [
      '<agreementWord>* agreement <inPrinciple>? (reached|in place)? for <who> to join CLUB:to <term>*',
      { ...MOVES, step: 'agreed' },
    ],
    '<namedMove> <mood> <fate>',
    [
      '<who> and CLUB:to , deal (close|closer|almost done)',
      { ...MOVES, step: 'done', mood: 'close' },
    ],
    ['<who> and CLUB:to , deal off', { ...MOVES, step: 'collapsed' }],
  ],
  namedMove: [
    ["<who> 's? <dealWord>* (move|transfer|switch|loan)? to CLUB:to", MOVES],
    ["<who> 's? CLUB:to <dealWord>* (move|transfer|switch)", MOVES],
    [
      "CLUB:club 's? (<dealWord>* <who> (move|transfer|signing)|<dealWord>* (move|deal) (for|to sign) <who>)",
      BUYS,
    ],
  ],
  fate: [
    ['off|collapse~|fall~ through|break~ down|called off|cancelled', { step: 'collapsed' }],
    ['in (doubt|jeopardy)|at risk', { step: 'inDoubt' }],
    ['stall~|on hold', { step: 'stalled' }],
  ],
};
