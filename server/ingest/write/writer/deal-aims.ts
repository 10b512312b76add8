import type { Facts } from '@/server/ingest/understand/events/event';
import type { DealKind } from '@/server/ingest/understand/events/kinds';

/** What a deal is for, seen from whoever leads the sentence: as a noun, and as a stem for 하다. */
type Aim = [noun: string, stem?: string];

export const AIMS: Record<DealKind, Partial<Record<NonNullable<Facts['lead']>, Aim>>> = {
  move: {
    buyer: ['{person} [{basis} ]영입', '{person:을} [{free:으로} ][{basis} ]영입'],
    seller: [
      '{person}의 {to} [{basis} ]이적 | {person} {loan} | {person} 매각',
      '{person:을} [{to}에 ]{loan} | {person:을} [{to}에 ]매각',
    ],
    party: ['{person} [{basis} ]이적', '{person} [{basis} ]이적을 마무리'],
    person: [
      '[{to} ][{basis} ]이적',
      '[{left:을} 떠나 ]{free:으로} {to}에 합류 | [{left}에서 ][{to:으로} ][{basis} ]이적',
    ],
  },
  unclearDeal: {
    party: ['{person} 계약', '{person} 계약을 마무리'],
    person: ['{club:와} 계약'],
  },
  contract: { party: ['{person:와} 재계약'], person: ['[{club:와} ]재계약'] },
  appointment: {
    seller: ['{person} 선임'],
    buyer: ['{candidate} 선임', '{person:을} [새 {job:으로} ]선임'],
    person: ['{to} [{job} ]부임', '{to} {job:으로} 부임 | {to}에 부임'],
  },
  exit: { seller: ['{person:와} 결별'], person: ['{from:와} 결별'] },
  stay: {
    person: ['[{club} ]잔류', '[{club}에 ]잔류'],
    party: ['{person} 잔류', '{person}의 잔류를 확정'],
  },
  termination: { seller: ['{person:와} 계약 해지', '{person:와}의 계약을 해지'] },
  release: { seller: ['{person} 방출', '{person:을} 방출'] },
  recall: {
    seller: ['{person} 임대 조기 복귀', '[{partner}에 ]임대 보낸 {person}의 조기 복귀를 결정'],
  },
  loanEnd: {
    person: [
      '{partner} 임대 종료 | {club} 임대 복귀',
      '{partner} 임대를 마치고 {club}에 복귀 | {partner} 임대를 종료 | 임대를 마치고 {club}에 복귀',
    ],
  },
  sacking: { seller: ['{person} 경질', '{person:을} 경질'] },
  resignation: {
    person: ['{from} {job}직 사임 | {from}에서 사임', '{from} {job}직에서 사임 | {from}에서 사임'],
  },
  retirement: { person: ['현역 은퇴', '현역에서 은퇴'] },
};
