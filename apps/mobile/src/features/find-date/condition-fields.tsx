import { DATE_ACTIVITY_NAMES } from '@fsf/lore/date-search';
import { ACTIVITY_RULES, DATE_ACTIVITIES } from '@fsf/metaphysics';
import type { ReactNode } from 'react';

import { useBirthPeople } from '../../data/birth-people';
import { useOpenPersonForm } from '../../data/person-form';
import { Button } from '../../ui/button';
import { ChoiceChips } from '../../ui/choice-chips';
import { PlusIcon } from '../../ui/icons';
import { MultiChoiceChips } from '../../ui/multi-choice-chips';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import type { SearchConditions } from './search-params';
import { useMeasuredHomes } from './use-date-conditions';
import { WeekdayField } from './weekday-field';

const ACTIVITY_OPTIONS = DATE_ACTIVITIES.map((value) => ({
  value,
  label: DATE_ACTIVITY_NAMES[value],
}));

type Props = {
  conditions: SearchConditions;
  onChange: (conditions: SearchConditions) => void;
  /** The date or range fields, which go between the people and the optional conditions. */
  children: ReactNode;
};

export function ConditionFields({ conditions, onChange, children }: Props) {
  const people = useBirthPeople();
  const homes = useMeasuredHomes();
  const openPersonForm = useOpenPersonForm((personId) =>
    onChange({ ...conditions, personIds: [...conditions.personIds, personId] }),
  );
  const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

  return (
    <>
      <ChoiceChips
        label="What is it for?"
        options={ACTIVITY_OPTIONS}
        value={conditions.activity}
        onChange={(activity) => onChange({ ...conditions, activity })}
      />
      <Stack>
        <MultiChoiceChips
          label="Who takes part?"
          options={people.map(toOption)}
          value={conditions.personIds}
          onChange={(personIds) => onChange({ ...conditions, personIds })}
        />
        <Button
          label="Add a person"
          variant="text"
          icon={PlusIcon}
          onPress={openPersonForm}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      </Stack>
      {children}
      <WeekdayField
        value={conditions.weekdays}
        onChange={(weekdays) => onChange({ ...conditions, weekdays })}
      />
      {ACTIVITY_RULES[conditions.activity].affectsHome && homes.length > 0 && (
        <ChoiceChips
          label="Which home?"
          hint="Leaves out the days that clash with the way it faces."
          options={[...homes.map(toOption), { value: '', label: 'Another home' }]}
          value={conditions.homeId}
          onChange={(homeId) => onChange({ ...conditions, homeId })}
        />
      )}
      <SwitchRow
        label="Leave out Ghost Month"
        hint="The seventh lunar month, around August, when many families put off big events."
        value={conditions.avoidGhostMonth}
        onChange={(avoidGhostMonth) => onChange({ ...conditions, avoidGhostMonth })}
      />
    </>
  );
}
