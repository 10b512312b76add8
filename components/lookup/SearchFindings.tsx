import type { ReactElement } from 'react';
import { NewsCard } from '@/components/news/NewsCard';
import { PosterAvatar } from '@/components/news/PosterAvatar';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { SectionHeading } from '@/components/ui/Header';
import { EmptyState } from '@/components/ui/States';
import { LOOKUP, SEARCH } from '@/constants/strings/lookup';
import { shownName } from '@/contract/names';
import type { SearchResults } from '@/contract/schemas/lookup';
import { useTrueItems } from '@/hooks/useTrueItems';
import { dotted, originalName } from '@/lib/byline';
import { SubjectRows } from './SubjectRows';

const MARK = 28;

export function SearchFindings({ results }: { results: SearchResults }): ReactElement {
  const { people, clubs, posters } = results;
  const items = useTrueItems(results.items);
  if ([people, clubs, posters, items].every((found) => found.length === 0)) {
    return <EmptyState icon="search" title={SEARCH.nothing} hint={SEARCH.nothingHint} />;
  }
  return (
    <>
      <SubjectRows
        title={LOOKUP.kinds.club}
        rows={clubs.map((club) => ({
          ...{ kind: 'club', id: club.id, name: club.nameKo, detail: club.name },
          mark: <ClubBadge club={club} size={MARK} decorative />,
        }))}
      />
      <SubjectRows
        title={LOOKUP.kinds.person}
        rows={people.map((person) => ({
          ...{ kind: 'person', id: person.id, name: shownName(person) },
          detail: dotted(originalName(person), person.club?.shortKo),
        }))}
      />
      <SubjectRows
        title={LOOKUP.kinds.poster}
        rows={posters.map((poster) => ({
          ...{
            kind: 'poster',
            id: poster.id,
            name: shownName(poster),
            detail: dotted(originalName(poster)),
          },
          mark: <PosterAvatar name={shownName(poster)} size={MARK} />,
        }))}
      />
      {items.length > 0 && <SectionHeading title={SEARCH.items} />}
      {items.map((item) => (
        <NewsCard key={item.id} item={item} brief />
      ))}
    </>
  );
}
