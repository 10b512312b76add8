import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FeedList } from '@/components/news/FeedList';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { FEED } from '@/constants/strings/news';
import { useFeed } from '@/hooks/useFeed';
import { bothNames } from '@/lib/byline';
import { findPoster } from '@/lib/feed';

export default function PosterPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const feed = useFeed({ poster: id });
  const [newest] = feed.items;
  const poster = newest && findPoster(newest, id);
  return (
    <Screen>
      <BackHeader
        title={poster ? bothNames(poster) : FEED.posterTitle}
        trailing={<RefreshButton refreshing={feed.refreshing} onRefresh={feed.refresh} />}
      />
      <FeedList feed={feed} empty={<EmptyState icon="newspaper-o" title={FEED.empty} />} />
    </Screen>
  );
}
