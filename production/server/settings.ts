import { createPrivateKey } from 'node:crypto';

import * as z from 'zod';

import { httpUrlSchema, parseSettings, pickVariables, type Environment } from './environment';
import { languageModelSchema } from './language-model/settings';

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({ code: 'custom', message: 'Invalid PEM private key' });
    return z.NEVER;
  }
});

const serverSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  TRUSTED_PROXIES: listSchema.default([]),
  WEB_EXTRA_ORIGINS: listSchema.default([]),
  SERVER_SECRET: z.string().min(32),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SENTRY_DSN: httpUrlSchema.optional(),
});

const revenueCatSchema = z.object({
  REVENUECAT_SECRET_KEY: z.string(),
  REVENUECAT_WEBHOOK_AUTHORIZATION: z.string().min(32),
  REVENUECAT_API_URL: httpUrlSchema.default('https://api.revenuecat.com/v1'),
});
export type RevenueCatSettings = z.infer<typeof revenueCatSchema>;

const diskSchema = z.object({ IMAGE_DIR: z.string('missing (or set the S3_* variables)') });

const s3Schema = z.object({
  S3_BUCKET_URL: httpUrlSchema,
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});
export type S3Settings = z.infer<typeof s3Schema>;

const googleSchema = z.object({
  GOOGLE_CLIENT_IDS: listSchema,
  GOOGLE_JWKS_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
});
export type GoogleSettings = z.infer<typeof googleSchema>;

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: privateKeySchema,
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_REDIRECT_URL: httpUrlSchema.optional(),
    APPLE_API_URL: httpUrlSchema.default('https://appleid.apple.com'),
  })
  .refine((apple) => !apple.APPLE_SERVICES_ID || apple.APPLE_REDIRECT_URL, {
    path: ['APPLE_REDIRECT_URL'],
    error: 'missing (required with APPLE_SERVICES_ID)',
    when: ({ value }) => value !== undefined,
  });
export type AppleSettings = z.infer<typeof appleSchema>;

/** An optional group is off when none of its variables is set, and must be complete otherwise. */
export function readSettings(environment: Environment) {
  const pickGroup = (schema: z.ZodObject) => pickVariables(environment, Object.keys(schema.shape));
  const s3Variables = pickGroup(s3Schema);

  const settingsSchema = z.object({
    server: serverSchema,
    languageModel: languageModelSchema,
    revenueCat: revenueCatSchema,
    images: s3Variables ? s3Schema : diskSchema,
    google: googleSchema.optional(),
    apple: appleSchema.optional(),
  });
  return parseSettings(settingsSchema, {
    server: pickGroup(serverSchema) ?? {},
    languageModel: pickGroup(languageModelSchema) ?? {},
    revenueCat: pickGroup(revenueCatSchema) ?? {},
    images: s3Variables ?? pickGroup(diskSchema) ?? {},
    google: pickGroup(googleSchema),
    apple: pickGroup(appleSchema),
  });
}
export type Settings = ReturnType<typeof readSettings>;
