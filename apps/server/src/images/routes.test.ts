import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { MAX_IMAGE_BYTES, MAX_UNUSED_IMAGES } from '@fsf/contract/images';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { drawRoom } from '../../../../packages/vision/test/drawn-room';
import { uploadPhoto } from '../../test/photo-readings';
import { startSuiteServer } from '../../test/suite-server';
import { images } from '../db/schema';

const server = await startSuiteServer();
const { imageStore } = server.services;
const owner = await server.createSeeker();
const roomJpeg = await drawRoom();

async function readStoredMetadata(jpeg: Buffer) {
  const { body } = await owner.get<Buffer>(`/images/${await uploadPhoto(owner, jpeg)}`);
  return sharp(body).metadata();
}

test('a photo taken sideways is stored upright', async () => {
  const sidewaysJpeg = await sharp(roomJpeg).withMetadata({ orientation: 6 }).toBuffer();

  expect(await readStoredMetadata(sidewaysJpeg)).toMatchObject({
    format: 'jpeg',
    width: 768,
    height: 1024,
  });
});

test('a photo is stored without its metadata', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const taggedJpeg = await sharp(roomJpeg).withExif(exif).withIccProfile('p3').toBuffer();

  const { exif: storedExif, icc, xmp } = await readStoredMetadata(taggedJpeg);

  expect([storedExif, icc, xmp]).toEqual([undefined, undefined, undefined]);
});

test('only its owner can fetch a photo', async () => {
  const path = `/images/${await uploadPhoto(owner, roomJpeg)}`;
  const otherSeeker = await server.createSeeker();

  expect((await otherSeeker.get(path)).status).toBe(404);
  expect((await server.guest.get(path)).status).toBe(401);
});

test('only its owner can have a photo read', async () => {
  const imageRef = await uploadPhoto(owner, roomJpeg);
  const otherSeeker = await server.createSeeker();

  const response = await otherSeeker.requestReading({
    kind: 'room',
    imageRef,
    inputs: { roomType: 'bedroom' },
  });

  expect(response.status).toBe(404);
  expect(await otherSeeker.pullRecords('reading')).toEqual([]);
});

test.each([
  ['an empty file', Buffer.alloc(0), 400, 'isn’t a JPEG'],
  ['a PNG', await sharp(roomJpeg).png().toBuffer(), 400, 'isn’t a JPEG'],
  ['a JPEG cut in its header', roomJpeg.subarray(0, 50), 400, 'cut short'],
  ['a JPEG cut in its pixels', roomJpeg.subarray(0, roomJpeg.length - 2000), 400, 'cut short'],
  ['a file over the byte limit', Buffer.concat([roomJpeg], MAX_IMAGE_BYTES + 1), 413, '4 MB'],
  [
    'a JPEG over the pixel limit',
    await sharp(roomJpeg).resize(1601).toBuffer(),
    413,
    '1600 pixels',
  ],
])(
  '%s is refused with its cause, and nothing is stored',
  async (_name, bytes, expectedStatus, cause) => {
    const seeker = await server.createSeeker();

    const response = await seeker.uploadImage(bytes);

    expect(response).toMatchObject({
      status: expectedStatus,
      body: { message: expect.stringContaining(cause) },
    });
    expect(await server.db.$count(images, eq(images.userId, seeker.userId))).toBe(0);
  },
);

test.each([
  ['JSON', {}],
  ['a form without a file', new FormData()],
])('a body of %s is told which field to use', async (_name, body) => {
  expect(await owner.post('/images', body)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('"file"') },
  });
});

test('an account with too many unused photos cannot upload another', async () => {
  const seeker = await server.createSeeker();
  const row = { userId: seeker.userId, expiresAt: new Date(Date.now() + 3_600_000) };
  await server.db
    .insert(images)
    .values(Array.from({ length: MAX_UNUSED_IMAGES }, () => ({ ...row, id: randomUUID() })));

  expect((await seeker.uploadImage(roomJpeg)).body).toMatchObject({ code: 'limit_reached' });
});

test.each([
  ['confirms', () => Promise.resolve()],
  ['fails to confirm', () => Promise.reject(new Error('socket hang up'))],
])(
  'a photo that lands after its account was deleted is erased if the store %s it',
  async (_outcome, sendResponse) => {
    const seeker = await server.createSeeker();
    const { putImage } = imageStore;
    const putSpy = vi.spyOn(imageStore, 'putImage').mockImplementation(async (...args) => {
      await seeker.request('DELETE', '/account');
      await putImage(...args);
      await sendResponse();
    });

    expect((await seeker.uploadImage(roomJpeg)).status).toBe(410);

    const [userId, imageId] = putSpy.mock.calls[0];
    expect(await imageStore.getImage(userId, imageId)).toBeUndefined();
  },
);

test('a file whose excess byte arrives in a chunk of its own is refused as too large', async () => {
  const seeker = await server.createSeeker();
  async function* generateBody() {
    yield Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    yield Buffer.concat([roomJpeg], MAX_IMAGE_BYTES);
    await delay(200);
    yield Buffer.from('x\r\n--b--\r\n');
  }

  const response = await fetch(`${server.url}/images`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${seeker.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
    body: generateBody(),
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});
