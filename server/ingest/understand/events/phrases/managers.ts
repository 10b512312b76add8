import type { Phrases } from '../parser/pattern';
import { ofPerson } from './notices';

const HIRES = { kind: 'appointment', lead: 'buyer' } as const;
const TAKES_JOB = { kind: 'appointment', lead: 'person' } as const;

/** Managers and officials arriving and leaving, and deaths. */
export const managers: Phrases = {
  asJob: [
    '(as|to become|to be)? ROLE:role ((of|at) (CLUB:to|GROUND:to))?',
    "as PERSON:predecessor 's? (successor|replacement)",
    'to (replace|succeed) PERSON:predecessor (as ROLE:role)?',
  ],
  backing: ['(full|immediate|public|total)? (support|backing|confidence|faith)'],
  board: ["(CLUB:club|club)? 's? (hierarchy|board|owners|ownership|bosses|chiefs)|CLUB:club"],
  post: ['(role|post|job|position)'],
  vacancy: [['CLUB:to (ROLE? job|ROLE role)|ROLE:role (job|role|vacancy)', TAKES_JOB]],

  aim: [
    ['(<deal> <across>? to)? (appoint|appointing|hire|hiring|name) <who> <asJob>?', HIRES],
    ['(appointment of <who>|<who> appointment) <asJob>?', HIRES],
    ['<who> (as|to become) ROLE:role', HIRES],
    ['<deal> <inPrinciple>? for <who> to (take over|become) <asJob>', HIRES],
  ],
  act: [
    ['(re? appoint~|hire~) <who> <asJob>?', HIRES],
    ['(name~|unveil~) <who> <asJob>', HIRES],
    ['(confirm~|announce~) <who> as (second|third|fourth) ROLE:role', HIRES],
    ['(sack~|dismiss~|fire~|axe~) <who> (as ROLE:role)?', { kind: 'sacking', lead: 'seller' }],
    ['part~ (ways|company) with <who>', { kind: 'exit', lead: 'seller' }],
    ['replace~ PERSON:predecessor with <who> (as ROLE:role)?', HIRES],
  ],
  wish: [
    ['(become|becoming|be named|be appointed as?|take over as) ROLE:role', TAKES_JOB],
    ['(take|taking) (over|charge) (at|of) CLUB:to', TAKES_JOB],
    [
      '(replace|replacing|succeed|succeeding) PERSON:predecessor (as ROLE:role|at CLUB:to)',
      TAKES_JOB,
    ],
    ['return to (CLUB:to|club) as ROLE:role', TAKES_JOB],
    '(take|taking)? <vacancy>',
  ],
  ownAct: [
    [
      '(take~|placed in|put in) (interim|caretaker|temporary) charge (at|of) CLUB:to',
      { ...TAKES_JOB, role: { name: null, jobKo: '임시 감독' } },
    ],
    ['(appointed|named|announced|confirmed|unveiled) <asJob>', TAKES_JOB],
    ['(join~|return~ to) CLUB:to as ROLE:role', TAKES_JOB],
    ['take~ (over|charge) ((at|of) CLUB:to|as ROLE:role)', TAKES_JOB],
    [
      '(replace~|succeed~) PERSON:predecessor ((as|to become) ROLE:role|at (CLUB:to|GROUND:to))',
      TAKES_JOB,
    ],
    ['sign~ (<dealWord>* (contract|deal)) (as|to become) ROLE:role', TAKES_JOB],
    [
      '(sacked|dismissed|fired|axed|relieved of duties) (by CLUB:from)? (as ROLE:role)?',
      { kind: 'sacking' },
    ],
    [
      '(step~ down|stand~ down|resign~) (from <post>)? (as ROLE:role (of (CLUB:from|club))?|(at|from) CLUB:from)?',
      { kind: 'resignation' },
    ],
    ['(leave~|depart~) (CLUB:from? <post>)? as ROLE:role', { kind: 'exit' }],
    [
      '(leave~|depart~) (ROLE:role <post> (at CLUB:from)?|CLUB:from <post>|<post> (at|with) CLUB:from)',
      { kind: 'exit' },
    ],
    ['is no longer ROLE:role', { kind: 'exit' }],
  ],
  clause: [
    [
      '<subject> <aux> in <talksNoun> (over|about) <dealWord>* (CLUB:to return|return to CLUB:to)',
      { ...TAKES_JOB, step: 'talks' },
    ],
    [
      '<subject> <aux> in advanced <talksNoun> (over|to make) <dealWord>* (CLUB:to return|return to CLUB:to)',
      { ...TAKES_JOB, step: 'advancedTalks' },
    ],
    [
      '<subject> <aux> (retain~|has|keep~|given|receive~|get~) <backing> (of|from|by) <board>',
      ofPerson('backed'),
    ],
    ['<subject> <aux> (backed|given vote of confidence) by <board>', ofPerson('backed')],
    [
      '<board> <aux> ((stand~|stick~) (by|with)|back|backs|(keep~|retain~) faith (in|with)|in full support of) <who>',
      ofPerson('backed'),
    ],
    [
      "<who> 's (CLUB:club)? (job|position) <aux> (safe|secure|not (under immediate? threat|at risk))",
      ofPerson('backed'),
    ],
    [
      '<subject> <aux> under (increasing|growing|mounting|intense|serious|severe) pressure (at CLUB:club)?',
      ofPerson('underPressure'),
    ],
    [
      'pressure <aux> (grow~|mount~|build~|increase~) on <who> (at CLUB:club)?',
      ofPerson('underPressure'),
    ],
    [
      '<subject> <aux> ((face|faces|facing) (sack|axe)|on (brink|verge) of (sack|being sacked)|fighting (for|to save) CLUB:club? job) (at CLUB:club)?',
      ofPerson('jobAtRisk'),
    ],
    [
      "<who> 's (CLUB:club)? (job|position) <aux> (under serious? threat|at risk|on line|in jeopardy)",
      ofPerson('jobAtRisk'),
    ],
    ['<subject> <aux> interviewed (for <vacancy>|by CLUB:to)', { ...TAKES_JOB, step: 'talksHeld' }],
    [
      '<subject> <aux> (rule~ (himself|self) out of|not interested in) <vacancy>',
      { ...TAKES_JOB, step: 'interest', mood: 'not' },
    ],
    [
      '<clubs> <mood> <sharedProgress> with <who> (over|about) (becoming ROLE:role|ROLE:role (job|role|vacancy)|(succeeding|replacing) PERSON:predecessor (as ROLE:role)?)',
      HIRES,
    ],
    [
      '<subject> <aux> (emerge~ as)? (favourite|frontrunner|front runner|leading (candidate|contender)) (for|to) <wish>',
      { ...TAKES_JOB, step: 'leadingRace' },
    ],
    [
      '<subject> <aux> ((emerge~ as)? (early|strong|serious|surprise|shock)? (candidate|contender)|(among|NUMBER of) (early|leading|main)? (candidates|contenders|names) (in frame)?|in (frame|running|contention)|on shortlist|under consideration|being considered) (for|to) <wish>',
      { ...TAKES_JOB, step: 'shortlisted' },
    ],
    [
      '(CLUB (scoring|record|(cup|title) winning))? <subject> has? (dies|died) (,? (aged|age) NUMBER:ageAtDeath|at (age of)? NUMBER:ageAtDeath)?',
      { kind: 'death', lead: 'person' },
    ],
    [
      '<subject> <aux> (pull~|drop~) out of (running|race) (for|to) <wish>',
      { ...TAKES_JOB, step: 'withdrew' },
    ],
  ],
  fragment: ['<who> (replaces|succeeds|will replace) PERSON:predecessor'],
};
