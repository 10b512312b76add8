import type { Phrases } from '../parser/pattern';
import { DAYS, koreanRules, MONTHS } from './vocabulary';

/** What every subject shares: who acts, how certain it is, when, and who says so. */
export const common: Phrases = {
  statement: ['<report>? <clause> <source>*', '<fragment> <source>*', '<source> <source>*'],

  /** A label before the news, such as "Jo Bloggs transfer news:" or "EXCL |". */
  opening: [
    '<label> (,? <label>)* (:|-|!|,|.) <teller>?',
    '<label>* <subjectLabel> <label>* (:|-) (<label> (:|-))?',
    '<teller>',
    'more on (<subjectLabel>|<label>|and)* (story|deal)? (revealed earlier? today)? (.|:)',
    ['football? (gossip|transfer rumours) :', { gossip: true, hedged: true }],
    ['official (and|,)? confirmed', { official: true }],
    [
      '(plus|(mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays) top stories include) :',
      { gossip: true, hedged: true },
    ],
    [
      '(latest|headlines) (from CLUB? (papers|newspapers)|transfer news and headlines) (as|with|:)',
      { gossip: true, hedged: true },
    ],
    ['football transfer gossip :', { gossip: true, hedged: true }],
    '(exclusive? (story|news)|current? plan) (from <lately>)? ,? confirmed? :',
    'more on (this|that) :',
  ],
  label: [
    'exc|excl|exclusive|breaking|news|new|latest|update|confirmed|story|done deal|understand|more|plan|talk',
    'transfer|transfers|football|injury|contract|ROLE|report|reports|sources|YEAR|SEASON|deadline day|future|playoffs|roundup|round up',
    ['official', { official: true }],
    ['here we go confirmed?', { hereWeGo: true }],
    ['gossip|(paper|papers) talk|papers|rumours', { gossip: true, hedged: true }],
  ],
  subjectLabel: [
    'PERSON:topic ((to|and) CLUB)?',
    'CLUB:topicClub',
    'CLUB (v|vs) CLUB',
    'COMPETITION:competition',
  ],
  teller: ['excl|exclusive|breaking', ['understand', { hedged: true }]],

  report: [
    [
      'CLUB:announcer <aux> can? <pleased>? (confirm~|announce~|reveal~|say~) that?',
      { official: true },
    ],
    ['we <aux> can? <pleased>? (confirm|announce) that?', { official: true }],
    'PERSON:speaker <aux> (confirm~|reveal~|announce~) that?',
    ['PERSON:speaker <aux> (say~|insist~|admit~) that?', { asserted: true }],
    [
      '(OUTLET news? (understands|has been told|reports)|sources say|it is understood) that?',
      { hedged: true },
    ],
    ['according to (OUTLET|reports) ,?', { hedged: true }],
    'meanwhile ,?|as it stands|told',
    '(as (expected|planned|revealed|reported)|<lately>|elsewhere|separately|in addition) ,?',
  ],
  pleased: ['(delighted|pleased|thrilled|excited|proud|happy) to'],
  source: [
    ['(,|-|!)? here we go', { hereWeGo: true }],
    '(,|-|!)? here we go ,? (soon|expected|coming|to follow)',
    '(,|-)? (done deal|all done|(exclusive? story|plan) confirmed|as (expected|planned))',
    '(,|-)? as exclusively? (revealed|reported) (earlier? today|earlier|yesterday|last week)?',
    ',? as OUTLET (and? OUTLET)* (reports|report|reported|called|revealed)',
    ',? (via|per|with|after|post)? OUTLET (and? OUTLET)*',
    [
      ',? (OUTLET news? (understands|has been told)|sources (tell|have told) OUTLET|according to (OUTLET|reports)|sources say)',
      { hedged: true },
    ],
    [', it has been confirmed to OUTLET news?', { hedged: true }],
    ['- (report|reports)|, according to reports', { hedged: true, relayed: true }],
    [
      "-? (paper|papers) talk (and football transfer? gossip)?|- (monday|tuesday|wednesday|thursday|friday|saturday|sunday) 's? gossip",
      { gossip: true, hedged: true },
    ],
    [', CLUB:announcer (have|has)? (confirm~|announce~)', { official: true }],
    ', (PERSON:speaker has? (confirm~|reveal~)|(confirms|reveals) PERSON:speaker)',
    [', (PERSON:speaker says|says PERSON:speaker)', { asserted: true }],
    '(,|-|and)? (no changes|no doubts|decision made|confirmed|never in doubt|as revealed here)',
  ],

  clubs: [
    'CLUB:club ((, CLUB:otherClubs)* ,? and CLUB:otherClubs)? all?',
    'CLUB:club (board|bosses|chiefs|officials|hierarchy)',
    'they|we|((north|west|south|east)? london|COMPETITION|COUNTRY)? club',
  ],
  who: ['PERSON:person', 'ROLE:person'],
  /** "Leeds target X" and "Leeds-bound X" are just X. */
  people: [
    '<who>',
    'PERSON:person (, PERSON:otherPeople)* and PERSON:otherPeople',
    'CLUB (and CLUB)? (target|linked|bound) PERSON:person',
    'CLUB (and CLUB)? transfer target PERSON:person',
    '(long term|top|priority|main|summer|january) target PERSON:person',
    ['CLUB (and CLUB)? target', { person: { name: null } }],
  ],
  subject: ["((CLUB 's?)? (new|next|january|summer) signing)? <people> ,?"],

  aux: [
    '(is|are|remain|remains|keep|keeps|continue~ to)?',
    ['(has|have) been?', { perfect: true }],
  ],
  mood: ['<aux> <hedge>? (<wrapper> (be|have)?)?', "'s <wrapper> be?"],
  hedge: [
    ['(reportedly|apparently) <aux>', { hedged: true, relayed: true }],
    [
      '(understood|believed|said|thought|reported|rumoured|appear|appears) to (be|have been?)?|(believe|feel) they are',
      { hedged: true },
    ],
  ],
  wrapper: [
    [
      'will|to|(all? set|on track|poised|due|about|going|scheduled|primed|on course) (to|for)',
      { mood: 'set' },
    ],
    [
      '(expected|likely|(look|looks) (set|likely)|tipped|expect~|in line) to|will likely',
      { mood: 'expected' },
    ],
    ['(look|looks) set for', { mood: 'expected' }],
    [
      '(close|closer|(move~|edge~|get~) (close|closer)) to|on (verge|brink) of|near~',
      { mood: 'close' },
    ],
    [
      'close~ in on|closing on|in process of|finalising|finalizing|NUMBER? step away from',
      { mood: 'close' },
    ],
    ['(could|may|might) (be set (to|for))?', { mood: 'could' }],
    [
      '(ready|preparing|prepare|prepares) to|prepare|prepares|preparing|readying|line~ up',
      { mood: 'preparing' },
    ],
    ['(plan|plans|planning|intend|intends) to?', { mood: 'planning' }],
    [
      '(looking|look|looks|trying|pushing|push|pushes|working|aiming|aim|seeking|attempting|racing|work|step~ up efforts|intent|advancing|advance) (to|for|on)|seek|seeks|seeking',
      { mood: 'trying' },
    ],
    ['plot|plots|plotting', { mood: 'trying' }],
    [
      'consider|considers|considering|weigh~ up?|explore|explores|exploring|mull~ over?|ponder~|(explore|exploring) options to',
      { mood: 'considering' },
    ],
    [
      '(want|wants|hope|hopes|hoping|keen|eager|determined|desperate|would like) to|hopeful of|(indicate~|express~) desire to',
      { mood: 'wanting' },
    ],
    ['(willing|prepared|open|happy) to|only? open~ (door|doors) to', { mood: 'willing' }],
    [
      '(confident|optimistic) (of|to|about|that? they (will|can))|(feel|believe) they can',
      { mood: 'confident' },
    ],
    ["(decide~|choose~|opt~) to|'s current? decision is to", { mood: 'decided' }],
    ['((do|does|did)? not|never|no longer) been?', { mood: 'not' }],
    ['not yet been?|yet to', { mood: 'notYet' }],
    ['will not|not going to|(decide~|opt~) (not to|against)', { mood: 'willNot' }],
    ['(unlikely|not (expected|likely)) to', { mood: 'unlikely' }],
    [
      '(do|does)? not (plan|planning|intend|looking) to|no current? (plan|plans|intention) (to|of) (trying to)?|rule~ out',
      { mood: 'noPlan' },
    ],
    [
      '((do|does) not want|reluctant|unwilling|not (willing|prepared|keen)) to',
      { mood: 'unwilling' },
    ],
    [
      'not (working|advancing|pushing) (on|to|for)|not (considering|exploring|pursuing)',
      { mood: 'notTrying' },
    ],
    ['refuse~ to', { mood: 'unwilling' }],
    [
      '(will|(set|expected|ready|going) to) (try|attempt|push|look) (to|for)|(make~ push|push~ hard|moving|battling|fighting|bidding|hurrying|pressing ahead) to|insist~ (to|on|for)|(step~ up|intensify~|accelerate~|continue~) (efforts|attempts|bid|push|plans) to',
      { mood: 'trying' },
    ],
    [
      '(edge~|inch~|move~) (towards|toward|nearer to)|(nearing|approaching) completion of|on cusp of|(hours|days|inches) (away)? from|putting (final|finishing) touches (to|on)',
      { mood: 'close' },
    ],
    ['ready for|gear~ up (to|for)|(get~|getting) ready to', { mood: 'preparing' }],
    [
      'contemplate~|assess~|evaluate~|think~ (about|of)|look~ into|(discuss~|explore~|consider~) (possibility|idea|option) of|tempted (to|by)',
      { mood: 'considering' },
    ],
    [
      'would love to|(has|have) (heart|sights) set on|hopeful (to|over|that? they (will|can))',
      { mood: 'wanting' },
    ],
    ['would (be (willing|prepared|open|happy) to|welcome|consider)', { mood: 'willing' }],
    ['confident (in|over)|convinced (to|they (will|can))', { mood: 'confident' }],
    ['make~ decision to', { mood: 'decided' }],
    ['not (planning|plotting|preparing)|not thinking (of|about)', { mood: 'noPlan' }],
    ['not (trying|pushing|aiming) to', { mood: 'notTrying' }],
    ['no (desire|wish) to|not open to', { mood: 'unwilling' }],
    ['could (try|look|attempt) to', { mood: 'could' }],
    ['(growing|grow) in confidence (to|of|over)|growing confident (of|to)', { mood: 'confident' }],
    ['progressing (to|on|with)|(focused|focusing) on', { mood: 'trying' }],
    ['will refuse to', { mood: 'willNot' }],
    [
      '(make~ (it)? clear) ROLE (wants|would like) to|(signal~|state~|communicate~) (desire|wish|intention) to|set heart on',
      { mood: 'wanting' },
    ],
  ],

  day: koreanRules('dayKo', {
    ...DAYS,
    'this week': '이번 주',
    'next week': '다음 주',
    '(this|at|over) weekend': '이번 주말',
    '(in|within) ((next|coming|upcoming) (NUMBER (/ NUMBER)?)?|NUMBER (/ NUMBER)?) (hours|hrs|h|days)|soon|shortly|imminently':
      '곧',
    'this (evening|morning|afternoon)': '오늘(현지 시간)',
  }),
  when: ['(on|for|later|earlier)? <day> (morning|afternoon|evening|night)?'],
  /** A past so near that it is still news. */
  lately: [
    'yesterday|overnight|last (night|week)|earlier this week|in (recent|last) (NUMBER? (days|hours|h))|this (month|window)|at this stage|so far|for (time being|moment)',
  ],
  untilMonth: koreanRules('untilKo', { ...MONTHS, summer: '여름' }),
  until: [
    '(until|till|through|to) (<untilMonth> of?)? YEAR:untilYear',
    'until <untilMonth>',
    [
      '(until end|for (rest|remainder)) of (this|SEASON)? (season|campaign)',
      { untilKo: '시즌 종료' },
    ],
  ],
};
