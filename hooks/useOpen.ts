import { useRouter } from 'expo-router';

type Page = '/news/[id]' | '/clusters/[id]' | '/poster/[id]' | '/poll/[id]' | '/match/[id]';

/** Opens a page of the root stack. `navigate` rather than `push`: a double tap opens one page. */
export function useOpen(pathname: Page): (id: string) => void {
  const router = useRouter();
  return (id) => router.navigate({ pathname, params: { id } });
}
