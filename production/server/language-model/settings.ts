import * as z from 'zod';

import { httpUrlSchema } from '../environment';

export const languageModelSchema = z.object({
  AI_PROTOCOL: z.enum(['anthropic', 'openai']),
  AI_BASE_URL: httpUrlSchema,
  AI_MODEL: z.string(),
  AI_PROVIDER_NAME: z.string(),
  // A self-hosted model may need none.
  AI_API_KEY: z.string().optional(),
});
export type LanguageModelSettings = z.infer<typeof languageModelSchema>;
