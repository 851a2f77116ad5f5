import { useState } from 'react';

import { useBirthPeople } from '../../data/birth-people';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select-field';
import { TermButton } from '../../ui/term-button';
import { BirthChart } from './birth-chart';

export function FourPillarsScreen() {
  const people = useBirthPeople();
  const [personId, setPersonId] = useState<string>();
  const person = people.find(({ id }) => id === personId) ?? people[0];

  return (
    <Screen header={<NavBar title="Four Pillars" right={<TermButton term="fourPillars" />} />}>
      {people.length > 1 && (
        <SelectField
          label="Whose chart"
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
          value={person.id}
          onChange={setPersonId}
        />
      )}
      <BirthChart key={person.id} person={person} />
    </Screen>
  );
}
