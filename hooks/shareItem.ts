import { SHARE } from '@/constants/strings/reactions';
import { offerText } from '@/lib/device/share';
import { shareText, type Shareable, type SharedIssue } from '@/lib/shareText';
import { showToast } from './stores/toast';

/** Opens the share sheet, or copies the text in a browser that has none. */
export async function shareItem(item: Shareable, issue?: SharedIssue): Promise<void> {
  try {
    if ((await offerText(shareText(item, issue))) === 'copied') showToast(SHARE.copied);
  } catch {
    showToast(SHARE.failed);
  }
}
