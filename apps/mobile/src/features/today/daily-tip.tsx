import type { DailyReading } from '@fsf/contract/readings';
import { timestampSchema } from '@fsf/contract/text';

import { useCachedValue } from '../../data/cached-value';
import { useClient } from '../../data/client-context';
import { IconButton } from '../../ui/icon-button';
import { CheckIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Holds the `createdAt` of the reading whose tip was ticked off. */
const COMPLETED_TIP_KEY = 'completedTip';

export function DailyTip({ reading }: { reading: DailyReading }) {
  const { cache, device } = useClient();
  const isCompleted = useCachedValue(COMPLETED_TIP_KEY, timestampSchema) === reading.createdAt;

  function toggleCompleted() {
    device.haptics.playEffect(isCompleted ? 'selection' : 'success');
    void cache.setValue(COMPLETED_TIP_KEY, isCompleted ? null : reading.createdAt);
  }

  return (
    <Row gap="md">
      <Stack flex gap="xs">
        <Text variant="label" role="heading" aria-level={2}>
          {reading.tipTitle}
        </Text>
        <Text color={isCompleted ? 'secondary' : 'ink'}>{reading.tip}</Text>
      </Stack>
      <IconButton
        icon={CheckIcon}
        label={isCompleted ? 'Mark tip as not done' : 'Mark tip as done'}
        variant={isCompleted ? 'filled' : 'outline'}
        onPress={toggleCompleted}
      />
    </Row>
  );
}
