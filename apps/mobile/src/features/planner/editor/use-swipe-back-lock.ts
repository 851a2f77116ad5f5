import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** iOS's swipe to go back would take over a drag to the right, in this stack or in its parent. */
export function useSwipeBackLock() {
  const navigation = useNavigation();

  useEffect(() => {
    const parent = navigation.getParent();
    navigation.setOptions({ gestureEnabled: false });
    parent?.setOptions({ gestureEnabled: false });
    return () => parent?.setOptions({ gestureEnabled: undefined });
  }, [navigation]);
}
