import { Platform, type ScrollViewProps } from 'react-native';

/** How a screen's virtualized list behaves while the keyboard is open. */
export const LIST_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // react-native-web would also blur the input on a programmatic scroll.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  // The keyboard shrinks the list, and Android dismisses the open sheet of a row that gets clipped.
  removeClippedSubviews: false,
} satisfies ScrollViewProps;
