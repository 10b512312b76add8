import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedList } from '@/components/news/FeedList';
import { DetailPage } from '@/components/shell/DetailPage';
import { SampleNote } from '@/components/shell/SampleNote';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { LOOKUP, RECORD } from '@/constants/strings/lookup';
import type { NewsFilter } from '@/contract/schemas/news';
import { useFeed } from '@/hooks/useFeed';
import type { Loaded } from '@/hooks/useLoaded';

export const GONE = { title: LOOKUP.gone, hint: LOOKUP.goneHint };

interface Props<Page> {
  page: Loaded<Page | null>;
  filter: NewsFilter;
  children: (page: Page) => ReactNode;
}

/** A page about someone, above their items. Offline it is those of their items that are saved. */
export function SubjectFeed<Page>({ page, filter, children }: Props<Page>): ReactElement {
  const feed = useFeed(filter);
  const { value, error } = page;
  if (value === null || (!value && !(error && feed.items.length > 0))) {
    return (
      <DetailPage subject={page} gone={GONE}>
        {children}
      </DetailPage>
    );
  }
  return (
    <Screen>
      <BackHeader>
        <SampleNote />
      </BackHeader>
      <FeedList
        feed={feed}
        header={<View style={styles.top}>{value && children(value)}</View>}
        empty={<EmptyState icon="newspaper-o" title={RECORD.none} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: SPACE.md, paddingVertical: SPACE.sm } });
