import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { NOTICES } from '@/constants/strings/help';
import { useNotices } from '@/hooks/useNotices';
import { useNow } from '@/hooks/useNow';
import { koreanDateTime } from '@/lib/time';

interface CardProps {
  title: string;
  body: string;
  /** Left out for the notices that are built into the app. */
  postedAt?: string;
}

function NoticeCard({ title, body, postedAt }: CardProps): ReactElement {
  const now = useNow();
  return (
    <Card role="article" style={styles.card}>
      <AppText variant="accent" tone={postedAt ? 'secondary' : 'action'}>
        {postedAt ? koreanDateTime(postedAt, now) : NOTICES.pinned}
      </AppText>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      <AppText tone="secondary" selectable>
        {body}
      </AppText>
    </Card>
  );
}

export function NoticeList(): ReactElement {
  const notices = useNotices();
  return (
    <>
      {NOTICES.standing.map((notice) => (
        <NoticeCard key={notice.title} {...notice} />
      ))}
      {notices.data?.map((notice) => (
        <NoticeCard key={notice.id} {...notice} />
      ))}
      {notices.isPending && <LoadingState />}
      {notices.error && <ErrorState error={notices.error} onRetry={notices.refetch} />}
      {notices.hasNextPage && !notices.error && (
        <Button
          label={NOTICES.more}
          kind="secondary"
          compact
          busy={notices.isFetchingNextPage}
          onPress={() => void notices.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
