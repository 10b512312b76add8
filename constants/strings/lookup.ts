import type { Matter, RecordCount } from '@/contract/steps';

export const LOOKUP = {
  kinds: { person: '인물', club: '구단', poster: '기자·매체' },
  follow: '팔로우',
  following: '팔로잉',
  followed: (name: string): string => `${name} 소식을 릴스에서 먼저 보여 드릴게요.`,
  follows: '팔로우 목록',
  noFollows: '아직 팔로우한 대상이 없어요',
  noFollowsHint: '선수, 구단, 기자를 팔로우하면 그 소식이 릴스에 먼저 나와요.',
  tooManyFollows: (most: number): string => `${most}개까지 팔로우할 수 있어요.`,
  gone: '찾을 수 없어요',
  goneHint: '주소가 잘못됐거나 아직 수집된 소식이 없어요.',
  about: '관련 인물과 구단',
} as const;

export const PERSON = {
  standing: '현재 상황',
  matters: {
    move: '이적',
    contract: '계약',
    job: '거취',
    fitness: '몸 상태',
    discipline: '징계',
    match: '경기',
  } satisfies Record<Matter, string>,
  newerWaiting: (count: number): string => `이보다 새로운 보도 ${count}건이 번역을 기다리고 있어요`,
  timeline: '타임라인',
  followedBy: (names: string): string => `후속 보도 ${names}`,
  earlier: (count: number): string => `이전 ${count}건 더 보기`,
  news: '모든 소식',
} as const;

export const CLUB = {
  lists: { in: '영입', out: '방출', ongoing: '진행 중', absent: '결장' },
  none: '수집된 보도가 없어요.',
  directions: { in: '영입', out: '방출' },
  from: (club: string): string => `${club}에서`,
  to: (club: string): string => `${club}행`,
  lastMatch: '지난 경기',
  nextMatch: '다음 경기',
  more: (count: number): string => `${count}명 더 보기`,
  basis: (day: string): string =>
    `지난 이적시장이 닫힌 ${day} 이후에 수집한 보도로 만든 목록이에요. 구단의 공식 명단이 아니에요.`,
} as const;

export const RECORD = {
  title: '보도 기록',
  counts: {
    reports: '보도',
    firsts: '첫 보도',
    confirmed: '적중',
    contradicted: '빗나감',
    open: '미확정',
  } satisfies Record<RecordCount, string>,
  meanings: {
    reports: '우리말로 전한 모든 보도예요.',
    firsts: '두 곳 이상이 전한 소식을 가장 먼저 보도했어요.',
    confirmed: '합의했다고 보도한 이적을 다른 출처가 완료됐다고 전했어요.',
    contradicted: '합의했다고 보도한 뒤 다른 팀으로 갔거나 이적이 무산됐어요.',
    open: '합의했다고 보도했지만 결과를 아직 확인하지 못했어요.',
  } satisfies Record<RecordCount, string>,
  basis: (day: string): string => `${day}부터 수집한 보도만 세었고, 가십은 뺐어요.`,
  none: '해당하는 보도가 없어요',
} as const;

export const SEARCH = {
  title: '검색',
  field: '검색어',
  placeholder: '선수, 구단, 기자, 소식',
  hint: '한글, 영문, 초성(ㅅㅎㅁ) 모두 돼요.',
  recent: '최근 검색어',
  forget: (words: string): string => `${words} 삭제`,
  items: '소식',
  nothing: '검색 결과가 없어요',
  nothingHint: '이름의 일부나 영문 표기로 찾아보세요.',
  tooLong: (most: number): string => `검색어는 ${most}자까지 쓸 수 있어요.`,
} as const;

export const BOOKMARKS = {
  title: '저장한 소식',
  save: '저장',
  remove: '저장 취소',
  saved: 'MY에 저장했어요. 오프라인에서도 읽을 수 있어요.',
  full: (most: number): string =>
    `${most}건까지 저장할 수 있어요. 다 읽은 소식을 먼저 지워 주세요.`,
  empty: '저장한 소식이 없어요',
  emptyHint: '소식 화면 오른쪽 위의 책갈피를 눌러 저장해 보세요.',
  down: '내려갔거나 고쳐 쓰는 중인 소식이에요',
} as const;
