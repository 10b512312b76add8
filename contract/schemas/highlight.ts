import { z } from 'zod';
import { clubRef } from './common';

/** £105m is `{ figure: '1억 500', unit: '만 파운드' }`; the two joined are the amount in Korean. */
const fee = z.object({
  qualifier: z.string().nullable().describe('Such as 최대 or 약'),
  figure: z.string(),
  unit: z.string(),
});
export type Fee = z.infer<typeof fee>;

/** The one fact that a reel draws. Every field was read from the post; what is unclear is null. */
export const highlight = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('move'),
      person: z.string(),
      from: clubRef.nullable(),
      to: clubRef,
      fee: fee.nullable(),
      loan: z.boolean(),
      state: z.string().describe('How far the move has come, such as 관심, 제안 거절 or 합의'),
      halted: z.boolean().describe('Rejected, denied or collapsed'),
    }),
    z.object({
      kind: z.literal('official'),
      person: z.string(),
      club: clubRef,
      action: z.string().describe('Such as 영입, 임대 영입, 재계약 or 선임'),
      terms: z.string().nullable().describe('Such as 2031년까지'),
    }),
    z.object({
      kind: z.literal('quote'),
      text: z.string(),
      speaker: z.string(),
      club: clubRef.nullable(),
    }),
    z.object({
      kind: z.literal('injury'),
      person: z.string(),
      club: clubRef.nullable(),
      injury: z.string().nullable().describe('Such as 햄스트링 부상'),
      timeOut: z.string().describe('Such as 3주, 최대 2개월 or 시즌 아웃'),
    }),
    z.object({
      kind: z.literal('fitness').describe('News of an injury that names no time out'),
      person: z.string(),
      club: clubRef.nullable(),
      injury: z.string().nullable(),
      state: z.string().describe('Such as 결장, 출전 불투명, 수술 or 훈련 복귀'),
      recovering: z.boolean().describe('Back in training, or fit'),
    }),
    z.object({
      kind: z.literal('departure').describe('A player and his own club; no destination is named'),
      person: z.string(),
      club: clubRef,
      state: z.string().describe('Such as 이적 요청, 방출, 계약 해지, 은퇴 or 매각 불가'),
      fee: fee.nullable().describe('The asking price'),
      halted: z.boolean().describe('He stays'),
    }),
    z.object({
      kind: z.literal('contract').describe('A new contract that the club has not announced'),
      person: z.string(),
      club: clubRef.nullable(),
      state: z.string().describe('Such as 재계약 협상, 재계약 합의 or 재계약 거절'),
      terms: z.string().nullable().describe('Such as 2031년까지 or 5년 계약'),
      halted: z.boolean(),
    }),
    z.object({
      kind: z.literal('manager').describe("A manager's job, short of an announced appointment"),
      person: z.string(),
      club: clubRef,
      state: z.string().describe('Such as 경질, 사임, 경질 검토, 선임 협상 or 선임 합의'),
      leaving: z.boolean().describe('About the end of the job, not its start'),
      halted: z.boolean(),
    }),
    z.object({
      kind: z.literal('ban'),
      person: z.string().nullable().describe('Null when the club itself is punished'),
      club: clubRef.nullable(),
      sanction: z.string().describe('Such as 출전 정지, 퇴장, 벌금, 기소 or 승점 삭감'),
      extent: z.string().nullable().describe('Such as 3경기, 5만 파운드 or 10점'),
      reason: z.string().nullable(),
    }),
    z.object({
      kind: z.literal('draw').describe('The ties of a cup draw'),
      round: z.string().nullable().describe('Such as FA컵 4라운드'),
      ties: z.array(z.object({ first: clubRef, second: clubRef })).min(1),
    }),
    z.object({
      kind: z.literal('result'),
      first: clubRef.describe('The home side where the post says so, otherwise the winner'),
      second: clubRef,
      firstScore: z.int(),
      secondScore: z.int(),
      shootOut: z
        .object({
          winner: z.enum(['first', 'second']),
          score: z.string().nullable().describe("The winner's first, such as 4-2"),
        })
        .optional(),
      note: z.string().nullable().describe('The competition or the scorers'),
    }),
  ])
  .meta({ id: 'Highlight' });
export type Highlight = z.infer<typeof highlight>;
