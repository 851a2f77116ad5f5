import { getClashingBranch, getItemAt, type DateFactor, type DateVerdict } from '@fsf/metaphysics';
import { ALMANAC_ACTIVITY_NAMES, OFFICER_LORE } from './almanac';
import type { ExplanationPoint } from './explanation';
import { formatPerson, formatPossessive, type NamedPerson } from './named-person';
import { ANIMAL_NAMES } from './names';

export function describeFactor(
  factor: DateFactor,
  { almanac, activity, zodiacs }: DateVerdict,
  people: readonly NamedPerson[],
): ExplanationPoint {
  const rating = 'good';
  const day = ANIMAL_NAMES[almanac.pillar.branch];
  const activityName = ALMANAC_ACTIVITY_NAMES[activity];
  switch (factor.rule) {
    case 'listedFor':
      return {
        rating,
        title: 'The almanac recommends it',
        text: `It lists ${activityName} among the things that this day suits.`,
        term: 'almanac',
      };
    case 'preferredOfficer': {
      const { name, meaning } = OFFICER_LORE[almanac.officer];
      return {
        rating,
        title: `${name} days suit ${activityName}`,
        text: meaning,
        term: 'dayOfficer',
      };
    }
    case 'sixHarmony':
    case 'trine': {
      const person = getItemAt(people, factor.personIndex);
      const own = ANIMAL_NAMES[getItemAt(zodiacs, factor.personIndex)];
      return {
        rating,
        title: `In harmony with ${formatPerson(person)}`,
        text: `This ${day} day sides with ${formatPossessive(person)} ${own} year.`,
        term: factor.rule,
      };
    }
    case 'birthDayClash': {
      const person = getItemAt(people, factor.personIndex);
      const opposite = ANIMAL_NAMES[getClashingBranch(almanac.pillar.branch)];
      return {
        rating: 'neutral',
        title: `A lesser clash for ${formatPerson(person)}`,
        text: `This ${day} day stands opposite the ${opposite} of ${formatPossessive(person)} day of birth. That lowers its rank, but does not exclude it.`,
        term: 'clash',
      };
    }
    case 'virtueStar':
      return {
        rating,
        title: 'A virtue star is present',
        text: 'The day carries the month’s Heavenly or Monthly Virtue, which is said to soften difficulties.',
        term: 'virtueStar',
      };
    case 'yellowPath':
      return {
        rating,
        title: 'A Yellow Path day',
        text: `In the ${ANIMAL_NAMES[almanac.monthPillar.branch]} month, ${day} days are among the six favoured ones.`,
        term: 'yellowPath',
      };
  }
}

/** A point for each person whom no objection or factor mentions, so that nobody is left out. */
export function listNeutralPoints(
  { almanac, objections, factors, zodiacs }: DateVerdict,
  people: readonly NamedPerson[],
): ExplanationPoint[] {
  const mentionedIndexes = [...objections, ...factors].flatMap((reason) =>
    'personIndex' in reason ? [reason.personIndex] : [],
  );
  const day = ANIMAL_NAMES[almanac.pillar.branch];
  return people
    .map((person, personIndex): ExplanationPoint => ({
      rating: 'neutral',
      title: `Neutral for ${formatPerson(person)}`,
      text:
        zodiacs[personIndex] === almanac.pillar.branch
          ? `This day shares the animal of ${formatPossessive(person)} ${day} year, which is neither a harmony nor a clash.`
          : `This ${day} day neither sides with ${formatPossessive(person)} ${ANIMAL_NAMES[getItemAt(zodiacs, personIndex)]} year nor opposes it.`,
      term: 'zodiac',
    }))
    .filter((_, personIndex) => !mentionedIndexes.includes(personIndex));
}
