import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MemberBadge } from '@/components/account/MemberBadge';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/metrics';
import { COMMENTS, POSTS } from '@/constants/strings/comments';
import type { Comment } from '@/contract/schemas/comments';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/lib/time';
import { FoldedText } from './FoldedText';

interface Props {
  comment: Comment;
  mine: boolean;
  onMenu: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({ comment, mine, onMenu }: Props): ReactElement {
  const age = timeAgo(comment.createdAt, useNow());
  return (
    <View role="listitem" style={styles.row}>
      {/* The button beside it opens the same menu for a keyboard or a screen reader. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => onMenu(comment)}
        style={styles.content}>
        <MemberBadge teamId={comment.teamId} size={SPACE.xxl} />
        <View style={styles.words}>
          <View style={styles.byline}>
            <AppText variant="label" tone={mine ? 'action' : 'ink'} style={styles.nickname}>
              {comment.nickname}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {mine ? `${COMMENTS.mine} · ${age}` : age}
            </AppText>
          </View>
          <FoldedText>{comment.body}</FoldedText>
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-v"
        label={POSTS.menuFor('comment', comment.nickname)}
        tone="secondary"
        onPress={() => onMenu(comment)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Stacked accents must not reach over the next comment.
  row: { flexDirection: 'row', overflow: 'hidden' },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    cursor: 'auto',
  },
  words: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  nickname: { flexShrink: 1 },
});
