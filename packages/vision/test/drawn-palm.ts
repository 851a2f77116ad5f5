import type { Point } from '../src/geometry';
import { getBezierPoint, LINE_NAMES, type Corridor, type LineName } from '../src/palm/corridors';
import type { Rgb } from '../src/raster';
import { renderSvg } from './render-svg';

export const PALM_SIZE = { width: 768, height: 1024 };

export const SKIN_TONES = {
  light: [240, 200, 178],
  medium: [205, 150, 115],
  dark: [135, 88, 62],
} satisfies Record<string, Rgb>;

// prettier-ignore
const CREASES: Record<LineName, Corridor['spine']> = {
  heart: [{ x: 565, y: 545 }, { x: 490, y: 540 }, { x: 420, y: 520 }, { x: 372, y: 462 }],
  head: [{ x: 272, y: 535 }, { x: 350, y: 545 }, { x: 440, y: 585 }, { x: 505, y: 640 }],
  life: [{ x: 272, y: 552 }, { x: 385, y: 590 }, { x: 425, y: 700 }, { x: 388, y: 800 }],
  fate: [{ x: 448, y: 790 }, { x: 452, y: 710 }, { x: 445, y: 630 }, { x: 432, y: 555 }],
};

const FINGERS = [
  { x: 312, y: 470, angle: -11, length: 275, width: 70 },
  { x: 388, y: 450, angle: -2, length: 305, width: 72 },
  { x: 462, y: 462, angle: 7, length: 280, width: 68 },
  { x: 530, y: 500, angle: 19, length: 220, width: 60 },
];
const JOINT_POSITIONS = [0.1, 0.4, 0.43, 0.68];

const PALM_OUTLINE = `M276 478 Q340 452 390 448 Q480 455 562 508 Q582 660 540 780 Q512 830 516 880
  L528 1024 H300 L316 870 Q312 825 265 785 Q205 735 165 665 L98 575 Q80 535 112 522
  Q140 515 165 548 L225 612 Q268 630 270 560 Z`;

/** Skin in shadow loses more green and blue than red. */
function shadeSkin([red, green, blue]: Rgb, brightness: number): string {
  const coolBrightness = brightness < 1 ? brightness ** 1.3 : brightness;
  const channels = [red * brightness, green * coolBrightness, blue * coolBrightness];
  return `rgb(${channels.map((value) => Math.min(255, Math.round(value))).join()})`;
}

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" stroke="${color}" stroke-width="${width}" stroke-linecap="round" fill="none"/>`;
}

function drawFinger({ x, y, angle, length, width }: (typeof FINGERS)[number], skin: Rgb): string {
  const tipRadius = width * 0.43;
  const outline = `M${-width / 2} 50 L${-tipRadius} ${tipRadius - length}
    a${tipRadius} ${width / 2} 0 0 1 ${2 * tipRadius} 0 L${width / 2} 50 Z`;
  const joints = JOINT_POSITIONS.map(
    (position) => `M${-width * 0.38} ${-length * position} q${width * 0.38} -5 ${width * 0.76} 0`,
  );
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <path d="${outline}" fill="url(#finger)"/>
    ${drawStroke(joints.join(' '), shadeSkin(skin, 0.72), 2.5)}
  </g>`;
}

function drawCrease(name: LineName, skin: Rgb): string {
  const [start, ...controlPoints] = CREASES[name].map(({ x, y }) => `${x} ${y}`);
  return drawStroke(`M${start} C${controlPoints.join(' ')}`, shadeSkin(skin, 0.66), 4);
}

/** Points about a pixel apart along a drawn crease. */
export function getCreasePoints(name: LineName): Point[] {
  return Array.from({ length: 301 }, (_, index) => getBezierPoint(CREASES[name], index / 300));
}

/** A left palm. The hand models need its shading: they refuse flat fills. */
export function drawPalm({
  skin = SKIN_TONES.medium,
  lines = LINE_NAMES,
}: { skin?: Rgb; lines?: readonly LineName[] } = {}): Promise<Buffer> {
  return renderSvg(PALM_SIZE, [
    `<linearGradient id="finger">
      <stop stop-color="${shadeSkin(skin, 0.84)}"/>
      <stop offset="0.5" stop-color="${shadeSkin(skin, 1.03)}"/>
      <stop offset="1" stop-color="${shadeSkin(skin, 0.84)}"/>
    </linearGradient>`,
    '<filter id="soft" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="18"/></filter>',
    '<rect width="100%" height="100%" fill="#46586a"/>',
    ...FINGERS.map((finger) => drawFinger(finger, skin)),
    `<path d="${PALM_OUTLINE}" fill="${shadeSkin(skin, 0.96)}"/>`,
    `<g filter="url(#soft)">
      <ellipse cx="315" cy="720" rx="50" ry="70" fill="${shadeSkin(skin, 1.07)}"/>
      <ellipse cx="505" cy="700" rx="30" ry="75" fill="${shadeSkin(skin, 1.06)}"/>
      <ellipse cx="420" cy="630" rx="45" ry="55" fill="${shadeSkin(skin, 0.9)}"/>
    </g>`,
    drawStroke(
      'M325 845 q90 16 185 0 M150 625 l42 -38 M222 725 q35 -40 42 -90',
      shadeSkin(skin, 0.8),
      2.5,
    ),
    ...lines.map((name) => drawCrease(name, skin)),
  ]);
}
