import { createYearLayer } from '@fsf/lore/home/layers';
import { isIndoorRoom } from '@fsf/metaphysics/home';
import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';

import { useSeeker } from '../../../data/seeker';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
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

/** Holds the plan still while another screen covers this one, so that edits there solve nothing here. */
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
  const { scene, targets, control, dock, dockFooter } = {
    bed: usePlacementTab('bed', tab === 'bed', () => setTab(hasDesk ? 'desk' : 'tasks')),
    desk: usePlacementTab('desk', tab === 'desk', () => setTab('tasks')),
    layers: useLayersTab(),
    tasks: useTasksTab(),
  }[tab];
  const layer = { ...createYearLayer(chart.kua, analysis.chineseYear), wedges: [] };

  return (
    <Screen
      isScrollable={false}
      header={<PlanNavBar />}
      dockFooter={dockFooter}
      dock={
        <>
          <SaveFailureNotice />
          <ProblemNotice />
          {dock}
        </>
      }
    >
      <Segmented label="Advice" options={TABS} value={tab} onChange={setTab} />
      <PlanMap
        scene={{ plan, grid: analysis.orientation.grid, layer, ...scene }}
        targets={targets}
        control={control}
      />
    </Screen>
  );
});
