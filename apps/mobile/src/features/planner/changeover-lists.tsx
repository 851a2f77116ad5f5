import {
  AFFLICTED_ROOMS_TEXT,
  describeAfflictedRoom,
  describeCureMove,
} from '@fsf/lore/home/changeover';
import { explainStarCure } from '@fsf/lore/home/star-cures';
import type { AfflictedRoom, CureMove } from '@fsf/metaphysics/home/advice';
import { View } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { WhyLink } from '../../ui/why-link';
import { useHomePlan } from './home-plan';
import { TaskCheckbox } from './task-checkbox';
import { useTaskStatuses } from './use-task-statuses';

export function CureMoveList({ moves, chineseYear }: { moves: CureMove[]; chineseYear: number }) {
  const { plan } = useHomePlan();
  const { getStatus, setStatus } = useTaskStatuses();

  return (
    <Section title="What to move">
      <Panel isFlush>
        {moves.map((move, index) => {
          const { star, to, taskKey } = move;
          const { title, text } = describeCureMove(move, plan);
          return (
            <ListRow
              key={star}
              hasDivider={index > 0}
              leading={
                <View style={{ marginRight: -SPACING.md }}>
                  <TaskCheckbox
                    label={title}
                    status={getStatus(taskKey)}
                    onChange={(status) => setStatus({ key: taskKey, status })}
                  />
                </View>
              }
              title={title}
              subtitle={text}
              trailing={<WhyLink explanation={explainStarCure(star, to.sector, chineseYear)} />}
            />
          );
        })}
      </Panel>
    </Section>
  );
}

type AfflictedRoomListProps = { rooms: AfflictedRoom[]; chineseYear: number };

export function AfflictedRoomList({ rooms, chineseYear }: AfflictedRoomListProps) {
  const { plan } = useHomePlan();

  return (
    <Section title={`Leave undisturbed in ${chineseYear}`}>
      <Text color="secondary">{AFFLICTED_ROOMS_TEXT}</Text>
      <Panel isFlush>
        {rooms.map((room, index) => {
          const { title, text, explanation } = describeAfflictedRoom(room, plan, chineseYear);
          return (
            <ListRow
              key={room.sector}
              hasDivider={index > 0}
              title={title}
              subtitle={text}
              trailing={<WhyLink explanation={explanation} />}
            />
          );
        })}
      </Panel>
    </Section>
  );
}
