import type { Phrases } from '../parser/pattern';
import { koreanRules } from './vocabulary';

/**
 * The steps that any deal passes through, crossed with what it is for. The files for moves,
 * contracts and managers add what a club aims at (`aim`) and what a person aims at (`wish`).
 */
export const deals: Phrases = {
  clause: [
    '<clubs> <mood> <progress> <link>? <aim> <term>*',
    ['<clubs> <mood> <act> <term>*', { step: 'done' }],
    ['<clubs> <aux> <hedge>? <wrapper> <aim> <term>*', { step: 'done' }],
    ['<subject> <mood> <ownProgress> <link>? <wish> <term>*', { lead: 'person' }],
    ['<subject> <mood> <ownAct> <term>*', { step: 'done', lead: 'person' }],
    ['<subject> <aux> <hedge>? <wrapper> <wish> <term>*', { step: 'done', lead: 'person' }],
    [
      '<subject> <aux> (tell~|inform~) (club|CLUB:from) that? ROLE <mood> <ownAct> <term>*',
      { step: 'done', lead: 'person' },
    ],
    ['<clubs> <aux> <denial> <progress> <link>? <aim> <term>*', { mood: 'denied' }],
    ['<clubs> <aux> <denial> <aim> <term>*', { step: 'done', mood: 'denied' }],
    ['<subject> <aux> <denial> <wish> <term>*', { step: 'done', mood: 'denied', lead: 'person' }],
    ['<clubs> <aux> fail~ to <aim>', { step: 'missedOut' }],
    [
      '<subject> <aux> (tell~|inform~) (club|CLUB:from) that? ROLE <aux> <wrapper> <wish> <term>*',
      { step: 'done', lead: 'person' },
    ],
    ['<clubs> <aux> (tell~|inform~) CLUB that? they <mood> <act> <term>*', { step: 'done' }],
    ["<subject> 's <ownProgress> <link>? <wish> <term>*", { lead: 'person' }],
    ['<clubs> <mood> get <aim> (done|over line|sealed) <term>*', { step: 'done' }],
    ['<clubs> <mood> get <aim> agreed <term>*', { step: 'agreed' }],
    ['<clubs> <mood> make <aim> happen <term>*', { step: 'done' }],
    ['<clubs> <aux> (cancel|cancelled|cancels) <aim> <term>*', { step: 'withdrew' }],
    [
      '<clubs> <aux> (not (give|giving) up on|refuse~ to give up on) <wanted> <term>*',
      { kind: 'move', lead: 'buyer', step: 'target' },
    ],
  ],
  link: ['to|of|in|on|over|about|for|regarding'],
  denial: [
    'deny~ ((reports|rumours|claims) (of|about))?',
    '(dismiss~|play~ down) (reports|rumours|claims) (of|about)',
  ],
  across: ['(<when>|<lately>)? with (CLUB:partner|ROLE side?) (<when>|<lately>)?'],

  talksNoun: ['<talksWord>* (talks|talk|negotiations|discussions)'],
  talksWord: [
    ...koreanRules('qualifierKo', { 'formal|official': '공식', 'fresh|further|new': '추가' }),
    'initial|direct|concrete|positive|active|early|preliminary|exploratory|ongoing|transfer|club to club|round of|regular|detailed|extensive|face to face',
  ],
  agreementWord: [
    'full|total|complete|club to club',
    ...koreanRules('agreementKo', { 'verbal|verbally': '구두', pre: '사전' }),
  ],
  inPrinciple: [['in principle', { agreementKo: '원칙적' }]],

  /** Steps that a club or a person can take. */
  sharedProgress: [
    [
      '(in|confirm~|open~|reopen~|begin~|start~|enter~|resume~|continue~|holding|hold|holds|locked in|have) <talksNoun> <across>? (to (discuss|explore))?',
      { step: 'talks' },
    ],
    ['(negotiating|negotiate) <across>?', { step: 'talks' }],
    [
      '(held|had) (<talksNoun>|direct? (meeting|meetings)) <across>? (to (discuss|negotiate))?',
      { step: 'talksHeld', past: true },
    ],
    [
      '(in|at) (advanced|final) (stages of)? <talksNoun> <across>?|advancing to final stages|(advance|advances|advancing) in <talksNoun> <across>?|make~ progress (in|with) <talksNoun> <across>?',
      { step: 'advancedTalks' },
    ],
    ['<agreementWord>? agree~ (terms|every detail)? <inPrinciple>? <across>?', { step: 'agreed' }],
    [
      '(reach~|strike~)? <agreementWord>* agreement <inPrinciple>? (in place)? <across>?',
      { step: 'agreed' },
    ],
    [
      '(complete~|seal~|finalise~|finalize~|wrap~ up|tie~ up|conclude~|secure~|clinch~)',
      { step: 'done' },
    ],
    [
      '(interested|keen)|(show~|express~|register~|retain~|maintain~|hold~|have|has|renew~|rekindle~|revive~|step~ up|accelerate~)? <interestNoun>',
      { step: 'interest' },
    ],
    ['no interest', { step: 'interest', mood: 'not' }],
    ['linked (with|to)', { step: 'linked' }],
    [
      '(in|have|had) (initial|direct|fresh|new|club to club)* (contact|contacts) <when>? <across>?',
      { step: 'contact' },
    ],
    [
      '(in touch|(get~|got) in touch|keep~ in contact|remain in contact|in (active|regular|constant|close) contact) <across>?',
      { step: 'contact' },
    ],
    [
      '(speak~|talking) (to|with) CLUB:partner|(engaged in|involved in|initiate~|launch~|step~ up|accelerate~|intensify~|schedule~ new round of) <talksNoun> <across>?',
      { step: 'talks' },
    ],
    [
      '(meet~|had direct? meeting) with? CLUB:partner <when>? to (discuss|negotiate)',
      { step: 'talksHeld' },
    ],
  ],
  interestNoun: ['(strong|genuine|concrete|serious|firm|initial|long standing)? interest'],

  progress: [
    '<sharedProgress>',
    [
      '(agree~|agree~ on) (all)? (details|terms) (of|for)|strike~|reach~|(seal~|close~|closing) <agreementWord>* agreement <across>?',
      { step: 'agreed' },
    ],
    ['accelerate~|step~ up|advance on', { step: 'target' }],
    ['(sign~|approve~) all? (documents|paperwork)', { step: 'papersSigned' }],
    [
      '(confirm~|announce~|can confirm|<pleased> (confirm|announce))',
      { step: 'done', official: true },
    ],
    [
      '(eye|eyes|eyeing|target|targets|targeting|chase|chasing|pursue|pursues|pursuing)',
      { step: 'target' },
    ],
    ['want|wants', { step: 'done', mood: 'wanting' }],
    '<raceStep>',
    ['(discuss|discussing) <across>?', { step: 'talks' }],
    ['start~ (direct|initial)? (contact|contacts) <across>?', { step: 'contact' }],
    ['(exchange~|check~) all? (documents|paperwork)', { step: 'advancedTalks' }],
    [
      'reignite~|rekindle~|revive~|intensify~|(make~|launch~) (fresh|new|late|final)? (attempt|push)',
      { step: 'target' },
    ],
    ['(complete~|exchange~ and sign~) all? (documents|paperwork)', { step: 'papersSigned' }],
    [
      '(pull~ plug on|call~ off|back~ out of|pull~ out of|abandon~|scrap~|shelve~) plans?',
      { step: 'withdrew' },
    ],
    ['close', { step: 'done' }],
    ['(proceed|proceeding|go ahead) with', { step: 'target' }],
  ],
  raceStep: [
    [
      '(make~|renew~|reopen~|establish~|initiate~) (initial|direct|fresh|formal|new|shock|club to club)* (contact|contacts|approach) (<when>|<lately>)? ((with|to) CLUB:partner <when>?)?',
      { step: 'contact' },
    ],
    [
      '(approach|approaches|contact|contacts|(have|has) (approached|contacted)) CLUB:partner',
      { step: 'contact' },
    ],
    [
      'make~ (initial|fresh|formal)? (enquiry|enquiries|inquiry) ((with|to) CLUB:partner)?|enquire~|inquire~|ask~ (CLUB:partner)? about',
      { step: 'enquiry' },
    ],
    [
      '(join~|enter~) (race|battle|chase|hunt)|(rival|rivals|join~) CLUB (and CLUB)? in (race|battle|chase|hunt)|enter~ race with CLUB',
      { step: 'joinedRace' },
    ],
    [
      'in (race|running|hunt)|(rival|rivalling|battle|battling|fight|compete with|competing with|vying with) (CLUB (, CLUB)* (and CLUB)?|(city|european|COMPETITION) (rivals|sides|clubs|giants))|in competition (with CLUB (and CLUB)?)?|face CLUB (and CLUB)? in race|battle|battling|competing|fight|tussle|vie|vying|(face|faces|facing) (stiff|major|strong)? competition (from CLUB (and CLUB)?)?',
      { step: 'inRace' },
    ],
    [
      '(lead|leads|leading) (CLUB (and CLUB)? in)? (race|chase|way|battle)|(emerge~ as)? (favourites|frontrunners|front runners)|in (pole position|driving seat)',
      { step: 'leadingRace' },
    ],
    [
      '(pull~|drop~) out of race?|withdraw~ from race?|walk~ away from|(end~|drop~|abandon~) (interest|pursuit)|give~ up on',
      { step: 'withdrew' },
    ],
    ['cool~ interest', { step: 'cooled' }],
    [
      '(start~|open~|activate~|reactivate~) (direct|initial)? (contact|contacts) <across>?',
      { step: 'contact' },
    ],
    ['(reach~ out to|sound~ out|call~) CLUB:partner', { step: 'contact' }],
    [
      '(ask~|call~) CLUB:partner? (for information|for deal conditions|to be informed)',
      { step: 'enquiry' },
    ],
    [
      '(ahead|in front|in driving seat|best placed|leading (contenders|candidates)|(move~|surge~) ahead|take~ lead) (of CLUB (and CLUB)?)? in (race|battle|chase)|(clear|firm|early) (favourites|frontrunners|front runners)|favorites|(favourites|frontrunners|front runners|in pole position) in race',
      { step: 'leadingRace' },
    ],
    [
      '(go~|going|locked in|in) (transfer|NUMBER way)? (battle|tussle|head to head) (with CLUB (and CLUB)?)?|(back|remain) in race|in (mix|frame|contention)|in race with CLUB (and CLUB)?',
      { step: 'inRace' },
    ],
    [
      'out of (race|running)|(bow~|pull~|drop~) out of (race|running|talks|negotiations)|leave~ race',
      { step: 'withdrew' },
    ],
    [
      '(emerge~ as|among) (contenders|rivals)|in NUMBER way (race|battle|fight)',
      { step: 'inRace' },
    ],
    [
      '(ask~ to be (kept)? informed|ask~ for (information|details|conditions))',
      { step: 'enquiry' },
    ],
  ],
  ownProgress: [
    '<sharedProgress>',
    ['(reject~|turn~ down|snub~|decline~|refuse~) chance?', { step: 'refused' }],
    ['(ask~|request~) club?', { step: 'requested' }],
    ['want|wants|favour|favours|prefer|prefers|would prefer', { step: 'done', mood: 'wanting' }],
    ['agree~ personal terms <across>? (ahead of)?', { step: 'personalTerms' }],
    ['accept~|say~ yes', { step: 'agreed' }],
    ['eye|eyes|eyeing|target|targets|dream~ of', { step: 'done', mood: 'wanting' }],
  ],
};
