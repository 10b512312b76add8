import { by, type Phrases } from '../parser/pattern';

const NOTICE = { kind: 'notice' } as const;

/** Charges and fines, national squads, awards, and where a season leaves a club. A charge is never a verdict. */
export const notices: Phrases = {
  body: by('body', {
    fa: 'fa|football association',
    uefa: 'uefa',
    fifa: 'fifa',
    referees: 'pgmol|pgmo',
  }),
  authority: ['(by|from) <body>', ['(by|from) COMPETITION:competition', { body: 'league' }]],
  breach: ["(breaching|breaking|breach of|breaches of) (fa|uefa|european)? 's?"],
  offence: by('offence', {
    misconduct: 'misconduct|acting in improper manner|improper conduct',
    violence: 'violent conduct',
    betting: '<breach> (betting|gambling) rules|(betting|gambling) (breaches|offences)',
    finance: '<breach> (financial|spending|psr|squad cost) rules|(financial|psr) breaches',
    agents: '<breach> agent (rules|regulations)',
    control: 'failing to control players',
    doping: 'doping',
  }),
  sanctionDetail: [
    '<authority>',
    '(for|with|over|after) (alleged|allegedly)? <offence>',
    'and (MONEY:fine fine|fined MONEY:fine)',
  ],
  sanction: by('step', {
    charged:
      '(charged <sanctionDetail>|(handed|hit with) <body> <offence>? charge) <sanctionDetail>*',
    fined:
      '(fined MONEY:fine?|(handed|given|hit with|receive~) MONEY:fine <body>? fine) <sanctionDetail>*',
  }),
  verdict: by('verdict', {
    redCard: 'straight? red card|sending off',
    ban: '(NUMBER (game|match))? (ban|suspension)',
  }),
  theirVerdict: ["<who> 's? <verdict>"],

  nation: ["COUNTRY:country 's?"],
  callWord: [
    ['first|maiden', { firstTime: true }],
    'senior|shock|surprise|late|latest|NUMBER ROLE|<nation>',
  ],
  nationalSquad: ["(PERSON 's)? <callWord>* COMPETITION:competition? (squad|team) <callDetail>*"],
  callDetail: [
    ['for first time', { firstTime: true }],
    'for (upcoming|<point>)? COMPETITION? (qualifiers|friendlies|friendly|games|matches) ((against|with) COUNTRY (and COUNTRY)?)?|by (PERSON|<nation>)',
  ],
  award: ["(<point> 's?)? COMPETITION:competition? 's? <prize> of <period> award? (for <point>)?"],
  prize: ['ROLE:role', ['goal', { prize: 'goal' }]],
  period: by('period', { month: 'month', season: 'season|year' }),

  ownPart: [['<mood> (<sanction>|<ownNotice>)', NOTICE]],
  ownNotice: by('step', {
    avoidedBan:
      '(avoid~|escape~) (further|additional|extended) fa? (ban|punishment|action|suspension) <authority>?',
    calledUp: `(receive~|get~|earn~|win~|handed|given) <callWord>* (call up|recall) ((to|for) <nationalSquad>|<callDetail>*)|
      ((called up|recalled|added|drafted) (to|into|for)|(named|included) in|called into) <nationalSquad>|(called up|recalled) (by|for) <nation> <callDetail>*`,
    notCalledUp: '(left out of|(omitted|dropped|axed) from|miss~ out on) <nationalSquad>',
    leftCountry:
      '(retire~|announce~ retirement) from (international football|<nation> duty)|announce~ (international|<nation>) retirement',
    award: '(named|voted|win~) <award>',
    died: '(dies|died) (,? (aged|age) NUMBER:count|at (age of)? NUMBER:count)?',
  }),
  clubPart: [['<mood> (<sanction>|<clubNotice>)', NOTICE]],
  clubNotice: by('step', {
    deducted:
      '((deducted|docked) NUMBER:count (point|points)|(handed|given|hit with) NUMBER:count point deduction) <sanctionDetail>*',
    appealLost:
      '(lose~|fail~ (with|in)) (appeal (against|over|to overturn) <theirVerdict>|<theirVerdict> appeal)',
    complained:
      '(lodge~|make~|submit~|file~) (formal|official)? (complaint (to|with) <body>|<body> complaint)|(complain~ to|contact~|raise~ concerns with) <body>',
    champions: `(win~|clinch~|lift~|retain~|secure~|seal~) (first|<nth>)? COMPETITION:competition (title|trophy)|
      (win~|lift~|retain~) COMPETITION:competition|crowned COMPETITION:competition champions`,
    relegated: 'relegated (from COMPETITION|to COMPETITION)?',
    promoted:
      '(promoted|(win~|secure~|seal~|clinch~|earn~) promotion) back? to COMPETITION:competition',
    qualified:
      "qualify~ for (next season 's)? COMPETITION:competition|(secure~|seal~|clinch~) COMPETITION:competition (qualification|football|place|spot)",
  }),
  clause: [
    [
      '<theirVerdict> <aux> (overturned|rescinded) (<authority>|on appeal)*',
      { ...NOTICE, step: 'appealWon' },
    ],
    ['<nation> <aux> (call~ up|recall~) <people> <callDetail>*', { ...NOTICE, step: 'calledUp' }],
    ['<body> <aux> charge~ (<subject>|<clubs>) <sanctionDetail>*', { ...NOTICE, step: 'charged' }],
  ],
};
