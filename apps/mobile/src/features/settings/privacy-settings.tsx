import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { showErrorToast } from '../../error-toast';
import { useServices, type Ads } from '../../services';
import { EyeOffIcon, ShieldIcon, TrashIcon } from '../../ui/icons';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { ExportRow } from './export-row';
import { SettingsRow } from './settings-row';

export function PrivacySettings() {
  const { ads } = useServices();
  const router = useRouter();

  return (
    <Section title="Your data">
      <Panel isFlush>
        <SettingsRow
          icon={ShieldIcon}
          title="Consents"
          subtitle="AI writing and palm measurements"
          onPress={() => router.push('/settings/consents')}
        />
        {ads && <AdPrivacyRow ads={ads} />}
        <ExportRow hasDivider />
        <SettingsRow
          hasDivider
          icon={TrashIcon}
          isDestructive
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
    <SettingsRow
      hasDivider
      icon={EyeOffIcon}
      title="Ad privacy choices"
      onPress={() => void ads.showPrivacyOptions().catch(showErrorToast)}
    />
  );
}
