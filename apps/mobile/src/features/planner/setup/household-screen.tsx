import { formatResidentName, formatRoom } from '@fsf/lore/home/labels';
import { FURNITURE_NAMES } from '@fsf/lore/plan-names';
import { getKuaGroup } from '@fsf/metaphysics';
import { PLAN_LIMITS, type FloorPlan } from '@fsf/metaphysics/home';
import { addResident, removeResident } from '@fsf/metaphysics/home/editing';
import { useLocalSearchParams, useRouter } from 'expo-router';

import { useOpenPersonForm } from '../../../data/person-form';
import { Button } from '../../../ui/button';
import { ChoiceChips } from '../../../ui/choice-chips';
import { PlusIcon } from '../../../ui/icons';
import { NavBar } from '../../../ui/nav-bar';
import { Panel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useHomePlan } from '../home-plan';
import { PieceUsersField } from '../piece-users-field';
import { SaveFailureNotice } from '../save-failure-notice';
import { useHouseholdCandidates, type HouseholdMember } from '../use-household-candidates';
import { PersonRow } from './person-row';

const NO_PRIORITY = 'none';

/** The residents who share a bed with someone of the other Kua group. */
function listOppositeGroupPartners(
  plan: FloorPlan,
  residents: readonly HouseholdMember[],
): HouseholdMember[] {
  return plan.furniture
    .filter(({ kind }) => kind === 'bed')
    .map(({ userIds }) => residents.filter(({ id }) => userIds.includes(id)))
    .filter(
      (sleepers) => new Set(sleepers.flatMap(({ kua }) => (kua ? getKuaGroup(kua) : []))).size > 1,
    )
    .flat();
}

export function HouseholdScreen() {
  const router = useRouter();
  const { step } = useLocalSearchParams<{ step?: string }>();
  const { homeId, plan, residents, savePlan } = useHomePlan();
  const people = useHouseholdCandidates();
  const partners = listOppositeGroupPartners(plan, residents);
  const pieces = (['bed', 'desk'] as const).flatMap((kind) =>
    plan.furniture.filter((piece) => piece.kind === kind),
  );

  function addPerson(personId: string) {
    if (plan.residentIds.length < PLAN_LIMITS.residents) savePlan(addResident(plan, personId));
    else showToast(`A home holds up to ${PLAN_LIMITS.residents} people.`, 'error');
  }

  const openPersonForm = useOpenPersonForm(addPerson);

  function openPlan() {
    router.dismissTo(`/planner/${homeId}`);
    if (plan.rooms.length === 0) router.push(`/planner/${homeId}/edit`);
  }

  return (
    <Screen
      header={<NavBar title="Household" fallbackHref="/planner" />}
      footer={
        <Button
          label={plan.rooms.length > 0 ? 'See where things go' : 'Start drawing'}
          onPress={openPlan}
        />
      }
    >
      <SaveFailureNotice />
      <Stack gap="xs">
        {step ? <Text variant="label">Step 3 of 3</Text> : null}
        <Text variant="heading">Who lives here?</Text>
      </Stack>
      <Panel isFlush>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            isResident={plan.residentIds.includes(person.id)}
            onChange={(isResident) =>
              isResident ? addPerson(person.id) : savePlan(removeResident(plan, person.id))
            }
          />
        ))}
      </Panel>
      <Button label="Add a person" variant="outline" icon={PlusIcon} onPress={openPersonForm} />
      {partners.length > 0 && (
        <ChoiceChips
          label="Whose directions come first for the bed?"
          hint="No direction suits both Kua groups. Many couples favour the lighter sleeper, and the other gains at their desk."
          options={[
            { value: NO_PRIORITY, label: 'Fairest for both' },
            ...partners.map((partner) => ({
              value: partner.id,
              label: formatResidentName(partner),
            })),
          ]}
          value={plan.priorityResidentId ?? NO_PRIORITY}
          onChange={(value) =>
            savePlan({ ...plan, priorityResidentId: value === NO_PRIORITY ? undefined : value })
          }
        />
      )}
      {pieces.length > 0 && residents.length > 0 && (
        <Section title="Who sleeps and works where">
          {pieces.map((piece) => (
            <PieceUsersField
              key={piece.id}
              label={`${FURNITURE_NAMES[piece.kind]} in ${formatRoom(plan, piece.roomId)}`}
              piece={piece}
              onEdit={savePlan}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
