import { rules } from '../parser/rules';
import { BUYS, MOVES } from './sides';

/** Interest in a player, short of talks or a bid. */
export const rumours = rules`
  # Steps whose object is the player, and which only a suitor takes.
  pursuit:
    ${{ step: 'contact', vague: true }} approach~|sound~ out
    <raceStep> (for|over|about|in|of|on)
    <amongClubs> <pursuit>
    ${{ step: 'interest' }} (interested in|keen on) signing?|(with|to have)? <interest> in|(long term|big)? admirers of
    ${{ step: 'target' }} eye|eyes|eyeing|target~|chase|chasing|pursue~|set sights on signing?|(move|moves|make~ (big|shock|surprise|late)? move|swoop|push~|insist~) for|
        (switch~|turn~) (attention|focus) to|earmark~|(in|step~ up|revive~|intensify~|accelerate~|continue~) (pursuit of|(chase|efforts) for)|(not (give|giving|
        given)|refuse~ to give) up on
    ${{ step: 'monitoring' }} monitor~|track~|scout~|watching|look~ at|keep~ close? (tabs|eye|watch) on|send~ scouts to (watch|follow|monitor)
    ${{ step: 'shortlisted' }} shortlist~
    ${{ step: 'hijacking' }} hijack~ (CLUB:rivals 's?)? ((<move>|<deal>) for|pursuit of)
    ${{ step: 'wonRace' }} beat~ <otherClubs> to (sign|MONEY:fee? signing of|signature of)?|win~ <race> (for|to sign)
    ${{ step: 'missedOut' }} miss~ out on
    ${{ step: 'done', mood: 'wanting' }} want|wants
    ${{ step: 'done', mood: 'considering' }} consider|considers|considering|explore|exploring|weigh~ up
    ${{ step: 'done', mood: 'close' }} close~ in on|closing on
    ${{ step: 'interest', mood: 'not' }} no interest in
    ${{ step: 'interest', vague: true }} like|likes|appreciate|admire
    ${{ step: 'target', vague: true }} turn~ to|line~ up|(go|going|come back) in? for|work~ on|launch~ bid to sign
  amongClubs: (among|amongst|NUMBER of|join~ (list of)?) (NUMBER|several|many|multiple|(number|host|group|list) of)? (top|european|COMPETITION|
        COUNTRY)* (clubs|sides|teams|those) (who (are|have been?)|to have?)?|latest COMPETITION? (club|side|team) to?
  someClubs: (NUMBER|several|multiple|many|host of|number of|more)? top? (COMPETITION:competition|COUNTRY:country|european)? (clubs|sides|teams|
        heavyweights|quartet) all?|clubs (in|from) (COMPETITION:competition|COUNTRY:country)
  rank:
    ${{ step: 'topTarget' }} (main|top|priority|primary|leading|(number|no) NUMBER|first choice) <window>? transfer? target|priority|(leading|top|preferred) (candidate|contender|choice)
    ${{ step: 'target' }} (key|realistic|major|long term)? <window>? transfer? (target|targets)
    ${{ step: 'shortlisted' }} (potential|possible) <window>? transfer? (target|signing|option)|realistic? <window>? transfer? option
  list: transfer? (shortlist|list|wishlist|wish list|radar|sights) (of (wide|midfield|attacking|defensive|transfer|summer|potential|possible)* (options|targets|candidates))?
  theirList: <clubs> 's? <list>|<list> (of|at|for) <clubs>
  clubStep:
    ${BUYS} <pursuit> <wanted> ('s? contract? situation (at CLUB:from)?)?
    ${BUYS} (make~|identify~|see|view|consider|have|has) <who> as? <rank>
    ${{ ...BUYS, step: 'shortlisted' }} (add~|put|puts|place~|have|has|keep~|include~) <people> <term>* (high|top)? (to|on|in) <list>|(identify~|see|
        view|earmark~|line~ up) <who> <asSuccessor>
    ${{ ...BUYS, step: 'interest' }} among <who> 's? (suitors|admirers)
    ${{ ...BUYS, step: 'contact' }} (contact~|approach~|meet~ with?|make~ contact with) <who> 's? <agents>|make~ <who> contact
  ownStep:
    ${BUYS} (emerge~ as|become~)? (<rank> (for|of) <clubs>|CLUB:club 's? <rank>)|emerge~ as <rank>
    ${{ ...BUYS, step: 'target' }} being? (wanted|targeted|pursued|eyed|chased|lined up) by <clubs>
    ${{ ...BUYS, step: 'interest' }} ((attract~|draw~|subject of) <interest> from|interests|interesting|of interest to) <clubs>
    ${{ ...BUYS, step: 'monitoring' }} being? (monitored|tracked|watched|scouted) by <clubs>
    ${{ ...BUYS, step: 'shortlisted' }} ((<amongNames>|high)? (on|in)|added to) <theirList>|being? considered by <clubs>|<amongNames> (for|being? (considered|monitored) by) <clubs>|(among|
        NUMBER of) CLUB:club 's? (main|top|leading|priority)? <window>? transfer? (targets|options)
    ${{ ...BUYS, step: 'topTarget' }} (top of|tops|heads) <theirList>
    ${{ ...BUYS, step: 'offered' }} offered to <clubs>
    ${{ ...MOVES, step: 'linked' }} being? linked (with|to) (return to)? CLUB:to
    ${{ ...MOVES, step: 'courted' }} ((attract~|draw~) (<interest> from)?|interesting|(wanted|targeted|tracked) by|target for) <someClubs>|in demand
  amongNames: (among|NUMBER of) (main|top|leading|several|NUMBER)? (targets|options|candidates|names|players)
  clause:
    ${{ ...MOVES, step: 'courted' }} <someClubs> <aux> ((interested in|keen on) signing?|(want|keen|in <race>|vying) (to sign|for)?|chasing|
        monitoring|tracking|watching|eye|eyeing|target|targeting|<interest> in|ask~ (about|for)) <who> <term>*
    ${{ ...BUYS, step: 'target', vague: true }} PERSON:backer <aux> (targeting|targets|eyes|eyeing|(wants|keen|hopes|pushing) to sign) <wanted>
        <term>*
`;
