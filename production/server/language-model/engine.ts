import type { EngineInputs, EngineKind, ReadingEngine } from '@fsf/server/services';
import { APICallError, generateText, Output, type UserContent } from 'ai';
import * as z from 'zod';

import { parseSettings, pickVariables, type Environment } from '../environment';
import { groundChat, groundReading } from './grounding';
import { COMMON_INSTRUCTIONS, TASK_INSTRUCTIONS, type RequestKind } from './instructions';
import { createModel } from './model';
import { languageModelSchema, type LanguageModelSettings } from './settings';

/** At least twice what each kind's word limits need. */
const MAX_OUTPUT_TOKENS: Record<RequestKind, number> = {
  daily: 500,
  spread: 2500,
  palm: 1500,
  room: 2000,
  chat_summary: 600,
  chat: 500,
};

export interface ModelUsage {
  kind: RequestKind;
  model: string;
  inputTokens: number | undefined;
  outputTokens: number | undefined;
  finishReason: string;
}

/** Replaces the SDK's request errors, which hold the whole prompt. */
class LanguageModelError extends Error {
  override readonly name = 'LanguageModelError';

  constructor(readonly code: string) {
    super(`The model request failed with ${code}`);
  }
}

// Strict schemas need an object root with every field required, so no_subject is not a union.
const subjectSchema = z.enum(['visible', 'absent', 'too_dark', 'blurred']);

interface ReadingOutput {
  subject?: z.infer<typeof subjectSchema>;
  sections: Record<string, string>;
}

interface Prompt {
  kind: RequestKind;
  grounding: object;
  /** Sent as JSON in the user message, so that it cannot pass for part of the instructions. */
  seekerText: object;
  image?: Uint8Array;
}

function pickSeekerText(inputs: EngineInputs[EngineKind]): object {
  if ('turns' in inputs) return { conversation: inputs.turns };
  return { question: ('question' in inputs && inputs.question) || null };
}

export function createLanguageModelEngine(
  settings: LanguageModelSettings,
  onUsage: (usage: ModelUsage) => void,
): ReadingEngine {
  const model = createModel(settings);

  async function requestOutput<Value>(
    { kind, grounding, seekerText, image }: Prompt,
    output: Output.Output<Value>,
    abortSignal: AbortSignal | undefined,
  ): Promise<Value> {
    const content: UserContent = [{ type: 'text', text: JSON.stringify(seekerText) }];
    if (image) content.unshift({ type: 'image', image, mediaType: 'image/jpeg' });

    const result = await generateText({
      model,
      system: [
        COMMON_INSTRUCTIONS,
        `Task: ${TASK_INSTRUCTIONS[kind]}`,
        `Facts: ${JSON.stringify(grounding)}`,
      ].join('\n\n'),
      messages: [{ role: 'user', content }],
      output,
      abortSignal,
      maxOutputTokens: MAX_OUTPUT_TOKENS[kind],
      // The server makes the one retry.
      maxRetries: 0,
      onStepFinish({ usage: { inputTokens, outputTokens }, finishReason }) {
        onUsage({ kind, model: settings.AI_MODEL, inputTokens, outputTokens, finishReason });
      },
    }).catch((error: unknown) => {
      if (!APICallError.isInstance(error)) throw error;
      throw new LanguageModelError(error.statusCode ? `http_${error.statusCode}` : 'unreachable');
    });

    // Refusals and truncated answers arrive with HTTP status 200.
    if (result.finishReason !== 'stop') throw new LanguageModelError(result.finishReason);
    return result.output;
  }

  return {
    providerName: settings.AI_PROVIDER_NAME,

    async generate(kind, chart, inputs, image, signal) {
      const grounding = groundReading(kind, chart, inputs);
      const prompt = { kind, grounding, seekerText: pickSeekerText(inputs), image };
      const texts = z.object(
        Object.fromEntries(inputs.sections.map(({ key }) => [key, z.string()])),
      );
      const schema: z.ZodType<ReadingOutput> = image
        ? z.object({ subject: subjectSchema, sections: texts })
        : z.object({ sections: texts });

      const output = await requestOutput(prompt, Output.object({ schema }), signal);
      const { subject = 'visible' } = output;
      if (subject === 'absent') return { status: 'no_subject' };
      if (subject !== 'visible') return { status: 'no_subject', reason: subject };
      return {
        status: 'done',
        sections: inputs.sections.map(({ key, title }) => ({
          key,
          title,
          text: output.sections[key] ?? '',
        })),
      };
    },

    chat(message, { facts, dates, history }, signal) {
      const grounding = groundChat(message, facts, dates);
      const seekerText = { conversation: history, message };
      return requestOutput({ kind: 'chat', grounding, seekerText }, Output.text(), signal);
    },
  };
}

/** Returns undefined if no `AI_*` variable is set, and throws a SettingsError if only some are. */
export function createEngineFromEnvironment(
  environment: Environment,
  onUsage: (usage: ModelUsage) => void,
): ReadingEngine | undefined {
  const variables = pickVariables(environment, Object.keys(languageModelSchema.shape));
  if (!variables) return undefined;
  return createLanguageModelEngine(parseSettings(languageModelSchema, variables), onUsage);
}
