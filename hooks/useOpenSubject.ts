import { useRouter } from 'expo-router';
import type { Follow } from '@/lib/follows';

const PAGES = { person: '/person/[id]', club: '/club/[id]', poster: '/poster/[id]' } as const;

/** Opens the page of a person, a club or a poster. */
export function useOpenSubject(): (subject: Pick<Follow, 'kind' | 'id'>) => void {
  const router = useRouter();
  return ({ kind, id }) => router.navigate({ pathname: PAGES[kind], params: { id } });
}
