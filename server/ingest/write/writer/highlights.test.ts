import assert from 'node:assert/strict';
import { test } from 'node:test';
import { highlight } from '@/contract/schemas/highlight';
import { written } from './testing/written';

/** The highlight's words in order, with each club as its id. */
function drawn(post: string): string {
  const parsed = highlight.nullable().parse(written(post).highlight);
  const flat = JSON.stringify(parsed, (_, value) =>
    value?.badgeUrl === undefined ? value : value.id,
  );
  return flat.replace(/"\w+":|["{}[\]]/g, '');
}

const DRAWN = {
  'Adam Wharton wants to leave Crystal Palace.':
    'departure,아담 워튼,crystal-palace,결별 희망,null,false',
  'Crystal Palace insist Adam Wharton is not for sale.':
    'departure,아담 워튼,crystal-palace,판매 불가,null,true',
  'Crystal Palace value Adam Wharton at £80m.':
    'departure,아담 워튼,crystal-palace,몸값 책정,null,8,000,만 파운드,false',
  'Arsenal open talks with Bukayo Saka over a new contract.':
    'contract,부카요 사카,arsenal,재계약 협상,null,false',
  'Bukayo Saka rejects new five-year contract at Arsenal.':
    'contract,부카요 사카,arsenal,재계약 거절,5년 계약,true',
  'Fulham sack manager Thomas Frank.': 'manager,토마스 프랑크,fulham,경질,true,false',
  'Fulham are considering sacking manager Thomas Frank.':
    'manager,토마스 프랑크,fulham,경질 검토,true,false',
  'Fulham are in talks to appoint Thomas Frank as manager.':
    'manager,토마스 프랑크,fulham,선임 협상,false,false',
  'Bukayo Saka handed three-match ban for violent conduct.':
    'ban,부카요 사카,null,출전 정지,3경기,폭력 행위',
  'Bukayo Saka faces three-match ban.': 'null',
  'Everton deducted six points for breaching financial rules.':
    'ban,null,everton,승점 삭감,6점,재정 규정 위반',
  'Arsenal winger Bukayo Saka out for three weeks with a calf injury.':
    'injury,부카요 사카,arsenal,종아리 부상,3주',
  'Bukayo Saka could miss three weeks with a calf injury.':
    'fitness,부카요 사카,null,종아리 부상,3주 결장 가능성,false',
  'Bukayo Saka returns to training.': 'fitness,부카요 사카,null,null,훈련 복귀,true',
  'FA Cup fifth round draw: Fulham v Everton, Leeds v Chelsea':
    'draw,FA컵 5라운드,fulham,everton,leeds,chelsea',
  'Arsenal beat Everton 4-2 on penalties after a 1-1 draw.':
    'result,arsenal,everton,1,1,first,4-2,null',
  'Chelsea have reportedly agreed a deal to sign Adam Wharton.':
    'move,아담 워튼,null,chelsea,null,false,영입 합의설,false',
};

for (const [post, expected] of Object.entries(DRAWN)) {
  test(post, () => assert.equal(drawn(post), expected));
}
