import type { Facts } from '../event';
import type { Phrases } from '../parser/pattern';
import type { NoticeStep } from '../season';
import { koreanRules, MONTHS } from './vocabulary';

export const ofPerson = (step: NoticeStep): Facts => ({ kind: 'notice', lead: 'person', step });
export const ofClub = (step: NoticeStep): Facts => ({ kind: 'notice', lead: 'party', step });

/** National squads, captains, records, fixtures, and where a season leaves a club. */
export const notices: Phrases = {
  nation: ["COUNTRY:abroadKo 's?"],
  callWord: [
    ['first|maiden', { firstTime: true }],
    'senior|shock|surprise|late|latest|NUMBER ROLE|international|<nation>',
  ],
  nationalSquad: [
    '<callWord>* (COMPETITION:competition)? (squad|team) <callDetail>*',
    "PERSON 's (first|latest)? <nation> squad <callDetail>*",
  ],
  callDetail: [
    ['for first time', { firstTime: true }],
    "for (upcoming|next month 's|<untilMonth> 's?)? (COMPETITION|COUNTRY (and COUNTRY)?)? (qualifiers|qualifier|friendlies|friendly|games|matches|fixtures|internationals) ((against|with) COUNTRY (and COUNTRY)?)?",
    'for COMPETITION:competition',
    'by (PERSON|<nation>)',
  ],
  date: [
    '(monday|tuesday|wednesday|thursday|friday|saturday|sunday)? ,? (NUMBER:dayOfMonth <month>|<month> NUMBER:dayOfMonth)',
  ],
  month: koreanRules('monthKo', MONTHS),
  fixture: [
    "CLUB:club (v|vs|and) CLUB:opponent 's? <tie>? COMPETITION? <game>?",
    "CLUB:club 's? <tie>? (home|away)? <game> (against|with|at|to|v|vs) CLUB:opponent",
  ],
  record: koreanRules('recordKo', {
    'youngest ROLE:role (in COMPETITION:competition history|to (play|appear|feature) in COMPETITION:competition)':
      '최연소 출전',
    "youngest COMPETITION:competition ROLE:role|COMPETITION:competition 's youngest ROLE:role":
      '최연소 출전',
    'youngest (scorer|goalscorer) in COMPETITION:competition history': '최연소 득점',
    "youngest COMPETITION:competition (scorer|goalscorer)|COMPETITION:competition 's youngest (scorer|goalscorer)":
      '최연소 득점',
  }),
  clause: [
    [
      '<subject> <mood> (receive~|get~|earn~|win~|handed|given) <callWord>* call up ((to|for) <nationalSquad>|<callDetail>*)',
      ofPerson('calledUp'),
    ],
    [
      '<subject> <mood> ((called up|recalled|added|drafted) (to|into|for)|(named|included|selected|picked) in|called into|return~ to) <nationalSquad>',
      ofPerson('calledUp'),
    ],
    ['<subject> <mood> (called up|recalled) (by|for) <nation> <callDetail>*', ofPerson('calledUp')],
    [
      '<subject> <mood> (earn~|handed|given|get~|win~) <nation> recall <callDetail>*',
      ofPerson('calledUp'),
    ],
    ['<subject> <mood> replace~ PERSON in <nationalSquad>', ofPerson('calledUp')],
    ['<nation> <mood> (call~ up|recall~) <people> <callDetail>*', ofPerson('calledUp')],
    [
      '<subject> <mood> (left out of|(omitted|dropped|axed) from|miss~ out on) <nationalSquad>',
      ofPerson('notCalledUp'),
    ],
    [
      '<subject> <mood> ((retire~|(announce~|confirm~) retirement) from (international football|<nation> duty)|(announce~|confirm~) (international|<nation>) retirement)',
      ofPerson('leftCountry'),
    ],

    ['<subject> <mood> (remain~|stay~ on?|continue~) as? ROLE:role', ofPerson('staysCaptain')],
    ['<subject> <mood> stripped of CLUB:club? captaincy', ofPerson('lostCaptaincy')],
    ['<subject> <aux> (nominated|shortlisted) for <award>', ofPerson('nominated')],
    ['<subject> <aux> become~ <record>', ofPerson('setRecord')],

    ['<fixture> <mood> (postponed|called off)', ofClub('postponed')],
    [
      '<fixture> <mood> ((moved|switched|rescheduled|rearranged|brought forward|pushed back) (to|for)) <date>',
      ofClub('rescheduled'),
    ],
    [
      "CLUB:club 's? majority? (owners|ownership) <aux> inject~ further? MONEY:investment (of new? (capital|funding))? (into club)?",
      ofClub('invested'),
    ],

    [
      'CLUB:club <aux> ((win~|clinch~|lift~|retain~|secure~|seal~) (first|second|third|ORDINAL)? COMPETITION:competition (title|trophy)|(win~|lift~|retain~) COMPETITION:competition|crowned COMPETITION:competition champions)',
      ofClub('champions'),
    ],
    [
      'CLUB:club <aux> relegated (from COMPETITION:competition|to COMPETITION)?',
      ofClub('relegated'),
    ],
    [
      'CLUB:club <aux> (promoted|(win~|secure~|seal~|clinch~|earn~) promotion) back? to COMPETITION:competition',
      ofClub('promoted'),
    ],
    [
      "CLUB:club <aux> (qualify~ for (next season 's)? COMPETITION:competition|(secure~|seal~|clinch~) COMPETITION:competition (qualification|football|place|spot))",
      ofClub('qualified'),
    ],
  ],
  background: [
    [
      'over|about|regarding|due to|because of|without (providing|giving|explanation)',
      { kind: 'notice' },
    ],
  ],
};
