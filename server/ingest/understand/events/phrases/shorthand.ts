import { rules } from '../parser/rules';
import { BUYS, DEALS, MOVES, WITH_PLAYER } from './sides';

/** A deal or a step as the subject, as reporters write: "X to Leeds, here we go", "Medical booked". */
export const shorthand = rules`
  namedDeal:
    ${MOVES} <who> 's? (<move>|<dealWord>* deal)? <term>* to <newClub> <term>*|<who> 's? CLUB:to? <move>
    ${MOVES} <who> and CLUB:to|CLUB:to and <who>|(<move>|<deal>) for <who> to join? CLUB:to
    ${BUYS} CLUB:club 's? (<dealWord>* <who> (move|transfer|deal)|((<move>|<deal>|attempt) (for|to sign)|(pursuit|signing) of) <who>)
  parties:
    ${DEALS} (between|with) CLUB:club and CLUB:partner (for|over|about) <who>|for <who> (between|with) CLUB:club and CLUB:partner
    ${MOVES} for <who> (to (join? CLUB:to|be (announced|unveiled) as ROLE:role)|(at|with) CLUB:to|as ROLE:role)|for <who> <move> to CLUB:to
    ${WITH_PLAYER} between (CLUB:club and <who>|<who> and CLUB:club)
  fate:
    ${{ step: 'collapsed' }} off|collapse~|fall~ through|break~ down|called off|cancelled
    ${{ step: 'inDoubt' }} in (doubt|jeopardy)|at risk
    ${{ step: 'stalled' }} stall~|on hold
    ${{ step: 'agreed' }} (signed and|done and)? sealed|agreed|done|in place
    ${{ step: 'done', mood: 'close' }} imminent|almost (done|there)|at final stages|close (to completion)?|(edge~|getting)? closer
  # A step with its parties left unsaid.
  state:
    ${{ step: 'medical', mood: 'set' }} (travel and)? <medical> (and (contract? signing|formal steps))? <aux> ((booked|scheduled|planned|set) for?|to
        follow|next|(will|to) take place)?
    ${{ step: 'medical', mood: 'planning' }} (travel and)? <medical> <aux> being planned
    ${{ step: 'medical', mood: 'expected' }} <medical> <aux> (expected|likely|pending)
    ${{ step: 'medical', mood: 'not' }} no <medical> <aux> (booked|scheduled|planned)?
    ${{ step: 'medicalUnderWay' }} <medical> <aux> <underWay>
    ${{ step: 'medicalPassed' }} <medical> <aux> (completed|passed|done)
    ${{ step: 'personalTerms' }} personal terms <aux> (agreed|in place|done)|<agreement> (reached|done|in place)? (on personal terms|with <who> (side|
        camp)?|on ROLE side)
    ${{ step: 'agreed' }} <agreement> <aux> (reached|in place|agreed|sealed|done|signed)? right?|all agreed
    ${{ step: 'papersSigned' }} <papers> <aux> (signed|approved|completed)
    ${{ step: 'talks' }} <talks> (between clubs|<across>)? <aux> <underWay>|deal on
    ${{ step: 'advancedTalks' }} (<talks>|deal) <aux> (advanced|advancing well?|(at|in) (advanced|final) (stage|stages))|advanced <talks> <underWay>?
    ${{ step: 'bid' }} <bid> <aux> (made|sent|submitted)|(proposal|bid|offer) (worth|of)? MONEY:fee <addOns>?
    (deal|move|transfer|<talks>) <mood> <fate>
    (<bid>|which|it) (<aux>|was) <answered>
    ${{ step: 'personalTerms', mood: 'notYet' }} personal terms <aux> (not yet? been?|yet to be) agreed
    ${{ mood: 'not', step: 'agreed' }} no (agreement|deal) <aux> (reached|agreed|in place|on fee)?|nothing <aux> (agreed|done|signed)
    ${{ mood: 'not', step: 'talks' }} no <talks> <underWay>?
    ${{ mood: 'not', step: 'contact' }} no (formal|active)? (contact|contacts|approach) (made|<underWay>)?
    ${{ mood: 'not', step: 'bid' }} no <bid> <aux> (made|sent|submitted|received)?
  underWay: ongoing|underway|under way|taking place|continue|continuing|progressing well?|started|opened|begun
  stateDetail:
    <term>
    yet|between (NUMBER? clubs|all? parties)|in (morning|afternoon|COUNTRY|manchester|london)|for ROLE:person|on ROLE side
  fragment:
    ${{ step: 'notForSale' }} CLUB:from (insist~|say~) (<who> is)? <unsold>
    <state> <stateDetail>*
    <who> <mood> <medicalAct> <stateDetail>*
    ${{ step: 'personalTerms' }} <who> <mood> agree~ personal terms <stateDetail>*
    ${{ step: 'bidRejected' }} CLUB:from <aux> <turnDown> (<bid>|it)
  clause:
    <namedDeal> ,? <mood> <fate> <term>*
    <namedDeal> (,|-|:) <state> <stateDetail>*
    <state> yet? <parties> <stateDetail>*
    ${{ step: 'agreed', hereWeGo: true }} <namedDeal> (,|-|:)? ((confirmed|deal done|agreed|all done) and)? here we go
    ${{ step: 'agreed' }} <namedDeal> (,|-|:) done deal|done deal (:|-|!) <namedDeal>
    ${{ step: 'done' }} <namedDeal> ,? <mood> (happen|completed|finalised|confirmed|announced)
    ${{ ...MOVES, step: 'done' }} <who> , ROLE:role <term> <term>*
    ${{ step: 'done', mood: 'set' }} (all set|<papers> <aux> being (signed|checked|exchanged|prepared) right?) <parties> <term>*
`;
