import { describeOtherMonth, describeYearDisagreement } from '@fsf/lore/four-pillars/conventions';
import { findYearDisagreement, type FourPillars } from '@fsf/metaphysics';

import type { BirthPerson } from '../../data/birth-people';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { editBirthDetails } from './edit-birth-details';

function getMissingDetailsLabel({ birthTime, birthplace }: BirthPerson): string | undefined {
  if (!birthTime) return birthplace ? 'Add the time of birth' : 'Add the time and place of birth';
  return birthplace ? undefined : 'Add the place of birth';
}

export function BirthNotices({ person, pillars }: { person: BirthPerson; pillars: FourPillars }) {
  const disagreement = findYearDisagreement(person);
  const missingDetailsLabel = getMissingDetailsLabel(person);

  return (
    <>
      {disagreement && (
        <Notice title="Born as the year turned" text={describeYearDisagreement(disagreement)} />
      )}
      {pillars.other && (
        <Notice title="Two charts are possible" text={describeOtherMonth(pillars.other)} />
      )}
      {missingDetailsLabel ? (
        <Button
          label={missingDetailsLabel}
          variant="outline"
          onPress={() => editBirthDetails(person)}
        />
      ) : null}
    </>
  );
}
