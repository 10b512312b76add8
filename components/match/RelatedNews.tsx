import type { ReactElement } from 'react';
import { NewsCard } from '@/components/news/NewsCard';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/Header';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { MATCHES } from '@/constants/strings/matches';
import { useMatchNews } from '@/hooks/useMatches';
import { Note } from './Note';

export function RelatedNews({ matchId }: { matchId: string }): ReactElement {
  const { value: items, error, refresh, loadMore } = useMatchNews(matchId);
  return (
    <>
      <SectionHeading title={MATCHES.relatedNews} />
      {!items && (error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />)}
      {items?.length === 0 && <Note>{MATCHES.noRelatedNews}</Note>}
      {items?.map((item) => (
        <NewsCard key={item.id} item={item} brief />
      ))}
      {loadMore && <Button label={MATCHES.moreNews} kind="secondary" compact onPress={loadMore} />}
    </>
  );
}
