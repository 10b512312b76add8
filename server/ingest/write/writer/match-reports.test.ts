import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyOf, written } from './testing/written';

const article = (title: string, text: string) => ({ title, text });
const report = (sides: string, title: string, text: string) => ({
  title,
  text,
  originalUrl: `https://touchline.example/football/${sides}-match-report`,
});

const WRITTEN = [
  {
    name: 'the score is only in the first sentence, and the loser only in the headline',
    post: report(
      'fulham-everton',
      'Fulham find their spark as Everton wilt',
      'A scruffy second-half goal gave Fulham a 1-0 win',
    ),
    title: '풀럼, 에버튼에 1-0 승리',
    detail: '풀럼이 에버튼을 1-0으로 꺾었다.',
  },
  {
    name: 'an earlier match beside the one reported',
    post: report(
      'chelsea-everton',
      'Chelsea cheer up',
      'Chelsea shook off their 2-1 defeat at Leeds as Cole Palmer scored twice in a 2-0 win over Everton',
    ),
    title: '첼시, 에버튼에 2-0 승리… 파머 멀티골',
    detail: '첼시가 에버튼을 2-0으로 꺾었다. 콜 파머가 멀티골을 넣었다.',
  },
  {
    name: "the loser's scorer is not the winner's",
    post: report(
      'arsenal-chelsea',
      'Arsenal have the last word',
      'Cole Palmer scored early but Bukayo Saka hit a late winner as Arsenal beat Chelsea 2-1 to go top',
    ),
    title: '아스날, 첼시에 2-1 승리… 선두 도약',
    detail:
      '아스날이 첼시를 2-1로 꺾었다. 부카요 사카가 결승골을 넣었다. 이 승리로 아스날은 선두로 올라섰다.',
  },
  {
    name: 'an own goal and a saved penalty name no scorer',
    post: report(
      'leeds-fulham',
      'Leeds ride their luck',
      "Tom Quillfeather scored an own goal and Ivo Brandtner's penalty was saved in Leeds' 1-0 win over Fulham",
    ),
    title: '리즈, 풀럼에 1-0 승리',
    detail: '리즈 유나이티드가 풀럼을 1-0으로 꺾었다.',
  },
  {
    name: 'the final minute is not a final, and the scoring charts are not the table',
    post: report(
      'arsenal-leeds',
      'Arsenal wait, and their winger goes top of the scoring charts',
      'It went into the final minute before Arsenal beat Leeds 1-0',
    ),
    title: '아스날, 리즈에 1-0 승리',
    detail: '아스날이 리즈 유나이티드를 1-0으로 꺾었다.',
  },
  {
    name: 'a scorer whom the squad list cannot place is not given to the winner',
    post: report(
      'leeds-fulham',
      'Leeds edge it',
      'Leeds beat Fulham 3-2, for whom Tom Quillfeather scored twice',
    ),
    title: '리즈, 풀럼에 3-2 승리',
    detail: '리즈 유나이티드가 풀럼을 3-2로 꺾었다.',
  },
  {
    name: 'a win with no score',
    post: article('Everton beat Fulham to reach FA Cup quarter-finals', 'It was a cold night.'),
    title: '에버튼, 풀럼에 승리… 8강 진출',
    detail: '에버튼이 FA컵에서 풀럼을 꺾었다. 이 승리로 에버튼은 8강에 올랐다.',
  },
  {
    name: 'a shoot-out won by the away side',
    post: report(
      'leeds-fulham',
      'Leeds 1-1 Fulham (3-4 on pens): visitors keep their nerve',
      'Fulham beat Leeds on penalties',
    ),
    title: '풀럼, 승부차기 끝에 리즈에 승리',
    detail: '풀럼이 원정 경기에서 리즈 유나이티드와 1-1로 비긴 뒤 승부차기에서 4-3으로 이겼다.',
  },
  {
    name: 'an interview that is titled as one',
    post: article(
      'Leeds 0-2 Arsenal: Mikel Arteta post-match interview',
      'He says it was a good day.',
    ),
    title: '리즈 0-2 아스날, 아르테타 감독 경기 후 인터뷰',
    detail: '아스날이 원정 경기에서 리즈 유나이티드를 2-0으로 꺾었다.',
  },
];

for (const { name, post, title, detail } of WRITTEN) {
  test(name, () => {
    const { titleKo, detailKo } = written(post);
    assert.deepEqual([titleKo, detailKo], [title, detail]);
  });
}

const LEFT_TO_THE_MODEL = {
  'a manager talks under a score line': article(
    'Leeds 0-2 Arsenal: we were naive - Daniel Farke',
    'Daniel Farke says his side lost 2-0 in midfield.',
  ),
  'a column under a score line': article(
    'Leeds 0-2 Arsenal: a captain in search of himself',
    'He looks tired these days.',
  ),
  'a result as the setting of other news': article(
    'Trains cancelled after Arsenal win',
    'Arsenal beat Leeds 2-0 on Saturday.',
  ),
  'an injury that outweighs the result': article(
    "Injury overshadows Arsenal's win",
    'Arsenal beat Leeds 2-0.',
  ),
  'an old match': article('On this day: Arsenal 4-2 Leeds', 'Tom Quillfeather scored a hat-trick.'),
  'a score while the match may be on': { text: 'Arsenal 1-0 Leeds. Bukayo Saka scores!' },
  'a round-up with an unknown opponent': article(
    'Celtic win as Fulham draw in the north',
    'Celtic beat Porto 1-0, while Fulham drew 0-0 at Snowfjord',
  ),
  'a match between two clubs from elsewhere': article(
    'Celtic beat Porto as Fulham wait',
    'Celtic beat Porto 1-0.',
  ),
  'a win that was taken away': report(
    'arsenal-leeds',
    'Late twist for Arsenal and Leeds',
    'A slip denied Arsenal a 1-0 win',
  ),
  'a win on the night': report(
    'arsenal-porto',
    'Arsenal go out',
    'Arsenal beat Porto 1-0 on the night',
  ),
  'a second leg': report(
    'arsenal-porto',
    'Arsenal 1-0 Porto (agg 1-2): not enough',
    'Arsenal beat Porto 1-0',
  ),
  'a shoot-out with no winner named': report(
    'leeds-fulham',
    'Leeds 1-1 Fulham (4-3 on pens): a long night',
    'It rained',
  ),
  'tellings that disagree': report(
    'leeds-fulham',
    'Leeds beat Fulham 2-0',
    'Fulham beat Leeds 2-0',
  ),
};

for (const [name, post] of Object.entries(LEFT_TO_THE_MODEL)) {
  test(`no result is written for ${name}`, () => assert.equal(copyOf(post), null));
}

test('a score line from a summer tour is at neither ground', () => {
  const post = report('fulham-everton', 'Fulham 2-1 Everton: New coach starts well', '');
  const on = (day: string) => written({ ...post, postedAt: new Date(day) }).summaryKo;
  assert.match(on('2026-09-20'), /홈 경기/);
  assert.doesNotMatch(on('2026-07-20'), /홈 경기/);
});
