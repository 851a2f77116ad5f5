import { formatFullDay } from '@fsf/lore/dates';

import { Text } from '../../ui/text';
import { getMessageDate, type ThreadMessage } from './use-thread';

type Props = { message: ThreadMessage; previousMessage: ThreadMessage | undefined; today: string };

/** Dates the first message of each day, since a reply speaks of its own day as "today". */
export function DayLabel({ message, previousMessage, today }: Props) {
  const date = getMessageDate(message);
  // A thread that began today needs no label.
  if (date === (previousMessage ? getMessageDate(previousMessage) : today)) return null;

  return (
    <Text variant="label" align="center" role="heading" aria-level={2}>
      {date === today ? 'Today' : formatFullDay(date)}
    </Text>
  );
}
