import type { Person } from '@fsf/contract/profile';
import { findFestivalNote } from '@fsf/lore/birth-year-notes';
import { composeCompatibilitySections, describeScore } from '@fsf/lore/compatibility';
import { describePairNotes } from '@fsf/lore/pair-notes';
import { getCompatibility, getPairNotes, getYearSign } from '@fsf/metaphysics';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import { useDeletePerson } from '../../data/people';
import { useRecord } from '../../data/records';
import { useSeeker } from '../../data/seeker';
import { showErrorToast } from '../../error-toast';
import { DeleteButton } from '../../ui/delete-button';
import { ExplanationPoints } from '../../ui/explanation-points';
import { IconButton } from '../../ui/icon-button';
import { PencilIcon } from '../../ui/icons';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Reading } from '../../ui/reading';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useGoBack } from '../../ui/use-go-back';
import { PairHeader } from './pair-header';
import { ScoreBreakdown } from './score-breakdown';

export function CompatibilityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useRecord('person', id);
  const deletePerson = useDeletePerson();
  const router = useRouter();
  const goBack = useGoBack('/compatibility');

  if (!person) return deletePerson.isIdle ? <Redirect href="/compatibility" /> : null;
  return (
    <Screen
      header={
        <NavBar
          title="Compatibility"
          fallbackHref="/compatibility"
          right={
            <IconButton
              icon={PencilIcon}
              label="Edit person"
              onPress={() => router.push(`/people/${id}`)}
            />
          }
        />
      }
    >
      <CompatibilityResult person={person} />
      <DeleteButton
        label="Delete person"
        name={person.name}
        message="Their birth details and this result are removed from all your devices. Your home plans and kept dates stay, without them."
        isBusy={deletePerson.isPending}
        onDelete={() => deletePerson.mutate(id, { onSuccess: goBack, onError: showErrorToast })}
      />
    </Screen>
  );
}

function CompatibilityResult({ person }: { person: Person }) {
  const { chart, profile } = useSeeker();
  const sign = getYearSign(person.birthDate);
  const compatibility = getCompatibility(chart, sign);
  const festivalNote = findFestivalNote(person.birthDate, person.name);

  return (
    <>
      <PairHeader
        seekerSign={chart}
        personSign={sign}
        personName={person.name}
        compatibility={compatibility}
      />
      <Text variant="heading" align="center">
        {describeScore(compatibility)}
      </Text>
      {festivalNote && <Notice title={festivalNote.title} text={festivalNote.text} />}
      <ScoreBreakdown compatibility={compatibility} />
      {composeCompatibilitySections(compatibility, person.name).map(({ key, title, text }) => (
        <Section key={key} title={title}>
          <Reading>{text}</Reading>
        </Section>
      ))}
      <Section title="Beyond the score">
        <ExplanationPoints points={describePairNotes(getPairNotes(profile, person), person.name)} />
      </Section>
    </>
  );
}
