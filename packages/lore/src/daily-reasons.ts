import {
  getAnnualStars,
  getAnnualStarSector,
  getChineseYear,
  getElementBalance,
  getTenGod,
  type CalendarDay,
  type DayFacts,
  type DerivedChart,
  type ElementRelation,
  type Kua,
  type Star,
  type Stem,
} from '@fsf/metaphysics';
import { explainDayRating } from './day-reasons';
import { explainStrengthening } from './element-reasons';
import type { Explanation, ExplanationPoint } from './explanation';
import { TEN_GOD_LORE } from './four-pillars/ten-gods';
import { explainDirection } from './kua-reasons';
import { findSectors, findStars } from './mentions';
import { addArticle, ELEMENT_NAMES, formatPillar, formatSector, formatStem } from './names';
import { SOLAR_TERM_LORE } from './solar-terms';
import { explainAnnualCenter, explainSectorStar } from './star-reasons';

/** Each completes "The day's element … your year element". */
const ELEMENT_VERBS: Record<ElementRelation, string> = {
  same: 'matches',
  generates: 'feeds',
  generatedBy: 'draws on',
  controls: 'restrains',
  controlledBy: 'gives way to',
};

function explainDayElement({
  almanac,
  aura,
  dayElement,
  elementRelation,
}: DayFacts): ExplanationPoint {
  return {
    title: `Today is ${addArticle(formatPillar(almanac.pillar))} day`,
    text: `Each day has an element too. This one’s ${ELEMENT_NAMES[dayElement]} ${ELEMENT_VERBS[elementRelation]} the ${ELEMENT_NAMES[aura.reason.yearElement]} of your birth year.`,
    term: 'fiveElements',
  };
}

function explainTenGod(dayMaster: Stem, dayStem: Stem): ExplanationPoint {
  return {
    title: 'In your full birth chart',
    text: `You were born on a ${formatStem(dayMaster)} day. To that, today’s ${formatStem(dayStem)} stands for ${TEN_GOD_LORE[getTenGod(dayMaster, dayStem)].theme}.`,
    term: 'fourPillars',
  };
}

/** Every fact that a forecast may rest on, whichever engine wrote it. */
export function explainForecast(day: DayFacts, dayMaster: Stem): Explanation {
  const { pillar, term, isTermStart } = day.almanac;
  const explanation = explainDayRating(day);
  const points = [
    ...explanation.points,
    explainDayElement(day),
    explainTenGod(dayMaster, pillar.stem),
  ];
  if (isTermStart) {
    points.push({
      title: `The first day of ${SOLAR_TERM_LORE[term].name}`,
      text: 'The Chinese calendar has 24 short seasons, and this one begins today.',
      term: 'solarTerm',
    });
  }
  return { ...explanation, points };
}

function explainStarTip(kua: Kua, star: Star, chineseYear: number): Explanation {
  const sector = getAnnualStarSector(chineseYear, star);
  const stars = getAnnualStars(chineseYear);
  const directions =
    sector === 'C'
      ? 'The centre is the middle of your floor.'
      : `To find this one, stand in the middle of your home with a compass, and look ${formatSector(sector)}.`;
  return {
    ...explainSectorStar(kua, sector, stars, explainAnnualCenter(chineseYear)),
    summary: `Each year, nine numbered “stars” settle in nine parts of every home. ${directions}`,
  };
}

/** Explains the star, Kua direction or missing element that `tip` names. Undefined if it names none. */
export function explainTip(
  tip: string,
  chart: DerivedChart,
  date: CalendarDay,
): Explanation | undefined {
  const [star] = findStars(tip);
  if (star) return explainStarTip(chart.kua, star, getChineseYear(date));

  const direction = findSectors(tip).find((sector) => sector !== 'C');
  if (direction && tip.includes('Kua')) return explainDirection(chart.kua, direction);

  const { missing } = getElementBalance(chart.elementScores);
  const element = missing.find((candidate) => tip.includes(ELEMENT_NAMES[candidate]));
  return element && explainStrengthening(element, chart.elementScores);
}
