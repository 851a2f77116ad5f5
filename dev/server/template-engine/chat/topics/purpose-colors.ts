import { ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import { getRelatedElement, SECTOR_ELEMENTS } from '@fsf/metaphysics';
import { findNamedDirections } from '../question/named-values';
import { formatColors } from '../sentences';
import type { Answer, ChatInput } from '../topic';
import { describeColor } from './element-effect';

export function answerDoorColor({ question, facts }: ChatInput): Answer {
  const direction = findNamedDirections(question)[0] ?? facts.doorDirection;
  const reason = 'Each direction has an element, and a door is painted to agree with it.';
  if (!direction) {
    return {
      text: 'A front door takes the colour of the way that it looks out: blue or black for north, green for east and south-east, red for south, white for west and north-west, and yellow for the other two.',
      reason,
    };
  }
  const element = SECTOR_ELEMENTS[direction];
  return {
    text: `A door that looks ${formatSector(direction)} belongs to ${ELEMENT_NAMES[element]}, so paint it ${formatColors(element)}.`,
    reason,
  };
}

export function answerWalletColor({ facts }: ChatInput): Answer {
  const { yearElement } = facts.chart;
  const element = getRelatedElement(yearElement, 'controls');
  return {
    text: `For your ${ELEMENT_NAMES[yearElement]}, the element of wealth is ${ELEMENT_NAMES[element]}, so custom would choose a wallet in ${formatColors(element)}. Keep it free of old receipts.`,
    reason:
      'Tradition calls the element that yours controls your wealth, since it is what you can put to work.',
  };
}

export function answerLoveColor({ facts }: ChatInput): Answer {
  return {
    text: `For love, custom chooses pink or red, best of all in the south-west of the home. ${describeColor(facts, 'pink', 'fire')}`,
    reason: 'The love area belongs to Earth, and these are colours of Fire, which feeds it.',
  };
}

export function answerCareerColor({ facts }: ChatInput): Answer {
  return {
    text: `For a career, custom chooses blue or black, best of all in the north of the home. ${describeColor(facts, 'blue', 'water')}`,
    reason: 'The career area belongs to Water, and these are its colours.',
  };
}
