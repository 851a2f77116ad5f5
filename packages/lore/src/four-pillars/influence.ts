import type { Branch, BranchContact, LuckCycle, PillarInfluence, Rating } from '@fsf/metaphysics';
import type { Explanation, ExplanationPoint } from '../explanation';
import { ANIMAL_NAMES, formatPillar, formatStem } from '../names';
import { formatElements } from './day-master';
import { TEN_GOD_LORE } from './ten-gods';

export const INFLUENCE_RATING_NAMES: Record<Rating, string> = {
  good: 'Supportive',
  neutral: 'Even',
  caution: 'Changeable',
};

export function summarizeInfluence({ tenGod, helpfulElements, hasClash }: PillarInfluence): string {
  const sentences = [
    `Its theme is ${TEN_GOD_LORE[tenGod].theme}.`,
    helpfulElements.length > 0
      ? `It brings ${formatElements(helpfulElements)}, which this chart welcomes.`
      : 'It brings no helpful element, so make room for one yourself.',
  ];
  if (hasClash) sentences.push('A clash with the chart suggests change, so leave some slack.');
  return sentences.join(' ');
}

function describeContact(
  { position, branch, relation }: BranchContact,
  visitingBranch: Branch,
): ExplanationPoint {
  const visitor = ANIMAL_NAMES[visitingBranch];
  const natal = `the ${ANIMAL_NAMES[branch]} of the ${position} pillar`;
  switch (relation) {
    case 'sixHarmony':
    case 'trine':
      return {
        rating: 'good',
        title: `In harmony with the ${position}`,
        text: `The ${visitor} sides with ${natal}.`,
        term: relation,
      };
    case 'clash':
      return {
        rating: 'caution',
        title: `A clash with the ${position}`,
        text: `The ${visitor} stands opposite ${natal}, which is read as movement and change.`,
        term: 'clash',
      };
    case 'same':
      return {
        rating: 'neutral',
        title: `An echo of the ${position}`,
        text: `It repeats ${natal}, so familiar matters come round again.`,
        term: 'branch',
      };
  }
}

/** `subject` names the year or decade: "2026" or "this decade". */
export function explainInfluence(influence: PillarInfluence, subject: string): Explanation {
  const { pillar, tenGod, elements, helpfulElements, contacts, rating } = influence;
  const god = TEN_GOD_LORE[tenGod];
  const isHelpful = helpfulElements.length > 0;
  return {
    title: `Why is ${subject} ${INFLUENCE_RATING_NAMES[rating].toLowerCase()}?`,
    summary:
      'A helpful element counts in its favour, and a clash with the year or day of birth against it.',
    points: [
      {
        rating: isHelpful ? 'good' : 'neutral',
        title: `${formatPillar(pillar)} brings ${formatElements(elements)}`,
        text: isHelpful
          ? `This chart is helped by ${formatElements(helpfulElements)}.`
          : 'This chart is helped by other elements.',
        term: 'helpfulElements',
      },
      ...contacts.map((contact) => describeContact(contact, pillar.branch)),
      {
        rating: 'neutral',
        title: god.name,
        text: `To this day master, ${formatStem(pillar.stem)} is ${god.name}, which stands for ${god.theme}.`,
        term: 'tenGods',
      },
    ],
  };
}

export function describeLuckCycle({ order, startAge }: LuckCycle): string {
  const years = startAge.years === 1 ? '1 year' : `${startAge.years} years`;
  const months = startAge.months === 1 ? '1 month' : `${startAge.months} months`;
  return `The pillars step ${order}s from the month of birth. The first begins at the age of ${years} and ${months}.`;
}
