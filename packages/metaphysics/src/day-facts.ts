import { almanacDay, type AlmanacDay } from './almanac/almanac-day';
import { getGoodHours, type GoodHour } from './almanac/good-hours';
import { getAura, type Aura } from './aura';
import type { CalendarDay } from './calendar-day';
import type { YearSign } from './chart';
import { getChineseYear } from './chinese-year';
import { rateDay, type DayRating } from './day-rating';
import { getElementRelation, type Element, type ElementRelation } from './elements';
import { getStemElement } from './stems-branches';

/** Everything that is calculated about one day for one person. */
export interface DayFacts {
  date: CalendarDay;
  chineseYear: number;
  almanac: AlmanacDay;
  dayElement: Element;
  /** Reads as "the day's element <relation> the year element". */
  elementRelation: ElementRelation;
  dayRating: DayRating;
  aura: Aura;
  goodHours: GoodHour[];
}

export function getDayFacts(chart: YearSign, date: CalendarDay): DayFacts {
  const almanac = almanacDay(date);
  const dayElement = getStemElement(almanac.pillar.stem);
  return {
    date,
    chineseYear: getChineseYear(date),
    almanac,
    dayElement,
    elementRelation: getElementRelation(dayElement, chart.yearElement),
    dayRating: rateDay(chart.zodiac, date),
    aura: getAura(chart.yearElement, date),
    goodHours: getGoodHours(almanac.pillar.branch, [chart.zodiac]),
  };
}
