import type { Phrases } from '../parser/pattern';
import { koreanRules } from './vocabulary';

/** Bans, charges, fines, red cards, being left out, and awards. A charge is never written as a verdict. */
export const discipline: Phrases = {
  accused: [
    ['<subject>', { lead: 'person' }],
    ['CLUB:club', { lead: 'party' }],
  ],
  authority: ['by (fa|football association|uefa|fifa|COMPETITION)'],
  offence: koreanRules('offenceKo', {
    misconduct: '부적절한 행위',
    'improper conduct': '부적절한 행위',
    'violent conduct': '폭력 행위',
    '(breaching|breaking|breaches of) fa? (betting|gambling) rules|(betting|gambling) (breaches|offences)':
      '베팅 규정 위반',
    '(breaching|breaking|breaches of) (european? financial|spending|psr|squad cost) rules|(financial|psr) breaches':
      '재정 규정 위반',
    'failing to control players': '선수단 통제 실패',
    doping: '도핑',
  }),
  sanctionDetail: [
    '<authority>',
    '(for|with|over) <offence>',
    'and (MONEY:fine fine|fined MONEY:fine)',
  ],
  ban: [
    'NUMBER:count <unit> (ban|suspension)',
    ['NUMBER:count <unit> touchline ban', { touchline: true }],
  ],
  clause: [
    [
      '<subject> <mood> (handed|given|hit with|receive~|get~|serve~) <ban> <sanctionDetail>*',
      { kind: 'ban', lead: 'person' },
    ],
    [
      '<subject> <mood> (banned|suspended) <authority>? for NUMBER:count <unit> <sanctionDetail>*',
      { kind: 'ban', lead: 'person' },
    ],
    [
      '<subject> <aux> (face|faces|facing) <ban> <sanctionDetail>*',
      { kind: 'ban', lead: 'person', mood: 'could' },
    ],
    [
      '<accused> <mood> charged (<authority> ((with|over|for) <offence>)?|with <offence> <authority>?)',
      { kind: 'charge' },
    ],
    ['<accused> <mood> fined MONEY:fine <sanctionDetail>*', { kind: 'fine' }],
    [
      '<subject> <aux> (sent off|shown straight? red card) (against CLUB:opponent|<occasion>)?',
      { kind: 'redCard', lead: 'person' },
    ],
    [
      'CLUB:club <mood> (deducted|docked) NUMBER:count (point|points) <sanctionDetail>*',
      { kind: 'deduction' },
    ],
    [
      'CLUB:club <mood> (handed|given|hit with) NUMBER:count point deduction <sanctionDetail>*',
      { kind: 'deduction' },
    ],
    [
      '<subject> <aux> (not (on bench|in matchday? squad|(be)? part of CLUB:club? squad)|(left|dropped) (out of|from) CLUB:club? matchday? squad) (for CLUB:club)? (against CLUB:opponent)? <when>?',
      { kind: 'leftOut', lead: 'person' },
    ],
    [
      '<subject> (will not be (part of|in)|will be out of) CLUB:club? squad (against CLUB:opponent)? <when>?',
      { kind: 'leftOut', lead: 'person', mood: 'set' },
    ],
    [
      '(fa|football association|uefa|COMPETITION) <aux> charge~ <accused> ((with|over) <offence>)?',
      { kind: 'charge' },
    ],
    [
      '(fa|football association|uefa|COMPETITION) <aux> (fines|fined|fine) <accused> MONEY:fine <sanctionDetail>*',
      { kind: 'fine' },
    ],
    [
      '<subject> <mood> miss~ next? NUMBER:count <unit> (after (straight)? red card|through suspension)',
      { kind: 'ban', lead: 'person' },
    ],
    ['<subject> <aux> (named|voted|win~) <award>', { kind: 'award', lead: 'person' }],
    ['<award> : <who>', { kind: 'award', lead: 'person' }],
  ],
  award: ['COMPETITION:competition? ROLE:role of <awardPeriod> award? (for <untilMonth>)?'],
  awardPeriod: koreanRules('spellKo', { month: '이달의', 'season|year': '올해의' }),
};
