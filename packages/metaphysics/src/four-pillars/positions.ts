import type { Pillar } from '../pillar';
import type { FourPillars } from './four-pillars';

export const PILLAR_POSITIONS = ['year', 'month', 'day', 'hour'] as const;
export type PillarPosition = (typeof PILLAR_POSITIONS)[number];
export type Pillars = Pick<FourPillars, PillarPosition>;

/** The pillars that are known, in the order of `PILLAR_POSITIONS`. */
export function listPillars(pillars: Pillars): { position: PillarPosition; pillar: Pillar }[] {
  return PILLAR_POSITIONS.flatMap((position) => {
    const pillar = pillars[position];
    return pillar ? [{ position, pillar }] : [];
  });
}
