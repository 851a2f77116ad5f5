import { expect, test } from 'vitest';
import type { CocoClass } from './coco-classes';
import type { Detection } from './detect-objects';
import { hasRoomFurniture, isPortrait } from './room-check';

function createDetection(label: CocoClass, area: number): Detection {
  return { label, score: 0.6, box: { x: 0, y: 0, width: 1, height: area } };
}

test.each([
  ['a bed across the room', true, [createDetection('bed', 0.3)]],
  ['a chair and a screen', true, [createDetection('chair', 0.1), createDetection('tv', 0.03)]],
  ['a lone chair', false, [createDetection('chair', 0.1)]],
  [
    'a close-up of a chair beside a plant',
    false,
    [createDetection('chair', 0.5), createDetection('potted plant', 0.02)],
  ],
  ['a table top that fills the frame', false, [createDetection('dining table', 0.9)]],
  [
    'ornaments without furniture',
    false,
    [createDetection('vase', 0.1), createDetection('clock', 0.1)],
  ],
])('whether %s makes a room: %s', (_scene, expected, objects) => {
  expect(hasRoomFurniture(objects)).toBe(expected);
});

test('a person makes a portrait only when large in the frame', () => {
  expect(isPortrait([createDetection('person', 0.5)])).toBe(true);
  expect(isPortrait([createDetection('person', 0.05)])).toBe(false);
});
