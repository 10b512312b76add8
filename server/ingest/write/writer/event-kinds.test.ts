import assert from 'node:assert/strict';
import { test } from 'node:test';
import { written } from './testing/written';

type Example = [post: string, title: string, detail: string];

const MOVES: Example[] = [
  [
    'Chelsea are interested in Crystal Palace midfielder Adam Wharton.',
    '첼시, 팰리스 미드필더 워튼 영입에 관심',
    '첼시가 크리스탈 팰리스 미드필더 아담 워튼 영입에 관심을 보이고 있다.',
  ],
  [
    'Chelsea and Liverpool are monitoring Adam Wharton.',
    '첼시·리버풀, 워튼 주시',
    '첼시와 리버풀이 아담 워튼을 주시하고 있다.',
  ],
  [
    'Three Premier League clubs want Adam Wharton.',
    '워튼, 프리미어리그 복수 구단 관심',
    '아담 워튼이 프리미어리그 복수 구단의 관심을 받고 있다.',
  ],
  [
    'Chelsea have opened talks with Crystal Palace to sign Adam Wharton.',
    '첼시, 팰리스 워튼 영입 협상',
    '첼시가 크리스탈 팰리스와 아담 워튼 영입 협상을 진행하고 있다.',
  ],
  [
    'Chelsea are preparing a £60m bid for Adam Wharton.',
    '첼시, 워튼 영입에 6,000만 파운드 제안 준비',
    '첼시가 아담 워튼 영입을 위해 6,000만 파운드 규모의 제안을 준비하고 있다.',
  ],
  [
    'Chelsea have made an improved £60m offer for Adam Wharton.',
    '첼시, 워튼 영입에 6,000만 파운드 제안',
    '첼시가 아담 워튼 영입을 위해 6,000만 파운드 규모의 상향 제안을 전달했다.',
  ],
  [
    'Crystal Palace reject £60m bid from Chelsea for Adam Wharton.',
    '팰리스, 첼시의 워튼 영입 제안 거절… 6,000만 파운드',
    '크리스탈 팰리스가 아담 워튼에 대한 첼시의 6,000만 파운드 규모 영입 제안을 거절했다.',
  ],
  [
    'Crystal Palace have accepted a £70m offer from Chelsea for Adam Wharton.',
    '팰리스, 첼시의 워튼 영입 제안 수락… 7,000만 파운드',
    '크리스탈 팰리스가 아담 워튼에 대한 첼시의 7,000만 파운드 규모 영입 제안을 수락했다.',
  ],
  [
    'Chelsea agree £60m deal to sign Crystal Palace midfielder Adam Wharton. Medical booked on Thursday. Contract until June 2032.',
    '첼시, 워튼 영입 합의… 6,000만 파운드',
    '첼시가 크리스탈 팰리스 미드필더 아담 워튼 영입에 합의했다. 이적료는 6,000만 파운드이고, 메디컬은 목요일(현지 시간) 진행될 예정이다. 계약 기간은 2032년 6월까지다.',
  ],
  [
    'Adam Wharton has agreed personal terms with Chelsea.',
    '워튼, 첼시와 개인 합의',
    '아담 워튼이 첼시와 개인 조건에 합의했다.',
  ],
  [
    'Adam Wharton has passed his medical at Chelsea.',
    '워튼, 첼시 메디컬 완료',
    '아담 워튼이 첼시 메디컬을 마쳤다.',
  ],
  [
    'Adam Wharton to Chelsea, here we go! Agreement reached with Crystal Palace for £55m plus £5m in add-ons.',
    '팰리스 워튼, 첼시 이적 합의… HERE WE GO',
    '크리스탈 팰리스 소속 아담 워튼의 첼시 이적이 합의에 이르렀다. 이적료는 5,500만 파운드에 옵션 500만 파운드가 붙는 조건이다.',
  ],
  [
    'Chelsea confirm the signing of Adam Wharton from Crystal Palace on a six-year deal.',
    '[오피셜] 첼시, 팰리스 워튼 영입… 6년 계약',
    '첼시가 크리스탈 팰리스 소속 아담 워튼을 영입했다고 발표했다. 계약 기간은 6년이다.',
  ],
  [
    'Adam Wharton joins Hull on a season-long loan with an option to buy for £20m.',
    '워튼, 헐 시티 임대 이적… 완전 영입 옵션',
    '아담 워튼이 헐 시티로 임대 이적했다. 2,000만 파운드의 완전 영입 옵션이 포함됐고, 임대 기간은 한 시즌이다.',
  ],
  [
    'Hull sign Adam Wharton on loan with an obligation to buy.',
    '헐 시티, 워튼 임대 영입… 의무 영입 조항',
    '헐 시티가 아담 워튼을 임대 영입했다. 의무 영입 조항이 포함됐다.',
  ],
  [
    'Chelsea recall Adam Wharton from Hull.',
    '첼시, 워튼 임대 조기 복귀',
    '첼시가 헐 시티에 임대 보낸 아담 워튼의 조기 복귀를 결정했다.',
  ],
  [
    'Adam Wharton has asked to leave Crystal Palace.',
    '워튼, 팰리스에 이적 요청',
    '아담 워튼이 크리스탈 팰리스에 팀을 떠나겠다고 요청했다.',
  ],
  [
    'Crystal Palace release Adam Wharton.',
    '팰리스, 워튼 방출',
    '크리스탈 팰리스가 아담 워튼을 방출했다.',
  ],
  [
    'Crystal Palace insist Adam Wharton is not for sale.',
    '팰리스, 워튼 판매 불가',
    '크리스탈 팰리스가 아담 워튼을 팔지 않겠다는 입장이다.',
  ],
  [
    'Chelsea deny reports of a move for Adam Wharton.',
    '첼시, 워튼 영입설 부인',
    '첼시가 아담 워튼 영입설을 부인했다.',
  ],
  [
    "Adam Wharton's move to Chelsea is off.",
    '워튼, 첼시 이적 무산',
    '아담 워튼의 첼시 이적이 무산됐다.',
  ],
  [
    'Chelsea pull out of the race for Adam Wharton.',
    '첼시, 워튼 영입 포기',
    '첼시가 아담 워튼 영입을 포기했다.',
  ],
];

