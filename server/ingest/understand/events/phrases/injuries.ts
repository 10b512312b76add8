import type { Phrases } from '../parser/pattern';
import { koreanRules } from './vocabulary';

const INJURY = { kind: 'injury', lead: 'person' } as const;

/** Injuries and returns. Missing a match is an injury only where the post names one. */
export const injuries: Phrases = {
  bodyPart: koreanRules('bodyPartKo', {
    hamstring: '햄스트링',
    knee: '무릎',
    ankle: '발목',
    calf: '종아리',
    'groin|adductor': '사타구니',
    'thigh|quad|quadriceps': '허벅지',
    foot: '발',
    toe: '발가락',
    hip: '고관절',
    back: '허리',
    shoulder: '어깨',
    wrist: '손목',
    arm: '팔',
    hand: '손',
    leg: '다리',
    head: '머리',
    neck: '목',
    jaw: '턱',
    'rib|ribs': '갈비뼈',
    'muscle|muscular': '근육',
    'achilles tendon?': '아킬레스건',
    metatarsal: '중족골',
    meniscus: '반월판',
    'acl|anterior cruciate ligament (\\( acl \\))?': '전방 십자인대',
    'cruciate ligament': '십자인대',
    'mcl|medial collateral? ligament': '내측 측부 인대',
    'knee ligament': '무릎 인대',
    'ankle ligament': '발목 인대',
  }),
  harmWord: [
    'serious|minor|slight|fresh|new|another|persistent|freak|left|right|long term|nasty|significant',
    ['suspected', { suspected: true }],
  ],
  harm: [
    ['<harmWord>* <bodyPart>? (injury|problem|issue|strain|damage|complaint)', { harmKo: '부상' }],
    ['<harmWord>* injury to <bodyPart> (in (left|right)? knee)?', { harmKo: '부상' }],
    ['<harmWord>* ((broken|fractured) <bodyPart>|<bodyPart> fracture)', { harmKo: '골절' }],
    [
      '<harmWord>* ((torn|ruptured) <bodyPart> injury?|<bodyPart> (tear|rupture))',
      { harmKo: '파열' },
    ],
    ['<harmWord>* concussion', { harmKo: '뇌진탕' }],
    ['knock', { harmKo: '가벼운 부상' }],
  ],
  getHurt: [
    '(suffer~|sustain~|pick~ up) <harm>',
    ['(injure~|hurt~|damage~) <harmWord>* <bodyPart>', { harmKo: '부상' }],
    ['(break~|fracture~) <harmWord>* <bodyPart>', { harmKo: '골절' }],
    ['(tear~|rupture~) <harmWord>* <bodyPart>', { harmKo: '파열' }],
  ],

  unit: koreanRules('unitKo', {
    'day|days': '일',
    'week|weeks': '주',
    'month|months': '개월',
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
    ['another <unit>', { count: 1, countBound: 'further' }],
    '(between|about|around)? (NUMBER:count (to|and|or) NUMBER:countTo|PAIR:range) <unit>',
    ...koreanRules('spellKo', {
      '(several|few|many|number of)? weeks': '수주간',
      '(several|few|number of)? months': '수개월간',
      '(extended|lengthy|long) (period|spell|time)': '장기간',
      'spell|period': '당분간',
    }),
  ],
  game: ['(game|match|clash|trip|visit|fixture|tie|derby|opener|meeting)'],
  missed: [
    '<span>',
    ['((rest|remainder) of)? season', { seasonOver: true }],
    ['start of new? season', { spellKo: '시즌 초반' }],
    "COUNTRY? 's? COMPETITION:competition (campaign|finals)?",
    [
      "(rest|remainder) of COUNTRY? 's? COMPETITION:competition campaign?",
      { roundKo: '잔여 경기' },
    ],
    "(<day> 's?)? (CLUB 's)? (COUNTRY 's)? COMPETITION? <round>? <game> <when>? (against|with|at|to|v|vs) (CLUB:opponent|COUNTRY:abroadKo) <when>?",
    "(COUNTRY 's)? COMPETITION? <round> <when>? against COUNTRY:abroadKo",
    ["COUNTRY 's? (games|matches|squad|COMPETITION qualifiers)", { roundKo: '대표팀 경기' }],
    'CLUB:opponent <game>',
  ],
  /** Where and how it happened is not written. */
  occasion: [
    '(in|during) (training|warm up)|on international duty|(while)? playing for COUNTRY',
    "(in|during) ((CLUB|COUNTRY) 's?)? PAIR? COMPETITION? friendly? (win|victory|defeat|loss|draw|game|match) ((over|against|at|to|by|with) (CLUB|COUNTRY))?",
    '(against|at) (CLUB|COUNTRY|COMPETITION|GROUND)',
    'on (monday|tuesday|wednesday|thursday|friday|saturday|sunday)|last (week|weekend)|today|tonight',
  ],
  injuryDetail: [
    '(with|due to|because of|through|after|following) <harm> (ROLE? (suffered|sustained|picked up))?',
    'after <getHurt>',
    '(for|of) <missed>',
    '<until>',
    '<occasion>',
    'injured',
  ],
  injuryStep: [
    ['<getHurt>|injured', { step: 'injured' }],
    [
      '(ruled? out (of action)?|sidelined|(ruled out|out|sidelined) <span>|unavailable)',
      { step: 'out' },
    ],
    ['(miss~|sit out) <missed>', { step: 'out' }],
    [
      "(forced to)? (withdraw~|pull~ out) (from|of) COUNTRY 's? COMPETITION? squad",
      { step: 'out', roundKo: '대표팀 경기' },
    ],
    ['<span> (out|on sidelines)', { step: 'out' }],
    ['(serious|major|injury|fitness)* (doubt|doubtful)', { step: 'doubtful' }],
    [
      '(undergo~|have|has|had) successful? <bodyPart>? (surgery|operation) (on (<harm>|<bodyPart>))?',
      { step: 'surgery' },
    ],
    [
      '(need|needs|require|requires) <bodyPart>? (surgery|operation) (on (<harm>|<bodyPart>) (ROLE (suffered|sustained))?)?',
      { step: 'surgery', mood: 'needed' },
    ],
    ['(back in|return~ to|resume~) (full|team|first team)? training', { step: 'training' }],
    ['(return~|back|make~ return) from <harm>', { step: 'back' }],
    [
      '(fit|available) to (face|play) CLUB:opponent|return~ against CLUB:opponent',
      { step: 'back' },
    ],
    ['limp~ off|(forced|stretchered|carried) off', { step: 'forcedOff' }],
    [
      '(have|undergo) further? (scan|scans|assessment|tests) (on <harm>)?|further (scan|scans)',
      { step: 'scan' },
    ],
    ['suffer~ injury? setback', { step: 'setback' }],
    ['miss~ training|absent from (CLUB:club)? (pre season)? training', { step: 'missedTraining' }],
    [
      '(fit|available) for (CLUB:opponent <game>|<game> (against|with|at) CLUB:opponent)',
      { step: 'back' },
    ],
    ['(fit|available) for <missed>', { step: 'back' }],
  ],
  clause: [
    ['<subject> <mood> <injuryStep> <injuryDetail>*', INJURY],
    ['<subject> (has|is battling) <harm> <injuryDetail>*', { ...INJURY, step: 'injured' }],
    [
      '<subject> <aux> (face|faces|facing) <span> (out|on sidelines) <injuryDetail>*',
      { ...INJURY, step: 'out', mood: 'expected' },
    ],
    [
      'CLUB (expect|expects) <who> to be? <injuryStep> <injuryDetail>*',
      { ...INJURY, mood: 'expected' },
    ],
    [
      '(CLUB (fear|fears)|fears) <who> (could|will|may) be? <injuryStep> <injuryDetail>*',
      { ...INJURY, mood: 'could' },
    ],
    ['CLUB will be without <who> <injuryDetail>*', { ...INJURY, step: 'out', mood: 'set' }],
    ['CLUB lose <who> (for <span>) <injuryDetail>*', { ...INJURY, step: 'out' }],
  ],
  fragment: [
    ['season over (for <who>)?', { ...INJURY, step: 'out', seasonOver: true }],
    ['<aux> <wrapper> <injuryStep> <injuryDetail>*', INJURY],
  ],
};
