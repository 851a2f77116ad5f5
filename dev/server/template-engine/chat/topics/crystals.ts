import { getCrystalInsight } from '@fsf/lore/crystal-reasons';
import { CRYSTALS, type Crystal } from '@fsf/lore/crystals';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import { BRANCHES, getItemAt } from '@fsf/metaphysics';
import { findSpecialCase, type SpecialCase } from '../aspects';
import { CONCERN_PATTERNS } from '../question/concerns';
import { findNamedItems } from '../question/named-values';
import { matchWords, normalizeText } from '../question/patterns';
import { explainTerm, joinSentences } from '../sentences';
import type { Answer, ChatInput, Topic } from '../topic';
import { describeElementEffect, findAskedElement } from './element-effect';

/** By crystal id: the name that usually means this variety. */
// prettier-ignore
const SHORT_NAMES: Partial<Record<string, string>> = {
  'black-obsidian': 'obsidian', 'black-tourmaline': 'tourmaline', 'clear-quartz': 'quartz',
  'golden-topaz': 'topaz', 'green-aventurine': 'aventurine', 'green-fluorite': 'fluorite',
  'lapis-lazuli': 'lapis', 'red-agate': 'agate', 'red-jasper': 'jasper',
};

/** What custom keeps a stone for. `purpose` completes "For …". */
const PURPOSES: [purpose: string, pattern: RegExp, crystalId: string][] = [
  [
    'rest and calm',
    matchWords('sleep\\w*|bed\\w*|calm\\w*|stress\\w*|relax\\w*|anxi\\w+|insomnia|peace|medit\\w+'),
    'amethyst',
  ],
  [
    'protection',
    matchWords('protect\\w*|negativ\\w+|bad energy|door|entrance'),
    'black-tourmaline',
  ],
  ['confidence', matchWords('confiden\\w+|courage|motivat\\w+|(for|more) energy'), 'carnelian'],
  ['making peace', CONCERN_PATTERNS.quarrels, 'rhodonite'],
  ['money', CONCERN_PATTERNS.money, 'citrine'],
  ['love', CONCERN_PATTERNS.love, 'rose-quartz'],
  ['study and focus', CONCERN_PATTERNS.study, 'green-fluorite'],
  ['work', CONCERN_PATTERNS.work, 'pyrite'],
  ['a desk', matchWords('desk|office|clarity'), 'clear-quartz'],
  ['travel', matchWords('travel\\w*'), 'aquamarine'],
  ['wellbeing', CONCERN_PATTERNS.health, 'jade'],
  ['luck', matchWords('for (good )?luck'), 'green-aventurine'],
];

const UNLISTED_STONES = 'opals?|onyx|diamonds?';
const GENERAL_CASES: SpecialCase[] = [
  [matchWords(UNLISTED_STONES), 'That stone is not among those that I know.'],
  [matchWords('where'), 'Keep a stone where you will see it daily, out of strong sun.'],
];

const CARE_PATTERN = matchWords(
  'clean\\w*|care|wash\\w*|wet|in (water|the sun|sunlight)|look after|(re)?charg\\w+',
);
const ELEMENT_REASON =
  'A stone takes its element from its colour and lustre. Think of it as a reminder that you can hold.';

function listNames({ id, name }: Crystal): string[] {
  return [name, SHORT_NAMES[id] ?? name];
}

function describeUse({ use, placement }: Crystal): string {
  return `a stone for ${use}. ${placement}`;
}

function describeFit({ facts }: ChatInput, { name, element }: Crystal): string {
  return `${name} belongs to ${ELEMENT_NAMES[element]}, ${describeElementEffect(facts, element)}.`;
}

