import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { POLLS } from '@/constants/strings/polls';
import type { Poll } from '@/contract/schemas/polls';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/usePalette';
import { useVote } from '@/hooks/useVote';
import { OPTION_ROW } from './PollResults';

/** A vote cannot be changed, so choosing and casting are two taps. */
export function Ballot({ poll }: { poll: Poll }): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const { vote, voting } = useVote(poll.id);
  const [chosenId, choose] = useState<string>();
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={POLLS.choose} style={styles.stack}>
        {poll.options.map(({ id, label }) => {
          const chosen = id === chosenId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={chosen}
              onPress={() => choose(id)}
              style={[styles.option, chosen && styles.chosen]}>
              <Icon
                name={chosen ? 'dot-circle-o' : 'circle-thin'}
                size="large"
                tone={chosen ? 'action' : 'secondary'}
              />
              <AppText variant={chosen ? 'strong' : 'body'} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Button
        label={POLLS.vote}
        busy={voting}
        disabled={!online || !chosenId}
        onPress={() => chosenId && vote(chosenId)}
      />
      <AppText variant="small" tone="secondary" centered>
        {POLLS.final}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { gap: SPACE.sm },
  option: {
    ...OPTION_ROW,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.track,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.actionTint },
  label: { flex: 1 },
}));
