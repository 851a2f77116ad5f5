import type { Crystal } from '@fsf/lore/crystals';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { mixColors } from '../../ui/mix-colors';
import { CrystalPattern } from './crystal-pattern';
import { CRYSTAL_SHAPES } from './crystal-shapes';

export function CrystalArt({ crystal, size }: { crystal: Crystal; size: number }) {
  const id = useId();
  const { shape, light, dark } = crystal.look;
  const { outline, highlight, shadow, edges } = CRYSTAL_SHAPES[shape];

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Defs>
          <LinearGradient id={`${id}body`} x1={0.15} y1={0} x2={0.85} y2={1}>
            <Stop offset={0} stopColor={light} />
            <Stop offset={1} stopColor={dark} />
          </LinearGradient>
          <ClipPath id={`${id}outline`}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        <Ellipse cx={51} cy={89} rx={30} ry={4} fill="black" fillOpacity={0.1} />
        <Path d={outline} fill={`url(#${id}body)`} />
        <G clipPath={`url(#${id}outline)`}>
          <CrystalPattern crystal={crystal} />
          <Path d={shadow} fill="black" fillOpacity={0.16} />
          <Path d={highlight} fill="white" fillOpacity={0.42} />
          {edges ? <Path d={edges} stroke="white" strokeOpacity={0.55} strokeWidth={0.7} /> : null}
        </G>
        <Path d={outline} stroke={mixColors(dark, light, 0.25)} strokeWidth={0.9} />
      </Svg>
    </View>
  );
}
