import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyOf, written } from './testing/written';

const WRITTEN: [post: string, title: string, detail: string][] = [
  [
    'Bukayo Saka back in training but will miss Chelsea game.',
    '사카, 훈련 복귀… 첼시전 결장',
    '부카요 사카가 훈련에 복귀했다. 첼시전에 결장할 예정이다.',
  ],
  [
    'Arsenal winger Bukayo Saka earns first England call-up.',
    '아스날 사카, 잉글랜드 대표팀 첫 발탁',
    '아스날 윙어 부카요 사카가 잉글랜드 대표팀에 처음 발탁됐다.',
  ],
  [
    'Bukayo Saka and Cole Palmer left out of England squad.',
    '사카·파머, 잉글랜드 대표팀 명단 제외',
    '부카요 사카와 콜 파머가 잉글랜드 대표팀 명단에서 빠졌다.',
  ],
  [
    'Bukayo Saka handed extra one-match ban and fined £20,000.',
    '사카, 1경기 추가 출전 정지 징계',
    '부카요 사카가 1경기 추가 출전 정지 징계를 받았다. 벌금 2만 파운드도 부과됐다.',
  ],
  [
    'Fulham and Everton fined by UEFA for breaching financial rules. Everton were fined £3m.',
    '풀럼·에버튼, UEFA 벌금 징계',
    '풀럼과 에버튼이 재정 규정 위반으로 UEFA로부터 벌금을 부과받았다.',
  ],
  [
    'Everton contact PGMOL over disallowed goal.',
    '에버튼, 심판 기구에 문제 제기',
    '에버튼이 심판 기구에 문제를 제기했다.',
  ],
  [
    'Mikel Arteta retains the backing of the Arsenal board.',
    '아스날 아르테타 감독, 구단 신임 유지',
    '미켈 아르테타 아스날 감독이 구단의 신임을 받고 있다.',
  ],
  [
    'Bukayo Saka named Arsenal captain.',
    '아스날 사카, 주장 선임',
    '아스날 소속 부카요 사카가 주장으로 선임됐다.',
  ],
  ['Everton relegated from the Premier League.', '에버튼, 강등 확정', '에버튼의 강등이 확정됐다.'],
  [
    'FA Cup fifth round draw: Fulham v Everton, Leeds v Chelsea',
    '풀럼, FA컵 5라운드에서 에버튼과 격돌',
    '대진 추첨 결과 풀럼이 FA컵 5라운드 홈 경기에서 에버튼과 맞붙는다. 리즈 유나이티드는 첼시와 만난다.',
  ],
  [
    'Knee injury could keep Bukayo Saka out for at least a month.',
    '사카, 무릎 부상으로 최소 1개월 결장 가능성',
    '부카요 사카가 무릎 부상으로 최소 1개월 결장할 가능성이 있다.',
  ],
  [
    'Mikel Arteta rules Bukayo Saka out of Chelsea game with calf injury.',
    '사카, 종아리 부상으로 첼시전 결장',
    '미켈 아르테타 감독은 부카요 사카가 종아리 부상으로 첼시전에 결장한다고 밝혔다.',
  ],
  [
    'Bukayo Saka passed fit to face Chelsea.',
    '사카, 첼시전 출전 가능',
    '부카요 사카가 첼시전에 출전할 수 있다.',
  ],
  [
    'Bukayo Saka out until 2027 with knee injury.',
    '사카, 무릎 부상으로 최소 2026년 말까지 결장',
    '부카요 사카가 무릎 부상으로 최소 2026년 말까지 결장한다.',
  ],
  [
    'Bukayo Saka may have injured his ankle.',
    '사카, 발목 부상 의심',
    '부카요 사카의 발목 부상이 의심된다.',
  ],
  [
    'Mikel Arteta: “Bukayo Saka will miss three weeks with a groin injury”.',
    '사카, 사타구니 부상으로 3주 결장',
    '미켈 아르테타 감독은 부카요 사카가 사타구니 부상으로 3주 결장할 예정이라고 밝혔다.',
  ],
  [
    'Bukayo Saka is unlikely to be fit for the Chelsea game.',
    '사카, 첼시전 출전 어려울 듯',
    '부카요 사카가 첼시전에 출전할 가능성은 낮다.',
  ],
  [
    "Bukayo Saka won't be back until March after knee surgery.",
    '사카, 3월까지 결장',
    '부카요 사카가 3월까지 결장할 예정이다. 수술에 따른 결장이다.',
  ],
  [
    'Bukayo Saka suspended for Chelsea game after fifth yellow card.',
    '사카, 징계로 첼시전 결장',
    '부카요 사카가 출전 정지 징계로 첼시전에 나서지 못한다.',
  ],
  [
    'Darren Fletcher to take interim charge of Manchester United.',
    '대런 플레처, 맨유 임시 감독 부임 예정',
    '대런 플레처가 맨체스터 유나이티드 임시 감독으로 부임할 예정이다.',
  ],
];

for (const [post, title, detail] of WRITTEN) {
  test(post, () => {
    const { titleKo, detailKo } = written(post);
    assert.deepEqual([titleKo, detailKo], [title, detail]);
  });
}

const NEAR_MISSES = [
  'Bukayo Saka has been out for three months with a knee injury.',
  'Bukayo Saka not ruled out of Chelsea game despite injury.',
  'Mikel Arteta refuses to rule Bukayo Saka out of Chelsea game with injury.',
  'Mikel Arteta: “He will be out for three weeks with an injury”.',
  'Bukayo Saka fined £5,000 for speeding.',
  'Bukayo Saka becomes youngest goalkeeper in Premier League history.',
  'Bukayo Saka named in England Under-21 squad.',
  'Arsenal back Bukayo Saka.',
  'Arsenal win Champions League opener.',
  'Supercomputer has its say: Everton relegated.',
];

for (const post of NEAR_MISSES) {
  test(`nothing is written for ${JSON.stringify(post)}`, () => assert.equal(copyOf(post), null));
}

test('missing a part of the season is not missing the season', () => {
  const { titleKo } = written('Bukayo Saka set to miss several months of season with knee injury.');
  assert.match(titleKo, /수개월/);
  assert.match(
    written('Bukayo Saka set to miss rest of season with knee injury.').titleKo,
    /시즌 아웃/,
  );
});
