import { APP_NAME } from '@/contract/app-name';

export const COMMON = {
  appName: APP_NAME,
  back: '뒤로',
  close: '닫기',
  closeHint: '누르면 창이 닫혀요',
  cancel: '취소',
  retry: '다시 시도',
  refresh: '새로고침',
  loading: '불러오는 중',
  loadFailed: '불러오지 못했어요',
  savedContent: '저장된 내용을 보고 있어요',
  offline: '오프라인',
  sampleData: '샘플 데이터예요. 실제 보도가 아니에요.',
  pageMissing: '없는 페이지예요',
  pageMissingHint: '주소가 바뀌었거나 잘못 입력됐어요.',
  goHome: '홈으로',
} as const;

export const TABS = {
  index: '홈',
  feed: '피드',
  reels: '릴스',
  polls: '투표',
  live: 'LIVE',
  my: 'MY',
} as const;
