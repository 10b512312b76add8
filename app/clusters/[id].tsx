import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueStory } from '@/components/issues/IssueStory';
import { ShareButton } from '@/components/news/ShareButton';
import { DetailPage } from '@/components/shell/DetailPage';
import { ISSUES } from '@/constants/strings/news';
import { useIssue } from '@/hooks/useIssues';

export default function IssuePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const subject = useIssue(id);
  const shown = subject.value;
  return (
    <DetailPage
      key={id}
      subject={subject}
      gone={{ title: ISSUES.gone, hint: ISSUES.goneHint }}
      trailing={shown && <ShareButton item={shown.deciding.item} issue={shown} />}>
      {(issue) => <IssueStory issue={issue} saved={subject.error !== null} />}
    </DetailPage>
  );
}
