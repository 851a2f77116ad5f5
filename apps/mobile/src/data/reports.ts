import type { ReportRequest } from '@fsf/contract/reports';
import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from './api-error';
import { useClient } from './client-context';

type ReportDetails = Pick<ReportRequest, 'reason' | 'comment'>;

/** Returns the props of a `ReportButton` for one reading or reply. */
export function useReport(recordKind: ReportRequest['recordKind'], recordId: string) {
  const { api, sync } = useClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (details: ReportDetails) => {
      // The server copies the reported record, which may still be in the outbox.
      await sync.pushEdits();
      await api.request('/reports', { method: 'POST', body: { recordKind, recordId, ...details } });
    },
  });

  return {
    onSend: (details: ReportDetails, onSuccess: () => void) => mutate(details, { onSuccess }),
    isSending: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
