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
  wanted: ['MONEY? <people>'],
  signing: ['(sign|signing|re sign|re signing|land|landing|buy|buying|bring in|recruit) <wanted>'],

  aim: [
    ['(<deal> <inPrinciple>? <across>? to)? <signing>', BUYS],
    ['<deal> for <who> to join', BUYS],
    ['<who> as new signing', BUYS],
    ['<dealWord>* (signing|capture|arrival|addition) of <people>', BUYS],
    ['<dealWord>* (move|moving|swoop|raid) for <wanted>', BUYS],
    ['<dealWord>* <who> (signing|swoop)', BUYS],
    ['(<deal>|deals|<dealWord>* return) <inPrinciple>? <across>? (for|of|over) <wanted>', DEALS],
    ['<dealWord>* <who> <dealWord>* (move|transfer)', DEALS],
    ["<dealWord>* <who> 's? loan (deal|move)?", { ...DEALS, basis: 'loan' }],
    ['<dealWord>* <who> deal', { kind: 'unclearDeal', lead: 'party' }],
    ['(<deal> <across>? to)? (sell|selling|offload|cash in on) <people> (to CLUB:to)?', SELLS],
    ['<dealWord>* (sale of <people>|<who> sale) (to CLUB:to)?', SELLS],
    ["<who> 's? exit", SELLS],
    ['<deal> for <who> to join CLUB:to', SELLS],
  ],
  act: [
    ['(re? sign~|land~|buy~|bring~ in|snap~ up|recruit~) MONEY:fee? <people>', BUYS],
    ['(sell~|offload~) <people> (to CLUB:to)?', SELLS],
    ['(loan~ out?|send~) <who> (out on loan|on loan)? to CLUB:to', { ...SELLS, basis: 'loan' }],
    ['(let <who>|allow <who> to) (leave|go) club?', { kind: 'exit', lead: 'seller' }],
    ['release~ <people>', { kind: 'release', lead: 'seller' }],
    [
      'recall~ <who> from loan spell? ((at|with) CLUB:partner)?',
      { kind: 'recall', lead: 'seller' },
    ],
    [
      '(recall~|(activate~|trigger~) clause to recall) <who> (from CLUB:partner (loan spell?)?)?',
      { kind: 'recall', lead: 'seller' },
    ],
    [
      '(confirm~|announce~) (departure|exit) of <who>',
      { kind: 'exit', lead: 'seller', official: true },
    ],
  ],

  wish: [
    [
      '(<deal> to)? (join|joining|rejoin|sign for|signing for|(move|moving|heading) to) CLUB:to',
      MOVES,
    ],
    ['<dealWord>* (GROUND:to <dealWord>* (move|switch)|(move|switch) to GROUND:to)', MOVES],
    [
      '<dealWord>* (move|moving|transfer|switch|return) to (COUNTRY:abroadKo|COMPETITION:competition)',
      MOVES,
    ],
    ['<dealWord>* COUNTRY:abroadKo (move|switch)', MOVES],
    ['<dealWord> <dealWord>* (move|transfer)|move away', MOVES],
    ['<dealWord>* (move|transfer|switch) (from CLUB:from)? to CLUB:to', MOVES],
    ['<dealWord>* loan (move|switch)? to CLUB:to', { ...MOVES, basis: 'loan' }],
    ['<dealWord>* CLUB:to <dealWord>* (move|transfer|switch)', MOVES],
    ['<dealWord>* CLUB:to loan', { ...MOVES, basis: 'loan' }],
    ['<dealWord>* (move|transfer|switch) from CLUB:from', MOVES],
    [
      '(leave|leaving) (CLUB:from|GROUND:from|COMPETITION? club)?|(CLUB:from|GROUND:from)? (exit|departure)',
      { kind: 'exit' },
    ],
    ['(stay|staying|remain|remaining) ((at|with) (CLUB:club|GROUND:club|club))?', { kind: 'stay' }],
  ],
  ownAct: [
    ['(join~|rejoin~|sign~ (for|in at)|(moves|moved|switches) to) CLUB:to', MOVES],
    ['make~ <dealWord>* ((CLUB:to|GROUND:to) (move|switch)|(move|switch) to CLUB:to)', MOVES],
    ['sign~ contract as ROLE:role', MOVES],
    ['(join|joins|joined) <term> <term>*', MOVES],
    [
      '(travel~|fly~|flies|arrive~|on way) ((to|in) (CLUB|COUNTRY|manchester|london)|from COUNTRY|<when>)* (in order)? to (join CLUB:to|sign in at CLUB:to|become ROLE:role|complete move to CLUB:to)',
      { ...MOVES, mood: 'set' },
    ],
    [
      '(arrive~|travel~|on way) ((to|in) (COUNTRY|manchester|london)|<when>)* ahead of <wish>',
      { mood: 'set' },
    ],
    ['leave~ (CLUB:from|club) (for|to join|and join~) CLUB:to', MOVES],
    ['(sign~ in? <when>? as|become~|(confirmed|announced|unveiled) as) ROLE:role', MOVES],
    ['(sign~|join~) <term>* from CLUB:from', MOVES],
    ['(leave~|depart~|quit~) (CLUB:from|club)', { kind: 'exit' }],
    [
      '(stay~|remain~) ((at|with) (CLUB:club|club))|commit~ future to (CLUB:club|club)',
      { kind: 'stay' },
    ],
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
    'written|concrete|fresh|another|any|latest|multiple|several|lowball',
    ...koreanRules('qualifierKo', {
      'official|formal': '공식',
      '(opening|first|initial) (official|formal)?': '첫',
      '(improved|increased) (official|formal)?': '상향',
      'new (official|formal)?': '추가',
      second: '두 번째',
      third: '세 번째',
      verbal: '구두',
    }),
  ],
  bidNoun: ['<bidWord>* (bid|bids|offer|offers|proposal) <worth>?'],
  makeBid: [
    'make~|submit~|send~|lodge~|table~|launch~|present~|place~|put in|return with|improve|increase',
  ],
  forPlayer: ['(for|to sign) <wanted>'],
  turnDown: ['reject~|turn~ down|rebuff~|knock~ back|refuse~'],
  theirBid: [
    "(CLUB:to 's?)? <bidNoun> (from CLUB:to)? <forPlayer> (from CLUB:to|of MONEY:fee)?",
    "(CLUB:to 's?)? <bidWord>* <who> (bid|offer) (from CLUB:to)?",
  ],

  /** Steps whose object is the player, and which only a suitor takes. */
  pursuit: [
    [
      '(interested in|keen on|(show~|express~|register~|retain~|maintain~|hold~|have|has|renew~|rekindle~|revive~|step~ up)? <interestNoun> in)',
      { step: 'interest' },
    ],
    [
      '((among|join~ (list of)?) (NUMBER|several|number of)? COMPETITION? (clubs|sides|teams)|latest club) (who are)? (interested in|keen on) signing?',
      { step: 'interest' },
    ],
    ['no interest in', { step: 'interest', mood: 'not' }],
    ['want|wants', { step: 'done', mood: 'wanting' }],
    ['consider|considers|considering', { step: 'done', mood: 'considering' }],
    ['close~ in on|closing on', { step: 'done', mood: 'close' }],
    [
      'eye|eyes|eyeing|target|targets|targeting|targeted|chase|chasing|pursue|pursues|pursuing|set sights on signing?|(move|moves|make~ move|made move) for|switch~ focus to|step~ up pursuit of|turn~ attention to',
      { step: 'target' },
    ],
    [
      'monitor~|track~|scout~|watching|look at|looking at|keep~ (tabs|close? eye) on|send~ scouts to watch',
      { step: 'monitoring' },
    ],
    ['shortlist~', { step: 'shortlisted' }],
    ['linked (with|to)', { step: 'linked' }],
    ['<raceStep> (for|over|about|in|of|on)', {}],
    ['not (pursuing|targeting)', { step: 'target', mood: 'not' }],
    ['like|likes|appreciate', { step: 'interest' }],
    ['(approach~ CLUB:partner to ask for)', { step: 'enquiry' }],
    ["hijack~ (CLUB 's? (move|deal|pursuit) (for|of))", { step: 'hijacking' }],
    [
      'beat~ CLUB (and CLUB)? to (sign|signing of|signature of)?|win~ (race|battle) (for|to sign)',
      { step: 'wonRace' },
    ],
    ['(break~|smash~) (club|transfer)* record to sign', { step: 'agreed' }],
  ],
  rank: [
    [
      '(main|top|priority|primary|leading|(number|no) NUMBER|first choice) <window>? transfer? target|priority',
      { step: 'topTarget' },
    ],
    ['(key|potential|possible)? <window>? transfer? target', { step: 'target' }],
  ],
  list: [
    'transfer? (shortlist|list|wishlist|wish list|radar) (of wide? (options|targets))? (for <window> (/ <window>)?)?',
  ],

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
      "<clubs> <mood> (<makeBid>|test CLUB:from 's? resolve with)? <bidNoun> (to CLUB:from <worth>?)? <forPlayer> (to CLUB:from)? <term>*",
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
      '<subject> <aux> (wanted|targeted|pursued|eyed|chased|lined up) by <clubs> <term>*',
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
      "<subject> <aux> (among names|high)? on (CLUB:club 's? <list>|<list> (of|at) <clubs>) <term>*",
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
    '<namedMove> <mood> <fate>',
    [
      '<who> and CLUB:to , deal (close|closer|almost done)',
      { ...MOVES, step: 'done', mood: 'close' },
    ],
    ['<who> and CLUB:to , deal off', { ...MOVES, step: 'collapsed' }],
    [
      "<clubs> <mood> <turnDown> (<bidWord>* (approach|approaches|enquiry|enquiries) (from CLUB:to)? for|CLUB:to 's? (interest in|(approach|enquiry) for)) <who>",
      { ...SELLS, step: 'rebuffed' },
    ],
    ['<clubs> <aux> fail~ (with|in) <bidNoun> <forPlayer>', { ...BUYS, step: 'bidRejected' }],
    [
      "CLUB:club 's? <bidNoun> (to CLUB:from)? <forPlayer> (was|is)? worth MONEY:fee <addOns>? package? <term>*",
      { ...BUYS, step: 'bid' },
    ],
    ["CLUB:club 's? <bidNoun> <forPlayer> is? imminent", { ...BUYS, step: 'bid', mood: 'set' }],
    [
      '<clubs> <aux> consider <who> (not (available)? for sale|untouchable) <term>*',
      { ...SELLS, step: 'notForSale' },
    ],
    [
      '<clubs> <mood> set MONEY:fee (asking price|price tag|price) (for|on) <who>',
      { ...SELLS, step: 'valued' },
    ],
    [
      '<clubs> <aux> approached by CLUB:to <lately> (for|over|about) <who>',
      { ...SELLS, step: 'contact' },
    ],
    [
      '<clubs> <mood> agree~ <dealWord>* contract with <who> to join <term>*',
      { ...BUYS, step: 'personalTerms' },
    ],
    [
      '<subject> (interests|is of interest to|is interesting) <clubs>',
      { ...BUYS, step: 'interest' },
    ],
    ['<subject> <aux> considered by <clubs>', { ...BUYS, step: 'done', mood: 'considering' }],
    ['<subject> <mood> sold to CLUB:to <term>*', { ...MOVES, step: 'done' }],
    [
      '<subject> <aux> can leave (CLUB:from|club) <term>*',
      { kind: 'exit', lead: 'person', step: 'done', mood: 'could' },
    ],
    [
      '<subject> has secret? MONEY:releaseClause <window>? release clause (in contract)?',
      { ...MOVES, step: 'hasClause' },
    ],
    [
      '<subject> <mood> <sharedProgress> with CLUB:to (about|over) (joining (COMPETITION? club)?|<deal>) <term>*',
      MOVES,
    ],
    [
      '<subject> <aux> (picks|chooses|picked|chosen) CLUB:to over CLUB',
      { ...MOVES, step: 'done', mood: 'wanting' },
    ],
    [
      'all set for <who> to (be (announced|unveiled) as ROLE:role|join CLUB:to)',
      { ...MOVES, step: 'done', mood: 'set' },
    ],
    [
      'all set for CLUB:club to (confirm|announce|sign) <who> <term>*',
      { ...BUYS, step: 'done', mood: 'set' },
    ],
    [
      'no (active|direct)? (contact|contacts) (taking place)? between CLUB:club and CLUB:partner (for|over|about) <who>',
      { ...DEALS, step: 'contact', mood: 'not' },
    ],
    [
      'no <talksNoun> (taking place)? between CLUB:club and CLUB:partner (for|over|about) <who>',
      { ...DEALS, step: 'talks', mood: 'not' },
    ],
    [
      'no agreement yet? between CLUB:club and CLUB:partner (for|over) <who>',
      { ...DEALS, step: 'agreed', mood: 'not' },
    ],
    ['no <bidNoun> yet? from CLUB:club for <who> yet?', { ...BUYS, step: 'bid', mood: 'not' }],
    ['<who> and CLUB:to , (deal on|<talksNoun> (ongoing|underway))', { ...MOVES, step: 'talks' }],
    ['<who> and CLUB:to , almost there', { ...MOVES, step: 'done', mood: 'close' }],
    ['<namedMove> (<aux>|was) (confirmed|announced|completed)', { step: 'done' }],
    [
      '(congratulations|good luck) to <who> ,? who <aux> <ownAct> <term>*',
      { step: 'done', lead: 'person' },
    ],
  ],
  namedMove: [
    [
      "<who> 's? <dealWord>* (move|transfer|switch)? (from CLUB:from)? to CLUB:to (from CLUB:from)?",
      MOVES,
    ],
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
