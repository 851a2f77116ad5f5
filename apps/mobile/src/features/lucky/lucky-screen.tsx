import { DEFAULT_LUCKY_SETTINGS, LUCKY_SETTINGS_ID } from '@fsf/contract/records';
import { isAlmanacDate } from '@fsf/metaphysics';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useRecord } from '../../data/records';
import { useToday } from '../../data/today';
import { IconButton } from '../../ui/icon-button';
import { SearchIcon } from '../../ui/icons';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { LotteryPicks } from './lottery-picks';
import { LuckyCalendar } from './lucky-calendar';
import { LuckyNumbers } from './lucky-numbers';

const TABS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'numbers', label: 'Numbers' },
] as const;

export function LuckyScreen() {
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const { date } = useLocalSearchParams<{ date?: string }>();
  const settings = useRecord('luckySettings', LUCKY_SETTINGS_ID);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('calendar');
  // Until a day is chosen, the selection follows today across midnight.
  const [chosenDate, setChosenDate] = useState(date && isAlmanacDate(date) ? date : undefined);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <NavBar
          title="Lucky days"
          fallbackHref="/tools"
          right={
            <IconButton
              icon={SearchIcon}
              label="Find a date"
              onPress={() => router.push('/find-date')}
            />
          }
        />
      }
    >
      <Segmented label="View" options={TABS} value={tab} onChange={setTab} />
      {tab === 'calendar' ? (
        <LuckyCalendar
          today={today}
          selectedDate={chosenDate ?? today}
          onSelect={setChosenDate}
          scrollRef={scrollRef}
        />
      ) : (
        <>
          <LuckyNumbers today={today} />
          <LotteryPicks today={today} settings={settings ?? DEFAULT_LUCKY_SETTINGS} />
        </>
      )}
    </Screen>
  );
}
