import { BODY_PARTS } from '../kinds';
import { each, rules } from '../parser/rules';

const ABSENT = { kind: 'absence', lead: 'person' } as const;

/** Injuries, returns, bans and being left out. */
export const absences = rules`
  part:
    ${{ part: 'knee ligament' }} mcl|(medial collateral?|cruciate) ligament|knee ligaments
    ${{ part: 'ankle ligament' }} ankle ligaments
    ${each('part', BODY_PARTS)}
    ${{ part: 'groin' }} adductor
    ${{ part: 'thigh' }} quad|quadriceps
    ${{ part: 'rib' }} ribs
    ${{ part: 'muscle' }} muscular
    ${{ part: 'achilles' }} achilles tendon
    ${{ part: 'acl' }} anterior cruciate ligament (\( acl \))? knee?
  harmWord:
    serious|lower|minor|slight|partial|fresh|new|another|persistent|left|right|long term|significant|small|recurring|recent|severe|major|bad|latest|ongoing
    ${{ suspected: true }} suspected
  harm: <harmWord>* <ailment> (in (left|right)? knee)?
  ailment:
    ${{ harm: 'injury' }} <part>? (injury|injuries|strain)|<part> muscle? (injury|problem|problems|issue|issues|damage|complaint|sprain|knock)|
        <part> wound|(sprained|twisted|pulled) <part>|(injury|tear|damage) (to|of|in) <part>
    ${{ harm: 'discomfort' }} <part> (tightness|discomfort|soreness|pain)|(tight|sore) <part>
    ${{ harm: 'illness' }} illness|virus|sickness
    ${{ harm: 'fracture' }} (broken|fractured) (left|right)? <part>|<part> stress? fracture|stress? fracture (in|of|to) <part>
    ${{ harm: 'tear' }} (torn|ruptured) <part> muscle? injury?|<part> (tear|rupture)
    ${{ harm: 'concussion' }} concussion
    ${{ harm: 'knock' }} knock
  getHurt:
    (suffer~|sustain~|pick~ up|diagnosed with|has|battling|nursing|struggling with) <harm>
    ${{ harm: 'injury' }} (injure~|hurt~|damage~|sprain~|twist~|strain~) <harmWord>* <part>
    ${{ harm: 'fracture' }} (break~|fracture~) <harmWord>* <part>
    ${{ harm: 'tear' }} (tear~|rupture~) <harmWord>* <part> (in (left|right)? knee)?
  surgery: (successful|minor)* <part>? (surgery|operation|surgical procedure) (on (<harm>|<harmWord>* <part>))?
  span:
    <count>
    ${{ spell: 'weeks' }} next? (several|few|many|number of)? weeks
    ${{ spell: 'months' }} (several|few|number of)? months
    ${{ spell: 'long' }} (extended|lengthy|long|significant|prolonged) (period|spell|time)? (of time)?
    ${{ spell: 'some' }} (further|another|short)? (spell|period)|while|some time
  game: game|match|clash|trip|visit|fixture|tie|derby|opener|meeting|showdown|test|encounter
  fixture:
    (<leg> of)? ((CLUB|club|COUNTRY) 's?)? (home|away|upcoming|next|pre season)* COMPETITION? (<round> <leg>? <game>?|<leg>? <game>|<leg>|(north london|merseyside|manchester) derby|
        friendly) (against|with|at|to face?|of|v|vs) (CLUB:opponent|COUNTRY:country)|CLUB:opponent (<game>|and CLUB (games|matches))
    (CLUB 's?)? COMPETITION:competition? <round>
    ${{ missing: 'internationals' }} COUNTRY 's? upcoming? COMPETITION? (squad|duty|camp|games|matches|friendlies|qualifiers) ((against|with) COUNTRY
        (and COUNTRY)?)?|international duty
  missed:
    ((CLUB|club) 's?)? <span> (of (season|action))?
    ${{ missing: 'seasonStart' }} start of (next|new) (season|campaign)
    <fixture>
    COUNTRY? 's? (this summer 's)? COMPETITION:competition (YEAR|campaign|finals)?
    ${{ missing: 'restOfTournament' }} (rest|remainder) of COUNTRY? 's? COMPETITION:competition campaign?
    ${{ spell: 'season' }} ((rest|remainder) of|whole|entire)? (CLUB 's?|this)? COMPETITION? (season|campaign) (and (this summer 's)? COMPETITION)?
  occasion:
    <hurtIn>
    in (accident at home|home accident|warm up)|on debut|last (week|weekend)|in COUNTRY (win|draw|defeat|loss)|(against|at) (CLUB|COUNTRY|COMPETITION|
        GROUND)
  absenceDetail:
    (with|due to|because of|through|after|following) <harm>
    <count>? (after|following) ((undergoing|having)? <surgery>|<harm>)|for first time since <harm>
    (for|of) <missed>|for CLUB:forClub
    <until>|until at least <date>|next month
    ((that|which)? ROLE? (suffered|sustained|picked up))? <occasion>|injured|ROLE (suffered|sustained|picked up)
  comeback: (in|within) <span>|before <seasonEnd>|(against|to face) CLUB:opponent|(for|in) <fixture>
  tournament: 's COUNTRY? COMPETITION:competition (dream|hopes|place)?
  fitness:
    ${{ step: 'out' }} <tournament> <aux> (over|ended)
    ${{ step: 'injured' }} <getHurt>|was? injured|(leave~ CLUB? training camp?|was? taken to hospital) with <harm>
    ${{ step: 'out' }} ruled? out (of action)? <span>?|out (of action)? <span>?|sidelined <span>?|absent|unavailable|(miss~|sit~ out) <missed>|
        missing for <span>|<span> (out|on sidelines|absence|lay off|layoff)
    ${{ step: 'withdrawn' }} return~ (to CLUB:club|home) from COUNTRY:country (duty|camp) with <harm>|(forced to)? (withdraw~|withdrawn|pull~ out|leave~|released|sent home) (from|of)? COUNTRY:country 's? COMPETITION?
        (squad|duty|camp|training camp)
    ${{ step: 'doubtful' }} (in|emerge~ as)? (serious|major|big|injury|fitness|COUNTRY|COMPETITION:competition)* (doubt|doubtful) (to (face|play) CLUB:opponent)?|face~ race (against time)? to be fit|<tournament> <aux> (in (doubt|jeopardy)|at risk)
    ${{ step: 'scare' }} (spark~|suffer~|give~ CLUB|hand~ CLUB)? fresh? <part>? injury (scare|concern|worry) (for CLUB)?
    ${{ step: 'surgery' }} (undergo~|have|has|had)? <surgery>
    ${{ step: 'training' }} (back (in|to)|return~ to|resume~) (CLUB:club|full|team|group|first team)* training (with CLUB:club)?
    ${{ step: 'back' }} (return~|back|make~ (return|comeback)) from <harm>|(make~)? injury (return|comeback)|(return~|back) to (action|fitness)
    ${{ step: 'fit' }} (passed|declared) fit|(passed|declared)? (fit|available) (to (play|start|return)|(to (face|play|start against)|against)
        CLUB:opponent|for <fixture>)
    ${{ step: 'forcedOff' }} (limp~|hobble~) off|was? ((forced|stretchered|carried) off|taken off injured|taken off on stretcher)|(go~|went|come~)
        off injured
    ${{ step: 'scan' }} (have|undergo)? further? (scan|scans) (on <harm>)?
    ${{ step: 'setback' }} (suffer~|has|hit by|dealt) (fresh|new|another)? <part>? injury? setback (in (recovery|return) (from <harm>)?)?
    ${{ step: 'missedTraining' }} (miss~|absent from) CLUB:club? (pre season)? training
    ${{ step: 'surgery', mood: 'needed' }} (need|needs|require|requires) <surgery>
    ${{ step: 'surgery', mood: 'could' }} (may|might|could) (need|require) <surgery>|face~ <surgery>
    ${{ step: 'out', mood: 'expected' }} face~ <span> (out|on sidelines|absence|lay off|layoff)
    ${{ step: 'injured', suspected: true }} (feared to|may|might) have <getHurt>
    ${{ step: 'back', mood: 'close' }} (close to|near~) (return|comeback|fitness) (from <harm>)?
    ${{ step: 'fit', mood: 'could' }} in contention (to (face|play) CLUB:opponent|for <fixture>)
    ${{ step: 'out', mood: 'set' }} not (recovered from <harm>|ready to return)|(will not (play|feature|be (fit|available|involved))|not (fit|available)) ((against|to face) CLUB:opponent|(for|in)
        <missed>)|will not (be back|return|play) <until>
    ${{ step: 'out', spell: 'season', mood: 'set' }} will (not play|play no further part) this season
    ${{ step: 'out', spell: 'season', mood: 'expected' }} (unlikely|not expected) to play this season
    ${{ step: 'out', mood: 'expected' }} (unlikely|not expected) to ((play|feature) (against CLUB:opponent|in <fixture>)|face CLUB:opponent)
    ${{ step: 'out', spell: 'season' }} 's season <aux> (over|ended) (by <harm>)?|suffer~ season ending <harm>
  ban:
    <count> <body>? (ban|suspension)
    ${{ touchline: true }} <count> touchline ban
  squad: (CLUB:club 's?)? (matchday|travelling|COMPETITION:competition)? squad (for CLUB:club)? ((to (face|play)|against) CLUB:opponent|for
        <fixture>)?
  ownPart:
    ${ABSENT} <mood> <fitness> <absenceDetail>*
    ${{ ...ABSENT, step: 'back' }} <aux> <wrapper> ((be back|return|feature) (for CLUB:club)? <comeback>|(make CLUB:club?|CLUB:club) (return|comeback) <comeback>?) <absenceDetail>*
    ${{ ...ABSENT, step: 'banned', mood: 'could' }} <aux> face~ <ban> <sanctionDetail>*
    ${{ ...ABSENT, step: 'banned' }} <mood> ((handed|given|hit with|receive~|get~|serve) <ban>|(banned|suspended) <authority>? for <count>)
        <sanctionDetail>*
    ${{ ...ABSENT, step: 'suspended' }} (is|will be)? (suspended|banned) for <fixture>
    ${{ ...ABSENT, step: 'sentOff' }} (<aux>|was) (sent off|shown straight? red card) (against CLUB:opponent)?
    ${{ ...ABSENT, step: 'leftOut' }} (<mood> (left out of|(omitted|dropped|axed) from)|<aux> not (in|part of)) <squad> ((due to|with) <harm>)?|<aux>
        not on bench (for CLUB:club)? (against CLUB:opponent)? (due to <harm>)?
    ${{ ...ABSENT, step: 'leftOut', mood: 'set' }} will (not be (part of|in)|be out of) <squad>
    ${{ ...ABSENT, step: 'leftOut', mood: 'expected' }} <aux> unlikely to be included? in <squad>
  sidelines: rule~ (out <who>|<who> out)|keep~ <who> out|sideline~ <who>
  clause:
    ${{ ...ABSENT, step: 'injured', suspected: true }} (PERSON:speaker|CLUB) (fear|fears) <harm> for <who>
    ${{ ...ABSENT, step: 'out', mood: 'expected' }} CLUB <aux> face~ <span> without <who> <absenceDetail>*
    ${{ ...ABSENT, step: 'out' }} (<harm> <mood>|PERSON:speaker <aux>) <sidelines> <absenceDetail>*
    ${{ ...ABSENT, step: 'injured' }} (PERSON:speaker|CLUB) <aux> ((confirm~|reveal~|to? assess~|concerned (by|about)|(wait~ to (discover|learn)|await~) extent of) <who> 's? <harm>|confirm~ <harm> (for|to) <who>|(suffer~|dealt|handed|hit by) (major|big|
        fresh)? <who> <harm> (blow|setback)) <absenceDetail>*
    ${{ ...ABSENT, mood: 'expected' }} (PERSON:speaker|CLUB) (expect|expects) <who> to be? <fitness> <absenceDetail>*
    ${{ ...ABSENT, mood: 'could' }} (PERSON:speaker|CLUB)? <aux> (hope|hopes|hopeful|optimistic|fear|fears) that? <who> (will|can|could|may) be?
        <fitness> <absenceDetail>*
    ${{ ...ABSENT, suspected: true }} (PERSON:speaker|CLUB) (fear|fears) that? <who> <aux> <fitness> <absenceDetail>*
    ${{ ...ABSENT, step: 'out' }} CLUB <aux> lose~ <who> (to <harm>|for <missed>) <absenceDetail>*
    ${{ ...ABSENT, step: 'out' }} CLUB <aux> <wrapper>? be? without <people> <absenceDetail>*
    ${{ ...ABSENT, step: 'leftOut' }} CLUB:club <mood> (leave~ <who> out of|(omit~|drop~) <who> from) <squad>
`;
