import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyOf, understood, written } from './testing/written';

const TITLES: [post: string, title: string][] = [
  ['Everton have made a cheeky £20m bid for Marc Guiu.', '에버튼, 기우 영입에 2,000만 파운드 제안'],
  ['Everton make bid for Marc Guiu in late twist.', '에버튼, 기우 영입 제안'],
  [
    'Chelsea have rejected today a bid from Everton for Marc Guiu.',
    '첼시, 에버튼의 기우 영입 제안 거절',
  ],
  ['Marc Guiu signs for Everton: "Who would say no?"', '기우, 에버튼 이적'],
  ['Everton sign Marc Guiu on a temporary basis.', '에버튼, 기우 임대 영입'],
  ['Everton sign Marc Guiu for €45+5m.', '에버튼, 기우 영입… 4,500만 유로+옵션'],
  ['Despite interest from Leeds, Marc Guiu has joined Everton.', '기우, 에버튼 이적'],
  ['Everton, who finished ninth, are interested in Marc Guiu.', '에버튼, 기우 영입에 관심'],
  ['Marc Guiu to Everton, here we go!', '기우, 에버튼 이적 합의… HERE WE GO'],
  [
    "Everton's £20m Guiu bid rejected by Chelsea.",
    '에버튼, 기우 영입 제안 거절당해… 2,000만 파운드',
  ],
  ['Chelsea will allow Marc Guiu to leave on loan.', '첼시, 기우 임대 의향'],
  ['Everton want to sign Marc Guiu but face a fight.', '에버튼, 기우 영입 희망'],
  ['Bukayo Saka signs new five-year Arsenal contract.', '사카, 아스날과 5년 재계약'],
  ['Marc Guiu: Chelsea reject Everton bid.', '첼시, 에버튼의 기우 영입 제안 거절'],
  ['Marc Guiu, the Chelsea striker, is close to joining Everton.', '기우, 에버튼 이적 근접'],
  ['Arsenal have sent a new contract proposal to Bukayo Saka.', '아스날, 사카에게 재계약 제안'],
  ['Everton launch bid to sign Marc Guiu.', '에버튼, 기우 영입 노린다'],
  ['Everton sign Marc Guiu on season-long switch.', '에버튼, 기우 임대 영입'],
  ['Chelsea are open to selling Marc Guiu. Everton have agreed with Guiu.', '첼시, 기우 매각 의향'],
  ['Marc Guiu, on his way to London as he will become Fulham player.', '기우, 풀럼 이적 임박'],
  ['Everton revive Marc Guiu interest.', '에버튼, 기우 영입에 관심'],
  ['Everton are not in the race for Marc Guiu.', '에버튼, 기우 영입 경쟁 불참'],
  ['Everton are pushing to beat Leeds to Marc Guiu.', '에버튼, 기우 영입 경쟁'],
  ['Everton have booked medical tests for Marc Guiu.', '에버튼, 기우 메디컬 예정'],
  ['Everton will not trigger the buy option for Marc Guiu.', '에버튼, 기우 완전 영입 안 한다'],
  ['Chelsea would listen to offers for Marc Guiu.', '첼시, 기우 매각 의향'],
  ['Chelsea tell Arsenal that Cole Palmer is not for sale.', '첼시, 파머 판매 불가'],
  ['Aston Villa want Ollie Watkins to stay.', '빌라, 왓킨스 잔류 희망'],
  ['Unai Emery wants Ollie Watkins to stay.', '에메리 감독, 왓킨스 잔류 희망'],
  ["Marc Guiu's Chelsea future is uncertain.", '기우, 첼시 잔류 불투명'],
  ['Marc Guiu is expected to leave Chelsea on loan.', '첼시 기우, 임대 이적 전망'],
];

for (const [post, title] of TITLES) {
  test(post, () => assert.equal(written(post).titleKo, title));
}

const LEFT_ALONE = [
  'Everton bid for Marc Guiu in doubt.',
  'Everton bid for Marc Guiu in January was rejected.',
  'Everton sign Marc Guiu in exchange for Beto.',
  'Everton will sign Marc Guiu on one condition.',
  'Everton sign Marc Guiu in AI experiment.',
  'Everton signed Marc Guiu for £5m in August.',
  'Marc Guiu is 70% joining Everton.',
  'Everton make contact for Marc Guiu but cannot get a loan.',
  "Chelsea keen on Cole Palmer for Sunday's derby.",
  'Chelsea expect Cole Palmer to remain sidelined.',
  'Cole Palmer untouchable as Chelsea beat Leeds.',
  'Cole Palmer flies to Spain for medical checks.',
  'Chelsea book medical tests for Cole Palmer after injury.',
  'Chelsea reject Everton bid.',
  'Everton make contact for Marc Guiu. Leeds and Fulham may also explore a Guiu loan.',
  'Everton new signing Marc Guiu has landed in Spain.',
  'Declan Rice wants Bukayo Saka to stay.',
];

