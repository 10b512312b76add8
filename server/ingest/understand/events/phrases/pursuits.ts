import type { Phrases } from '../parser/pattern';

/** Steps whose object is the player, and which only a suitor takes. */
export const pursuits: Phrases = {
  pursuit: [
    [
      '(interested in|keen on|(show~|express~|register~|retain~|maintain~|hold~|have|has|renew~|rekindle~|revive~|step~ up|accelerate~)? <interestNoun> in)',
      { step: 'interest' },
    ],
    [
      '((among|join~ (list of)?) (NUMBER|several|number of)? COMPETITION? (clubs|sides|teams)|latest club) (who are)? (interested in|keen on) signing?',
      { step: 'interest' },
    ],
    ['no interest in', { step: 'interest', mood: 'not' }],
    ['want|wants', { step: 'done', mood: 'wanting' }],
    [
      'consider|considers|considering|explore|exploring|weigh~ up',
      { step: 'done', mood: 'considering' },
    ],
    ['close~ in on|closing on', { step: 'done', mood: 'close' }],
    [
      'eye|eyes|eyeing|target|targets|targeting|targeted|chase|chasing|pursue|pursues|pursuing|set sights on signing?|(move|moves|make~ (move|moves)|made move) (for|to sign)|switch~ focus to|step~ up pursuit of|turn~ attention to|earmark~|(push~|insist~) for|(make~ another|renew~) attempt to sign|in pursuit of',
      { step: 'target' },
    ],
    [
      'monitor~|track~|scout~|watching|look at|looking at|looked at|keep~ close? (tabs|eye) on|send~ scouts to (watch|follow|monitor)',
      { step: 'monitoring' },
    ],
    ['shortlist~', { step: 'shortlisted' }],
    ['linked (with|to)', { step: 'linked' }],
    ['<raceStep> (for|over|about|in|of|on)', {}],
    ['not (pursuing|targeting)', { step: 'target', mood: 'not' }],
    ['(long term|big)? admirers of', { step: 'interest' }],
    ['like|likes|appreciate', { step: 'interest', vague: true }],
    ['turn~ to', { step: 'target', vague: true }],
    ['(approach~ CLUB:partner to ask for)', { step: 'enquiry' }],
    ["hijack~ (CLUB 's?)? <dealWord>* (move|deal|pursuit) (for|of)", { step: 'hijacking' }],
    [
      'beat~ CLUB (and CLUB)? to (sign|MONEY:fee? signing of|signature of)?|win~ transfer? (race|battle) (for|to sign)',
      { step: 'wonRace' },
    ],
    ['(break~|smash~) (club|transfer)* record to (sign|land)', { step: 'agreed' }],
    ['line~ up', { step: 'done', mood: 'trying', vague: true }],
    ['miss~ out on', { step: 'missedOut' }],
    [
      '(battle it out|go head to head) (with CLUB (and CLUB)?)? (for|over|to sign)',
      { step: 'inRace' },
    ],
    ['offered chance to sign', { step: 'offered' }],
    ['(make~|identify~) (priority|target) of|prioritise|prioritises', { step: 'topTarget' }],
    ['(keep~|have) eye on|(run~|running) rule over', { step: 'monitoring' }],
    ['swoop for', { step: 'target' }],
    [
      '<amongClubs> (interested in|keen on|(showing|with|to have shown|to show) <interestNoun> in|chasing|targeting|pursuing|eyeing|in race for|linked with|considering (move for)?) signing?',
      { step: 'interest' },
    ],
    [
      '<amongClubs> (monitoring|tracking|watching|following|scouting|keeping (tabs|close? eye) on)',
      { step: 'monitoring' },
    ],
    [
      '<amongClubs> (calling for|asking (for|about)|enquiring about|to (have)? (enquire~|ask~) about)',
      { step: 'enquiry' },
    ],
    [
      '(reignite~|intensify~|ramp~ up|firm~ up|confirm~|declare~|signal~) <interestNoun> in|credited with <interestNoun> in|(fans|admirers) of|admire|admires',
      { step: 'interest' },
    ],
    [
      '(reignite~|rekindle~|revive~|intensify~|ramp~ up|accelerate~|continue~|renew~|launch~) (pursuit of|chase for)|(go|going|come back|go back) (in)? for|(zero~|home~) in on|(circle|circling) for?|(make~|launch~) (play|push) for|(switch~|shift~|turn~) (attention|focus|sights) (to|towards)|work~ on',
      { step: 'target', vague: true },
    ],
    [
      '(keep~|keeping) (close)? watch on|check~ on|keep~ (close)? eye to',
      { step: 'monitoring', vague: true },
    ],
    ['ask~ for', { step: 'enquiry', vague: true }],
    ['not in (race|running) for', { step: 'inRace', mood: 'not' }],
    ['(be|been)? offered opportunity to sign', { step: 'offered' }],
    ['not given up (hope)? (of|on) signing?', { step: 'target' }],
    ['launch~ bid to sign', { step: 'target', vague: true }],
    ['(alerted to availability of|on alert (for|over))', { step: 'monitoring', vague: true }],
  ],
  amongClubs: [
    '(among|amongst|NUMBER of) (NUMBER|several|many|multiple|(number|host|group|list) of)? (top|european|COMPETITION|COUNTRY)* (clubs|sides|teams|those) (who are|who have been)?',
    'latest COMPETITION? (club|side|team)',
  ],
};
