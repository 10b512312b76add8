import type { ReactElement, Ref } from 'react';
import { COMMENTS } from '@/constants/strings/comments';
import { COMMENT_MAX_LENGTH } from '@/contract/limits';
import type { Thread } from '@/contract/schemas/comments';
import { postComment } from '@/hooks/useComments';
import { Composer, type ComposerHandle } from './Composer';

interface Props {
  thread: Thread;
  onPosted?: () => void;
  ref?: Ref<ComposerHandle>;
}

export function CommentBox({ thread, onPosted, ref }: Props): ReactElement {
  return (
    <Composer
      ref={ref}
      draftKey={`${thread.targetType}:${thread.targetId}`}
      words={COMMENTS.composer}
      mostCharacters={COMMENT_MAX_LENGTH}
      multiline
      onSend={(body, sameAs) => postComment(thread, body, sameAs).then(onPosted)}
    />
  );
}
