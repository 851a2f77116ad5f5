import { Path } from 'react-native-svg';

import { CameraIcon, HandIcon, SunIcon } from '../../../ui/icons';
import { useTheme } from '../../../ui/theme';
import { CaptureGuide } from '../capture/capture-guide';

const TIPS = [
  { icon: HandIcon, text: 'Open hand, held flat, fingers apart' },
  { icon: SunIcon, text: 'Good light, from one side if you can' },
  { icon: CameraIcon, text: 'Wrist to fingertips in the frame' },
];

const HAND_OUTLINE = `M139 284 C141 270 140 259 133 251 C116 238 104 222 95 205 C89 194 80 184 73 175
  C65 164 77 153 89 161 C100 168 107 179 116 184 C122 186 124 176 123 162 C123 152 122 144 120 134
  L110 66 C108 51 127 48 130 63 L143 122 C144 127 149 127 149 121 L150 41 C150 26 171 26 171 41
  L174 120 C174 126 179 126 180 121 L191 56 C193 42 212 45 210 59 L203 129 C202 135 207 137 209 132
  L227 92 C232 80 248 86 244 98 L226 150 C223 162 224 180 221 200 C219 222 211 240 204 252
  C200 260 200 272 202 284`;
const FINGER_JOINTS = `M119 85 l10 -2 M123 109 l12 -2 M155 65 h12 M155 94 h13 M192 78 l11 2 M188 102 l12 2
  M224 109 l10 4 M217 126 l11 4 M92 184 l8 -8 M149 260 q21 5 42 0`;
const MAIN_LINES = `M219 168 C196 168 170 162 152 140 M126 160 C152 163 180 176 200 198
  M126 165 C154 176 168 208 158 246`;
const FATE_LINE = 'M177 240 C179 220 178 204 176 192';

export function PalmGuide() {
  const { colors } = useTheme();
  const drawing = (
    <>
      <Path d={HAND_OUTLINE} fill={colors.card} />
      <Path d={FINGER_JOINTS} stroke={colors.outline} strokeWidth={1.1} />
      <Path d={MAIN_LINES} stroke={colors.fire} strokeWidth={2.2} />
      <Path d={FATE_LINE} stroke={colors.fire} strokeDasharray="0.5 5" />
    </>
  );
  return <CaptureGuide title="Show your palm" drawing={drawing} tips={TIPS} />;
}
