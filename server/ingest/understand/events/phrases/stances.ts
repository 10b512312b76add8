import type { Phrases } from '../parser/pattern';
import { BUYS, MOVES, SELLS } from './sides';
import { koreanRules } from './vocabulary';

const KEEPS = { kind: 'stay', lead: 'party', step: 'done' } as const;
const LEAVES = { kind: 'exit', lead: 'person', step: 'done' } as const;
const UNSOLD = { ...SELLS, step: 'notForSale' } as const;

/** Where a club or a player stands on a move: the price, a refusal to sell, a wish to go or stay. */
export const stances: Phrases = {
  staying: ['(stay|remain|continue) ((at|with) (CLUB:club|GROUND:club|club))?'],
  leaving: ['(leave|go|depart|move on) (CLUB:from|GROUND:from|club)?'],
  offersFor: [
    '(<bidWord>|suitable|good)* (offers|bids|proposals) for <people>',
    '<who> (offers|bids)',
  ],
  unsold: ['not (available)? for sale|untouchable|off (limits|market)|going nowhere|unsellable'],
  telling: [
    '(tell~|inform~|warn~) (CLUB|GROUND side|clubs|suitors|interested clubs) that?',
    '(insist~|say~|maintain~|reiterate~|make~ it? clear (to CLUB)?|adamant|clear) that?',
  ],
  recordFee: koreanRules('qualifierKo', {
    'british record': '영국 역대 최고',
    'club record': '구단 역대 최고',
    'record breaking?': '역대 최고',
  }),
  priceNoun: ['asking price|price tag?|valuation|fee'],
  future: [
    "<who> 's? (CLUB:club|GROUND:club)? (long term)? future (at (CLUB:club|GROUND:club|club))?",
    'future of <who> (at CLUB:club)?',
  ],

  clause: [
    ['<clubs> <aux> <telling> <who> (is|remains) <unsold> <term>*', UNSOLD],
    ['<clubs> <aux> <telling> <who> will not be sold <term>*', UNSOLD],
    ['<clubs> <aux> (consider~|see|view|declare~|deem~) <who> as? <unsold> <term>*', UNSOLD],
    ["<clubs> <aux> close~ (door|doors) (to|on) <who> 's? (exit|sale|departure)", UNSOLD],
    [
      '<clubs> <aux> (to|will|hope to|determined to|set to) (resist|reject) (any|all)? <offersFor> <term>*',
      UNSOLD,
    ],
    ['<subject> <aux> (considered|deemed) <unsold> <term>*', { ...MOVES, step: 'notForSale' }],
    [
      '<clubs> <aux> would? be? (will|would|could|may|(willing|prepared|ready|open|happy|set) to) (listen to|listening to|consider|considering|entertain)? <offersFor> <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
    [
      '<clubs> <aux> (would|would be (willing|prepared|open) to|would consider) (sell|selling) <people> (for right price)? <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
    [
      '<clubs> <aux> only? (open to|open~ (door|doors) to) (possibility of)? (<people> (leaving|departure)|letting <who> <leaving>) <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
    [
      '<clubs> <aux> (happy|willing|prepared|ready) to (see|let|allow) <who> to? <leaving> <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
    [
      '<clubs> <aux> (make~ <who> available (for (transfer|sale))?|transfer list~ <who>|tell~ <who> ROLE (can|is free to) <leaving>) <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
    [
      '<clubs> <mood> (want|wants|demand~|ask~ for?|seek|seeking|hold~ out for|insist~ on|require~|quote~ CLUB?) <priceNoun>? of? MONEY:fee (package|fee)? (for|to (sell|let|part with)) <who> (to? <leaving>|to CLUB)?',
      { ...SELLS, step: 'valued' },
    ],
    [
      "<clubs> <aux> (set|sets|name~) (MONEY:fee <who> <priceNoun>|<who> 's? <priceNoun> (at|of) MONEY:fee|<priceNoun> of MONEY:fee (for|on) <who>)",
      { ...SELLS, step: 'valued' },
    ],
    [
      "<clubs> <aux> (set|sets|name~|make~) (<priceNoun> for <who>|<who> 's? <priceNoun>)",
      { ...SELLS, step: 'priced' },
    ],

    ['<clubs> <aux> (want|wants) <people> to <staying> <term>*', { ...KEEPS, mood: 'wanting' }],
    [
      '<clubs> <aux> (expect|expects) <people> to <staying> <term>*',
      { ...KEEPS, mood: 'expected' },
    ],
    [
      '<clubs> <aux> (confident|optimistic|convinced) that? <who> will <staying> <term>*',
      { ...KEEPS, mood: 'confident' },
    ],
    [
      '<clubs> <aux> <wrapper> (keep|keeping|retain|retaining) (hold of)? <people> (at (club|CLUB:club|GROUND:club))? <term>*',
      KEEPS,
    ],
    [
      'PERSON:backer <aux> ((want|wants) <people> to <staying>|(wants|hopes|keen|determined|desperate) to keep <people> (at (CLUB:club|GROUND:club|club))?) <term>*',
      { ...KEEPS, mood: 'wanting' },
    ],
    [
      '<future> <aux> (appears|looks|thrown)? little? (uncertain|unclear|(in|into) doubt|in balance|up in air|open)',
      { kind: 'stay', lead: 'person', step: 'inDoubt' },
    ],
    [
      '<subject> <aux> (face|faces|facing) uncertain (CLUB:club future|future at (CLUB:club|GROUND:club))',
      { kind: 'stay', lead: 'person', step: 'inDoubt' },
    ],
    [
      '<subject> <aux> (tell~|inform~) CLUB:from of (desire|wish|preference|intention|decision) to (leave|seek new challenge elsewhere?) <term>*',
      { ...LEAVES, mood: 'wanting' },
    ],
    [
      '<subject> <aux> (free|allowed|available) to leave (CLUB:from|GROUND:from|club)? <term>*',
      { ...LEAVES, mood: 'could' },
    ],
    [
      '<subject> <aux> can leave (CLUB:from|club)? (for (COMPETITION|COUNTRY))? <term>*',
      { ...LEAVES, mood: 'could' },
    ],
    ['<subject> <aux> say~ (goodbye|farewell) to CLUB:from fans?', { ...LEAVES, mood: 'set' }],

    [
      '<subject> <aux> (only wants|prefer|prefers|favours|prioritises|prioritising|(give~|giving) priority to) CLUB:to (move|switch)? <term>*',
      { ...MOVES, step: 'done', mood: 'wanting' },
    ],
    [
      '<subject> <aux> (accept~|choose~|pick~) CLUB:to as (next|new|favourite|favorite|preferred)? (destination|club)',
      { ...MOVES, step: 'chose' },
    ],
    [
      "<subject> <aux> (give~ (green light|approval|ok) to|accept~) (CLUB:to 's? (move|proposal|offer|project)|move to CLUB:to|join CLUB:to)|<subject> <aux> give~ green light to CLUB:to",
      { ...MOVES, step: 'chose' },
    ],
    [
      '<subject> <aux> (not|no longer) (considered|seen as)? (target|option|priority) for <clubs> <term>*',
      { ...BUYS, step: 'target', mood: 'not' },
    ],
    [
      '<clubs> <aux> (play~ down|deny~|dismiss~) (links (with|to)|interest in|(reports|rumours|claims) (linking them (with|to)|of interest in)) <who>',
      { ...BUYS, step: 'interest', mood: 'denied' },
    ],
    [
      'PERSON:backer <aux> (targeting|targets|eyes|eyeing|(wants|keen|hopes|pushing|determined) to sign|keen on signing) <wanted> <term>*',
      { ...BUYS, step: 'target', vague: true },
    ],
    ['PERSON:backer <aux> (given|handed|gets) boost in <chase>', { ...BUYS, step: 'boosted' }],
    [
      "<clubs> <aux> (drop~|lower~|slash~|reduce~|cut|cuts) (<priceNoun> for <people>|<who> 's? <priceNoun>) (to MONEY:fee)?",
      { ...SELLS, step: 'priceCut' },
    ],
    [
      '<clubs> <mood> (value|values|valued) <people> at (british record)? MONEY:fee',
      { ...SELLS, step: 'valued' },
    ],
    [
      "<who> 's priority (is|remains) (to join|joining|move to)? CLUB:to",
      { ...MOVES, step: 'done', mood: 'wanting' },
    ],
    [
      '<subject> <aux> made? available for loan move? <term>*',
      { ...MOVES, step: 'done', mood: 'could', basis: 'loan' },
    ],
    ['<clubs> <aux> (do|does) not want to lose <who> <term>*', { ...KEEPS, mood: 'wanting' }],
    ['<subject> <aux> hint~ at <wish>', { lead: 'person', step: 'hinted' }],
    [
      '<clubs> <aux> (in (quandary|dilemma)|undecided|face (decision|dilemma)|facing (decision|dilemma)|yet to decide) (over|on|about) <future>',
      { kind: 'stay', lead: 'party', step: 'undecided' },
    ],
    [
      '<future> <aux> (to|will) be (decided|discussed|resolved) <term>*',
      { kind: 'stay', lead: 'person', step: 'undecided' },
    ],
    [
      '<clubs> <aux> (to|will|set to)? (demand|demands|demanding|want|wants) <recordFee> fee (for <who>|to (allow <who> sale|sell <who>))',
      { ...SELLS, step: 'priced' },
    ],
    [
      "<clubs> <aux> (unwilling to|will not|refuse~ to|reluctant to) (meet|match|pay) (CLUB:from 's?)? MONEY? <priceNoun> (for|of) <who>",
      { ...BUYS, step: 'balked' },
    ],
    [
      "<clubs> <aux> (put off|deterred) by (CLUB:from 's?)? MONEY? <priceNoun> (for|of) <who>",
      { ...BUYS, step: 'balked' },
    ],
  ],
};
