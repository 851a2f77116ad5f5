import { composePalmSections } from '@fsf/lore/palm-reading';
import { composeRoomSections } from '@fsf/lore/room-reading';
import type { DerivedChart } from '@fsf/metaphysics';
import type { EngineInputs, EngineKind, EngineResult, ReadingEngine } from '@fsf/server/services';
import { writeChatReply } from './chat/reply';
import { writeChatSummary } from './chat/summary';
import { writeDailyReading } from './daily';
import { composeSpread } from './spread';

type Writers = {
  [Kind in EngineKind]: (chart: DerivedChart, inputs: EngineInputs[Kind]) => EngineResult;
};

const WRITERS: Writers = {
  daily: (_chart, { facts }) => ({ status: 'done', sections: writeDailyReading(facts) }),
  spread: (chart, inputs) => ({ status: 'done', sections: composeSpread(chart, inputs) }),
  palm: (chart, { facts }) => ({ status: 'done', sections: composePalmSections(chart, facts) }),
  // Templates cannot look at the photo, so they cannot tell an empty room from no room.
  room: (chart, { facts }) =>
    facts.contents.isFurnishedRoom
      ? { status: 'done', sections: composeRoomSections(chart, facts) }
      : { status: 'no_subject' },
  chat_summary: (_chart, { turns }) => ({ status: 'done', sections: writeChatSummary(turns) }),
};

/** A stand-in for the language model. It composes every reading from `@fsf/lore`. */
export function createTemplateEngine(): ReadingEngine {
  return {
    generate: (kind, chart, inputs) => Promise.resolve(WRITERS[kind](chart, inputs)),
    chat: (text, context) => Promise.resolve(writeChatReply(text, context)),
  };
}
