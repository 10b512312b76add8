import { NEWS } from '@/constants/strings/news';
import type { IssueCluster, NewsItem } from '@/contract/schemas/news';
import { serverUrl } from './api/address';
import { creditOf, type Credited } from './byline';

export type Shareable = Credited & Pick<NewsItem, 'id' | 'titleKo'>;
export type SharedIssue = Pick<IssueCluster, 'id' | 'titleKo' | 'sourceCount'>;

/** As fans pass news on: the poster in brackets, the title, and then the link. */
export function shareText(item: Shareable, issue?: SharedIssue): string {
  const { name } = creditOf(item);
  if (!issue) return `[${name}] ${item.titleKo}\n${serverUrl(`/app/news/${item.id}`)}`;
  const posters =
    issue.sourceCount > 1 ? `${name} ${NEWS.otherSources(issue.sourceCount - 1)}` : name;
  return `[${posters}] ${issue.titleKo}\n${serverUrl(`/app/clusters/${issue.id}`)}`;
}
