import { addDays, createRange } from '@fsf/metaphysics';
import type { SeekerRecords } from '@fsf/server/readings/seeker-records';
import { expect, test } from 'vitest';
import { checkDailyReadings } from '../../../scripts/model-vetting/text-checks';
import { generateDailyText } from '../../../scripts/model-vetting/vet-engine';
import { createSamplePlan, createSampleSeekers, FIRE_TIGER } from '../test/sample-seekers';
import { createTemplateEngine } from './index';

const engine = createTemplateEngine();

function generateDailyReadings(seeker: SeekerRecords, firstDate: string) {
  return Promise.all(
    createRange(0, 59).map((offset) =>
      generateDailyText(engine, seeker, addDays(firstDate, offset)),
    ),
  );
}

// Each seeker starts on another date, so the runs cover every season and several year boundaries.
const readingsBySeeker = await Promise.all(
  createSampleSeekers(200).map((seeker, index) =>
    generateDailyReadings(seeker, addDays('2026-12-01', index * 5)),
  ),
);

test('over 200 profiles and 60 days, readings use two facts, contradict none, never repeat and have no banned term', () => {
  expect(readingsBySeeker.flatMap(checkDailyReadings)).toEqual([]);
});

test('no seeker is given the same opening sentence twice in 60 days', () => {
  const openingCounts = readingsBySeeker.map(
    (readings) => new Set(readings.map(({ forecast }) => forecast.split('. ')[0])).size,
  );

  expect(Math.min(...openingCounts)).toBe(60);
});

test('no seeker is given the same closing action twice in 60 days', () => {
  const actionCounts = readingsBySeeker.map(
    (readings) => new Set(readings.map(({ forecast }) => forecast.split('. ').at(-1))).size,
  );

  expect(Math.min(...actionCounts)).toBe(60);
});

test('every forecast is under 50 words', () => {
  const wordCounts = readingsBySeeker.flat().map(({ forecast }) => forecast.split(' ').length);

  expect(Math.max(...wordCounts)).toBeLessThan(50);
});

test('a tip names the room of the floor plan that holds the star', async () => {
  // This plan's living room is in the south-east, where star 9 sits in 2026.
  const readings = await generateDailyReadings(
    { ...FIRE_TIGER, floorPlan: createSamplePlan(0) },
    '2026-06-01',
  );

  const tips = readings.map(({ tip }) => tip).filter((tip) => /star 9/i.test(tip));

  expect(tips).toEqual(Array(5).fill(expect.stringContaining('your living room')));
});
