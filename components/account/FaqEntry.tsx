import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';

interface Props {
  title: string;
  body: string;
  divided: boolean;
}

export function FaqEntry({ title, body, divided }: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={divided && styles.divided}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <AppText variant={open ? 'strong' : 'body'} style={styles.words}>
          {title}
        </AppText>
        <Icon name={open ? 'angle-up' : 'angle-down'} size="large" tone="secondary" />
      </Touchable>
      {open && (
        <AppText tone="secondary" style={styles.answer}>
          {body}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  question: {
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  answer: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
