import * as z from 'zod';
import { TEXT_LIMITS } from './limits';
import { timestampSchema } from './text';

export const IDENTITY_PROVIDER_IDS = ['google', 'apple'] as const;
export type IdentityProviderId = (typeof IDENTITY_PROVIDER_IDS)[number];

export const CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

const passwordSchema = z
  .string('Enter your password.')
  .max(TEXT_LIMITS.maxPassword, `Use ${TEXT_LIMITS.maxPassword} characters or fewer.`);

const newPasswordSchema = passwordSchema.min(
  TEXT_LIMITS.minPassword,
  `Use at least ${TEXT_LIMITS.minPassword} characters.`,
);

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail.`;
const codeSchema = z
  .string(CODE_MESSAGE)
  // NFKC maps the full-width digits of Chinese and Japanese keyboards to ASCII.
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

/** `POST /auth/sign-up` → a challenge. */
export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

/** `POST /auth/confirm` → a session. Completes a sign-up or the linking of an identity. */
export const confirmRequestSchema = z.object({ challengeId: z.uuid(), code: codeSchema });
export type ConfirmRequest = z.infer<typeof confirmRequestSchema>;

/** `POST /auth/sign-in` → a session. */
export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** `POST /auth/password-reset` → a challenge. */
export const passwordResetRequestSchema = z.object({ email: emailSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

/** `POST /auth/password-reset/confirm` → a session. */
export const passwordResetConfirmRequestSchema = confirmRequestSchema.extend({
  password: newPasswordSchema,
});
export type PasswordResetConfirmRequest = z.infer<typeof passwordResetConfirmRequestSchema>;

/** `POST /auth/id-token` → a session, or a challenge if the provider does not vouch for the address. */
export const idTokenRequestSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDER_IDS),
  idToken: z.string().min(1).max(8192),
  /** Required when the token has a `nonce` claim, which holds this value or its SHA-256 in hex. */
  nonce: z.string().max(256).optional(),
  /** Apple's single-use code, exchanged for the grant that account deletion revokes. */
  authorizationCode: z.string().max(2048).optional(),
});
export type IdTokenRequest = z.infer<typeof idTokenRequestSchema>;

export const sessionResponseSchema = z.object({
  token: z.string(),
  userId: z.uuid(),
  email: z.string(),
  /** Using the token postpones this. */
  expiresAt: timestampSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** A code was mailed to `email`. Repeating the request mails a new code for a new challenge. */
export const challengeResponseSchema = z.object({ challengeId: z.uuid(), email: z.string() });
export type ChallengeResponse = z.infer<typeof challengeResponseSchema>;

export const idTokenResponseSchema = z.union([sessionResponseSchema, challengeResponseSchema]);
