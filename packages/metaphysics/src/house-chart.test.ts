import { expect, test } from 'vitest';
import { describeInDeviceZones } from '../test/device-zones';
import { mountains } from '../test/fixtures/mountains.json';
import { charts, sectorOrder } from '../test/fixtures/xuan-kong.json';
import { getMountainAtBearing, houseChart, MOUNTAINS, type Period, type Sector } from '.';

const START_BEARINGS = new Map(mountains.map(({ code, from }) => [code, from]));

describeInDeviceZones('house charts', () => {
  test('the 24 mountains agree', () => {
    const actual = MOUNTAINS.map(({ direction, position, ...mountain }) => ({
      ...mountain,
      sector: direction,
      dragon: ['earth', 'heaven', 'human'][position - 1],
    }));

    expect(mountains).toMatchObject(actual);
  });

  test.each([0, 7.5, 14.99])('all 216 charts agree at %d° into the facing mountain', (degrees) => {
    const actual = charts.map((row) => {
      const chart = houseChart({
        period: row.period as Period,
        facing: Number(START_BEARINGS.get(row.facing)) + degrees,
      });
      const cells = sectorOrder.map((sector) => chart.sectors[sector as Sector]);
      return {
        period: chart.period,
        facing: chart.facing.code,
        sitting: chart.sitting.code,
        type: chart.type,
        mountain: cells.map((cell) => cell.mountain),
        water: cells.map((cell) => cell.water),
        base: cells.map((cell) => cell.base),
      };
    });

    expect(actual).toEqual(charts);
  });
});

test.each([0, 360, -1, 720])('a bearing of %i° is in N2', (degrees) => {
  expect(getMountainAtBearing(degrees).code).toBe('N2');
});

test('a period outside 1 to 9 is rejected', () => {
  expect(() => houseChart({ period: 10 as Period, facing: 0 })).toThrow('period must be');
});
