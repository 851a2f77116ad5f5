import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

import { HAS_NATIVE_DRIVER } from './use-entrance';

const DISMISS_DISTANCE = 80;

/** Follows a downward drag. It always springs back, since `onDismiss` may ask before closing. */
export function useDragToDismiss(onDismiss: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    function resetOffset() {
      Animated.spring(dragOffset, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    }
    return PanResponder.create({
      // Modal claims unhandled touches at their start, after which no child is offered the move.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy }) => {
        resetOffset();
        if (dy > DISMISS_DISTANCE) onDismiss();
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetOffset,
    });
  }, [dragOffset, onDismiss]);

  return { dragOffset, panHandlers };
}
