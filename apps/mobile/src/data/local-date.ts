const MINUTE_MS = 60_000;

/** The calendar day of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(instant = new Date()): string {
  const wallClock = new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
  return wallClock.toISOString().slice(0, 10);
}
