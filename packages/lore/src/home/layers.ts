import {
  SECTOR_ELEMENTS,
  SECTOR_LIFE_AREAS,
  getBestDirection,
  getChineseYear,
  rateDirection,
  type CalendarDay,
  type DerivedChart,
  type HouseChart,
  type Kua,
} from '@fsf/metaphysics';

import { LIFE_AREA_LORE } from '../bagua';
import { getBaguaAdvice } from '../bagua-advice';
import { MANSION_LORE } from '../directions';
import { formatSector } from '../names';
import type { NamedResident } from './labels';
import { formatLabel, type Layer } from './layer';
import { explainUserRating } from './placement-reasons';
import {
  createAfflictionLayer,
  createHouseLayer,
  createMonthLayer,
  createYearLayer,
} from './star-layers';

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
    initialSector: getBestDirection(kua),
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
    createAfflictionLayer(chineseYear),
  ];
}
