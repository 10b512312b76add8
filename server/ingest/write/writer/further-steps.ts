import type { Deal } from '@/server/ingest/understand/events/event';
import { dealSlots } from './deal-slots';
import type { Pair } from './moods';
import type { Register } from './names';
import { fill } from './template';

/** Other steps of the main deal, told with no subject, by `step mood`. */
const FURTHER_STEPS: Record<string, Pair> = {
  'medical set': ['메디컬 예정', '메디컬은 {day} 진행될 예정이다 | 메디컬이 예정돼 있다'],
  'medical preparing': ['메디컬 준비', '메디컬을 준비하고 있다'],
  'medical planning': ['메디컬 조율', '메디컬 일정을 조율하고 있다'],
  'medical expected': ['메디컬 전망', '메디컬은 {day} 진행될 전망이다 | 메디컬이 진행될 전망이다'],
  'medical not': ['메디컬 미정', '메디컬 일정은 잡히지 않았다'],
  'medicalUnderWay fact': ['메디컬 진행 중', '메디컬이 진행 중이다'],
  'medicalTaken fact': ['메디컬 진행', '메디컬을 받았다'],
  'medicalPassed fact': ['메디컬 완료', '메디컬을 마쳤다'],
  'personalTerms fact': ['개인 합의 완료', '개인 합의를 마쳤다'],
  'personalTerms not': ['개인 합의는 아직', '개인 합의는 이뤄지지 않았다'],
  'agreed fact': ['{agreement} 합의 | 합의 완료', '[{agreement} ]합의가 이뤄졌다'],
  'agreed close': ['합의 근접', '합의에 근접했다'],
  'agreed not': ['합의는 아직', '합의는 아직 이뤄지지 않았다'],
  'talks fact': ['협상 중', '협상이 진행 중이다'],
  'talksHeld fact': ['논의 진행', '관련 논의가 있었다'],
  'advancedTalks fact': ['협상 진전', '협상은 상당히 진전됐다'],
  'talks not': ['[{bid} ]협상은 없어', '진행 중인 [{bid} ]협상은 없다'],
  'contact not': ['접촉은 없어', '접촉은 없었다'],
  'bid fact': ['제안 전달', '[{fee} 규모의 ][{bid} ]제안이 전달됐다'],
  'bid not': ['제안은 없어', '[{bid} ]제안은 아직 없다'],
  'bid preparing': ['제안 준비', '[{fee} 규모의 ][{bid} ]제안을 준비하고 있다'],
  'bidRejected fact': ['제안 거절', '[{fee} 규모의 ][{bid} ]제안은 거절됐다'],
  'bidAccepted fact': ['제안 수락', '[{fee} 규모의 ]제안이 받아들여졌다'],
  'clauseTriggered fact': ['바이아웃 발동', '바이아웃 조항이 발동됐다'],
  'papersSigned fact': ['서류 작업 완료', '서류 작업을 마쳤다'],
  'notForSale fact': ['판매 불가', '{from:은} 판매 불가 입장이다 | 소속 구단은 판매 불가 입장이다'],
  'valued fact': [
    '몸값 {fee}',
    '{from:은} 몸값을 {fee:으로} 책정했다 | 몸값은 {fee:으로} 평가된다',
  ],
  'inDoubt fact': ['불투명', '거취는 불투명하다'],
  'stalled fact': ['답보', '협상은 답보 상태다'],
};

export function furtherStep(step: Deal, register: Register): Pair | undefined {
  const slots = dealSlots(step, register);
  const mood =
    step.mood === 'notYet' ? 'not' : step.step === 'medical' && !step.mood ? 'set' : step.mood;
  const [title, sentence] =
    FURTHER_STEPS[`${step.step} ${mood ?? 'fact'}`]?.map((one) => fill(one, slots)) ?? [];
  return title && sentence ? [title, sentence] : undefined;
}
