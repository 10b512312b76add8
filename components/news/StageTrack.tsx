import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/metrics';
import { NEWS, STAGE_NAMES } from '@/constants/strings/news';
import { TRANSFER_STEPS, type TransferStage } from '@/contract/kinds';
import { themedStyles } from '@/hooks/usePalette';
import { stageName } from '@/lib/byline';

interface Props {
  stage: TransferStage;
  /** The item's own field. It names the last step, once that is reached. */
  announced?: boolean;
}

/** How far a transfer has come. Draws nothing for the stage `none`. */
export function StageTrack({ stage, announced = false }: Props): ReactElement | null {
  const styles = useStyles();
  if (stage === 'none') return null;
  const reached = TRANSFER_STEPS.indexOf(stage);
  const name = stageName(stage, announced);
  return (
    <View accessible role="img" aria-label={NEWS.stageIs(name)} style={styles.track}>
      {TRANSFER_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <AppText
            variant={index === reached ? 'tag' : 'small'}
            tone={index === reached ? 'action' : 'secondary'}
            centered>
            {index === reached ? name : STAGE_NAMES[step]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, gap: SPACE.xs },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  reached: { backgroundColor: palette.action },
}));
