import { getElementBalance, type DerivedChart } from './chart';
import { SECTOR_ELEMENTS, type Sector } from './directions';
import { getElementRelation, getRelatedElement, type Element } from './elements';
import { STAR_ELEMENTS, getAnnualStars, rateStar, type Star } from './flying-stars';
import { rateDirection, type Mansion } from './kua';

type ElementRule = 'bridgeControl' | 'drainExcess' | 'supplyMissing' | 'supportSector';

export type SectorRemedy =
  | { rule: 'drainStar' | 'useStar' | 'keepClear' }
  | { rule: 'avoidDirection' | 'useDirection'; mansion: Mansion }
  | { rule: ElementRule; element: Element };

interface SectorRemedies {
  sector: Sector;
  star: Star;
  cures: SectorRemedy[];
  /** Never empty. */
  enhancers: SectorRemedy[];
}

/** An added element must not control a lucky star, nor strengthen any other star. */
function isCompatibleWithStar(element: Element, star: Star): boolean {
  const relation = getElementRelation(element, STAR_ELEMENTS[star]);
  if (rateStar(star) === 'good') return relation !== 'controls';
  return relation !== 'same' && relation !== 'generates';
}

function getElementCures(chart: DerivedChart, sectorElement: Element, star: Star): SectorRemedy[] {
  const element = getRelatedElement(sectorElement, 'generates');
  if (!isCompatibleWithStar(element, star)) return [];
  if (getElementRelation(sectorElement, chart.yearElement) === 'controls') {
    return [{ rule: 'bridgeControl', element }];
  }
  const { strongest } = getElementBalance(chart.elementScores);
  return sectorElement === strongest ? [{ rule: 'drainExcess', element }] : [];
}

/** Picks the sector's own element or its generator, whichever the chart has less of. */
function getElementEnhancer(
  { elementScores }: DerivedChart,
  sectorElement: Element,
  star: Star,
): SectorRemedy {
  const [element] = [sectorElement, getRelatedElement(sectorElement, 'generatedBy')]
    .filter((candidate) => isCompatibleWithStar(candidate, star))
    .sort((first, second) => elementScores[first] - elementScores[second]);
  if (!element) return { rule: 'keepClear' };
  return { rule: elementScores[element] === 0 ? 'supplyMissing' : 'supportSector', element };
}

/** What one person should calm and encourage in a sector, from their chart and the annual star. */
export function getSectorRemedies(
  chart: DerivedChart,
  sector: Sector,
  chineseYear: number,
): SectorRemedies {
  const star = getAnnualStars(chineseYear)[sector];
  const cures: SectorRemedy[] = [];
  const enhancers: SectorRemedy[] = [];

  if (rateStar(star) === 'good') enhancers.push({ rule: 'useStar' });
  else cures.push({ rule: 'drainStar' });

  cures.push(...getElementCures(chart, SECTOR_ELEMENTS[sector], star));
  enhancers.push(getElementEnhancer(chart, SECTOR_ELEMENTS[sector], star));

  if (sector !== 'C') {
    const { mansion, rating } = rateDirection(chart.kua, sector);
    if (rating === 'good') enhancers.push({ rule: 'useDirection', mansion });
    else cures.push({ rule: 'avoidDirection', mansion });
  }
  return { sector, star, cures, enhancers };
}
