import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { TextFieldHandle } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { COMPOSER } from '@/constants/strings/comments';
import { useMember } from '@/hooks/stores/session';
import { useMemberAction } from '@/hooks/useMemberAction';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/usePalette';
import { ComposerField, type ComposerFieldProps } from './ComposerField';

export interface ComposerHandle {
  /** Focuses the box, after a sign-in if need be. */
  startWriting: () => void;
}

interface Props extends Omit<ComposerFieldProps, 'ref'> {
  ref?: Ref<ComposerHandle>;
}

/** The box for a comment or a chat message. For a guest it is a button that leads to sign-in. */
export function Composer({ ref, closedBecause, ...field }: Props): ReactElement {
  const styles = useStyles();
  const member = useMember();
  const online = useOnline();
  const input = useRef<TextFieldHandle>(null);
  const startWriting = useMemberAction(() => input.current?.focus());
  useImperativeHandle(ref, () => ({ startWriting }), [startWriting]);

  const closed =
    (online ? closedBecause : COMPOSER.offline) ??
    (member?.status === 'suspended' ? COMPOSER.suspended : undefined);
  if (member) {
    return <ComposerField key={field.draftKey} {...field} ref={input} closedBecause={closed} />;
  }
  return (
    <Touchable
      aria-label={closed && `${field.words.guestLabel}, ${closed}`}
      disabled={closed !== undefined}
      onPress={() => startWriting()}
      style={styles.invitation}>
      <Icon name="pencil" tone="secondary" />
      <AppText tone="secondary" numberOfLines={1} style={styles.words}>
        {closed ?? field.words.guestLabel}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  invitation: {
    minHeight: SIZE.touch + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.track,
  },
  words: { flex: 1 },
}));
