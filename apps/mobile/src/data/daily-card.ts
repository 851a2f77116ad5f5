import { getDailyCardId } from '@fsf/contract/records';
import { getDailyCardNumber } from '@fsf/metaphysics';

import { useRecord } from './records';
import { useSeeker } from './seeker';
import { useToday } from './today';

/** Today's free card. `reading` is null until the seeker has turned it, on any device. */
export function useDailyCard() {
  const { userId } = useSeeker();
  const date = useToday();
  const reading = useRecord('reading', getDailyCardId(date));
  return { date, cardNumber: getDailyCardNumber(userId, date), reading };
}
