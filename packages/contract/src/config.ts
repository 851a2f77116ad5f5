import * as z from 'zod';
import { IDENTITY_PROVIDER_IDS } from './auth';

/** `GET /config`, which needs no token. */
export const configResponseSchema = z.object({
  identityProviders: z.array(z.enum(IDENTITY_PROVIDER_IDS)),
  /** The outside AI provider that writes readings. When null, no `ai` consent is needed. */
  aiProviderName: z.string().nullable(),
});
