import { getCrystalInsight } from '@fsf/lore/crystal-reasons';
import { CRYSTALS, type Crystal } from '@fsf/lore/crystals';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import { getItemAt } from '@fsf/metaphysics';
import { findNamedItem } from '../question/named-values';
import { matchWords, normalizeText } from '../question/patterns';
import { explainTerm, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { describeElementEffect } from './colors';

/** By crystal id: a stone's short name, or what custom keeps it for. */
const CRYSTAL_CUES: Partial<Record<string, RegExp>> = {
  amethyst: matchWords('sleep\\w*|calm\\w*|stress|relax\\w*'),
  'black-obsidian': matchWords('obsidian'),
  'black-tourmaline': matchWords('tourmaline|protect\\w*'),
  citrine: matchWords('money|wealth|prosperity'),
  'green-aventurine': matchWords('aventurine'),
  'green-fluorite': matchWords('fluorite|study\\w*|exams?|focus'),
  'lapis-lazuli': matchWords('lapis'),
  'rose-quartz': matchWords('for (love|romance|relationships?)'),
};

const CARE_PATTERN = matchWords('clean\\w*|care|wash\\w*|wet|look after|(re)?charg\\w+');

function describeUse({ use, placement }: Crystal): string {
  return `a stone for ${use}. ${placement}`;
}

function answerNamedCrystal({ question, facts }: ChatInput, crystal: Crystal): Answer {
  const { name, element, care } = crystal;
  const description = `${name} belongs to ${ELEMENT_NAMES[element]}, ${describeElementEffect(facts, element)}. It is ${describeUse(crystal)}`;
  const careAdvice = `Here is how to look after ${name}. ${care}`;
  if (CARE_PATTERN.test(question)) return { text: careAdvice, more: [description] };
  return {
    text: description,
    reason:
      'A stone takes its element from its colour and lustre. Think of it as a reminder that you can hold.',
    more: [careAdvice],
  };
}

function recommendCrystals({ facts: { chart, elementBalance } }: ChatInput): Answer {
  const { weakest } = elementBalance;
  const animalStones = CRYSTALS.filter(({ zodiacs }) => zodiacs.includes(chart.zodiac)).slice(0, 3);
  const balancingStones = CRYSTALS.filter(({ element }) => element === weakest);
  return {
    text: `The ${ANIMAL_NAMES[chart.zodiac]}’s own stones include ${formatList(animalStones.map(({ name }) => name))}. ${getItemAt(balancingStones, 0).name} would add ${ELEMENT_NAMES[weakest]}, your weakest element, though a pebble of the same colour does as well.`,
    reason: explainTerm('birthCrystal'),
    more: animalStones.map((stone) => `${stone.name} is ${describeUse(stone)}`),
  };
}

function answerCrystal(input: ChatInput): Answer {
  const { question, facts } = input;
  const namedCrystal =
    findNamedItem(question, CRYSTALS, ({ name }) => name) ??
    CRYSTALS.find(({ id }) => CRYSTAL_CUES[id]?.test(question));
  if (namedCrystal) return answerNamedCrystal(input, namedCrystal);
  if (CARE_PATTERN.test(question)) {
    return {
      text: 'A soft, dry cloth is safe for every stone. Water and strong sun harm some, so look yours up in Crystals, in Tools, before you use either.',
    };
  }

  const recommendation = recommendCrystals(input);
  const insight = getCrystalInsight(facts.ownedCrystalIds, facts.day.date);
  if (!insight || !matchWords('today|own|collection|of my|i have').test(question))
    return recommendation;
  const { summary, points } = insight.explanation;
  return {
    text: insight.text,
    reason: joinSentences(summary, ...points.map(({ title }) => `${title}.`)),
    more: [insight.crystal.placement, recommendation.text],
  };
}

export const CRYSTAL_TOPIC: Topic = {
  subject: 'crystals',
  patterns: [
    matchWords(
      'crystals?|(gem|birth)?stones?|gems?|minerals?|rocks?|jewel\\w+|pendant|beads|necklace|bracelet',
      'quartz|obsidian|tourmaline|aventurine|fluorite|lapis',
      ...CRYSTALS.map(({ name }) => `${normalizeText(name)}(?! (plant|tree))`),
    ),
  ],
  writeAnswer: answerCrystal,
};
