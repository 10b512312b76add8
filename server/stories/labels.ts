import type { Highlight } from '@/contract/schemas/highlight';
import type { PartyRef } from '@/contract/schemas/news';
import type { EventStep, Matter } from '@/contract/steps';
import { clubRef } from '../ingest/glossary';
import type { Glossary } from '../ingest/glossary/entries';
import type { Party } from '../ingest/understand/happening';
import { amountInKorean } from '../ingest/write/korean/amounts';
import type { Facts } from './threads/facts';

const LABELS: Record<EventStep, string> = {
  interest: '관심',
  talks: '협상',
  bid: '제안',
  bid_rejected: '제안 거절',
  bid_accepted: '제안 수락',
  agreed: '구단 합의',
  personal_terms: '개인 합의',
  here_we_go: 'HERE WE GO',
  medical: '메디컬',
  done: '이적 완료',
  off: '무산',
  denied: '부인',
  staying: '잔류',
  leaving: '결별 예정',
  left: '결별',
  sacked: '경질',
  doubtful: '출전 불투명',
  injured: '부상',
  out: '결장',
  surgery: '수술',
  returning: '복귀 준비',
  fit: '복귀',
  at_risk: '징계 위기',
  sent_off: '퇴장',
  charged: '기소',
  banned: '출전 정지',
  fined: '벌금',
  deducted: '승점 삭감',
  appealed: '항소',
  upheld: '징계 유지',
  cleared: '징계 면제',
  result: '경기 결과',
  cup_draw: '대진 확정',
};

const LABELS_BY_MATTER: Partial<Record<Matter, Partial<typeof LABELS>>> = {
  contract: {
    interest: '재계약 추진',
    talks: '재계약 협상',
    bid: '재계약 제안',
    bid_rejected: '재계약 거절',
    bid_accepted: '재계약 수락',
    agreed: '재계약 합의',
    personal_terms: '재계약 합의',
    done: '재계약',
    off: '재계약 무산',
  },
  job: {
    interest: '선임 후보',
    talks: '선임 협상',
    agreed: '선임 합의',
    done: '선임',
    off: '선임 무산',
    staying: '유임',
  },
};

/** These would read as facts, so a rumour of one ends in 설. */
const SAID_AS_RUMOUR: EventStep[] = [
  ...(['bid', 'bid_rejected', 'bid_accepted', 'agreed', 'personal_terms', 'medical'] as const),
  ...(['off', 'staying', 'leaving', 'left', 'sacked'] as const),
];

const FEE_BOUNDS = {
  exact: ['', ''],
  upTo: ['최대 ', ''],
  about: ['약 ', ''],
  over: ['', ' 이상'],
  initial: ['기본 ', ''],
} as const;

export function labelOf(step: EventStep | null, facts: Facts | null): string | null {
  if (!step || !facts) return null;
  const { matter, announced, loan } = facts;
  if (matter === 'move' && step === 'done') {
    if (announced) return loan ? '임대 오피셜' : '오피셜';
    if (loan) return '임대 완료';
  }
  const label = LABELS_BY_MATTER[matter]?.[step] ?? LABELS[step];
  return facts.rumoured && SAID_AS_RUMOUR.includes(step)
    ? `${label.replace(/ 예정$/, '')}설`
    : label;
}

export function partyRefOf(party: Party | null | undefined, glossary: Glossary): PartyRef | null {
  if (!party) return null;
  const club = party.id === null ? undefined : glossary.clubsById.get(party.id);
  return { name: club?.shortKo ?? party.name, club: club ? clubRef(club) : null };
}

function scoreLine({ clubs, score, shootOut }: Facts['match'] & {}, glossary: Glossary): string {
  const names = clubs.map((club) => partyRefOf(club, glossary)!.name);
  const line = names.join(` ${score?.join('-') ?? 'vs'} `);
  return shootOut ? `${line} · ${names[shootOut.winner]} 승부차기 승` : line;
}

/** The fee, the score, or what the lead's picture says of an absence. */
export function factOf(
  step: EventStep | null,
  facts: Facts | null,
  drawn: Highlight | null,
  glossary: Glossary,
): string | null {
  if (!facts) return null;
  if (facts.match) return scoreLine(facts.match, glossary);
  // A completed loan says so in its label.
  const parts: (string | null)[] = facts.loan && step !== 'done' ? ['임대'] : [];
  if (facts.fee) {
    const { amount, currency, bound } = facts.fee;
    parts.push(FEE_BOUNDS[bound].join(amountInKorean({ value: amount, upTo: null, currency })));
  }
  if (drawn?.kind === 'injury') parts.push(drawn.injury, drawn.timeOut);
  if (drawn?.kind === 'fitness') parts.push(drawn.injury);
  if (drawn?.kind === 'ban') parts.push(drawn.extent);
  return parts.filter(Boolean).join(' · ') || null;
}
