import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatLunarDate, formatWeekdayAndDay } from '@fsf/lore/dates';
import { getDayFacts } from '@fsf/metaphysics';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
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
  const refresh = useMutation({
    mutationFn: () => Promise.allSettled([sync.synchronize(), refetch()]),
  });

  const day = getDayFacts(chart, today);
  const reading = state.status === 'done' ? state.reading : undefined;

  return (
    <Screen
      background={<DayHorizon key={today} day={day} />}
      isRefreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      header={
        <Row gap="none" style={styles.header}>
          <Stack flex>
            <Text variant="label">{formatWeekdayAndDay(today)}</Text>
            <Text
              variant="note"
              size={13}
            >{`Lunar ${formatLunarDate(day.almanac.lunar).toLowerCase()}`}</Text>
          </Stack>
          {/* react-native-web has no pull to refresh. */}
          {Platform.OS === 'web' && (
            <IconButton
              icon={RefreshCwIcon}
              label="Refresh"
              isDisabled={refresh.isPending}
              onPress={refresh.mutate}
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
      <DayHeading
        day={day}
        headline={reading?.headline ?? OFFICER_LORE[day.almanac.officer].headline}
      />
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
