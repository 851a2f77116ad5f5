import { useRouter } from 'expo-router';

import { useRecords } from '../../data/records';
import { PlanThumbnail } from '../../ui/floor-plan/plan-thumbnail';
import { Icon } from '../../ui/icon';
import { ArrowRightIcon } from '../../ui/icons';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { useLargeText } from '../../ui/use-large-text';

export function PlannerPanel() {
  const router = useRouter();
  const [newestPlan] = useRecords('floorPlan');
  const isLargeText = useLargeText();
  const thumbnailSize = useIsNarrowScreen() ? 88 : 144;

  return (
    <Panel label="Home planner" onPress={() => router.push('/planner')}>
      <Row>
        <Stack flex gap="xs">
          <Text variant="label">Your home</Text>
          <Text variant="heading" style={{ marginTop: SPACING.xs }}>
            Home planner
          </Text>
          <Text variant="note">Where the bed and desk go, for everyone at home.</Text>
          <Row gap="xs" style={{ marginTop: SPACING.sm }}>
            <Text variant="strong" color="fire">
              {newestPlan ? 'Your homes' : 'Start a plan'}
            </Text>
            <Icon icon={ArrowRightIcon} color="fire" size={17} />
          </Row>
        </Stack>
        {!isLargeText && <PlanThumbnail plan={newestPlan?.data} size={thumbnailSize} />}
      </Row>
    </Panel>
  );
}
