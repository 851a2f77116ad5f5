import { getDailyCardId } from '@fsf/contract/records';
import { composeDailyCard } from '@fsf/lore/daily-card';
import { useMutation } from '@tanstack/react-query';

import { useRecordWriter } from './records';
import { useSeeker } from './seeker';

/** Composes the free card's reading on the device and saves it to History. It works offline. */
export function useTurnDailyCard(date: string, cardNumber: number) {
  const { saveRecord } = useRecordWriter();
  const { chart } = useSeeker();

  return useMutation({
    mutationFn: () =>
      saveRecord('reading', getDailyCardId(date), {
        kind: 'daily_card',
        date,
        cardNumbers: [cardNumber],
        status: 'done',
        sections: composeDailyCard(cardNumber, chart),
        createdAt: new Date().toISOString(),
      }),
  });
}
