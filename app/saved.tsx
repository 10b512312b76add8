import type { ReactElement } from 'react';
import { BookmarkList } from '@/components/lookup/BookmarkList';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { BOOKMARKS } from '@/constants/strings/lookup';

export default function SavedPage(): ReactElement {
  return (
    <Screen>
      <BackHeader title={BOOKMARKS.title} />
      <BookmarkList />
    </Screen>
  );
}
