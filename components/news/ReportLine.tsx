import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import type { StoryStep } from '@/contract/schemas/news';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { Byline } from './Byline';
import { NewsMarks } from './NewsMarks';

/** One more report of the same thing: its own poster, time and link, and the way to its page. */
export function ReportLine({ report }: { report: StoryStep }): ReactElement {
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  return (
    <View role="listitem" style={styles.report}>
      <Byline item={report} dense />
      <Touchable onPress={() => open(report.id)} style={styles.said}>
        <AppText>{report.titleKo}</AppText>
        {report.first && <Tag label={DETAIL.firstReport} tone="action" />}
        <NewsMarks item={{ ...report, hereWeGo: false }} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  report: { borderTopWidth: 1, borderTopColor: palette.border },
  said: {
    minHeight: SIZE.touch - SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    columnGap: SPACE.sm,
    marginTop: -SPACE.xs,
    paddingBottom: SPACE.md,
  },
}));
