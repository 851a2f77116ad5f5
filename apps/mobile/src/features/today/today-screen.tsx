import { formatLunarDate, formatWeekdayAndDay } from '@fsf/lore/dates';
import { getDayHeadline } from '@fsf/lore/day-reasons';
import { getDayFacts } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useClient } from '../../data/client-context';
import { useDailyReading } from '../../data/daily-reading';
import { useSeeker } from '../../data/seeker';
import { useToday } from '../../data/today';
import { IconButton } from '../../ui/icon-button';
import { RefreshCwIcon, SettingsIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { usePageTitle } from '../../ui/use-page-title';
import { AuraPanel } from './aura-panel';
import { CardTile } from './card-tile';
import { DailyTip } from './daily-tip';
import { DayHeading } from './day-heading';
import { DayHorizon } from './day-horizon';
import { DayLinks } from './day-links';
import { Forecast } from './forecast';
import { ReadingActions } from './reading-actions';
import { SyncProgress } from './sync-progress';

export function TodayScreen() {
  const { sync } = useClient();
  const { chart } = useSeeker();
  const today = useToday();
  const router = useRouter();
  const { state, refetch } = useDailyReading(today);
  const [isRefreshing, setIsRefreshing] = useState(false);
  usePageTitle('Today');

  const day = getDayFacts(chart, today);
  const reading = state.status === 'done' ? state.reading : undefined;

  // RefreshControl cancels its spinner unless the state changes in the same tick as the pull.
  function refreshToday() {
    setIsRefreshing(true);
    void Promise.allSettled([sync.synchronize(), refetch()]).then(() => setIsRefreshing(false));
  }

  return (
    <Screen
      background={<DayHorizon key={today} day={day} />}
      isRefreshing={isRefreshing}
      onRefresh={refreshToday}
      header={
        <Row gap="none" style={styles.header}>
          <Stack flex>
            <Text variant="label" maxFontSizeMultiplier={1.35}>
              {formatWeekdayAndDay(today)}
            </Text>
            <Text
              variant="note"
              size={13}
              maxFontSizeMultiplier={1.35}
            >{`Lunar ${formatLunarDate(day.almanac.lunar).toLowerCase()}`}</Text>
          </Stack>
          {/* react-native-web has no pull to refresh. */}
          {Platform.OS === 'web' && (
            <IconButton
              icon={RefreshCwIcon}
              label="Refresh"
              isDisabled={isRefreshing}
              onPress={refreshToday}
            />
          )}
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        </Row>
      }
    >
      <DayHeading day={day} headline={reading?.headline ?? getDayHeadline(day)} />
      <Forecast day={day} state={state} onRetry={() => void refetch()} />
      <SyncProgress />
      <AuraPanel day={day} chart={chart} />
      <CardTile />
      {reading && <DailyTip reading={reading} />}
      <DayLinks day={day} />
      {reading && <ReadingActions reading={reading} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.md, marginVertical: SPACING.xs },
});
