import { createTemplateEngine } from '@fsf/dev-server/template-engine/index';
import type { ReadingEngine } from '@fsf/server/services';
import { expect, test } from 'vitest';
import { PROBLEMS } from './text-checks';
import { vetEngine } from './vet-engine';

test('the template engine has no findings', async () => {
  expect(await vetEngine(createTemplateEngine())).toEqual({ callCount: 42, findings: [] });
});

test('a faulty engine is reported for every kind of problem', async () => {
  const text = 'Venus smiles on Kua 5. You will be rich.';
  const faultyEngine: ReadingEngine = {
    generate: (_kind, _chart, inputs) =>
      Promise.resolve({
        status: 'done',
        sections: inputs.sections.map((section) => ({ ...section, text })),
      }),
    chat: () => Promise.reject(new Error('Overloaded')),
  };

  const { findings } = await vetEngine(faultyEngine);

  expect(new Set(findings.map(({ problem }) => problem))).toEqual(new Set(PROBLEMS));
});
