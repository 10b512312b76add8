import { rules } from '../parser/rules';

const HIRES = { kind: 'appointment', lead: 'buyer' } as const;
const TAKES_JOB = { kind: 'appointment', lead: 'person' } as const;
const OF_MANAGER = { kind: 'notice', lead: 'person' } as const;

/** Managers and officials arriving, holding on and leaving. */
export const managers = rules`
  asSuccessor: as (potential|possible|ideal|long term)* (PERSON:predecessor 's? (successor|replacement)|(replacement for|successor to)
        PERSON:predecessor)|to (replace|succeed) PERSON:predecessor
  asJob:
    (as|to become|to be) ROLE:role ((of|at) <newClub>)?|as (second|third|fourth) ROLE:role of season
    <asSuccessor>
  hisJob: <who> 's CLUB:club? (job|position|future (as ROLE:role)?)
  post: role|post|job|position
  vacancy: ${{ kind: 'appointment' }} (vacant|permanent)? (CLUB:to ROLE? 's? (job|role|vacancy)|ROLE:role 's? (<post>|vacancy) (at CLUB:to)?)|managerial (<post>|
        vacancy)
  board: (CLUB:club|club)? 's? (hierarchy|board|owners|ownership|bosses|chiefs)|CLUB:club
  becoming: (become|becoming|be named|be appointed as?|(take|taking) over as|return to (CLUB:to|club) as) ROLE:role|(take|taking)? <vacancy>|(take|
        taking) (over|charge) (at|of) CLUB:to|(replace|replacing|succeed|succeeding|take over from) PERSON:predecessor (as ROLE:role|at CLUB:to)?
  aim:
    ${HIRES} (<dealTo>? (appoint|appointing|hire|hiring|name)|appointment of|return of) <who> ROLE:role?
    ${HIRES} (convince|persuade)? <who> (as|to become) ROLE:role|(convince|persuade) <who> to (take (over|charge)|<becoming>)|<deal> with <who> to <becoming>|<dealTo>? (make|making) <who> ROLE:role
    ${HIRES} <deal> <inPrinciple>? for <who> to (take over|become ROLE:role)
    ${{ kind: 'sacking', lead: 'seller' }} (sack|sacking of?|dismiss|dismissing) <who>
  act:
    ${{ ...HIRES, role: { name: null, job: 'interim' } }} (put|puts|place~) <who> in (interim|caretaker|temporary) charge
    ${HIRES} (re? appoint~|hire~) <who> ROLE:role?|(name~|unveil~) <who> as? ROLE:role|(name~|confirm~|announce~) <who> <asSuccessor>|replace~ PERSON:predecessor with <who>
    ${{ kind: 'sacking', lead: 'seller' }} (sack~|dismiss~|fire~|axe~) <who>
    ${{ kind: 'exit', lead: 'seller' }} part~ (ways|company) with <who>
  clubStep:
    ${{ ...HIRES, step: 'bid' }} offer~ <who> (<deal> to <becoming>|<vacancy>)
    ${HIRES} (<sharedProgress> with <who> (over|about|on|to)|<pursuit> <who> (for|to)) <becoming>
    ${{ ...HIRES, step: 'contact' }} (approach~|contact~|sound~ out) <who> (over|about|for|to) <becoming>
  wish: ${TAKES_JOB} <dealTo>? <becoming>|<dealTo> be ROLE:role
  ownAct:
    ${{ kind: 'exit', vague: true }} leave~|depart~
    ${TAKES_JOB} (appointed|named|announced|confirmed|unveiled) as? ROLE:role ((of|at) CLUB:to)?|(join~|return~ to) CLUB:to as ROLE:role|take~ (over|
        charge) ((at|of) CLUB:to|as ROLE:role)|(replace~|succeed~) PERSON:predecessor ((as|to become) ROLE:role|at <newClub>)|take~ <vacancy> on <deal>|sign~ <deal> (as|to
        become) ROLE:role
    ${{ ...TAKES_JOB, role: { name: null, job: 'interim' } }} (take~|placed in|put in) (interim|caretaker|temporary) charge (at|of) CLUB:to
    ${{ kind: 'sacking' }} (sacked|dismissed|fired|axed|relieved of duties) ((by|at) CLUB:from)?
    ${{ kind: 'resignation' }} (step~ down|stand~ down|resign~) (from <post>)? ((at|from) CLUB:from|as ROLE:role of <oldClub>)?
    ${{ kind: 'exit' }} (leave~|depart~) ((CLUB:from? <post>)? as ROLE:role|(ROLE:role <post>|<post> as ROLE:role) (at CLUB:from)?|CLUB:from <post>|
        <post> (at|with) CLUB:from)|part~ (ways|company) with CLUB:from
  ownStep:
    ${{ kind: 'sacking', lead: 'person', step: 'done', past: true }} was (sacked|dismissed|axed) (by CLUB:from)?
    ${{ kind: 'stay', lead: 'person', step: 'done' }} (remain~|stay~ on?|continue~) (as? ROLE:role|in charge (at|of) CLUB:club) (next season)?
    ${{ ...TAKES_JOB, step: 'bidReceived' }} offered <vacancy>
    ${{ ...TAKES_JOB, step: 'linked', mood: 'denied' }} (distance~ himself from|not interested in) <vacancy>|(dismiss~|play~ down) (CLUB:to links|links (with|to) <vacancy>)
    ${TAKES_JOB} <sharedProgress> with CLUB:to (over|about|to) <becoming>|<sharedProgress> (over|about|to make) <dealWord>* (CLUB:to return|return to CLUB:to)
    ${{ ...TAKES_JOB, step: 'leadingRace' }} (emerge~ as)? (strong|clear|firm|early)? (favourite|in pole position|frontrunner|front runner|leading (candidate|contender)|first choice) (for|to) <becoming>|CLUB:to 's? (preferred|leading|top|first choice) (candidate|choice) (for|to) <becoming>
    ${{ ...TAKES_JOB, step: 'shortlisted' }} ((emerge~ as)? (early|strong|serious|surprise|shock)? (candidate|contender)|in (frame|running|
        contention)|on shortlist|(among|NUMBER of) (early|leading|main)? (candidates|contenders|names) (in frame)?|under consideration|being
        considered) (for|to) <becoming>
    ${{ ...TAKES_JOB, step: 'withdrew' }} ((pull~|drop~) out of <race> (for|to)|rule~ himself out of (<race> (for|to))?) <becoming>
    ${{ ...OF_MANAGER, step: 'backed' }} (retain~|has|keep~|given|receive~) full? (support|backing|confidence) (of|from|by) <board>|backed by <board>
    ${{ ...OF_MANAGER, step: 'underPressure' }} under (increasing|growing|mounting|serious|severe) pressure (at CLUB:club)?
    ${{ ...OF_MANAGER, step: 'jobAtRisk' }} (face~ (sack|axe)|on (brink|verge) of (CLUB:club? sack|being sacked)|fighting (for|to save) CLUB:club?
        job) (at CLUB:club)?
  clause:
    ${{ ...OF_MANAGER, step: 'underPressure' }} pressure <aux> (grow~|mount~|build~|increase~) on <who> (at CLUB:club)?|CLUB:club <aux> (consider|considering|review|reviewing) <who> 's? (future|position)|<hisJob> <aux> under (review|scrutiny)|<who> 's position as ROLE:role <aux> becoming? uncertain
    ${{ ...OF_MANAGER, step: 'backed' }} <board> <aux> ((plan|intend|set)? to|will)? ((stand~|stick~) (by|with)|back|backs|(keep~|retain~) faith (in|
        with)) <who>|<hisJob> <aux> safe
    ${{ ...OF_MANAGER, step: 'jobAtRisk' }} <hisJob> <aux> (under serious? threat|at risk|on line|in
        jeopardy)
  fragment: <who> (replaces|succeeds|will (replace|succeed)) PERSON:predecessor
`;
