import { getBounds } from '@fsf/metaphysics/home';
import escapeHtml from 'escape-html';

import type { Figure } from '../../../ui/floor-plan/figure';
import { fitViewport, formatViewBox, type Size } from '../../../ui/floor-plan/viewport';
import { LIGHT_COLORS } from '../../../ui/palette';
import { drawScene, type Scene } from '../advice/draw-scene';

/** Turns `strokeWidth: 2` into `stroke-width="2"`. */
function formatAttributes(attributes: Record<string, string | number>): string {
  return Object.entries(attributes)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeHtml(String(value))}"`,
    )
    .join(' ');
}

function formatFigure(figure: Figure): string {
  if (figure.type === 'path') {
    const { type, ...attributes } = figure;
    return `<path ${formatAttributes(attributes)}/>`;
  }
  const { type, text, font, ...attributes } = figure;
  return `<text class="${font}" ${formatAttributes(attributes)}>${escapeHtml(text)}</text>`;
}

export function formatSceneSvg(scene: Scene, size: Size): string {
  const viewport = fitViewport(getBounds(scene.plan.rooms), size, 14);
  const figures = drawScene(scene, { colors: LIGHT_COLORS, pointSize: viewport.pointSize });
  return `<svg viewBox="${formatViewBox(viewport, size)}" fill="none" text-anchor="middle">${figures.map(formatFigure).join('')}</svg>`;
}
