import { FOLLOW_UP_QUESTION, SUGGESTED_QUESTIONS } from '@fsf/lore/master';

import { useToday } from '../../data/today';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { SaveSummaryButton } from './save-summary-button';
import { getMessageDate, type ThreadMessage } from './use-thread';

type Props = { latestMessage: ThreadMessage | undefined; onAsk: (question: string) => void };

/** First questions until the day's conversation has begun, and then ways to continue it. */
export function Suggestions({ latestMessage, onAsk }: Props) {
  const today = useToday();
  if (latestMessage?.data.role === 'user' || latestMessage?.data.isCrisis) return null;

  const hasTalkedToday = latestMessage && getMessageDate(latestMessage) === today;
  return (
    <Stack gap="md">
      {latestMessage && (
        <Row justify="flex-end" wrap>
          <SaveSummaryButton key={latestMessage.id} repliedAt={latestMessage.data.createdAt} />
          {hasTalkedToday && (
            <Chip label={FOLLOW_UP_QUESTION} onPress={() => onAsk(FOLLOW_UP_QUESTION)} />
          )}
        </Row>
      )}
      {!hasTalkedToday && (
        <Stack gap="sm" align="flex-end">
          {SUGGESTED_QUESTIONS.map((question) => (
            <Chip key={question} label={question} onPress={() => onAsk(question)} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
