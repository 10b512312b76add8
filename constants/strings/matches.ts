import type { MatchEvent, MatchStat } from '@/contract/schemas/matches';

export const MATCHES = {
  accent: '프리미어리그 · 한국 시간',
  title: 'LIVE',
  views: '경기 보기',
  current: '오늘 · 예정',
  past: '지난 경기',
  inPlay: '지금 경기 중',
  today: '오늘',
  empty: '표시할 경기가 없어요',
  emptyHint: '일정이 들어오면 여기에 보여요.',
  lastKnown: (time: string): string => `새 정보를 받지 못했어요. ${time} 기준이에요.`,
  gone: { title: '없는 경기예요', hint: 'LIVE 탭에서 경기를 다시 찾아 주세요.' },
  versus: 'VS',
  timeNotFixed: '시간 미정',
  relatedNews: '관련 뉴스',
  noRelatedNews: '킥오프 전후 48시간의 두 팀 소식이 아직 없어요.',
  moreNews: '관련 뉴스 더 보기',
} as const;

export const MATCH_STATES = {
  scheduled: '예정',
  live: 'LIVE',
  finished: '종료',
  postponed: '연기',
  startingSoon: '곧 시작',
  resultPending: '결과 대기',
  half_time: '하프타임',
  stopped: '일시 중단',
} as const;

export const SEGMENTS = {
  score: '스코어',
  lineups: '라인업',
  stats: '기록',
  chat: '채팅',
} as const;

export const MATCH_DETAIL = {
  segments: '경기 정보',
  eventsToCome: '경기가 시작되면 득점과 주요 장면이 여기에 보여요.',
  noEvents: '들어온 득점이나 주요 장면이 없어요.',
  lineupsToCome: '선발 명단은 보통 킥오프 20~40분 전에 나와요.',
  noLineups: '들어온 선발 명단이 없어요.',
  statsToCome: '경기가 시작되면 점유율, 슈팅, 패스가 여기에 보여요.',
  noStats: '들어온 경기 기록이 없어요.',
  teams: '팀 선택',
  starters: '선발',
  substitutes: '교체 명단',
  formationOf: (team: string, formation: string): string => `${team} 포메이션 ${formation}`,
  assist: (player: string): string => `도움 ${player}`,
  cameOff: (player: string): string => `${player} 아웃`,
} as const;

export const EVENT_NAMES: Record<MatchEvent['type'], string> = {
  goal: '골',
  penalty_goal: 'PK 골',
  own_goal: '자책골',
  missed_penalty: 'PK 실축',
  goal_disallowed: '골 취소',
  yellow_card: '경고',
  red_card: '퇴장',
  substitution: '교체',
};

export const STAT_NAMES: Record<MatchStat['key'], string> = {
  possession: '점유율',
  shots: '슈팅',
  shots_on_target: '유효 슈팅',
  passes: '패스',
  pass_accuracy: '패스 성공률',
};

export const POSITIONS: Record<string, string> = { G: 'GK', D: 'DF', M: 'MF', F: 'FW' };

export const CHAT = {
  stream: '채팅 메시지',
  composer: {
    label: '채팅 입력',
    placeholder: '응원 한마디를 남겨 보세요',
    guestLabel: '로그인하고 채팅하기',
    sendLabel: '채팅 보내기',
  },
  notLive: '채팅은 경기 중에만 열려요',
  connecting: '연결하는 중이에요',
  empty: '아직 메시지가 없어요.',
  kept: '채팅은 경기 종료 후 24시간 동안 남아요.',
  earlier: '이전 메시지 더 보기',
  deletedUser: '탈퇴한 사용자',
} as const;
