import type { DealHappening } from '@/server/ingest/understand/happening';
import { DAY, firstSaid, type Report, silenceBefore, type Turn } from './turn';

type Bid = Turn<DealHappening>;
type Fee = DealHappening['fee'];

/** Outlets stop retelling a bid well within this, so a later report with another fee is a new bid. */
const RETOLD_WITHIN = 3 * DAY;

const feeOf = (turn: Bid): Fee => firstSaid(turn, ({ fee }) => fee);

/** By how much `fee` exceeds `other`. NaN when either is unknown or their currencies differ. */
function excess(fee: Fee, other: Fee): number {
  return fee && other && fee.currency === other.currency ? fee.amount - other.amount : NaN;
}

const attemptOf = ({ attempt, improved }: DealHappening): number => attempt ?? (improved ? 2 : 1);

/** The report says that it tells of a later attempt than any so far. */
function countsOn({ happening }: Report<DealHappening>, bids: Bid[]): boolean {
  const told = bids.flatMap(({ reports }) => reports.map((report) => attemptOf(report.happening)));
  const rejected = bids.slice(0, -1).filter(({ step }) => step === 'bid_rejected').length;
  return attemptOf(happening) > Math.max(...told, rejected + 1);
}

/**
 * The bid or rejection that a report tells again: `overtaken` for a bid that we first heard of
 * through its rejection, and undefined for a new one. `bids` are one suitor's, in order.
 */
export function retoldBid(
  report: Report<DealHappening>,
  step: 'bid' | 'bid_rejected',
  bids: Bid[],
): Bid | 'overtaken' | undefined {
  const last = bids.findLast(({ late }) => !late);
  if (!last || countsOn(report, bids)) return undefined;
  const { fee, improved } = report.happening;
  const alike = bids.filter((turn) => turn.step === step);
  const lastFee =
    feeOf(last) ?? (last.step === 'bid_rejected' && bids.length > 1 ? feeOf(bids.at(-2)!) : null);
  const rise = excess(fee, lastFee);
  const isAnswered = last.step === 'bid_rejected' && step === 'bid';
  if (isAnswered && improved && rise !== 0) return undefined;

  const withThisFee = alike.findLast((turn) => excess(fee, feeOf(turn)) === 0);
  if (withThisFee && (rise !== 0 || withThisFee === last)) return withThisFee;
  if (isAnswered) return rise <= 0 ? (alike.at(-1) ?? 'overtaken') : undefined;
  if (last.step !== step) return undefined;

  if (rise !== 0 && silenceBefore(report, [last]) > RETOLD_WITHIN) return undefined;
  // Outlets differ on one bid's fee. A higher fee counts from the same source, or once rejected.
  const isSameSource = last.reports.some(({ sourceKey }) => sourceKey === report.sourceKey);
  return rise > 0 && (isSameSource || step === 'bid_rejected') ? undefined : last;
}
