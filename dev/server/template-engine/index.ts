import type { DerivedChart } from '@fsf/metaphysics';
import type { EngineInputs, EngineKind, EngineResult, ReadingEngine } from '@fsf/server/services';
import { writeChatReply } from './chat/reply';
import { writeChatSummary } from './chat/summary';
import { writeDailyReading } from './daily';
import { composeSpread } from './spread';

type Writers = {
  [Kind in EngineKind]?: (chart: DerivedChart, inputs: EngineInputs[Kind]) => EngineResult;
};

const WRITERS: Writers = {
  daily: (_chart, { facts }) => ({ status: 'done', sections: writeDailyReading(facts) }),
  spread: (chart, inputs) => ({ status: 'done', sections: composeSpread(chart, inputs) }),
  chat_summary: (_chart, { turns }) => ({ status: 'done', sections: writeChatSummary(turns) }),
};

/** A stand-in for the language model. It composes every reading from `@fsf/lore`. */
export function createTemplateEngine(): ReadingEngine {
  return {
    async generate(kind, chart, inputs) {
      const writeReading = WRITERS[kind];
      if (!writeReading) throw new Error(`No template writer for kind "${kind}"`);
      return writeReading(chart, inputs);
    },
    chat: (text, context) => Promise.resolve(writeChatReply(text, context)),
  };
}
