import { useDisplay } from './display';

export function useIsNarrowScreen(): boolean {
  return useDisplay().sizeClass === 'narrow';
}
