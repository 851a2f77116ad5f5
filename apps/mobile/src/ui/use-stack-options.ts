import { useReducedMotion } from './use-reduced-motion';

/** The `screenOptions` of every stack. Screens draw their own headers. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' } as const;
}
