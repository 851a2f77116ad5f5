import { useRouter } from 'expo-router';

import { useChatDraftWriter } from '../../../data/chat-drafts';
import { Button } from '../../../ui/button';

/** Opens the chat with `question` typed but not sent, after anything that was typed there before. */
export function AskMasterButton({ question }: { question: string }) {
  const router = useRouter();
  const { getDraft, setDraft } = useChatDraftWriter();

  function openChat() {
    if (!getDraft().includes(question)) setDraft(`${getDraft()} ${question}`.trim());
    router.dismissTo('/master');
  }

  return <Button label="Ask the master about this" variant="outline" onPress={openChat} />;
}
