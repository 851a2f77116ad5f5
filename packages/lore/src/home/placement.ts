import type { Mansion, Rating } from '@fsf/metaphysics';
import type { Compensation, UserRating, Verdict } from '@fsf/metaphysics/home/advice';

import { MANSION_LORE } from '../directions';
import { formatPerson, formatPossessive } from '../named-person';
import { formatSector } from '../names';
import { getResident, type NamedResident } from './labels';
import { LAYOUT_CHECK_LORE } from './layout-checks';
import { FIT_PROBLEM_TEXTS } from './problems';

export const COMPASS_SENSITIVE_TEXT = 'Would change if your compass is 10° out.';
export const COMPASS_STABLE_TEXT = 'Still holds if your compass is 10° out.';
export const UNSUITABLE_HEADING_TEXT =
  'A good position matters more than a good direction, and no place here has both.';

export const VERDICT_NAMES: Record<Rating, string> = {
  good: 'Well placed',
  neutral: 'Workable',
  caution: 'Better moved',
};

export const MANSION_RATING_NAMES: Record<Mansion, string> = {
  shengQi: 'Best',
  tianYi: 'Good',
  yanNian: 'Good',
  fuWei: 'Good',
  huoHai: 'Mild caution',
  wuGui: 'Caution',
  liuSha: 'Caution',
  jueMing: 'Caution',
};

/** "Headboard on the west wall" or "Sit facing east". */
export function formatPlacement({ piece, heading }: Verdict): string {
  return piece.kind === 'bed'
    ? `Headboard on the ${formatSector(heading)} wall`
    : `Sit facing ${formatSector(heading)}`;
}

/** For the middle of a line: "head west" or "facing east". */
export function formatHeading({ piece, heading }: Verdict): string {
  return piece.kind === 'bed' ? `head ${formatSector(heading)}` : `facing ${formatSector(heading)}`;
}

/** One sentence on the form of a position: its most serious fault, or that it has none. */
export function describeForm({ piece, fitProblem, findings }: Verdict): string {
  if (fitProblem) return FIT_PROBLEM_TEXTS[fitProblem];
  const [finding] = findings;
  if (finding) return `${LAYOUT_CHECK_LORE[finding.check].observation}.`;
  return piece.kind === 'bed' || piece.kind === 'desk'
    ? 'Solid behind you, with the door in view.'
    : 'It fits here, and blocks nothing.';
}

/** "Kua 1 · Huo Hai". */
export function formatUserRating({ kua, mansion }: UserRating): string {
  return `Kua ${kua} · ${MANSION_LORE[mansion].name}`;
}

export function describeCompensation(
  { residentId, source, direction }: Compensation,
  residents: readonly NamedResident[],
): string {
  const resident = getResident(residents, residentId);
  switch (source) {
    case 'desk':
      return `In return, ${formatPossessive(resident)} desk can face ${formatSector(direction)}, a good direction.`;
    case 'front_door':
      return `In return, the front door faces ${formatSector(direction)}, which is good for ${formatPerson(resident)}.`;
    case 'seat':
      return `In return, turn ${formatPossessive(resident)} usual seat to face ${formatSector(direction)}.`;
  }
}
