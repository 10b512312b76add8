import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Frame } from '@/components/reels/frame';
import { Panel } from '@/components/reels/pictures/Panel';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { STEPS } from '@/constants/strings/reels';
import { shownName } from '@/contract/names';
import { paintOfPicture, type Picture } from '@/contract/picture';
import type { DevelopmentSummary, NewsItem } from '@/contract/schemas/news';
import { useOpen } from '@/hooks/useOpen';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import type { Seen } from '@/lib/reels/catchUp';
import { STEP_ROW, StepRow, type Step } from './StepRow';

const AROUND_ROWS = SIZE.touch + SPACE.xl;
const LEAST_ROWS = 2;
const PERSON_HEIGHT = 90;

interface Props {
  item: NewsItem;
  picture: Picture;
  earlier: DevelopmentSummary[];
  seenBefore: Seen;
  frame: Frame;
  onBack: () => void;
}

/** The story's steps, newest first, as many as fit. The item's page has them all. */
export function StepsPage(props: Props): ReactElement {
  const { item, picture, earlier, seenBefore, frame, onBack } = props;
  const open = useOpen('/news/[id]');
  const openSubject = useOpenSubject();
  const [person] = item.people;
  const { ink } = paintOfPicture(picture);
  const steps: Step[] = [
    {
      ...item.development,
      lead: item,
      club: picture.kind === 'headline' ? null : picture.club,
      seen: false,
    },
    ...earlier.map((step) => ({ ...step, club: step.suitor?.club, seen: seenBefore.has(step.id) })),
  ];
  const room = (frame.height - frame.top - AROUND_ROWS) / frame.fontScale;
  const shown = steps.slice(0, Math.max(Math.floor(room / STEP_ROW.tight), LEAST_ROWS));
  return (
    <Panel
      testID="steps"
      club={picture.club}
      halted={picture.halted}
      style={[styles.panel, { marginTop: frame.top + SPACE.xs }]}>
      <View style={styles.head}>
        <Touchable aria-label={STEPS.back} onPress={onBack} style={styles.target}>
          <Icon name="angle-left" size="large" color={ink} />
        </Touchable>
        <AppText variant="heading" numberOfLines={1} style={[styles.fill, { color: ink }]}>
          {STEPS.title}
        </AppText>
        <Touchable onPress={() => open(item.id)} style={[styles.target, styles.all]}>
          <AppText variant="accent" style={{ color: ink }}>
            {STEPS.all}
          </AppText>
        </Touchable>
      </View>
      <Card flush style={styles.rows}>
        {shown.map((step, at) => (
          <StepRow
            key={step.lead.id}
            step={step}
            newest={at === 0}
            oldest={at === steps.length - 1}
            roomy={steps.length * STEP_ROW.roomy <= room}
          />
        ))}
      </Card>
      {person && room - steps.length * STEP_ROW.roomy >= PERSON_HEIGHT && (
        <Touchable
          onPress={() => openSubject({ kind: 'person', id: person.id })}
          style={styles.person}>
          <View style={styles.fill}>
            <AppText variant="display" numberOfLines={1} style={{ color: ink }}>
              {shownName(person)}
            </AppText>
            <AppText variant="label" style={{ color: ink }}>
              {STEPS.ofPerson}
            </AppText>
          </View>
          <Icon name="angle-right" size="huge" color={ink} />
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, marginHorizontal: SPACE.lg },
  head: { flexDirection: 'row', alignItems: 'center', marginVertical: 2 },
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  all: { paddingHorizontal: SPACE.lg },
  fill: { flex: 1 },
  person: { marginTop: 'auto', padding: SPACE.lg, flexDirection: 'row', alignItems: 'center' },
  rows: { marginHorizontal: SPACE.sm, paddingVertical: 2 },
});
