import type { Phrases } from '../parser/pattern';
import { FRIENDLY, koreanRules } from './vocabulary';

const WON = { kind: 'result', outcome: 'won' } as const;
const LOST = { kind: 'result', outcome: 'lost' } as const;
const DREW = { kind: 'result', outcome: 'drew' } as const;

/** Results and scorers. `club` is the side that the outcome is told for. */
export const results: Phrases = {
  colour: [
    'dramatic|late|comfortable|deserved|narrow|thrilling|stunning|superb|emphatic|convincing|vital',
    'crucial|precious|impressive|battling|hard fought|shock|famous|miserable|dominant|routine|nervy',
    'brilliant|fine|early|stoppage time|injury time|last gasp|(first|second) half|deflected|heavy',
    '(first|second|third|fourth|fifth) (straight|successive|consecutive)?|another|big|huge|chaotic|important|tense|decisive|classy',
    'NUMBER ROLE|stubborn|sorry|wasteful|ruthless|clinical|entertaining|frustrating|much needed',
    'creditable|gritty|nervous|scrappy|memorable|remarkable|controversial|resounding|thumping|easy|valuable|priceless|morale boosting|welcome|statement|historic|surprise',
    'damaging|humiliating|dismal|disappointing|costly|drab|dour|dull|pulsating|breathless|frantic|feisty|spirited|gutsy|commanding|slender|last minute|added time',
    'improving|in form|high flying|bottom|rock bottom|beleaguered|toothless|hapless|woeful|rampant|resilient|depleted|much changed|under strength|experimental|youthful|unbeaten|second string',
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
  playOffLeg: koreanRules('roundKo', {
    'first leg of COMPETITION:competition (play off|playoff)': '플레이오프 1차전',
  }),
  us: ['<colour>* CLUB:club have?'],
  them: ["(<colour>|COMPETITION|PERSON 's|former (club|side))* CLUB:opponent side?"],
  atThem: [
    ['(away? at|away to) <them>', { venue: 'away' }],
    ['at home (to|against) <them>', { venue: 'home' }],
  ],
  overThem: ['(over|against) <them>', '<atThem>'],
  toThem: ['(to|by|against) <them>', '<atThem>'],
  withThem: ['(with|against|by) <them>', '<atThem>'],
  setting: [
    'PAIR:score',
    'in COMPETITION:competition <round>? (clash|tie|match|game|opener|league phase)?',
    'in <colour>* <round> (of COMPETITION:competition <round>?|clash|tie|match|game)?',
    'in <playOffLeg>',
    ['at home', { venue: 'home' }],
    ['away (from home)?', { venue: 'away' }],
    'at GROUND:ground',
    'on (monday|tuesday|wednesday|thursday|friday|saturday|sunday) night?|today|tonight',
    '(thanks to|with|through|courtesy of) <goals>',
  ],
  matchDetail: ['<setting>', '(over|against) <them>', '<atThem>'],
  /** An outcome with its opponent. The preposition must suit it: "a win to Leeds" is Leeds' win. */
  result: [
    ['<outcome> <setting>* (<overThem> <setting>*)?', WON],
    ['<outcome> <setting>* (<toThem> <setting>*)?', LOST],
    ['<outcome> <setting>* (<withThem> <setting>*)?', DREW],
    ['<resultWord>* (defeat|thrashing|rout|demolition|hammering) of <them> <setting>*', WON],
  ],
  outcome: [
    ['<resultWord>* (win|victory|triumph|success)', WON],
    ['<resultWord>* (defeat|loss|reverse)', LOST],
    ['<resultWord>* (draw|stalemate)', DREW],
    ['<colour>* goalless (draw|stalemate)', { ...DREW, score: [0, 0] }],
  ],
  beat: [
    'beat~|defeats|thrash~|hammer~|crush~|edge~ past?|see~ off|stun~|sink~|overcome|overcame|rout~',
    '(ease~|cruise~|sweep~|brush~) (past|aside)|outclass~|demolish~|thump~|dispatch~|(battle~|scrape~|breeze~|power~|stroll~|squeeze~|roll~|storm~) past',
    'down|downs|downed|trounce~|dismantle~|overpower~|humble~|batter~|blow away|blew away|roll~ over|edge~ out|swat~ aside',
  ],
  rally: [
    [
      '(come~ from (behind|NUMBER? (goal|goals) down|PAIR down)|fight~ back|rally~) to',
      { comeback: true },
    ],
    'hold~ on to',
  ],
  earn: [
    'earn~|secure~|seal~|claim~|snatch~|grab~|clinch~|rescue~|salvage~|give~|hand~|record~|scrape~|manage~|register~|grind out|ground out|complete~|pick~ up|wrap~ up',
  ],

  scorerList: ['PERSON:scorers ((, PERSON:scorers)* ,? and PERSON:scorers)?'],
  goals: [
    '<colour>* (goal|goals|strike|strikes|headers) (from|by) <scorerList>',
    'NUMBER PERSON:scorers goals',
    "PERSON:scorers 's? (<colour>|unerring|(left|right) footed|long range|solo|curling|ORDINAL minute|debut|professional|CLUB|COMPETITION)* (goal|strike|header|finish|effort)",
    '(double|brace) (from|by) PERSON:twoGoals',
    'hat trick (from|by) PERSON:hatTrick',
    'winner (from|by) PERSON:winningGoal',
    "PERSON:scorers 's ORDINAL minute (goal|strike|header|penalty)",
    "PERSON:winningGoal 's ORDINAL minute winner",
    "<scorerList> 's? <colour>* (goal|goals|strike|strikes|header|penalty|stunner|free kick|equaliser|leveller|opener|volley|wonder goal|screamer)",
    "PERSON:twoGoals 's? <colour>* (double|brace)",
    "PERSON:hatTrick 's? <colour>* hat trick",
    "PERSON:winningGoal 's? <colour>* winner",
  ],
  scoring: [
    '<scorerList> score~ (<colour>* ORDINAL? CLUB? (goal|penalty|header|equaliser)|late|opener|in (injury|stoppage) time|in ORDINAL minute)?',
    '<scorerList> (was|were)? (on target|on scoresheet)',
    '<scorerList> (equalise~|open~ scoring|net~|(head~|fire~|slot~|curl~|tap~) (home|in)|hit~ <colour>* goal|(power~|fire~) in <colour>* goal)',
    'PERSON:twoGoals (score~|strike~|net~|hit~|bag~|grab~) (twice|<colour>* (double|brace))',
    'PERSON:hatTrick (score~|net~|hit~) <colour>* hat trick',
    'PERSON:winningGoal (score~|net~|hit~|head~|grab~|strike~|fire~) (<colour>|ORDINAL minute)* (winner|winning goal|only goal)',
  ],
  told: [
    ['<us> <rally>? <beat> <them> <setting>*', WON],
    ['<us> <rally>? win~ <matchDetail>*', WON],
    ['<us> lose~ <setting>* (<toThem> <setting>*)?', LOST],
    [
      '<us> (are|were)? (beaten|thrashed|hammered|stunned|humbled|(swept|brushed) aside|undone|routed) <setting>* (<toThem> <setting>*)?',
      LOST,
    ],
    ['<us> <rally>? draw~ PAIR:score <setting>* (<withThem> <setting>*)?', DREW],
    ['<us> (are|were)? held PAIR:score? <setting>* (by <them>|<atThem>) <setting>*', DREW],
    '<us> <rally>? (<earn>|suffer~|(fall~|slump~|ease~|cruise~|slip~|crash~|stroll~|battle~|romp~|power~) to) <result>',
    '<us> (are|were)? (held to|forced to settle for|had to settle for) <result>',

    ['<us> hold~ <them> to <result>', { outcome: 'drew' }],
    ['<us> and <them> (play~ out|share~ (points|spoils) in) <result>', { outcome: 'drew' }],
  ],
  /** What a result did for a side. It is not written. */
  advance: [
    "(end~|extend~|maintain~|continue~|snap~|stretch~|preserve~) (CLUB 's)? <runWord>* (run|streak|start|form|record|lead) <runDetail>*",
    '(move~|climb~|went|go) up? (to|into)? (top|second|third|fourth|fifth) ((in|of) (COMPETITION:competition|table))?',
    'return~ to winning ways|get~ back to winning ways|bounce~ back|ease~ pressure on PERSON',
    '(move~|climb~) (out of (relegation zone|bottom NUMBER)|NUMBER points clear (at top (of (COMPETITION|table))?)?)',
    'start~ life under PERSON',
    '(reach~|book~ place in|(move~|ease~|cruise~) into) (COMPETITION (quarter|semi)? (final|finals)|last NUMBER)',
  ],
  gift: [
    '<earn> <us> <result>',
    '<earn> <result> for <us> <matchDetail>*',
    '(fire~|inspire~|help~|lead~|led|edge~|steer~|guide~|power~|propel~|lift~|send~) <us> to <result>',
    ['(condemn~|consign~) <us> to <result>', LOST],
  ],
  clause: [
    ['<scoreLine>', { kind: 'result' }],
    '<told>',
    ['<shootOutWin>', { kind: 'result' }],
    '<scoring> as <told>',
    "<scoring> in <us> 's <result>",
    '<us> <advance> with <result>',
    '<scorerList> (fire~|fired) <us> to <result>',
    '(<goals>|<scoring> to) <gift>',
    ['<us> knock~ <them> out of COMPETITION:competition with <result>', { kind: 'result' }],
    ['<scoring> in <result> for <us>', { kind: 'result' }],
    'PERSON gave <us> <result>',
    '<scoring> to inspire <outcome> for <us> <matchDetail>*',
    '<play> <play>* to? <gift>',
    "<play> <play>* in <us> 's <result>",
    'PERSON (stars|shines|strikes) as <told>',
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
};
