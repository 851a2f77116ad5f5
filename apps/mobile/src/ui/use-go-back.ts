import { useRouter, type Href } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a link opened the screen directly. */
export function useGoBack(fallbackHref: Href = '/') {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
