import { formatResidentName, formatRoomName, getResident } from '@fsf/lore/home/labels';
import {
  MANSION_RATING_NAMES,
  UNSUITABLE_HEADING_TEXT,
  describeCompensation,
  describeForm,
  formatPlacement,
  formatUserRating,
} from '@fsf/lore/home/placement';
import { explainPlacement } from '@fsf/lore/home/placement-reasons';
import {
  findCompensations,
  isHeadingUnsuitable,
  type Suggestion,
} from '@fsf/metaphysics/home/advice';
import { Fragment, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../../../ui/divider';
import { RatingChip } from '../../../ui/rating-chip';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { WhyLink } from '../../../ui/why-link';
import { useHomePlan } from '../home-plan';
import { AskMasterButton } from './ask-master-button';
import { CompassNote } from './compass-note';

type Props = { suggestion: Suggestion; suggestions: Suggestion[] };

export function SuggestionCard({ suggestion, suggestions }: Props) {
  const { plan, analysis, residents } = useHomePlan();
  const { piece, userRatings, isCurrent, isCompassSensitive } = suggestion;
  const compensations = useMemo(
    () => findCompensations(analysis, suggestion),
    [analysis, suggestion],
  );
  const caption = [
    formatRoomName(plan, piece.roomId),
    `option ${suggestions.indexOf(suggestion) + 1} of ${suggestions.length}`,
    ...(isCurrent ? ['in place'] : []),
  ].join(' · ');

  return (
    <>
      <Row justify="space-between" style={styles.header}>
        <Text variant="label">{caption}</Text>
        <WhyLink
          explanation={explainPlacement(suggestion, compensations, residents, analysis.chineseYear)}
          footer={
            <>
              <CompassNote isSensitive={isCompassSensitive} />
              <AskMasterButton
                question={
                  piece.kind === 'bed'
                    ? 'Which way should my bed point?'
                    : 'Where should my desk go?'
                }
              />
            </>
          }
        />
      </Row>
      <Stack aria-live="polite">
        <Text variant="heading">{formatPlacement(suggestion)}</Text>
        <Text color="secondary">{describeForm(suggestion)}</Text>
      </Stack>
      {userRatings.map((userRating) => (
        <Fragment key={userRating.residentId}>
          <Divider />
          <Row wrap>
            <Text variant="strong" numberOfLines={1} style={styles.name}>
              {formatResidentName(getResident(residents, userRating.residentId))}
            </Text>
            <Text variant="note" style={styles.mansion}>
              {formatUserRating(userRating)}
            </Text>
            <RatingChip
              rating={userRating.rating}
              label={MANSION_RATING_NAMES[userRating.mansion]}
            />
          </Row>
        </Fragment>
      ))}
      {compensations.map((compensation) => (
        <Text key={compensation.residentId} variant="note">
          {describeCompensation(compensation, residents)}
        </Text>
      ))}
      {suggestion === suggestions[0] && isHeadingUnsuitable(userRatings) && (
        <Text variant="note">{UNSUITABLE_HEADING_TEXT}</Text>
      )}
      {isCompassSensitive && <CompassNote isSensitive />}
      {plan.facing.isEstimate && (
        <Text variant="note">Based on a rough facing. Measure it to be sure.</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  name: { minWidth: 40, maxWidth: '30%' },
  mansion: { flexGrow: 1 },
});
