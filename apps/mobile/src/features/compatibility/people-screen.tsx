import { describeScore, rateScore } from '@fsf/lore/compatibility';
import { ANIMAL_CHARACTERS, formatYearSign } from '@fsf/lore/names';
import { getCompatibility, getYearSign } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { useRecords } from '../../data/records';
import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { CharacterDisc } from '../../ui/character-disc';
import { EmptyState } from '../../ui/empty-state';
import { PlusIcon, UsersIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { NavBar } from '../../ui/nav-bar';
import { RatingChip } from '../../ui/rating-chip';

export function PeopleScreen() {
  const people = useRecords('person');
  const { chart } = useSeeker();
  const router = useRouter();
  const addPerson = () => router.push('/people/new?next=compatibility');

  return (
    <ListScreen
      header={<NavBar title="Compatibility" fallbackHref="/tools" />}
      footer={
        people.length > 0 && <Button label="Add a person" icon={PlusIcon} onPress={addPerson} />
      }
      data={people}
      initialNumToRender={12}
      ListEmptyComponent={
        <EmptyState
          icon={UsersIcon}
          title="No people yet"
          text="Add a partner, friend or colleague to see where you are at ease, and where it takes care."
          action="Add a person"
          onPress={addPerson}
        />
      }
      renderItem={({ item: { id, data: person }, index }) => {
        const sign = getYearSign(person.birthDate);
        const compatibility = getCompatibility(chart, sign);
        const { score } = compatibility;
        return (
          <ListRow
            hasDivider={index > 0}
            leading={
              <CharacterDisc character={ANIMAL_CHARACTERS[sign.zodiac]} color={sign.yearElement} />
            }
            title={person.name}
            subtitle={`${formatYearSign(sign)} · ${describeScore(compatibility)}`}
            trailing={<RatingChip rating={rateScore(score)} label={String(score)} />}
            onPress={() => router.push(`/compatibility/${id}`)}
          />
        );
      }}
    />
  );
}
