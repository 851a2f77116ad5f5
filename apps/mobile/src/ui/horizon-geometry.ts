/** The hills are drawn at this width and stretched to the screen's. */
export const HORIZON_WIDTH = 390;

/** `discX` is a fraction of the content width. `leftDrop` lowers the hills under a title. */
export const HORIZON_PLACEMENTS = {
  side: { height: 240, discX: 0.78, discY: 110, discRadius: 50, leftDrop: 1 },
  center: { height: 272, discX: 0.5, discY: 130, discRadius: 72, leftDrop: 0 },
} as const;

export type HorizonPlacement = keyof typeof HORIZON_PLACEMENTS;

const HILL_COUNT = 4;
const HILL_BAND_HEIGHT = 92;
const HILL_SPACING = 17;
const SAMPLE_STEP = 3;
const NOISE_OCTAVES = [1, 2, 3, 4, 5];

function getRidgeNoise(x: number, hillIndex: number): number {
  return NOISE_OCTAVES.reduce((sum, octave) => {
    const phase = hillIndex * 2.4 + octave ** 2 * 1.3;
    return sum + Math.sin((x / 120) * 2.1 ** octave + phase) * 0.52 ** octave;
  }, 0);
}

function createHillPath(placement: HorizonPlacement, hillIndex: number): string {
  const { height, leftDrop } = HORIZON_PLACEMENTS[placement];
  const baseline = height - HILL_BAND_HEIGHT + hillIndex * HILL_SPACING;
  const ridgePoints = Array.from({ length: HORIZON_WIDTH / SAMPLE_STEP + 1 }, (_point, index) => {
    const x = index * SAMPLE_STEP;
    const drop = (leftDrop * (42 - hillIndex * 11)) / (1 + Math.exp((x - 235) / 26));
    const y = baseline + getRidgeNoise(x, hillIndex) * (19 - hillIndex * 2) + drop;
    return `${x} ${y.toFixed(1)}`;
  });
  return `M${ridgePoints.join(' ')} ${HORIZON_WIDTH} ${height} 0 ${height}Z`;
}

/** Returns SVG path data for the hills, farthest first. */
export function createHillPaths(placement: HorizonPlacement): string[] {
  return Array.from({ length: HILL_COUNT }, (_hill, index) => createHillPath(placement, index));
}
