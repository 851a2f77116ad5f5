import {
  BALANCED_SUPPORT_PERCENT,
  getBranchElement,
  getElementRelation,
  getRelatedElement,
  type Branch,
  type DayMaster,
  type Element,
  type ElementRelation,
  type Stem,
  type Strength,
} from '@fsf/metaphysics';
import type { Explanation } from '../explanation';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList, formatStem } from '../names';

export const DAY_MASTER_LORE: Record<Stem, { image: string; portrait: string }> = {
  jia: {
    image: 'The tall tree',
    portrait:
      'Upright and steady, it grows in one direction and shelters others on the way. Its lesson is to bend a little in high wind.',
  },
  yi: {
    image: 'The climbing vine',
    portrait:
      'Gentle and persistent, it finds a way round what it cannot move. It does best with something sound to lean on.',
  },
  bing: {
    image: 'The sun',
    portrait:
      'Open and generous, it warms everyone alike and hides very little. Its lesson is to set in the evening.',
  },
  ding: {
    image: 'The lamp flame',
    portrait:
      'Attentive and quietly bright, it lights one thing well and shows others the way. It needs shelter and a steady supply of oil.',
  },
  wu: {
    image: 'The mountain',
    portrait:
      'Calm and dependable, it is what others take their bearings from. It is slow to move, and worth the wait when it does.',
  },
  ji: {
    image: 'The garden soil',
    portrait:
      'Patient and resourceful, it takes in whatever comes and grows something from it. It needs a fallow season too.',
  },
  geng: {
    image: 'The axe',
    portrait:
      'Direct and loyal, it cuts through a tangle and is improved by hard work. Its lesson is to know when to stay sheathed.',
  },
  xin: {
    image: 'The jewel',
    portrait:
      'Precise and discerning, it notices the detail that others miss. It shows best in a setting that it has chosen.',
  },
  ren: {
    image: 'The great river',
    portrait:
      'Wide-ranging and hard to stop, it carries people and ideas a long way. It runs deepest between good banks.',
  },
  gui: {
    image: 'The soft rain',
    portrait:
      'Perceptive and unhurried, it reaches everywhere and changes things by degrees. It needs a quiet place to gather.',
  },
};

export const STRENGTH_LORE: Record<Strength, { headline: string; reading: string }> = {
  weak: {
    headline: 'A weak day master',
    reading:
      'The rest of the chart asks more of the day master than it gives. That is no flaw of character: it does best with good allies and time to refill.',
  },
  balanced: {
    headline: 'A balanced day master',
    reading:
      'The chart gives the day master about as much as it asks. It adapts easily, and needs only a light touch.',
  },
  strong: {
    headline: 'A strong day master',
    reading:
      'The day master is well supplied by the rest of the chart. It does best with something to make, look after or answer to.',
  },
};

/** Keyed by "the day master <relation> the element". */
const ELEMENT_ROLES: Record<ElementRelation, string> = {
  same: 'Friends and equals',
  generates: 'Making and expressing',
  controls: 'Work and its rewards',
  controlledBy: 'Duty and structure',
  generatedBy: 'Learning and rest',
};

const HELPFUL_RULES: Record<Strength, string> = {
  weak: 'A weak day master is helped by what feeds it, and by more of its own kind',
  balanced:
    'A balanced day master needs one element: the one that feeds it if its support is under half, or else the one that it feeds',
  strong: 'A strong day master is helped by the three elements that draw on it',
};

export function getElementRole(dayMaster: DayMaster, element: Element): string {
  return ELEMENT_ROLES[getElementRelation(dayMaster.element, element)];
}

export function formatElements(elements: readonly Element[]): string {
  return formatList(elements.map((element) => ELEMENT_NAMES[element]));
}

export function explainStrength(dayMaster: DayMaster, monthBranch: Branch): Explanation {
  const { stem, element, elementPercents, supportPercent, strength, helpfulElements } = dayMaster;
  const resource = getRelatedElement(element, 'generatedBy');
  const { min, max } = BALANCED_SUPPORT_PERCENT;
  return {
    title: `Why is the day master ${strength}?`,
    summary:
      'This is a weighted count. A practitioner also judges combinations and special patterns, and may differ.',
    points: [
      {
        title: `The day master is ${formatStem(stem)}`,
        text: 'It is the upper character of the day pillar, and stands for the person.',
        term: 'dayMaster',
      },
      {
        title: `Born in the ${ANIMAL_NAMES[monthBranch]} month`,
        text: `Its element is ${ELEMENT_NAMES[getBranchElement(monthBranch)]}. The month’s animal carries 40 of a full chart’s 100 points, shared among the stems hidden in it.`,
        term: 'hiddenStems',
      },
      {
        title: `${supportPercent}% of the chart supports it`,
        text: `Its own ${ELEMENT_NAMES[element]} gives ${elementPercents[element]}%, and ${ELEMENT_NAMES[resource]}, which feeds it, ${elementPercents[resource]}%. Under ${min}% is weak, and over ${max}% strong.`,
        term: 'generatingCycle',
      },
      {
        title: `Helped by ${formatElements(helpfulElements)}`,
        text: `${HELPFUL_RULES[strength]}.`,
        term: 'helpfulElements',
      },
    ],
  };
}
