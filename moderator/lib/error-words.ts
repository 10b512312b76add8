import { SUMMARY_MAX_SENTENCES, WON_RATE } from '@/contract/limits';
import type { Failure, FailureCode } from './api';

const WORDS: Partial<Record<FailureCode, string>> = {
  offline: '서버에 연결할 수 없어요. 네트워크를 확인하고 다시 시도해 주세요.',
  bad_request: '요청이 올바르지 않아요. 입력한 내용을 확인해 주세요.',
  too_large: '보낼 내용이 너무 커요. 줄여 주세요.',
  sign_in_required: '로그인이 만료됐어요. 다시 시도해 주세요.',
  sign_in_failed: '이름 또는 비밀번호가 맞지 않아요.',
  rate_limited: '시도가 너무 많아요. 1분 뒤에 다시 해 주세요.',
  not_found: '찾을 수 없어요. 그사이 삭제됐을 수 있어요.',
  conflict: '그사이 상태가 바뀌어서 처리하지 않았어요. 목록을 다시 확인해 주세요.',
  field_empty: '빠짐없이 입력해 주세요.',
  field_too_long: '너무 길어요. 글자 수에 맞게 줄여 주세요.',
  too_many_sentences: `요약은 ${SUMMARY_MAX_SENTENCES}문장까지 쓸 수 있어요.`,
  option_repeated: '앞의 선택지와 같아요.',
  closes_before_opening: '마감은 시작보다 뒤여야 해요.',
  opens_in_the_past: '하루 넘게 지난 시각이에요. 연도와 날짜를 확인해 주세요.',
  not_a_rate: `${WON_RATE.least}에서 ${WON_RATE.most} 사이의 숫자로 적어 주세요.`,
  closes_in_the_past: '이미 지난 시각이에요.',
  not_a_link: 'http:// 또는 https://로 시작하는 주소를 넣어 주세요.',
  link_taken: '이 링크의 뉴스가 이미 있어요. 제목으로 찾아보세요.',
  not_past: '원문이 올라온 시각을 적어 주세요. 미래 시각은 쓸 수 없어요.',
  unknown_club: '사전에 없는 구단이 있어요. 빼고 다시 저장해 주세요.',
  private_address: '내부망 주소는 운영자의 SOURCES 파일에서만 허용할 수 있어요.',
  source_taken: '이미 등록된 주소예요.',
  too_many_sources: '소스는 1,000개까지 등록할 수 있어요. 쓰지 않는 소스를 먼저 지워 주세요.',
  not_a_time_zone: 'Europe/London처럼 적어 주세요.',
  not_latin: '기사에 나오는 대로 로마자로 적어 주세요.',
  not_hangul: '한글로 적어 주세요.',
};

export function errorWords({ code }: Failure): string {
  return WORDS[code] ?? '일시적인 문제가 생겼어요. 잠시 후 다시 시도해 주세요.';
}
