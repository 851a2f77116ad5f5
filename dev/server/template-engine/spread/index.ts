import type { Section } from '@fsf/contract/sections';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { getHexagram, type Hexagram } from '@fsf/lore/hexagrams';
import type { SpreadPosition, SpreadTheme } from '@fsf/lore/spread-positions';
import { getSpread, getSpreadSections, type Spread, type SpreadId } from '@fsf/lore/spreads';
import { getItemAt, type DerivedChart } from '@fsf/metaphysics';
import type { EngineInputs } from '@fsf/server/services';
import { describeCardPattern, favorsActing } from './card-pattern';
import { describeChartRelation } from './chart-relation';
import { getClosingAction } from './closing-actions';
import { LONG_SPREAD_OPENINGS } from './long-spread-openings';
import { getQuestionTheme } from './question-theme';
import { SHORT_SPREAD_OPENINGS } from './short-spread-openings';

const OPENINGS = { ...SHORT_SPREAD_OPENINGS, ...LONG_SPREAD_OPENINGS };

/** The index of the position that the seeker can act on. Its card gives the closing action. */
// prettier-ignore
const KEY_POSITION_INDEXES: Record<Exclude<SpreadId, 'choice'>, number> = {
  love: 1, career: 2, wealth: 0, answer: 0, wellbeing: 2, home: 2, change: 0, couple: 4, life: 4, year: 0,
};

function getKeyCard(spreadId: SpreadId, cards: Hexagram[]): Hexagram {
  if (spreadId === 'choice') return getItemAt(cards, favorsActing(getItemAt(cards, 0)) ? 0 : 1);
  return getItemAt(cards, KEY_POSITION_INDEXES[spreadId]);
}

function describePosition(
  spread: Spread,
  position: SpreadPosition,
  card: Hexagram,
  questionTheme: SpreadTheme,
): string {
  const opening = OPENINGS[position.key]?.[card.counsel];
  if (!opening) throw new Error(`No opening for position "${position.key}"`);
  const text = getHexagramText(card.number);
  const paragraphs = [opening, `${text.image} ${text[position.theme]}`];
  // A spread of one or two cards has no theme of its own, so it adds the question's.
  if (spread.cardCount <= 2 && questionTheme !== 'general') paragraphs.push(text[questionTheme]);
  return paragraphs.join('\n\n');
}

export function composeSpread(
  chart: DerivedChart,
  {
    spreadId,
    cardNumbers,
    question,
  }: Pick<EngineInputs['spread'], 'spreadId' | 'cardNumbers' | 'question'>,
): Section[] {
  const spread = getSpread(spreadId);
  const cards = cardNumbers.map(getHexagram);
  const keyCard = getKeyCard(spreadId, cards);
  const questionTheme = getQuestionTheme(question);
  const texts = [
    ...spread.positions.map((position, index) =>
      describePosition(spread, position, getItemAt(cards, index), questionTheme),
    ),
    describeCardPattern(spreadId, cards),
    describeChartRelation(chart, cards, keyCard),
    getClosingAction(spread.theme, keyCard),
  ];
  return getSpreadSections(spread).map((section, index) => ({
    ...section,
    text: getItemAt(texts, index),
  }));
}
