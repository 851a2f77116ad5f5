import { useState } from 'react';

import { useBirthPeople } from '../../data/birth-people';
import { Chip } from '../../ui/chip';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { ScrollRow } from '../../ui/scroll-row';
import { TermButton } from '../../ui/term-button';
import { BirthChart } from './birth-chart';

export function FourPillarsScreen() {
  const people = useBirthPeople();
  const [personId, setPersonId] = useState<string>();
  const person = people.find(({ id }) => id === personId) ?? people[0];

  return (
    <Screen
      header={
        <NavBar
          title="Four Pillars"
          fallbackHref="/tools"
          right={<TermButton term="fourPillars" />}
        />
      }
    >
      {people.length > 1 && (
        <ScrollRow
          role="radiogroup"
          aria-label="Whose chart"
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
        >
          {people.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === person.id}
              onPress={() => setPersonId(id)}
            />
          ))}
        </ScrollRow>
      )}
      <BirthChart key={person.id} person={person} />
    </Screen>
  );
}
