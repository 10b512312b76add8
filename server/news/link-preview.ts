import { escapeUTF8 } from 'entities';
import type { NewsItem } from '@/contract/schemas/news';

function posterOf({ byline, sourceName }: NewsItem): string {
  const poster = byline.authors[0] ?? byline.outlet;
  return poster?.nameKo ?? poster?.name ?? sourceName;
}

/** The tags from which a messenger draws its card for a shared item. */
export function linkPreviewTags(item: NewsItem, origin: string): string {
  const tags = {
    'og:type': 'article',
    'og:locale': 'ko_KR',
    'og:title': `[${posterOf(item)}] ${item.titleKo}`,
    'og:description': item.summaryKo,
    'og:url': `${origin}/app/news/${item.id}`,
    'og:image': item.imageUrl && origin + item.imageUrl,
    'article:published_time': item.postedAt,
  };
  return Object.entries(tags)
    .flatMap(([name, value]) =>
      value ? `<meta property="${name}" content="${escapeUTF8(value)}">` : [],
    )
    .join('');
}
