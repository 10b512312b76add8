import { splitSummaries } from './summary';

test.each([
  ['the same text', '합의했다.', '합의했다.', '합의했다.', ''],
  ['a longer text', '합의했다.', '합의했다. 곧 발표한다.', '합의했다.', '곧 발표한다.'],
  [
    'another order',
    '비니시우스 Jr. 영입에 2.5배를 썼다.',
    '협상은 길었다. 비니시우스 Jr. 영입에 2.5배를 썼다. 곧 발표한다.',
    '비니시우스 Jr. 영입에 2.5배를 썼다.',
    '협상은 길었다. 곧 발표한다.',
  ],
  [
    'a cut summary',
    '첼시가 오랜…',
    '첼시가 오랜 협상을 끝냈다. 곧 발표한다.',
    '첼시가 오랜 협상을 끝냈다.',
    '곧 발표한다.',
  ],
  ['unrelated texts', '합의했다.', '곧 발표한다.', '합의했다.', '곧 발표한다.'],
])('nothing is said twice or lost, given %s', (_, summaryKo, detailKo, lead, more) => {
  expect(splitSummaries({ summaryKo, detailKo })).toEqual({ lead, more });
});
