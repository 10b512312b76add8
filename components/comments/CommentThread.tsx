import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui/Header';
import { SPACE } from '@/constants/metrics';
import { COMMENTS } from '@/constants/strings/comments';
import type { Thread } from '@/contract/schemas/comments';
import { CommentBox } from './CommentBox';
import { CommentList } from './CommentList';
import type { ComposerHandle } from './Composer';

/** The comments of a detail page, inside that page's scroll view: the box, then the newest first. */
export function CommentThread({
  ref,
  targetType,
  targetId,
}: Thread & { ref?: Ref<ComposerHandle> }): ReactElement {
  const thread = { targetType, targetId };
  return (
    <View style={styles.thread}>
      <SectionHeading title={COMMENTS.title} />
      <CommentBox ref={ref} thread={thread} />
      <CommentList key={targetId} thread={thread} />
    </View>
  );
}

const styles = StyleSheet.create({ thread: { gap: SPACE.sm } });
