import {
  PLAN_TEMPLATES,
  createTemplateLayout,
  type PlanTemplate,
} from '@fsf/metaphysics/home/editing';
import { useLocalSearchParams, useRouter } from 'expo-router';

import { Grid } from '../../../ui/grid';
import { NavBar } from '../../../ui/nav-bar';
import { Panel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { LayoutPicture } from '../layout-picture';

const TEMPLATE_NAMES: Record<PlanTemplate, string> = {
  studio: 'Studio',
  one_bedroom: 'One bedroom',
  two_bedroom: 'Two bedrooms',
  three_bedroom: 'Three bedrooms',
  l_shaped: 'L-shaped',
  empty: 'Draw my own',
};

export function TemplateScreen() {
  const router = useRouter();
  const { homeId } = useLocalSearchParams<{ homeId?: string }>();

  return (
    <Screen header={<NavBar title="Home planner" fallbackHref="/tools" />}>
      <Stack gap="xs">
        <Text variant="label">Step 1 of 3</Text>
        <Text variant="heading">Which is closest to your home?</Text>
        <Text color="secondary">You can move every wall and door afterwards.</Text>
      </Stack>
      <Grid columnCount={2} gap="md">
        {PLAN_TEMPLATES.map((template) => (
          <Panel
            key={template}
            style={{ flexGrow: 1, paddingHorizontal: SPACING.sm }}
            onPress={() =>
              router.push({ pathname: '/planner/new/[template]', params: { template, homeId } })
            }
          >
            <Stack gap="sm" align="center">
              <LayoutPicture layout={createTemplateLayout(template)} size={116} />
              <Text variant="strong" align="center">
                {TEMPLATE_NAMES[template]}
              </Text>
            </Stack>
          </Panel>
        ))}
      </Grid>
    </Screen>
  );
}
