import { requestForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';

import type { Compass } from '../device';

// expo-location grades accuracy from 0 to 3. Below 2, iOS's uncertainty exceeds 35 degrees.
const MIN_CALIBRATED_ACCURACY = 2;

export const compass: Compass = {
  async watchHeading(onHeading, onError) {
    // expo-location requires location permission for headings, even magnetic ones.
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };

    const subscription = await watchHeadingAsync(({ magHeading, accuracy }) => {
      // Core Location reports an invalid heading as a negative value.
      if (magHeading < 0) return;
      onHeading({
        degrees: magHeading % 360,
        needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
      });
    }, onError);
    return { status: 'active', remove: () => subscription.remove() };
  },
};
