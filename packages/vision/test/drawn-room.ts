import { renderSvg } from './render-svg';

const ROOM_SIZE = { width: 1024, height: 768 };

function repeatElement(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

const WALLS = `
  <radialGradient id="wall"><stop stop-color="#efe8da"/><stop offset="1" stop-color="#d2c8b6"/></radialGradient>
  <rect width="100%" height="100%" fill="#f2f0ea"/>
  <path d="M0 0 l170 90 v400 L0 640 z" fill="#c4b9a5"/>
  <path d="M1024 0 L860 90 v400 l164 150 z" fill="#cfc5b2"/>
  <rect x="170" y="90" width="690" height="400" fill="url(#wall)"/>`;

const FLOOR = `
  <path d="M170 490 h690 l164 150 v128 H0 V640 z" fill="#9a6b42"/>
  <g stroke="#7c5231" stroke-width="2">
    ${repeatElement(14, (index) => `<path d="M${170 + index * 53} 490 L${index * 102 - 150} 768"/>`)}
  </g>`;

const WINDOW = `
  <path d="M30 130 l105 35 v220 L30 430 z" fill="#dff0ff" stroke="#fff" stroke-width="10"/>
  <path d="M85 148 v260 M30 280 l105 -5" stroke="#fff" stroke-width="6"/>`;

const SOFA = `
  <linearGradient id="fabric" x2="0" y2="1"><stop stop-color="#6f84a3"/><stop offset="1" stop-color="#3b4c68"/></linearGradient>
  <ellipse cx="480" cy="580" rx="240" ry="18" fill="#0005"/>
  <g fill="url(#fabric)" stroke="#2c3950" stroke-width="2">
    ${repeatElement(3, (index) => `<rect x="${305 + index * 118}" y="365" width="118" height="120" rx="18"/>`)}
    <rect x="285" y="510" width="394" height="55" rx="8"/>
    ${repeatElement(3, (index) => `<rect x="${300 + index * 121}" y="470" width="121" height="52" rx="14"/>`)}
    ${repeatElement(2, (index) => `<rect x="${255 + index * 402}" y="430" width="52" height="137" rx="20"/>`)}
  </g>
  <path d="M272 565 h14 v22 h-14 z M678 565 h14 v22 h-14 z" fill="#2a1c12"/>
  <rect x="318" y="410" width="70" height="66" rx="12" fill="#d9b04a" transform="rotate(-8 350 440)"/>`;

function drawLeaf(index: number): string {
  const tier = index % 3;
  const color = ['#2f6b2f', '#418a3a', '#245524'][tier];
  return `<ellipse cx="785" cy="${420 - tier * 12}" rx="10" ry="${60 + tier * 12}" fill="${color}"
    transform="rotate(${(index - 7) * 7} 785 482)"/>`;
}

const PLANT = `<path d="M752 480 h66 l-10 72 h-46 z" fill="#b5603a"/>${repeatElement(15, drawLeaf)}`;
const PICTURE =
  '<rect x="400" y="170" width="170" height="115" fill="#b9573f" stroke="#3a2a1e" stroke-width="9"/>';
const RUG = '<path d="M280 610 h440 l90 120 H190 z" fill="#cdbf9f"/>';
const TELEVISION =
  '<path d="M890 250 l110 -25 v170 l-110 -20 z" fill="#14161a" stroke="#000" stroke-width="5"/>';

export function drawEmptyRoom(): Promise<Buffer> {
  return renderSvg(ROOM_SIZE, [WALLS, FLOOR, WINDOW]);
}

/** A living room with a sofa in the middle, and a plant and a television on the right. */
export function drawRoom(): Promise<Buffer> {
  return renderSvg(ROOM_SIZE, [WALLS, FLOOR, WINDOW, PICTURE, RUG, SOFA, PLANT, TELEVISION]);
}

/** A lone chair on a plain backdrop, which is neither a palm nor a room. */
export function drawChair(): Promise<Buffer> {
  const back =
    'M250 140 h30 v690 h-30 z M490 140 h30 v690 h-30 z M250 150 h270 v60 H250 z M250 270 h270 v40 H250 z M250 370 h270 v40 H250 z';
  const frontLegs =
    'M190 610 h390 v35 H190 z M200 640 h34 v280 h-34 z M536 640 h34 v280 h-34 z M220 770 h330 v18 H220 z';
  return renderSvg({ width: 768, height: 1024 }, [
    '<rect width="100%" height="100%" fill="#ece9e2"/>',
    '<ellipse cx="390" cy="890" rx="230" ry="45" fill="#0002"/>',
    `<path d="${back}" fill="#6b4226"/>`,
    '<path d="M245 520 h280 l55 90 H190 z" fill="#a06a3c"/>',
    `<path d="${frontLegs}" fill="#7d4e2b"/>`,
  ]);
}
