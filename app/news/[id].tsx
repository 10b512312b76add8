import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { CommentThread } from '@/components/comments/CommentThread';
import type { ComposerHandle } from '@/components/comments/Composer';
import { NewsArticle } from '@/components/news/NewsArticle';
import { StorySoFar } from '@/components/news/StorySoFar';
import { ReactionBar } from '@/components/reactions/ReactionBar';
import { DetailPage } from '@/components/shell/DetailPage';
import { IconButton } from '@/components/ui/IconButton';
import { DETAIL } from '@/constants/strings/news';
import { shareItem } from '@/hooks/shareItem';
import { useNewsDetail } from '@/hooks/useNewsDetail';

export default function NewsPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const news = useNewsDetail(id);
  const composer = useRef<ComposerHandle>(null);
  const shown = news.value;
  return (
    <DetailPage
      key={id}
      subject={news}
      gone={{ title: DETAIL.withdrawn, hint: DETAIL.withdrawnHint }}
      trailing={
        shown && (
          <IconButton icon="share-alt" label={DETAIL.share} onPress={() => shareItem(shown)} />
        )
      }>
      {(item) => (
        <>
          <NewsArticle item={item} />
          <StorySoFar item={item} />
          <ReactionBar item={item} onComments={() => composer.current?.startWriting()} />
          <CommentThread ref={composer} targetType="news" targetId={item.id} />
        </>
      )}
    </DetailPage>
  );
}
