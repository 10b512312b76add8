import { Share } from 'react-native';

/** `offered`: the share sheet opened, whatever the reader then chose. */
export type ShareOutcome = 'offered' | 'copied';

export async function offerText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
