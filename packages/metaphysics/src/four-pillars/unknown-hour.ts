import { ELEMENTS, type Element } from '../elements';
import { BRANCHES, type Branch } from '../stems-branches';
import { getBirthPillars, type BirthDetails } from './birth-details';
import { analyzeDayMaster, STRENGTHS, type Strength } from './day-master';

/** What the twelve possible hours of a birth date agree and disagree on. */
export interface HourComparison {
  /** Each strength that some hour gives. A single entry holds for all twelve. */
  strengths: { strength: Strength; hours: Branch[] }[];
  alwaysHelpful: Element[];
  sometimesHelpful: Element[];
}

export function compareBirthHours(person: BirthDetails): HourComparison {
  const charts = BRANCHES.map((hour, index) => {
    const birthTime = `${String(index * 2).padStart(2, '0')}:00`;
    return { hour, ...analyzeDayMaster(getBirthPillars({ ...person, birthTime }, 'clock')) };
  });
  const alwaysHelpful = ELEMENTS.filter((element) =>
    charts.every(({ helpfulElements }) => helpfulElements.includes(element)),
  );
  const everHelpful = ELEMENTS.filter((element) =>
    charts.some(({ helpfulElements }) => helpfulElements.includes(element)),
  );
  return {
    strengths: STRENGTHS.map((strength) => ({
      strength,
      hours: charts.filter((chart) => chart.strength === strength).map(({ hour }) => hour),
    })).filter(({ hours }) => hours.length > 0),
    alwaysHelpful,
    sometimesHelpful: everHelpful.filter((element) => !alwaysHelpful.includes(element)),
  };
}
