import { MASTER_GREETING, MASTER_LABEL } from '@fsf/lore/master';
import { useRef } from 'react';
import { FlatList, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { useIsOnline } from '../../data/network';
import { useToday } from '../../data/today';
import { Divider } from '../../ui/divider';
import { LIST_KEYBOARD_PROPS } from '../../ui/list-keyboard-props';
import { CONTENT_COLUMN, ScreenFrame } from '../../ui/screen-frame';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { TitleBar } from '../../ui/title-bar';
import { Composer } from './composer';
import { CrisisReply } from './crisis-reply';
import { DayLabel } from './day-label';
import { FailedMessage } from './failed-message';
import { FreeMessageCount } from './free-message-count';
import { MasterReply } from './master-reply';
import { MasterTurn } from './master-turn';
import { SeekerMessage } from './seeker-message';
import { Suggestions } from './suggestions';
import { TypingIndicator } from './typing-indicator';
import { useMessageActions } from './use-message-actions';
import { useThread, type ThreadMessage } from './use-thread';

function Header() {
  return (
    <Stack gap="md">
      <Stack>
        <TitleBar title="Master" right={<FreeMessageCount />} />
        <Text variant="note" maxFontSizeMultiplier={1.3}>
          {MASTER_LABEL}
        </Text>
      </Stack>
      <Divider />
    </Stack>
  );
}

function Greeting() {
  return (
    <MasterTurn>
      <Text variant="reading">{MASTER_GREETING}</Text>
    </MasterTurn>
  );
}

export function MasterScreen() {
  const isOnline = useIsOnline();
  const today = useToday();
  const { sendingId, getFailureReason, askQuestion, resendMessage, removeMessage } =
    useMessageActions();
  const { messages, isLoading, hasNextPage, loadNextPage } = useThread(sendingId);
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const revealedReplyId = useRef<string>(undefined);
  const isSending = sendingId !== undefined;
  const [latestMessage] = messages;

  function scrollToLatest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** Brings the first line of a reply into view, in case the reply is taller than the list. */
  function scrollToReplyStart({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser also reports a layout when the screen is hidden, at height 0, and shown again.
    if (layout.height === 0 || revealedReplyId.current === latestMessage?.id) return;
    revealedReplyId.current = latestMessage?.id;
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: 0, viewPosition: 1, animated: false }),
    );
  }

  function handleSend(text: string) {
    askQuestion(text);
    scrollToLatest();
  }

  function renderMessage({ id, data }: ThreadMessage) {
    if (data.role === 'master') {
      return data.isCrisis ? (
        <CrisisReply text={data.text} />
      ) : (
        <MasterReply id={id} message={data} />
      );
    }
    if (data.status === 'sent' || id === sendingId) return <SeekerMessage text={data.text} />;
    return (
      <FailedMessage
        text={data.text}
        reason={getFailureReason(id)}
        canResend={isOnline && !isSending}
        onResend={() => {
          resendMessage({ id, text: data.text });
          scrollToLatest();
        }}
        onRemove={() => removeMessage(id)}
      />
    );
  }

  function renderThreadEnd() {
    if (isSending) return latestMessage?.id === sendingId ? <TypingIndicator /> : null;
    return isOnline && !isLoading ? (
      <Suggestions latestMessage={latestMessage} onAsk={handleSend} />
    ) : null;
  }

  return (
    <ScreenFrame
      header={<Header />}
      footer={<Composer isSending={isSending} onSend={handleSend} />}
    >
      {/* In an inverted list the header is at the bottom, and the end is the oldest message. */}
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={({ item, index }) => (
          <Stack
            gap="lg"
            style={styles.message}
            onLayout={index === 0 && item.data.role === 'master' ? scrollToReplyStart : undefined}
          >
            <DayLabel message={item} previousMessage={messages[index + 1]} today={today} />
            {renderMessage(item)}
          </Stack>
        )}
        ListHeaderComponent={renderThreadEnd()}
        ListFooterComponent={isLoading || hasNextPage ? null : <Greeting />}
        ListFooterComponentStyle={styles.message}
        ListHeaderComponentStyle={styles.message}
        onEndReached={loadNextPage}
        onScrollToIndexFailed={scrollToLatest}
        windowSize={7}
        {...LIST_KEYBOARD_PROPS}
        contentContainerStyle={[CONTENT_COLUMN, styles.thread]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: SPACING.md },
  // A virtualized list cannot measure a container's gap, so the cells carry the spacing.
  message: { paddingVertical: SPACING.sm },
});
