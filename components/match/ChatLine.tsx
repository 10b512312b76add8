import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE, SPACE } from '@/constants/metrics';
import { CHAT } from '@/constants/strings/matches';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { BlockedUser } from '@/hooks/stores/blockList';
import { useMember } from '@/hooks/stores/session';
import { koreanClock } from '@/lib/time';

interface Props {
  message: ChatMessage;
  onBlock: (user: BlockedUser) => void;
}

export const ChatLine = memo(function ChatLine({ message, onBlock }: Props): ReactElement {
  const { authorId, nickname, teamId } = message;
  const member = useMember();
  const mine = authorId === member?.userId;
  return (
    <View style={styles.line}>
      <View accessible style={styles.words}>
        <AppText variant="small" tone="secondary">
          <AppText variant="tag" tone={mine ? 'action' : 'secondary'}>
            {authorId === null ? CHAT.deletedUser : nickname}
          </AppText>
          {`  ${koreanClock(message.sentAt)}`}
        </AppText>
        <AppText>{message.body}</AppText>
      </View>
      {member && authorId !== null && !mine && (
        <IconButton
          icon="ellipsis-h"
          tone="secondary"
          label={CHAT.blockAuthor(nickname)}
          onPress={() => onBlock({ blockedId: authorId, nickname, teamId })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
