import { getDailyCardId } from '@fsf/contract/records';
import { composeDailyCard } from '@fsf/lore/daily-card';
import { getHexagram } from '@fsf/lore/hexagrams';
import { useMutation, usePrefetchQuery } from '@tanstack/react-query';

import { useClient } from './client-context';
import { createHexagramTextQuery } from './hexagram-text';
import { useSeeker } from './seeker';

/** Composes the free card's reading on the device and saves it to History. It works offline. */
export function useTurnDailyCard(date: string, cardNumber: number) {
  const { queryClient, records } = useClient();
  const { chart } = useSeeker();
  usePrefetchQuery(createHexagramTextQuery(cardNumber));

  return useMutation({
    mutationFn: async () => {
      const text = await queryClient.fetchQuery(createHexagramTextQuery(cardNumber));
      await records.saveRecord('reading', getDailyCardId(date), {
        kind: 'daily_card',
        date,
        cardNumbers: [cardNumber],
        status: 'done',
        sections: composeDailyCard(getHexagram(cardNumber), text, chart),
        createdAt: new Date().toISOString(),
      });
    },
  });
}
