import { useRouter } from 'expo-router';

import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { ChartOverview } from './chart-overview';

export function ChartScreen() {
  const router = useRouter();
  return (
    <ChartOverview
      details={useSeeker().profile}
      footer={
        <Button
          label="See your full birth chart"
          variant="outline"
          onPress={() => router.push('/four-pillars')}
        />
      }
    />
  );
}
