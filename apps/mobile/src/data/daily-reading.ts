import type { DailyReading } from '@fsf/contract/readings';
import { getDailyReadingId } from '@fsf/contract/records';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { hasErrorCode } from './api-error';
import { useRequestReading } from './readings';
import { useRecord } from './records';
import { useSeeker } from './seeker';

export const DAILY_REQUEST_QUERY_KEY = ['dailyReading'] as const;

export type DailyReadingState =
  | { status: 'done'; reading: DailyReading }
  | { status: 'loading' | 'offline' | 'needsConsent' | 'limitReached' | 'wrongClock' | 'failed' };

function getPendingState(error: Error | null): DailyReadingState {
  if (!error) return { status: 'loading' };
  if (hasErrorCode(error, 'unreachable')) return { status: 'offline' };
  if (hasErrorCode(error, 'ai_consent_required')) return { status: 'needsConsent' };
  if (hasErrorCode(error, 'invalid_local_date')) return { status: 'wrongClock' };
  return { status: hasErrorCode(error, 'limit_reached') ? 'limitReached' : 'failed' };
}

/**
 * The stored reading for `date` and the current chart. A missing one is requested only while the
 * calling screen has focus, so that deleting it in History does not bring it straight back.
 */
export function useDailyReading(date: string) {
  const { birthDate, gender } = useSeeker().profile;
  const navigation = useNavigation();
  const requestReading = useRequestReading();
  const reading = useRecord('dailyReading', getDailyReadingId(date));
  const isCurrent = reading?.birthDate === birthDate && reading.gender === gender;

  const { error, isFetching, refetch } = useQuery({
    queryKey: [...DAILY_REQUEST_QUERY_KEY, date, birthDate, gender],
    queryFn: () => requestReading({ kind: 'daily', inputs: {} }),
    enabled: () => !isCurrent && navigation.isFocused(),
  });
  const shouldRequest = !isCurrent && !hasErrorCode(error, 'ai_consent_required', 'limit_reached');
  useFocusEffect(
    useCallback(() => {
      if (shouldRequest) void refetch({ cancelRefetch: false });
    }, [shouldRequest, refetch]),
  );

  const state: DailyReadingState = isCurrent
    ? { status: 'done', reading }
    : getPendingState(isFetching ? null : error);
  return { state, refetch };
}
