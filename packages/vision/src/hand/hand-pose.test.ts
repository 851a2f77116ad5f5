import { expect, test } from 'vitest';
import type { Hand } from './find-hand';
import { findPoseFault, suggestHandShape } from './hand-pose';

/** Landmarks with the thumb on the left. Lengths other than `palmLength` are ratios of it. */
function createHand({
  palmLength = 400,
  palmWidth = 0.59,
  fingerLength = 0.85,
  handedness = 0.05,
} = {}): Hand {
  const wrist = { x: 0, y: 0 };
  const thumb = [1, 2, 3, 4].map((joint) => ({ x: -0.2 * joint, y: -0.15 * joint }));
  const fingers = [-0.5, 0, 0.25, 0.5].flatMap((position) =>
    [0, 1, 2, 3].map((joint) => ({ x: position * palmWidth, y: -1 - (fingerLength * joint) / 3 })),
  );
  const landmarks = [wrist, ...thumb, ...fingers].map(({ x, y }) => ({
    x: x * palmLength,
    y: y * palmLength,
  }));
  return { landmarks, handedness, presence: 1 };
}

test.each([
  ['an open palm', {}, undefined],
  ['a right hand with the outline of a left palm', { handedness: 0.95 }, 'back_of_hand'],
  ['a fist', { fingerLength: 0.1 }, 'hand_not_open'],
  ['a hand seen edge-on', { palmWidth: 0.2 }, 'hand_not_open'],
  ['a distant hand', { palmLength: 80 }, 'too_far'],
])('finds the pose fault of %s', (_name, proportions, expectedFault) => {
  expect(findPoseFault(createHand(proportions))).toBe(expectedFault);
});

test.each([
  ['wood', { palmWidth: 0.5, fingerLength: 0.95 }],
  ['fire', { palmWidth: 0.7, fingerLength: 0.95 }],
  ['earth', { palmWidth: 0.7, fingerLength: 0.75 }],
  ['metal', { palmWidth: 0.6, fingerLength: 0.84 }],
  ['water', { palmWidth: 0.5, fingerLength: 0.75 }],
])('suggests the %s shape for %o', (expectedShape, proportions) => {
  expect(suggestHandShape(createHand(proportions))).toBe(expectedShape);
});
