import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** `saved`: a browser without a share sheet downloaded it. */
export type PictureOutcome = 'offered' | 'saved';

/** A phone's share sheet takes a file without text, so the caption only titles Android's. */
export async function offerPicture(view: View, caption: string): Promise<PictureOutcome> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path, and Android a file address.
  const address = path.startsWith('file:') ? path : `file://${path}`;
  await shareAsync(address, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: caption });
  return 'offered';
}
