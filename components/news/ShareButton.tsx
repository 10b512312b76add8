import { useState, type ComponentProps, type ReactElement } from 'react';
import { ShareSheet } from '@/components/reels/ShareSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SHARE } from '@/constants/strings/reactions';

type Props = Omit<ComponentProps<typeof ShareSheet>, 'visible' | 'onClose'>;

/** Offers an item, or an issue, as a picture or as a link. */
export function ShareButton(shared: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-alt" label={SHARE.share} onPress={() => setOpen(true)} />
      <ShareSheet {...shared} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
