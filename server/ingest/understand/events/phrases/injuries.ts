import type { Phrases } from '../parser/pattern';

const INJURY = { kind: 'injury', lead: 'person' } as const;

/** Injuries and returns. Missing a match is an injury only where the post names one. */
export const injuries: Phrases = {
  injuryDetail: [
    '(with|due to|because of|through|after|following) <harm> (ROLE? (suffered|sustained|picked up))?',
    'after <getHurt>',
    '(for|of) <missed>',
    '<until>',
    'until (at least)? <returnDate>',
    'after <bodyPart>? surgery',
    '<occasion>',
    '(suffered|sustained|picked up)? on debut|(suffered|sustained|picked up) <occasion>',
    'injured',
  ],
  nationalGames: [
    "COUNTRY 's? COMPETITION? (squad|duty|camp|qualifiers|friendlies|games) ((against|with) COUNTRY (and COUNTRY)?)?",
  ],
  sidelines: ['rule~ (out <who>|<who> out)|keep~ <who> out|sideline~ <who>'],
  injuryStep: [
    ['<getHurt>|injured', { step: 'injured' }],
    [
      '(ruled? out (of action)?|sidelined|absent|(ruled out|out|sidelined) <span>|unavailable)',
      { step: 'out' },
    ],
    ['(miss~|sit~ out) <missed>', { step: 'out' }],
    [
      '(forced to)? (withdraw~|pull~ out) (from|of) <nationalGames>',
      { step: 'out', roundKo: '대표팀 경기' },
    ],
    ['<span> (out|on sidelines)', { step: 'out' }],
    ['(in|emerge~ as)? (serious|major|big|injury|fitness)* (doubt|doubtful)', { step: 'doubtful' }],
    [
      '(doubt|doubtful) to (face|play) CLUB:opponent|(face|faces|facing) late? fitness test',
      { step: 'doubtful' },
    ],
    [
      '(spark~|suffer~|give~ CLUB|hand~ CLUB)? fresh? <bodyPart>? injury (scare|concern|worry) (for CLUB)?',
      { step: 'scare' },
    ],
    ['(avoid~|escape~) (serious|major|long term) <bodyPart>? (injury|damage)', { step: 'spared' }],
    ['assessed', { step: 'assessed' }],
    [
      '(undergo~|have|has|had) (successful|minor)* <bodyPart>? (surgery|operation|surgical procedure) (on (<harm>|<bodyPart>))?',
      { step: 'surgery' },
    ],
    [
      '(need|needs|require|requires) <bodyPart>? (surgery|operation) (on (<harm>|<bodyPart>) (ROLE (suffered|sustained))?)?',
      { step: 'surgery', mood: 'needed' },
    ],
    [
      '(back (in|to)|return~ to|resume~) (CLUB:club|full|team|group|first team)* training (with CLUB:club)? <when>?',
      { step: 'training' },
    ],
    [
      '(return~|back|make~ (return|comeback)) from <harm>|(make~)? injury (return|comeback)',
      { step: 'back' },
    ],
    ['(return~|back) to (action|fitness)', { step: 'back' }],
    ['(passed|declared) fit|fit to (play|start|return)', { step: 'fit' }],
    [
      '(passed|declared)? (fit|available) (to (face|play|start against)|against) CLUB:opponent',
      { step: 'fit' },
    ],
    [
      '(limp~|hobble~) off|(forced|stretchered|carried) off|(go~|went|come~|taken) off injured',
      { step: 'forcedOff' },
    ],
    [
      '((have|undergo) further? (scan|scans|assessment|tests)|further? (scan|scans)) (on <harm>)? <when>?',
      { step: 'scan' },
    ],
    [
      '(suffer~|has|hit by|dealt) (fresh|new|another)? <bodyPart>? injury? setback (in (recovery|return) (from <harm>)?)?',
      { step: 'setback' },
    ],
    ['miss~ training|absent from (CLUB:club)? (pre season)? training', { step: 'missedTraining' }],
    ['(passed|declared)? (fit|available) for <missed>', { step: 'fit' }],
  ],
  /** A manager's own words, or "Blow for Leeds as…", only introduce the news. */
  report: [
    ['COUNTRY (outlet|newspaper) OUTLET reports that?', { hedged: true, relayed: true }],
    ['PERSON:speaker : "', { asserted: true }],
    'CLUB (dealt|handed|suffer~|get~|receive~|hit by|given) <newsWeight>* (blow|boost) (as|with|after)',
    '<newsWeight>* (blow|boost) for CLUB as',
  ],
  background: [['"', { kind: 'injury' }]],
  /** Time already missed is no forecast. */
  trap: [
    '<subject> (has|have|had) been (out|sidelined|absent|unavailable) (of action)? (for|since|with)',
  ],
  newsWeight: ['major|huge|big|fresh|another|massive|injury|fitness'],
  clause: [
    [
      '<subject> <aux> not (fit|available) (to face CLUB:opponent|for <missed>) <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'set' },
    ],
    [
      '<subject> will not (be back|return|play) until (<returnDate>|<untilMonth>) <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'set' },
    ],
    [
      '<subject> <aux> <wrapper> (return|be back) (in|within) <span> <injuryDetail>*',
      { ...INJURY, step: 'back' },
    ],
    [
      '<subject> will not (play|feature|be (fit|available|ready)) (against CLUB:opponent|for <missed>|in <missed>|to face CLUB:opponent) <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'set' },
    ],
    [
      '<subject> <aux> in contention (to (face|play) CLUB:opponent|to (play|feature) against CLUB:opponent|for (CLUB:opponent <game>|<game> (against|with|at|to) CLUB:opponent)) <when>?',
      { ...INJURY, step: 'fit', mood: 'could' },
    ],
    [
      '<subject> <aux> <wrapper> return (against CLUB:opponent|for <missed>) <injuryDetail>*',
      { ...INJURY, step: 'back' },
    ],
    [
      '<subject> <aux> (close to|near~|close~ in on) (return|comeback|fitness) (from <harm>)?',
      { ...INJURY, step: 'back', mood: 'close' },
    ],
    [
      '<subject> <aux> (face|faces|facing|set for) <span> (absence|lay off|layoff) <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'expected' },
    ],
    [
      '<subject> <aux> (face|faces|facing) <bodyPart>? surgery',
      { ...INJURY, step: 'surgery', mood: 'could' },
    ],
    [
      '<subject> <aux> feared to have <getHurt> <injuryDetail>*',
      { ...INJURY, step: 'injured', suspected: true },
    ],
    [
      '<subject> (may|might) have <getHurt> <injuryDetail>*',
      { ...INJURY, step: 'injured', suspected: true },
    ],
    ['<harm> <mood> <sidelines> <injuryDetail>*', { ...INJURY, step: 'out' }],
    ['PERSON:speaker <aux> <sidelines> <injuryDetail>*', { ...INJURY, step: 'out' }],
    [
      "(PERSON:speaker|CLUB) <aux> (confirm~|reveal~) <who> 's? <harm> <injuryDetail>*",
      { ...INJURY, step: 'injured' },
    ],
    [
      "(PERSON:speaker|CLUB) <aux> (confirm~|reveal~) <who> 's? injury? setback",
      { ...INJURY, step: 'setback' },
    ],
    [
      "<who> 's season <aux> (over|ended) (by <harm>)? <injuryDetail>*",
      { ...INJURY, step: 'out', seasonOver: true },
    ],
    [
      'PERSON:speaker (expect|expects) <who> to be? <injuryStep> <injuryDetail>*',
      { ...INJURY, mood: 'expected' },
    ],
    [
      '(PERSON:speaker|CLUB) <aux> (hope|hopes|hopeful|optimistic) that? <who> (will|can|could) be? <injuryStep> <injuryDetail>*',
      { ...INJURY, mood: 'could' },
    ],
    ["CLUB <aux> (to|will) assess <who> 's? <harm>", { ...INJURY, step: 'assessed', mood: 'set' }],
    [
      "CLUB <aux> (sweat~ (on|over)|(face|faces|facing|suffer~|dealt|handed) <newsWeight>*) <who> 's? (fitness|<bodyPart>? injury (scare|concern|worry))",
      { ...INJURY, step: 'scare' },
    ],
    [
      'CLUB <aux> (suffer~|dealt|handed|hit by) <newsWeight>* <who> <harm> blow',
      { ...INJURY, step: 'injured' },
    ],
    ['CLUB <aux> lose~ <who> to <harm> <injuryDetail>*', { ...INJURY, step: 'injured' }],
    ['<subject> <mood> <injuryStep> <injuryDetail>*', INJURY],
    [
      '<subject> (has|is (battling|nursing|struggling with)) <harm> <injuryDetail>*',
      { ...INJURY, step: 'injured' },
    ],
    [
      '<subject> <aux> (face|faces|facing) <span> (out|on sidelines) <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'expected' },
    ],
    [
      'CLUB (expect|expects) <who> to be? <injuryStep> <injuryDetail>*',
      { ...INJURY, mood: 'expected' },
    ],
    [
      '(CLUB (fear|fears)|fears) that? <who> (could|will|may) be? <injuryStep> <injuryDetail>*',
      { ...INJURY, mood: 'could' },
    ],
    [
      'CLUB <aux> (will be|set to be|to be)? without <people> <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'set' },
    ],
    ['CLUB lose <who> (for <span>) <injuryDetail>*', { ...INJURY, step: 'out' }],
  ],
  fragment: [
    ['season over (for <who>)?', { ...INJURY, step: 'out', seasonOver: true }],
    ['<aux> <wrapper> <injuryStep> <injuryDetail>*', INJURY],
  ],
};
