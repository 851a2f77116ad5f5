import sharp from 'sharp';
import { assert, describe, expect, test } from 'vitest';
import { drawChair, drawEmptyRoom, drawRoom } from '../../test/drawn-room';
import { renderSvg } from '../../test/render-svg';
import { getSum } from '../geometry';
import { loadModels } from '../models';
import { decodePhoto } from '../raster';
import { analyzeRoom } from './analyze-room';
import { measureClutter } from './clutter';
import { measurePalette } from './palette';

const models = await loadModels();

async function measureRoom(jpeg: Buffer) {
  const analysis = analyzeRoom(models, await decodePhoto(jpeg));
  assert(analysis.status === 'measured', JSON.stringify(analysis));
  return analysis.contents;
}

describe('a furnished room', async () => {
  const room = await measureRoom(await drawRoom());

  test('passes the check', () => {
    expect(room.isFurnishedRoom).toBe(true);
  });

  test('has its plant marked where it was drawn', () => {
    const box = room.items.find(({ furnishing }) => furnishing === 'plant')?.box;

    assert(box);
    expect(box.x + box.width / 2).toBeCloseTo(785 / 1024, 1);
    expect(box.y + box.height).toBeCloseTo(552 / 768, 1);
  });

  test('has a palette that sums to 100', () => {
    expect(getSum(Object.values(room.palette))).toBe(100);
  });

  test('with a bare floor is tidy', () => {
    expect(room.clutter).toBe('tidy');
  });
});

test('an empty room fails the check but is still measured', async () => {
  expect(await measureRoom(await drawEmptyRoom())).toMatchObject({
    isFurnishedRoom: false,
    items: [],
  });
});

test('a lone chair fails the check', async () => {
  expect(await measureRoom(await drawChair())).toMatchObject({ isFurnishedRoom: false });
});

test('a floor strewn with things is crowded', async () => {
  const things = Array.from({ length: 120 }, (_, index) => {
    const position = `${(index * 83) % 800} ${200 + ((index * 47) % 400)}`;
    return `<rect width="70" height="20" fill="#333" transform="translate(${position}) rotate(${index * 37})"/>`;
  });
  const jpeg = await renderSvg({ width: 800, height: 600 }, [
    '<rect width="800" height="600" fill="#ddd"/>',
    ...things,
  ]);

  expect(measureClutter(await decodePhoto(jpeg))).toBe('crowded');
});

test.each([
  ['daylight', [1, 1, 1]],
  ['a warm lamp', [1, 0.9, 0.75]],
])('a half white, half green wall is Metal and Wood under %s', async (_light, channelGains) => {
  const wall = await renderSvg({ width: 200, height: 50 }, [
    '<rect width="200" height="50" fill="#eee"/>',
    '<rect width="100" height="50" fill="#3f8a5b"/>',
  ]);
  const litWall = await sharp(wall).linear(channelGains, [0, 0, 0]).toBuffer();

  const palette = measurePalette(await decodePhoto(litWall));

  expect(palette).toMatchObject({ metal: expect.closeTo(50, -1), wood: expect.closeTo(50, -1) });
});
