import type { DailyReading } from '@fsf/contract/readings';
import { timestampSchema } from '@fsf/contract/text';
import { explainTip } from '@fsf/lore/daily-reasons';

import { useCachedValue } from '../../data/cached-value';
import { useClient } from '../../data/client-context';
import { useSeeker } from '../../data/seeker';
import { IconButton } from '../../ui/icon-button';
import { CheckIcon } from '../../ui/icons';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { WhyLink } from '../../ui/why-link';

/** Holds the `createdAt` of the reading whose tip was ticked off. */
const COMPLETED_TIP_KEY = 'completedTip';

export function DailyTip({ reading }: { reading: DailyReading }) {
  const { cache, device } = useClient();
  const isCompleted = useCachedValue(COMPLETED_TIP_KEY, timestampSchema) === reading.createdAt;
  const explanation = explainTip(reading.tip, useSeeker().chart, reading.date);

  function toggleCompleted() {
    device.haptics.playEffect(isCompleted ? 'selection' : 'success');
    void cache.setValue(COMPLETED_TIP_KEY, isCompleted ? null : reading.createdAt);
  }

  return (
    <Panel style={{ gap: SPACING.md }}>
      <Row justify="space-between">
        <Text variant="label" color="wood" role="heading" aria-level={2}>
          {reading.tipTitle}
        </Text>
        {explanation && <WhyLink explanation={explanation} />}
      </Row>
      <Row gap="md">
        <Stack flex>
          <Text size={17} color={isCompleted ? 'secondary' : 'ink'}>
            {reading.tip}
          </Text>
        </Stack>
        <IconButton
          icon={CheckIcon}
          label={isCompleted ? 'Mark tip as not done' : 'Mark tip as done'}
          variant={isCompleted ? 'filled' : 'outline'}
          onPress={toggleCompleted}
        />
      </Row>
    </Panel>
  );
}
