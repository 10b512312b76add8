import { DAY, type Report, timeOf } from './turn';

const SAME_PURSUIT = 14 * DAY;

/**
 * "Milan close in on a deal with City" does not say who buys. When other reports of those weeks
 * name just one of its clubs as his suitor, that is the one.
 */
export function withImpliedSuitors(reports: Report[]): Report[] {
  const named = reports.flatMap((report) => {
    const { happening } = report;
    return happening.matter === 'move' && happening.to?.id
      ? { to: happening.to, at: timeOf(report) }
      : [];
  });
  return reports.map((report) => {
    const { happening, clubIds } = report;
    if (happening.matter !== 'move' || happening.to || happening.step === 'staying') return report;
    const [suitor, ...others] = named
      .filter(({ at }) => Math.abs(at - timeOf(report)) <= SAME_PURSUIT)
      .flatMap(({ to }) => (clubIds.includes(to.id!) && to.id !== happening.from?.id ? to : []));
    const isSole = suitor && others.every(({ id }) => id === suitor.id);
    return isSole ? { ...report, happening: { ...happening, to: suitor } } : report;
  });
}
