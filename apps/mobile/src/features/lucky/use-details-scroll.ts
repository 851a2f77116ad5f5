import { useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';

/** The status and navigation bars, plus the heading and first lines of the day's details. */
const RESERVED_HEIGHT = 240;

/** On a short screen the day's details start below the fold, so selecting a day scrolls to them. */
export function useDetailsScroll(scrollRef: RefObject<ScrollView | null>) {
  const { height } = useWindowDimensions();
  const detailsTop = useRef(0);

  return {
    measureDetails: (event: LayoutChangeEvent) => {
      detailsTop.current = event.nativeEvent.layout.y;
    },
    scrollToDetails: () => {
      const y = detailsTop.current + RESERVED_HEIGHT - height;
      if (y > 0) scrollRef.current?.scrollTo({ y });
    },
  };
}
