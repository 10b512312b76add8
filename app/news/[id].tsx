import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewsArticle } from '@/components/news/NewsArticle';
import { StorySoFar } from '@/components/news/StorySoFar';
import { DetailPage } from '@/components/shell/DetailPage';
import { DETAIL } from '@/constants/strings/news';
import { useNewsDetail } from '@/hooks/useNewsDetail';

export default function NewsPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const news = useNewsDetail(id);
  return (
    <DetailPage
      key={id}
      subject={news}
      gone={{ title: DETAIL.withdrawn, hint: DETAIL.withdrawnHint }}>
      {(item) => (
        <>
          <NewsArticle item={item} />
          <StorySoFar item={item} />
        </>
      )}
    </DetailPage>
  );
}
