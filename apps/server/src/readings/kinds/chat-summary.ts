import { listRecentMessages, toTurn } from '../../chat/thread';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { ReadingContext, ReadingPlan } from '../reading-plan';
import { loadSeekerFacts } from '../seeker-facts';

const SECTIONS = [
  { key: 'asked', title: 'What you asked about' },
  { key: 'advice', title: 'What the master advised' },
];

/** Summarizes the recent messages. It uses none of the day's messages. */
export function planChatSummary(
  { db, engine }: Pick<Dependencies, 'db' | 'engine'>,
  context: ReadingContext,
): ReadingPlan {
  return {
    claim: { kind: 'chat_summary' },
    async generate() {
      const turns = (await listRecentMessages(db, context.userId)).map(toTurn);
      if (turns.length === 0) throw new ApiError('nothing_to_summarize');
      const sections = await engine.generateSections('chat_summary', context.chart, {
        date: context.date,
        sections: SECTIONS,
        facts: await loadSeekerFacts(db, context),
        turns,
      });
      return { status: 'done', fields: { kind: 'chat_summary' }, sections };
    },
  };
}
