import { formatDay } from '@fsf/lore/dates';
import { ANIMAL_CHARACTERS, formatYearSign } from '@fsf/lore/names';
import { useRouter } from 'expo-router';

import { useSeeker } from '../../data/seeker';
import { CharacterDisc } from '../../ui/character-disc';
import {
  BookOpenIcon,
  CompassIcon,
  FileTextIcon,
  HistoryIcon,
  LockIcon,
  PencilIcon,
} from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PrivacySettings } from './privacy-settings';
import { PurchaseSettings } from './purchase-settings';
import { ReminderSettings } from './reminder-settings';
import { SettingsRow } from './settings-row';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen() {
  const { account, profile, chart } = useSeeker();
  const router = useRouter();

  return (
    <Screen header={<NavBar title="Settings" />}>
      <Panel isFlush>
        <ListRow
          leading={
            <CharacterDisc character={ANIMAL_CHARACTERS[chart.zodiac]} color={chart.yearElement} />
          }
          title={profile.displayName}
          subtitle={`${formatYearSign(chart)} · Kua ${chart.kua}`}
          onPress={() => router.push('/settings/chart')}
        />
        <SettingsRow
          hasDivider
          icon={PencilIcon}
          title="Edit profile"
          subtitle={`Born ${formatDay(profile.birthDate)}`}
          onPress={() => router.push('/settings/profile')}
        />
        <SettingsRow
          hasDivider
          icon={HistoryIcon}
          title="History"
          onPress={() => router.push('/history')}
        />
      </Panel>
      <ReminderSettings />
      <PurchaseSettings />
      <PrivacySettings />
      <Section title="About">
        <Panel isFlush>
          <SettingsRow
            icon={BookOpenIcon}
            title="Glossary"
            onPress={() => router.push('/glossary')}
          />
          <SettingsRow
            hasDivider
            icon={CompassIcon}
            title="How we calculate"
            onPress={() => router.push('/settings/about')}
          />
          <SettingsRow
            hasDivider
            icon={LockIcon}
            title="Privacy policy"
            onPress={() => router.push('/privacy')}
          />
          <SettingsRow
            hasDivider
            icon={FileTextIcon}
            title="Terms"
            onPress={() => router.push('/terms')}
          />
        </Panel>
      </Section>
      <SignOutButton />
      <Text variant="note" align="center">{`Signed in as ${account.email}`}</Text>
    </Screen>
  );
}
