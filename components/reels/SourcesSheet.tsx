import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/news/Byline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import { REELS } from '@/constants/strings/reels';
import type { NewsItem } from '@/contract/schemas/news';
import { useNewsDetail } from '@/hooks/useNewsDetail';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';

function Reports({ id }: { id: string }): ReactElement {
  const styles = useStyles();
  const { value, error, refresh } = useNewsDetail(id);
  if (value === null) return <AppText tone="secondary">{DETAIL.withdrawnHint}</AppText>;
  const development = value?.developments?.find((one) => one.id === value.developmentId);
  if (!development)
    return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
  return (
    <View role="list">
      {development.reports.map((report) => (
        <View key={report.id} role="listitem" style={styles.report}>
          <Byline item={report} />
          <View style={styles.said}>
            {report.first && <Tag label={DETAIL.firstReport} tone="action" />}
            <AppText variant="caption" style={styles.title}>
              {report.titleKo}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

interface Props {
  item: NewsItem;
  visible: boolean;
  onClose: () => void;
}

/** Every report of a reel's development, oldest first, each with its own poster, time and link. */
export function SourcesSheet({ item, ...sheet }: Props): ReactElement {
  const open = useOpen('/news/[id]');
  return (
    <Sheet title={REELS.sourcesTitle} {...sheet}>
      <Button label={REELS.readWhole} kind="secondary" compact onPress={() => open(item.id)} />
      <Reports id={item.id} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  report: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderBottomColor: palette.border },
  said: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.xs },
  title: { flex: 1 },
}));
