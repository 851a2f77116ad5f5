import { useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, useWindowDimensions } from 'react-native';

import { HAS_NATIVE_DRIVER } from './use-entrance';
import { useReducedMotion } from './use-reduced-motion';

const DISMISS_DISTANCE = 80;
const EXIT_MS = 200;

/** Moves a sheet with a downward drag, and slides it out of the window before calling `onClose`. */
export function useSheetDismissal(onClose: () => void, asksBeforeClosing = false) {
  const [offset] = useState(() => new Animated.Value(0));
  const { height } = useWindowDimensions();
  const shouldSlideOut = !useReducedMotion() && !asksBeforeClosing;

  return useMemo(() => {
    function resetOffset() {
      Animated.spring(offset, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    }

    function dismissSheet() {
      if (!shouldSlideOut) {
        resetOffset();
        onClose();
        return;
      }
      Animated.timing(offset, {
        toValue: height,
        duration: EXIT_MS,
        easing: Easing.in(Easing.quad),
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start(({ finished }) => finished && onClose());
    }

    const { panHandlers } = PanResponder.create({
      // Modal claims unhandled touches at their start, after which no child is offered the move.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy }) =>
        dy > DISMISS_DISTANCE ? dismissSheet() : resetOffset(),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetOffset,
    });
    return { offset, panHandlers, dismissSheet };
  }, [offset, height, shouldSlideOut, onClose]);
}
