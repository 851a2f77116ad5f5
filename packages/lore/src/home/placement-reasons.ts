import { getAnnualStars, rateStar, type Rating } from '@fsf/metaphysics';
import {
  LAYOUT_CHECKS,
  type Compensation,
  type NatalStar,
  type UserRating,
  type Verdict,
} from '@fsf/metaphysics/home/advice';

import { MANSION_LORE } from '../directions';
import type { Explanation, ExplanationPoint } from '../explanation';
import { formatPerson } from '../named-person';
import { SECTOR_NAMES, formatSector } from '../names';
import { STAR_LORE } from '../stars';
import { getResident, type NamedResident } from './labels';
import { LAYOUT_CHECK_LORE } from './layout-checks';
import { MANSION_RATING_NAMES, describeCompensation } from './placement';
import { FIT_PROBLEM_TEXTS } from './problems';

const NATAL_TITLES: Record<Rating, string> = {
  good: 'A room that the house favours',
  neutral: 'A neutral room in this house',
  caution: 'A room with a heavy star',
};

const ANNUAL_TITLES: Record<Rating, string> = {
  good: 'A lucky sector, for now',
  neutral: 'A neutral sector, for now',
  caution: 'A sector to keep quiet, for now',
};

export function explainUserRating(
  { residentId, kua, direction, mansion, rating }: UserRating,
  residents: readonly NamedResident[],
): ExplanationPoint {
  const { name, meaning } = MANSION_LORE[mansion];
  return {
    rating,
    title: `${MANSION_RATING_NAMES[mansion]} for ${formatPerson(getResident(residents, residentId))}`,
    text: `${SECTOR_NAMES[direction]} is ${name}, ${meaning}, for Kua ${kua}.`,
    term: 'eightMansions',
  };
}

export function explainNatalStar({ role, star, rating }: NatalStar): ExplanationPoint {
  const { theme } = STAR_LORE[star];
  return {
    rating,
    title: NATAL_TITLES[rating],
    text:
      role === 'mountain'
        ? `Its mountain star, which governs rest, is ${star}, the star of ${theme}.`
        : `Its water star, which governs work, is ${star}, the star of ${theme}.`,
    term: role === 'mountain' ? 'mountainStar' : 'waterStar',
  };
}

function explainForm({ fitProblem, findings }: Verdict): ExplanationPoint[] {
  const points = findings.map(({ check }): ExplanationPoint => {
    const { observation, reason, remedy } = LAYOUT_CHECK_LORE[check];
    const rating = LAYOUT_CHECKS[check].severity === 'low' ? 'neutral' : 'caution';
    return { rating, title: observation, text: `${reason} ${remedy}`, term: 'form' };
  });
  if (fitProblem)
    return [
      { rating: 'caution', title: 'It doesn’t fit here', text: FIT_PROBLEM_TEXTS[fitProblem] },
      ...points,
    ];
  if (points.length > 0) return points;
  return [
    {
      rating: 'good',
      title: 'A sheltered position',
      text: 'A solid wall behind, out of line with the door.',
      term: 'form',
    },
  ];
}

function explainSector(
  { sector, wedgeSector, annualStar }: Verdict,
  chineseYear: number,
): ExplanationPoint[] {
  const rating = rateStar(annualStar);
  const annualPoint: ExplanationPoint = {
    rating,
    title: ANNUAL_TITLES[rating],
    text: `Star ${annualStar} is in the ${formatSector(sector)} until 3 February. Star ${getAnnualStars(chineseYear + 1)[sector]} follows, so look again then.`,
    term: 'flyingStars',
  };
  if (!wedgeSector) return [annualPoint];
  const text = `The nine-square grid puts it in the ${formatSector(sector)}. Schools that cut the home into wedges would say ${formatSector(wedgeSector)}.`;
  return [annualPoint, { rating: 'neutral', title: 'Close to a boundary', text, term: 'sector' }];
}

export function explainPlacement(
  verdict: Verdict,
  compensations: readonly Compensation[],
  residents: readonly NamedResident[],
  chineseYear: number,
): Explanation {
  const { piece, heading, userRatings, natalStar } = verdict;
  const isCompromise = new Set(userRatings.map(({ rating }) => rating)).size > 1;
  const userPoints = userRatings.map((userRating) => {
    const point = explainUserRating(userRating, residents);
    const compensation = compensations.find(
      ({ residentId }) => residentId === userRating.residentId,
    );
    return compensation
      ? { ...point, text: `${point.text} ${describeCompensation(compensation, residents)}` }
      : point;
  });

  return {
    title:
      piece.kind === 'bed'
        ? `Why the ${formatSector(heading)} wall?`
        : `Why face ${formatSector(heading)}?`,
    summary: isCompromise
      ? 'No direction suits you both, which is common. One gains here, and the other elsewhere.'
      : 'The shape of the room comes first, then the house’s stars, then personal directions.',
    points: [
      ...userPoints,
      ...explainForm(verdict),
      ...(natalStar ? [explainNatalStar(natalStar)] : []),
      ...explainSector(verdict, chineseYear),
    ],
  };
}
