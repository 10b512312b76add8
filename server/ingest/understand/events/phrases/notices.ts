import { rules } from '../parser/rules';

const NOTICE = { kind: 'notice' } as const;

/** Charges and fines, national squads, awards, and where a season leaves a club. A charge is never a verdict. */
export const notices = rules`
  body:
    ${{ body: 'fa' }} fa|football association
    ${{ body: 'uefa' }} uefa
    ${{ body: 'referees' }} pgmol|pgmo
  authority:
    (by|from) <body>
    ${{ body: 'league' }} (by|from) COMPETITION:competition
  breach: (breaching|breaking|breach of|breaches of) (fa|uefa|european)? 's?
  offence:
    ${{ offence: 'misconduct' }} misconduct|acting in improper manner|improper conduct
    ${{ offence: 'violence' }} violent conduct
    ${{ offence: 'betting' }} <breach> (betting|gambling) rules|(betting|gambling) (breaches|offences)
    ${{ offence: 'finance' }} <breach> (financial|spending|psr|squad cost) rules|(financial|psr) breaches
    ${{ offence: 'agents' }} <breach> agent (rules|regulations)
    ${{ offence: 'control' }} failing to control players
  sanctionDetail:
    <authority>
    (for|with|over|after) (alleged|allegedly)? <offence>
    and (MONEY:fine fine|fined MONEY:fine)
  sanction:
    ${{ step: 'charged' }} (charged <sanctionDetail>|(handed|hit with) <body> <offence>? charge) <sanctionDetail>*
    ${{ step: 'fined' }} (fined MONEY:fine?|(handed|given|hit with|receive~) MONEY:fine <body>? fine) <sanctionDetail>*
  nation: COUNTRY:country 's?
  callWord:
    ${{ firstTime: true }} first|maiden
    senior|shock|surprise|late|latest|NUMBER ROLE|<nation>
  nationalSquad: (PERSON 's)? <callWord>* COMPETITION:competition? (squad|team) <callDetail>*
  callDetail:
    ${{ firstTime: true }} for first time
    for (upcoming|<point>)? COMPETITION? (qualifiers|friendlies|friendly|games|matches) ((against|with) COUNTRY (and COUNTRY)?)?|by (PERSON|<nation>)
  award: (<point> 's?)? COMPETITION:competition? 's? ROLE:role of <period> award? (for <point>)?
  period:
    ${{ period: 'month' }} month
    ${{ period: 'season' }} season|year
  ownPart: ${NOTICE} <mood> (<sanction>|<ownNotice>)
  ownNotice:
    ${{ step: 'calledUp' }} (receive~|get~|earn~|win~|handed|given) <callWord>* (call up|recall) ((to|for) <nationalSquad>|<callDetail>*)|((called up|
        recalled|added|drafted) (to|into|for)|(named|included) in|called into) <nationalSquad>|(called up|recalled) (by|for) <nation> <callDetail>*
    ${{ step: 'notCalledUp' }} (left out of|(omitted|dropped|axed) from|miss~ out on) <nationalSquad>
    ${{ step: 'award' }} (named|voted|win~) <award>
    ${{ step: 'died' }} (dies|died) (,? (aged|age) NUMBER:count|at (age of)? NUMBER:count)?
  clubPart: ${NOTICE} <mood> (<sanction>|<clubNotice>)
  clubNotice:
    ${{ step: 'deducted' }} ((deducted|docked) NUMBER:count (point|points)|(handed|given|hit with) NUMBER:count point deduction) <sanctionDetail>*
    ${{ step: 'complained' }} (lodge~|make~|submit~|file~) (formal|official)? (complaint (to|with) <body>|<body> complaint)|(complain~ to|contact~|
        raise~ concerns with) <body>
    ${{ step: 'champions' }} (win~|clinch~|lift~|retain~|secure~|seal~) (first|<nth>)? COMPETITION:competition (title|trophy)|(win~|lift~|retain~)
        COMPETITION:competition|crowned COMPETITION:competition champions
    ${{ step: 'relegated' }} relegated (from COMPETITION|to COMPETITION)?
    ${{ step: 'promoted' }} (promoted|(win~|secure~|seal~|clinch~|earn~) promotion) back? to COMPETITION:competition
    ${{ step: 'qualified' }} qualify~ for (next season 's)? COMPETITION:competition|(secure~|seal~|clinch~) COMPETITION:competition (qualification|
        football|place|spot)
  clause:
    ${{ kind: 'notice', step: 'award' }} <award> winner? : <who>
    ${{ kind: 'notice', step: 'calledUp' }} <nation> <aux> (call~ up|recall~) <people> <callDetail>*
    ${{ kind: 'notice', step: 'charged' }} <body> <aux> charge~ (<subject>|<clubs>) <sanctionDetail>*
`;
