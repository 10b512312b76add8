import { useRouter } from 'expo-router';
import type { Poster } from '@/contract/schemas/news';

export function useOpenPoster(): (poster: Poster) => void {
  const router = useRouter();
  return ({ id }) => router.navigate({ pathname: '/poster/[id]', params: { id } });
}
