import { formatLength, formatResidentName, getResident } from '@fsf/lore/home/labels';
import {
  MANSION_RATING_NAMES,
  VERDICT_NAMES,
  describeForm,
  formatHeading,
} from '@fsf/lore/home/placement';
import { explainPlacement } from '@fsf/lore/home/placement-reasons';
import { describeProblem } from '@fsf/lore/home/problems';
import type { Rating } from '@fsf/metaphysics';
import type { Furniture } from '@fsf/metaphysics/home';
import { evaluatePiece, type PlanProblem } from '@fsf/metaphysics/home/advice';
import type { PlanItem } from '@fsf/metaphysics/home/editing';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFontScale } from '../../../ui/font-scale';
import { RatingMark } from '../../../ui/rating-mark';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { GUTTER, RATING_COLORS } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useLargeText } from '../../../ui/use-large-text';
import { WhyLink } from '../../../ui/why-link';
import { useHomePlan } from '../home-plan';

const HEIGHT = 66;
/** Large text wraps to more lines. */
const LARGE_TEXT_HEIGHT = 101;

type Props = {
  /** The selected item, at its current position during a drag. */
  item: PlanItem | undefined;
  problems: PlanProblem[];
  onSelect: (itemId: string | undefined) => void;
};

/** Its height is constant, because the canvas below must not move while a finger is on it. */
export const EditorStatus = memo(function EditorStatus(props: Props) {
  const height = (useLargeText() ? LARGE_TEXT_HEIGHT : HEIGHT) * useFontScale();

  return (
    <View role="status" style={[styles.status, { height }]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StatusContent {...props} />
      </ScrollView>
    </View>
  );
});

function getProblemItemId(problem: PlanProblem): string | undefined {
  if (problem.rule === 'no_front_door') return undefined;
  return problem.rule === 'piece_does_not_fit' ? problem.pieceId : problem.roomId;
}

function StatusContent({ item, problems: [problem], onSelect }: Props) {
  const { plan } = useHomePlan();

  if (item?.category === 'furniture') return <LiveVerdict piece={item.piece} />;
  if (problem) {
    return (
      <Touchable onPress={() => onSelect(getProblemItemId(problem))} style={styles.fill}>
        <StatusText rating="caution" {...describeProblem(problem, plan)} />
      </Touchable>
    );
  }
  if (item?.category === 'room') {
    const size = [item.room.width, item.room.height]
      .map((length) => formatLength(length, plan.unit))
      .join(' × ');
    return <StatusText title={size} text="Drag it to move it, or a round handle to resize it." />;
  }
  if (item)
    return (
      <StatusText
        title={`${formatLength(item.opening.offset, plan.unit)} from the corner`}
        text="Drag it along the wall, or to any other wall."
      />
    );
  if (plan.rooms.length === 0)
    return <StatusText title="Start with any room" text="Everything is saved as you go." />;
  return (
    <StatusText title="Tap or drag anything" text="Pinch to zoom. Everything is saved as you go." />
  );
}

function LiveVerdict({ piece }: { piece: Furniture }) {
  const { analysis, residents } = useHomePlan();
  const verdict = evaluatePiece(analysis, piece);
  const hasHeading = piece.kind === 'bed' || piece.kind === 'desk';
  const userNotes = verdict.userRatings.map(
    ({ residentId, mansion }) =>
      `${formatResidentName(getResident(residents, residentId))}: ${MANSION_RATING_NAMES[mansion].toLowerCase()}.`,
  );
  const ratingName = VERDICT_NAMES[verdict.rating];

  return (
    <StatusText
      rating={verdict.rating}
      title={hasHeading ? `${ratingName} · ${formatHeading(verdict)}` : ratingName}
      text={[describeForm(verdict), ...userNotes].join(' ')}
      link={
        hasHeading && (
          <WhyLink explanation={explainPlacement(verdict, [], residents, analysis.chineseYear)} />
        )
      }
    />
  );
}

type StatusTextProps = { rating?: Rating; title: string; text: string; link?: ReactNode };

function StatusText({ rating, title, text, link }: StatusTextProps) {
  useAnnouncement(rating && `${title}. ${text}`);

  return (
    <Stack>
      <Row style={styles.header}>
        {rating && <RatingMark rating={rating} />}
        <Text variant="strong" color={rating ? RATING_COLORS[rating] : 'ink'} style={styles.fill}>
          {title}
        </Text>
        {link}
      </Row>
      <Text variant="note">{text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The link's touch target reaches into the gutter, and a scroll view would clip it.
  status: { marginHorizontal: -GUTTER },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  fill: { flexGrow: 1 },
  header: { zIndex: 1 },
});
