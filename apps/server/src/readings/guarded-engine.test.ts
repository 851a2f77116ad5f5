import { deriveChart } from '@fsf/metaphysics';
import { expect, test, vi } from 'vitest';
import { waitForever } from '../../test/barrier';
import type { EngineResult, ReadingEngine } from '../services';
import { createGuardedEngine } from './guarded-engine';

const SECTION = { key: 'action', title: 'One thing to do', text: 'Clear the desk.' };
const VALID_RESULT: EngineResult = { status: 'done', sections: [SECTION] };

const createResult = (text: string) => ({ status: 'done', sections: [{ ...SECTION, text }] });

function setUpEngine(timeoutMs?: number) {
  const generate = vi.fn<ReadingEngine['generate']>();
  const captureError = vi.fn();
  const engine = createGuardedEngine({ generate, chat: waitForever }, { captureError }, timeoutMs);
  const generateSpread = () =>
    engine.generateSections('spread', deriveChart({ birthDate: '1990-06-15', gender: 'male' }), {
      date: '2027-01-07',
      spreadId: 'answer',
      cardNumbers: [1],
      sections: [SECTION],
    });
  return { generate, captureError, generateSpread };
}

test('an engine error is retried once', async () => {
  const { generate, generateSpread } = setUpEngine();
  generate.mockRejectedValueOnce(new Error('HTTP 529')).mockResolvedValue(VALID_RESULT);

  expect(await generateSpread()).toEqual([SECTION]);
});

test('sections that were not requested are dropped', async () => {
  const { generate, generateSpread } = setUpEngine();
  generate.mockResolvedValue({ status: 'done', sections: [{ ...SECTION, key: 'extra' }, SECTION] });

  expect(await generateSpread()).toEqual([SECTION]);
});

test.each([
  ['null', null],
  ['a missing section', { status: 'done', sections: [] }],
  ['no_subject without a photo', { status: 'no_subject' }],
  ['blank text', createResult(' ')],
  ['NUL', createResult('a\0b')],
  ['a banned term', createResult('Your tarot card is the Tower.')],
  ['a financial promise', createResult('You will definitely win the lottery.')],
])('output with %s fails after two calls and is reported by kind', async (_problem, result) => {
  const { generate, captureError, generateSpread } = setUpEngine();
  generate.mockResolvedValue(result as EngineResult);

  await expect(generateSpread()).rejects.toMatchObject({ code: 'generation_failed' });

  expect(generate).toHaveBeenCalledTimes(2);
  expect(captureError).toHaveBeenCalledExactlyOnceWith(expect.anything(), { kind: 'spread' });
});

test('the deadline aborts an engine that never answers, without a retry', async () => {
  const { generate, generateSpread } = setUpEngine(10);
  generate.mockImplementation(waitForever);

  await expect(generateSpread()).rejects.toMatchObject({ code: 'generation_failed' });

  expect(generate.mock.calls.map(([, , , , signal]) => signal?.aborted)).toEqual([true]);
});
