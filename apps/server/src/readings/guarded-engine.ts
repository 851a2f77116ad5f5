import type { ChatContext } from '@fsf/contract/chat';
import { retakeReasonSchema, type PhotoKind } from '@fsf/contract/images';
import { GENERATION_TIMEOUT_MS, TEXT_LIMITS } from '@fsf/contract/limits';
import { sectionSchema, type Section } from '@fsf/contract/sections';
import { createTextSchema } from '@fsf/contract/text';
import { findBannedTerms } from '@fsf/lore/banned-terms';
import { findCertainties } from '@fsf/lore/care/professional-advice';
import type { DerivedChart } from '@fsf/metaphysics';
import * as z from 'zod';
import { ApiError } from '../http/api-error';
import type {
  EngineInputs,
  EngineKind,
  EngineResult,
  Monitoring,
  ReadingEngine,
} from '../services';
import { runWithTimeout } from '../timeout';

/** An engine whose output is valid and on time. Every failure is the `generation_failed` error. */
export interface GuardedEngine {
  providerName: string | undefined;
  generateSections<Kind extends Exclude<EngineKind, PhotoKind>>(
    kind: Kind,
    chart: DerivedChart,
    inputs: EngineInputs[Kind],
  ): Promise<Section[]>;
  generateFromPhoto<Kind extends PhotoKind>(
    kind: Kind,
    chart: DerivedChart,
    inputs: EngineInputs[Kind],
    image: Uint8Array,
  ): Promise<EngineResult>;
  chat(text: string, context: ChatContext): Promise<string>;
}

class EngineOutputError extends Error {
  override readonly name = 'EngineOutputError';
}

const doneResultSchema = z.object({ status: z.literal('done'), sections: z.array(sectionSchema) });
const noSubjectResultSchema = z.object({
  status: z.literal('no_subject'),
  reason: retakeReasonSchema.optional(),
});
const chatReplySchema = createTextSchema(TEXT_LIMITS.chatMessage, 'The reply is empty');

function assertAllowedText(text: string): void {
  const terms = findBannedTerms(text);
  if (terms.length > 0) throw new EngineOutputError(`Output has banned terms: ${terms.join(', ')}`);
  if (findCertainties(text).length > 0) {
    throw new EngineOutputError('Output promises a medical, legal or financial outcome');
  }
}

/** Returns exactly the sections of `inputs`, in their order. */
function parseSections(result: unknown, inputs: EngineInputs[EngineKind]): Section[] {
  const { sections } = doneResultSchema.parse(result);
  return inputs.sections.map(({ key, title }) => {
    const section = sections.find((candidate) => candidate.key === key);
    if (!section) throw new EngineOutputError(`Output lacks the section "${key}"`);
    assertAllowedText(`${section.title}\n${section.text}`);
    return { key, title: section.title || title, text: section.text };
  });
}

/** Adds output validation, the term ban, one retry, and one deadline over both attempts. */
export function createGuardedEngine(
  engine: ReadingEngine,
  monitoring: Monitoring,
  timeoutMs = GENERATION_TIMEOUT_MS,
): GuardedEngine {
  async function runWithRetry<Result>(
    kind: EngineKind | 'chat',
    runAttempt: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runWithTimeout(timeoutMs, (signal) =>
        runAttempt(signal).catch(() => {
          signal.throwIfAborted();
          return runAttempt(signal);
        }),
      );
    } catch (error) {
      monitoring.captureError(error, { kind });
      throw new ApiError('generation_failed');
    }
  }

  return {
    providerName: engine.providerName,
    generateSections: (kind, chart, inputs) =>
      runWithRetry(kind, async (signal) =>
        parseSections(await engine.generate(kind, chart, inputs, undefined, signal), inputs),
      ),
    generateFromPhoto: (kind, chart, inputs, image) =>
      runWithRetry<EngineResult>(kind, async (signal) => {
        const result = await engine.generate(kind, chart, inputs, image, signal);
        if (result.status === 'no_subject') return noSubjectResultSchema.parse(result);
        return { status: 'done', sections: parseSections(result, inputs) };
      }),
    chat: (text, context) =>
      runWithRetry('chat', async (signal) => {
        const reply = chatReplySchema.parse(await engine.chat(text, context, signal));
        assertAllowedText(reply);
        return reply;
      }),
  };
}
