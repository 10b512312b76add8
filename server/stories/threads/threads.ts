import type { Matter } from '@/contract/steps';
import type { Happening } from '@/server/ingest/understand/happening';
import { personIdOf } from '@/server/people/ids';
import { DISCIPLINE_RULES, FITNESS_RULES } from './absences';
import { DEAL_RULES } from './deals';
import { MATCH_RULES } from './matches';
import { withImpliedSuitors } from './suitors';
import { partyKey, type Report, type Rules, timeOf, type Turn } from './turn';

const RULES: Record<Matter, Rules<Happening>> = {
  move: DEAL_RULES,
  contract: DEAL_RULES,
  job: DEAL_RULES,
  fitness: FITNESS_RULES,
  discipline: DISCIPLINE_RULES,
  match: MATCH_RULES,
};

/** Reports of one minute are read in the order in which such things happen. */
const USUAL_ORDER: Happening['step'][] = [
  ...(['interest', 'talks', 'leaving', 'bid', 'bidRejected', 'bidAccepted', 'agreed'] as const),
  ...(['personalTerms', 'medical', 'denied', 'staying', 'off', 'sacked', 'left', 'done'] as const),
  ...(['doubtful', 'injured', 'out', 'surgery', 'returning', 'fit', 'sentOff', 'atRisk'] as const),
  ...(['charged', 'fined', 'banned', 'deducted', 'appealed', 'upheld', 'cleared'] as const),
];

/** Whose matter an item tells of. Null with no event, which an asking price or a wish is not. */
export function subjectOf(happening: Happening | null): string | null {
  if (!happening || happening.step === 'stance') return null;
  if (happening.matter === 'match') {
    return `${happening.step}:${happening.clubs.map(partyKey).sort().join('|')}`;
  }
  if (happening.person) return `${happening.matter}:${personIdOf(happening.person)}`;
  return 'club' in happening && happening.club ? `club:${partyKey(happening.club)}` : null;
}

const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** An id tells when an item arrived, so it parts only those that nothing else does. */
function inPostingOrder(a: Report, b: Report): number {
  return (
    timeOf(a) - timeOf(b) ||
    USUAL_ORDER.indexOf(a.happening.step) - USUAL_ORDER.indexOf(b.happening.step) ||
    byText(a.originalUrl, b.originalUrl) ||
    byText(a.id, b.id)
  );
}

/** One subject's threads, each as its turns in order. The order of `reports` plays no part. */
export function threadsOf(reports: Report[]): Turn[][] {
  const threads: Turn[][] = [];
  for (const report of withImpliedSuitors(reports.toSorted(inPostingOrder))) {
    const rules = RULES[report.happening.matter];
    const open = threads.at(-1);
    const turns = open && !rules.startsAnotherThread(report, open) ? open : [];
    if (turns !== open) threads.push(turns);
    const place = rules.place(report, turns);
    if ('reports' in place) place.reports.push(report);
    else turns.push({ ...place, reports: [report] });
  }
  return threads;
}
