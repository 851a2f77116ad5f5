import { joinSentences, wasSaid } from '../sentences';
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

export function listTips(input: ChatInput): Answer[] {
  return TIP_WRITERS.map((writeTip) => writeTip({ ...input, question: '', request: '' }));
}

/** Advice from the seeker's own facts that the recent turns have not given. */
export function answerWithTip(input: ChatInput): Answer {
  return (
    listTips(input).find(({ text }) => !wasSaid(text, input.history)) ??
    answerDay({ ...input, question: '', request: '' })
  );
}

/** The message counts against the seeker's allowance, so the reply includes a tip. */
export function answerUnknown(input: ChatInput): Answer {
  const tip = answerWithTip(input);
  const admission = joinSentences(
    'I can’t answer that from your chart or the almanac.',
    !wasSaid(ABILITIES, input.history) && ABILITIES,
  );
  return { ...tip, text: `${admission}\n\nHere is something that I do know. ${tip.text}` };
}
