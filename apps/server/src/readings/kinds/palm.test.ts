import { AnalyzerBusyError } from '@fsf/vision/photo-analyzer';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { drawPalm } from '../../../../../packages/vision/test/drawn-palm';
import { pauseEngine } from '../../../test/generation-faults';
import {
  createMemoizedAnalyzer,
  createPhotoReading,
  deleteReading,
  uploadPhoto,
} from '../../../test/photo-readings';
import { createKeyHeader } from '../../../test/sample-data';
import { startSuiteServer } from '../../../test/suite-server';
import type { TestSeeker } from '../../../test/test-server';

const server = await startSuiteServer({ photoAnalyzer: createMemoizedAnalyzer() });
const palmJpeg = await drawPalm();
/** The same hand, in a photo that does not show its fate line. */
const retakeJpeg = await drawPalm({ lines: ['heart', 'head', 'life'] });

async function createSubscriber() {
  const seeker = await server.createSeeker();
  await seeker.buyProduct('subscription');
  return seeker;
}

async function createPalmRequest(seeker: TestSeeker, jpeg: Buffer) {
  return { kind: 'palm', imageRef: await uploadPhoto(seeker, jpeg), inputs: {} };
}

async function readPalm(seeker: TestSeeker, jpeg: Buffer, inputs?: object) {
  return createPhotoReading(seeker, 'palm', await uploadPhoto(seeker, jpeg), inputs);
}

describe('the free palm reading', () => {
  test('covers the four lines, the mounts and the shape', async () => {
    const { sections } = await readPalm(await server.createSeeker(), palmJpeg);

    expect(sections.map(({ key }) => key)).toEqual(
      expect.arrayContaining(['heart', 'head', 'life', 'fate', 'mounts', 'shape']),
    );
  });

  test('is followed by a request to purchase', async () => {
    const seeker = await server.createSeeker();
    await readPalm(seeker, palmJpeg);

    expect((await seeker.requestReading(await createPalmRequest(seeker, palmJpeg))).status).toBe(
      402,
    );
  });

  test('is not spent on a dark photo, which gets retake advice', async () => {
    const seeker = await server.createSeeker();
    const request = await createPalmRequest(seeker, await sharp(palmJpeg).linear(0.1).toBuffer());

    expect((await seeker.requestReading(request)).body).toEqual({
      status: 'no_subject',
      reason: 'too_dark',
    });
    expect((await seeker.getEntitlements()).freeRemaining.palm).toBe(1);
    expect(await seeker.pullRecords('reading')).toEqual([]);
  });

  test('can be retried under the same key after the pool was busy', async () => {
    const seeker = await server.createSeeker();
    const request = await createPalmRequest(seeker, palmJpeg);
    const headers = createKeyHeader();
    vi.spyOn(server.services.photoAnalyzer, 'analyzePhoto').mockRejectedValueOnce(
      new AnalyzerBusyError(),
    );

    expect(await seeker.requestReading(request, headers)).toMatchObject({
      status: 503,
      body: { code: 'busy' },
    });
    expect((await seeker.requestReading(request, headers)).body.status).toBe('done');
  });
});

test('a hand is not measured without consent', async () => {
  const seeker = await server.createSeeker();
  await seeker.request('PUT', '/consents/palm', { granted: false });
  const analyzePhoto = vi.spyOn(server.services.photoAnalyzer, 'analyzePhoto');

  const { body } = await seeker.requestReading(await createPalmRequest(seeker, palmJpeg));

  expect(body).toMatchObject({ code: 'palm_consent_required' });
  expect(analyzePhoto).not.toHaveBeenCalled();
});

describe('a hand’s first traits', () => {
  test('give a retake the same reading', async () => {
    const seeker = await createSubscriber();
    const first = await readPalm(seeker, palmJpeg);

    const retake = await readPalm(seeker, retakeJpeg);

    expect(retake.facts).toMatchObject({ usesStoredTraits: true, traits: first.facts.traits });
    expect(retake.sections).toEqual(first.sections);
  });

  test('are not replaced by a reading that was in flight when they were stored', async () => {
    const seeker = await createSubscriber();
    const barrier = pauseEngine(server.services.engine);
    const pausedReading = readPalm(seeker, retakeJpeg);
    await barrier.reached;
    vi.restoreAllMocks();
    const first = await readPalm(seeker, palmJpeg);

    barrier.release();
    await pausedReading;

    expect((await readPalm(seeker, palmJpeg)).facts.traits).toEqual(first.facts.traits);
  });

  test('do not apply to the other hand', async () => {
    const seeker = await createSubscriber();
    await readPalm(seeker, palmJpeg);

    const { facts } = await readPalm(seeker, await sharp(palmJpeg).flop().toBuffer());

    expect(facts).toMatchObject({ side: 'right', usesStoredTraits: false });
  });

  test('are replaced by reading afresh', async () => {
    const seeker = await createSubscriber();
    await readPalm(seeker, palmJpeg);
    await readPalm(seeker, retakeJpeg, { hand: 'afresh' });

    const { facts } = await readPalm(seeker, palmJpeg);

    expect(facts.traits.lines.fate).toBeUndefined();
    expect(facts.overlay.lines.fate).toBeUndefined();
  });

  test('are neither used nor changed by someone else’s hand', async () => {
    const seeker = await createSubscriber();
    const first = await readPalm(seeker, palmJpeg);

    const other = await readPalm(seeker, retakeJpeg, { hand: 'other' });

    expect(other.facts.traits.lines.fate).toBeUndefined();
    expect((await readPalm(seeker, retakeJpeg)).facts.traits).toEqual(first.facts.traits);
  });

  test.each([
    [1, true],
    [2, false],
  ])('after deleting %d of two readings, are still used: %s', async (deletedCount, expected) => {
    const seeker = await createSubscriber();
    const readings = [await readPalm(seeker, palmJpeg), await readPalm(seeker, retakeJpeg)];

    for (const { id } of readings.slice(0, deletedCount)) await deleteReading(seeker, id);

    expect((await readPalm(seeker, retakeJpeg)).facts.usesStoredTraits).toBe(expected);
  });
});

describe('the suggested shape', () => {
  test('is confirmed without a new text', async () => {
    const seeker = await server.createSeeker();
    const { imageRef, facts, sections } = await readPalm(seeker, palmJpeg);
    const generate = vi.spyOn(server.services.engine, 'generate');

    const confirmed = await createPhotoReading(seeker, 'palm', imageRef, {
      correction: { shape: facts.traits.shape },
    });

    expect(confirmed).toMatchObject({ sections, facts: { traits: { isShapeConfirmed: true } } });
    expect(generate).not.toHaveBeenCalled();
  });

  test('once changed, holds for this reading and later ones', async () => {
    const seeker = await createSubscriber();
    const { imageRef } = await readPalm(seeker, palmJpeg);

    const corrected = await createPhotoReading(seeker, 'palm', imageRef, {
      correction: { shape: 'wood' },
    });

    expect(corrected.sections[0].text).toContain('a Wood hand');
    expect((await readPalm(seeker, retakeJpeg)).facts.traits).toMatchObject({
      shape: 'wood',
      isShapeConfirmed: true,
    });
  });
});
