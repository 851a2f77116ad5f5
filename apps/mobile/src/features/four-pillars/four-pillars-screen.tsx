import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBirthPeople } from '../../data/birth-people';
import { Chip } from '../../ui/chip';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { TermButton } from '../../ui/term-button';
import { GUTTER, SPACING } from '../../ui/theme';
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
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Whose chart"
          style={styles.picker}
          contentContainerStyle={styles.pickerContent}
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
        </ScrollView>
      )}
      <BirthChart key={person.id} person={person} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, marginHorizontal: -GUTTER },
  pickerContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
});
