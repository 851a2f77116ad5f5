import { useExportAccount } from '../../data/account-actions';
import { showErrorToast } from '../../error-toast';
import { DownloadIcon } from '../../ui/icons';
import { SettingsRow } from './settings-row';

export function ExportRow({ hasDivider }: { hasDivider?: boolean }) {
  const { mutate, isPending } = useExportAccount();

  function exportAccount() {
    if (!isPending) mutate(undefined, { onError: showErrorToast });
  }

  return (
    <SettingsRow
      hasDivider={hasDivider}
      icon={DownloadIcon}
      title="Export my data"
      subtitle={isPending ? 'Preparing your file…' : 'Everything we hold, as one file'}
      onPress={exportAccount}
    />
  );
}
