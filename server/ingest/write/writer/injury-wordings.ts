import type { InjuryStep } from '@/server/ingest/understand/events/kinds';
import type { Wording } from './moods';

export const INJURY_STEPS: Record<InjuryStep, Wording> = {
  injured: {
    noun: '{harm}',
    as: {
      fact: ['{harm} | 부상', '의 {suspected:이} 의심된다 | {harm:을} 당했다 | 부상을 당했다'],
    },
  },
  out: {
    noun: '[{harm:으로} ][{missed} ]결장',
    stem: '[{harm:으로} ]{time} 결장 | [{harm:으로} ][{occasion}에 ]결장',
    as: { fact: ['{noun}', '{stem}한다'], set: ['{noun}', '{stem}할 예정이다'] },
  },
  doubtful: {
    noun: '출전 불투명',
    as: {
      fact: [
        '[{occasion} ]출전 불투명',
        '{harm:으로} [{occasion} ]출전이 불투명한 상태다 | 의 [{occasion} ]출전 여부가 불투명한 상태다',
      ],
    },
  },
  surgery: {
    noun: '[{part} ]수술',
    as: {
      fact: ['{noun}', '{noun}을 받았다'],
      set: ['{noun} 예정', '{noun}을 받을 예정이다'],
      expected: ['{noun} 전망', '{noun}을 받을 것으로 보인다'],
      could: ['{noun} 가능성', '{noun}을 받을 가능성이 있다'],
      willNot: ['{noun} 안 받는다', '{noun}을 받지 않는다'],
      needed: ['{noun} 필요', '{noun}을 받아야 한다'],
    },
  },
  forcedOff: {
    noun: '교체',
    as: {
      fact: [
        '[{harm:으로} ]경기 도중 교체',
        '{harm:으로} 경기 도중 교체됐다 | 몸에 이상을 느껴 경기 도중 교체됐다',
      ],
    },
  },
  scan: { noun: '정밀 검사', as: { set: ['{noun} 예정', '[{harm:으로} ]{noun}를 받을 예정이다'] } },
  setback: { noun: '회복 차질', as: { fact: ['부상 {noun}', '부상 회복에 차질을 빚었다'] } },
  missedTraining: { noun: '훈련 불참', stem: '[{harm:으로} ]훈련에 불참' },
  training: { noun: '훈련 복귀', stem: '[{harm:을} 털고 ]훈련에 복귀' },
  fit: {
    noun: '[{occasion} ]출전 가능',
    as: {
      fact: [
        '{noun}',
        '[{harm}에서 회복해 ]{occasion}에 출전할 수 있다 | [{harm}에서 회복해 ]경기에 나설 수 있다',
      ],
      set: ['{noun}', '{occasion}에 출전할 수 있다 | 경기에 나설 수 있다'],
      expected: [
        '{noun} 전망',
        '{occasion}에 출전할 수 있을 것으로 보인다 | 경기에 나설 수 있을 것으로 보인다',
      ],
      could: ['{occasion} 출전 가능성', '{occasion}에 출전할 가능성이 있다'],
      wanting: ['{occasion} 출전 기대', '{occasion} 출전을 기대하고 있다'],
      unlikely: ['{occasion} 출전 어려울 듯', '{occasion}에 출전할 가능성은 낮다'],
    },
  },
  assessed: {
    noun: '상태 점검',
    as: {
      set: [
        '{harm} {noun} 예정 | 몸 {noun} 예정',
        '{harm} 상태를 점검받을 예정이다 | 몸 상태를 점검받을 예정이다',
      ],
    },
  },
  spared: { noun: '큰 부상 피해', as: { fact: ['큰 부상 피했다', '큰 부상을 피했다'] } },
  scare: { noun: '부상 우려', as: { fact: ['[{part} ]부상 우려', '의 [{part} ]부상이 우려된다'] } },
  back: {
    noun: '{occasion} 복귀 | {length} 뒤 복귀 | 부상 복귀',
    stem: '[{harm:을} 털고 ]{occasion}에서 복귀 | {length} 뒤 [{harm}에서 ]복귀 | {harm}에서 복귀 | 부상에서 복귀',
    as: {
      fact: ['{noun}', '{stem}했다'],
      close: ['부상 복귀 임박', '부상 복귀를 앞두고 있다'],
      trying: ['{occasion} 복귀 목표', '{occasion} 복귀를 목표로 하고 있다'],
    },
  },
};

export const SEASON_OVER: Wording = {
  noun: '[{harm:으로} ]시즌 아웃',
  stem: '[{harm:으로} ]남은 시즌 전체를 결장',
  as: { fact: ['{noun}', '{stem}한다'], set: ['{noun}', '{stem}할 예정이다'] },
};
