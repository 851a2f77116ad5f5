import { ELEMENTS, type Branch, type Element } from '@fsf/metaphysics';

import type { CrystalEntry } from './crystal-entries/crystal-entry';
import { EARTH_CRYSTALS } from './crystal-entries/earth';
import { FIRE_CRYSTALS } from './crystal-entries/fire';
import { METAL_CRYSTALS } from './crystal-entries/metal';
import { WATER_CRYSTALS } from './crystal-entries/water';
import { WOOD_CRYSTALS } from './crystal-entries/wood';

export type Crystal = CrystalEntry & { element: Element; birthMonths: number[]; care: string };

const ENTRIES: Record<Element, CrystalEntry[]> = {
  wood: WOOD_CRYSTALS,
  fire: FIRE_CRYSTALS,
  earth: EARTH_CRYSTALS,
  metal: METAL_CRYSTALS,
  water: WATER_CRYSTALS,
};

/** The Gregorian months of each element's season. Earth takes the month that closes each season. */
const SEASON_MONTHS: Record<Element, number[]> = {
  wood: [2, 3],
  fire: [5, 6],
  earth: [1, 4, 7, 10],
  metal: [8, 9],
  water: [11, 12],
};

const CARE_TEXTS: Record<CrystalEntry['careKind'], string> = {
  washable: 'Wash it in lukewarm, soapy water and dry it with a soft cloth.',
  fades: 'Rinse it in lukewarm water. Keep it out of strong sun, which can fade its colour.',
  wipeOnly: 'Wipe it with a damp cloth. It can chip, so spare it knocks and sudden heat.',
  soft: 'Dust it with a soft cloth and never soak it. It scratches easily, so store it on its own.',
  rusts: 'Keep it dry, since damp tarnishes it. A soft brush is all that it needs.',
  toxicDust:
    'Wipe it with a dry cloth. It contains copper, so keep it away from food, drink, children and pets.',
};

export const CRYSTALS: Crystal[] = ELEMENTS.flatMap((element) =>
  ENTRIES[element].map((entry) => ({
    ...entry,
    element,
    birthMonths: SEASON_MONTHS[element],
    care: CARE_TEXTS[entry.careKind],
  })),
);

export function findCrystal(id: string): Crystal | undefined {
  return CRYSTALS.find((crystal) => crystal.id === id);
}

/** Crystals that match both the animal and the month come first, then the animal, then the month. */
export function getBirthCrystals(zodiac: Branch, birthMonth: number): Crystal[] {
  const getScore = ({ zodiacs, birthMonths }: Crystal) =>
    (zodiacs.includes(zodiac) ? 2 : 0) + (birthMonths.includes(birthMonth) ? 1 : 0);
  return CRYSTALS.filter((crystal) => getScore(crystal) > 0).sort(
    (first, second) => getScore(second) - getScore(first),
  );
}
