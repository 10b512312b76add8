import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
import type { Follow } from '@/lib/follows';
import { FollowButton } from './FollowButton';

interface Props {
  subject: Follow;
  /** Such as the name in its own spelling. */
  detail: string | null;
  mark?: ReactNode;
}

/** The top of a person's, a club's or a poster's page. */
export function SubjectHeading({ subject, detail, mark }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      {mark}
      <View style={styles.names}>
        <AppText role="heading" aria-level={1} variant="title">
          {subject.name}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      <FollowButton subject={subject} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1 },
});
