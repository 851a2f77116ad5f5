import { expect, test } from 'vitest';
import type { Point } from '../geometry';
import { classifyLines } from './line-traits';

function createSegment(from: Point, to: Point): Point[] {
  return Array.from({ length: 11 }, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / 10,
    y: from.y + ((to.y - from.y) * index) / 10,
  }));
}

test('a heart line that turns up to the fingers is curved and ends in Li', () => {
  const bend = { x: 150, y: 90 };
  const heart = [
    ...createSegment({ x: 220, y: 100 }, bend),
    ...createSegment(bend, { x: 118, y: 48 }),
  ];

  expect(classifyLines({ heart }).heart).toEqual({
    length: 'medium',
    course: 'curved',
    endPalace: 'li',
  });
});

test('a head line that reaches the heel of the hand is long and sloping', () => {
  const head = createSegment({ x: 50, y: 78 }, { x: 185, y: 180 });

  expect(classifyLines({ head }).head).toEqual({
    length: 'long',
    course: 'sloping',
    endPalace: 'qian',
  });
});

test('a head line that stops in the hollow is short and level', () => {
  const head = createSegment({ x: 50, y: 85 }, { x: 140, y: 105 });

  expect(classifyLines({ head }).head).toEqual({
    length: 'short',
    course: 'level',
    endPalace: 'mingTang',
  });
});
