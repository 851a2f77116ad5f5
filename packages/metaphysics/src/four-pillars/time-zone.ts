import { toEpochDay } from '../calendar-day';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../clock-time';
import { getItemAt } from '../cycle';

/** Constructing a formatter costs far more than using it. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(zone: string): Intl.DateTimeFormat {
  let formatter = formatterCache.get(zone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatterCache.set(zone, formatter);
  }
  return formatter;
}

/**
 * Derives the offset from the formatted wall clock, "M/D/YYYY, HH:mm:ss". Time zone libraries read
 * `timeZoneName` instead, which Hermes does not format reliably.
 */
function getOffsetAtInstant(zone: string, instant: number): number {
  const text = getFormatter(zone).format(instant * 1000);
  const fields = text.split(/\D+/);
  const getField = (index: number) => Number(getItemAt(fields, index));
  const epochDay = toEpochDay({ year: getField(2), month: getField(0), day: getField(1) });
  // Some engines format the hour after midnight as 24.
  const secondOfDay = (getField(3) % 24) * SECONDS_PER_HOUR + getField(4) * 60 + getField(5);
  return epochDay * SECONDS_PER_DAY + secondOfDay - instant;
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
