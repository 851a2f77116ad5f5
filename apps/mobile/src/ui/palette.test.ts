import { describe, expect, test } from 'vitest';

import { mixColors } from './mix-colors';
import { DARK_COLORS, LIGHT_COLORS, TINT_STRENGTH } from './palette';

const TEXT_COLORS = ['ink', 'secondary', 'wood', 'fire', 'earth', 'metal', 'water'] as const;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('mixColors blends each channel', () => {
  expect(mixColors('#000000', '#FF8010', 0.5)).toBe('#804008');
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_scheme, colors) => {
  test.each(TEXT_COLORS)('%s text has a contrast of 4.5 on page, card and its own tint', (name) => {
    const tint = mixColors(colors.card, colors[name], TINT_STRENGTH);

    for (const background of [colors.page, colors.card, tint]) {
      expect(getContrastRatio(colors[name], background)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('control outlines have a contrast of 3 on page and card', () => {
    expect(getContrastRatio(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
    expect(getContrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
