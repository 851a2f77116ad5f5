import { act } from 'expo-router/testing-library';

import type { Compass, Heading } from '../src/device/device';

export function createTestCompass() {
  const listeners = new Set<(heading: Heading) => void>();
  const compass: Compass = {
    async watchHeading(onHeading) {
      listeners.add(onHeading);
      return { status: 'active', remove: () => listeners.delete(onHeading) };
    },
  };
  const emitHeading = (degrees: number) =>
    act(() => listeners.forEach((listener) => listener({ degrees, needsCalibration: false })));
  return { compass, listeners, emitHeading };
}