function answerNamedCrystal(input: ChatInput, crystal: Crystal): Answer {
  const { request } = input;
  const { name, care } = crystal;
  const use = `${name} is ${describeUse(crystal)}`;
  const fit = describeFit(input, crystal);
  const careAdvice = `Here is how to look after ${name}. ${care}`;
  if (CARE_PATTERN.test(request)) return { text: careAdvice, more: [use] };
  return {
    text: matchWords('for me|like me|suit\\w*|wear|element').test(request)
      ? `${fit} It is ${describeUse(crystal)}`
      : `${use} ${fit}`,
    reason: ELEMENT_REASON,
    more: [careAdvice],
  };
}

function answerNamedCrystals(input: ChatInput): Answer | undefined {
  const [first, second] = findNamedItems(input.question, CRYSTALS, listNames).map((crystal) =>
    answerNamedCrystal(input, crystal),
  );
  return first && second ? { ...first, text: `${first.text}\n\n${second.text}` } : first;
}

function answerPurpose(input: ChatInput): Answer | undefined {
  const findPurpose = (text: string) => PURPOSES.find(([, pattern]) => pattern.test(text));
  const [purpose, , crystalId] = findPurpose(input.request) ?? findPurpose(input.question) ?? [];
  const crystal = CRYSTALS.find(({ id }) => id === crystalId);
  if (!purpose || !crystal) return undefined;
  return {
    ...answerNamedCrystal(input, crystal),
    text: `For ${purpose}, custom chooses ${crystal.name}, ${describeUse(crystal)} ${describeFit(input, crystal)}`,
  };
}

function answerElementStones(input: ChatInput): Answer | undefined {
  const element = findAskedElement(input);
  if (!element) return undefined;
  const stones = CRYSTALS.filter((crystal) => crystal.element === element).slice(0, 3);
  return {
    text: `${formatList(stones.map(({ name }) => name))} belong to ${ELEMENT_NAMES[element]}, ${describeElementEffect(input.facts, element)}.`,
    reason: ELEMENT_REASON,
    more: stones.map((stone) => `${stone.name} is ${describeUse(stone)}`),
  };
}

function recommendCrystals({ request, facts: { chart, elementBalance } }: ChatInput): Answer {
  const [zodiac = chart.zodiac] = findNamedItems(request, BRANCHES);
  const { weakest } = elementBalance;
  const animalStones = CRYSTALS.filter(({ zodiacs }) => zodiacs.includes(zodiac)).slice(0, 3);
  const balancingStones = CRYSTALS.filter(({ element }) => element === weakest);
  return {
    opening: findSpecialCase(request, GENERAL_CASES),
    text: `The ${ANIMAL_NAMES[zodiac]}’s own stones include ${formatList(animalStones.map(({ name }) => name))}. ${getItemAt(balancingStones, 0).name} would add ${ELEMENT_NAMES[weakest]}, your weakest element, though a pebble of the same colour does as well.`,
    reason: explainTerm('birthCrystal'),
    more: animalStones.map((stone) => `${stone.name} is ${describeUse(stone)}`),
  };
}

function answerCrystal(input: ChatInput): Answer {
  const { question, facts } = input;
  const namedAnswer = answerNamedCrystals(input);
  if (namedAnswer) return namedAnswer;
  if (CARE_PATTERN.test(question)) {
    return {
      text: 'A soft, dry cloth is safe for every stone. Water and strong sun harm some, so look yours up in Crystals, in Tools, before you use either.',
    };
  }

  const recommendation =
    answerPurpose(input) ?? answerElementStones(input) ?? recommendCrystals(input);
  const insight = getCrystalInsight(facts.ownedCrystalIds, facts.day.date);
  if (!insight || !matchWords('today|i own|collection|of my').test(input.request))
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
      UNLISTED_STONES,
      ...CRYSTALS.flatMap(listNames).map(
        (name) => `(?<!(3|three) )${normalizeText(name)}s?(?! (plant|tree))`,
      ),
    ),
  ],
  exclusion: matchWords('silver or gold|gold or silver'),
  writeAnswer: answerCrystal,
};
