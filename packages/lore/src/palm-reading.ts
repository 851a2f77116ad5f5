import {
  getElementRelation,
  getItemAt,
  PALM_LINES,
  type DerivedChart,
  type MeasuredHand,
  type PalmLine,
} from '@fsf/metaphysics';
import { addArticle, capitalize, ELEMENT_NAMES, formatList, formatYearSign } from './names';
import { HAND_SHAPE_DESCRIPTIONS, PALACE_LORE, PALM_SECTIONS } from './palm';
import {
  COURSE_MEANINGS,
  HAND_PORTRAITS,
  HAND_SHAPE_MEANINGS,
  LENGTH_MEANINGS,
  LENGTH_NAMES,
  LINE_END_MEANINGS,
  SHAPE_RELATION_MEANINGS,
  UNCLEAR_LINE_NOTES,
} from './palm-meanings';

function getClearLines({ traits }: MeasuredHand) {
  return PALM_LINES.flatMap((line) => {
    const trait = traits.lines[line];
    return trait ? [{ line, ...trait, ...COURSE_MEANINGS[trait.course] }] : [];
  });
}

export function describeMeasurement(hand: MeasuredHand, line: PalmLine): string {
  const trait = hand.traits.lines[line];
  if (trait)
    return `The ${line} line is ${LENGTH_NAMES[trait.length]} and ${COURSE_MEANINGS[trait.course].observation}.`;
  return hand.usesStoredTraits
    ? `The ${line} line was not clear in the first photo of this hand.`
    : `The ${line} line is not clear in this photo.`;
}

function describeLine(hand: MeasuredHand, line: PalmLine): string {
  const trait = hand.traits.lines[line];
  const meaning = trait
    ? `${COURSE_MEANINGS[trait.course].meaning} ${LENGTH_MEANINGS[line][trait.length]}`
    : UNCLEAR_LINE_NOTES[line];
  return `${describeMeasurement(hand, line)} ${meaning}`;
}

function describeOverview(chart: DerivedChart, hand: MeasuredHand): string {
  const lines = getClearLines(hand);
  const shape = addArticle(`${ELEMENT_NAMES[hand.traits.shape]} hand`);
  const subject = hand.isOwnHand
    ? `You are ${addArticle(formatYearSign(chart))} with ${shape}`
    : `This is ${shape}`;
  const { heart, head, life } = hand.traits.lines;
  const portrait = HAND_PORTRAITS[[heart?.course, head?.course, life?.course].join(' ')];
  if (portrait) return `${subject}. ${portrait}`;

  const lineNames = formatList(lines.map(({ line }) => line));
  const epithets = formatList(lines.map(({ epithet }) => addArticle(epithet)));
  return `${subject}. The ${lineNames} lines speak of ${epithets}.`;
}

function describeMounts(chart: DerivedChart, hand: MeasuredHand): string {
  const endings = getClearLines(hand).map(({ line, endPalace }) => {
    const { name, subject } = PALACE_LORE[endPalace];
    return `The ${line} line ends in ${name}, so ${LINE_END_MEANINGS[line]} ${subject}.`;
  });
  const linesText = endings.join(' ');
  if (!hand.kuaPalace) return linesText;
  const { name, location } = PALACE_LORE[hand.kuaPalace];
  return `${linesText} As Kua ${chart.kua}, your own palace is ${name}, ${location}.`;
}

function describeShape(
  chart: DerivedChart,
  { isOwnHand, traits: { shape } }: MeasuredHand,
): string {
  const meaning = `${HAND_SHAPE_DESCRIPTIONS[shape]} is the ${ELEMENT_NAMES[shape]} shape. ${HAND_SHAPE_MEANINGS[shape]}`;
  if (!isOwnHand) return meaning;
  const describeRelation = SHAPE_RELATION_MEANINGS[getElementRelation(shape, chart.yearElement)];
  return `${meaning} ${describeRelation(ELEMENT_NAMES[shape], ELEMENT_NAMES[chart.yearElement])}`;
}

/** What tradition says of the measured traits. The same traits always give the same text. */
export function composePalmSections(chart: DerivedChart, hand: MeasuredHand) {
  const lines = getClearLines(hand);
  const leadingLine = lines.find(({ length }) => length === 'long') ?? getItemAt(lines, 0);
  const epithets = lines.slice(0, 2).map(({ epithet }) => epithet);
  const headline = capitalize(epithets.join(', '));
  const texts = {
    overview: describeOverview(chart, hand),
    heart: describeLine(hand, 'heart'),
    head: describeLine(hand, 'head'),
    life: describeLine(hand, 'life'),
    fate: describeLine(hand, 'fate'),
    mounts: describeMounts(chart, hand),
    shape: describeShape(chart, hand),
    action: leadingLine.act,
  };
  return PALM_SECTIONS.map(({ key, title }) => ({
    key,
    title: key === 'overview' ? headline : title,
    text: texts[key],
  }));
}
