import { explainDateVerdict } from '@fsf/lore/date-search';
import { formatDay, formatFullDay } from '@fsf/lore/dates';
import { NO_CHANGEOVER_DAY_TEXT } from '@fsf/lore/home/changeover';
import { createYearLayer } from '@fsf/lore/home/star-layers';
import { isIndoorRoom } from '@fsf/metaphysics/home';
import { planChangeover } from '@fsf/metaphysics/home/advice';
import { useRouter } from 'expo-router';

import { useSeeker } from '../../data/seeker';
import { useToday } from '../../data/today';
import { Button } from '../../ui/button';
import { CalendarIcon } from '../../ui/icons';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { WhyLink } from '../../ui/why-link';
import { EmptyPlanScreen } from './advice/empty-plan-screen';
import { PlanMap } from './advice/plan-map';
import { AfflictedRoomList, CureMoveList } from './changeover-lists';
import { useHomePlan } from './home-plan';

export function ChangeoverScreen() {
  const router = useRouter();
  const today = useToday();
  const { chart } = useSeeker();
  const { homeId, home, plan, analysis, residents } = useHomePlan();

  if (!plan.rooms.some(isIndoorRoom)) return <EmptyPlanScreen />;
  const { chineseYear, deadline, moves, afflictedRooms, day } = planChangeover(
    analysis,
    today,
    residents,
  );

  return (
    <Screen header={<NavBar title="New-year changeover" fallbackHref={`/planner/${homeId}`} />}>
      <Stack gap="xs">
        <Text variant="label">{home.name}</Text>
        <Text variant="reading">
          The stars change places on {formatDay(deadline)}. A few things move with them.
        </Text>
      </Stack>
      <Panel>
        <Row justify="space-between">
          <Text variant="label">A day that suits the household</Text>
          {day && <WhyLink explanation={explainDateVerdict(day, residents)} />}
        </Row>
        {day ? (
          <Stack gap="sm">
            <Text variant="heading">{formatFullDay(day.date)}</Text>
            <Button
              label="See its hours, and keep it"
              variant="outline"
              icon={CalendarIcon}
              onPress={() =>
                router.push({
                  pathname: '/find-date/day',
                  params: {
                    date: day.date,
                    activity: day.activity,
                    personIds: plan.residentIds.join(),
                    hasDeadline: 'true',
                  },
                })
              }
            />
          </Stack>
        ) : (
          <Text>{NO_CHANGEOVER_DAY_TEXT}</Text>
        )}
      </Panel>

      <PlanMap
        scene={{
          plan,
          grid: analysis.orientation.grid,
          layer: createYearLayer(chart.kua, chineseYear),
        }}
      />

      <CureMoveList moves={moves} chineseYear={chineseYear} />
      {afflictedRooms.length > 0 && (
        <AfflictedRoomList rooms={afflictedRooms} chineseYear={chineseYear} />
      )}
    </Screen>
  );
}
