import { PALM_LINES, type MeasuredHand, type Palace, type PalmLine } from '@fsf/metaphysics';
import type { Explanation } from './explanation';
import { addArticle, ELEMENT_NAMES } from './names';
import { HAND_SHAPE_DESCRIPTIONS, PALACE_LORE, PALM_LINE_LORE } from './palm';
import { describeMeasurement } from './palm-reading';

export function describePalace({ traits, kuaPalace }: MeasuredHand, palace: Palace): string {
  const sentences = [`It lies ${PALACE_LORE[palace].location}.`];
  for (const line of PALM_LINES) {
    if (traits.lines[line]?.endPalace === palace)
      sentences.push(`The ${line} line ends here, and ties it to ${PALM_LINE_LORE[line].subject}.`);
  }
  if (palace === kuaPalace)
    sentences.push('It bears the trigram of your Kua number, which makes it your own.');
  return sentences.join(' ');
}

export function explainPalmLine(hand: MeasuredHand, line: PalmLine): Explanation {
  const { classicalName, subject } = PALM_LINE_LORE[line];
  return {
    title: `Why this reading of the ${line} line?`,
    summary: describeMeasurement(hand, line),
    points: [
      {
        title: 'What is measured',
        text: 'A crease is read only if it stands out from the skin around it. Its length and course are judged against the size of the palm.',
      },
      {
        title: `The ${classicalName}`,
        text: `Chinese palmistry reads this line for ${subject}.`,
        term: 'palmLines',
      },
    ],
  };
}

export function explainMounts(): Explanation {
  return {
    title: 'Why these palaces?',
    points: [
      {
        title: 'Placed by the joints',
        text: 'The palaces are laid out from the wrist and knuckles in the photo. A photo can’t show how full a mount is, so that isn’t read.',
        term: 'mounts',
      },
      {
        title: 'Read by the lines',
        text: 'Each line belongs with the palace nearest to its end, or with the hollow between them.',
        term: 'mingTang',
      },
    ],
  };
}

export function explainHandShape({
  traits: { shape, isShapeConfirmed },
}: MeasuredHand): Explanation {
  return {
    title: `Why ${addArticle(`${ELEMENT_NAMES[shape]} hand`)}?`,
    points: [
      {
        title: HAND_SHAPE_DESCRIPTIONS[shape],
        text: isShapeConfirmed
          ? 'You confirmed this shape.'
          : 'The palm’s width and the middle finger’s length were compared with the palm’s length. A tilt of the hand changes both, so this is only a suggestion.',
        term: 'handShape',
      },
    ],
  };
}
