import { getCrystalInsight } from '@fsf/lore/crystal-reasons';
import { CRYSTALS, type Crystal } from '@fsf/lore/crystals';
import { GLOSSARY } from '@fsf/lore/glossary';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { formatTrigrams, getHexagram, HEXAGRAMS } from '@fsf/lore/hexagrams';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import { getItemAt } from '@fsf/metaphysics';
import { joinSentences } from './sentences';
import {
  findNamedItem,
  matchWords,
  normalizeText,
  type Answer,
  type ChatInput,
  type Topic,
} from './topic';

const CARD_THEMES = [
  { theme: 'love', pattern: matchWords('love|relationships?|romance') },
  { theme: 'career', pattern: matchWords('work|career|job') },
  { theme: 'wealth', pattern: matchWords('money|wealth|finances') },
  { theme: 'home', pattern: matchWords('home|family') },
] as const;

/** Most card names are everyday words, so a name counts only as the whole subject of a question. */
const CARD_NAME_PATTERN = new RegExp(
  `^(tell me about|what does|what is|whats|explain|i (drew|got|pulled)) (?!more$)(${HEXAGRAMS.map(({ name }) => normalizeText(name)).join('|')})( mean| today| what|$)`,
);

function answerCard({ question, facts }: ChatInput): Answer {
  const namedCard =
    findNamedItem(question, HEXAGRAMS, ({ number }) => String(number)) ??
    findNamedItem(question, HEXAGRAMS, ({ name }) => `${name} card`) ??
    findNamedItem(question, HEXAGRAMS, ({ name }) => `card ${name}`) ??
    findNamedItem(CARD_NAME_PATTERN.exec(question)?.[0] ?? '', HEXAGRAMS, ({ name }) => name);
  const cardNumber = namedCard?.number ?? facts.cardNumber;
  if (cardNumber === undefined) {
    return {
      text: 'Today’s card is still face down, and I would not spoil it. Turn it in the Oracle tab and ask me again, or name any card by its number, from 1 to 64.',
    };
  }
  const card = getHexagram(cardNumber);
  const texts = getHexagramText(cardNumber);
  const theme = CARD_THEMES.find(({ pattern }) => pattern.test(question))?.theme ?? 'general';
  const otherThemes = CARD_THEMES.filter((other) => other.theme !== theme);
  return {
    text: `${namedCard ? `Card ${cardNumber} is` : `Your card today is ${cardNumber},`} ${card.name}. ${texts[theme]}`,
    reason: `Its figure is ${formatTrigrams(card)}. ${texts.image}`,
    more: [texts.action, ...otherThemes.map((other) => texts[other.theme])],
  };
}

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

const CARE_PATTERN = matchWords('clean\\w*|care|wash\\w*|look after|(re)?charg\\w+');

function describeCrystal({ name, element, use }: Crystal): string {
  return `${name} belongs to ${ELEMENT_NAMES[element]}, and is a stone for ${use}.`;
}

function answerCrystal({ question, facts }: ChatInput): Answer {
  const { chart, elementBalance, ownedCrystalIds, day } = facts;
  const named =
    findNamedItem(question, CRYSTALS, ({ name }) => name) ??
    CRYSTALS.find(({ id }) => CRYSTAL_CUES[id]?.test(question));
  if (named) {
    const asksForCare = CARE_PATTERN.test(question);
    const [first, second] = asksForCare
      ? [named.care, named.placement]
      : [named.placement, named.care];
    return {
      text: joinSentences(
        describeCrystal(named),
        chart.elementScores[named.element] === 0 &&
          'Your chart lacks that element, so it suits you.',
        first,
      ),
      reason:
        'A stone takes its element from its colour and lustre. Think of it as a reminder that you can hold.',
      more: [second],
    };
  }

  if (CARE_PATTERN.test(question)) {
    return {
      text: 'A soft, dry cloth is safe for every stone. Water and strong sun harm some, so name yours, and I will tell you how to look after it.',
    };
  }

  const animalStones = CRYSTALS.filter(({ zodiacs }) => zodiacs.includes(chart.zodiac)).slice(0, 3);
  const balancingStone = getItemAt(
    CRYSTALS.filter(({ element }) => element === elementBalance.weakest),
    0,
  );
  const recommendation = `The ${ANIMAL_NAMES[chart.zodiac]}’s own stones include ${formatList(animalStones.map(({ name }) => name))}. ${balancingStone.name} would add ${ELEMENT_NAMES[elementBalance.weakest]}, your weakest element, though a pebble of the same colour does as well.`;
  const insight = getCrystalInsight(ownedCrystalIds, day.date);
  const details = animalStones.map((stone) => `${describeCrystal(stone)} ${stone.placement}`);
  if (insight && matchWords('today|own|collection|of my|i have').test(question)) {
    const reason = joinSentences(
      insight.explanation.summary,
      ...insight.explanation.points.map(({ title }) => `${title}.`),
    );
    return { text: insight.text, reason, more: [insight.crystal.placement, recommendation] };
  }
  return { text: recommendation, reason: GLOSSARY.birthCrystal.text, more: details };
}

export const ORACLE_TOPICS: Topic[] = [
  {
    subject: 'the cards',
    patterns: [
      matchWords(
        '(?<!(credit|debit|birthday) )cards?|hexagrams?|oracle|i ?ching|i (drew|pulled)|did i (draw|pull)|(my|todays) (draw|pull)',
      ),
    ],
    writeAnswer: answerCard,
  },
  { subject: 'the cards', patterns: [CARD_NAME_PATTERN], writeAnswer: answerCard },
  {
    subject: 'crystals',
    patterns: [
      matchWords(
        'crystals?|(gem|birth)?stones?|gems?|minerals?|rocks?|jewel\\w+|pendant|quartz|obsidian|tourmaline|aventurine|fluorite|lapis|beads|necklace|bracelet',
        ...CRYSTALS.map(({ name }) => `${normalizeText(name)}(?! (plant|tree))`),
      ),
    ],
    writeAnswer: answerCrystal,
  },
];
