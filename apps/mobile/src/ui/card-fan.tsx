import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = {
  left: ReactNode;
  right: ReactNode;
  /** The distance from the center to the center of each side card. */
  offset: number;
  children: ReactNode;
};

/** A card in front of two decorative ones that lean away from it. */
export function CardFan({ left, right, offset, children }: Props) {
  return (
    <View style={styles.fan}>
      <View
        aria-hidden
        style={[styles.side, { transform: [{ translateX: -offset }, { rotate: '-9deg' }] }]}
      >
        {left}
      </View>
      <View
        aria-hidden
        style={[styles.side, { transform: [{ translateX: offset }, { rotate: '9deg' }] }]}
      >
        {right}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  side: { position: 'absolute', bottom: '6%' },
});
