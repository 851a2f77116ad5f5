import { SECONDS_PER_DAY } from '../clock-time';
import { modulo } from '../cycle';

const SECONDS_PER_DEGREE = SECONDS_PER_DAY / 360;
/** 2000-01-01 12:00 UTC. */
const J2000_INSTANT = 946_728_000;

function getSineOfDegrees(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

/** Apparent minus mean solar time, in seconds, by the low-precision series for the Sun. */
function getEquationOfTime(instant: number): number {
  const daysSinceJ2000 = (instant - J2000_INSTANT) / SECONDS_PER_DAY;
  const meanAnomaly = 357.528 + 0.9856003 * daysSinceJ2000;
  const equationOfCenter =
    1.915 * getSineOfDegrees(meanAnomaly) + 0.02 * getSineOfDegrees(2 * meanAnomaly);
  const eclipticLongitude = 280.46 + 0.9856474 * daysSinceJ2000 + equationOfCenter;
  const obliquityEffect =
    2.466 * getSineOfDegrees(2 * eclipticLongitude) -
    0.053 * getSineOfDegrees(4 * eclipticLongitude);
  return (obliquityEffect - equationOfCenter) * SECONDS_PER_DEGREE;
}

/** True solar time minus clock time, in seconds. `longitude` is in degrees east. */
export function getSolarCorrection(
  instant: number,
  offsetSeconds: number,
  longitude: number,
): number {
  if (!(Math.abs(longitude) <= 180)) {
    throw new RangeError(`longitude must be from -180 to 180, received ${longitude}`);
  }
  const correction = longitude * SECONDS_PER_DEGREE + getEquationOfTime(instant) - offsetSeconds;
  // Wrapping into ±12 hours keeps the civil date in zones across the date line, such as Tonga.
  const halfDay = SECONDS_PER_DAY / 2;
  return Math.round(modulo(correction + halfDay, SECONDS_PER_DAY) - halfDay);
}
