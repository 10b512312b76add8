import { rules } from '../parser/rules';

const WON = { outcome: 'won' } as const;
const LOST = { outcome: 'lost' } as const;
const DREW = { outcome: 'drew' } as const;
const CUP_DRAW = { kind: 'cupDraw' } as const;

/** Results, scorers and cup draws. `club` is the side that the outcome is told for. */
export const results = rules`
  colour: late|comfortable|deserved|narrow|thrilling|superb|emphatic|convincing|vital|precious|impressive|battling|fought|shock|famous|miserable|
        dominant|routine|nervy|brilliant|fine|early|(stoppage|injury|added) time|last gasp|(first|second) half|deflected|heavy|(first|second|third|
        fourth|fifth) <inRow>?|another|big|chaotic|tense|classy|NUMBER ROLE|stubborn|sorry|wasteful|ruthless|clinical|entertaining|frustrating|
        creditable|gritty|scrappy|memorable|controversial|resounding|thumping|easy|valuable|priceless|statement|historic|surprise|damaging|
        humiliating|dismal|disappointing|costly|drab|dour|pulsating|frantic|spirited|commanding|slender|improving|in form|high flying|rock? bottom|
        toothless|hapless|woeful|rampant|resilient|depleted|much changed|under strength|youthful|unbeaten
  resultWord:
    <colour>
    PAIR:score
    <tie>|<round>|<leg>
    ${{ venue: 'home' }} home
    ${{ venue: 'away' }} away
    ${{ comeback: true }} comeback
  round:
    ${{ round: 'third' }} third round
    ${{ round: 'fourth' }} fourth round
    ${{ round: 'fifth' }} fifth round
    ${{ round: 'quarterFinal' }} quarter (final|finals)|quarters
    ${{ round: 'semiFinal' }} semi (final|finals)|semis
    ${{ round: 'final' }} final
    ${{ round: 'playOff' }} play off round?|playoff
    ${{ round: 'friendly' }} pre season friendly?|friendly
  leg:
    ${{ leg: 1 }} first leg
    ${{ leg: 2 }} second leg
  stage: <round>|(last|round of) NUMBER:round
  tie:
    COMPETITION:competition 's? <stage>?
    <stage> of COMPETITION:competition
  us: <colour>* CLUB:club have?
  them: (<colour>|COMPETITION|PERSON 's|former (club|side))* CLUB:opponent side?
  atThem:
    ${{ venue: 'away' }} (away? at|away to) <them>
    ${{ venue: 'home' }} at home (to|against) <them>
  overThem:
    (over|against) <them>
    <atThem>
  toThem:
    (to|by|against) <them>
    <atThem>
  withThem:
    (with|against|by) <them>
    <atThem>
  setting:
    PAIR:score
    in <colour>* ((<leg> of)? <tie>|<round>|<leg>) <leg>? (clash|tie|match|game|opener|league phase)?
    ${{ venue: 'home' }} at home
    ${{ venue: 'away' }} away (from home)?
    at GROUND:ground
    (thanks to|with|through|courtesy of) <goals>
  matchDetail:
    <setting>
    (over|against) <them>
    <atThem>
  # An outcome with its opponent. The preposition must suit it: "a win to Leeds" is Leeds' win.
  result:
    ${WON} <outcome> <setting>* (<overThem> <setting>*)?
    ${LOST} <outcome> <setting>* (<toThem> <setting>*)?
    ${DREW} <outcome> <setting>* (<withThem> <setting>*)?
    ${WON} <resultWord>* (defeat|thrashing|rout|demolition|hammering) of <them> <setting>*
  outcome:
    ${WON} <resultWord>* (win|victory|triumph|success)
    ${LOST} <resultWord>* (defeat|loss|reverse)
    ${DREW} <resultWord>* (draw|stalemate)
    ${{ outcome: 'drew', score: [0, 0] }} <colour>* goalless (draw|stalemate)
  beat: beat~|defeats|thrash~|hammer~|crush~|edge~ (past|out)?|roll~ over|swat~ aside|see~ off|stun~|sink~|overcome|overcame|rout~|outclass~|
        demolish~|thump~|dispatch~|(ease~|cruise~|sweep~|brush~|battle~|scrape~|breeze~|power~|stroll~|squeeze~|storm~) (past|aside)|down|downs|
        downed|dismantle~|overpower~|humble~
  rally:
    ${{ comeback: true }} (come~ from (behind|NUMBER? (goal|goals) down|PAIR down)|fight~ back|rally~) to
    hold~ on to
  earn: earn~|secure~|seal~|claim~|snatch~|grab~|clinch~|rescue~|salvage~|give~|hand~|record~|scrape~|manage~|register~|grind out|ground out|
        complete~|pick~ up|wrap~ up
  scorerList: PERSON:scorers ((, PERSON:scorers)* ,? and PERSON:scorers)?
  goal: (<colour>|(left|right) footed|long range|solo|curling|ORDINAL minute|debut|professional|CLUB|COMPETITION)*
  goals:
    <colour>* (goal|goals|strike|strikes|headers) (from|by) <scorerList>
    <colour>* <scorerList> 's? <goal> (goal|goals|strike|strikes|header|finish|effort|penalty|stunner|free kick|equaliser|leveller|opener|volley|
        screamer)
    (double|brace) (from|by) PERSON:twoGoals|PERSON:twoGoals 's? <colour>* (double|brace)
    hat trick (from|by) PERSON:hatTrick|PERSON:hatTrick 's? <colour>* hat trick
    winner (from|by) PERSON:winningGoal|PERSON:winningGoal 's? <goal> winner
  scoring:
    <scorerList> (score~ (<goal> ORDINAL? CLUB? (goal|penalty|header|equaliser)|late|opener|in (injury|stoppage) time|in ORDINAL minute)?|(was|were)?
        on (target|scoresheet))
    <scorerList> (equalise~|open~ scoring|net~|(head~|fire~|slot~|curl~|tap~) (home|in))
    PERSON:twoGoals (score~|strike~|net~|hit~|bag~|grab~) (twice|<colour>* (double|brace))
    PERSON:hatTrick (score~|net~|hit~) <colour>* hat trick
    PERSON:winningGoal (score~|net~|hit~|head~|grab~|strike~|fire~) <goal> (winner|winning goal|only goal)
  told:
    ${WON} <us> <rally>? <beat> <them> <setting>*
    ${WON} <us> <rally>? win~ <matchDetail>*
    ${LOST} <us> lose~ <setting>* (<toThem> <setting>*)?
    ${LOST} <us> (are|were)? (beaten|thrashed|hammered|stunned|humbled|(swept|brushed) aside|undone|routed) <setting>* (<toThem> <setting>*)?
    ${DREW} <us> <rally>? draw~ PAIR:score <setting>* (<withThem> <setting>*)?
    ${DREW} <us> (are|were)? held PAIR:score? <setting>* (by <them>|<atThem>) <setting>*
    <us> <rally>? (<earn>|suffer~|(fall~|slump~|ease~|cruise~|slip~|crash~|stroll~|battle~|romp~|power~) to) <result>
    <us> (are|were)? (held to|forced to settle for|had to settle for) <result>
    ${DREW} <us> hold~ <them> to <result>
    ${DREW} <us> and <them> (play~ out|share~ (points|spoils) in) <result>
  # What a result did for a side. It is not written.
  advance:
    (end~|extend~|maintain~|continue~|stretch~) (CLUB 's)? (<colour>|NUMBER (game|match|%)|winless|losing|winning|perfect|home|away)* (run|streak|
        start|form|record|lead) (to (season|NUMBER (games|points))|(in|at top of) (COMPETITION|table)|under PERSON)*
    <climb>|(return~|get~ back) to winning ways|bounce~ back|ease~ pressure on PERSON|start~ life under PERSON|(move~|climb~) (out of (relegation
        zone|bottom NUMBER)|NUMBER points clear (at top)?)|(reach~|book~ place in|(move~|ease~|cruise~) into) (<tie>|<stage>)
  climb: (move~|climb~|go|goes|went|going|rise|rose|return~|(send~|lift~|take~|put~|move~) (CLUB|them)) (back|up)* (to|into)? <nth> (place|spot)?
        ((in|of) (COMPETITION table?|table))?
  gift:
    <earn> <us> <result>
    <earn> <result> for <us> <matchDetail>*
    (fire~|inspire~|help~|lead~|led|edge~|steer~|guide~|power~|propel~|lift~|send~) <us> to <result>
  scoreLine: ${{ venue: 'home' }} CLUB:club <aet>? PAIR:score CLUB:opponent <aet>? (\( PAIR:shootOut on? (pens|penalties) \))? ((:|-)? <postMatch>)?
  aet: ${{ extraTime: true }} \( aet \)
  postMatch: PERSON:interviewee 's? post match (interview|reaction|press conference) (and reaction)? .
  # What is searched for inside a match report's sentences. Either side may be left unsaid.
  toldResult:
    <told>
    <gift>
    <us> <advance> with <result>
    <us> 's <result>
    <rally>? <earn>? <result> (for <us> <matchDetail>*)?
    <rally>? <wins>
    ${WON} <rally>? win~ PAIR:score <setting>* (<overThem> <setting>*)?
    ${LOST} lose~ PAIR:score <setting>* <toThem> <setting>*
    ${LOST} (beaten|thrashed) PAIR:score <setting>* <toThem> <setting>*
    ${DREW} draw~ PAIR:score <setting>* <withThem> <setting>*
  wins: ${WON} <beat> <them> <setting>*
  shootOutWin:
    ${{ onPenalties: true }} <us>? (<beat>|knock~ out) <them> <byPenalties>
    ${{ onPenalties: true }} <us> win~ (<round>|<round>? (tie|match|game))? <byPenalties>
  byPenalties: PAIR:shootOut? (on (penalties|pens)|in penalty? (shootout|shoot out)) <setting>* (after <colour>* PAIR:score draw)?
  toldGoal:
    <scoring>
    <goals>
    <scorerList> fire~ <colour>* CLUB (to|past)
  occasionOfMatch:
    COMPETITION:competition (<stage> (.|,|:|as|at|in|against|<leg>)|<stage>? (win|victory|defeat|loss|draw|<game>|thriller))
    ${WON} (win~|lift~|clinch~|claim~) COMPETITION:competition (title|trophy|.|,|as|with|after|by|for)
  aftermath:
    (reach~|into|(place|spot) in|through to|(advance~|progress~) to) (<tie>|<stage>)
    <climb> (.|,|with|after|as|thanks|and|by)
    ${{ extraTime: true }} (after|in) extra time
  # The word "draw" must be there, or it is a preview of a tie that was long known.
  meets:
    (face|play|meet|get|take on|handed|paired with|draw|draws|drawn (against|with|to (face|play))) <them> (tie|test|clash)?
    ${{ venue: 'home' }} (host|v|vs|drawn? at home (to|against)|drawn to host) <them>
    ${{ venue: 'away' }} (visit|(travel|go) to|drawn? away (to|at)|(face|handed) trip to) <them>
  # otherClubs holds the further ties, two clubs to each.
  furtherTie: (,|and|as|,? while) CLUB:otherClubs (will|to)? (v|vs|face|play|meet|get|host|visit|(travel|go|away) to) CLUB:otherClubs
  clause:
    ${{ kind: 'result' }} <scoreLine>|<shootOutWin>|((<scoring>|PERSON (stars|shines|strikes)) as)? <told>|<us> <advance> with <result>
    ${{ kind: 'result' }} (<goals>|<scoring> to|<scorerList>) <gift>|<scoring> in (<us> 's <result>|<result> for <us>)
    ${CUP_DRAW} CLUB:club (will|to|<aux>) <meets> in <tie> ((after|following)? draw)? <furtherTie>*
    ${CUP_DRAW} <tie> draw (:|-) CLUB:club (will|to)? <meets> (in <stage>)? <furtherTie>*
`;
