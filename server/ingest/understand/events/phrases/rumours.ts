import type { Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES, SELLS } from './sides';

/** Interest in a player, short of talks or a bid. */
export const rumours: Phrases = {
  /** Steps whose object is the player, and which only a suitor takes. */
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
      'monitor~|track~|scout~|watching|look at|looking at|looked at|keep~ (tabs|close? eye) on|send~ scouts to watch',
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
      'beat~ CLUB (and CLUB)? to (sign|MONEY:fee? signing of|signature of)?|win~ (race|battle) (for|to sign)',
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
      '(reignite~|rekindle~|revive~|intensify~|ramp~ up|accelerate~|continue~|renew~|launch~) (pursuit of|chase for)|(go|going|come back|go back) (in)? for|(zero~|home~) in on|circle|circling|(make~|launch~) (play|push) for|(switch~|shift~|turn~) (attention|focus|sights) (to|towards)|work~ on',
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
  ],
  rank: [
    [
      '(main|top|priority|primary|leading|(number|no) NUMBER|first choice) <window>? transfer? target|priority',
      { step: 'topTarget' },
    ],
    [
      '(key|potential|possible|realistic|major|long term)? <window>? transfer? (target|signing|option)',
      { step: 'target' },
    ],
  ],
  list: [
    'transfer? (shortlist|list|wishlist|wish list|radar|sights) (of (wide|potential|possible)? (options|targets|candidates))? (for <window> (/ <window>)?)?',
  ],

  clause: [
    ["<clubs> <mood> <pursuit> <wanted> ('s? contract? situation)? <term>*", BUYS],
    ['<clubs> <mood> (make~|identify~|see|view|consider|have|has) <who> as? <rank> <term>*', BUYS],
    ['<clubs> <mood> add~ <who> <term>* to <list> <term>*', { ...BUYS, step: 'shortlisted' }],
    ['<clubs> <mood> make~ <who> (contact|approach)', { ...BUYS, step: 'contact' }],
    ['<clubs> <mood> make~ <who> enquiry', { ...BUYS, step: 'enquiry' }],
    [
      '<clubs> <aux> approached by CLUB:to (for|over|about) <who> <term>*',
      { ...SELLS, step: 'contact' },
    ],
    [
      "<subject> <mood> (emerge~ as|become~)? (<rank> (for|of) <clubs>|CLUB:club 's? <rank>) <term>*",
      BUYS,
    ],
    [
      '<subject> <aux> (wanted|targeted|pursued|eyed|chased|lined up) by <clubs> <term>*',
      { ...BUYS, step: 'target' },
    ],
    [
      '<subject> <aux> (attract~|draw~) <interestNoun> from <clubs> <term>*',
      { ...BUYS, step: 'interest' },
    ],
    [
      '<subject> <aux> being? (monitored|tracked|watched|scouted) by <clubs> <term>*',
      { ...BUYS, step: 'monitoring' },
    ],
    [
      "<subject> <aux> (among names|high|emerge~|top)? (on|in|of) (CLUB:club 's? <list>|<list> (of|at) <clubs>) <term>*",
      { ...BUYS, step: 'shortlisted' },
    ],
    ['<subject> <aux> linked (with|to) CLUB:to <term>*', { ...MOVES, step: 'linked' }],
    [
      '<clubs> <aux> approached by CLUB:to <lately> (for|over|about) <who>',
      { ...SELLS, step: 'contact' },
    ],
    [
      '<subject> (interests|is of interest to|is interesting) <clubs>',
      { ...BUYS, step: 'interest' },
    ],
    ['<subject> <aux> considered by <clubs>', { ...BUYS, step: 'done', mood: 'considering' }],
    [
      '<subject> <aux> (picks|chooses|picked|chosen) CLUB:to over CLUB',
      { ...MOVES, step: 'chose' },
    ],
    [
      'no (active|direct)? (contact|contacts) (taking place)? between CLUB:club and CLUB:partner (for|over|about) <who>',
      { ...DEALS, step: 'contact', mood: 'not' },
    ],
    [
      '<someClubs> <aux> (interested in|keen on|want|chasing|monitoring|tracking|eye|eyeing) <who>',
      { ...MOVES, step: 'courted' },
    ],
    [
      '<subject> <aux> ((attract~|draw~) <interestNoun> from|wanted by) <someClubs>',
      { ...MOVES, step: 'courted' },
    ],
    ['<subject> <aux> in demand', { ...MOVES, step: 'courted' }],
    ['<clubs> <mood> (join~|enter~) <who> (race|chase)', { ...BUYS, step: 'joinedRace' }],
    ['<clubs> <mood> (lead|leads|leading) <who> (race|chase)', { ...BUYS, step: 'leadingRace' }],
    [
      '<clubs> <mood> (step~ up|accelerate~) <who> (pursuit|interest|chase)',
      { ...BUYS, step: 'target' },
    ],
    [
      '<clubs> <mood> (end~|drop~|abandon~) <who> (pursuit|interest|chase)',
      { ...BUYS, step: 'withdrew' },
    ],
    ['<clubs> <mood> cool~ <who> interest', { ...BUYS, step: 'cooled' }],
    ["<clubs> <aux> among <who> 's? (suitors|admirers)", { ...BUYS, step: 'interest' }],
    [
      "<clubs> <mood> (contact|contacts|contacted|approach|approached|meet~ with?) <who> 's? (agent|agents|representatives|camp)",
      { ...BUYS, step: 'contact' },
    ],
    ["<clubs> <mood> ask~ (for|about) <who> 's? <deal> conditions", { ...BUYS, step: 'enquiry' }],
    ["<subject> (tops|heads) CLUB:club 's? <list>", { ...BUYS, step: 'topTarget' }],
    ['<subject> <aux> offered to <clubs> <term>*', { ...BUYS, step: 'offered' }],
    ['<subject> <mood> (interested in|keen on) CLUB:to', { ...MOVES, step: 'interest' }],
    [
      '<clubs> <aux> (prepare|prepares|preparing|ready) <bidWord>* approach for <wanted> <term>*',
      { ...BUYS, step: 'contact', mood: 'preparing' },
    ],
    [
      '<clubs> <mood> hijack~ <dealWord>* <who> (move|deal|transfer)',
      { ...BUYS, step: 'hijacking' },
    ],
    ['<subject> <aux> linked (with|to) <clubs> and CLUB:otherClubs', { ...BUYS, step: 'linked' }],
    [
      '<subject> <aux> (among|NUMBER of) (main|top|leading)? (targets|options|candidates|names) (for|being? (considered|monitored) by) <clubs> <term>*',
      { ...BUYS, step: 'shortlisted' },
    ],
    ['<clubs> <mood> include~ <who> (in|on) <list>', { ...BUYS, step: 'shortlisted' }],
    [
      "<subject> <aux> (catch~|caught) (eye of <clubs>|CLUB:club 's eye)",
      { ...BUYS, step: 'interest' },
    ],
    [
      '<subject> <aux> (attract~|interesting|interests) (<someClubs>)',
      { ...MOVES, step: 'courted' },
    ],
    ['<subject> <aux> (target|top target) for <someClubs>', { ...MOVES, step: 'courted' }],
    [
      '<someClubs> <aux> (battle|battling|compete|competing|in race|vying) (for|to sign) <who>',
      { ...MOVES, step: 'courted' },
    ],
    ['<subject> <aux> lined up for <wish>', { ...MOVES, step: 'linked' }],
    [
      '<clubs> <mood> (eye|eyes|eyeing|target|targets|plot|plotting) <dealWord>* <who> deal',
      { ...BUYS, step: 'target' },
    ],
    [
      '<subject> <aux> linked with (return to (CLUB:to|COUNTRY:abroadKo|COMPETITION:competition)|CLUB:to return)',
      { ...MOVES, step: 'linked' },
    ],
    ['<subject> <aux> would choose CLUB:to over CLUB', { ...MOVES, step: 'done', mood: 'wanting' }],
    [
      '<clubs> <mood> (add~|put|puts|place~|have|has|keep~|include~) <people> (from CLUB:from)? (high|top)? (to|on|in|of) <list> <term>*',
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      "<subject> <aux> (top of|tops|heads) (<list> (of|at|for) CLUB:club targets?|CLUB:club 's? <list>) <term>*",
      { ...BUYS, step: 'topTarget' },
    ],
    ["(CLUB:club 's? <rank>|<rank> (for|of) CLUB:club) <term>* (is|remains) <who>", BUYS],
    [
      "<subject> <aux> high? (among|NUMBER of) (main|top|leading|several|NUMBER)? (targets|options|candidates|names|players|ROLE) (CLUB:club <aux> (considering|monitoring|looking at|tracking)|(on|in) (CLUB:club 's? <list>|<list> (of|at|for) CLUB:club)) <term>*",
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      '<subject> <aux> (subject of|generating|receiving|attracting) <interestNoun> from <clubs> <term>*',
      { ...BUYS, step: 'interest' },
    ],
    [
      '<subject> <aux> (attract~|draw~|subject of) COMPETITION:competition interest',
      { ...MOVES, step: 'courted' },
    ],
    [
      '<someClubs> <aux> (watching|scouting|target|targeting|ask~ (about|for)|approach~ CLUB:from (for|about|over)|make~ (approach|approaches|enquiries) (for|about)|following|circling|keeping tabs on|(show~|register~|express~) <interestNoun> in|(interested in|keen on) signing|(want|keen) to sign|enquire~ about) <who> <term>*',
      { ...MOVES, step: 'courted' },
    ],
    ['<subject> <aux> being linked (with|to) <wish> <term>*', { step: 'linked', lead: 'person' }],
    [
      '<clubs> <mood> (approach~|contact~) CLUB:partner to sign <wanted> <term>*',
      { ...BUYS, step: 'contact' },
    ],
    ['<clubs> <aux> (are|is) after <wanted> <term>*', { ...BUYS, step: 'target' }],
    [
      "(there ('s|is|are))? (nothing|no (talks|negotiations|contacts|contact) (or (talks|negotiations|contacts))? (ongoing|taking place)?) between (CLUB:club and <who>|<who> and CLUB:club)",
      { kind: 'unclearDeal', lead: 'party', direct: true, step: 'talks', mood: 'not' },
    ],
    [
      '<subject> <aux> (of interest to|interesting|admired by|appreciated by|liked by|on radar of) <clubs> <term>*',
      { ...BUYS, step: 'interest', vague: true },
    ],
    [
      'PERSON:person and PERSON:otherPeople <aux> emerge~ as ROLE? targets for <clubs>',
      { ...BUYS, step: 'target' },
    ],
    [
      '<subject> <aux> (targeted|wanted|eyed|tracked) by <someClubs>',
      { ...MOVES, step: 'courted' },
    ],
    [
      "<subject> <aux> (among|NUMBER of) CLUB:club 's? (main|top|leading|priority)? <window>? (transfer)? (targets|options) <term>*",
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      '<subject> <aux> emerge~ as (potential|possible)? replacement for PERSON at CLUB:club',
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      '<subject> <aux> (picks|chooses|picked|chosen) CLUB:to ahead of CLUB (and CLUB)?',
      { ...MOVES, step: 'chose' },
    ],
    [
      '<clubs> <mood> in <talksNoun> (for|to sign) ROLE (as|and|with) PERSON:person (is|as)? NUMBER of (main|top)? (targets|candidates)',
      { ...BUYS, step: 'shortlisted' },
    ],
    [
      '<clubs> <aux> in <talksNoun> (for|to sign) ROLE (as|and|with) PERSON:person (is|as)? <rank>',
      BUYS,
    ],
  ],
  someClubs: [
    '(NUMBER|several|multiple|many|host of|number of|ROLE of|more)? top? (COMPETITION:competition|COUNTRY:abroadKo|european)? (clubs|sides|teams|heavyweights|quartet) all?',
    'clubs (in|from) (COMPETITION:competition|COUNTRY:abroadKo)',
  ],
  amongClubs: [
    '(among|amongst|NUMBER of) (NUMBER|several|many|multiple|(number|host|group|list) of)? (top|european|COMPETITION|COUNTRY)* (clubs|sides|teams|those) (who are|who have been)?',
    'latest COMPETITION? (club|side|team)',
  ],
};
