import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { SEARCH } from '@/constants/strings/lookup';

export function SearchButton(): ReactElement {
  const router = useRouter();
  return (
    <IconButton icon="search" label={SEARCH.title} onPress={() => router.navigate('/search')} />
  );
}
