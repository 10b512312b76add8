import { isText } from '@/lib/shape';
import { createSavedStore } from './savedStore';

const MOST_DRAFTS = 20;

/** Unsent text by where it was typed. Saved, as a phone may end the app during a sign-in. */
export const useDrafts = createSavedStore<{ texts: Record<string, string> }>(
  {
    name: 'drafts',
    version: 1,
    fields: { texts: (saved) => saved instanceof Object && Object.values(saved).every(isText) },
  },
  () => ({ texts: {} }),
);

export function draftAt(place: string): string {
  return useDrafts.getState().texts[place] ?? '';
}

export function keepDraft(place: string, text: string): void {
  const others = Object.entries(useDrafts.getState().texts).filter(([key]) => key !== place);
  const kept = text === '' ? others : [...others, [place, text]];
  useDrafts.setState({ texts: Object.fromEntries(kept.slice(-MOST_DRAFTS)) });
}
