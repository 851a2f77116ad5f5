import { formatItemName, formatLength } from '@fsf/lore/home/labels';
import { getCyclicItem } from '@fsf/metaphysics';
import { hasDoorLeaf, translateToward, type FloorPlan } from '@fsf/metaphysics/home';
import {
  GRID_STEP,
  flipDoor,
  moveItem,
  moveOpeningToNextWall,
  moveWall,
  replaceOpening,
  resizePiece,
  turnPiece,
  type PlanItem,
} from '@fsf/metaphysics/home/editing';
import FlipIcon from 'lucide-react-native/icons/flip-horizontal-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import {
  ArrowDownIcon,
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowUpIcon,
  EllipsisIcon,
  RotateCwIcon,
  TrashIcon,
} from '../../../ui/icons';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useHomePlan } from '../home-plan';
import { ItemOptionsSheet } from './item-options-sheet';
import { LengthStepper } from './length-stepper';

const STEPS = [GRID_STEP, 5 * GRID_STEP];
const ARROWS = [
  { side: 'left', label: 'Move left', icon: ArrowLeftIcon },
  { side: 'top', label: 'Move up', icon: ArrowUpIcon },
  { side: 'bottom', label: 'Move down', icon: ArrowDownIcon },
  { side: 'right', label: 'Move right', icon: ArrowRightIcon },
] as const;

interface Dimension {
  name: string;
  length: number;
  resizeBy: (change: number) => FloorPlan;
}

function listDimensions(plan: FloorPlan, item: PlanItem): Dimension[] {
  switch (item.category) {
    case 'room':
      return [
        {
          name: 'Width',
          length: item.room.width,
          resizeBy: (x) => moveWall(plan, item.room, 'right', { x, y: 0 }),
        },
        {
          name: 'Depth',
          length: item.room.height,
          resizeBy: (y) => moveWall(plan, item.room, 'bottom', { x: 0, y }),
        },
      ];
    case 'opening': {
      const { width } = item.opening;
      return [
        {
          name: 'Width',
          length: width,
          resizeBy: (change) => replaceOpening(plan, { ...item.opening, width: width + change }),
        },
      ];
    }
    case 'furniture': {
      const { width, depth } = item.piece;
      return [
        {
          name: 'Width',
          length: width,
          resizeBy: (change) => resizePiece(plan, item.piece, { width: width + change }),
        },
        {
          name: 'Depth',
          length: depth,
          resizeBy: (change) => resizePiece(plan, item.piece, { depth: depth + change }),
        },
      ];
    }
  }
}

type Props = { item: PlanItem; onEdit: (plan: FloorPlan) => void; onRemove: () => void };

/** Buttons for everything that a drag does to the selected item, and for what a drag cannot. */
export function Inspector({ item, onEdit, onRemove }: Props) {
  const { plan } = useHomePlan();
  const [stepIndex, setStepIndex] = useState(0);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const step = getCyclicItem(STEPS, stepIndex);

  return (
    <Stack gap="sm">
      <Row gap="none" style={styles.header}>
        <Text variant="row" numberOfLines={1} style={styles.name}>
          {formatItemName(plan, item)}
        </Text>
        {item.category === 'furniture' && (
          <IconButton
            icon={RotateCwIcon}
            label="Turn"
            onPress={() => onEdit(turnPiece(plan, item.piece))}
          />
        )}
        {item.category === 'opening' && hasDoorLeaf(item.opening) && (
          <IconButton
            icon={FlipIcon}
            label="Change the swing"
            onPress={() => onEdit(flipDoor(plan, item.opening))}
          />
        )}
        {item.category === 'opening' && (
          <IconButton
            icon={RotateCwIcon}
            label="Move to the next wall"
            onPress={() => onEdit(moveOpeningToNextWall(plan, item.opening))}
          />
        )}
        <IconButton
          icon={EllipsisIcon}
          label="More options"
          onPress={() => setAreOptionsOpen(true)}
        />
        <IconButton icon={TrashIcon} label="Remove" onPress={onRemove} />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        {ARROWS.map(({ side, label, icon }) => (
          <IconButton
            key={side}
            variant="outline"
            icon={icon}
            label={label}
            onPress={() =>
              onEdit(moveItem(plan, item, translateToward({ x: 0, y: 0 }, side, step)))
            }
          />
        ))}
        <Stack style={styles.step}>
          <Chip
            isInGrid
            label={`By ${formatLength(step, plan.unit)}`}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        </Stack>
      </Row>
      <Row>
        {listDimensions(plan, item).map(({ name, length, resizeBy }) => (
          <LengthStepper
            key={name}
            name={name}
            length={length}
            onStep={(direction) => onEdit(resizeBy(direction * step))}
          />
        ))}
      </Row>
      {areOptionsOpen && (
        <ItemOptionsSheet item={item} onEdit={onEdit} onClose={() => setAreOptionsOpen(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  name: { flexGrow: 1 },
  step: { minWidth: 84 },
});
