import { escapeUTF8 } from 'entities';
import { KOREA_OFFSET_MS } from '@/contract/korea';
import { creditedName, shownName } from '@/contract/names';
import { pictureOf } from '@/contract/picture';
import type { IssueCluster, NewsItem } from '@/contract/schemas/news';
import type { Context } from '@/server/context';
import { digestOf } from '@/server/ingest/digest';
import { findIssue } from '@/server/issues/hot-issues';
import { findItem } from '@/server/news/detail';
import { PREVIEW, type Preview } from './draw';

function postedOn({ postedAt, postedDateOnly }: NewsItem): string | null {
  if (!postedAt || postedDateOnly) return postedAt && postedAt.slice(0, 10).replaceAll('-', '.');
  const wall = new Date(Date.parse(postedAt) + KOREA_OFFSET_MS).toISOString();
  return `${wall.slice(0, 10).replaceAll('-', '.')} ${wall.slice(11, 16)} (한국 시간)`;
}

export function previewOf(item: NewsItem, { config }: Context): Preview {
  const { cited } = item.byline;
  const credit = [
    creditedName(item),
    cited && `${shownName(cited)} 인용`,
    postedOn(item),
    item.gossip && '가십',
    item.engine === 'model' && '기계 번역',
    config.mode === 'sample' && '샘플',
  ];
  return {
    picture: pictureOf(item),
    credit: credit.filter(Boolean).join(' · '),
    address: `원문 ${item.originalUrl.replace(/^https?:\/\/(www\.)?/, '')}`,
  };
}

/** An item that can be shared: one that waits to be rewritten has no words. */
export async function findShared(context: Context, id: string): Promise<NewsItem | undefined> {
  const item = await findItem(context, id);
  return item?.rewriting ? undefined : item;
}

interface Page {
  context: Context;
  origin: string;
}

function tagsOf({ context, origin }: Page, item: NewsItem, issue?: IssueCluster): string {
  const others = issue && issue.sourceCount > 1 ? ` 외 ${issue.sourceCount - 1}곳` : '';
  const tags = {
    'og:type': 'article',
    'og:locale': 'ko_KR',
    'og:title': `[${creditedName(item)}${others}] ${item.titleKo}`,
    'og:description': item.summaryKo,
    'og:url': `${origin}/app/${issue ? `clusters/${issue.id}` : `news/${item.id}`}`,
    // Messengers keep a picture by its address, so a corrected one needs another.
    'og:image': `${origin}/previews/${item.id}.png?v=${digestOf(previewOf(item, context))}`,
    'og:image:width': String(PREVIEW.width),
    'og:image:height': String(PREVIEW.height),
    'og:image:alt': item.titleKo,
    'twitter:card': 'summary_large_image',
    'article:published_time': item.postedAt,
  };
  return Object.entries(tags)
    .flatMap(([name, value]) =>
      value ? `<meta property="${name}" content="${escapeUTF8(value)}">` : [],
    )
    .join('');
}

/** For each of the app's pages that is shared, the tags from which a messenger draws its card. */
export const LINK_PREVIEWS: Record<
  string,
  (page: Page, id: string) => Promise<string | undefined>
> = {
  async '/app/news/:id'(page, id) {
    const item = await findShared(page.context, id);
    return item && tagsOf(page, item);
  },
  async '/app/clusters/:id'(page, id) {
    const issue = await findIssue(page.context, id);
    return issue && tagsOf(page, issue.deciding.item, issue);
  },
};
