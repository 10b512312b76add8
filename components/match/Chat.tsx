import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Composer } from '@/components/comments/Composer';
import { usePostMenu } from '@/components/comments/PostActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { COMPOSER } from '@/constants/strings/comments';
import { CHAT } from '@/constants/strings/matches';
import { CHAT_MAX_LENGTH } from '@/contract/limits';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { Match } from '@/contract/schemas/matches';
import { useChat } from '@/hooks/useChat';
import { useLiveStatus } from '@/hooks/useLive';
import { sendChatMessage } from '@/lib/chat';
import { ChatLine } from './ChatLine';
import { Note } from './Note';

const STREAM_HEIGHT = 380;
const CLOSED_BY_SOCKET = { open: undefined, connecting: CHAT.connecting, down: COMPOSER.offline };
const NEAR_TOP = 24;

function Stream({
  match,
  onMenu,
}: {
  match: Match;
  onMenu: (message: ChatMessage) => void;
}): ReactElement {
  const { messages, loading, error, retry, loadEarlier } = useChat(match.id);
  const [atTop, setAtTop] = useState(true);

  if (messages.length === 0) {
    if (loading) return <LoadingState />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return <Note>{match.status === 'finished' ? CHAT.kept : CHAT.empty}</Note>;
  }
  return (
    <Card flush role="log" aria-label={CHAT.stream} style={styles.stream}>
      <FlashList
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <ChatLine message={item} onMenu={onMenu} />}
        // A reader at the top follows new messages. One who has scrolled down keeps their place.
        maintainVisibleContentPosition={{ disabled: atTop }}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < NEAR_TOP)}
        nestedScrollEnabled
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          loadEarlier && <Button label={CHAT.earlier} kind="quiet" compact onPress={loadEarlier} />
        }
      />
    </Card>
  );
}

/** The box is above the newest message, where the keyboard covers neither. */
export function Chat({ match }: { match: Match }): ReactElement {
  const socket = useLiveStatus();
  const { openMenu, menu } = usePostMenu();
  return (
    <>
      <Composer
        draftKey={`chat:${match.id}`}
        words={CHAT.composer}
        mostCharacters={CHAT_MAX_LENGTH}
        closedBecause={match.status === 'live' ? CLOSED_BY_SOCKET[socket] : CHAT.notLive}
        onSend={(body, draftId) => sendChatMessage(match.id, body, draftId)}
      />
      <Stream match={match} onMenu={openMenu} />
      {menu}
    </>
  );
}

const styles = StyleSheet.create({ stream: { height: STREAM_HEIGHT } });
