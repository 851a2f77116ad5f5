import Svg, { Path, Rect } from 'react-native-svg';

import type { IconProps } from './icon';

export function OracleIcon({ size, color, strokeWidth }: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    >
      <Rect x={5} y={2} width={14} height={20} rx={2.5} />
      <Path d="M9 8.5h6M9 12h1.7M13.3 12H15M9 15.5h6" />
    </Svg>
  );
}
