import { eq, sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { drawPalm } from '../../../../packages/vision/test/drawn-palm';
import { drawChair, drawRoom } from '../../../../packages/vision/test/drawn-room';
import {
  createMemoizedAnalyzer,
  createPhotoReading,
  deleteReading,
  uploadPhoto,
} from '../../test/photo-readings';
import { startSuiteServer } from '../../test/suite-server';
import type { TestSeeker } from '../../test/test-server';
import { handTraits, images } from '../db/schema';
import { deleteExpiredImages } from './cleanup';

const server = await startSuiteServer({ photoAnalyzer: createMemoizedAnalyzer() });
const { db, services } = server;
const palmJpeg = await drawPalm();

const runSweep = () => deleteExpiredImages({ ...services, db });
const withdrawPalmConsent = (seeker: TestSeeker) =>
  seeker.request('PUT', '/consents/palm', { granted: false });
const countHandTraits = (seeker: TestSeeker) =>
  db.$count(handTraits, eq(handTraits.userId, seeker.userId));

async function isPhotoStored(seeker: TestSeeker, imageRef: string): Promise<boolean> {
  return (await services.imageStore.getImage(seeker.userId, imageRef)) !== undefined;
}

async function readPalm(seeker: TestSeeker) {
  return createPhotoReading(seeker, 'palm', await uploadPhoto(seeker, palmJpeg));
}

async function sweepAfterHours(seeker: TestSeeker, hours: number): Promise<void> {
  await db
    .update(images)
    .set({ expiresAt: sql`${images.expiresAt} - ${hours} * interval '1 hour'` })
    .where(eq(images.userId, seeker.userId));
  await runSweep();
}

test.each([
  [23, true],
  [25, false],
])('after %d hours, whether an unused photo is stored: %s', async (hours, expected) => {
  const seeker = await server.createSeeker();
  const imageRef = await uploadPhoto(seeker, palmJpeg);

  await sweepAfterHours(seeker, hours);

  expect(await isPhotoStored(seeker, imageRef)).toBe(expected);
});

test('a reading’s photo does not expire', async () => {
  const seeker = await server.createSeeker();
  const { imageRef } = await readPalm(seeker);

  await sweepAfterHours(seeker, 25);

  expect((await seeker.get(`/images/${imageRef}`)).status).toBe(200);
});

test('a photo is deleted with its reading', async () => {
  const seeker = await server.createSeeker();
  const { id, imageRef } = await readPalm(seeker);

  await deleteReading(seeker, id);

  expect(await isPhotoStored(seeker, imageRef)).toBe(false);
});

test('a photo that shows no subject can be sent again, and expires like an unused one', async () => {
  const seeker = await server.createSeeker();
  const imageRef = await uploadPhoto(seeker, await drawChair());
  await seeker.requestReading({ kind: 'palm', imageRef, inputs: {} });

  const { body } = await seeker.requestReading({ kind: 'palm', imageRef });
  await sweepAfterHours(seeker, 25);

  expect(body.status).toBe('no_subject');
  expect(await isPhotoStored(seeker, imageRef)).toBe(false);
});

test('the sweep finishes a deletion that an outage of the store interrupted', async () => {
  const seeker = await server.createSeeker();
  const { id, imageRef } = await readPalm(seeker);
  vi.spyOn(services.imageStore, 'deleteImage').mockRejectedValueOnce(new Error('outage'));

  await deleteReading(seeker, id);
  expect((await seeker.get(`/images/${imageRef}`)).status).toBe(404);
  await runSweep();

  expect(await isPhotoStored(seeker, imageRef)).toBe(false);
});

test('withdrawing consent deletes palm photos, traits and readings, and keeps rooms', async () => {
  const seeker = await server.createSeeker();
  const palm = await readPalm(seeker);
  const room = await createPhotoReading(
    seeker,
    'room',
    await uploadPhoto(seeker, await drawRoom()),
    { roomType: 'bedroom' },
  );

  await withdrawPalmConsent(seeker);

  expect(await seeker.pullRecords('reading')).toMatchObject([{ id: room.id }]);
  expect(await isPhotoStored(seeker, palm.imageRef)).toBe(false);
  expect(await isPhotoStored(seeker, room.imageRef)).toBe(true);
  expect(await countHandTraits(seeker)).toBe(0);
});

test('withdrawing consent deletes a palm photo that was never read', async () => {
  const seeker = await server.createSeeker();
  const imageRef = await uploadPhoto(seeker, palmJpeg);

  await withdrawPalmConsent(seeker);

  expect(await isPhotoStored(seeker, imageRef)).toBe(false);
});

describe('withdrawing consent during a palm reading', () => {
  async function withdrawDuringReading() {
    const seeker = await server.createSeeker();
    const imageRef = await uploadPhoto(seeker, palmJpeg);
    const { generate } = services.engine;
    vi.spyOn(services.engine, 'generate').mockImplementation(async (...args) => {
      await withdrawPalmConsent(seeker);
      return generate(...args);
    });
    await seeker.requestReading({ kind: 'palm', imageRef, inputs: {} });
    return { seeker, imageRef };
  }

  test('leaves nothing of the hand', async () => {
    const { seeker, imageRef } = await withdrawDuringReading();

    expect(await seeker.pullRecords('reading')).toEqual([]);
    expect(await isPhotoStored(seeker, imageRef)).toBe(false);
    expect(await countHandTraits(seeker)).toBe(0);
  });

  test('leaves the free reading unspent', async () => {
    const { seeker } = await withdrawDuringReading();

    expect((await seeker.getEntitlements()).freeRemaining.palm).toBe(1);
  });
});
