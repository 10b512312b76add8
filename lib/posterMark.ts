import { POSTER_COLORS } from '@/constants/posterColors';

const INITIALISM = /^[A-Z]{2,4}(?![a-z])/;
const ARTICLE = /^(?:@|(?:the|더|디)\s+(?=\S))/i;
/** With this one, the posters that are read most all get different colours. */
const HASH_BASE = 1027;

/** A poster's letters and colour. They follow from the name, so they are the same on every screen. */
export function markOf(name: string): { letters: string; color: string } {
  const bare = name.replace(ARTICLE, '');
  // Co-authors follow the first one's name, and must not change the mark.
  const [firstWord = ''] = bare.split(' ');
  const hash = [...firstWord].reduce(
    (sum, sign) => (sum * HASH_BASE + sign.codePointAt(0)!) >>> 0,
    0,
  );
  return {
    letters: INITIALISM.exec(bare)?.[0] ?? [...bare.toUpperCase()][0] ?? '',
    color: POSTER_COLORS[hash % POSTER_COLORS.length]!,
  };
}
