import { arrayOf, isText } from '@/lib/shape';
import { createSavedStore } from './savedStore';

const MOST_RECENT = 10;

export const useRecentSearches = createSavedStore<{ recent: string[] }>(
  { name: 'searches', version: 1, fields: { recent: arrayOf(isText) } },
  () => ({ recent: [] }),
);

export function forgetSearch(words: string): void {
  useRecentSearches.setState(({ recent }) => ({ recent: recent.filter((each) => each !== words) }));
}

export function rememberSearch(words: string): void {
  forgetSearch(words);
  useRecentSearches.setState(({ recent }) => ({
    recent: [words, ...recent].slice(0, MOST_RECENT),
  }));
}
