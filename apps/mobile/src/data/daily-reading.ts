import type { DailyReading } from '@fsf/contract/readings';
import { getDailyReadingId } from '@fsf/contract/records';
import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from './api-error';
import { useRequestReading } from './readings';
import { useRecord } from './records';
import { useSeeker } from './seeker';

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

/** The stored reading for `date` and the current chart. It is requested only if there is none. */
export function useDailyReading(date: string) {
  const { birthDate, gender } = useSeeker().profile;
  const requestReading = useRequestReading();
  const reading = useRecord('dailyReading', getDailyReadingId(date));
  const isCurrent = reading?.birthDate === birthDate && reading.gender === gender;

  const request = useQuery({
    queryKey: ['dailyReading', date, birthDate, gender],
    queryFn: () => requestReading({ kind: 'daily', inputs: {} }),
    enabled: !isCurrent,
  });

  const state: DailyReadingState = isCurrent
    ? { status: 'done', reading }
    : getPendingState(request.isFetching ? null : request.error);
  return { state, refetch: request.refetch };
}
