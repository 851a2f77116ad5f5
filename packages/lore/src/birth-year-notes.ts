import { findFestivalAnimal, getYearSign, isCuspBirth, type CalendarDay } from '@fsf/metaphysics';

import { formatDay } from './dates';
import type { ExplanationPoint } from './explanation';
import { ANIMAL_NAMES, addArticle } from './names';

const CUSP_NOTE: ExplanationPoint = {
  title: 'You were born on the cusp',
  text: 'Spring really begins at a moment between 3 and 5 February, and this chart always counts from the 4th. Add your birth time and place in Four Pillars to see which side you fall on.',
  term: 'liChun',
};

function findFestivalNote(birthDate: CalendarDay): ExplanationPoint | undefined {
  const festival = findFestivalAnimal(birthDate);
  if (!festival) return undefined;

  const chartAnimal = addArticle(ANIMAL_NAMES[getYearSign(birthDate).zodiac]);
  return {
    title: `You may know yourself as ${addArticle(ANIMAL_NAMES[festival.animal])}`,
    text: `Festival calendars changed the animal at Lunar New Year, on ${formatDay(festival.lunarNewYear)}. Feng shui changes it on 4 February. You were born between the two, so here you are ${chartAnimal}.`,
    term: 'lunarNewYear',
  };
}

/** Notes for a birth near the turn of the year. Most birth dates have none. */
export function getBirthYearNotes(birthDate: CalendarDay): ExplanationPoint[] {
  const festivalNote = findFestivalNote(birthDate);
  return [...(festivalNote ? [festivalNote] : []), ...(isCuspBirth(birthDate) ? [CUSP_NOTE] : [])];
}
