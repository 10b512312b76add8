import { MONTHS } from '../kinds';
import { each, rules } from '../parser/rules';
import { UNSAID } from './sides';

const GOSSIP = { gossip: true, hedged: true } as const;
const RELAYED = { hedged: true, relayed: true } as const;

/** What every subject shares: who acts, how certain it is, and who says so. */
export const common = rules`
  statement:
    <report>* <clause> <source>*
    <fragment> <source>*
    <source> <source>*
  # The other files add to clubPart what a club does, and to ownPart what a person does or undergoes.
  clause:
    <clubs> <clubPart>
    <subject> <ownPart>
  # A label before the news, such as "Jo Bloggs transfer news:" or "EXCL |".
  opening:
    <label> (,? <label>)* (:|-|!|,|.) <teller>?
    <label>* <subjectLabel> <label>* (:|-) (<label> (:|-))?
    <teller>
    more on (<subjectLabel>|<label>|and|this|that)* deal? revealed? (.|:)
    ${GOSSIP} (plus|(mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays)? top stories include) :|(latest|headlines) (from CLUB? (papers|
        newspapers)|transfer news and headlines) (as|with|:)
  label:
    exc|excl|exclusive|breaking|news|new|latest|update|confirmed|story|done deal|understand|more|plan|talk|ft|full time|result
    transfer|transfers|football|injury|contract|ROLE|sources|YEAR|SEASON|deadline day|future|roundup|round up|sacked|exit
    ${RELAYED} report|reports
    ${{ official: true }} official
    ${{ hereWeGo: true }} here we go confirmed?
    ${GOSSIP} gossip|(paper|papers) talk|papers|rumours
  subjectLabel:
    PERSON:topic ((to|and) CLUB)?
    CLUB:topicClub
    CLUB (v|vs) CLUB|COUNTRY
    COMPETITION:competition
  teller:
    excl|exclusive|breaking
    ${{ hedged: true }} understand
  report:
    (CLUB <aux> (dealt|handed|given|suffer~|receive~|hit by) <news>|<news> for CLUB) (as|after|with (news that)?)
    ${{ official: true }} (CLUB:announcer|we) <aux> can? <pleased>? (confirm~|announce~|reveal~|say~) that?
    PERSON:speaker <aux> (confirm~|reveal~|announce~) that?
    ${{ asserted: true }} PERSON:speaker (<aux> (say~|insist~|admit~) that?|: ")
    ${{ hedged: true }} (OUTLET news? (understands|has been told|reports)|sources say|it is understood) that?|according to (OUTLET|reports) ,?
    (meanwhile|told|elsewhere|separately|in addition|last week) ,?|scans (confirm~|reveal~) that?|COUNTRY (outlet|newspaper)
  news: (major|big|fresh|new|another|double|injury)* (blow|boost|setback|scare)
  pleased: (delighted|pleased|thrilled|excited|proud|happy) to
  source:
    ${{ hereWeGo: true }} (,|-|!)? here we go
    (,|-|and)? (done deal|all done|(exclusive? story|plan)? confirmed|no changes|no doubts|decision made|never in doubt)|"
    ,? (as OUTLET (and? OUTLET)* (reports|report|reported|called|revealed)|(via|per|with|after|post)? OUTLET (and? OUTLET)*)
    ${{ hedged: true }} ,? (OUTLET news? (understands|has been told)|sources (tell|have told|say) OUTLET?|according to OUTLET|it has been confirmed
        to OUTLET news?)
    ${RELAYED} (-|:|,) (report|reports|sources) .?|,? (according to (COUNTRY? reports|reports in COUNTRY)|reportedly)
    ${GOSSIP} -? (paper|papers) talk (and football transfer? gossip)?|- gossip
    ${{ official: true }} , (CLUB:announcer|club) (have|has)? (confirm~|announce~)
    , (PERSON:speaker has? (confirm~|reveal~)|(confirms|reveals) PERSON:speaker)
    ${{ asserted: true }} , (PERSON:speaker (says|has said)|says PERSON:speaker)|- PERSON:speaker .
  clubs:
    CLUB:club ((, CLUB:otherClubs)* ,? and CLUB:otherClubs)? all?
    CLUB:club (board|bosses|chiefs|officials|hierarchy)
    they|we|((north|west|south|east)? london|COMPETITION|COUNTRY)? club
  otherClubs: CLUB:rivals ((, CLUB:rivals)* ,? and CLUB:rivals)?
  who:
    PERSON:person
    ROLE:person
  # "Leeds target X" and "Leeds-bound X" are just X.
  people:
    ${{ person: UNSAID }} CLUB:home transfer? target (and ROLE)?
    <who>
    PERSON:person (, PERSON:otherPeople)* and PERSON:otherPeople
    (CLUB:home (and CLUB)? (transfer? target|linked|bound)|(long term|top|priority|main|summer|january) target) PERSON:person
  subject:
    ((CLUB:home 's?)? (new|next|january|summer) signing)? <people> ,?
    (congratulations|good luck) to PERSON:person ,? who
  aux:
    (is|are|remain|remains|keep|keeps|continue~ to)?
    ${{ perfect: true }} (has|have) since? been?
  mood:
    <aux> <hedge>? (<wrapper> be?)?
    's (<wrapper> be?)?
  hedge:
    ${RELAYED} (reportedly|apparently) <aux>
    ${{ hedged: true }} (understood|believed|said|thought|reported|rumoured|appear~|seem~) to (be|have been?)?|(look|looks) to have|(believe|feel)
        they are
  wrapper:
    ${{ mood: 'set' }} will|to|(all? set|on track|poised|due|about|going|scheduled|primed|on course) (to|for)
    ${{ mood: 'expected' }} (expected|likely|(look|looks) (set|likely)|tipped|expect|expects|expecting|in line) to|will likely|((look|looks) set|in line) for
    ${{ mood: 'close' }} (close|closer|(move~|edge~|get~|inch~) (close|closer)) to|on (verge|brink|cusp) of|near~ to?|close~ in? on|in process of|
        finalising|finalizing|(NUMBER? step|hours|days) away? from|(edge~|inch~|move~) towards
    ${{ mood: 'could' }} feared to|(could|may|might) (be (set|forced) (to|for)|(try|look) to)?
    ${{ mood: 'preparing' }} (ready|prepare|prepares|preparing|gear~ up) (to|for)|prepare|prepares|preparing|readying|line~ up
    ${{ mood: 'planning' }} (plan|plans|planning|intend|intends) to?
    ${{ mood: 'trying' }} (looking|look|looks|trying|pushing|push|pushes|working|work|aiming|aim|seeking|attempting|racing|intent|advancing|advance|
        progressing|insist~|focused) (to|for|on)|seek|seeks|seeking|plot|plots|plotting|(will|(set|expected|ready|going) to) (try|attempt|push|look)
        (to|for)|(make~ push|moving|battling|fighting) to|(step~ up|intensify~|accelerate~|continue~|rekindle~|renew~) (efforts|attempts|bid|push|plans) to
    ${{ mood: 'considering' }} will? (consider|explore)|considers|considering|weigh~ up?|explores|exploring|mull~ over?|ponder~|(discuss~|explore~|consider~)
        (possibility of|idea of|options to)
    ${{ mood: 'wanting' }} (want|wants|hope|hopes|hoping|keen|eager|determined|desperate|would (like|love)) to|hopeful (of|that? they (will|can))|
        (indicate~|express~|signal~|state~) (desire|wish) to|(make~ it? clear) ROLE (wants|would like) to
    ${{ mood: 'willing' }} (would be)? (willing|prepared|open|happy) to|only? open~ (door|doors) to|would (welcome|consider)
    ${{ mood: 'confident' }} growing? (confident|optimistic) (of|to|about|over|that? they (will|can))|(feel|believe) they can
    ${{ mood: 'decided' }} (decide~|choose~|opt~|make~ decision|(declare~|announce~) (intention|decision)) to
    ${{ mood: 'not' }} ((do|does|did)? not|never|no longer) been?
    ${{ mood: 'notYet' }} not yet been?|yet to
    ${{ mood: 'willNot' }} will not|not going to|(decide~|opt~) (not to|against)
    ${{ mood: 'unlikely' }} (unlikely|not (expected|likely)) to
    ${{ mood: 'noPlan' }} (do|does)? not (plan|planning|intend|looking) to|no current? (plan|plans|intention) (to|of) (trying to)?|rule~ out|not
        (planning|plotting|preparing)
    ${{ mood: 'notTrying' }} not (working|advancing|pushing|trying) (on|to|for)|not (considering|exploring|pursuing)
    ${{ mood: 'unwilling' }} ((do|does) not want|reluctant|unwilling|not (willing|prepared|keen|open)|refuse~|no (desire|wish)) to
  seasonEnd: end of (this|current|SEASON)? COMPETITION? (season|campaign)
  point:
    ${{ until: 'lateSeason' }} towards <seasonEnd>|(closing|final) (weeks|stages) of season
    ${each('until', MONTHS)}
    ${{ until: 'summer' }} summer
    ${{ until: 'seasonEnd' }} <seasonEnd>
    ${{ until: 'internationalBreak' }} after (september|october|november|march|next|this month 's)? international break
    ${{ until: 'newYear' }} new year
  partOfMonth:
    ${{ untilPart: 'early' }} early|start of
    ${{ untilPart: 'mid' }} mid|middle of
    ${{ untilPart: 'late' }} late|end of
  date:
    (NUMBER|<partOfMonth>)? <point> NUMBER? (of? YEAR:untilYear)?
    YEAR:untilYear
  until:
    (until|till) <date>|(through|to) (<point> of?)? YEAR:untilYear
    ${{ until: 'seasonEnd' }} for (rest|remainder) of (this|SEASON)? (season|campaign)
  unit:
    ${{ unit: 'day' }} day|days
    ${{ unit: 'week' }} week|weeks
    ${{ unit: 'month' }} month|months
    ${{ unit: 'year' }} year|years
    ${{ unit: 'season' }} seasons
    ${{ unit: 'match' }} game|games|match|matches
  bound:
    ${{ bound: 'upTo' }} up to
    ${{ bound: 'about' }} about|around|almost|nearly
    ${{ bound: 'atLeast' }} at least|minimum of
    ${{ bound: 'over' }} more than|over
    ${{ bound: 'under' }} less than|under
    ${{ bound: 'further' }} another|further|extra|additional
  count:
    <bound>? (next|only|first)? NUMBER:count (COMPETITION|league|more)? <unit>
    ${{ count: 2, bound: 'about' }} couple of <unit>
    ${{ count: 1, unit: 'month' }} <bound>? month
    ${{ count: 10, unit: 'year' }} <bound>? decade
    ${{ count: 1, bound: 'further' }} (another|extra|further) <unit>
    (between|about|around|next)? (NUMBER:count (to|and|or) NUMBER:countTo|PAIR:range) <unit>
  nth:
    ORDINAL:nth
    ${{ nth: 1 }} top
    ${{ nth: 2 }} second
    ${{ nth: 3 }} third
    ${{ nth: 4 }} fourth
    ${{ nth: 5 }} fifth
    ${{ nth: 6 }} sixth
    ${{ nth: 7 }} seventh
`;
