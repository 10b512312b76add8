import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyOf, understood, written } from './testing/written';

test('no buyer is guessed between two clubs', () => {
  for (const post of [
    'Fulham and Lyon agree deal for Tom Quillfeather.',
    'Fulham agree deal with Lyon for Tom Quillfeather.',
    'Fulham and Lyon agree deal to sign Tom Quillfeather.',
  ]) {
    const { titleKo, detailKo, highlight } = written(post);
    assert.equal(titleKo, '풀럼·리옹, Tom Quillfeather 이적 합의');
    assert.doesNotMatch(detailKo, /영입|매각/);
    assert.equal(highlight, null);
  }
});

test('the rest of the post can settle the buyer, either way', () => {
  const deal = 'Fulham agree deal with Lyon for Tom Quillfeather.';
  assert.match(written(`${deal} The Lyon winger will have a medical.`).titleKo, /^풀럼, .* 영입/);
  assert.match(written(`${deal} The Fulham winger will have a medical.`).titleKo, /^리옹, .* 영입/);
});

test('a loan that is told later makes the move a loan', () => {
  const { titleKo, highlight } = written('Adam Wharton joins Everton. The loan runs until June.');
  assert.equal(titleKo, '워튼, 에버튼 임대 이적… 6월까지');
  assert.equal(highlight?.kind === 'move' && highlight.loan, true);
});

test('a loan that cannot be placed leaves the post to the model', () => {
  assert.equal(copyOf('Adam Wharton joins Everton. A loan or a sale suited them equally.'), null);
});

test('a fee that could be reached is never a flat fee', () => {
  const posts = [
    'Chelsea sign Adam Wharton for a fee that could reach £100m.',
    {
      title: 'Chelsea sign Adam Wharton for £100m',
      text: 'Everything counted, it is up to £100m.',
    },
    { title: 'Chelsea sign Adam Wharton for £100m', text: 'That is £90m now and £10m in bonuses.' },
  ];
  for (const post of posts) {
    const { titleKo, summaryKo, highlight } = written(post);
    assert.match(titleKo, /최대 1억 파운드/);
    assert.match(summaryKo, /최대 1억 파운드/);
    assert.equal(highlight?.kind === 'move' && highlight.fee?.qualifier, '최대');
  }
});

test('add-ons and a loan fee are never read as the whole fee', () => {
  const deal = 'Chelsea agree deal to sign Adam Wharton.';
  const { detailKo } = written(`${deal} Fee will be €30m plus €5m in add-ons not guaranteed.`);
  assert.match(detailKo, /3,000만 유로에 옵션/);
  assert.match(written(`${deal} €5m loan fee.`).detailKo, /임대 영입.* 임대료는 500만 유로다\.$/);
});

test('a rejected bid is told as rejected', () => {
  const { titleKo } = written('Chelsea bid £50m for Adam Wharton. Palace have rejected the offer.');
  assert.match(titleKo, /제안 거절$/);
});

test('talks or a deal with a player are not a signing', () => {
  assert.equal(written('Liverpool open talks with Mohamed Salah.').titleKo, '리버풀, 살라와 협상');
  assert.equal(written('Liverpool close to Mohamed Salah deal.').titleKo, '리버풀, 살라 계약 근접');
});

test('an enquiry is not talks, and a pre-agreement is not imminent', () => {
  assert.equal(written('Villa make enquiry for Adam Wharton.').titleKo, '빌라, 워튼 영입 문의');
  const { titleKo } = written('Chelsea reach pre-agreement to sign Adam Wharton for July.');
  assert.equal(titleKo, '첼시, 워튼 영입 사전 합의');
});

test('a contract that is signed this week is not signed yet', () => {
  const { summaryKo } = written('Bukayo Saka signs his new contract this week.');
  assert.equal(summaryKo, '부카요 사카가 이번 주 재계약할 예정이다.');
});

test('the second side of a score line is away', () => {
  const { titleKo, summaryKo, highlight } = written({ title: 'Everton 0-4 Arsenal' });
  assert.equal(titleKo, '아스날, 에버튼에 4-0 승리');
  assert.equal(summaryKo, '아스날이 원정 경기에서 에버튼을 4-0으로 꺾었다.');
  assert.ok(highlight?.kind === 'result');
  const { first, firstScore, secondScore } = highlight;
  assert.deepEqual([first.id, firstScore, secondScore], ['everton', 0, 4]);
});

test('an error that gifts a goal makes no scorer', () => {
  const { titleKo, detailKo } = written({
    title: 'RB Leipzig 1-0 Arsenal',
    text: "William Saliba's error gifts Leipzig a goal.",
  });
  assert.equal(titleKo, '아스날, 라이프치히에 0-1 패배');
  assert.doesNotMatch(detailKo, /살리바/);
});

