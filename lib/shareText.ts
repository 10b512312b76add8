import type { NewsItem } from '@/contract/schemas/news';
import { serverUrl } from './api/address';
import { creditOf, type Credited } from './byline';

export type Shareable = Credited & Pick<NewsItem, 'id' | 'titleKo'>;

export function linkTo(item: Pick<NewsItem, 'id'>): string {
  return serverUrl(`/app/news/${item.id}`);
}

/** As fans pass news on: the poster in brackets, the title, and then the link. */
export function shareText(item: Shareable): string {
  return `[${creditOf(item).name}] ${item.titleKo}\n${linkTo(item)}`;
}
