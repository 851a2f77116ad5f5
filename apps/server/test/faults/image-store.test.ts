import { expect, test, vi } from 'vitest';
import { drawChair } from '../../../../packages/vision/test/drawn-room';
import { waitForever } from '../barrier';
import { startSuiteServer } from '../suite-server';

const OUTAGE_RESPONSE = {
  code: 'service_unavailable',
  message: expect.stringContaining('Photos can’t be stored or opened'),
};

const { services, createSeeker } = await startSuiteServer({ settings: { serviceTimeoutMs: 1000 } });

const rejectCall = () => Promise.reject(new Error('HTTP 503'));

test.each([
  ['is down', rejectCall],
  ['never answers', waitForever],
  ['answers with something else', () => Promise.resolve(Buffer.from('<html>'))],
])(
  'a palm reading fails clearly and costs nothing when the image store %s',
  async (_fault, getImage) => {
    const seeker = await createSeeker();
    const { body: image } = await seeker.uploadImage(await drawChair());
    vi.spyOn(services.imageStore, 'getImage').mockImplementation(getImage);

    const { body } = await seeker.requestReading({ kind: 'palm', imageRef: image.id, inputs: {} });

    expect(body).toMatchObject(OUTAGE_RESPONSE);
    expect((await seeker.getEntitlements()).freeRemaining.palm).toBe(1);
  },
);

test.each([
  ['is down', rejectCall],
  ['never answers', waitForever],
])('an upload fails clearly when the image store %s', async (_fault, putImage) => {
  const seeker = await createSeeker();
  vi.spyOn(services.imageStore, 'putImage').mockImplementation(putImage);

  const { body } = await seeker.uploadImage(await drawChair());

  expect(body).toMatchObject(OUTAGE_RESPONSE);
});
