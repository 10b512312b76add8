import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE, SPACE } from '@/constants/metrics';
import { POSTS } from '@/constants/strings/comments';
import { CHAT } from '@/constants/strings/matches';
import type { ChatMessage } from '@/contract/schemas/chat';
import { useMember } from '@/hooks/stores/session';
import { koreanClock } from '@/lib/time';

interface Props {
  message: ChatMessage;
  onMenu: (message: ChatMessage) => void;
}

export const ChatLine = memo(function ChatLine({ message, onMenu }: Props): ReactElement {
  const mine = message.authorId === useMember()?.userId;
  const nickname = message.authorId === null ? CHAT.deletedUser : message.nickname;
  return (
    <View style={styles.line}>
      <View accessible style={styles.words}>
        <AppText variant="small" tone="secondary">
          <AppText variant="tag" tone={mine ? 'action' : 'secondary'}>
            {nickname}
          </AppText>
          {`  ${koreanClock(message.sentAt)}`}
        </AppText>
        <AppText>{message.body}</AppText>
      </View>
      {!mine && (
        <IconButton
          icon="ellipsis-h"
          tone="secondary"
          label={POSTS.menuFor('chat', nickname)}
          onPress={() => onMenu({ ...message, nickname })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
