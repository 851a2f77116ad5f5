import { joinSentences } from '../sentences';
import type { Answer, ChatInput } from '../topic';
import { answerElements } from './chart';
import { answerColorToWear } from './colors';
import { answerDay } from './day';
import { answerBed, answerDesk } from './furniture';
import { answerLuckiestSector } from './stars';

export const ABILITIES =
  'Ask me about your bed or desk, a room, colours, money, love, work, a date, a crystal or your card.';

const TIP_WRITERS = [
  answerColorToWear,
  answerLuckiestSector,
  answerBed,
  answerElements,
  answerDesk,
];

function wasSaid(text: string, { history }: ChatInput): boolean {
  return history.some((turn) => turn.text.includes(text));
}

/** Advice from the seeker's own facts that the recent turns have not given. */
export function answerWithTip(input: ChatInput): Answer {
  const blankInput = { ...input, question: '' };
  const tips = TIP_WRITERS.map((writeTip) => writeTip(blankInput));
  return tips.find(({ text }) => !wasSaid(text, input)) ?? answerDay(blankInput);
}

/** The message counts against the seeker's allowance, so the reply includes a tip. */
export function answerUnknown(input: ChatInput): Answer {
  const tip = answerWithTip(input);
  const admission = joinSentences(
    'I can’t answer that from your chart or the almanac.',
    !wasSaid(ABILITIES, input) && ABILITIES,
  );
  return { ...tip, text: `${admission}\n\nHere is something that I do know. ${tip.text}` };
}
