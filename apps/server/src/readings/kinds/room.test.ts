import { describe, expect, test, vi } from 'vitest';
import { drawEmptyRoom, drawRoom } from '../../../../../packages/vision/test/drawn-room';
import { createFixedEngine } from '../../../test/engines';
import {
  createMemoizedAnalyzer,
  createPhotoReading,
  uploadPhoto,
} from '../../../test/photo-readings';
import { startSuiteServer } from '../../../test/suite-server';

const server = await startSuiteServer({ photoAnalyzer: createMemoizedAnalyzer() });
const roomJpeg = await drawRoom();
const emptyRoomJpeg = await drawEmptyRoom();

const BEDROOM = { roomType: 'bedroom' };
const CORRECTED_BEDROOM = {
  ...BEDROOM,
  correction: { furnishings: ['plant', 'mirror'], clutter: 'tidy' },
};

async function createSeekerWithPhoto(jpeg: Buffer) {
  const seeker = await server.createSeeker();
  const imageRef = await uploadPhoto(seeker, jpeg);
  return {
    ...seeker,
    readRoom: (inputs: object) => createPhotoReading(seeker, 'room', imageRef, inputs),
    requestRoom: (inputs: object) => seeker.requestReading({ kind: 'room', imageRef, inputs }),
  };
}

test('a facing of 0° is north', async () => {
  const seeker = await createSeekerWithPhoto(roomJpeg);

  const { facts } = await seeker.readRoom({ ...BEDROOM, facing: 0 });

  expect(facts.view.map(({ direction }) => direction)).toEqual(['NW', 'N', 'NE']);
});

test.each([{}, { roomType: 'garage' }, { ...BEDROOM, facing: 360 }, { ...BEDROOM, facing: -1 }])(
  'the inputs %j are refused',
  async (inputs) => {
    const seeker = await createSeekerWithPhoto(roomJpeg);

    expect((await seeker.requestRoom(inputs)).status).toBe(400);
  },
);

test('the second room reading needs a purchase', async () => {
  const seeker = await createSeekerWithPhoto(roomJpeg);
  await seeker.readRoom(BEDROOM);

  expect((await seeker.requestRoom(BEDROOM)).status).toBe(402);
});

test('an engine outage leaves the photo and the free reading for a retry', async () => {
  const seeker = await createSeekerWithPhoto(roomJpeg);
  const generate = vi
    .spyOn(server.services.engine, 'generate')
    .mockRejectedValue(new Error('outage'));
  expect((await seeker.requestRoom(BEDROOM)).body).toMatchObject({ status: 'failed' });
  generate.mockRestore();

  expect((await seeker.requestRoom(BEDROOM)).body).toMatchObject({ status: 'done' });
});

describe('an empty room', () => {
  test('is refused by the template engine at no charge', async () => {
    const seeker = await createSeekerWithPhoto(emptyRoomJpeg);

    expect((await seeker.requestRoom(BEDROOM)).body).toEqual({ status: 'no_subject' });
    expect((await seeker.getEntitlements()).freeRemaining.room).toBe(1);
  });

  test('is read if the engine accepts it', async () => {
    const seeker = await createSeekerWithPhoto(emptyRoomJpeg);
    vi.spyOn(server.services.engine, 'generate').mockImplementation(createFixedEngine().generate);

    const { facts } = await seeker.readRoom(BEDROOM);

    expect(facts.contents).toMatchObject({ isFurnishedRoom: false, items: [] });
  });
});

describe('a correction', () => {
  test('replaces the reading with advice on the corrected contents', async () => {
    const seeker = await createSeekerWithPhoto(roomJpeg);
    await seeker.readRoom(BEDROOM);

    const { id, facts, sections } = await seeker.readRoom(CORRECTED_BEDROOM);

    expect(facts.contents.items).toEqual([
      { furnishing: 'plant', box: expect.anything() },
      { furnishing: 'mirror' },
    ]);
    expect(sections.map(({ title }) => title)).toContain('Cover the mirror at night');
    expect(await seeker.pullRecords('reading')).toMatchObject([{ id }]);
  });

  test('is granted three times for a photo, also when requests race', async () => {
    const seeker = await createSeekerWithPhoto(roomJpeg);
    await seeker.readRoom(BEDROOM);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => seeker.requestRoom(CORRECTED_BEDROOM)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
    expect(await seeker.pullRecords('reading')).toHaveLength(1);
  });

  test('that fails leaves the reading as it was', async () => {
    const seeker = await createSeekerWithPhoto(roomJpeg);
    const { id, ...data } = await seeker.readRoom(BEDROOM);
    vi.spyOn(server.services.engine, 'generate').mockRejectedValue(new Error('outage'));

    expect((await seeker.requestRoom(CORRECTED_BEDROOM)).body).toEqual({ status: 'failed' });
    expect(await seeker.pullRecords('reading')).toEqual([{ kind: 'reading', id, data }]);
  });

  test('is refused for a photo that has no reading', async () => {
    const seeker = await createSeekerWithPhoto(roomJpeg);

    expect((await seeker.requestRoom(CORRECTED_BEDROOM)).status).toBe(404);
  });
});
