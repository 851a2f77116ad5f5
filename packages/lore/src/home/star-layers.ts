import {
  getAfflictions,
  getAnnualStars,
  getBranchMountain,
  getMonthlyStars,
  getThreeKillings,
  rateStar,
  type CalendarDay,
  type HouseChart,
  type Kua,
  type Rating,
  type Sector,
  type StarChart,
} from '@fsf/metaphysics';
import { rateNatalStar, type NatalStar } from '@fsf/metaphysics/home/advice';

import { formatDayAndMonth } from '../dates';
import type { ExplanationPoint } from '../explanation';
import { formatList, formatSector } from '../names';
import {
  describeSectorStar,
  explainAnnualCenter,
  explainMonthlyCenter,
  explainSectorStar,
} from '../star-reasons';
import { STAR_LORE, STAR_RATING_NAMES } from '../stars';
import { describeSectorAfflictions } from './afflictions';
import { formatLabel, type Layer, type SectorNote } from './layer';
import { explainNatalStar } from './placement-reasons';
import { explainStarCure } from './star-cures';

const REST_ADVICE: Record<Rating, string> = {
  good: 'A good place to sleep.',
  neutral: 'Fine for sleeping.',
  caution: 'If you sleep here, keep it pale and quiet.',
};

const ACTIVITY_ADVICE: Record<Rating, string> = {
  good: 'A good place for work and company.',
  neutral: 'Fine for work.',
  caution: 'Keep noisy activities elsewhere.',
};

export function createHouseLayer(
  { period, facing, sectors }: HouseChart,
  chineseYear: number,
): Layer {
  return {
    id: 'house',
    name: 'House stars',
    caption: 'Mountain · water',
    describeSector(sector) {
      const getStar = (role: NatalStar['role']): NatalStar => {
        const star = sectors[sector][role];
        return { role, star, rating: rateNatalStar(star, chineseYear) };
      };
      const mountain = getStar('mountain');
      const water = getStar('water');
      // A good star and a caution cancel out; a neutral star leaves the other to decide.
      const [rating = 'neutral', otherRating = rating] = [mountain.rating, water.rating].filter(
        (value) => value !== 'neutral',
      );
      return {
        label: `${sector} ${mountain.star} · ${water.star}`,
        rating: rating === otherRating ? rating : 'neutral',
        title: `Mountain ${mountain.star}, water ${water.star}, base ${sectors[sector].base}`,
        text: `${REST_ADVICE[mountain.rating]} ${ACTIVITY_ADVICE[water.rating]}`,
        explanation: {
          title: `Why these stars in the ${formatSector(sector)}?`,
          summary: `They come from a Period ${period} home that faces ${facing.code}, and stay from year to year.`,
          points: [mountain, water].map(explainNatalStar),
        },
      };
    },
  };
}

function describeStarSector(
  kua: Kua,
  sector: Sector,
  stars: StarChart,
  centerPoint: ExplanationPoint,
): SectorNote {
  const star = stars[sector];
  return {
    label: formatLabel(sector, star),
    rating: rateStar(star),
    title: `Star ${star}`,
    text: describeSectorStar(kua, sector, star),
    explanation: explainSectorStar(kua, sector, stars, centerPoint),
  };
}

export function createYearLayer(kua: Kua, chineseYear: number): Layer {
  const stars = getAnnualStars(chineseYear);
  return {
    id: 'year',
    name: 'This year',
    ratingNames: STAR_RATING_NAMES,
    caption: `${chineseYear} stars`,
    describeSector: (sector) =>
      describeStarSector(kua, sector, stars, explainAnnualCenter(chineseYear)),
  };
}

export function createAfflictionLayer(chineseYear: number): Layer {
  const { taiSui, suiPo, threeKillings, fiveYellow } = getAfflictions(chineseYear);
  return {
    id: 'afflictions',
    name: 'Afflictions',
    caption: 'Shaded: no building work this year',
    initialSector: taiSui.direction,
    wedges: [...new Set([taiSui, suiPo, ...threeKillings.mountains])],
    describeSector(sector) {
      const { names, advice, explanation } = describeSectorAfflictions(sector, chineseYear);
      const allNames = sector === fiveYellow ? [STAR_LORE[5].name, ...names] : names;
      const label = allNames.at(-1);
      if (!label)
        return {
          label: formatLabel(sector, ''),
          title: 'No affliction',
          text: 'Nothing here speaks against building work this year.',
        };
      return {
        label,
        rating: 'caution',
        title: formatList(allNames),
        text: advice,
        explanation: names.length > 0 ? explanation : explainStarCure(5, sector, chineseYear),
      };
    },
  };
}

export function createMonthLayer(kua: Kua, today: CalendarDay): Layer {
  const { pillar, to, stars } = getMonthlyStars(today);
  return {
    id: 'month',
    name: 'This month',
    ratingNames: STAR_RATING_NAMES,
    caption: `Shaded: no building work until ${formatDayAndMonth(to)}`,
    describeSector(sector) {
      const note = describeStarSector(kua, sector, stars, explainMonthlyCenter(stars.C));
      if (sector !== getThreeKillings(pillar.branch).direction) return note;
      return {
        ...note,
        title: `${note.title} and Three Killings`,
        text: `${note.text} Leave the walls in the shaded areas alone this month.`,
      };
    },
    wedges: getThreeKillings(pillar.branch).branches.map(getBranchMountain),
  };
}
