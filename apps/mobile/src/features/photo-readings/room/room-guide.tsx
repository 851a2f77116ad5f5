import { Circle, Path } from 'react-native-svg';

import { ArmchairIcon, CompassIcon, SunIcon } from '../../../ui/icons';
import { useTheme } from '../../../ui/theme';
import { CaptureGuide } from '../capture/capture-guide';

const TIPS = [
  { icon: CompassIcon, text: 'Stand near the middle, facing a wall' },
  { icon: ArmchairIcon, text: 'Floor and main furniture in the frame' },
  { icon: SunIcon, text: 'Curtains open, or the lights on' },
];

const FLOOR = 'M36 232 H284';
const RUG = 'M108 244 H212 L228 260 H92 Z';
const WINDOW_HILLS = 'M124 116 q12 -16 22 -6 q10 -22 26 -4 q10 -8 24 8';
const SOFA_BACK = 'M108 204 V172 a10 10 0 0 1 10 -10 H202 a10 10 0 0 1 10 10 V204 M160 162 V202';
const SOFA_SEAT = `M96 192 a9 9 0 0 1 18 0 V202 H206 V192 a9 9 0 0 1 18 0 V216 a6 6 0 0 1 -6 6 H102
  a6 6 0 0 1 -6 -6 Z M108 222 l-3 10 M212 222 l3 10`;
const LAMP = 'M56 112 H78 L86 140 H48 Z M67 140 V232';
const POT = 'M240 206 H268 L264 232 H244 Z';
const LEAVES = `M254 206 C244 186 247 164 255 150 C263 166 263 188 254 206
  M252 206 C240 200 233 188 233 174 C244 180 251 192 252 206
  M256 206 C258 192 266 180 278 176 C277 190 268 201 256 206`;

export function RoomGuide() {
  const { colors, getTint } = useTheme();
  const drawing = (
    <>
      <Circle cx={160} cy={100} r={40} fill={colors.card} />
      <Circle cx={173} cy={84} r={9} fill={colors.fire} stroke="none" />
      <Path d={WINDOW_HILLS} stroke={colors.wood} />
      <Path d={LEAVES} stroke={colors.wood} fill={getTint('wood', 0.25)} />
      {[FLOOR, RUG, SOFA_BACK, SOFA_SEAT, LAMP, POT].map((path) => (
        <Path key={path} d={path} fill={colors.card} />
      ))}
    </>
  );
  return <CaptureGuide title="Show your room" drawing={drawing} tips={TIPS} />;
}
