import type { Phrases } from '../parser/pattern';
import { koreanRules } from './vocabulary';

const WON = { outcome: 'won' } as const;
const LOST = { outcome: 'lost' } as const;
const DREW = { outcome: 'drew' } as const;

/** What is searched for inside a match report's sentences. Either side may be left unsaid. */
export const matchReports: Phrases = {
  scoreLine: [
    [
      'CLUB:club <aet>? PAIR:score CLUB:opponent <aet>? (\\( PAIR:shootOut on? (pens|penalties) \\))? ((:|-)? <postMatch>)?',
      { venue: 'home' },
    ],
  ],
  label: ['ft|full time|result'],
  aet: [['\\( aet \\)', { extraTime: true }]],
  postMatch: [
    "PERSON:interviewee 's? post match (interview|reaction|press conference) (and reaction)? .",
  ],

  toldResult: [
    '<told>',
    '<gift>',
    '<us> <advance> with <result>',
    '<us> <advance> by <wins>',
    "<us> 's <result>",
    '<rally>? <earn>? <result> (for <us> <matchDetail>*)?',
    ['PAIR:score CLUB:club (win|victory) <setting>* <overThem> <setting>*', WON],
    '<outcome> <setting>* for <us> <matchDetail>*',
    '<rally>? <wins>',
    ['<rally>? win~ PAIR:score <setting>* (<overThem> <setting>*)?', WON],
    ['inflict~ <resultWord>* defeat on <them> <setting>*', WON],
    ['lose~ PAIR:score <setting>* <toThem> <setting>*', LOST],
    ['(beaten|thrashed) PAIR:score <setting>* <toThem> <setting>*', LOST],
    ['draw~ PAIR:score <setting>* <withThem> <setting>*', DREW],
  ],
  wins: [['<beat> <them> <setting>*', WON]],
  shootOutWin: [
    ['<us>? (<beat>|knock~ out) <them> <byPenalties>', { onPenalties: true }],
    ['<us> win~ (<round>|<round>? (tie|match|game))? <byPenalties>', { onPenalties: true }],
    [
      '<us> (<earn>|win~) PAIR:shootOut? penalty? (shootout|shoot out) (win|victory)? <overThem>',
      { onPenalties: true },
    ],
  ],
  byPenalties: [
    'PAIR:shootOut? (on (penalties|pens)|in penalty? (shootout|shoot out)) <setting>* (after <colour>* PAIR:score draw)?',
  ],

  toldGoal: [
    '<scoring>',
    '<goals>',
    '<scorerList> fire~ <colour>* CLUB (to|past)',
    '<scorerList> (, against former club ,)? (was|were) on target',
  ],

  aftermath: [
    "(reach~|into|(place|spot) in|through to|(advance~|progress~) to) (COMPETITION:competition 's?)? (<laterRound>|last NUMBER:lastOf) (of COMPETITION:competition)?",
    '(move~|climb~|go|goes|went|going|rise|rose|return~|(send~|lift~|take~|put~|move~) (CLUB|them)) (back|up)* (to|into)? <place>',
    ['(after|in) extra time', { extraTime: true }],
  ],
  laterRound: koreanRules('reachedKo', {
    'third round': '3라운드',
    'fourth round': '4라운드',
    'fifth round': '5라운드',
    'quarter (final|finals)|quarters': '8강',
    'semi (final|finals)|semis': '4강',
    final: '결승',
  }),
  place: [
    '<rankInTable> (place|spot)? (.|,|(in|of) (COMPETITION|table)|with|after|as|thanks|and|by)',
  ],
  rankInTable: koreanRules('placeKo', {
    top: '선두',
    second: '2위',
    third: '3위',
    fourth: '4위',
    fifth: '5위',
    sixth: '6위',
    seventh: '7위',
    eighth: '8위',
    ninth: '9위',
  }),
};
