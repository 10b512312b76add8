const oneDecimal = (value: number): number => Math.floor(value * 10) / 10;

/** A count that fits a button: 999, 1.2천, 3.4만, 56만. It never rounds up. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  if (count < 10_000) return `${oneDecimal(count / 1000)}천`;
  return `${count < 100_000 ? oneDecimal(count / 10_000) : Math.floor(count / 10_000)}만`;
}
