import type { DerivedChart } from '@fsf/metaphysics';
import type { EngineInputs, EngineKind, EngineResult, ReadingEngine } from '@fsf/server/services';
import { writeDailyReading } from './daily';

type Writers = {
  [Kind in EngineKind]?: (chart: DerivedChart, inputs: EngineInputs[Kind]) => EngineResult;
};

const WRITERS: Writers = {
  daily: (_chart, { facts }) => ({ status: 'done', sections: writeDailyReading(facts) }),
};

/** A stand-in for the language model. It composes every reading from `@fsf/lore`. */
export function createTemplateEngine(): ReadingEngine {
  return {
    async generate(kind, chart, inputs) {
      const writeReading = WRITERS[kind];
      if (!writeReading) throw new Error(`No template writer for kind "${kind}"`);
      return writeReading(chart, inputs);
    },
    chat: () => Promise.reject(new Error('No template writer for chat')),
  };
}
