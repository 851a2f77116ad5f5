import type { Crystal } from '@fsf/lore/crystals';
import { createRandom, createRange, type Random } from '@fsf/metaphysics';
import { Path } from 'react-native-svg';

function pickInteger(random: Random, min: number, max: number): number {
  return Math.round(min + random() * (max - min));
}

function createBands(random: Random): string {
  return createRange(1, 8)
    .map((index) => `M0 ${index * 12 + pickInteger(random, -3, 3)}c25 -22 55 10 100 -18`)
    .join('');
}

function createSpeckles(random: Random): string {
  return createRange(1, 70)
    .map(() => `M${pickInteger(random, 12, 88)} ${pickInteger(random, 10, 88)}l0.4 0.3`)
    .join('');
}

function createVeins(random: Random): string {
  const createStep = () => `l${pickInteger(random, 6, 14)} ${pickInteger(random, -11, 7)}`;
  return createRange(1, 5)
    .map((index) => `M8 ${index * 19}${createRange(1, 9).map(createStep).join('')}`)
    .join('');
}

/** The stone's markings. They are seeded by its id, so each kind always looks the same. */
export function CrystalPattern({ crystal: { id, look } }: { crystal: Crystal }) {
  const random = createRandom(id);

  switch (look.pattern) {
    case 'plain':
      return null;
    case 'banded':
      return (
        <>
          <Path d={createBands(random)} stroke={look.dark} strokeWidth={4} strokeOpacity={0.45} />
          <Path d={createBands(random)} stroke={look.light} strokeWidth={1.4} strokeOpacity={0.8} />
        </>
      );
    case 'speckled':
      return (
        <Path d={createSpeckles(random)} stroke="#FBE9AE" strokeWidth={1.3} strokeOpacity={0.85} />
      );
    case 'veined':
      return (
        <Path d={createVeins(random)} stroke={look.dark} strokeWidth={1.1} strokeOpacity={0.7} />
      );
  }
}
