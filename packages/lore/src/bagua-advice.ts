import {
  SECTOR_ELEMENTS,
  SECTOR_LIFE_AREAS,
  STAR_ELEMENTS,
  getRelatedElement,
  getSectorRemedies,
  type DerivedChart,
  type Sector,
  type SectorRemedy,
  type Star,
} from '@fsf/metaphysics';

import { LIFE_AREA_LORE } from './bagua';
import { MANSION_LORE } from './directions';
import type { Explanation, ExplanationPoint } from './explanation';
import { ELEMENT_NAMES, formatSector } from './names';
import { STAR_LORE } from './stars';

type Context = { chart: DerivedChart; sector: Sector; star: Star };
type RemedyText = { action: string; reason: ExplanationPoint };
type ElementRemedy = Extract<SectorRemedy, { element: unknown }>;

function explainElementRemedy(
  { rule, element }: ElementRemedy,
  { chart, sector }: Context,
): ExplanationPoint {
  const added = ELEMENT_NAMES[element];
  const native = ELEMENT_NAMES[SECTOR_ELEMENTS[sector]];
  const own = ELEMENT_NAMES[chart.yearElement];
  const fit =
    added === native
      ? `${added} is this sector’s own element`
      : `${added} feeds this sector’s ${native}`;

  switch (rule) {
    case 'bridgeControl':
      return {
        title: `${native} restrains your ${own}`,
        text: `${added} stands between them: ${native} feeds it, and it feeds ${own}.`,
        term: 'controllingCycle',
      };
    case 'drainExcess':
      return {
        title: `You have plenty of ${native}`,
        text: `It is ${chart.elementScores[SECTOR_ELEMENTS[sector]]}% of your chart, and this sector adds more. ${added} draws some off.`,
        term: 'generatingCycle',
      };
    case 'supplyMissing':
      return {
        title: `Your chart has no ${added}`,
        text: `${fit}, so adding it serves you both.`,
        term: 'fiveElements',
      };
    case 'supportSector':
      return {
        title: `${added} suits this area`,
        text: `${fit}, and it sits well with this year’s star.`,
        term: 'generatingCycle',
      };
  }
}

function describeRemedy(remedy: SectorRemedy, context: Context): RemedyText {
  const { chart, sector, star } = context;
  const { objects, upkeep } = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];
  const { meaning, cure, enhancer } = STAR_LORE[star];
  const starPoint = { title: `Star ${star} is here this year`, term: 'annualStar' } as const;

  switch (remedy.rule) {
    case 'useStar':
      return { action: enhancer, reason: { ...starPoint, text: meaning } };
    case 'drainStar': {
      const drain = ELEMENT_NAMES[getRelatedElement(STAR_ELEMENTS[star], 'generates')];
      return { action: cure, reason: { ...starPoint, text: `${meaning} ${drain} drains it.` } };
    }
    case 'keepClear':
      return {
        action: upkeep,
        reason: {
          title: 'Add nothing more for now',
          text: `The elements that suit this area would also strengthen star ${star}.`,
          term: 'enhancer',
        },
      };
    case 'useDirection':
    case 'avoidDirection': {
      const mansion = MANSION_LORE[remedy.mansion];
      return {
        action: mansion.advice,
        reason: {
          title: `You are Kua ${chart.kua}`,
          text: `The ${formatSector(sector)} is ${mansion.rank}, linked with ${mansion.meaning}.`,
          term: remedy.mansion,
        },
      };
    }
    default:
      return {
        action: `Add ${ELEMENT_NAMES[remedy.element]}: ${objects[remedy.element]}.`,
        reason: explainElementRemedy(remedy, context),
      };
  }
}

type BaguaAdvice = { cures: string[]; enhancers: string[]; explanation: Explanation };

/** One person's cures and enhancers for a sector in a Chinese year. Neither list is empty. */
export function getBaguaAdvice(
  chart: DerivedChart,
  sector: Sector,
  chineseYear: number,
): BaguaAdvice {
  const remedies = getSectorRemedies(chart, sector, chineseYear);
  const context = { chart, sector, star: remedies.star };
  const cures = remedies.cures.map((remedy) => describeRemedy(remedy, context));
  const enhancers = remedies.enhancers.map((remedy) => describeRemedy(remedy, context));
  const { name } = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];

  return {
    // With nothing to calm, the star is lucky, and its cure says how to protect it.
    cures: cures.length > 0 ? cures.map(({ action }) => action) : [STAR_LORE[remedies.star].cure],
    enhancers: enhancers.map(({ action }) => action),
    explanation: {
      title: `Why this advice for ${name}?`,
      summary: `This area lies in the ${formatSector(sector)} of every home, and its element is ${ELEMENT_NAMES[SECTOR_ELEMENTS[sector]]}.`,
      points: [
        ...cures.map(({ reason }) => ({ ...reason, rating: 'caution' as const })),
        ...enhancers.map(({ reason }) => ({ ...reason, rating: 'good' as const })),
      ],
    },
  };
}
