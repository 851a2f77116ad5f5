import type { ReadingEngine } from '../src/services';

/** Answers with fixed, valid text once `beforeCall` has resolved. */
export function createFixedEngine(beforeCall?: () => Promise<unknown>): ReadingEngine {
  return {
    async generate(_kind, _chart, inputs) {
      await beforeCall?.();
      return {
        status: 'done',
        sections: inputs.sections.map((section) => ({
          ...section,
          text: `Text of ${section.key}.`,
        })),
      };
    },
    async chat() {
      await beforeCall?.();
      return 'Keep the entrance clear.';
    },
  };
}
