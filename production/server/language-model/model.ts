import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { LanguageModel } from 'ai';

import type { LanguageModelSettings } from './settings';

/** OpenAI's reasoning models reject `max_tokens`; many compatible servers read only that name. */
function renameTokenLimit({ max_tokens, ...body }: Record<string, unknown>) {
  return { ...body, max_completion_tokens: max_tokens };
}

export function createModel(settings: LanguageModelSettings): LanguageModel {
  const { AI_BASE_URL: baseURL, AI_API_KEY: apiKey = '', AI_MODEL: modelId } = settings;
  if (settings.AI_PROTOCOL === 'anthropic') return createAnthropic({ baseURL, apiKey })(modelId);

  const isOpenAi = /\.openai\.(azure\.)?com$/.test(new URL(baseURL).hostname);
  return createOpenAICompatible({
    name: 'openai',
    baseURL,
    apiKey,
    supportsStructuredOutputs: true,
    transformRequestBody: isOpenAi ? renameTokenLimit : undefined,
  })(modelId);
}
