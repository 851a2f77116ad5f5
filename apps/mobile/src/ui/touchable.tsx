import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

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
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
