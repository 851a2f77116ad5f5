import type { Explanation } from '@fsf/lore/explanation';
import { describeAfflictions } from '@fsf/lore/star-reasons';
import { useState } from 'react';

import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { RatingMark } from '../../ui/rating-mark';
import { Section } from '../../ui/section';
import { WhySheet } from '../../ui/why-sheet';

export function AfflictionList({ year }: { year: number }) {
  const [openExplanation, setOpenExplanation] = useState<Explanation>();

  return (
    <Section title={`Leave undisturbed in ${year}`}>
      <Panel isFlush>
        {describeAfflictions(year).map(({ name, location, explanation }, index) => (
          <ListRow
            key={name}
            leading={<RatingMark rating="caution" />}
            title={name}
            subtitle={location}
            hasDivider={index > 0}
            onPress={() => setOpenExplanation(explanation)}
          />
        ))}
      </Panel>
      {openExplanation && (
        <WhySheet
          isOpen
          explanation={openExplanation}
          onClose={() => setOpenExplanation(undefined)}
        />
      )}
    </Section>
  );
}
