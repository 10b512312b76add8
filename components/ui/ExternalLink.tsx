import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { NEWS } from '@/constants/strings/news';
import { showToast } from '@/hooks/stores/toast';
import { openInBrowser } from '@/lib/device/browser';
import { isWebAddress } from '@/lib/links';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'onPress'> {
  url: string;
}

/** Opens the in-app browser on a phone. On the web it is a real link, which can also be copied. */
export function ExternalLink({ url, ...touchable }: Props): ReactElement {
  async function open(): Promise<void> {
    if (!(await openInBrowser(url))) showToast(NEWS.openFailed);
  }
  const action =
    Platform.OS === 'web' && isWebAddress(url)
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: open };
  return <Touchable role="link" {...touchable} {...action} />;
}
