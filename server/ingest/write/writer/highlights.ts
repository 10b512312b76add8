import type { Fee, Highlight } from '@/contract/schemas/highlight';
import { clubRef } from '@/server/ingest/glossary';
import type { Deal, Side } from '@/server/ingest/understand/events/event';
import { isDeparture, isHalted, type DealKind } from '@/server/ingest/understand/events/kinds';
import { isAnnounced } from '@/server/ingest/understand/events/tags';
import { amountParts } from '../korean';
import { periodInKorean } from './deal-terms';
import { tell } from './moods';
import { personName } from './names';
import { AGREEMENTS, BOUNDS, korean, LABELS } from './words';

export const refOf = (side?: Side): ReturnType<typeof clubRef> | null =>
  side?.entry ? clubRef(side.entry) : null;

const ACTS: Record<DealKind, string> =
  korean(`move=이적|unclearDeal=계약|contract=재계약|appointment=선임|stay=잔류|exit=결별|
  release=방출|termination=계약 해지|recall=임대 복귀|sacking=경질|resignation=사임|retirement=은퇴`);
/** Labels that do not say by themselves that they are a move's. */
const BARE_LABEL = /^(합의|관심|협상|논의|문의|제안|후보|무산|거절|포기|요청)$/;

/** How far the deal has come, in a few words that claim no more than the title does. */
function stateOf({ kind, step, mood, agreement, hedged, lead }: Deal): string | undefined {
  const isMove = kind === 'move';
  if (isMove && step === 'done' && !mood && !hedged) return '이적 완료';
  const act =
    isMove && lead === 'seller' ? '매각' : isMove && lead === 'buyer' ? '영입' : ACTS[kind];
  const label = step === 'done' ? act : LABELS[step];
  if (!label) return undefined;
  const hasAct = step !== 'done' && (!isMove || BARE_LABEL.test(label));
  const noun = [hasAct && act, step === 'agreed' && agreement && AGREEMENTS[agreement], label]
    .filter(Boolean)
    .join(' ');
  if (isMove && step === 'done' && mood === 'set' && lead !== 'seller') return `${act} 임박`;
  if (mood === 'not' && step !== 'done') return `${noun} 없음`;
  if (!mood && hedged && (step === 'done' || step === 'agreed')) return `${noun}설`;
  return tell(
    { noun, stem: noun, as: {} },
    step === 'medical' ? (mood ?? 'set') : mood,
    {},
    {},
  )?.[0];
}

function feeOf({ basis, fee, ceiling, hasAddOns }: Deal): Fee | null {
  const sum = fee ?? ceiling;
  if (!sum || basis === 'loan') return null;
  const partial = sum.bound === 'exact' && fee && (hasAddOns ?? ceiling);
  return { qualifier: BOUNDS[partial ? 'initial' : sum.bound] || null, ...amountParts(sum.amount) };
}

/** A layout for one person and at most one club on each side, or none. */
export function dealHighlight(deal: Deal): Highlight | null {
  const { kind, to, from, job, lead } = deal;
  const [person, state, halted] = [
    personName(deal.person, 'sentence'),
    stateOf(deal),
    isHalted(deal),
  ];
  if (!person || !state || deal.otherPeople || deal.otherClubs?.length || kind === 'unclearDeal')
    return null;
  const loan = deal.basis === 'loan';
  const terms = periodInKorean(deal) ?? null;
  const isLeaving =
    isDeparture(kind) || kind === 'stay' || (kind === 'move' && !to && lead !== 'party');
  const club = refOf(isLeaving ? (from ?? deal.club) : kind === 'contract' ? deal.club : to);
  if (club && isAnnounced(deal) && !isLeaving) {
    const action = kind === 'move' ? `${loan ? '임대 ' : ''}영입` : ACTS[kind];
    return { kind: 'official', person, club, action, terms };
  }
  if (kind === 'contract') return { kind, person, club, state, terms, halted };
  if (!club || (kind === 'move' && !to && (deal.country ?? deal.competition))) return null;
  if (kind === 'appointment' || (job ?? deal.person.job))
    return { kind: 'manager', person, club, state, leaving: isDeparture(kind), halted };
  if (!isLeaving)
    return {
      kind: 'move',
      person,
      from: refOf(from),
      to: club,
      fee: feeOf(deal),
      loan,
      state,
      halted,
    };
  const stays = kind === 'stay' ? !halted : halted;
  return {
    kind: 'departure',
    person,
    club,
    state: loan ? state.replace(/^(매각|결별|이적)/, '임대') : state,
    fee: feeOf(deal),
    halted: stays,
  };
}
