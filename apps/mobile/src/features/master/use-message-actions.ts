import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';

import { getErrorMessage, hasErrorCode } from '../../data/api-error';
import { useSendChatMessage, type OutgoingMessage } from '../../data/chat';
import { useChatDraftWriter } from '../../data/chat-drafts';
import { useRecordWriter } from '../../data/records';
import { showErrorToast } from '../../error-toast';
import { useAnnouncement } from '../../ui/use-announcement';

function isRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'purchase_required', 'ai_consent_required', 'limit_reached');
}

export function useMessageActions() {
  const router = useRouter();
  const { mutateAsync, isPending, variables, data, error } = useSendChatMessage();
  const { getDraft, setDraft, addUnsent, removeUnsent } = useChatDraftWriter();
  const { deleteRecord } = useRecordWriter();
  useAnnouncement(data?.text);

  /** A message stays in the thread as unsent unless the outcome is `sent`. */
  async function sendMessage(message: OutgoingMessage): Promise<'sent' | 'refused' | 'failed'> {
    addUnsent(message);
    try {
      await mutateAsync(message);
      return 'sent';
    } catch (sendError) {
      if (!isRefusal(sendError)) return 'failed';
      if (hasErrorCode(sendError, 'purchase_required')) router.push('/paywall?allowance=chat');
      else showErrorToast(sendError);
      return 'refused';
    }
  }

  /** A refused question returns to the composer, unless the seeker has typed another there. */
  async function askQuestion(text: string): Promise<void> {
    const id = randomUUID();
    if ((await sendMessage({ id, text })) === 'refused' && getDraft() === '') {
      setDraft(text);
      removeUnsent(id);
    }
  }

  function removeMessage(id: string): void {
    removeUnsent(id);
    deleteRecord('chatMessage', id).catch(showErrorToast);
  }

  return {
    sendingId: isPending ? variables.id : undefined,
    /** Known only for the message that was sent last. */
    getFailureReason: (id: string) =>
      error && variables.id === id && !isRefusal(error) ? getErrorMessage(error) : undefined,
    askQuestion: (text: string) => void askQuestion(text),
    resendMessage: (message: OutgoingMessage) => void sendMessage(message),
    removeMessage,
  };
}
