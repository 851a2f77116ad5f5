import { findFestivalAnimal, getYearSign, isCuspBirth, type CalendarDay } from '@fsf/metaphysics';

import { formatDay } from './dates';
import type { ExplanationPoint } from './explanation';
import { ANIMAL_NAMES, addArticle } from './names';

const CUSP_NOTE: ExplanationPoint = {
  title: 'You were born on the cusp',
  text: 'Spring really begins at a moment between 3 and 5 February, and this chart always counts from the 4th. Add your birth time and place in Four Pillars to see which side you fall on.',
  term: 'liChun',
};

/** The note is about the seeker, or about the person called `name`. */
export function findFestivalNote(
  birthDate: CalendarDay,
  name?: string,
): ExplanationPoint | undefined {
  const festival = findFestivalAnimal(birthDate);
  if (!festival) return undefined;

  const festivalAnimal = addArticle(ANIMAL_NAMES[festival.animal]);
  const chartAnimal = addArticle(ANIMAL_NAMES[getYearSign(birthDate).zodiac]);
  const rule = `Festival calendars changed the animal at Lunar New Year, on ${formatDay(festival.lunarNewYear)}. Feng shui changes it on 4 February.`;
  const note = name
    ? {
        title: `You may know ${name} as ${festivalAnimal}`,
        text: `${rule} ${name} was born between the two, and so is ${chartAnimal} here.`,
      }
    : {
        title: `You may know yourself as ${festivalAnimal}`,
        text: `${rule} You were born between the two, so here you are ${chartAnimal}.`,
      };
  return { ...note, term: 'lunarNewYear' };
}

/** Notes for a birth near the turn of the year. Most birth dates have none. */
export function getBirthYearNotes(birthDate: CalendarDay): ExplanationPoint[] {
  const festivalNote = findFestivalNote(birthDate);
  return [...(festivalNote ? [festivalNote] : []), ...(isCuspBirth(birthDate) ? [CUSP_NOTE] : [])];
}
