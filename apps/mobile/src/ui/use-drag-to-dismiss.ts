import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

import { HAS_NATIVE_DRIVER } from './use-entrance';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

/** Follows a downward drag, then calls `onDismiss` or springs back. */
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
      onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy }) =>
        dy > DISMISS_DISTANCE ? onDismiss() : resetOffset(),
      onPanResponderTerminate: resetOffset,
    });
  }, [dragOffset, onDismiss]);

  return { dragOffset, panHandlers };
}
