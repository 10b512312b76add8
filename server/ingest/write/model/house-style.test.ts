import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadGlossary } from '@/server/ingest/glossary';
import { readPost } from '@/server/ingest/understand/read-post';
import { makePost } from '@/server/ingest/understand/testing/posts';
import { leadClause } from './clauses';
import { inHouseStyle } from './house-style';
import { sourceOf } from './source';
import { asTitle } from './title';

const glossary = loadGlossary();
const sentenceOf = (text: string) => readPost(makePost({ text }), glossary).sentences[0]!;

for (const [english, reply, styled] of [
  ['Arsenal won.', '아스널이 이겼습니다.', '아스날이 이겼다.'],
  ['They want him and need him.', '그를 원합니다. 그가 필요합니다.', '그를 원한다. 그가 필요하다.'],
  [
    'He is fit and is not injured.',
    '그는 정상입니다. 부상이 아닙니다.',
    '그는 정상이다. 부상이 아니다.',
  ],
  [
    'He seems to believe it.',
    '믿습니다. 그렇게 보입니다. 그런 것 같습니다.',
    '믿는다. 그렇게 보인다. 그런 것 같다.',
  ],
  ['It is not true.', '사실이 아니다.', '사실이 아니다.'],
  ['Chelsea bid £60m.', '첼시가 £60m을 제안했다.', '첼시가 6,000만 파운드를 제안했다.'],
  ['Chelsea bid £105m.', '첼시가 £10,500만을 제안했다.', '첼시가 1억 500만 파운드를 제안했다.'],
  [
    'Chelsea play on Saturday.',
    '첼시는 이번 주 토요일에 경기한다.',
    '첼시는 현지 시간 이번 주 토요일에 경기한다.',
  ],
  [
    'Saka said: "We won today."',
    '사카는 "오늘 이겼다"고 말했다.',
    '사카는 "오늘 이겼다"고 말했다.',
  ],
  ["Chelsea like Sean O'Dowd.", '"첼시는 Sean O\'Dowd를 원한다."', "첼시는 Sean O'Dowd를 원한다."],
  [
    'Leeds play on Sunday 3 May.',
    '리즈는 5월 3일 일요일에 경기합니다.',
    '리즈는 현지 시간 5월 3일 일요일에 경기한다.',
  ],
  ['Sam Holt (17) scored.', '샘 홀트(Sam Holt)(17)가 득점했습니다.', '샘 홀트(17)가 득점했다.'],
  [
    'He scored and we won.',
    '그가 득점했습니다.\n\n우리는 이겼습니다.',
    '그가 득점했다. 우리는 이겼다.',
  ],
  ['He said "we won".', '그는 &quot;이겼습니다&quot;라고 했습니다.', '그는 "이겼습니다"라고 했다.'],
  ['Leeds need a bank loan.', '리즈는 은행 대출이 필요합니다.', '리즈는 은행 대출이 필요하다.'],
  ['Fulham sacked their manager.', '풀햄은 매니저를 해고했다.', '풀럼은 감독을 경질했다.'],
] as const) {
  test(`house style: ${styled}`, () => {
    const source = sourceOf(sentenceOf(english), glossary);
    assert.equal(inHouseStyle(reply, source), styled);
    assert.equal(inHouseStyle(styled, source), styled);
  });
}

test('a title has short names, a comma after its subject and no 했다', () => {
  const titleOf = (korean: string) => asTitle(korean, glossary);
  assert.equal(titleOf('맨체스터 유나이티드가 아담 워튼을 영입했다.'), '맨유, 워튼 영입');
  assert.equal(titleOf('첼시는 콜 파머를 영입하지 않았다.'), '첼시, 파머를 영입하지 않았다');
  assert.equal(titleOf('첼시: 첼시가 리즈의 제안을 거절한다 | 샘 홀트'), '첼시, 리즈의 제안 거절');
  assert.equal(titleOf('첼시가 아담 워튼을 영입한다.'), '첼시, 워튼을 영입한다');
  assert.equal(titleOf('첼시가 이기면 아스날은 탈락한다.'), '첼시가 이기면 아스날은 탈락한다');
});

for (const [sentence, shortened] of [
  [
    'Arsenal have agreed to sign Adam Wharton after three weeks of talks.',
    'Arsenal have agreed to sign Adam Wharton.',
  ],
  [
    'Chelsea have sold Liam Delap to Fulham, ending a hard year.',
    'Chelsea have sold Liam Delap to Fulham.',
  ],
  [
    'Mikel Arteta said: "We were not good enough at all. We must improve."',
    'Mikel Arteta said: "We were not good enough at all."',
  ],
  ['Arsenal have agreed to sign Adam Wharton after talks, but only if he is fit.', undefined],
  ['Arsenal have agreed to sign Adam Wharton after talks, according to reports.', undefined],
  ['Bruno Fernandes will not discuss his future until after the final.', undefined],
  ['Daniel Farke is still without a win as Leeds manager this season.', undefined],
  ['Former Fulham manager Sam Holt - who won the cup - dies at the age of 90.', undefined],
  ['Fulham agree a deal for Rico Lewis, with an obligation to buy.', undefined],
  ['Mikel Arteta: "You think that we will sell Saka? Never in my life."', undefined],
  ['The Arsenal and England winger Bukayo Saka, who is 25, has left.', undefined],
  ['Manchester United now see Adam Wharton as the man to lead their midfield.', undefined],
  ['Mikel Arteta said: "We will sign a striker after we have sold one."', undefined],
] as const) {
  test(`${shortened ? 'shortened' : 'kept whole'}: ${sentence}`, () => {
    assert.equal(leadClause(sentenceOf(sentence))?.text, shortened);
  });
}
