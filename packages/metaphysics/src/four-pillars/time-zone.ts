// Offsets come from a bundled table. Hermes's Intl reads the phone's own database, and throws for
// a zone name that it lacks, as older Android versions lack Europe/Kyiv.
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../clock-time';
import { getItemAt } from '../cycle';
import table from './time-zones.generated.json';

/** In seconds. */
interface OffsetPeriod {
  offset: number;
  endInstant: number;
}

const historyIndexes = new Map(Object.entries(table.historyIndexes));
const periodCache = new Map<string, OffsetPeriod[]>();

export function isTimeZone(name: string): boolean {
  return historyIndexes.has(name);
}

/** `history` lists consecutive periods as `offset:duration`, both in hours. */
function parseHistory(history: string): OffsetPeriod[] {
  let endInstant = table.startInstant;
  return history.split(' ').map((period) => {
    const fields = period.split(':').map((hours) => Math.round(Number(hours) * SECONDS_PER_HOUR));
    endInstant += getItemAt(fields, 1);
    return { offset: getItemAt(fields, 0), endInstant };
  });
}

function getPeriods(zone: string): OffsetPeriod[] {
  const historyIndex = historyIndexes.get(zone);
  if (historyIndex === undefined) throw new RangeError(`Unknown time zone: ${zone}`);

  const periods = periodCache.get(zone) ?? parseHistory(getItemAt(table.histories, historyIndex));
  periodCache.set(zone, periods);
  return periods;
}

function getOffsetAtInstant(zone: string, instant: number): number {
  const period = getPeriods(zone).find(({ endInstant }) => instant < endInstant);
  if (!period) throw new RangeError(`Instant ${instant} is after the time zone table's end`);
  return period.offset;
}

/**
 * The UTC offset, in seconds, of a wall-clock time given in seconds since 1970-01-01 00:00.
 * A repeated or skipped time takes the offset in force before the transition.
 */
export function getOffsetAtClockTime(zone: string, clockSeconds: number): number {
  const offsetBefore = getOffsetAtInstant(zone, clockSeconds - SECONDS_PER_DAY);
  const offsetAfter = getOffsetAtInstant(zone, clockSeconds + SECONDS_PER_DAY);
  if (offsetBefore === offsetAfter) return offsetBefore;
  const isInForce = (offset: number) => getOffsetAtInstant(zone, clockSeconds - offset) === offset;
  return isInForce(offsetAfter) && !isInForce(offsetBefore) ? offsetAfter : offsetBefore;
}
