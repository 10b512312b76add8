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
      kind: z.literal('result'),
      first: clubRef.describe('The home side where the post says so, otherwise the winner'),
      second: clubRef,
      firstScore: z.int(),
      secondScore: z.int(),
      note: z.string().nullable().describe('The competition, scorers or a shoot-out'),
    }),
  ])
  .meta({ id: 'Highlight' });
export type Highlight = z.infer<typeof highlight>;
