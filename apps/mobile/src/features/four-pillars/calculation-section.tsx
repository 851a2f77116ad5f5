import { formatDay } from '@fsf/lore/dates';
import { describeSolarTime } from '@fsf/lore/four-pillars/conventions';
import { getBirthPillars } from '@fsf/metaphysics';
import { useState } from 'react';

import { useSaveTimeBasis, type BirthPerson } from '../../data/birth-people';
import { showErrorToast } from '../../error-toast';
import { Divider } from '../../ui/divider';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING } from '../../ui/theme';
import { ConventionCharts } from './convention-charts';
import { editBirthDetails } from './edit-birth-details';

const CONVENTIONS_TITLE = 'Why does another calculator differ?';

export function CalculationSection({ person }: { person: BirthPerson }) {
  const saveTimeBasis = useSaveTimeBasis(person);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { birthDate, birthTime, birthplace } = person;

  return (
    <Section title="How it is worked out">
      <Panel isFlush>
        <ListRow
          title="Birth details"
          subtitle={[
            formatDay(birthDate),
            birthTime ?? 'time unknown',
            birthplace?.name ?? 'place unknown',
          ].join(' · ')}
          onPress={() => editBirthDetails(person)}
        />
        {birthTime && birthplace ? (
          <Stack gap="sm" style={{ paddingBottom: SPACING.sm }}>
            <Divider />
            <SwitchRow
              label="Use true solar time"
              hint={describeSolarTime(getBirthPillars(person, 'solar'), birthTime)}
              value={person.timeBasis !== 'clock'}
              onChange={(isSolar) =>
                saveTimeBasis.mutate(isSolar ? 'solar' : 'clock', {
                  onError: showErrorToast,
                })
              }
            />
          </Stack>
        ) : null}
        <ListRow hasDivider title={CONVENTIONS_TITLE} onPress={() => setIsSheetOpen(true)} />
      </Panel>
      <Sheet isOpen={isSheetOpen} title={CONVENTIONS_TITLE} onClose={() => setIsSheetOpen(false)}>
        <ConventionCharts person={person} />
      </Sheet>
    </Section>
  );
}
