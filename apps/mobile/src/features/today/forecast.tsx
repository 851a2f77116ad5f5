import { explainForecast } from '@fsf/lore/daily-reasons';
import { describeDayRating } from '@fsf/lore/day-reasons';
import { getBirthPillars, type DayFacts } from '@fsf/metaphysics';

import type { DailyReadingState } from '../../data/daily-reading';
import { useSeeker } from '../../data/seeker';
import { Notice } from '../../ui/notice';
import { Reading } from '../../ui/reading';
import { Skeleton } from '../../ui/skeleton';
import { ConsentInvitation } from './consent-invitation';

type Props = { day: DayFacts; state: DailyReadingState; onRetry: () => void };

export function Forecast({ day, state, onRetry }: Props) {
  const why = explainForecast(day, getBirthPillars(useSeeker().profile).day.stem);
  if (state.status === 'done') return <Reading why={why}>{state.reading.forecast}</Reading>;
  if (state.status === 'loading') return <Skeleton lineCount={4} label="Writing your reading" />;

  const notices = {
    offline: (
      <Notice
        kind="offline"
        title="Reading needs a connection"
        text="It will arrive when you are back online."
      />
    ),
    failed: <Notice kind="failed" title="Today’s reading didn’t arrive" onRetry={onRetry} />,
    limitReached: (
      <Notice text="Today’s reading has been rewritten several times. A new one comes tomorrow." />
    ),
    wrongClock: (
      <Notice
        kind="failed"
        title="This device’s date looks wrong"
        text="Set its date and time automatically, then try again."
        onRetry={onRetry}
      />
    ),
    needsConsent: <ConsentInvitation onGranted={onRetry} />,
  };
  return (
    <>
      <Reading why={why}>{describeDayRating(day.dayRating).text}</Reading>
      {notices[state.status]}
    </>
  );
}
