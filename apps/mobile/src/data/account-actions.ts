import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';

import { deleteAccount, flushEdits, signOut } from './account';
import { useClient } from './client-context';
import { getLocalDate } from './local-date';

const EXPORT_TIMEOUT_MS = 120_000;

/** Unless `discardEdits` is set, it stays signed in and returns `hasUnsentEdits` if any remain. */
export function useSignOut() {
  const client = useClient();
  return useMutation({
    mutationFn: async ({ discardEdits }: { discardEdits: boolean }) => {
      if (!discardEdits && (await flushEdits(client)) > 0) return 'hasUnsentEdits';
      await signOut(client);
      return 'signedOut';
    },
  });
}

export function useDeleteAccount() {
  const client = useClient();
  return useMutation({ mutationFn: () => deleteAccount(client) });
}

export function useExportAccount() {
  const { api, device, sync } = useClient();
  return useMutation({
    mutationFn: async () => {
      await sync.pushEdits();
      const accountData = await api.request('/account/export', {
        schema: z.looseObject({}),
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await device.sharing.shareTextFile({
        fileName: `feng-shui-fortune-${getLocalDate()}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(accountData, null, 2),
      });
    },
  });
}
