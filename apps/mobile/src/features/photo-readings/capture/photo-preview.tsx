import { Image } from 'expo-image';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { PickedPhoto } from '../../../device/photos';
import { RADII, SEAL_COLORS } from '../../../ui/theme';
import { useLoopProgress } from '../../../ui/use-loop-progress';
import { useReducedMotion } from '../../../ui/use-reduced-motion';

const SWEEP_DURATION_MS = 3200;

type Props = { photo: PickedPhoto; maxHeight: number; isBeingRead?: boolean };

export function PhotoPreview({ photo: { uri, aspectRatio }, maxHeight, isBeingRead }: Props) {
  const isReducedMotion = useReducedMotion();
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[styles.frame, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Image
        source={{ uri }}
        cachePolicy="none"
        accessibilityLabel="The photo that you chose"
        style={StyleSheet.absoluteFill}
      />
      {isBeingRead && !isReducedMotion && <ScanLine distance={height} />}
    </View>
  );
}

function ScanLine({ distance }: { distance: number }) {
  const progress = useLoopProgress(SWEEP_DURATION_MS);

  const translateY = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0, distance, 0],
  });
  return <Animated.View style={[styles.scanLine, { transform: [{ translateY }] }]} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', borderRadius: RADII.panel, overflow: 'hidden' },
  scanLine: {
    height: 2,
    backgroundColor: SEAL_COLORS.paper,
    boxShadow: `0 0 18px 6px ${SEAL_COLORS.paper}99`,
  },
});
