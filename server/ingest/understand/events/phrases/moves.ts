import type { Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES, SELLS } from './sides';

/** Transfers and loans: what is aimed at, and what is done. */
export const moves: Phrases = {
  /** A price before a name, as in "£15m Jo Bloggs", is a valuation and not a fee. */
  wanted: ["MONEY? <people> ('s? signature)?"],
  signing: ['(sign|signing|re sign|re signing|land|landing|buy|buying|bring in|recruit) <wanted>'],
  nthSigning: [
    '(first|second|third|fourth|fifth|latest|new|next|club record|record|summer|january)* signing (of (summer|window))?',
  ],
  aim: [
    ['(<deal> <inPrinciple>? <across>? to)? <signing>', BUYS],
    ['<deal> for <who> to join', BUYS],
    ['<who> as new signing', BUYS],
    ['<dealWord>* (signing|capture|arrival|addition) of <people>', BUYS],
    ['<dealWord>* (move|moving|swoop|raid) for <wanted>', BUYS],
    ['<dealWord>* <who> (signing|swoop)', BUYS],
    ['(<deal>|<dealWord>* (deals|return)) <inPrinciple>? <across>? (for|of|over) <wanted>', DEALS],
    ['<dealWord>* <who> <dealWord>* (move|transfer)', DEALS],
    ["<dealWord>* <who> 's? loan (deal|move)?", { ...DEALS, basis: 'loan' }],
    ['<dealWord>* <who> deal', { kind: 'unclearDeal', lead: 'party' }],
    ['(<deal> <across>? to)? (sell|selling|offload|cash in on) <people> (to CLUB:to)?', SELLS],
    ['<dealWord>* (sale of <people>|<who> sale) (to CLUB:to)?', SELLS],
    ["<who> 's? exit", SELLS],
    ['<deal> for <who> to join CLUB:to', SELLS],
    [
      '(<deal> <across>? to)? (bring|bringing|take|taking|lure|luring) <wanted> back? (to (club|GROUND:to|CLUB:to|COMPETITION)|in)',
      { ...BUYS, vague: true },
    ],
    [
      '(<deal> <across>? to)? (acquire|acquiring|secure (signing|signature|services) of|snap up|poach|prise) <wanted> away?',
      BUYS,
    ],
    ['<deal> <across>? to make <who> <nthSigning>', BUYS],
    ['<dealWord>* <who> fee', DEALS],
    ['<dealWord>* (loan|transfer|purchase) of <people>', DEALS],
    ['(<deal> to)? (loan|loaning) <who> out? to CLUB:to', { ...SELLS, basis: 'loan' }],
    ['(loan|loaning) (out <who>|<who> out)', { ...SELLS, basis: 'loan' }],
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
    [
      "make~ <who> 's? (signing|move|deal|loan (move|deal)?)? permanent",
      { ...BUYS, basis: 'permanent' },
    ],
    ['(trigger~|activate~|exercise~) (option|clause) to (sign|buy) <who>', BUYS],
    ["terminate~ (<who> 's? contract|contract of <who>)", { kind: 'termination', lead: 'seller' }],
    ['make~ <who> <nthSigning>', BUYS],
    ['(take~|bring~) <who> on loan', { ...BUYS, basis: 'loan' }],
    ['cash~ in on <people>', SELLS],
    [
      '(bolster~|strengthen~|boost~) (attack|squad|midfield|defence|options) (with <dealWord>* (signing|addition|arrival) of|by signing) <people>',
      BUYS,
    ],
    ['(lend~) <who> to CLUB:to', { ...SELLS, basis: 'loan' }],
  ],
  wish: [
    ['<dealWord>* CLUB:to loan return', { ...MOVES, basis: 'loan' }],
    [
      '(<deal> to)? (join|joining|rejoin|sign for|signing for|(move|moving|heading) to) CLUB:to',
      MOVES,
    ],
    ['<dealWord>* (GROUND:to <dealWord>* (move|switch)|(move|switch) to GROUND:to)', MOVES],
    ['<dealWord>* (move|moving|transfer) to (COUNTRY:abroadKo|COMPETITION:competition)', MOVES],
    ['<dealWord>* COUNTRY:abroadKo move', MOVES],
    ['<dealWord> <dealWord>* (move|transfer)|move away', MOVES],
    ['<dealWord>* (move|transfer|switch) (from CLUB:from)? to CLUB:to', MOVES],
    ['<dealWord>* loan (move|switch)? to CLUB:to', { ...MOVES, basis: 'loan' }],
    ['<dealWord>* CLUB:to <dealWord>* (move|transfer|switch)', MOVES],
    ['<dealWord>* CLUB:to loan', { ...MOVES, basis: 'loan' }],
    ['<dealWord>* (move|transfer|switch) from CLUB:from', MOVES],
    [
      '(leave|leaving|on way out of) (CLUB:from|GROUND:from|COMPETITION? club)?|(CLUB:from|GROUND:from)? (exit|departure)',
      { kind: 'exit' },
    ],
    ['(stay|staying|remain|remaining) ((at|with) (CLUB:club|GROUND:club|club))?', { kind: 'stay' }],
    ['<dealWord>* (move|transfer|switch) away from (CLUB:from|GROUND:from|club)', { kind: 'exit' }],
    ['<dealWord>* COMPETITION:competition (move|switch|transfer)', MOVES],
    [
      '(make|making|complete|completing|seal|sealing) <dealWord>* (move|switch|transfer) (from CLUB:from)? to (CLUB:to|GROUND:to)',
      MOVES,
    ],
    ['(join|joining|move to) CLUB:to over CLUB (and CLUB)?', MOVES],
    ['<dealWord>* (second|another|new)? loan spell (at|with) CLUB:to', { ...MOVES, basis: 'loan' }],
  ],
  ownAct: [
    ['(join~|rejoin~|sign~ (for|in at)|(moves|moved|switches) to) CLUB:to', MOVES],
    ['make~ <dealWord>* ((CLUB:to|GROUND:to) (move|switch)|(move|switch) to CLUB:to)', MOVES],
    ['sign~ contract as ROLE:role', MOVES],
    ['(join|joins|joined) <term> <term>*', MOVES],
    [
      '(travel~|fly~|flies|arrive~|on way) ((to|in) (CLUB|COUNTRY|manchester|london)|from COUNTRY|today|tonight|tomorrow)* (in order)? to (join CLUB:to|sign in at CLUB:to|become ROLE:role|complete move (to CLUB:to)?|undergo medical at CLUB:to)',
      { ...MOVES, mood: 'set' },
    ],
    [
      '(arrive~|travel~|fly~|on way) ((to|in) (COUNTRY|CLUB|manchester|london)|<when>)* (ahead of|for) <wish>',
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
    ['make~ loan move (from CLUB:from)? to CLUB:to permanent', { ...MOVES, basis: 'permanent' }],
    ['return~ to CLUB:club from CLUB:partner with recall clause activated', { kind: 'recall' }],
    ['(on way out of|allowed to leave) (CLUB:from|club)', { kind: 'exit', ongoing: true }],
    ['(sign~|join~) on loan', { ...MOVES, basis: 'loan' }],
    ['(return~|go~ back|goes back) to CLUB:to (on <deal>|on loan|for MONEY:fee)', MOVES],
    ['open~ (door|doors) to CLUB:to move?', { ...MOVES, mood: 'willing' }],
    ['leave~ (for|to join) CLUB:to', MOVES],
    ["become~ CLUB:to 's? <nthSigning>", MOVES],
    ['(pledge~) future to CLUB:club', { kind: 'stay' }],
    [
      '(heads|head|goes) (out)? to CLUB:to on loan|loaned out? to CLUB:to',
      { ...MOVES, basis: 'loan' },
    ],
  ],

  clause: [
    ['<clubs> <mood> <sharedProgress> (for|over|about) <wanted> <term>*', DEALS],
    [
      '<clubs> <mood> <sharedProgress> with <who> <term>*',
      { kind: 'unclearDeal', lead: 'party', direct: true },
    ],
    [
      '<clubs> <mood> <sharedProgress> with <who> (over|about|on) <dealWord>* (move|transfer) <term>*',
      BUYS,
    ],
    ['<clubs> <mood> agree~ personal terms with <who> <term>*', { ...BUYS, step: 'personalTerms' }],
    [
      '<clubs> <aux> (insist~|say~|tell~ CLUB) that? <who> is not for sale <term>*',
      { ...SELLS, step: 'notForSale' },
    ],
    ['<clubs> <mood> listen to offers for <who> <term>*', { ...SELLS, step: 'done' }],
    ['<subject> <aux> not for sale <term>*', { ...MOVES, step: 'notForSale' }],
    ['<subject> <mood> (hand~ in|submit~) transfer request', { ...MOVES, step: 'requested' }],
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
      '<clubs> <aux> consider <who> (not (available)? for sale|untouchable) <term>*',
      { ...SELLS, step: 'notForSale' },
    ],
    [
      '<clubs> <mood> agree~ <dealWord>* contract with <who> to join <term>*',
      { ...BUYS, step: 'personalTerms' },
    ],
    ['<subject> <mood> sold to CLUB:to <term>*', { ...MOVES, step: 'done' }],
    [
      '<subject> <aux> (told ROLE)? can leave (CLUB:from|club) <term>*',
      { kind: 'exit', lead: 'person', step: 'done', mood: 'could' },
    ],
    [
      '<subject> <mood> <sharedProgress> with CLUB:to (about|over) (joining (COMPETITION? club)?|<deal>) <term>*',
      MOVES,
    ],
    [
      "<clubs> <mood> <sharedProgress> with <who> 's? (agent|agents|representatives|camp) <term>*",
      { kind: 'unclearDeal', lead: 'party', direct: true },
    ],
    [
      '<clubs> <aux> <wrapper> (keep hold of|keep|hold on to|retain) <who> <term>*',
      { kind: 'stay', lead: 'party', step: 'done' },
    ],
    [
      "<clubs> <aux> (to|will)? block <who> 's? (exit|move|sale) <term>*",
      { ...SELLS, step: 'notForSale' },
    ],
    [
      '<subject> <aux> wants out (of CLUB:from)?',
      { kind: 'exit', lead: 'person', step: 'done', mood: 'wanting' },
    ],
    ['<subject> <aux> say~ yes to CLUB:to <term>*', { ...MOVES, step: 'personalTerms' }],
    [
      '<subject> <aux> (given|granted) permission to (undergo|have) (CLUB:to <medicalNoun>|<medicalNoun> (at|with) (CLUB:to|GROUND:to))',
      { ...MOVES, step: 'medical', mood: 'set' },
    ],
    [
      '<clubs> <aux> (to|will)? block (exit|exits|move|sale) (for|of) <people> <term>*',
      { ...SELLS, step: 'notForSale' },
    ],
    [
      '<subject> <mood> (arrive|travel|fly) <when>? (to (CLUB:to|manchester|london))? <when>? for <medicalNoun> <term>*',
      { ...MOVES, step: 'medical' },
    ],
    ['<subject> <aux> (will|set to) be ROLE:role <when>', { ...MOVES, step: 'done', mood: 'set' }],
    [
      '<subject> <mood> agree~ terms on <deal> (at|with) CLUB:club <term>*',
      { kind: 'unclearDeal', lead: 'person', step: 'agreed' },
    ],
    [
      '<subject> <aux> (undergone|had) <medicalNoun> ((at|with) CLUB:to|before completing <wish>|ahead of <wish>) <term>*',
      { ...MOVES, step: 'medicalTaken' },
    ],
    [
      '<subject> <mood> <sharedProgress> with CLUB:to (about|over) (returning to (GROUND|club)|return) <term> <term>*',
      MOVES,
    ],
  ],
};
