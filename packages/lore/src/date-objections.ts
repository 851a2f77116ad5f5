import {
  getClashingBranch,
  getItemAt,
  type DateObjection,
  type DateVerdict,
} from '@fsf/metaphysics';
import { ALMANAC_ACTIVITY_NAMES, OFFICER_LORE } from './almanac';
import type { ExplanationPoint } from './explanation';
import { formatPerson, formatPossessive, type NamedPerson } from './named-person';
import { addArticle, ANIMAL_NAMES } from './names';
import { SOLAR_TERM_LORE } from './solar-terms';

export function describeObjection(
  objection: DateObjection,
  { almanac, activity }: DateVerdict,
  people: readonly NamedPerson[],
): ExplanationPoint {
  const rating = 'caution';
  const day = ANIMAL_NAMES[almanac.pillar.branch];
  const opposite = ANIMAL_NAMES[getClashingBranch(almanac.pillar.branch)];
  switch (objection.rule) {
    case 'yearBreaker':
      return {
        rating,
        title: 'A year breaker',
        text: `This ${day} day stands opposite the ${opposite} year, so it is set aside for everyone.`,
        term: 'yearBreaker',
      };
    case 'monthBreaker':
      return {
        rating,
        title: 'A month breaker',
        text: `This ${day} day stands opposite the ${opposite} month, and the almanac marks it Destruction.`,
        term: 'monthBreaker',
      };
    case 'personalClash': {
      const person = getItemAt(people, objection.personIndex);
      return {
        rating,
        title: `A clash for ${formatPerson(person)}`,
        text: `This ${day} day stands opposite ${formatPossessive(person)} ${opposite} year.`,
        term: 'clash',
      };
    }
    case 'cuspClash': {
      const person = getItemAt(people, objection.personIndex);
      return {
        rating,
        title: `A clash for ${formatPerson(person)}`,
        text: `Four Pillars puts ${formatPossessive(person)} birth in the ${opposite} year, and this ${day} day stands opposite it.`,
        term: 'liChun',
      };
    }
    case 'separation':
      return {
        rating,
        title: 'A Separation day',
        text: `It is the eve of the ${SOLAR_TERM_LORE[objection.term].name}, when the season’s qi is said to divide.`,
        term: 'fourSeparations',
      };
    case 'extinction':
      return {
        rating,
        title: 'An Extinction day',
        text: `It is the eve of the ${SOLAR_TERM_LORE[objection.term].name}, when the old season’s qi is said to be spent.`,
        term: 'fourExtinctions',
      };
    case 'threeKillings':
      return {
        rating,
        title: 'A Three Killings day',
        text: `In ${addArticle(ANIMAL_NAMES[almanac.yearPillar.branch])} year, ${day} days are kept free of moving and building.`,
        term: 'threeKillings',
      };
    case 'sittingClash':
      return {
        rating,
        title: 'A clash for the home',
        text: `The home sits in the direction of the ${opposite}, and this ${day} day stands opposite it.`,
        term: 'sitting',
      };
    case 'ghostMonth':
      return {
        rating,
        title: 'In Ghost Month',
        text: 'It falls in the seventh lunar month, which you chose to leave out.',
        term: 'ghostMonth',
      };
    case 'avoidedOfficer': {
      const { name, meaning } = OFFICER_LORE[almanac.officer];
      return {
        rating,
        title: `${name} days don’t suit ${ALMANAC_ACTIVITY_NAMES[activity]}`,
        text: meaning,
        term: 'dayOfficer',
      };
    }
    case 'listedAgainst':
      return {
        rating,
        title: 'The almanac advises against it',
        text: `It lists ${ALMANAC_ACTIVITY_NAMES[objection.entry]} among the things to avoid on this day.`,
        term: 'almanac',
      };
    case 'restricted':
      return {
        rating,
        title: 'The almanac keeps the day quiet',
        text: 'It advises against big undertakings in general on this day.',
        term: 'almanac',
      };
  }
}
