import { rules } from '../parser/rules';

const DONE = { step: 'done' } as const;

/**
 * The steps that any deal passes through, crossed with what it is for. The files for moves, contracts and
 * managers add what a club aims at (`aim`) or does (`act`), and the same for a person (`wish`, `ownAct`).
 */
export const deals = rules`
  clubPart:
    ${{ step: 'talks' }} <aux> <wrapper> <talks> <about> <aim> <term>*
    <mood> <clubStep> <term>*
    ${DONE} <aux> <hedge>? <wrapper> <aim> <term>*
    ${{ mood: 'denied' }} <aux> <denial> (<progress> <about>? <aim>|<pursuit> <wanted>) <term>*
    ${{ step: 'done', mood: 'denied' }} <aux> <denial> <aim> <term>*
  clubStep:
    <progress> <about>? <aim>
    ${DONE} <act>|(get|make) <aim> (done|over line|sealed|happen)
    ${{ step: 'agreed' }} get <aim> agreed
    ${{ step: 'missedOut' }} fail~ to <aim>
  ownPart:
    <telling>? <mood> <ownStep> <term>*
    ${{ step: 'done', lead: 'person' }} <telling>? <aux> <hedge>? <wrapper> <wish> <term>*
    ${{ step: 'done', mood: 'denied', lead: 'person' }} <aux> <denial> <wish> <term>*
  telling: <aux> (tell~|inform~) (club|CLUB:from) that? ROLE
  ownStep:
    ${{ lead: 'person' }} <ownProgress> <about>? <wish>
    ${{ step: 'done', lead: 'person' }} <ownAct>
  about: to|of|in|on|over|about|for|regarding
  denial: (deny~|dismiss~|play~ down) (reports|rumours|claims) (of|about)|deny~
  across: with (CLUB:partner|ROLE side?)
  talks: <talksWord>* (talks|talk|negotiations|discussions)
  talksWord:
    ${{ qualifier: 'formal' }} formal|official
    positive|active|fresh|further|new|initial|early|preliminary|exploratory|ongoing|transfer|club to club|round of|serious|face to face
  inTalks: in|confirm~|open~|reopen~|begin~|start~|enter~|resume~|continue~|holding|hold|holds|locked in|have|(engaged|involved|progressing) in|
        initiate~|step~ up|accelerate~|intensify~
  agreement: <agreementWord>* agreement <inPrinciple>?
  agreementWord:
    full|total|complete|club to club
    ${{ agreement: 'verbal' }} verbal|verbally
    ${{ agreement: 'advance' }} pre
  inPrinciple: ${{ agreement: 'inPrinciple' }} in principle
  interest: (show~|shown|express~|register~|retain~|maintain~|hold~|have|has|renew~|rekindle~|revive~|reignite~|step~ up|accelerate~|intensify~|
        confirm~|credited with)? (strong|serious|firm|initial|long standing|renewed|growing)? interest
  race: (transfer|NUMBER way)? (race|battle|chase|hunt|running)
  # Steps that a club or a person can take.
  sharedProgress:
    ${{ step: 'talks' }} (<inTalks> <talks>|negotiating|negotiate) <across>? (to (discuss|explore))?|(speak~|talking) (to|with) CLUB:partner
    ${{ step: 'talksHeld' }} ((held|had) (<talks>|meeting|meetings) <across>?|meet~ with? CLUB:partner) (to (discuss|negotiate))?
    ${{ step: 'advancedTalks' }} ((in|at) (advanced|final) (stages of)?|advance~ in|make~ (progress|breakthrough) (in|with)) <talks> <across>?|
        advancing to final stages
    ${{ step: 'agreed' }} (<agreementWord>? agree~ (terms|every detail|<agreementWord>)? <inPrinciple>?|(reach~|strike~)? <agreement> (in place)?) <across>?
    ${DONE} complete~|seal~|finalise~|finalize~|wrap~ up|conclude~|secure~|clinch~
    ${{ step: 'interest' }} interested|keen|<interest>
    ${{ step: 'linked' }} being? linked (with|to)
    ${{ step: 'contact' }} ((in|have|had) (active|initial|fresh|new|regular|close|club to club)* (contact|contacts)|(get~)? in touch) <across>?
    ${{ step: 'interest', mood: 'not' }} no interest
  progress:
    <sharedProgress>
    <raceStep>
    ${{ step: 'agreed' }} agree~ on? all? (details|terms) (of|for)|break~|smash~|strike~|reach~|tie~ up|(seal~|close~) <agreement> <across>?
    ${{ step: 'target' }} eye|eyes|eyeing|target|targets|targeting|chase|chasing|pursue|pursues|pursuing|accelerate~|step~ up|reignite~|rekindle~|
        revive~|intensify~|(make~|launch~|renew~) (fresh|new|late|final|another)? (attempt|push)|proceed~ with|begin|begins
    ${{ step: 'papersSigned' }} (sign~|approve~|complete~) <papers>
    ${{ step: 'talks' }} (discuss|discussing) <across>?
    ${{ step: 'withdrew' }} (pull~ plug on|call~ off|cancel~|(back~|pull~) out of|abandon~|scrap~|shelve~) plans?
    ${{ step: 'done', official: true }} confirm~|announce~|(can|<pleased>) (confirm|announce)
    ${{ step: 'done', mood: 'wanting' }} want|wants
  papers: all? (documents|paperwork|contracts)
  # Steps that only a suitor takes.
  raceStep:
    ${{ step: 'contact' }} (make~|renew~|reopen~|establish~|initiate~|start~|open~|activate~) (initial|fresh|formal|official|new|shock|club to club)*
        (contact|contacts|approach) ((with|to) CLUB:partner)?|(approach~|contact~|reach~ out to|sound~ out|call~) CLUB:partner
    ${{ step: 'enquiry' }} make~ (initial|fresh|formal)? (enquiry|enquiries|inquiry) ((with|to) CLUB:partner)?|enquire~|inquire~|(ask~|call~)
        CLUB:partner? (about|for (information|deal conditions)|to be kept? informed)
    ${{ step: 'joinedRace' }} (join~|enter~) (<otherClubs> in)? <race> (with <otherClubs>)?
    ${{ step: 'inRace' }} (back|locked)? in (<race>|competition|mix|frame) (with <otherClubs>)?|go~ head to head (with <otherClubs>)?|(rival~|battle~|face~ battle with|fight~|compete~ with|vying with) (<otherClubs>|(city|european|COMPETITION) (rivals|sides|clubs)) (in <race>)?|battle~|competing|fight|tussle|
        vie|vying|face~ ((major|strong)? competition (from <otherClubs>)?|<otherClubs> in <race>)
    ${{ step: 'leadingRace' }} (lead|leads|leading) (<otherClubs> in)? (<race>|way)|(emerge~ as)? (clear|firm|early)? (favourites|favorites|
        frontrunners|front runners) (in <race>)?|in (pole position|driving seat) (in <race>)?|(move~)? ahead (of <otherClubs>)? in <race>
    ${{ step: 'withdrew' }} ((pull~|drop~|bow~)? out of|withdraw~ from|walk~ away from) (<race>|<talks>)|withdraw~ from|walk~ away from|(end~|drop~|
        abandon~) (interest|pursuit|chase)|give~ up on
    ${{ step: 'cooled' }} cool~ interest
  ownProgress:
    <sharedProgress>
    ${{ step: 'refused' }} (reject~|turn~ down|snub~|decline~|refuse~) chance?
    ${{ step: 'requested' }} (ask~|request~) club?
    ${{ step: 'done', mood: 'wanting' }} want|wants|favour|favours|would? prefer|prefers|eye|eyes|eyeing|targets|dream~ of
`;
