import type { Branch, Compatibility, Element, Rating } from '@fsf/metaphysics';

import { ANIMAL_LORE } from './animals';
import type { Explanation, ExplanationPoint } from './explanation';
import { ANIMAL_NAMES, ELEMENT_NAMES } from './names';

const NEUTRAL_SCORE = 50;

export const ZODIAC_RELATION_NAMES: Record<Compatibility['zodiac']['relation'], string> = {
  sixHarmony: 'Six harmony',
  trine: 'Trine',
  clash: 'Clash',
  same: 'Same sign',
  neutral: 'Neutral',
};

/** Keyed by the element that does the feeding. */
const GENERATING_ADVICE: Record<Element, string> = {
  wood: 'Wood feeds Fire and is spent doing it. When Fire is praised, let it name whose idea it was.',
  fire: 'Fire settles into Earth. Let Fire choose the outing, and Earth say when it is time to go home.',
  earth: 'Earth yields up Metal without a word. Metal should say its thanks aloud, and often.',
  metal: 'Metal gives Water a vessel. Let Metal fix the date, and Water decide what the day holds.',
  water:
    'Water raises Wood out of sight. Once a week, Wood should ask how Water is, and wait for the answer.',
};

/** Keyed by the element that does the controlling. The element between the two eases it. */
const CONTROLLING_ADVICE: Record<Element, string> = {
  wood: 'Wood’s new plans unsettle Earth. Fire lies between them: talk over a meal that you cooked together.',
  fire: 'Fire’s heat bends Metal out of shape. Earth lies between them: keep one weekly ritual that neither may move.',
  earth:
    'Earth’s routines dam Water. Metal lies between them: agree a few clear rules, and leave the rest free.',
  metal:
    'Metal’s corrections cut Wood short. Water lies between them: hear each other out before either one answers.',
  water:
    'Water’s doubts put Fire out. Wood lies between them: grow something together, a plant or a plan.',
};

const SAME_ELEMENT_ADVICE: Record<Element, string> = {
  wood: 'Two trees need room between them. Keep one project each that the other only admires.',
  fire: 'Two flames rise together. When voices do too, take ten minutes apart.',
  earth: 'Two fields can lie fallow for years. Put something new in the diary each month.',
  metal: 'Two blades keep each other sharp. Take turns at letting a small thing go.',
  water: 'Two streams can wander a long way. Give each shared decision a date.',
};

export function ratePoints(points: number): Rating {
  if (points === 0) return 'neutral';
  return points > 0 ? 'good' : 'caution';
}

export function rateScore(score: number): Rating {
  return ratePoints(score - NEUTRAL_SCORE);
}

/** "+25", "−15" or "0". */
export function formatPoints(points: number): string {
  return points > 0 ? `+${points}` : String(points).replace('-', '−');
}

export function describeScore({ score }: Compatibility): string {
  if (score >= 75) return 'An easy fit';
  if (score > NEUTRAL_SCORE) return 'More ease than effort';
  if (score === NEUTRAL_SCORE) return 'Yours to write';
  return score >= 35 ? 'Different rhythms' : 'Opposites, with much to teach';
}

/** The two elements with the acting one first, so that the relation reads in the active voice. */
function orderElements({ relation, first, second }: Compatibility['element']) {
  const isPassive = relation === 'generatedBy' || relation === 'controlledBy';
  return isPassive ? { source: second, target: first } : { source: first, target: second };
}

export function formatElementRelation(element: Compatibility['element']): string {
  const { source, target } = orderElements(element);
  if (element.relation === 'same') return `Both ${ELEMENT_NAMES[source]}`;
  return `${ELEMENT_NAMES[source]} ${element.points > 0 ? 'feeds' : 'controls'} ${ELEMENT_NAMES[target]}`;
}

export function formatAnimalPair({ first, second }: { first: Branch; second: Branch }): string {
  return `${ANIMAL_NAMES[first]} and ${ANIMAL_NAMES[second]}`;
}

const ZODIAC_REASONS: Record<
  Compatibility['zodiac']['relation'],
  Pick<ExplanationPoint, 'text' | 'term'>
> = {
  sixHarmony: {
    text: 'They are one of the six pairs that complete each other.',
    term: 'sixHarmony',
  },
  trine: { text: 'They stand four places apart, in the same trine of allies.', term: 'trine' },
  clash: { text: 'They stand six places apart, on opposite sides of the circle.', term: 'clash' },
  same: { text: 'Sharing an animal is neither a harmony nor a clash.', term: 'zodiac' },
  neutral: { text: 'They neither side with each other nor stand opposite.', term: 'zodiac' },
};

function getElementReason({
  points,
}: Compatibility['element']): Pick<ExplanationPoint, 'text' | 'term'> {
  if (points === 0)
    return { text: 'An element neither feeds nor controls itself.', term: 'yearElement' };
  return points > 0
    ? {
        text: 'One year element nourishes the other. Either direction counts.',
        term: 'generatingCycle',
      }
    : {
        text: 'One year element restrains the other. Either direction counts.',
        term: 'controllingCycle',
      };
}

export function explainCompatibility({
  score,
  basePoints,
  zodiac,
  element,
}: Compatibility): Explanation {
  return {
    title: `Why ${score}?`,
    summary: `Every pair starts at ${basePoints}. Only the two birth years are scored, so this says where effort may be needed, not how things will go.`,
    points: [
      {
        rating: ratePoints(zodiac.points),
        title: `${formatAnimalPair(zodiac)}: ${formatPoints(zodiac.points)}`,
        ...ZODIAC_REASONS[zodiac.relation],
      },
      {
        rating: ratePoints(element.points),
        title: `${formatElementRelation(element)}: ${formatPoints(element.points)}`,
        ...getElementReason(element),
      },
    ],
  };
}

function describeAnimals(
  { relation, first, second }: Compatibility['zodiac'],
  name: string,
): string {
  const [ownGift, otherGift] = [ANIMAL_LORE[first].gift, ANIMAL_LORE[second].gift];
  switch (relation) {
    case 'sixHarmony':
      return `You bring ${ownGift}, ${name} brings ${otherGift}, and each is what the other was missing.`;
    case 'trine':
      return `You bring ${ownGift}, ${name} brings ${otherGift}, and the two pull the same way.`;
    case 'clash':
      return `You prize ${ownGift}; ${name} prizes ${otherGift}. Each can mistake the other’s virtue for a fault.`;
    case 'same':
      return `You and ${name} both bring ${ownGift}, and you share the same blind spots.`;
    case 'neutral':
      return `You bring ${ownGift}, and ${name} brings ${otherGift}. Nothing pulls or pushes, so habit decides.`;
  }
}

function getElementAdvice(element: Compatibility['element']): string {
  const { source } = orderElements(element);
  if (element.points === 0) return SAME_ELEMENT_ADVICE[source];
  const advice = element.points > 0 ? GENERATING_ADVICE[source] : CONTROLLING_ADVICE[source];
  return `You are the ${ELEMENT_NAMES[element.first]} in this pair. ${advice}`;
}

/** The advice for the seeker, who is `first` in `compatibility`, and the person called `name`. */
export function composeCompatibilitySections({ zodiac, element }: Compatibility, name: string) {
  return [
    {
      key: 'zodiac',
      title: `${formatAnimalPair(zodiac)}: ${ZODIAC_RELATION_NAMES[zodiac.relation].toLowerCase()}`,
      text: `${describeAnimals(zodiac, name)} ${ANIMAL_LORE[zodiac.second].handling}`,
    },
    { key: 'element', title: formatElementRelation(element), text: getElementAdvice(element) },
  ];
}
