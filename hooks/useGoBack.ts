import { useRouter } from 'expo-router';

/** A page opened from a link has nothing behind it, so it goes home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
