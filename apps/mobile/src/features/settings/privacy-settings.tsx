import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useExportAccount } from '../../data/account-actions';
import { getErrorMessage } from '../../data/api-error';
import { useServices, type Ads } from '../../services';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';

const showError = (error: unknown) => showToast(getErrorMessage(error), 'error');

export function PrivacySettings() {
  const { ads } = useServices();
  const exportAccount = useExportAccount();
  const router = useRouter();

  return (
    <Section title="Your data">
      <Panel isFlush>
        <ListRow
          title="Consents"
          subtitle="AI writing and palm measurements"
          onPress={() => router.push('/settings/consents')}
        />
        {ads && <AdPrivacyRow ads={ads} />}
        <ListRow
          hasDivider
          title="Export my data"
          subtitle={
            exportAccount.isPending ? 'Preparing your file…' : 'Everything we hold, as one file'
          }
          onPress={() => exportAccount.mutate(undefined, { onError: showError })}
        />
        <ListRow
          hasDivider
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
      title="Ad privacy choices"
      onPress={() => void ads.showPrivacyOptions().catch(showError)}
    />
  );
}
