import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

/** From UTC−11 to UTC+14, with summer time in both hemispheres and a half-hour offset. */
const DEVICE_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Shanghai',
  'Australia/Adelaide',
  'Pacific/Kiritimati',
];

/** Runs a suite once for each device time zone. */
export function describeInDeviceZones(title: string, defineTests: () => void): void {
  describe.each(DEVICE_ZONES)(`${title} on a device in %s`, (zone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', zone);
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    });
    afterAll(() => {
      vi.unstubAllEnvs();
    });
    defineTests();
  });
}
