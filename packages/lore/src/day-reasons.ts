import {
  ELEMENT_COLORS,
  type AlmanacDay,
  type Aura,
  type DayFacts,
  type DayRating,
  type DoubleHour,
  type GoodHour,
  type Rating,
} from '@fsf/metaphysics';
import { OFFICER_LORE } from './almanac';
import { formatDoubleHour } from './dates';
import type { Explanation, ExplanationPoint } from './explanation';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList } from './names';

export const DAY_RATING_NAMES: Record<Rating, string> = {
  good: 'Harmony',
  neutral: 'Neutral',
  caution: 'Clash',
};

/** Each completes "Today is a Fire Dog day, …". */
export const DAY_RATING_PHRASES: Record<Rating, string> = {
  good: 'a good one for you',
  neutral: 'a neutral one for you',
  caution: 'one for you to take gently',
};

const DAY_RATING_QUESTIONS: Record<Rating, string> = {
  good: 'Why is this a harmony day?',
  neutral: 'Why is this a neutral day?',
  caution: 'Why is this a clash day?',
};

export function describeDayRating({ rating, reason }: DayRating): ExplanationPoint {
  const day = ANIMAL_NAMES[reason.dayBranch];
  const own = ANIMAL_NAMES[reason.zodiac];
  switch (reason.rule) {
    case 'sixHarmony':
      return {
        rating,
        title: `${day} pairs with ${own}`,
        text: `${day} days side with your ${own} year: the two make one of the six harmonies.`,
        term: 'sixHarmony',
      };
    case 'trine':
      return {
        rating,
        title: `${day} sides with ${own}`,
        text: `${day} days side with your ${own} year: the two belong to the same trine of allies.`,
        term: 'trine',
      };
    case 'clash':
      return {
        rating,
        title: `${day} clashes with ${own}`,
        text: `${day} days stand opposite your ${own} year. One day in twelve does, and custom simply keeps big beginnings for another.`,
        term: 'clash',
      };
    case 'same':
      return {
        rating,
        title: `${day} is your own animal`,
        text: `${day} days share your year’s animal, which counts as neither a harmony nor a clash.`,
        term: 'dayRating',
      };
    case 'neutral':
      return {
        rating,
        title: `${day} leaves ${own} alone`,
        text: `${day} days neither side with your ${own} year nor oppose it.`,
        term: 'dayRating',
      };
  }
}

function describeOfficer({ officer }: AlmanacDay): ExplanationPoint {
  const { name, meaning } = OFFICER_LORE[officer];
  return {
    title: `The almanac marks it ${name}`,
    text: `${meaning} This holds for everyone, and does not change your rating.`,
    term: 'dayOfficer',
  };
}

/** An officer's headline may invite a beginning, which a clash day advises against. */
export function getDayHeadline({ dayRating, almanac }: DayFacts): string {
  return dayRating.rating === 'caution'
    ? 'A day to take gently'
    : OFFICER_LORE[almanac.officer].headline;
}

export function summarizeDay({ dayRating, almanac }: DayFacts): string {
  const officerName = OFFICER_LORE[almanac.officer].name;
  return `${describeDayRating(dayRating).title}, and the almanac marks this day ${officerName}.`;
}

export function explainDayRating({ dayRating, almanac }: DayFacts): Explanation {
  return {
    title: DAY_RATING_QUESTIONS[dayRating.rating],
    summary: 'Each day has an animal, as each year does. The rating compares the day’s with yours.',
    points: [describeDayRating(dayRating), describeOfficer(almanac)],
  };
}

function describeAuraDay({ color, reason }: Aura): ExplanationPoint {
  const day = ELEMENT_NAMES[reason.dayElement];
  const usual = ELEMENT_NAMES[reason.usualElement];
  const own = ELEMENT_NAMES[reason.yearElement];
  return {
    title: `Today’s element is ${day}`,
    text:
      reason.rule === 'shifted'
        ? `${day} controls ${usual}, so your aura takes the colour of the element that controls ${day}: your own ${own}, which is ${color}. This happens on two days in ten.`
        : `${day} does not control ${usual}, so your aura stays ${color}. It shifts on two days in ten.`,
    term: 'controllingCycle',
  };
}

export function explainAura(aura: Aura): Explanation {
  const { yearElement, usualElement } = aura.reason;
  const own = ELEMENT_NAMES[yearElement];
  const usual = ELEMENT_NAMES[usualElement];
  return {
    title: `Why is your aura ${aura.color}?`,
    summary: 'Your aura colour is a modern reading of the five elements, not a classical rule.',
    points: [
      {
        title: `${usual} feeds ${own}`,
        text: `Your year element is ${own}. Your usual aura is the colour of the element that feeds it: ${usual}, which is ${ELEMENT_COLORS[usualElement]}.`,
        term: 'generatingCycle',
      },
      describeAuraDay(aura),
    ],
  };
}

/** Joins adjacent double-hours: "07:00–11:00, 17:00–19:00". */
export function formatGoodHours(hours: readonly GoodHour[]): string {
  const spans: DoubleHour[] = [];
  for (const hour of hours) {
    const previous = spans.at(-1);
    if (previous?.endHour === hour.startHour) previous.endHour = hour.endHour;
    else spans.push({ ...hour });
  }
  return spans.map(formatDoubleHour).join(', ') || 'No daytime hour stands out';
}

function describeGoodHour(hour: GoodHour): ExplanationPoint {
  const title = `${formatDoubleHour(hour)}, the ${ANIMAL_NAMES[hour.branch]} hour`;
  const allies = formatList([...new Set(hour.harmonies)].map((zodiac) => ANIMAL_NAMES[zodiac]));
  if (!hour.isYellowPath) {
    return {
      rating: 'good',
      title,
      text: `It is in harmony with the ${allies}.`,
      term: 'doubleHour',
    };
  }
  const text = allies
    ? `It is on this day’s Yellow Path, and in harmony with the ${allies}.`
    : 'It is on this day’s Yellow Path.';
  return { rating: 'good', title, text, term: 'yellowPath' };
}

export function explainGoodHours(hours: readonly GoodHour[]): Explanation {
  return {
    title: 'Why these hours?',
    summary:
      'A day has twelve double-hours, each with an animal. Those that clash with the day or with anyone involved are dropped, and the best of the daytime ones are kept.',
    points: hours.map(describeGoodHour),
  };
}
