import type { Phrases } from '../parser/pattern';
import { koreanRules, MONTHS } from './vocabulary';

const PARTS_OF_MONTH = { early: '초', mid: '중순', late: '말', 'end of': '말' };
const TIMES_OF_MONTHS = Object.fromEntries(
  Object.entries(MONTHS).flatMap(([month, monthKo]) =>
    Object.entries(PARTS_OF_MONTH).map(([part, partKo]) => [
      `${part} ${month}`,
      `${monthKo} ${partKo}`,
    ]),
  ),
);

/** How long a player is out, what he misses, and where it happened. */
export const absences: Phrases = {
  unit: koreanRules('unitKo', {
    'day|days': '일',
    'week|weeks': '주',
    'month|months': '개월',
    'year|years': '년',
    'game|games|match|matches': '경기',
  }),
  countBound: [
    ['up to', { countBound: 'upTo' }],
    ['about|around', { countBound: 'about' }],
    ['at least|minimum of', { countBound: 'atLeast' }],
    ['another|further', { countBound: 'further' }],
  ],
  span: [
    '<countBound>? next? NUMBER:count <unit>',
    ['<countBound>? month', { count: 1, unitKo: '개월' }],
    ['<countBound>? fortnight', { count: 2, unitKo: '주' }],
    ['another <unit>', { count: 1, countBound: 'further' }],
    '(between|about|around)? (NUMBER:count (to|and|or) NUMBER:countTo|PAIR:range) <unit>',
    ...koreanRules('spellKo', {
      'next? (several|few|many|number of|couple of)? weeks': '수주간',
      '(several|few|number of)? months': '수개월간',
      '(extended|lengthy|long|significant|prolonged) (period|spell|time) (of time)?': '장기간',
      'spell|period': '당분간',
    }),
  ],
  returnDate: koreanRules('untilKo', {
    ...TIMES_OF_MONTHS,
    'after (september|october|november|march|next)? international break': 'A매치 휴식기가 끝날 때',
    'new year': '새해',
    'after christmas': '크리스마스 이후',
    'end of year': '연말',
  }),
  game: ['(game|match|clash|trip|visit|fixture|tie|derby|opener|meeting|showdown|test)'],
  missed: [
    '<span>',
    ['((rest|remainder) of|whole|entire)? (season|campaign)', { seasonOver: true }],
    ['(most|majority|much|bulk) of season', { spellKo: '시즌 대부분' }],
    ['start of new? season', { spellKo: '시즌 초반' }],
    "COUNTRY? 's? COMPETITION:competition (campaign|finals)?",
    [
      "(rest|remainder) of COUNTRY? 's? COMPETITION:competition campaign?",
      { roundKo: '잔여 경기' },
    ],
    "(<day> 's?)? (CLUB 's)? (COUNTRY 's)? (crucial|crunch|home|away)? COMPETITION? <round>? <game> <when>? (against|with|at|to|of|v|vs) (CLUB:opponent|COUNTRY:abroadKo) <when>?",
    "(COUNTRY 's)? COMPETITION? <round> <when>? against COUNTRY:abroadKo",
    [
      "COUNTRY 's? upcoming? (games|matches|squad|friendlies|duty|COMPETITION? qualifiers) ((against|with) COUNTRY (and COUNTRY)?)?",
      { roundKo: '대표팀 경기' },
    ],
    'CLUB:opponent <game> <when>?',
    ['(rest|remainder) of year', { untilKo: '연말' }],
    ["(CLUB 's?)? pre season tour", { roundKo: '프리시즌 투어' }],
    ['north london derby', { roundKo: '북런던 더비' }],
    ['merseyside derby', { roundKo: '머지사이드 더비' }],
    ['manchester derby', { roundKo: '맨체스터 더비' }],
  ],
  /** Where and how it happened is not written. */
  occasion: [
    '(in|during) (training|warm up)|on international duty|while? playing for COUNTRY|(while on|on|during) (COUNTRY|international) (duty|break) (with COUNTRY)?',
    'in freak? (accident at home|home (accident|mishap)|training ground accident)',
    "(in|during) ((CLUB|COUNTRY|<day>|last (week|weekend)) 's?)? PAIR? COMPETITION? friendly? (win|victory|defeat|loss|draw|game|match) ((over|against|at|to|by|with) (CLUB|COUNTRY))?",
    '(against|at) (CLUB|COUNTRY|COMPETITION|GROUND)',
    'on (monday|tuesday|wednesday|thursday|friday|saturday|sunday)|last (week|weekend)|today|tonight',
  ],
};
