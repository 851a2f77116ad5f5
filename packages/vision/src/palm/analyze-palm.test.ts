import sharp, { type Sharp } from 'sharp';
import { assert, describe, expect, test } from 'vitest';
import { drawPalm, getCreasePoints, PALM_SIZE, SKIN_TONES } from '../../test/drawn-palm';
import { drawChair } from '../../test/drawn-room';
import { getDistance, getMean, getPathLength, type Point } from '../geometry';
import { loadModels } from '../models';
import { decodePhoto } from '../raster';
import { analyzePalm } from './analyze-palm';
import { LINE_NAMES, type LineName } from './corridors';

const models = await loadModels();
const palmJpeg = await drawPalm();

async function analyzeJpeg(jpeg: Buffer) {
  return analyzePalm(models, await decodePhoto(jpeg));
}

async function measurePalm(jpeg: Buffer) {
  const analysis = await analyzeJpeg(jpeg);
  assert(analysis.status === 'measured', JSON.stringify(analysis));
  return analysis;
}

function convertToPixels({ x, y }: Point): Point {
  return { x: x * PALM_SIZE.width, y: y * PALM_SIZE.height };
}

/** The mean distance in pixels from `points` to the drawn crease. It is NaN without points. */
function getTracingError(name: LineName, points: Point[] = []): number {
  const crease = getCreasePoints(name);
  return getMean(
    points
      .map(convertToPixels)
      .map((point) => Math.min(...crease.map((creasePoint) => getDistance(point, creasePoint)))),
  );
}

describe('an upright palm', async () => {
  const palm = await measurePalm(palmJpeg);

  test('with its thumb on the left is a left hand', () => {
    expect(palm.side).toBe('left');
  });

  test.each(LINE_NAMES)('has its %s line traced on the crease', (name) => {
    expect(getTracingError(name, palm.overlay.lines[name])).toBeLessThan(3);
  });

  test.each(LINE_NAMES)('has its %s line traced to about its full length', (name) => {
    const tracedLength = getPathLength(palm.overlay.lines[name]?.map(convertToPixels) ?? []);

    expect(Math.abs(tracedLength / getPathLength(getCreasePoints(name)) - 1)).toBeLessThan(0.15);
  });

  test('has Xun under the index finger and Kan at the wrist', () => {
    const { xun, kan } = palm.overlay.palaces;

    expect(getDistance(convertToPixels(xun), { x: 315, y: 490 })).toBeLessThan(35);
    expect(getDistance(convertToPixels(kan), { x: 415, y: 790 })).toBeLessThan(35);
  });
});

test.each(['light', 'dark'] as const)('traces every line on %s skin', async (tone) => {
  const { overlay } = await measurePalm(await drawPalm({ skin: SKIN_TONES[tone] }));

  for (const name of LINE_NAMES)
    expect(getTracingError(name, overlay.lines[name]), name).toBeLessThan(3);
});

test('traces a palm that lies on its side', async () => {
  const { overlay } = await measurePalm(await sharp(palmJpeg).rotate(90).toBuffer());

  const uprightPoints = overlay.lines.life?.map(({ x, y }) => ({ x: y, y: 1 - x }));
  expect(getTracingError('life', uprightPoints)).toBeLessThan(3);
});

test('reads a mirrored palm as the other hand', async () => {
  expect(await measurePalm(await sharp(palmJpeg).flop().toBuffer())).toMatchObject({
    side: 'right',
  });
});

test('reports nothing about lines that are not there', async () => {
  const { overlay, lineTraits } = await measurePalm(await drawPalm({ lines: ['heart', 'head'] }));

  expect(Object.keys(overlay.lines)).toEqual(['heart', 'head']);
  expect(lineTraits).toEqual({ heart: expect.anything(), head: expect.anything() });
});

test('refuses a hand without creases', async () => {
  expect(await analyzeJpeg(await drawPalm({ lines: [] }))).toEqual({
    status: 'no_subject',
    reason: 'lines_unclear',
  });
});

test('refuses a chair without retake advice', async () => {
  expect(await analyzeJpeg(await drawChair())).toEqual({ status: 'no_subject' });
});

test.each([
  ['too_dark', (image: Sharp) => image.linear(0.15)],
  ['blurred', (image: Sharp) => image.blur(12)],
])('refuses a palm that is %s', async (reason, degradeImage) => {
  const jpeg = await degradeImage(sharp(palmJpeg)).toBuffer();

  expect(await analyzeJpeg(jpeg)).toEqual({ status: 'no_subject', reason });
});
