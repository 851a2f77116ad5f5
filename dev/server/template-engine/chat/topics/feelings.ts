import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import type { Mansion } from '@fsf/metaphysics';
import { matchWords } from '../question/patterns';
import { describeMansion, formatMansionDirection } from '../sentences';
import type { Topic } from '../topic';

function describeHabit({ elementBalance }: SeekerFacts): string {
  return `When you feel up to it, here is a small habit that suits your chart. ${ELEMENT_LORE[elementBalance.weakest].habit}`;
}

function createFeelingTopic(
  pattern: RegExp,
  mansion: Mansion,
  writeText: (direction: string) => string,
): Topic {
  return {
    subject: 'how you are feeling',
    patterns: [pattern],
    writeAnswer: ({ facts }) => ({
      text: writeText(formatMansionDirection(facts, mansion)),
      reason: describeMansion(facts, mansion),
      more: [describeHabit(facts)],
    }),
  };
}

/** These need acknowledging before any date, room or object that the message also mentions. */
export const DISTRESS_TOPICS: Topic[] = [
  createFeelingTopic(
    matchWords(
      '(?<!(plants?|bamboo|phone) (has |just )?)died|passed away|grie(f|ving)|funeral|bereave\\w+',
    ),
    'fuWei',
    (direction) =>
      `I am so sorry. Nothing in a chart or a home causes a loss, and nothing needs fixing today. If you want a quiet place, sit facing ${direction}, your direction of calm, and let someone keep you company.`,
  ),
  createFeelingTopic(
    matchWords(
      'dumped|broke up|(?<!(i|we|to) )break ?up|heart ?br(oken|eak)|split up|left me|miss (him|her)',
    ),
    'fuWei',
    (direction) =>
      `I am sorry. That hurts, and no arrangement of rooms would have prevented it. When you are ready, move the keepsakes out of your bedroom. Until then, sit facing ${direction}, your direction of calm, and ring a friend.`,
  ),
  createFeelingTopic(
    matchWords(
      'cursed?|jinx\\w*|haunted|evil|omen|(have|had|having|such|my) (\\w+ )?bad luck|nothing (ever )?goes right|broke a mirror',
    ),
    'shengQi',
    (direction) =>
      `Nothing in your chart marks you out for misfortune, and there is nothing that you need to buy. For a fresh start, open the windows, clear the way in at your door, and begin one small task facing ${direction}, your best direction.`,
  ),
];

export const MOOD_TOPICS: Topic[] = [
  createFeelingTopic(
    matchWords('meditat\\w+|yoga|pray\\w*|altar'),
    'fuWei',
    (direction) =>
      `Choose a quiet spot with a wall at your back, and sit facing ${direction}, your direction of calm.`,
  ),
  createFeelingTopic(
    matchWords(
      'lonely|isolated|sad|miserable|hopeless|unhappy|cry\\w*|hate my life|feel\\w* (awful|terrible|lost)',
    ),
    'yanNian',
    (direction) =>
      `I am sorry that it feels this way. A person will do you more good than a chart, so tell someone today how you are. If it helps you to begin, sit facing ${direction}, your direction of lasting bonds.`,
  ),
  createFeelingTopic(
    matchWords(
      'stress\\w*|anxious|anxiety|worried|scared|afraid|nervous|overwhelm\\w*|restless|frazzled|stuck',
      'tired|exhausted|drained|burn(t|ed)? ?out',
      'calm\\w*|relax\\w*|peace\\w*|unwind|switch off',
    ),
    'fuWei',
    (direction) =>
      `Begin with something small. Sit facing ${direction}, your direction of calm, with a wall at your back and nothing in your hands, for five minutes. If a heaviness stays for weeks, tell someone you trust.`,
  ),
];
