import type { Profile } from '@fsf/contract/profile';
import { PROFILE_ID } from '@fsf/contract/records';
import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createDatabase } from '../src/data/database';
import { setOwner, writeServerRows } from '../src/data/sync-store';
import type { Device } from '../src/device/device';
import { ServicesContext, type Services } from '../src/services';
import { AppearanceProvider } from '../src/ui/appearance-provider';
import { createTestDevice } from './test-device';

const CREATED_AT = '2027-01-07T09:00:00.000Z';
const ACCOUNT = {
  userId: '7d0c1f0e-5b0a-4a55-9a53-0d5f2c8a3b11',
  email: 'seeker@example.com',
  token: 'token',
  expiresAt: '2099-01-01T00:00:00.000Z',
};
const PROFILE = { displayName: 'Seeker', birthDate: '1986-09-12', gender: 'female', country: 'GB' };

interface RenderOptions {
  isGuest?: boolean;
  fontScale?: number;
  /** Defaults to a Fire Tiger with Kua 1. */
  profile?: Partial<Profile>;
  records?: { kind: string; id: string; data: object }[];
  device?: Partial<Device>;
  services?: Partial<Services>;
}

async function storeSession(device: Device, { profile, records = [] }: RenderOptions) {
  const database = await createDatabase(await device.openDatabase(jest.fn()));
  const rows = [
    { kind: 'profile', id: PROFILE_ID, data: { ...PROFILE, ...profile } },
    ...records,
  ].map((row) => ({ ...row, data: { createdAt: CREATED_AT, ...row.data } }));
  await setOwner(database, ACCOUNT.userId);
  await database.runTransaction((transaction) => writeServerRows(transaction, rows));
  await device.sessionStorage.write(JSON.stringify(ACCOUNT));
}

/** Renders the real routes at `initialUrl`, on real SQLite, with the server unreachable. */
export async function renderApp(initialUrl: string, options: RenderOptions = {}) {
  const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
  const services: Services = {
    apiUrl: 'https://api.invalid',
    device: createTestDevice(options.device),
    billing: {
      getProducts: rejectRequest,
      purchase: async () => 'failed',
      restore: rejectRequest,
      checkEntitlements: rejectRequest,
      getManagementUrl: rejectRequest,
    },
    identityProviders: [],
    monitoring: { captureError: jest.fn() },
    ...options.services,
  };
  globalThis.fetch = jest.fn(rejectRequest);
  if (!options.isGuest) await storeSession(services.device, options);
  const { fontScale = 1 } = options;
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  renderRouter('./apps/mobile/src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </ServicesContext>
    ),
  });
  // Start-up is a chain of promises, which an async act() runs to its end.
  await act(async () => undefined);
  return services;
}
