import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

type Outlet = (content: ReactNode) => void;

/** One for each open overlay, in the order of opening. */
let outlets: Outlet[] = [];
const removalListeners = new Set<() => void>();

function subscribeToRemovals(listener: () => void) {
  removalListeners.add(listener);
  return () => void removalListeners.delete(listener);
}

export function OverlayOutlet() {
  const [content, setContent] = useState<ReactNode>();

  useEffect(() => {
    outlets = [...outlets, setContent];
    return () => {
      outlets = outlets.filter((outlet) => outlet !== setContent);
      removalListeners.forEach((listener) => listener());
    };
  }, []);

  return content;
}

/**
 * Renders `children` inside the overlay that is topmost on mount, or in place if there is none.
 * iOS presents a modal over another only if it is nested in it, so an overlay that can open at any
 * moment needs this.
 */
export function OverlayPortal({ children }: { children: ReactNode }) {
  const [target] = useState(() => outlets.at(-1));
  const setOutletContent = useSyncExternalStore(subscribeToRemovals, () =>
    outlets.find((outlet) => outlet === target),
  );

  useEffect(() => {
    setOutletContent?.(children);
    return () => setOutletContent?.(null);
  }, [setOutletContent, children]);

  return setOutletContent ? null : children;
}
