import type { Section } from '@fsf/contract/sections';
import { findProfessionalFields } from '@fsf/lore/care/professional-advice';
import { quoteCardName } from '@fsf/lore/hexagram-chart';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { getHexagram, type Hexagram } from '@fsf/lore/hexagrams';
import { formatList } from '@fsf/lore/names';
import type { SpreadPosition, SpreadTheme } from '@fsf/lore/spread-positions';
import { getSpread, getSpreadSections, type Spread, type SpreadId } from '@fsf/lore/spreads';
import { getItemAt, type DerivedChart } from '@fsf/metaphysics';
import type { EngineInputs } from '@fsf/server/services';
import { getQuestionTheme } from '../question-theme';
import { COUNSEL_ORDER } from './card-groups';
import { describeCardPattern, isActionAdvised } from './card-pattern';
import { describeChartRelation } from './chart-relation';
import { getClosingAction } from './closing-actions';
import { LONG_SPREAD_OPENINGS } from './long-spread-openings';

import { SHORT_SPREAD_OPENINGS } from './short-spread-openings';

const OPENINGS = { ...SHORT_SPREAD_OPENINGS, ...LONG_SPREAD_OPENINGS };

// prettier-ignore
const KEY_POSITION_INDEXES: Record<Exclude<SpreadId, 'choice' | 'life'>, number> = {
  love: 1, career: 2, wealth: 0, answer: 0, wellbeing: 2, home: 2, change: 0, couple: 4, year: 0,
};

/** The index of the position that the seeker can act on. Its card gives the closing action. */
function getKeyIndex(spreadId: SpreadId, cards: Hexagram[]): number {
  if (spreadId === 'choice') return isActionAdvised(getItemAt(cards, 0)) ? 0 : 1;
  if (spreadId !== 'life') return KEY_POSITION_INDEXES[spreadId];
  // No part of life outranks another, so the card with the most pressing counsel leads.
  const ranks = cards.map(({ counsel }) => COUNSEL_ORDER.indexOf(counsel));
  return ranks.indexOf(Math.min(...ranks));
}

/** A medical, legal or financial question gets a referral, and no verdict. */
function answerQuestion(
  question: string,
  spread: Spread,
  keyPosition: SpreadPosition,
  keyCard: Hexagram,
): string | undefined {
  const [field] = findProfessionalFields(question);
  if (field) return field.notice;
  if (readsQuestionInPositions(spread)) return undefined;
  const opening = `As for your question, ${quoteCardName(keyCard)} makes it a matter of ${formatList(keyCard.keywords)}.`;
  const unreadTheme = [getQuestionTheme(question), 'general' as const].find(
    (theme) => theme !== keyPosition.theme,
  );
  return unreadTheme ? `${opening} ${getHexagramText(keyCard.number)[unreadTheme]}` : opening;
}

/** A spread of one or two cards has no theme of its own, so each card adds the question's. */
function readsQuestionInPositions({ cardCount }: Spread): boolean {
  return cardCount <= 2;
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
  if (readsQuestionInPositions(spread) && questionTheme !== 'general')
    paragraphs.push(text[questionTheme]);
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
  const keyIndex = getKeyIndex(spreadId, cards);
  const keyCard = getItemAt(cards, keyIndex);
  const keyPosition = getItemAt(spread.positions, keyIndex);
  const pattern = describeCardPattern(spread, cards, keyIndex);
  const answer = question && answerQuestion(question, spread, keyPosition, keyCard);
  const questionTheme = getQuestionTheme(question);
  const texts = [
    ...spread.positions.map((position, index) =>
      describePosition(spread, position, getItemAt(cards, index), questionTheme),
    ),
    answer ? `${pattern}\n\n${answer}` : pattern,
    describeChartRelation(chart, cards, keyCard),
    getClosingAction(spreadId === 'life' ? keyPosition.theme : spread.theme, keyCard),
  ];
  return getSpreadSections(spread).map((section, index) => ({
    ...section,
    text: getItemAt(texts, index),
  }));
}
