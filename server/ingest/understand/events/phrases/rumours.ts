import type { Phrases } from '../parser/pattern';
import { BUYS, DEALS, MOVES, SELLS } from './sides';

/** Interest in a player, short of talks or a bid. */
export const rumours: Phrases = {
  rank: [
    [
      '(main|top|priority|primary|leading|(number|no) NUMBER|first choice) <window>? transfer? target|priority',
      { step: 'topTarget' },
    ],
    ['(key|realistic|major|long term)? <window>? transfer? (target|signing)', { step: 'target' }],
    [
      '(potential|possible) <window>? transfer? (target|signing|option)|realistic? <window>? transfer? option',
      { step: 'shortlisted' },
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
};