const OTHER_EVENTS: Example[] = [
  [
    'Bukayo Saka signs new Arsenal contract until 2031.',
    '사카, 아스날과 재계약… 2031년까지',
    '부카요 사카가 아스날과 재계약했다. 계약 기간은 2031년까지다.',
  ],
  [
    'Bukayo Saka rejects new contract at Arsenal.',
    '사카, 아스날 재계약 거절',
    '부카요 사카가 아스날의 재계약 제안을 거절했다.',
  ],
  [
    'Arsenal winger Bukayo Saka is out for up to six weeks with a hamstring injury.',
    '아스날 사카, 햄스트링 부상으로 최대 6주 결장',
    '아스날 윙어 부카요 사카가 햄스트링 부상으로 최대 6주 결장한다.',
  ],
  [
    'Bukayo Saka is expected to miss the rest of the season with a torn ACL.',
    '사카, 전방 십자인대 파열로 시즌 아웃 전망',
    '부카요 사카가 전방 십자인대 파열로 남은 시즌 전체를 결장할 것으로 보인다.',
  ],
  [
    "Bukayo Saka is a doubt for Sunday's game against Chelsea with a calf injury.",
    '사카, 첼시전 출전 불투명',
    '부카요 사카가 종아리 부상으로 첼시전 출전이 불투명한 상태다.',
  ],
  ['Bukayo Saka returns to training.', '사카, 훈련 복귀', '부카요 사카가 훈련에 복귀했다.'],
  [
    'Bukayo Saka handed three-match ban for violent conduct.',
    '사카, 3경기 출전 정지 징계',
    '부카요 사카가 폭력 행위로 3경기 출전 정지 징계를 받았다.',
  ],
  [
    'Everton charged by the FA with failing to control their players.',
    '에버튼, 선수단 통제 실패 혐의로 회부',
    '에버튼이 선수단 통제 실패 혐의로 FA 징계 절차에 회부됐다.',
  ],
  [
    'Everton deducted six points for breaching financial rules.',
    '에버튼, 승점 6점 삭감',
    '에버튼이 재정 규정 위반으로 승점 6점 삭감 징계를 받았다.',
  ],
  [
    'Fulham appoint Thomas Frank as head coach on a three-year deal.',
    '풀럼, 프랑크 감독 선임… 3년 계약',
    '풀럼이 토마스 프랑크를 새 감독으로 선임했다. 계약 기간은 3년이다.',
  ],
  [
    'Fulham sack manager Thomas Frank.',
    '풀럼, 프랑크 감독 경질',
    '풀럼이 토마스 프랑크 감독을 경질했다.',
  ],
  [
    'Thomas Frank steps down as Fulham head coach.',
    '프랑크, 풀럼 감독직 사임',
    '토마스 프랑크가 풀럼 감독직에서 사임했다.',
  ],
  ['James Milner announces his retirement.', '밀너, 현역 은퇴', '제임스 밀너가 현역에서 은퇴했다.'],
  [
    'Bukayo Saka named Premier League Player of the Month for October.',
    '사카, 10월 프리미어리그 이달의 선수상 수상',
    '부카요 사카가 10월 프리미어리그 이달의 선수상을 수상했다.',
  ],
  [
    'Bukayo Saka scored twice as Arsenal came from behind to beat Everton 3-1 in the FA Cup.',
    '아스날, 에버튼에 3-1 역전승… 사카 멀티골',
    '아스날이 FA컵에서 에버튼을 3-1로 꺾었다. 부카요 사카가 멀티골을 넣었다.',
  ],
  [
    'Arsenal beat Everton 4-2 on penalties after a 1-1 draw.',
    '아스날, 승부차기 끝에 에버튼에 승리',
    '아스날이 에버튼과 1-1로 비긴 뒤 승부차기에서 4-2로 이겼다.',
  ],
  [
    'Arsenal drawn away to Everton in the FA Cup fourth round.',
    '아스날, FA컵 4라운드에서 에버튼과 격돌',
    '대진 추첨 결과 아스날이 FA컵 4라운드 원정 경기에서 에버튼과 맞붙는다.',
  ],
  [
    'Chelsea have reportedly agreed a deal to sign Adam Wharton.',
    '첼시, 워튼 영입 합의설',
    '첼시가 아담 워튼 영입에 합의한 것으로 알려졌다.',
  ],
  [
    'Bukayo Saka will miss three weeks with an ankle injury, Mikel Arteta confirms.',
    '사카, 발목 부상으로 3주 결장',
    '미켈 아르테타 감독은 부카요 사카가 발목 부상으로 3주 결장할 예정이라고 밝혔다.',
  ],
];

for (const [post, title, detail] of [...MOVES, ...OTHER_EVENTS]) {
  test(post, () => {
    const { titleKo, detailKo } = written(post);
    assert.deepEqual([titleKo, detailKo], [title, detail]);
  });
}
