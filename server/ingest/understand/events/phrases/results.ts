import type { Phrases } from '../parser/pattern';
import { FRIENDLY, koreanRules } from './vocabulary';

const WON = { kind: 'result', outcome: 'won' } as const;
const LOST = { kind: 'result', outcome: 'lost' } as const;
const CUP_DRAW = { kind: 'cupDraw' } as const;
const DREW = { kind: 'result', outcome: 'drew' } as const;

/** Results, scorers and cup draws. `club` is the side that the outcome is told for. */
export const results: Phrases = {
  colour: [
    'dramatic|late|comfortable|deserved|narrow|thrilling|stunning|superb|emphatic|convincing|vital',
    'crucial|precious|impressive|battling|hard fought|shock|famous|miserable|dominant|routine|nervy',
    'brilliant|fine|early|stoppage time|injury time|last gasp|(first|second) half|deflected|heavy',
    '(first|second|third|fourth|fifth) (straight|successive|consecutive)?|another|big|huge|chaotic|important|tense|decisive|classy',
    'NUMBER man|stubborn|sorry|wasteful|ruthless|clinical|entertaining|frustrating|much needed',
  ],
  resultWord: [
    '<colour>',
    'PAIR:score',
    'COMPETITION:competition',
    '<round>',
    ['home', { venue: 'home' }],
    ['away', { venue: 'away' }],
    ['comeback', { comeback: true }],
  ],
  round: koreanRules('roundKo', {
    'first leg': '1차전',
    'second leg': '2차전',
    'third round': '3라운드',
    'fourth round': '4라운드',
    'fifth round': '5라운드',
    'quarter (final|finals)': '8강',
    'semi (final|finals)': '4강',
    final: '결승',
    'play off round?|playoff': '플레이오프',
    '(play off|playoff) first leg': '플레이오프 1차전',
    '(play off|playoff) second leg': '플레이오프 2차전',
    'pre season friendly?|friendly': FRIENDLY,
  }),
  us: ['<colour>* CLUB:club have?'],
  them: ['<colour>* CLUB:opponent side?'],
  against: ['(over|against|with|to|by) <them>', ['(away? at|away to) <them>', { venue: 'away' }]],
  matchDetail: [
    'PAIR:score',
    '<against>',
    'in COMPETITION:competition <round>? (clash|tie|match|game)?',
    'in <round> (of COMPETITION:competition <round>?)?',
    ['at home', { venue: 'home' }],
    ['away (from home)?', { venue: 'away' }],
    'at GROUND:ground',
    'on (monday|tuesday|wednesday|thursday|friday|saturday|sunday) night?|today|tonight',
    '(thanks to|with|through|courtesy of) <goals>',
  ],
  outcome: [
    ['<resultWord>* (win|victory)', WON],
    ['<resultWord>* (defeat|loss)', LOST],
    ['<resultWord>* draw', DREW],
    ['goalless draw', { ...DREW, score: [0, 0] }],
  ],
  beat: [
    'beat~|defeats|thrash~|hammer~|crush~|edge~ past?|see~ off|stun~|sink~|overcome|overcame|rout~',
    '(ease~|cruise~|sweep~|brush~) (past|aside)|outclass~|demolish~|thump~|dispatch~|(battle~|scrape~|breeze~|power~) past',
  ],
  rally: [
    ['(come~ from (behind|NUMBER? (goal|goals) down)|fight~ back|rally~) to', { comeback: true }],
    'hold~ on to',
  ],
  earn: [
    'earn~|secure~|seal~|claim~|snatch~|grab~|clinch~|rescue~|salvage~|give~|hand~|record~|scrape~',
  ],

  scorerList: ['PERSON:scorers ((, PERSON:scorers)* ,? and PERSON:scorers)?'],
  goals: [
    '<colour>* (goal|goals|strike|strikes|headers) (from|by) <scorerList>',
    'NUMBER PERSON:scorers goals',
    "PERSON:scorers 's ORDINAL minute (goal|strike|header|penalty)",
    "PERSON:winningGoal 's ORDINAL minute winner",
    "<scorerList> 's? <colour>* (goal|goals|strike|strikes|header|penalty|stunner|free kick|equaliser|volley)",
    "PERSON:twoGoals 's? <colour>* (double|brace)",
    "PERSON:hatTrick 's? <colour>* hat trick",
    "PERSON:winningGoal 's? <colour>* winner",
  ],
  scoring: [
    '<scorerList> score~ (<colour>* (goal|penalty|header|equaliser)|only goal|late|opener|in (injury|stoppage) time|in ORDINAL minute)?',
    '<scorerList> (was|were)? on target',
    'PERSON:twoGoals (score~|strike~|net~|hit~) (twice|<colour>* (double|brace))',
    'PERSON:hatTrick (score~|net~|hit~) <colour>* hat trick',
    'PERSON:winningGoal (score~|net~|hit~|head~) <colour>* (winner|winning goal)',
  ],
  told: [
    ['<us> <rally>? <beat> <them> <matchDetail>*', WON],
    ['<us> <rally>? win~ <matchDetail>*', WON],
    ['<us> lose~ <matchDetail>*', LOST],
    ['<us> (are|were)? (beaten|thrashed|hammered) <matchDetail>*', LOST],
    ['<us> <rally>? draw~ <matchDetail>*', DREW],
    '<us> <rally>? (<earn>|suffer~|(fall~|slump~|ease~|cruise~) to) <outcome> <matchDetail>*',
    '<us> (are|were)? (held to|forced to settle for|had to settle for) <outcome> <matchDetail>*',
    ['<us> <beat> <them> PAIR:shootOut on penalties after PAIR:score draw', DREW],
    ['<us> hold~ <them> to <outcome> <matchDetail>*', { outcome: 'drew' }],
    [
      '<us> and <them> (play~ out|share~ (points|spoils) in) <outcome> <matchDetail>*',
      { outcome: 'drew' },
    ],
  ],
  /** What a result did for a side. It is not written. */
  advance: [
    '(end~|extend~|maintain~|continue~|snap~|stretch~|preserve~) <runWord>* (run|streak|start|form|record|lead) <runDetail>*',
    '(move~|climb~|went|go) up? (to|into)? (top|second|third|fourth|fifth) ((in|of) (COMPETITION:competition|table))?',
    'return~ to winning ways|get~ back to winning ways|bounce~ back|ease~ pressure on PERSON',
    '(move~|climb~) (out of (relegation zone|bottom NUMBER)|NUMBER points clear (at top (of (COMPETITION|table))?)?)',
    'start~ life under PERSON',
    '(reach~|book~ place in|(move~|ease~|cruise~) into) (COMPETITION (quarter|semi)? (final|finals)|last NUMBER)',
  ],
  gift: [
    '<earn> <us> <outcome> <matchDetail>*',
    '<earn> <outcome> <matchDetail>* for <us> <matchDetail>*',
    '(fire~|inspire~|help~|lead~|led) <us> to <outcome> <matchDetail>*',
  ],
  clause: [
    ['CLUB:club PAIR:score CLUB:opponent', { kind: 'result', venue: 'home' }],
    '<told>',
    '<scoring> as <told>',
    "<scoring> in <us> 's <outcome> <matchDetail>*",
    '<us> <advance> with <outcome> <matchDetail>*',
    '<scorerList> (fire~|fired) <us> to <outcome> <matchDetail>*',
    '(<goals>|<scoring> to) <gift>',
    [
      '<us> knock~ <them> out of COMPETITION:competition with <outcome> <matchDetail>*',
      { kind: 'result' },
    ],
    ['<scoring> in <outcome> <matchDetail>* for <us>', { kind: 'result' }],
    'PERSON gave <us> <outcome> <matchDetail>*',
    '<scoring> to inspire <outcome> for <us> <matchDetail>*',
    '<play> <play>* to? <gift>',
    "<play> <play>* in <us> 's <outcome> <matchDetail>*",
    ['CLUB:club (will|to) <meets> in <tie> (after|following)? draw', CUP_DRAW],
    ['CLUB:club <aux> <drawnWith> in <tie>', CUP_DRAW],
    ['<tie> draw (:|-) CLUB:club (will|to)? <meets>', CUP_DRAW],
  ],
  tie: ['COMPETITION:competition <round>?', '<round> of COMPETITION:competition'],
  fragment: [
    ['<scoring>', { kind: 'result' }],
    ['<goals>', { kind: 'result' }],
  ],
  /** Words that tell how the goals came. They are passed over, so they name no scorer. */
  play: [
    '<colour>',
    "PERSON|ROLE|NUMBER|ORDINAL|'s|,|and|plus|from|by|in|of|with|off|on|before|either side",
    'goal|goals|own|strike|strikes|header|headers|penalty|penalties|finish|volley|effort|free kick',
    'double|brace|hat trick|winner|opener|equaliser|stunner|second|pass|cross|assist|save|solo',
    'minute|minutes|half time|substitute|bench|debut|scored|struck|headed|netted|twice|target',
    'was|were|came|got|curling|wonderful|spectacular|only|each',
  ],
  runWord: [
    '<colour>|NUMBER (game|match|%)|winless|losing|winning|unbeaten|perfect|strong|poor|home|away|good',
  ],
  runDetail: [
    'of NUMBER (games|matches|defeats|wins) (without win)?|to (season|NUMBER (games|matches|points))',
    '(in|at top of) (COMPETITION|table)|under PERSON',
  ],
  meets: [
    '(face|play|meet|get) CLUB:opponent',
    ['host CLUB:opponent', { venue: 'home' }],
    ['(visit|travel to) CLUB:opponent', { venue: 'away' }],
  ],
  drawnWith: [
    '(drawn (against|with|to (face|play))|draw|draws) CLUB:opponent',
    ['drawn at home (to|against) CLUB:opponent', { venue: 'home' }],
    ['drawn away (to|at|against) CLUB:opponent', { venue: 'away' }],
  ],
};