for (const post of LEFT_ALONE) {
  test(`nothing is written for "${post}"`, () => assert.equal(copyOf(post), null));
}

test('a loan that is ruled out is no loan, and one that is background to a medical is', () => {
  assert.equal(
    written('Marc Guiu joins Everton. It is not a loan.').titleKo,
    '기우, 에버튼 완전 이적',
  );
  const medical = 'Marc Guiu is having a medical at Everton after loan deal agreed with Chelsea.';
  assert.match(written(medical).titleKo, /임대/);
});

test('an agreement with the player is not the agreement between the clubs', () => {
  const talks = 'Everton are in talks to sign Marc Guiu.';
  for (const more of [
    'Everton have an agreement with Guiu.',
    'Full agreement reached with the player.',
  ]) {
    assert.match(written(`${talks} ${more}`).titleKo, /개인 합의/);
  }
});

test("a bidder's name does not read as the player's club", () => {
  const { summaryKo } = written('Chelsea have received a bid from Como for striker Marc Guiu.');
  assert.equal(summaryKo, '첼시가 코모로부터 공격수 마르크 기우 영입 제안을 받았다.');
});

test('the news behind a piece of advice is not its main point', () => {
  const title = 'Marc Guiu should leave for Italy, says former striker';
  assert.equal(copyOf({ title, text: 'Napoli are interested in signing Marc Guiu.' }), null);
});

test("last season's league player is league news in the summer window only", () => {
  const text = 'Galatasaray are in talks to sign Mohamed Salah.';
  assert.equal(understood(text).skipReason, null);
  assert.notEqual(understood({ text, postedAt: new Date('2027-01-10') }).skipReason, null);
});

test('a title names the selling club only while it stays short', () => {
  const deal = 'Everton agree deal to sign Chelsea striker Marc Guiu';
  assert.equal(written(`${deal}.`).titleKo, '에버튼, 첼시 공격수 기우 영입 합의');
  assert.equal(
    written(`${deal} for up to £25m.`).titleKo,
    '에버튼, 기우 영입 합의… 최대 2,500만 파운드',
  );
});

test("a player's appearance is not a transfer for recalling how he came", () => {
  const post =
    'Marc Guiu starts for Everton against Leeds after joining from Chelsea for £20m fee.';
  assert.equal(understood(post).category, 'player');
});

test('joining somebody in the record books is no move', () => {
  const title = 'Everton striker Marc Guiu joins Dixie Dean with best scoring record';
  assert.equal(copyOf({ title, text: 'Guiu has scored 11 goals from 11 games.' }), null);
  assert.match(written('Everton striker Marc Guiu joins Tiverton on loan.').titleKo, /임대/);
});

test("a loan's obligation to buy is kept where no phrase reads it, unless it is in doubt", () => {
  const loan = 'Everton have agreed a deal to sign Marc Guiu on loan.';
  const detailWith = (more) => written(`${loan} ${more}`).detailKo;
  assert.match(
    detailWith('Guiu arrives on a loan whose obligation to buy pleases all.'),
    /의무 영입/,
  );
  assert.doesNotMatch(
    detailWith('Guiu arrives on a loan that could bring an obligation.'),
    /의무 영입/,
  );
});

test('the move or the bid in the first sentence outdoes a vaguer headline', () => {
  const signing = written({
    title: 'Marc Guiu leaves Chelsea',
    text: 'Everton have completed the £20m signing of Marc Guiu from Chelsea.',
  });
  assert.match(signing.titleKo, /^에버튼, .*기우 영입/);
  const rejection = written({
    title: 'Chelsea expect another bid from Everton for Marc Guiu',
    text: 'Chelsea have rejected a £20m offer from Everton for Marc Guiu.',
  });
  assert.match(rejection.titleKo, /^첼시, .*제안 거절/);
  assert.doesNotMatch(rejection.titleKo, /예상/);
});

test("a gossip column's main club is that of the item which is written", () => {
  const { clubIds } = understood({
    title: 'Football gossip: Guiu, Rice, Saka',
    text: 'Napoli pull out of move for Marc Guiu, Arsenal want Adam Wharton, plus more.',
  });
  assert.deepEqual(clubIds.slice(0, 1), ['napoli']);
});

test("a headline's flat fee takes the bound that the body gives it", () => {
  const { titleKo } = written({
    title: 'Everton sign Marc Guiu in £20m deal',
    text: 'Everton have signed Marc Guiu from Chelsea in a deal worth more than £20m.',
  });
  assert.match(titleKo, /2,000만 파운드 이상/);
});
