import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BlockDialog } from '@/components/comments/BlockDialog';
import { Composer } from '@/components/comments/Composer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { COMPOSER } from '@/constants/strings/comments';
import { CHAT } from '@/constants/strings/matches';
import { CHAT_MAX_LENGTH } from '@/contract/limits';
import type { Match } from '@/contract/schemas/matches';
import type { BlockedUser } from '@/hooks/stores/blockList';
import { useChat } from '@/hooks/useChat';
import { useLiveStatus } from '@/hooks/useLive';
import { sendChatMessage } from '@/lib/chat';
import { ChatLine } from './ChatLine';
import { Note } from './Note';

const STREAM_HEIGHT = 380;
const CLOSED_BY_SOCKET = { open: undefined, connecting: CHAT.connecting, down: COMPOSER.offline };
const NEAR_TOP = 24;

function Stream({ match }: { match: Match }): ReactElement {
  const { messages, loading, error, retry, loadEarlier } = useChat(match.id);
  const [blocking, setBlocking] = useState<BlockedUser>();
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
        renderItem={({ item }) => <ChatLine message={item} onBlock={setBlocking} />}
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
      {blocking && <BlockDialog user={blocking} onClose={() => setBlocking(undefined)} />}
    </Card>
  );
}

/** The box is above the newest message, where the keyboard covers neither. */
export function Chat({ match }: { match: Match }): ReactElement {
  const socket = useLiveStatus();
  return (
    <>
      <Composer
        draftKey={`chat:${match.id}`}
        words={CHAT.composer}
        mostCharacters={CHAT_MAX_LENGTH}
        closedBecause={match.status === 'live' ? CLOSED_BY_SOCKET[socket] : CHAT.notLive}
        onSend={(body) => sendChatMessage(match.id, body)}
      />
      <Stream match={match} />
    </>
  );
}

const styles = StyleSheet.create({ stream: { height: STREAM_HEIGHT } });
