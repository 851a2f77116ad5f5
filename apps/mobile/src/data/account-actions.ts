import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';

import { useServices } from '../services';
import { deleteAccount, flushEdits, signOut } from './account';
import { useClient } from './client-context';
import { getLocalDate } from './local-date';
import { createDownloadTransport } from './transport';

/** The export includes every photo. */
const EXPORT_TIMEOUT_MS = 300_000;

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
  const { billing } = useServices();
  return useMutation({
    mutationFn: () => deleteAccount(client),
    onSuccess: () => void billing.forgetAccount?.(),
  });
}

export function useExportAccount() {
  const { api, device, sync } = useClient();
  return useMutation({
    mutationFn: async () => {
      await sync.pushEdits();
      const fileName = `feng-shui-fortune-${getLocalDate()}.json`;
      const transport = createDownloadTransport(EXPORT_TIMEOUT_MS, (response) =>
        device.sharing.saveDownload(response, fileName),
      );
      const uri = await api.requestWithTransport('/account/export', transport, z.string());
      await device.sharing.shareDownload({ uri, fileName, mimeType: 'application/json' });
    },
    // The file may be incomplete, or have been written after a sign-out or deletion wiped the device.
    onError: () => device.sharing.deleteSharedFiles?.(),
  });
}
