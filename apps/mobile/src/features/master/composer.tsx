import { chatRequestSchema } from '@fsf/contract/chat';
import { mentionsSelfHarm } from '@fsf/lore/care/self-harm';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

import { useChatDraft, useChatDraftWriter } from '../../data/chat-drafts';
import { useIsOnline } from '../../data/network';
import { IconButton } from '../../ui/icon-button';
import { ArrowUpIcon } from '../../ui/icons';
import { Input } from '../../ui/input';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { CONTROL_HEIGHT, SPACING } from '../../ui/theme';

type Props = { isSending: boolean; onSend: (text: string) => void };

/** Only a browser's key events have `shiftKey`. On a phone, Return starts a new line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const isComposing = 'isComposing' in nativeEvent && nativeEvent.isComposing === true;
  return (
    nativeEvent.key === 'Enter' &&
    'shiftKey' in nativeEvent &&
    !nativeEvent.shiftKey &&
    !isComposing
  );
}

export function Composer({ isSending, onSend }: Props) {
  const draft = useChatDraft();
  const { setDraft } = useChatDraftWriter();
  const isOnline = useIsOnline();
  const request = chatRequestSchema.safeParse({ text: draft });
  const errorMessage = draft.trim() === '' ? undefined : request.error?.issues[0]?.message;
  // Offline, a message about self-harm still enters the thread, which answers it on the device.
  const canSend = request.success && !isSending && (isOnline || mentionsSelfHarm(draft));

  function sendDraft() {
    if (!canSend) return;
    setDraft('');
    onSend(request.data.text);
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (!isSendKey(event)) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <>
      {!isOnline && (
        <Notice kind="offline" text="The master needs a connection. What you type stays here." />
      )}
      {errorMessage ? (
        <Text variant="note" color="fire" role="alert">
          {errorMessage}
        </Text>
      ) : null}
      <View>
        <Input
          label="Message"
          placeholder="Ask about your day or home"
          multiline
          value={draft}
          isInvalid={errorMessage !== undefined}
          onChange={setDraft}
          onKeyPress={handleKeyPress}
          style={INPUT_STYLE}
        />
        <View style={styles.sendButton}>
          <IconButton
            icon={ArrowUpIcon}
            label="Send"
            variant="filled"
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        </View>
      </View>
    </>
  );
}

// A plain object, since on the web a compiled style would lose to Input's inline padding.
const INPUT_STYLE = {
  minHeight: CONTROL_HEIGHT,
  maxHeight: 140,
  paddingTop: 14,
  paddingBottom: 14,
  paddingLeft: SPACING.lg,
  paddingRight: CONTROL_HEIGHT + SPACING.xs,
  borderRadius: CONTROL_HEIGHT / 2,
  // A native multiline input grows with its text. A textarea has to be told to.
  ...Platform.select({ web: { fieldSizing: 'content', lineHeight: 22 } }),
};

const styles = StyleSheet.create({
  sendButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
