import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { CommentThread } from '@/components/comments/CommentThread';
import type { ComposerHandle } from '@/components/comments/Composer';
import { BookmarkButton } from '@/components/lookup/BookmarkButton';
import { ItemStory } from '@/components/news/ItemStory';
import { NewsArticle } from '@/components/news/NewsArticle';
import { ShareButton } from '@/components/news/ShareButton';
import { ReactionBar } from '@/components/reactions/ReactionBar';
import { DetailPage } from '@/components/shell/DetailPage';
import { DETAIL } from '@/constants/strings/news';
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
        shown &&
        !shown.rewriting && (
          <>
            <BookmarkButton item={shown} />
            <ShareButton item={shown} />
          </>
        )
      }>
      {(item) => (
        <>
          <NewsArticle item={item} />
          <ReactionBar item={item} onComments={() => composer.current?.startWriting()} />
          <ItemStory item={item} />
          <CommentThread ref={composer} targetType="news" targetId={item.id} />
        </>
      )}
    </DetailPage>
  );
}
