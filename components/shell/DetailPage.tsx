import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { BackHeader } from '@/components/ui/Header';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { COMMON } from '@/constants/strings/common';
import { refetchThreads } from '@/hooks/useComments';
import type { Loaded } from '@/hooks/useLoaded';
import { SampleNote } from './SampleNote';
import { SavedBanner } from './SavedBanner';

interface Props<Value> {
  /** Its value is null when the server no longer has it. */
  subject: Loaded<Value | null>;
  gone: { title: string; hint: string };
  title?: string;
  trailing?: ReactNode;
  children: (value: Value) => ReactNode;
}

function Content<Value>({ subject, gone, children }: Props<Value>): ReactElement {
  const router = useRouter();
  const { value, error, refreshing, refresh } = subject;
  if (value === null) {
    const action = { label: COMMON.goHome, onPress: () => router.dismissTo('/') };
    return <EmptyState icon="chain-broken" {...gone} action={action} />;
  }
  if (value === undefined) {
    return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
  }
  const refreshAll = (): void => {
    refresh();
    refetchThreads();
  };
  return (
    <>
      <SavedBanner failed={error !== null} />
      <ScreenBody refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refreshAll} />}>
        {children(value)}
      </ScreenBody>
    </>
  );
}

/** A page about one thing, in each of its states: loading, failed, gone, saved and fresh. */
export function DetailPage<Value>(props: Props<Value>): ReactElement {
  return (
    <Screen>
      <BackHeader title={props.title} trailing={props.trailing}>
        <SampleNote />
      </BackHeader>
      <Content {...props} />
    </Screen>
  );
}
