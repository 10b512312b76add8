import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NewsMarks } from '@/components/news/NewsMarks';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import type { IssueCluster } from '@/contract/schemas/news';
import { isTeamId } from '@/contract/teams';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { IssueFacts } from './IssueFacts';

const HOT_RANKS = 3;

interface Props {
  issue: IssueCluster;
  rank: number;
  divided: boolean;
}

export function IssueRow({ issue, rank, divided }: Props): ReactElement {
  const styles = useStyles();
  const open = useOpen('/clusters/[id]');
  const { clubs, engine, gossip } = issue.deciding.item;
  const club = clubs.find(({ id }) => isTeamId(id)) ?? clubs[0];
  return (
    <View role="article" style={divided && styles.divided}>
      <Touchable onPress={() => open(issue.id)} style={styles.row}>
        <AppText
          variant="figure"
          tone={rank <= HOT_RANKS ? 'hot' : 'secondary'}
          centered
          style={styles.rank}>
          {rank}
        </AppText>
        <View style={styles.words}>
          <AppText variant="strong">{issue.titleKo}</AppText>
          <IssueFacts issue={issue}>
            <NewsMarks item={{ engine, gossip }} />
          </IssueFacts>
        </View>
        {club && <ClubBadge club={club} size={32} />}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  rank: { minWidth: SPACE.xl },
  words: { flex: 1, gap: SPACE.xs },
}));
