import { BODY_PARTS } from '../kinds';
import { by, type Phrases } from '../parser/pattern';

const ABSENT = { kind: 'absence', lead: 'person' } as const;

/** Injuries, returns, bans and being left out. */
export const absences: Phrases = {
  part: [
    ...by('part', BODY_PARTS),
    ...by('part', {
      groin: 'adductor',
      thigh: 'quad|quadriceps',
      rib: 'ribs',
      muscle: 'muscular',
      achilles: 'achilles tendon',
      acl: 'anterior cruciate ligament (\\( acl \\))? knee?',
    }),
  ],
  harmWord: [
    'serious|minor|slight|fresh|new|another|persistent|left|right|long term|significant|small|recurring|recent|severe|major|bad|latest|ongoing',
    ['suspected', { suspected: true }],
  ],
  harm: ['<harmWord>* <ailment> (in (left|right)? knee)?'],
  ailment: by('harm', {
    injury:
      '<part>? (injury|injuries|strain)|<part> muscle? (injury|problem|problems|issue|issues|damage|complaint|sprain|knock)|(sprained|twisted|pulled) <part>|injury to <part>',
    discomfort: '<part> (tightness|discomfort|soreness|pain)|(tight|sore) <part>',
    illness: 'illness|virus|sickness',
    fracture: '(broken|fractured) (left|right)? <part>|<part> fracture',
    tear: '(torn|ruptured) <part> injury?|<part> (tear|rupture)',
    dislocation: 'dislocated <part>',
    concussion: 'concussion',
    knock: 'knock',
  }),
  getHurt: [
    '(suffer~|sustain~|pick~ up|diagnosed with|has|battling|nursing|struggling with) <harm>',
    ...by('harm', {
      injury: '(injure~|hurt~|damage~|sprain~|twist~|strain~) <harmWord>* <part>',
      fracture: '(break~|fracture~) <harmWord>* <part>',
      tear: '(tear~|rupture~) <harmWord>* <part> (in (left|right)? knee)?',
    }),
  ],
  surgery: [
    '(successful|minor)* <part>? (surgery|operation|surgical procedure) (on (<harm>|<harmWord>* <part>))?',
  ],

  span: [
    '<count>',
    ...by('spell', {
      weeks: 'next? (several|few|many|number of)? weeks',
      months: '(several|few|number of)? months',
      long: '(extended|lengthy|long|significant|prolonged) (period|spell|time)? (of time)?',
      some: '(further|another)? (spell|period)',
    }),
  ],
  game: ['game|match|clash|trip|visit|fixture|tie|derby|opener|meeting|showdown|test'],
  fixture: [
    `(CLUB 's?|COUNTRY 's?)? (home|away|upcoming)? COMPETITION? (<round> <leg>? <game>?|<leg>? <game>|(north london|merseyside|manchester) derby|friendly)
      (against|with|at|to|of|v|vs) (CLUB:opponent|COUNTRY:country)|CLUB:opponent <game>`,
    "(CLUB 's?)? COMPETITION:competition <round>",
    ...by('missing', {
      internationals: `COUNTRY 's? upcoming? COMPETITION? (squad|duty|camp|games|matches|friendlies|qualifiers) ((against|with) COUNTRY (and COUNTRY)?)?|
        international duty`,
      tour: "(CLUB 's?)? pre season tour",
    }),
  ],
  missed: [
    '<span> (of (season|action))?',
    '<fixture>',
    "COUNTRY? 's? (this summer 's)? COMPETITION:competition (YEAR|campaign|finals)?",
    [
      "(rest|remainder) of COUNTRY? 's? COMPETITION:competition campaign?",
      { missing: 'restOfTournament' },
    ],
    ...by('spell', {
      season:
        "((rest|remainder) of|whole|entire)? (CLUB 's?)? (season|campaign) (and COMPETITION)?",
      mostOfSeason: '(most|majority|much|bulk) of season',
      startOfSeason: 'start of new? season',
    }),
  ],
  occasion: [
    '<hurtIn>',
    'in (accident at home|home accident|warm up)|on debut|last (week|weekend)|in COUNTRY (win|draw|defeat|loss)|(against|at) (CLUB|COUNTRY|COMPETITION|GROUND)',
  ],
  absenceDetail: [
    '(with|due to|because of|through|after|following) <harm>',
    '(after|following) (undergoing|having)? <surgery>',
    '(for|of) <missed>|for CLUB:club',
    '<until>|until at least <date>',
    '((that|which)? ROLE? (suffered|sustained|picked up))? <occasion>|injured|ROLE (suffered|sustained|picked up)',
  ],

  fitness: [
    ...by('step', {
      injured: '<getHurt>|was? injured',
      out: `ruled? out (of action)? <span>?|out (of action)? <span>?|sidelined <span>?|absent|unavailable|(miss~|sit~ out) <missed>|missing for <span>|
        <span> (out|on sidelines|absence|lay off|layoff)`,
      withdrawn:
        "(forced to)? (withdraw~|withdrawn|pull~ out|leave~|released|sent home) (from|of)? COUNTRY:country 's? COMPETITION? (squad|duty|camp|training camp)",
      doubtful:
        '(in|emerge~ as)? (serious|major|big|injury|fitness)* (doubt|doubtful) (to (face|play) CLUB:opponent)?',
      scare:
        '(spark~|suffer~|give~ CLUB|hand~ CLUB)? fresh? <part>? injury (scare|concern|worry) (for CLUB)?',
      spared: '(avoid~|escape~) (serious|major|long term) <part>? (injury|damage)',
      surgery: '(undergo~|have|has|had)? <surgery>',
      training:
        '(back (in|to)|return~ to|resume~) (CLUB:club|full|team|group|first team)* training (with CLUB:club)?',
      back: '(return~|back|make~ (return|comeback)) from <harm>|(make~)? injury (return|comeback)|(return~|back) to (action|fitness)',
      fit: '(passed|declared) fit|(passed|declared)? (fit|available) (to (play|start|return)|(to (face|play|start against)|against) CLUB:opponent|for <fixture>)',
      forcedOff:
        '(limp~|hobble~) off|was? ((forced|stretchered|carried) off|taken off injured|taken off on stretcher)|(go~|went|come~) off injured',
      scan: '(have|undergo)? further? (scan|scans) (on <harm>)?',
      setback:
        '(suffer~|has|hit by|dealt) (fresh|new|another)? <part>? injury? setback (in (recovery|return) (from <harm>)?)?',
      missedTraining: '(miss~|absent from) CLUB:club? (pre season)? training',
    }),
    ['(need|needs|require|requires) <surgery>', { step: 'surgery', mood: 'needed' }],
    [
      '(may|might|could) (need|require) <surgery>|face~ <surgery>',
      { step: 'surgery', mood: 'could' },
    ],
    ['face~ <span> (out|on sidelines|absence|lay off|layoff)', { step: 'out', mood: 'expected' }],
    ['(feared to|may|might) have <getHurt>', { step: 'injured', suspected: true }],
    ['(close to|near~) (return|comeback|fitness) (from <harm>)?', { step: 'back', mood: 'close' }],
    ['in contention (to (face|play) CLUB:opponent|for <fixture>)', { step: 'fit', mood: 'could' }],
    [
      '(will not (play|feature|be (fit|available))|not (fit|available)) ((against|to face) CLUB:opponent|(for|in) <missed>)|will not (be back|return|play) <until>',
      { step: 'out', mood: 'set' },
    ],
    ["'s season <aux> (over|ended) (by <harm>)?", { step: 'out', spell: 'season' }],
  ],

  ban: ['<count> <body>? (ban|suspension)', ['<count> touchline ban', { touchline: true }]],
  squad: [
    "(CLUB:club 's?)? (matchday|travelling|COMPETITION:competition)? squad (for CLUB:club)? ((to (face|play)|against) CLUB:opponent|for <fixture>)?",
  ],
  ownPart: [
    ['<mood> <fitness> <absenceDetail>*', ABSENT],
    [
      '<aux> <wrapper> (return|be back|make (return|comeback)) (for CLUB:club)? ((in|within) <span>|against CLUB:opponent|for <fixture>) <absenceDetail>*',
      { ...ABSENT, step: 'back' },
    ],
    ['<aux> face~ <ban> <sanctionDetail>*', { ...ABSENT, step: 'banned', mood: 'could' }],
    ...by(
      'step',
      {
        banned:
          '<mood> ((handed|given|hit with|receive~|get~|serve) <ban>|(banned|suspended) <authority>? for <count>) <sanctionDetail>*',
        suspended: '(is|will be)? (suspended|banned) for <fixture>',
        sentOff: '(<aux>|was) (sent off|shown straight? red card) (against CLUB:opponent)?',
        leftOut:
          '(<mood> (left out of|(omitted|dropped|axed) from)|<aux> not (in|part of)) <squad> ((due to|with) <harm>)?|<aux> not on bench (for CLUB:club)? (against CLUB:opponent)? (due to <harm>)?',
      },
      ABSENT,
    ),
    ['will (not be (part of|in)|be out of) <squad>', { ...ABSENT, step: 'leftOut', mood: 'set' }],
    ['<aux> unlikely to be included? in <squad>', { ...ABSENT, step: 'leftOut', mood: 'expected' }],
  ],
  sidelines: ['rule~ (out <who>|<who> out)|keep~ <who> out|sideline~ <who>'],
  clause: [
    [
      '(<harm> <mood>|PERSON:speaker <aux>) <sidelines> <absenceDetail>*',
      { ...ABSENT, step: 'out' },
    ],
    [
      "(PERSON:speaker|CLUB) <aux> ((confirm~|reveal~) <who> 's? <harm>|(suffer~|dealt|handed|hit by) (major|big|fresh)? <who> <harm> (blow|setback)) <absenceDetail>*",
      { ...ABSENT, step: 'injured' },
    ],
    [
      '(PERSON:speaker|CLUB) (expect|expects) <who> to be? <fitness> <absenceDetail>*',
      { ...ABSENT, mood: 'expected' },
    ],
    [
      '(PERSON:speaker|CLUB)? <aux> (hope|hopes|hopeful|optimistic|fear|fears) that? <who> (will|can|could|may) be? <fitness> <absenceDetail>*',
      { ...ABSENT, mood: 'could' },
    ],
    [
      '(PERSON:speaker|CLUB) (fear|fears) that? <who> <aux> <fitness> <absenceDetail>*',
      { ...ABSENT, suspected: true },
    ],
    [
      'CLUB <aux> lose~ <who> (to <harm>|for <missed>) <absenceDetail>*',
      { ...ABSENT, step: 'out' },
    ],
    ['CLUB <aux> <wrapper>? be? without <people> <absenceDetail>*', { ...ABSENT, step: 'out' }],
    [
      "CLUB <aux> (sweat~ (on|over)|face~|suffer~|dealt|handed) <who> 's? (fitness|<part>? injury (scare|concern|worry))",
      { ...ABSENT, step: 'scare' },
    ],
    [
      'CLUB:club <mood> (leave~ <who> out of|(omit~|drop~) <who> from) <squad>',
      { ...ABSENT, step: 'leftOut' },
    ],
  ],
};
