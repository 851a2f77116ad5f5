import { explainBirthCrystals } from '@fsf/lore/crystal-reasons';
import { getBirthCrystals } from '@fsf/lore/crystals';
import { parseDay } from '@fsf/metaphysics';
import { useState } from 'react';

import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { ChevronDownIcon, ChevronUpIcon } from '../../ui/icons';
import { Section } from '../../ui/section';
import { WhyLink } from '../../ui/why-link';
import { CrystalGrid } from './crystal-grid';

const PREVIEW_COUNT = 3;

export function BirthCrystals() {
  const { profile, chart } = useSeeker();
  const [isExpanded, setIsExpanded] = useState(false);
  const birthMonth = parseDay(profile.birthDate).month;
  const crystals = getBirthCrystals(chart.zodiac, birthMonth);

  return (
    <Section
      title="Your birth crystals"
      right={<WhyLink explanation={explainBirthCrystals(chart.zodiac, birthMonth)} />}
    >
      <CrystalGrid crystals={isExpanded ? crystals : crystals.slice(0, PREVIEW_COUNT)} />
      <Button
        variant="text"
        label={isExpanded ? 'Show fewer' : `Show all ${crystals.length}`}
        trailingIcon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Section>
  );
}