test('a lost apostrophe parts a club from its player, and a long name stays one club', () => {
  assert.match(
    written('Chelsea want Brightons Carlos Baleba.').summaryKo,
    /브라이튼 소속 .*발레바/,
  );
  const { main } = understood(
    'Brighton sign Promise David from Royale Union Saint-Gilloise.',
  ).event!;
  assert.ok(main.from?.entry);
  assert.deepEqual([main.to?.entry?.id, main.otherClubs], ['brighton', undefined]);
});

test('no bid and no medical are told as no', () => {
  const post = 'Arsenal are interested in Adam Wharton. No bid yet and no medical booked.';
  assert.match(written(post).summaryKo, /제안은 아직 없고, 메디컬 일정은 잡히지 않았다\.$/);
  assert.equal(understood(post).transferStage, 'none');
});

test('a no is kept past background, and about another club', () => {
  const past = written(
    'Arsenal remain keen on Adam Wharton after Marc Guehi deal, but no bid yet.',
  );
  assert.match(past.summaryKo, /제안은 아직 없다\.$/);
  const other = written(
    'Arsenal in talks to sign Adam Wharton from Palace. No talks with Chelsea.',
  );
  assert.match(other.summaryKo, /첼시가 워튼 영입 협상을 하고 있지 않다\.$/);
});

test('a club that is open to offers is selling', () => {
  const { titleKo } = written('Crystal Palace are open to offers for Adam Wharton.');
  assert.equal(titleKo, '팰리스, 워튼 매각 의향');
});

test("a club's move for a player does not make him its player", () => {
  const { summaryKo } = written("Chelsea's Adam Wharton move is in doubt.");
  assert.equal(summaryKo, '첼시의 아담 워튼 영입이 불투명해졌다.');
});

test("a country's captain is not his club's", () => {
  const { summaryKo } = written('Fulham sign Scotland captain Andy Robertson from Liverpool.');
  assert.doesNotMatch(summaryKo, /주장/);
});

test("another player's terms and another club's talks stay out", () => {
  const { detailKo } = written(
    'Chelsea agree deal to sign Adam Wharton from Crystal Palace. Arsenal want Marc Guehi. £40m fee. Medical booked.',
  );
  assert.equal(detailKo, '첼시가 크리스탈 팰리스 소속 아담 워튼 영입에 합의했다.');
});

test('a player who is only described later is somebody else', () => {
  const { detailKo } = written({
    title: 'Arsenal eye Adam Wharton',
    text: 'The window opens soon. Arsenal are also interested in a Hull youngster.',
  });
  assert.equal(detailKo, '아스날이 아담 워튼 영입을 노리고 있다.');
});

const NOT_EVENTS = [
  'Liverpool eye Salah replacement.',
  'Chelsea offered £50m for Cole Palmer.',
  'Sack the manager, fans demand.',
  'Fulham sack Thomas Frank, fans demand.',
  'If Adam Wharton joins Arsenal, Declan Rice will play further up.',
  'Adam Wharton will join Arsenal if Declan Rice leaves.',
  'Adam Wharton to Arsenal?',
  'Arsenal will sign Adam Wharton, says Gary Neville.',
  { title: 'Gary Neville: Arsenal will sign Adam Wharton' },
  'Adam Wharton joined Crystal Palace from Blackburn for £18m.',
  'Arsenal beat Everton 2-1 in 1974.',
  'Fans still sing of the night as Arsenal beat Everton 2-1.',
  'Chelsea agree deal to sign Adam Wharton but he has other ideas.',
  'Chelsea agree deal to sign Adam Wharton. The deal has now collapsed.',
  'Cole Palmer set for Chelsea return.',
  'Harvey Barnes is considering a Scotland switch.',
  'Arsenal recall Bukayo Saka as Everton visit.',
  'Everton midfielder Idrissa Gueye dismissed as Fulham fight back.',
  'Erling Haaland leaves Arsenal with a mountain to climb.',
  'Jordan Henderson retires. He ends his international career at 36.',
  { title: 'Gabriel Jesus injury: Arsenal want new striker' },
  'Arsenal 2-1 Everton (HT)',
  { title: 'Arsenal 2-1 Everton: my prediction' },
  'Arsenal monitor their midfielder Declan Rice.',
  'Bukayo Saka not ruled out of Chelsea game despite knee injury.',
  'Fulham appoint Thomas Frank as academy ambassador.',
  { title: 'Why Chelsea need a midfielder', text: 'Chelsea are interested in Adam Wharton.' },
];

for (const post of NOT_EVENTS) {
  test(`nothing is written for ${JSON.stringify(post)}`, () => assert.equal(copyOf(post), null));
}
