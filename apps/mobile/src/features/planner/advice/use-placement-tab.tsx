import { listUserNames } from '@fsf/lore/home/labels';
import { formatPlacement } from '@fsf/lore/home/placement';
import { describeNoFit, type ProblemLore } from '@fsf/lore/home/problems';
import { getEdge, getFootprint, getCenter, replacePiece } from '@fsf/metaphysics/home';
import { listPiecesToPlace, solvePiece } from '@fsf/metaphysics/home/advice';
import { getCyclicItem } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useHomePlan } from '../home-plan';
import { PiecePicker } from './piece-picker';
import { SuggestionCard } from './suggestion-card';
import type { TabContent } from './tab-content';

/** Steps through the beds or desks. `onFinish` runs once the last one in use has been placed. */
export function usePlacementTab(
  kind: 'bed' | 'desk',
  isActive: boolean,
  onFinish: () => void,
): TabContent {
  const router = useRouter();
  const { haptics } = useServices().device;
  const { homeId, plan, analysis, residents, savePlan } = useHomePlan();
  const [{ pieceIndex, optionIndex }, setSelection] = useState({ pieceIndex: 0, optionIndex: 0 });
  const pieces = useMemo(() => listPiecesToPlace(analysis, kind), [analysis, kind]);
  const piece = pieces[pieceIndex] ?? pieces[0];
  const solution = useMemo(
    () => (isActive && piece ? solvePiece(analysis, piece) : undefined),
    [isActive, analysis, piece],
  );

  function createMessage({ title, text }: ProblemLore) {
    return {
      headline: title,
      details: (
        <>
          <Text variant="heading">{title}</Text>
          <Text color="secondary">{text}</Text>
        </>
      ),
      footer: (
        <Button label="Open the editor" onPress={() => router.push(`/planner/${homeId}/edit`)} />
      ),
    };
  }

  if (!piece || !solution) {
    return {
      scene: {},
      ...createMessage({
        title: `No ${kind} on the plan yet`,
        text: 'Add one to any room, and its best positions appear here.',
      }),
    };
  }

  const selectPiece = (index: number) => setSelection({ pieceIndex: index, optionIndex: 0 });
  const selectOption = (index: number) => setSelection({ pieceIndex, optionIndex: index });
  const control = pieces.length > 1 && (
    <PiecePicker pieces={pieces} selectedPiece={piece} onSelect={selectPiece} />
  );
  if (solution.status === 'no_fit') {
    return {
      scene: { highlights: [getFootprint(piece)] },
      control,
      ...createMessage(describeNoFit(solution.reason, piece, plan)),
    };
  }

  const { suggestions } = solution;
  const suggestion = getCyclicItem(suggestions, optionIndex);
  const alternatives = suggestions.filter((other) => other !== suggestion);
  const suggestedPlan = replacePiece(plan, suggestion.piece);
  const nextPieceIndex = pieces.indexOf(piece) + 1;

  function acceptSuggestion() {
    savePlan(suggestedPlan);
    haptics.playEffect('success');
    showToast(kind === 'bed' ? 'Bed placed' : 'Desk placed');
    const hasNextPiece = Boolean(pieces[nextPieceIndex]?.userIds.length);
    selectPiece(hasNextPiece ? nextPieceIndex : 0);
    if (!hasNextPiece) onFinish();
  }

  return {
    control,
    scene: {
      plan: suggestedPlan,
      featuredPieces: [{ piece: suggestion.piece, userNames: listUserNames(piece, residents) }],
      alternatives: alternatives.map((alternative) => alternative.piece),
    },
    targets: alternatives.map((alternative) => {
      const index = suggestions.indexOf(alternative);
      const rearEdge = getEdge(getFootprint(alternative.piece), alternative.piece.backSide);
      return {
        label: `Option ${index + 1}: ${formatPlacement(alternative)}`,
        badge: String(index + 1),
        area: { ...getCenter(rearEdge), width: 0, height: 0 },
        onPress: () => selectOption(index),
      };
    }),
    headline: formatPlacement(suggestion),
    details: <SuggestionCard suggestion={suggestion} suggestions={suggestions} />,
    footer: (
      <Row align="stretch">
        {alternatives.length > 0 && (
          <Button
            label="Next option"
            variant="outline"
            onPress={() => selectOption(optionIndex + 1)}
            style={{ flexShrink: 1 }}
          />
        )}
        <Button label="Keep this" onPress={acceptSuggestion} style={{ flexGrow: 1 }} />
      </Row>
    ),
  };
}
