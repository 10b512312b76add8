import { by, type Phrases } from '../parser/pattern';

const HIRES = { kind: 'appointment', lead: 'buyer' } as const;
const TAKES_JOB = { kind: 'appointment', lead: 'person' } as const;
const OF_MANAGER = { kind: 'notice', lead: 'person' } as const;

/** Managers and officials arriving, holding on and leaving. */
export const managers: Phrases = {
  asSuccessor: [
    `as (potential|possible|ideal|long term)* (PERSON:predecessor 's? (successor|replacement)|(replacement for|successor to) PERSON:predecessor)|
     to (replace|succeed) PERSON:predecessor`,
  ],
  asJob: ['(as|to become|to be) ROLE:role ((of|at) <newClub>)?', '<asSuccessor>'],
  post: ['role|post|job|position'],
  vacancy: [
    [
      '(vacant|permanent)? (CLUB:to ROLE? (job|role)|ROLE:role (<post>|vacancy) (at CLUB:to)?)|managerial (<post>|vacancy)',
      { kind: 'appointment' },
    ],
  ],
  board: ["(CLUB:club|club)? 's? (hierarchy|board|owners|ownership|bosses|chiefs)|CLUB:club"],
  becoming: [
    `(become|becoming|be named|be appointed as?|(take|taking) over as|return to (CLUB:to|club) as) ROLE:role|(take|taking)? <vacancy>|
     (take|taking) (over|charge) (at|of) CLUB:to|(replace|replacing|succeed|succeeding) PERSON:predecessor (as ROLE:role|at CLUB:to)?`,
  ],

  aim: [
    [
      '(<dealTo>? (appoint|appointing|hire|hiring|name)|appointment of|return of) <who> ROLE:role?',
      HIRES,
    ],
    [
      '(convince|persuade)? <who> (as|to become) ROLE:role|<dealTo>? (make|making) <who> ROLE:role',
      HIRES,
    ],
    ['<deal> <inPrinciple>? for <who> to (take over|become ROLE:role)', HIRES],
    ['(sack|sacking of?|dismiss|dismissing) <who>', { kind: 'sacking', lead: 'seller' }],
  ],
  act: [
    [
      '(re? appoint~|hire~) <who> ROLE:role?|(name~|unveil~) <who> as? ROLE:role|replace~ PERSON:predecessor with <who>',
      HIRES,
    ],
    ['(sack~|dismiss~|fire~|axe~) <who>', { kind: 'sacking', lead: 'seller' }],
    ['part~ (ways|company) with <who>', { kind: 'exit', lead: 'seller' }],
  ],
  clubStep: [
    ['(<sharedProgress> with <who> (over|about|on|to)|<pursuit> <who> (for|to)) <becoming>', HIRES],
    [
      '(approach~|contact~|sound~ out) <who> (over|about|for|to) <becoming>',
      { ...HIRES, step: 'contact' },
    ],
  ],
  wish: [['<dealTo>? <becoming>', TAKES_JOB]],
  ownAct: [
    [
      `(appointed|named|announced|confirmed|unveiled) as? ROLE:role ((of|at) CLUB:to)?|(join~|return~ to) CLUB:to as ROLE:role|
       take~ (over|charge) ((at|of) CLUB:to|as ROLE:role)|(replace~|succeed~) PERSON:predecessor ((as|to become) ROLE:role|at <newClub>)|
       sign~ <deal> (as|to become) ROLE:role`,
      TAKES_JOB,
    ],
    [
      '(take~|placed in|put in) (interim|caretaker|temporary) charge (at|of) CLUB:to',
      { ...TAKES_JOB, role: { name: null, job: 'interim' } },
    ],
    ...by('kind', {
      sacking: '(sacked|dismissed|fired|axed|relieved of duties) (by CLUB:from)?',
      resignation:
        '(step~ down|stand~ down|resign~) (from <post>)? ((at|from) CLUB:from|as ROLE:role of <oldClub>)?',
      exit: `(leave~|depart~) ((CLUB:from? <post>)? as ROLE:role|(ROLE:role <post>|<post> as ROLE:role) (at CLUB:from)?|CLUB:from <post>|<post> (at|with) CLUB:from)|
        part~ (ways|company) with CLUB:from`,
    }),
  ],
  ownStep: [
    [
      'was (sacked|dismissed|axed) (by CLUB:from)?',
      { kind: 'sacking', lead: 'person', step: 'done', past: true },
    ],
    [
      '(remain~|stay~ on?|continue~) (as? ROLE:role|in charge (at|of) CLUB:club) (next season)?',
      { kind: 'stay', lead: 'person', step: 'done' },
    ],
    ['offered <vacancy>', { ...TAKES_JOB, step: 'bidReceived' }],
    [
      '(distance~ himself from|not interested in) <vacancy>',
      { ...TAKES_JOB, step: 'linked', mood: 'denied' },
    ],
    [
      '<sharedProgress> with CLUB:to (over|about|to) <becoming>|<sharedProgress> (over|about) <dealWord>* (CLUB:to return|return to CLUB:to)',
      TAKES_JOB,
    ],
    ...by(
      'step',
      {
        leadingRace:
          '(emerge~ as)? (favourite|frontrunner|front runner|leading (candidate|contender)|first choice) (for|to) <becoming>',
        shortlisted: `((emerge~ as)? (early|strong|serious|surprise|shock)? (candidate|contender)|in (frame|running|contention)|on shortlist|
          (among|NUMBER of) (early|leading|main)? (candidates|contenders|names) (in frame)?|under consideration|being considered) (for|to) <becoming>`,
        withdrew:
          '((pull~|drop~) out of <race> (for|to)|rule~ himself out of (<race> (for|to))?) <becoming>',
      },
      TAKES_JOB,
    ),
    ...by(
      'step',
      {
        backed:
          '(retain~|has|keep~|given|receive~) full? (support|backing|confidence) (of|from|by) <board>|backed by <board>',
        underPressure:
          'under (increasing|growing|mounting|serious|severe) pressure (at CLUB:club)?',
        jobAtRisk:
          '(face~ (sack|axe)|on (brink|verge) of (CLUB:club? sack|being sacked)|fighting (for|to save) CLUB:club? job) (at CLUB:club)?',
      },
      OF_MANAGER,
    ),
  ],
  clause: [
    [
      '<board> <aux> ((plan|intend|set)? to|will)? ((stand~|stick~) (by|with)|back|backs|(keep~|retain~) faith (in|with)) <who>',
      { ...OF_MANAGER, step: 'backed' },
    ],
    [
      "<who> 's CLUB:club? (job|position|future as ROLE:role) <aux> (under serious? threat|at risk|on line|in jeopardy)",
      { ...OF_MANAGER, step: 'jobAtRisk' },
    ],
  ],
  fragment: ['<who> (replaces|succeeds|will (replace|succeed)) PERSON:predecessor'],
};
