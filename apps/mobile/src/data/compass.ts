import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Device, Heading } from '../device/device';
import { useServices } from '../services';

// Android reports no error on a device without a magnetometer; it only never sends a heading.
const FIRST_HEADING_TIMEOUT_MS = 5000;

type CompassState =
  | { status: 'unsupported' | 'idle' | 'starting' | 'failed' }
  | ({ status: 'denied' } & Pick<Device, 'openSettings'>)
  | ({ status: 'active' } & Heading);

/** The live magnetic heading. The sensor runs while `enabled` is true and the screen has focus. */
export function useCompassHeading(enabled: boolean): CompassState {
  const { compass, openSettings } = useServices().device;
  const [state, setState] = useState<CompassState>({ status: 'starting' });

  useFocusEffect(
    useCallback(() => {
      if (!compass || !enabled) return;
      let isStopped = false;
      let stopWatching = () => {};
      const updateState = (next: CompassState) => {
        if (!isStopped) setState(next);
      };
      const reportFailure = () => updateState({ status: 'failed' });

      compass
        .watchHeading((heading) => updateState({ status: 'active', ...heading }), reportFailure)
        .then((subscription) => {
          if (subscription.status === 'denied') return updateState(subscription);
          if (isStopped) return subscription.remove();
          const timer = setTimeout(
            () => setState((last) => (last.status === 'starting' ? { status: 'failed' } : last)),
            FIRST_HEADING_TIMEOUT_MS,
          );
          stopWatching = () => {
            clearTimeout(timer);
            subscription.remove();
          };
        }, reportFailure);

      return () => {
        isStopped = true;
        stopWatching();
        setState({ status: 'starting' });
      };
    }, [compass, enabled]),
  );

  if (!compass) return { status: 'unsupported' };
  if (!enabled) return { status: 'idle' };
  return state.status === 'denied' ? { ...state, openSettings } : state;
}
