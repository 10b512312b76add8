import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { COMMENTS } from '@/constants/strings/comments';
import { COMMON } from '@/constants/strings/common';
import type { Thread } from '@/contract/schemas/comments';
import { useMember } from '@/hooks/stores/session';
import { useComments } from '@/hooks/useComments';
import { failureText } from '@/lib/api/client';
import { CommentRow } from './CommentRow';
import { usePostMenu } from './PostActions';

export function CommentList({ thread }: { thread: Thread }): ReactElement {
  const { comments, hasAny, error, retry, loadMore, loadingMore } = useComments(thread);
  const userId = useMember()?.userId;
  const { openMenu, menu } = usePostMenu();

  return (
    <View>
      {!comments && !error && <LoadingState />}
      {comments?.length === 0 && !loadMore && (
        <AppText tone="secondary" centered style={styles.note}>
          {hasAny ? COMMENTS.onlyBlocked : COMMENTS.empty}
        </AppText>
      )}
      {comments && comments.length > 0 && (
        <View role="list" aria-label={COMMENTS.title}>
          {comments.map((comment) => (
            <CommentRow
              key={comment.id}
              comment={comment}
              mine={comment.authorId === userId}
              onMenu={openMenu}
            />
          ))}
        </View>
      )}
      {error && (
        <View style={styles.note}>
          <AppText variant="caption" tone="secondary" centered>
            {failureText(error)}
          </AppText>
          <Button
            label={COMMON.retry}
            aria-label={COMMENTS.retry}
            kind="quiet"
            compact
            onPress={retry}
          />
        </View>
      )}
      {loadMore && !error && (
        <Button label={COMMENTS.more} kind="quiet" compact busy={loadingMore} onPress={loadMore} />
      )}
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACE.xl } });
