import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { formatViewBox, type Size, type Viewport } from '../../../ui/floor-plan/viewport';

type Props = { viewport: Viewport; size: Size; children: ReactNode };

/** A surface in plan coordinates. A change repaints only the layer that it is in. */
export function EditorLayer({ viewport, size, children }: Props) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height} viewBox={formatViewBox(viewport, size)}>
        {children}
      </Svg>
    </View>
  );
}
