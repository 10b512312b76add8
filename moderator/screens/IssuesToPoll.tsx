import type { ReactNode } from 'react';
import { ALL_ISSUES } from '@/contract/limits';
import type { IssueCluster } from '@/contract/schemas/news';
import { useList } from '../lib/queries';

export type ChosenIssue = Pick<IssueCluster, 'id' | 'titleKo'> | null;

interface Props {
  chosen: ChosenIssue;
  onChoose: (issue: ChosenIssue) => void;
}

/** The hot issues, one of which a poll may be started from. */
export function IssuesToPoll({ chosen, onChoose }: Props): ReactNode {
  const list = useList<IssueCluster>('/clusters', { limit: String(ALL_ISSUES) });
  const hot = list.data?.pages[0]?.items ?? [];
  // The choice stays in sight when its issue drops out of the ranking.
  const issues = chosen && !hot.some(({ id }) => id === chosen.id) ? [chosen, ...hot] : hot;
  return (
    <label className="field">
      이슈
      <select
        value={chosen?.id ?? ''}
        onChange={({ target }) => onChoose(issues.find(({ id }) => id === target.value) ?? null)}>
        <option value="">없음 (투표 탭에만 보여요)</option>
        {issues.map(({ id, titleKo }) => (
          <option key={id} value={id}>
            {titleKo}
          </option>
        ))}
      </select>
    </label>
  );
}
