import { normalizeBearing } from '../../directions';

interface AveragedBearing {
  /** Whole degrees, from 0 to 359. */
  degrees: number;
  /** The angle between the two most distant readings, in whole degrees. */
  spread: number;
  /** True if the readings disagree by more than half of a 15° mountain. */
  isScattered: boolean;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The circular mean, so that 358° and 2° average to 0° and not to 180°. */
export function averageBearings(readings: readonly number[]): AveragedBearing {
  if (readings.length === 0) throw new RangeError('readings must hold at least one bearing');
  const sumBy = (project: (radians: number) => number) =>
    readings.reduce((sum, reading) => sum + project(reading * RADIANS_PER_DEGREE), 0);
  const mean = Math.atan2(sumBy(Math.sin), sumBy(Math.cos)) / RADIANS_PER_DEGREE;
  const deviations = readings.map((reading) => normalizeBearing(reading - mean + 180) - 180);
  const spread = Math.round(Math.max(...deviations) - Math.min(...deviations));
  return { degrees: normalizeBearing(Math.round(mean)), spread, isScattered: spread > 7.5 };
}
