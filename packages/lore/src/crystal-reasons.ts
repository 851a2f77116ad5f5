import {
  getCyclicItem,
  getDayPillar,
  getElementRelation,
  getEpochDay,
  getItemAt,
  getStemElement,
  type Branch,
  type CalendarDay,
  type ElementRelation,
  type Rating,
} from '@fsf/metaphysics';

import { CRYSTALS, type Crystal } from './crystals';
import { MONTH_NAMES } from './dates';
import type { Explanation } from './explanation';
import { ANIMAL_NAMES, ELEMENT_NAMES, addArticle, formatList, formatPillar } from './names';

/** Keyed by how the day's element acts on the crystal's. */
const DAY_RELATIONS: Record<ElementRelation, { verb: string; rating: Rating; actions: string[] }> =
  {
    same: {
      verb: 'matches',
      rating: 'good',
      actions: [
        'Do one thing in that spirit before noon.',
        'Set it in plain view, and do what comes naturally.',
        'Hold it while you choose the day’s first task.',
      ],
    },
    generates: {
      verb: 'feeds',
      rating: 'good',
      actions: [
        'Keep it beside the hardest thing on your list.',
        'Let it remind you to accept the help that is offered.',
        'Move it to where you will spend most of the day.',
      ],
    },
    generatedBy: {
      verb: 'draws on',
      rating: 'neutral',
      actions: [
        'Let it remind you to do someone a small favour.',
        'Leave it in a shared room, for everyone’s sake.',
        'Look at it at dusk, and stop work there.',
      ],
    },
    controls: {
      verb: 'restrains',
      rating: 'caution',
      actions: [
        'Let it rest at home, and ask less of yourself.',
        'Dust it and its shelf, and leave the rest for tomorrow.',
        'Wrap it in a cloth today, and take the slower way.',
      ],
    },
    controlledBy: {
      verb: 'is tempered by',
      rating: 'neutral',
      actions: [
        'Reach for it when the day starts to rush.',
        'Put it on top of whatever can wait.',
        'Turn it over once before you say yes to anything.',
      ],
    },
  };

type CrystalInsight = { crystal: Crystal; text: string; explanation: Explanation };

/** Owned crystals take turns by day. Returns undefined if `ownedIds` names no known crystal. */
export function getCrystalInsight(
  ownedIds: readonly string[],
  date: CalendarDay,
): CrystalInsight | undefined {
  const owned = CRYSTALS.filter(({ id }) => ownedIds.includes(id));
  if (owned.length === 0) return undefined;

  const epochDay = getEpochDay(date);
  const crystal = getCyclicItem(owned, epochDay);
  const pillar = getDayPillar(date);
  const dayElement = getStemElement(pillar.stem);
  const { verb, rating, actions } = DAY_RELATIONS[getElementRelation(dayElement, crystal.element)];
  const dayName = ELEMENT_NAMES[dayElement];
  const crystalName = ELEMENT_NAMES[crystal.element];

  return {
    crystal,
    text: `Today’s ${dayName} ${verb} the ${crystalName} of your ${crystal.name}, a stone for ${crystal.use}. ${getCyclicItem(actions, epochDay)}`,
    explanation: {
      title: `Why ${crystal.name} today?`,
      summary:
        owned.length === 1
          ? 'It is the only kind in your collection. Add more, and they will take turns.'
          : `The ${owned.length} kinds in your collection take turns, one a day.`,
      points: [
        {
          rating: 'neutral',
          title: `Today is ${addArticle(formatPillar(pillar))} day`,
          text: `That makes ${dayName} the element of the day.`,
          term: 'pillar',
        },
        {
          rating,
          title: `${dayName} ${verb} ${crystalName}`,
          text: `${crystal.name} belongs to ${crystalName} by its colour and lustre.`,
          term: 'fiveElements',
        },
      ],
    },
  };
}

function formatCrystalNames(crystals: Crystal[]): string {
  return formatList(crystals.map(({ name }) => name));
}

export function explainBirthCrystals(zodiac: Branch, birthMonth: number): Explanation {
  const animalCrystals = CRYSTALS.filter(({ zodiacs }) => zodiacs.includes(zodiac));
  const monthCrystals = CRYSTALS.filter(({ birthMonths }) => birthMonths.includes(birthMonth));
  const seasonElement = ELEMENT_NAMES[getItemAt(monthCrystals, 0).element];

  return {
    title: 'Why these crystals?',
    summary:
      'A stone is yours if it matches your animal or your birth month. The pairings are a modern custom.',
    points: [
      {
        title: `You are ${addArticle(ANIMAL_NAMES[zodiac])}`,
        text: `Your animal’s stones are ${formatCrystalNames(animalCrystals)}.`,
        term: 'zodiac',
      },
      {
        title: `You were born in ${getItemAt(MONTH_NAMES, birthMonth - 1)}`,
        text: `The month takes the stones of ${seasonElement}: ${formatCrystalNames(monthCrystals)}.`,
        term: 'birthCrystal',
      },
    ],
  };
}
