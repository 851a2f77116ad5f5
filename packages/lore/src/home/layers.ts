import {
  SECTOR_ELEMENTS,
  SECTOR_LIFE_AREAS,
  getAfflictions,
  getAnnualStars,
  getChineseYear,
  getMonthlyStars,
  rateDirection,
  rateStar,
  type CalendarDay,
  type DerivedChart,
  type Element,
  type HouseChart,
  type Kua,
  type Rating,
  type Sector,
  type StarChart,
} from '@fsf/metaphysics';
import { rateNatalStar, type NatalStar } from '@fsf/metaphysics/home/advice';

import { LIFE_AREA_LORE } from '../bagua';
import { getBaguaAdvice } from '../bagua-advice';
import { formatDayAndMonth } from '../dates';
import { MANSION_LORE } from '../directions';
import type { Explanation, ExplanationPoint } from '../explanation';
import { formatSector } from '../names';
import {
  describeAfflictions,
  describeSectorStar,
  explainAnnualCenter,
  explainMonthlyCenter,
  explainSectorStar,
} from '../star-reasons';
import type { NamedResident } from './labels';
import { explainNatalStar, explainUserRating } from './placement-reasons';

export interface SectorNote {
  /** The short text that is drawn on the plan. */
  label: string;
  rating?: Rating;
  /** Colours a sector that has no rating. */
  element?: Element;
  title: string;
  text: string;
  explanation?: Explanation;
}

/** One way of reading the nine sectors. */
export interface Layer {
  id: string;
  name: string;
  caption: string;
  /** Ranges of bearings to shade from the floor's centre of gravity. */
  wedges?: { from: number; to: number }[];
  describeSector: (sector: Sector) => SectorNote;
}

function formatLabel(sector: Sector, value: string | number): string {
  return `${sector === 'C' ? 'Centre' : sector} ${value}`;
}

function createLifeAreaLayer(chart: DerivedChart, chineseYear: number): Layer {
  return {
    id: 'life_areas',
    name: 'Life areas',
    caption: 'Coloured by element',
    describeSector(sector) {
      const { name, meaning, upkeep } = LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]];
      const { explanation } = getBaguaAdvice(chart, sector, chineseYear);
      return {
        label: name,
        element: SECTOR_ELEMENTS[sector],
        title: name,
        text: `${meaning} ${upkeep}`,
        explanation,
      };
    },
  };
}

function createResidentLayer(resident: NamedResident, kua: Kua): Layer {
  return {
    id: resident.id,
    name: resident.isSeeker ? 'Your directions' : `${resident.name}’s directions`,
    caption: `Kua ${kua}`,
    describeSector(sector) {
      if (sector === 'C') {
        return {
          label: 'Centre',
          title: 'No direction',
          text: 'The centre has no direction, so it suits everyone alike.',
        };
      }
      const direction = rateDirection(kua, sector);
      const { name, keyword } = MANSION_LORE[direction.mansion];
      const point = explainUserRating({ ...direction, kua, residentId: resident.id }, [resident]);
      const advice =
        direction.rating === 'good'
          ? 'A good part of the home to sleep or work in.'
          : 'Better for storage, washing and passing through.';
      return {
        label: formatLabel(sector, keyword),
        rating: direction.rating,
        title: name,
        text: `${point.text} ${advice}`,
        explanation: { title: `Why ${name} in the ${formatSector(sector)}?`, points: [point] },
      };
    },
  };
}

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

function createHouseLayer({ period, facing, sectors }: HouseChart, chineseYear: number): Layer {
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
        label: formatLabel(sector, `${mountain.star} · ${water.star}`),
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
  const { taiSui, suiPo, threeKillings } = getAfflictions(chineseYear);
  return {
    id: 'year',
    name: 'This year',
    caption: `${chineseYear} stars`,
    wedges: [taiSui, suiPo, ...threeKillings.mountains],
    describeSector(sector) {
      const note = describeStarSector(
        kua,
        sector,
        getAnnualStars(chineseYear),
        explainAnnualCenter(chineseYear),
      );
      const afflictions = describeAfflictions(chineseYear)
        .filter(({ direction }) => direction === sector)
        .map(({ name }) => `The shading marks ${name}: put off building work there.`);
      return { ...note, text: [note.text, ...afflictions].join(' ') };
    },
  };
}

function createMonthLayer(kua: Kua, today: CalendarDay): Layer {
  const { to, stars } = getMonthlyStars(today);
  return {
    id: 'month',
    name: 'This month',
    caption: `Until ${formatDayAndMonth(to)}`,
    describeSector: (sector) =>
      describeStarSector(kua, sector, stars, explainMonthlyCenter(stars.C)),
  };
}

interface LayerSources {
  seekerChart: DerivedChart;
  residents: readonly NamedResident[];
  houseChart: HouseChart | undefined;
  today: CalendarDay;
}

export function listLayers({ seekerChart, residents, houseChart, today }: LayerSources): Layer[] {
  const chineseYear = getChineseYear(today);
  return [
    createLifeAreaLayer(seekerChart, chineseYear),
    ...residents.flatMap((resident) =>
      resident.kua ? createResidentLayer(resident, resident.kua) : [],
    ),
    ...(houseChart ? [createHouseLayer(houseChart, chineseYear)] : []),
    createYearLayer(seekerChart.kua, chineseYear),
    createMonthLayer(seekerChart.kua, today),
  ];
}
