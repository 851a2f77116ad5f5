import { formatRoomName } from '@fsf/lore/home/labels';
import { OPENING_NAMES, PLAN_ROOM_NAMES } from '@fsf/lore/plan-names';
import {
  FURNITURE_KINDS,
  OPENING_KINDS,
  PLAN_LIMITS,
  PLAN_ROOM_TYPES,
  type FloorPlan,
} from '@fsf/metaphysics/home';
import { addOpening, addPiece, addRoom } from '@fsf/metaphysics/home/editing';
import { useState } from 'react';

import { Chip } from '../../../ui/chip';
import { ChoiceChips } from '../../../ui/choice-chips';
import { Field } from '../../../ui/field';
import { Grid } from '../../../ui/grid';
import { Notice } from '../../../ui/notice';
import { useHomePlan } from '../home-plan';
import { FurnitureTile } from './furniture-tile';

type Props = { onAdd: (plan: FloorPlan) => void };

export function AddRoomPanel({ onAdd }: Props) {
  const { plan } = useHomePlan();

  if (plan.rooms.length >= PLAN_LIMITS.rooms) {
    return (
      <Notice
        text={`A plan holds up to ${PLAN_LIMITS.rooms} rooms. For another floor, start another plan.`}
      />
    );
  }
  return (
    <Grid columnCount={3}>
      {PLAN_ROOM_TYPES.map((type) => (
        <Chip
          key={type}
          isInGrid
          label={PLAN_ROOM_NAMES[type]}
          onPress={() => onAdd(addRoom(plan, type))}
        />
      ))}
    </Grid>
  );
}

type AddToRoomProps = Props & { list: 'openings' | 'furniture'; initialRoomId: string | undefined };

export function AddToRoomPanel({ list, initialRoomId, onAdd }: AddToRoomProps) {
  const { plan } = useHomePlan();
  const [roomId, setRoomId] = useState(initialRoomId);
  const room = plan.rooms.find(({ id }) => id === roomId) ?? plan.rooms[0];

  if (!room) return <Notice text="Add a room first." />;
  if (plan[list].length >= PLAN_LIMITS[list]) {
    return <Notice text={`A plan holds up to ${PLAN_LIMITS[list]} of these. Remove one first.`} />;
  }

  return (
    <>
      <ChoiceChips
        label="Where"
        options={plan.rooms.map(({ id }) => ({ value: id, label: formatRoomName(plan, id) }))}
        value={room.id}
        onChange={setRoomId}
      />
      <Field label="What">
        {list === 'openings' ? (
          <Grid columnCount={2}>
            {OPENING_KINDS.map((kind) => (
              <Chip
                key={kind}
                isInGrid
                label={OPENING_NAMES[kind]}
                onPress={() => onAdd(addOpening(plan, room, kind))}
              />
            ))}
          </Grid>
        ) : (
          <Grid columnCount={4}>
            {FURNITURE_KINDS.map((kind) => (
              <FurnitureTile
                key={kind}
                kind={kind}
                onPress={() => onAdd(addPiece(plan, room, kind))}
              />
            ))}
          </Grid>
        )}
      </Field>
    </>
  );
}
