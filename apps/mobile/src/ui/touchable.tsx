import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

/** react-native-web lets Space press only buttons. Checkboxes, radios and tabs need it too. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' || event.currentTarget.role === 'button') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

const KEYBOARD_PROPS = Platform.select({ web: { onKeyDown: pressOnSpace } });

type Props = Omit<PressableProps, 'style'> & {
  /** The accessible name. Without it, the text inside is read. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button with pressed and disabled states. */
export function Touchable({ label, style, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...KEYBOARD_PROPS}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        // A busy control's label says what is happening, so it keeps its contrast.
        pressableProps.disabled && !pressableProps['aria-busy'] && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
