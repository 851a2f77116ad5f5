import { PROFILE_ID } from '@fsf/contract/records';
import { addMonths } from '@fsf/metaphysics';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useToday } from '../../data/today';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { FormField } from '../../ui/form-field';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { TermButton } from '../../ui/term-button';
import { SPACING } from '../../ui/theme';
import { ConditionFields } from './condition-fields';
import { RangeFields } from './range-fields';
import { SavedDateList } from './saved-date-list';
import {
  createRangeFormSchema,
  dateSchema,
  toRouteParams,
  type SearchConditions,
} from './search-params';

const TABS = [
  { value: 'search', label: 'Search' },
  { value: 'check', label: 'Check my date' },
  { value: 'saved', label: 'Kept' },
] as const;

export function FindDateScreen() {
  const today = useToday();
  const { date: linkedDate } = useLocalSearchParams<{ date?: string }>();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(linkedDate ? 'check' : 'search');
  const [conditions, setConditions] = useState<SearchConditions>({
    activity: 'wedding',
    personIds: [PROFILE_ID],
    weekdays: [],
    avoidGhostMonth: false,
    homeId: '',
  });
  const rangeForm = useForm({
    resolver: zodResolver(createRangeFormSchema(today)),
    defaultValues: { from: today, to: addMonths(today, 6) },
  });
  const dateForm = useForm({
    resolver: zodResolver(dateSchema),
    defaultValues: { date: linkedDate ?? today },
  });

  const submitRange = rangeForm.handleSubmit((range) =>
    router.push({
      pathname: '/find-date/results',
      params: toRouteParams({ ...conditions, ...range }),
    }),
  );
  const submitDate = dateForm.handleSubmit(({ date }) =>
    router.push({ pathname: '/find-date/day', params: toRouteParams({ ...conditions, date }) }),
  );
  const footers = {
    search: <Button label="Find dates" onPress={() => void submitRange()} />,
    check: <Button label="Check this date" onPress={() => void submitDate()} />,
    saved: undefined,
  };

  return (
    <Screen
      header={
        <Stack style={{ paddingBottom: SPACING.sm }}>
          <NavBar title="Find a date" fallbackHref="/tools" right={<TermButton term="almanac" />} />
          <Segmented label="View" options={TABS} value={tab} onChange={setTab} />
        </Stack>
      }
      footer={footers[tab]}
      isScrollable={tab !== 'saved'}
    >
      {tab === 'saved' ? (
        <SavedDateList today={today} onSearch={() => setTab('search')} />
      ) : (
        <ConditionFields conditions={conditions} onChange={setConditions}>
          {tab === 'search' ? (
            <RangeFields control={rangeForm.control} />
          ) : (
            <FormField control={dateForm.control} name="date">
              {(field) => <DateField label="Date" {...field} />}
            </FormField>
          )}
        </ConditionFields>
      )}
    </Screen>
  );
}
