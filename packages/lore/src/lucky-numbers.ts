import type { CalendarDay } from '@fsf/metaphysics';
import { formatDay } from './dates';
import type { Explanation } from './explanation';

export function explainLuckyNumbers(birthDate: CalendarDay, today: CalendarDay): Explanation {
  return {
    title: 'Why these numbers?',
    points: [
      {
        title: 'Two dates set the draw',
        text: `Your birth date, ${formatDay(birthDate)}, and today, ${formatDay(today)}, shuffle the numbers from 1 to 9. The first three are yours until midnight.`,
        term: 'luckyNumbers',
      },
      {
        title: 'Each number has an element',
        text: 'It comes from the number’s place in the Lo Shu square, and gives the number its colour here.',
        term: 'loShu',
      },
    ],
  };
}
