import { by, type Phrases } from '../parser/pattern';

const DONE = { step: 'done' } as const;

/**
 * The steps that any deal passes through, crossed with what it is for. The files for moves, contracts and
 * managers add what a club aims at (`aim`) or does (`act`), and the same for a person (`wish`, `ownAct`).
 */
export const deals: Phrases = {
  clubPart: [
    '<mood> <clubStep> <term>*',
    ['<aux> <hedge>? <wrapper> <aim> <term>*', DONE],
    ['<aux> <denial> (<progress> <about>? <aim>|<pursuit> <wanted>) <term>*', { mood: 'denied' }],
    ['<aux> <denial> <aim> <term>*', { ...DONE, mood: 'denied' }],
    '<aux> (tell~|inform~) CLUB that? they <mood> <clubStep> <term>*',
  ],
  clubStep: [
    '<progress> <about>? <aim>',
    ['<act>|(get|make) <aim> (done|over line|sealed|happen)', DONE],
    ['get <aim> agreed', { step: 'agreed' }],
    ['fail~ to <aim>', { step: 'missedOut' }],
  ],
  ownPart: [
    '<telling>? <mood> <ownStep> <term>*',
    ['<telling>? <aux> <hedge>? <wrapper> <wish> <term>*', { ...DONE, lead: 'person' }],
    ['<aux> <denial> <wish> <term>*', { ...DONE, mood: 'denied', lead: 'person' }],
  ],
  telling: ['<aux> (tell~|inform~) (club|CLUB:from) that? ROLE'],
  ownStep: [
    ['<ownProgress> <about>? <wish>', { lead: 'person' }],
    ['<ownAct>', { ...DONE, lead: 'person' }],
  ],
  about: ['to|of|in|on|over|about|for|regarding'],
  denial: ['(deny~|dismiss~|play~ down) (reports|rumours|claims) (of|about)|deny~'],
  across: ['with (CLUB:partner|ROLE side?)'],

  talks: ['<talksWord>* (talks|talk|negotiations|discussions)'],
  talksWord: [
    ['formal|official', { qualifier: 'formal' }],
    'positive|active|fresh|further|new|initial|early|preliminary|exploratory|ongoing|transfer|club to club|round of|serious|face to face',
  ],
  inTalks: [
    `in|confirm~|open~|reopen~|begin~|start~|enter~|resume~|continue~|holding|hold|holds|locked in|have|
     (engaged|involved|progressing) in|initiate~|step~ up|accelerate~|intensify~`,
  ],
  agreement: ['<agreementWord>* agreement <inPrinciple>?'],
  agreementWord: [
    'full|total|complete|club to club',
    ...by('agreement', { verbal: 'verbal|verbally', advance: 'pre' }),
  ],
  inPrinciple: [['in principle', { agreement: 'inPrinciple' }]],
  interest: [
    `(show~|shown|express~|register~|retain~|maintain~|hold~|have|has|renew~|rekindle~|revive~|reignite~|step~ up|
      accelerate~|intensify~|confirm~|credited with)? (strong|serious|firm|initial|long standing|renewed|growing)? interest`,
  ],
  race: ['(transfer|NUMBER way)? (race|battle|chase|hunt|running)'],

  /** Steps that a club or a person can take. */
  sharedProgress: [
    ...by('step', {
      talks:
        '(<inTalks> <talks>|negotiating|negotiate) <across>? (to (discuss|explore))?|(speak~|talking) (to|with) CLUB:partner',
      talksHeld:
        '((held|had) (<talks>|meeting|meetings) <across>?|meet~ with? CLUB:partner) (to (discuss|negotiate))?',
      advancedTalks: `((in|at) (advanced|final) (stages of)?|advance~ in|make~ (progress|breakthrough) (in|with)) <talks> <across>?|
        advancing to final stages`,
      agreed:
        '(<agreementWord>? agree~ (terms|every detail)? <inPrinciple>?|(reach~|strike~)? <agreement> (in place)?) <across>?',
      done: 'complete~|seal~|finalise~|finalize~|wrap~ up|tie~ up|conclude~|secure~|clinch~',
      interest: 'interested|keen|<interest>',
      linked: 'being? linked (with|to)',
      contact:
        '((in|have|had) (active|initial|fresh|new|regular|close|club to club)* (contact|contacts)|(get~)? in touch) <across>?',
    }),
    ['no interest', { step: 'interest', mood: 'not' }],
  ],
  progress: [
    '<sharedProgress>',
    '<raceStep>',
    ...by('step', {
      agreed:
        'agree~ on? all? (details|terms) (of|for)|break~|smash~|strike~|reach~|(seal~|close~) <agreement> <across>?',
      target: `eye|eyes|eyeing|target|targets|targeting|chase|chasing|pursue|pursues|pursuing|accelerate~|step~ up|reignite~|
        rekindle~|revive~|intensify~|(make~|launch~|renew~) (fresh|new|late|final|another)? (attempt|push)|proceed~ with`,
      papersSigned: '(sign~|approve~|complete~) <papers>',
      advancedTalks: '(exchange~|check~) <papers>',
      talks: '(discuss|discussing) <across>?',
      withdrew:
        '(pull~ plug on|call~ off|cancel~|(back~|pull~) out of|abandon~|scrap~|shelve~) plans?',
    }),
    ['confirm~|announce~|(can|<pleased>) (confirm|announce)', { ...DONE, official: true }],
    ['want|wants', { ...DONE, mood: 'wanting' }],
  ],
  papers: ['all? (documents|paperwork|contracts)'],
  /** Steps that only a suitor takes. */
  raceStep: by('step', {
    contact: `(make~|renew~|reopen~|establish~|initiate~|start~|open~|activate~) (initial|fresh|formal|official|new|shock|club to club)*
      (contact|contacts|approach) ((with|to) CLUB:partner)?|(approach~|contact~|reach~ out to|sound~ out|call~) CLUB:partner`,
    enquiry: `make~ (initial|fresh|formal)? (enquiry|enquiries|inquiry) ((with|to) CLUB:partner)?|enquire~|inquire~|
      (ask~|call~) CLUB:partner? (about|for (information|deal conditions)|to be kept? informed)`,
    joinedRace: '(join~|enter~) (<otherClubs> in)? <race> (with <otherClubs>)?',
    inRace: `(back|locked)? in (<race>|competition|mix|frame) (with <otherClubs>)?|go~ head to head (with <otherClubs>)?|
      (rival~|battle~|fight~|compete~ with|vying with) (<otherClubs>|(city|european|COMPETITION) (rivals|sides|clubs)) (in <race>)?|
      battle~|competing|fight|tussle|vie|vying|face~ ((major|strong)? competition (from <otherClubs>)?|<otherClubs> in <race>)`,
    leadingRace: `(lead|leads|leading) (<otherClubs> in)? (<race>|way)|(emerge~ as)? (clear|firm|early)? (favourites|favorites|frontrunners|front runners) (in <race>)?|
      in (pole position|driving seat) (in <race>)?|(move~)? ahead (of <otherClubs>)? in <race>`,
    withdrew: `((pull~|drop~|bow~)? out of|withdraw~ from|walk~ away from) (<race>|<talks>)|withdraw~ from|walk~ away from|
      (end~|drop~|abandon~) (interest|pursuit|chase)|give~ up on`,
    cooled: 'cool~ interest',
  }),
  ownProgress: [
    '<sharedProgress>',
    ...by('step', {
      refused: '(reject~|turn~ down|snub~|decline~|refuse~) chance?',
      requested: '(ask~|request~) club?',
      personalTerms: 'agree~ personal terms <across>? (ahead of)?',
      agreed: 'accept~|say~ yes',
    }),
    [
      'want|wants|favour|favours|would? prefer|prefers|eye|eyes|eyeing|targets|dream~ of',
      { ...DONE, mood: 'wanting' },
    ],
  ],
};
