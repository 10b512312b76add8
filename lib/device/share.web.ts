import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './share';
import { offerInBrowser } from './webShare';

export async function offerText(text: string): Promise<ShareOutcome> {
  if (await offerInBrowser({ text })) return 'offered';
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  return 'copied';
}
