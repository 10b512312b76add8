/**
 * The end of the transfer window before the present or latest one. So a window's deals stay on a
 * club's page until the next opens, in June or January. Deadlines move by a day or two each year,
 * and the last deals are told the morning after.
 */
export function previousWindowClosed(now: Date): Date {
  const year = now.getUTCFullYear();
  const isSummerLatest = now.getTime() >= Date.UTC(year, 5, 1);
  return new Date(isSummerLatest ? Date.UTC(year, 1, 5) : Date.UTC(year - 1, 8, 3));
}
