import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useExportAccount } from '../../data/account-actions';
import { showErrorToast } from '../../error-toast';
import { useServices, type Ads } from '../../services';
import { Icon } from '../../ui/icon';
import { DownloadIcon, EyeOffIcon, ShieldIcon, TrashIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';

export function PrivacySettings() {
  const { ads } = useServices();
  const exportAccount = useExportAccount();
  const router = useRouter();

  return (
    <Section title="Your data">
      <Panel isFlush>
        <ListRow
          leading={<Icon icon={ShieldIcon} color="secondary" />}
          title="Consents"
          subtitle="AI writing and palm measurements"
          onPress={() => router.push('/settings/consents')}
        />
        {ads && <AdPrivacyRow ads={ads} />}
        <ListRow
          hasDivider
          leading={<Icon icon={DownloadIcon} color="secondary" />}
          title="Export my data"
          subtitle={
            exportAccount.isPending ? 'Preparing your file…' : 'Everything we hold, as one file'
          }
          onPress={() => exportAccount.mutate(undefined, { onError: showErrorToast })}
        />
        <ListRow
          hasDivider
          leading={<Icon icon={TrashIcon} color="fire" />}
          title="Delete my data"
          onPress={() => router.push('/settings/delete-account')}
        />
      </Panel>
    </Section>
  );
}

function AdPrivacyRow({ ads }: { ads: Ads }) {
  const { data: isRequired } = useQuery({
    queryKey: ['adPrivacyOptions'],
    queryFn: () => ads.hasPrivacyOptions(),
  });
  if (!isRequired) return null;
  return (
    <ListRow
      hasDivider
      leading={<Icon icon={EyeOffIcon} color="secondary" />}
      title="Ad privacy choices"
      onPress={() => void ads.showPrivacyOptions().catch(showErrorToast)}
    />
  );
}
