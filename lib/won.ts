const [MAN, EOK, JO] = [1e4, 1e8, 1e12];

const grouped = (count: number): string => Math.round(count).toLocaleString('ko-KR');

/** To the nearest 억, as fans say it: `1,110억`, `1조 2,000억`, and below one 억, `9,300만`. */
export function roundedWon(won: number): string {
  if (won < EOK - MAN / 2) return `${grouped(Math.max(1, won / MAN))}만`;
  const rounded = Math.round(won / EOK) * EOK;
  const [jo, eok] = [Math.floor(rounded / JO), (rounded % JO) / EOK];
  return [jo && `${grouped(jo)}조`, eok && `${grouped(eok)}억`].filter(Boolean).join(' ');
}
