import { rules } from '../parser/rules';

/** Why, when and against whom. These are searched for among a story's words, read or not. */
export const adjuncts = rules`
  because: after|following|amid|over|because of|due to
  inRow: straight|successive|consecutive
  league:
    COMPETITION:competition?
    ${{ inLeague: true }} league
  matches: (last|past|first|opening)? NUMBER:count <league> (games|matches)
  contractEnd:
    (in|on|at|this|until) <date>
    ${{ until: 'nextSummer' }} next summer
  hurtIn:
    ${{ adjunct: 'hurtInTraining' }} (in|during) training session?
    ${{ adjunct: 'hurtOnDuty' }} while? (on|during) (COUNTRY:country|international) (duty|break) (with COUNTRY:country)?|while? playing for
        COUNTRY:country
    ${{ adjunct: 'hurtInMatch' }} (in|during) ((first|second) half of)? ((CLUB|COUNTRY|last (week|weekend)) 's?)? (PAIR|COMPETITION|<round>|<leg>|
        derby|<colour>)* (win|victory|defeat|loss|draw|<game>|friendly) (over|against|at|to|by|with) (CLUB:opponent|COUNTRY:country)|(in|during)
        CLUB:opponent (win|defeat|draw|loss)|(suffered|sustained) at CLUB:opponent|(injured|injury|suffered|sustained|off) against (CLUB:opponent|
        COUNTRY:country)
  adjunct:
    ${{ adjunct: 'notSerious' }} not ((thought|believed|expected) to be|think (ROLE has suffered|it is|injury is))? (serious|major) injury?
    ${{ adjunct: 'links' }} (amid|despite) (links (with|to) <otherClubs>|<otherClubs> transfer? links)|linked with <otherClubs>
    ${{ adjunct: 'afterSurgery' }} (after|following) (undergoing|having)? <surgery>
    <hurtIn>
    ${{ adjunct: 'medicalProblem' }} <because> ((problem|problems|issue|issues|concern|concerns) (with|in|during|over|at|arose (in|during)) medical|
        medical (problem|issue|issues|concerns)|(failed|failing|ROLE failed) medical)
    ${{ adjunct: 'personalReasons' }} (for|<because>) (personal|family) reasons
    ${{ adjunct: 'tenure' }} (after|following|end~) <count> (in (charge|job|role|post)|at (helm|<ownClub>)|with <ownClub>|as ROLE|CLUB? (spell|stay|
        reign|tenure))|(after|following) <count> (.|,|and|as|amid|following|with)|in charge (at CLUB)? for <count>|<count> after (taking (over|
        charge)|appointment|being appointed)
    ${{ adjunct: 'winless' }} <matches> without (win|victory)|(winless|without (win|victory)) (run of|in) <matches>|NUMBER:count (game|match) winless
        (run|streak|start)|fail~ to win (any of|in)? <matches>
    ${{ adjunct: 'defeats' }} run of NUMBER:count <league> (defeats|losses)|(NUMBER:count|<nth>) (<inRow> <league> (defeat|defeats|losses|loss)|<league> (defeat|defeats|losses) in row)|(losing|
        lost) NUMBER:count <league> (games|matches)? in row
    ${{ adjunct: 'fewWins' }} (only? NUMBER:nth <league> (win|wins)|(winning|won) only? NUMBER:nth) (in|from|of) <matches>
    ${{ adjunct: 'afterResult' }} (after|following) ((CLUB|club) 's?)? (<result>|CLUB:opponent <outcome>)
    ${{ adjunct: 'poorResults' }} <because> (winless|poor|dismal|disappointing|disastrous|dreadful) COMPETITION? (start|run|results|form)|<because>
        run of (poor|bad) results
    ${{ adjunct: 'standing' }} (with|leaves|left|leaving) (club|team|side|CLUB:club|them) (sitting|sat)? <place> (place|.|,|and|after|(in|of)
        (COMPETITION|table))
    ${{ adjunct: 'relegation' }} <because> ((CLUB:club|club) 's?)? relegation (from|to|.|,|and)
    ${{ adjunct: 'promotion' }} (after|following) promotion to COMPETITION
    ${{ adjunct: 'vacancy' }} (after|following) ((sacking|departure|dismissal|resignation|exit) of PERSON:predecessor|PERSON:predecessor 's? (sacking|
        departure|dismissal|resignation|exit))
    ${{ adjunct: 'suitors' }} (amid|despite|<interest>) (<interest> from|from) <otherClubs>|(amid|despite) <otherClubs> transfer? interest|<otherClubs> (are|were|remain|(have|had) been) all? (interested|keen|admirers|monitoring ROLE|tracking ROLE|linked)|(prefer~|
        choose~|pick~|join|move to) CLUB over <otherClubs>|wanted by <otherClubs>|(turned down|rejected|snubbed) (clubs including|(offers|interest) from) <otherClubs>
    ${{ adjunct: 'rivals' }} competition from <otherClubs>|(beat~ <otherClubs> to|(rival|rivalling|battle|battling) <otherClubs> (for|in|to))|(join~|
        lead~|face~) <otherClubs> in <race>|<race> with <otherClubs>
    ${{ adjunct: 'expiry' }} ((current|existing) (contract|deal)|contract) <atClub>? (,? which)? (expires|runs out|ends|is (due|set) to expire)
        <contractEnd>|(out of|under) contract <atClub>? <contractEnd>|(current|existing) (contract|deal) <atClub>? runs <contractEnd>
    ${{ adjunct: 'timeLeft' }} <count> (left|remaining) on CLUB? current? (contract|deal)|(in|into|enter~) (final|last) <count> of CLUB? current?
        (contract|deal)
    ${{ adjunct: 'courted' }} (amid|despite) growing? (COMPETITION:competition interest|transfer interest|<interest> from <someClubs>)
    ${{ adjunct: 'earlierBid' }} (after|following) (having|seeing)? (earlier|previous)? <bid> (was|were|got|being)? (rejected|turned down|knocked back)|had (opening|first|initial) <bid> (rejected|turned down)|(after|following) NUMBER? rejected <bid>
    ${{ adjunct: 'atExpiry' }} <onExpiry>
    ${{ adjunct: 'oldExpiry' }} (previous|old|current|existing)? (contract|deal) <atClub>? (was (due|set) to (expire|run out|end)|ran) <contractEnd>
    ${{ adjunct: 'outSince' }} (out|sidelined|absent|sidelined ROLE) since <point>
  place:
    in? <nth>
    ${{ zone: 'bottom' }} bottom
    ${{ zone: 'relegation' }} in (relegation zone|bottom NUMBER)
`;
