import { useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

/** An overlay, as the overlay below it draws it. */
interface OverlayLayer {
  element: ReactNode;
  closeTopmost: () => void;
}

type SetUpperLayer = (layer: OverlayLayer | undefined) => void;

/** One for each open overlay, in the order of opening. */
let stack: SetUpperLayer[] = [];
const removalListeners = new Set<() => void>();

function subscribeToRemovals(listener: () => void) {
  removalListeners.add(listener);
  return () => void removalListeners.delete(listener);
}

/**
 * Adds the calling overlay to the stack. `upperLayer` is the overlay that covers it. `renderInParent`
 * passes a layer to the overlay that it covers, and is undefined if there is none.
 */
export function useOverlayStack() {
  const [upperLayer, setUpperLayer] = useState<OverlayLayer>();
  const [lowerEntries] = useState(() => stack);
  const renderInParent = useSyncExternalStore(subscribeToRemovals, () =>
    lowerEntries.filter((entry) => stack.includes(entry)).at(-1),
  );

  useLayoutEffect(() => {
    stack = [...stack, setUpperLayer];
    return () => {
      stack = stack.filter((entry) => entry !== setUpperLayer);
      removalListeners.forEach((listener) => listener());
    };
  }, []);

  return { upperLayer, renderInParent };
}
