import { RECORD_SCHEMAS } from '@fsf/contract/records';
import type { SyncRow } from '@fsf/contract/sync';
import { describe, expect, test, vi } from 'vitest';
import { createBarrier, waitForever } from '../../test/barrier';
import { pauseEngine } from '../../test/generation-faults';
import { populateAccount } from '../../test/populate-account';
import { SPREAD_REQUEST } from '../../test/sample-data';
import { SAMPLE_PHOTOS } from '../../test/sample-photos';
import { findStoredTraces } from '../../test/stored-traces';
import { POLLING, startServerForTest, startSuiteServer } from '../../test/suite-server';

const [{ jpeg: PHOTO }] = SAMPLE_PHOTOS;

const server = await startSuiteServer();
const { services, createSeeker } = server;

test('no name, note, e-mail address or account id reaches the engine from any kind of reading', async () => {
  const generate = vi.spyOn(services.engine, 'generate');
  const chat = vi.spyOn(services.engine, 'chat');
  const seeker = await createSeeker();

  await populateAccount(seeker, 'Zenobia');

  const kinds = generate.mock.calls.map(([kind]) => kind);
  expect(kinds.sort()).toEqual(['chat_summary', 'daily', 'palm', 'room', 'spread']);
  expect(chat).toHaveBeenCalledOnce();
  const engineInputs = JSON.stringify([generate.mock.calls, chat.mock.calls]);
  expect(
    ['Zenobia', seeker.email, seeker.userId].filter((text) => engineInputs.includes(text)),
  ).toEqual([]);
});

describe('export', () => {
  test('holds every kind of record, the photos and the purchases', async () => {
    const seeker = await createSeeker();
    await populateAccount(seeker, 'Exported');

    const { body } = await seeker.get<{ records: SyncRow[] }>('/account/export');

    const jpegBase64: unknown = expect.stringMatching(/^\/9j\//);
    expect(body).toMatchObject({
      account: { email: seeker.email },
      entitlements: [{ productId: 'subscription' }],
      photos: [{ jpegBase64 }, { jpegBase64 }],
      reports: [{ comment: 'Exported' }],
    });
    expect(new Set(body.records.map(({ kind }) => kind))).toEqual(
      new Set(Object.keys(RECORD_SCHEMAS)),
    );
  });

  test('leaves out the password hash', async () => {
    const seeker = await createSeeker();

    const json = JSON.stringify((await seeker.get('/account/export')).body);

    expect(json).toContain(seeker.email);
    expect(json).not.toContain('$argon2');
  });

  test('fails clearly, rather than leave out photos, when the image store is down', async () => {
    const seeker = await createSeeker();
    await seeker.uploadImage(PHOTO);
    vi.spyOn(services.imageStore, 'getImage').mockRejectedValue(new Error('HTTP 503'));

    expect((await seeker.get('/account/export')).body.code).toBe('service_unavailable');
  });
});

describe('deletion', () => {
  test('leaves nothing in any table or the image store, with an upload and a reading in flight', async () => {
    const seeker = await createSeeker();
    await populateAccount(seeker, 'Deleted');
    await server.guest.post('/auth/password-reset', { email: seeker.email });
    const readingBarrier = pauseEngine(services.engine);
    const uploadBarrier = createBarrier();
    const diskStore = { ...services.imageStore };
    vi.spyOn(services.imageStore, 'putImage').mockImplementation((...parameters) =>
      uploadBarrier.waitForRelease().then(() => diskStore.putImage(...parameters)),
    );
    const requests = Promise.all([
      seeker.requestReading(SPREAD_REQUEST),
      seeker.uploadImage(PHOTO),
    ]);
    await Promise.all([readingBarrier.reached, uploadBarrier.reached]);
    const findTraces = () => findStoredTraces(server, [seeker.userId, seeker.email, 'Deleted']);
    expect(await findTraces()).toEqual(
      expect.arrayContaining(['challenges', 'hand_traits', 'sandbox.purchases']),
    );

    await seeker.request('DELETE', '/account');
    readingBarrier.release();
    uploadBarrier.release();

    expect(await requests).toMatchObject([{ status: 410 }, { status: 410 }]);
    expect(await findTraces()).toEqual([]);
  });

  test('answers 410 to the account’s other devices', async () => {
    const phone = await createSeeker();
    const tablet = await createSeeker({ email: phone.email });

    await phone.request('DELETE', '/account', undefined, { 'content-type': 'application/json' });

    const { status, headers } = await tablet.get('/entitlements');
    expect([status, headers.get('cache-control')]).toEqual([410, 'no-store']);
  });

  test('leaves the data of other accounts in place', async () => {
    const [seeker, otherSeeker] = await Promise.all([createSeeker(), createSeeker()]);
    const { body: image } = await otherSeeker.uploadImage(PHOTO);

    expect((await seeker.request('DELETE', '/account')).status).toBe(204);

    expect((await otherSeeker.get(`/images/${image.id}`)).status).toBe(200);
  });

  test('finishes by itself after an outage of the image store and the store', async () => {
    const retrying = await startServerForTest({
      settings: { maintenanceIntervalMs: 50, serviceTimeoutMs: 1000 },
    });
    const seeker = await retrying.createSeeker();
    await seeker.buyProduct('subscription');
    await seeker.uploadImage(PHOTO);
    vi.spyOn(retrying.services.imageStore, 'deleteUserImages').mockRejectedValue(
      new Error('HTTP 503'),
    );
    vi.spyOn(retrying.store, 'deleteCustomer').mockImplementation(waitForever);
    const findTraces = () => findStoredTraces(retrying, [seeker.userId]);

    expect((await seeker.request('DELETE', '/account')).status).toBe(204);
    expect(await findTraces()).toContain(`users/${seeker.userId}`);
    vi.restoreAllMocks();

    await expect.poll(findTraces, POLLING).toEqual([]);
  });
});
