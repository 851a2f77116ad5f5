const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Blends two `#RRGGBB` colors. A `ratio` of 0 returns `base` and 1 returns `overlay`. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value = parseChannel(base, offset) * (1 - ratio) + parseChannel(overlay, offset) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
