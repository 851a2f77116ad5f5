import { expect, test, vi } from 'vitest';
import { drawChair } from '../../../../packages/vision/test/drawn-room';
import { waitForever } from '../barrier';
import { startSuiteServer } from '../suite-server';

const { services, createSeeker } = await startSuiteServer({ settings: { serviceTimeoutMs: 1000 } });

test.each([
  ['is down', () => Promise.reject(new Error('HTTP 503'))],
  ['never answers', waitForever],
])(
  'a palm reading fails clearly and costs nothing when the image store %s',
  async (_fault, getImage) => {
    const seeker = await createSeeker();
    const { body: image } = await seeker.uploadImage(await drawChair());
    vi.spyOn(services.imageStore, 'getImage').mockImplementation(getImage);

    const { body } = await seeker.requestReading({ kind: 'palm', imageRef: image.id, inputs: {} });

    expect(body).toMatchObject({ code: 'service_unavailable' });
    expect((await seeker.getEntitlements()).freeRemaining.palm).toBe(1);
  },
);
