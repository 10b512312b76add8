import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScrollView } from '@/components/ui/sheetParts';
import { SPACE } from '@/constants/metrics';
import { COMMENTS } from '@/constants/strings/comments';
import type { Thread } from '@/contract/schemas/comments';
import { themedStyles } from '@/hooks/usePalette';
import { CommentBox } from './CommentBox';
import { CommentList } from './CommentList';

interface Props {
  thread: Thread;
  visible: boolean;
  onClose: () => void;
}

/** A thread over a reel, with the box at its foot. */
export function CommentSheet({ thread, visible, onClose }: Props): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  return (
    <Sheet tall visible={visible} title={COMMENTS.title} onClose={onClose}>
      <SheetScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.list}>
        <CommentList key={thread.targetId} thread={thread} />
      </SheetScrollView>
      <View style={styles.foot}>
        <CommentBox thread={thread} onPosted={() => scroller.current?.scrollTo({ y: 0 })} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flex: 1 },
  list: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  foot: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
