import type { Phrases } from '../parser/pattern';
import { ofClub, ofPerson } from './notices';
import { koreanRules } from './vocabulary';

export const LEAGUE_OFFICE = '사무국';

/** Bans, charges, fines, red cards, being left out, and awards. A charge is never written as a verdict. */
export const discipline: Phrases = {
  accused: [
    ['<subject>', { lead: 'person' }],
    ['CLUB:club ((, CLUB:otherClubs)* and CLUB:otherClubs)?', { lead: 'party' }],
  ],
  body: [
    ...koreanRules('bodyKo', { 'fa|football association': 'FA', uefa: 'UEFA', fifa: 'FIFA' }),
    '<referees>',
  ],
  referees: [['pgmol|pgmo', { bodyKo: '심판 기구', matterKo: '판정' }]],
  authority: ['(by|from) (<body>|<league>)'],
  league: [['COMPETITION:competition', { bodyKo: LEAGUE_OFFICE }]],
  verdict: koreanRules('matterKo', {
    'straight? red card|sending off|dismissal': '퇴장 판정',
    '(NUMBER <unit>)? (ban|suspension)': '출전 정지 징계',
  }),
  theirVerdict: ["<who> 's? <verdict>", '<verdict> (for|of|shown to|given to) <who>'],
  punishment: koreanRules('matterKo', {
    '(further|additional|added|extra|extended) fa? (ban|punishment|action|suspension|sanction)':
      '추가 징계',
    'fa? (ban|punishment|suspension|sanction|charge|disciplinary action)': '징계',
  }),
  grievance: koreanRules('matterKo', {
    'unacceptable? treatment of (fans|supporters)': '팬 처우',
    'var? (decision|decisions)|refereeing|officiating': '판정',
  }),
  offence: koreanRules('offenceKo', {
    'misconduct|acting in improper manner': '부적절한 행위',
    'improper conduct': '부적절한 행위',
    'violent conduct': '폭력 행위',
    '(breaching|breaking|breaches of) fa? (betting|gambling) rules|(betting|gambling) (breaches|offences)':
      '베팅 규정 위반',
    '(breaching|breaking|(breach|breaches) of) (european? financial|spending|psr|squad cost) rules|(financial|psr) breaches':
      '재정 규정 위반',
    'failing to control players': '선수단 통제 실패',
    doping: '도핑',
    "(breaching|breaking|breaches of) (fa 's?)? agent (rules|regulations)": '에이전트 규정 위반',
    "(breaching|breaking|breaches of) uefa 's? financial rules": '재정 규정 위반',
    'spot fixing': '스폿 픽싱',
    'mass confrontation|melee|brawl': '집단 충돌',
    dissent: '판정 항의',
    spitting: '침 뱉기',
  }),
  breach: ['(alleged|allegedly)? <offence>'],
  sanctionDetail: [
    '<authority>',
    '(for|with|over|after) <offence>',
    ['and (given|handed)? suspended transfer ban', { matterKo: '영입 금지 징계' }],
    'and (MONEY:fine fine|fined MONEY:fine)',
  ],
  ban: [
    ['(extra|additional|further) NUMBER:count <unit> (ban|suspension)', { countBound: 'further' }],
    'NUMBER:count <unit> <body>? (ban|suspension)',
    ['NUMBER:count <unit> (ban|suspension) from touchline', { touchline: true }],
    ['NUMBER:count <unit> touchline ban', { touchline: true }],
  ],
  clause: [
    ['<subject> (is|will be)? (suspended|banned) for <missedMatch>', ofPerson('suspendedFor')],
    [
      '<subject> <mood> (handed|given|hit with|slapped with|receive~|get~) <ban> <sanctionDetail>*',
      { kind: 'ban', lead: 'person' },
    ],
    [
      '<subject> <mood> (banned|suspended) <authority>? for NUMBER:count <unit> <sanctionDetail>*',
      { kind: 'ban', lead: 'person' },
    ],
    [
      '<subject> <aux> (face|faces|facing) <ban> <sanctionDetail>*',
      { kind: 'ban', lead: 'person', mood: 'could' },
    ],
    [
      '<accused> <mood> charged (<authority> ((with|over|for) <breach>)?|with <breach> <authority>?)',
      { kind: 'charge' },
    ],
    ['<accused> <mood> fined (MONEY:fine|<sanctionDetail>) <sanctionDetail>*', { kind: 'fine' }],
    [
      '<accused> <mood> (handed|given|hit with|receive~) MONEY:fine <body>? fine <sanctionDetail>*',
      { kind: 'fine' },
    ],
    ['<accused> <mood> (handed|hit with) <body> <offence>? charge', { kind: 'charge' }],
    [
      '<accused> <aux> (face|faces|facing) <body> <offence>? charge',
      { kind: 'charge', mood: 'could' },
    ],
    ['CLUB:club <mood> appeal~ against? <theirVerdict>', ofPerson('appealing')],
    [
      'CLUB:club <aux> (lose~|fail~ (with|in)) appeal (against|over|to overturn) <theirVerdict>',
      ofPerson('appealLost'),
    ],
    ['CLUB:club <aux> (lose~|fail~ (with|in)) <theirVerdict> appeal', ofPerson('appealLost')],
    [
      "(<theirVerdict> appeal|CLUB:club 's? appeal (against|over) <theirVerdict>) <aux> (rejected|dismissed|fails|unsuccessful) <authority>?",
      ofPerson('appealLost'),
    ],
    [
      "<body> <aux> (reject~|dismiss~) CLUB:club 's? appeal (against|over) <theirVerdict>",
      { ...ofPerson('appealLost'), perfect: true },
    ],
    [
      '(<theirVerdict> <aux>|<subject> (has|have|has had) <verdict>) (overturned|rescinded) (<authority>|on appeal)*',
      ofPerson('appealWon'),
    ],
    [
      'CLUB:club <aux> win~ appeal (against|over|to overturn) <theirVerdict>',
      ofPerson('appealWon'),
    ],
    ['<subject> <mood> (avoid~|escape~) <punishment> <authority>?', ofPerson('avoidedBan')],
    ['<subject> <aux> (warned|reprimanded) by <body>', ofPerson('warned')],
    [
      '<subject> <aux> cleared <authority>? of <offence> (charges|charge|allegations)? <authority>?',
      ofPerson('cleared'),
    ],
    [
      'CLUB:club <mood> ((lodge~|make~|submit~|file~|launch~) (formal|official)? (complaint (to|with) <body>|<body> complaint)|complain~ to <body>) ((over|about) <grievance> (at CLUB <game>?)?)?',
      ofClub('complained'),
    ],
    [
      'CLUB:club <aux> (contact~|write~ to|written to|raise~ concerns with) <referees>',
      ofClub('queriedReferees'),
    ],
    [
      '<subject> <mood> (left out of|omitted from|dropped from|axed from) <squadName> <forMatch>?',
      { kind: 'leftOut', lead: 'person' },
    ],
    [
      'CLUB:club <mood> (leave~ <who> out of|(omit~|drop~) <who> from) <squadName> <forMatch>?',
      { kind: 'leftOut', lead: 'person' },
    ],
    [
      '<subject> <aux> unlikely to be (included)? in <squadName> <forMatch>?',
      { kind: 'leftOut', lead: 'person', mood: 'expected' },
    ],
    [
      '<subject> <aux> (sent off|shown straight? red card) (against CLUB:opponent|<occasion>)?',
      { kind: 'redCard', lead: 'person' },
    ],
    [
      'CLUB:club <mood> (deducted|docked) NUMBER:count (point|points) <sanctionDetail>*',
      { kind: 'deduction' },
    ],
    [
      'CLUB:club <mood> (handed|given|hit with) NUMBER:count point deduction <sanctionDetail>*',
      { kind: 'deduction' },
    ],
    [
      '<subject> <aux> (not (on bench|in matchday? squad|(be)? part of CLUB:club? squad)|(left|dropped) (out of|from) CLUB:club? matchday? squad) (for CLUB:club)? (against CLUB:opponent)? <when>? ((due to|with) <harm>)?',
      { kind: 'leftOut', lead: 'person' },
    ],
    [
      '<subject> (will not be (part of|in)|will be out of) CLUB:club? squad (against CLUB:opponent)? <when>?',
      { kind: 'leftOut', lead: 'person', mood: 'set' },
    ],
    ['(<body>|COMPETITION) <aux> charge~ <accused> ((with|over) <offence>)?', { kind: 'charge' }],
    [
      '(<body>|COMPETITION) <aux> (fines|fined|fine) <accused> MONEY:fine <sanctionDetail>*',
      { kind: 'fine' },
    ],
    [
      '<subject> (will|to) (serve <ban>|miss next? NUMBER:count <unit> (after straight? red card|through suspension))',
      { kind: 'ban', lead: 'person' },
    ],
    ['<subject> <aux> (named|voted|win~) <award>', { kind: 'award', lead: 'person' }],
    ['<award> winner? : <who>', { kind: 'award', lead: 'person' }],
  ],
  missedMatch: [
    "CLUB:opponent <game>|(CLUB 's|<day> 's)? <game> (against|with|at|to) CLUB:opponent",
  ],
  squadName: [
    "(CLUB:club 's?)? (matchday|travelling)? squad",
    ["(CLUB:club 's?)? COMPETITION:competition squad", { squadKo: '명단' }],
    [
      "((CLUB:club|club) 's?)? pre season (tour|tour squad) (of (asia|COUNTRY))?",
      { squadKo: '명단', roundKo: '프리시즌 투어' },
    ],
  ],
  forMatch: [
    '(to (face|play)|against) CLUB:opponent (in COMPETITION)? <when>?',
    'for (<missed>|COMPETITION:competition <game>) too?',
  ],
  background: [
    ['for|over', { kind: 'fine' }],
    ['for|over', { kind: 'charge' }],
    ['for (striking|slapping|pushing|kicking|elbowing|foul|tackle|challenge)', { kind: 'redCard' }],
  ],
  award: [
    "(<untilMonth> 's?)? COMPETITION:competition? 's? (ROLE:role|<feat>) of <awardPeriod> award? (for <untilMonth>)?",
  ],
  feat: koreanRules('matterKo', { goal: '골', save: '선방' }),
  awardPeriod: koreanRules('spellKo', { month: '이달의', 'season|year': '올해의' }),
};
