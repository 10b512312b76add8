import type { NewsItem, Poster } from './schemas/news';

/** A poster's or a person's name as fans read it: in Korean, where the glossary has that. */
export function shownName({ name, nameKo }: Pick<Poster, 'name' | 'nameKo'>): string {
  return nameKo ?? name;
}

/** Whom a post is credited to: the journalist, or else the outlet. */
export function leadingPoster({ byline }: Pick<NewsItem, 'byline'>): Poster | null {
  return byline.authors[0] ?? byline.outlet;
}

export function creditedName(item: Pick<NewsItem, 'byline' | 'sourceName'>): string {
  const poster = leadingPoster(item);
  return poster ? shownName(poster) : item.sourceName;
}
