import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { DURATION } from '@/constants/metrics';
import { isWebAddress } from '@/lib/links';

const ATTEMPTS = 6;
let opening: string | undefined;

/** Opens an http(s) address in the in-app browser. Resolves with whether it could. */
export async function openInBrowser(url: string): Promise<boolean> {
  if (!isWebAddress(url)) return false;
  // iOS settles only when the page is closed, so a double tap would queue a second copy.
  if (opening === url) return true;
  opening = url;
  try {
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const { type } = await openBrowserAsync(url, { dismissButtonStyle: 'close' });
      if (type !== WebBrowserResultType.LOCKED) return true;
      // iOS answers `locked` while the previous page is still sliding away.
      await new Promise((resolve) => setTimeout(resolve, DURATION.normal));
    }
    return false;
  } catch {
    return false;
  } finally {
    opening = undefined;
  }
}
