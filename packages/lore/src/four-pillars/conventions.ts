import {
  getClockParts,
  type BirthYear,
  type Convention,
  type FourPillars,
  type PillarPosition,
  type YearDisagreement,
} from '@fsf/metaphysics';
import { formatDayAndMonth, formatTime } from '../dates';
import { formatList, formatPillar } from '../names';

export const PILLAR_POSITION_NAMES: Record<PillarPosition, string> = {
  year: 'Year',
  month: 'Month',
  day: 'Day',
  hour: 'Hour',
};

export const CONVENTION_LORE: Record<Convention, { title: string; text: string }> = {
  lunarNewYear: {
    title: 'If the year turns at Lunar New Year',
    text: 'Some calculators follow the festival. This one turns the year at Li Chun, the start of spring, as the classical method does.',
  },
  chinaTime: {
    title: 'If the time is read as China time',
    text: 'Many calculators assume that every birth was in China. This one uses the time zone of the birthplace, when it is known.',
  },
  solarTime: {
    title: 'If true solar time is used',
    text: 'Some calculators correct the clock to the sun’s position at the birthplace. You have switched that off.',
  },
  clockTime: {
    title: 'If clock time is used',
    text: 'Many calculators take the time as written, summer time included. This one corrects it to the sun’s position at the birthplace.',
  },
  dayAt23: {
    title: 'If the day turns at 23:00',
    text: 'Some schools start the new day with the Rat hour. This calculator turns the day at midnight.',
  },
};

export function describeChangedPositions(positions: readonly PillarPosition[]): string {
  return `The difference is in the ${formatList(positions)}.`;
}

function formatBirthYear({ pillar, kua }: BirthYear): string {
  return kua ? `${formatPillar(pillar)}, Kua ${kua}` : formatPillar(pillar);
}

export function describeYearDisagreement({ byDate, byInstant }: YearDisagreement): string {
  return `By the date alone, with the year turning on 4 February, this birth is ${formatBirthYear(byDate)}. By the true instant at which spring began, it is ${formatBirthYear(byInstant)}. Four Pillars follows the instant; the rest of the app follows the date.`;
}

export function describeOtherMonth({ year, month }: Pick<FourPillars, 'year' | 'month'>): string {
  return `A new solar month began close to this birth, so it may instead belong to the ${formatPillar(month)} month of the ${formatPillar(year)} year. The time and place of birth together would settle it.`;
}

export function describeSolarTime(solarPillars: FourPillars, birthTime: string): string {
  const { date, hour, minute } = getClockParts(solarPillars.localSeconds);
  return `When the clock said ${birthTime}, the sun at the birthplace said ${formatTime(hour, minute)} on ${formatDayAndMonth(date)}.`;
}
