import { createYearLayer } from '@fsf/lore/home/star-layers';
import { isIndoorRoom } from '@fsf/metaphysics/home';
import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSeeker } from '../../../data/seeker';
import { useDisplay } from '../../../ui/display';
import { Panel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useLargeText } from '../../../ui/use-large-text';
import { HomePlanContext, useHomePlan } from '../home-plan';
import { SaveFailureNotice } from '../save-failure-notice';
import { EmptyPlanScreen } from './empty-plan-screen';
import { PlanMap } from './plan-map';
import { PlanNavBar } from './plan-nav-bar';
import { ProblemNotice } from './problem-notice';
import { useLayersTab } from './use-layers-tab';
import { usePlacementTab } from './use-placement-tab';
import { useTasksTab } from './use-tasks-tab';

const TABS = [
  { value: 'bed', label: 'Bed' },
  { value: 'desk', label: 'Desk' },
  { value: 'layers', label: 'Layers' },
  { value: 'tasks', label: 'To do' },
] as const;
type Tab = (typeof TABS)[number]['value'];

/** In a lower or a landscape window a bottom dock leaves too little of the plan. */
const MIN_DOCKED_HEIGHT = 700;

/** Keeps the last plan while unfocused, so that edits on another screen do not run the solver. */
export function PlanScreen() {
  const homePlan = useHomePlan();
  const [shownHomePlan, setShownHomePlan] = useState(homePlan);
  if (useIsFocused() && shownHomePlan !== homePlan) setShownHomePlan(homePlan);

  return (
    <HomePlanContext value={shownHomePlan}>
      {shownHomePlan.plan.rooms.some(isIndoorRoom) ? <PlanAdvice /> : <EmptyPlanScreen />}
    </HomePlanContext>
  );
}

const PlanAdvice = memo(function PlanAdvice() {
  const { chart } = useSeeker();
  const { plan, analysis } = useHomePlan();
  const [tab, setTab] = useState<Tab>('bed');
  const hasDesk = plan.furniture.some(({ kind }) => kind === 'desk');
  const { scene, targets, control, details, headline, footer } = {
    bed: usePlacementTab('bed', tab === 'bed', () => setTab(hasDesk ? 'desk' : 'tasks')),
    desk: usePlacementTab('desk', tab === 'desk', () => setTab('tasks')),
    layers: useLayersTab(),
    tasks: useTasksTab(tab === 'tasks'),
  }[tab];
  const layer = createYearLayer(chart.kua, analysis.chineseYear);
  const { width, height } = useWindowDimensions();
  const isShortScreen = height < Math.max(MIN_DOCKED_HEIGHT, width);
  const { hasSideDock } = useDisplay();
  // The to-do list keeps its dock on a short screen, because its rows point at the plan.
  const isDocked = !useLargeText() && (hasSideDock || !isShortScreen || tab === 'tasks');
  const captionedFooter = footer && (
    <>
      {headline ? (
        <Text variant="strong" align="center">
          {headline}
        </Text>
      ) : null}
      {footer}
    </>
  );
  const content = (
    <>
      <SaveFailureNotice />
      <ProblemNotice />
      {details}
    </>
  );

  return (
    <Screen
      header={<PlanNavBar />}
      isScrollable={!isDocked}
      {...(isDocked ? { dock: content, dockFooter: footer } : { footer: captionedFooter })}
    >
      <Segmented label="Advice" options={TABS} value={tab} onChange={setTab} />
      <PlanMap
        scene={{ plan, grid: analysis.orientation.grid, layer, ...scene }}
        targets={targets}
        control={control}
        isDocked={isDocked}
      />
      {!isDocked && <Panel style={{ gap: SPACING.sm }}>{content}</Panel>}
    </Screen>
  );
});
