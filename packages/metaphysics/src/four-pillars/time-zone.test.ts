import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { getOffsetAtClockTime, isTimeZone } from './time-zone';

function getOffset(zone: string, clockTime: string): number {
  return getOffsetAtClockTime(zone, Date.parse(`${clockTime}Z`) / 1000);
}

afterEach(() => vi.unstubAllGlobals());

test('every zone agrees with Node’s database, each January and July from 1980 to 2020', () => {
  const instants = Array.from({ length: 82 }, (_instant, index) => Date.UTC(1980, 6 * index, 10));

  const mismatches = Intl.supportedValuesOf('timeZone').flatMap((timeZone) => {
    // Swedish formats dates as YYYY-MM-DD HH:mm:ss.
    const formatter = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    });
    return instants.flatMap((instant) => {
      const clockTime = formatter.format(instant);
      const expected = (Date.parse(`${clockTime}Z`) - instant) / 1000;
      return getOffset(timeZone, clockTime) === expected ? [] : [`${timeZone} ${clockTime}`];
    });
  });

  expect(mismatches).toEqual([]);
});

test.each([
  ['Asia/Kolkata', '1990-06-01T12:00', 5.5],
  ['Europe/Kyiv', '2000-07-01T12:00', 3],
  ['America/Ciudad_Juarez', '2005-01-15T12:00', -7],
])('%s resolves on a device that lacks the zone', (zone, clockTime, expectedHours) => {
  vi.stubGlobal('Intl', undefined);
  onTestFinished(() => void vi.unstubAllGlobals());

  expect(getOffset(zone, clockTime)).toBe(expectedHours * 3600);
});

test('an offset keeps its seconds', () => {
  expect(getOffset('Africa/Monrovia', '1960-01-01T12:00')).toBe(-(44 * 60 + 30));
});

test.each([
  ['skipped', '2021-03-14T02:30', -5],
  ['repeated', '2021-11-07T01:30', -4],
])('a %s time takes the offset before the transition', (_kind, clockTime, expectedHours) => {
  expect(getOffset('America/New_York', clockTime)).toBe(expectedHours * 3600);
});

test.each(['Mars/Olympus', 'constructor', ''])('"%s" is not a time zone', (name) => {
  expect(isTimeZone(name)).toBe(false);
});
