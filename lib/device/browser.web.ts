import { isWebAddress } from '@/lib/links';

export async function openInBrowser(url: string): Promise<boolean> {
  if (!isWebAddress(url)) return false;
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}
