import { createHash } from 'node:crypto';
import { emailSchema, type IdTokenRequest } from '@fsf/contract/auth';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { ApiError } from '../http/api-error';
import { callService } from '../outside-service';
import type { IdentityProvider, ServerSettings } from '../services';

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string().optional(),
  email: emailSchema.optional(),
  /** Apple may send a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

interface VerifiedIdToken {
  subject: string;
  clientId: string;
  email: string | undefined;
  /** Whether the provider vouches that the address belongs to this person today. */
  isEmailProven: boolean;
}

function isEmailProven(request: IdTokenRequest, claims: Claims): boolean {
  if (!claims.email_verified) return false;
  if (request.provider === 'apple') return true;
  // Google checks another company's address only once, and it may have a new owner since.
  return claims.hd !== undefined || claims.email?.endsWith('@gmail.com') === true;
}

function hasMatchingNonce({ nonce }: IdTokenRequest, claims: Claims): boolean {
  if (claims.nonce === nonce) return true;
  return nonce !== undefined && claims.nonce === createHash('sha256').update(nonce).digest('hex');
}

export function createIdTokenVerifier(provider: IdentityProvider, settings: ServerSettings) {
  const keySet = createRemoteJWKSet(new URL(provider.jwksUrl));

  // Distinguishes an unknown key (an invalid token) from a key set that cannot be fetched.
  const getKey: JWTVerifyGetKey = async (header, token) => {
    const key = await callService(settings, 'identity', () =>
      keySet(header, token).catch((error: unknown) => {
        if (
          error instanceof errors.JWKSNoMatchingKey ||
          error instanceof errors.JWKSMultipleMatchingKeys
        )
          return undefined;
        throw error;
      }),
    );
    if (!key) throw new ApiError('invalid_id_token');
    return key;
  };

  return async function verifyIdToken(request: IdTokenRequest): Promise<VerifiedIdToken> {
    const { payload } = await jwtVerify(request.idToken, getKey, {
      issuer: provider.issuers,
      audience: provider.audiences,
      algorithms: ['RS256', 'ES256'],
    }).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('invalid_id_token');
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (!claims || !hasMatchingNonce(request, claims)) throw new ApiError('invalid_id_token');
    return {
      subject: claims.sub,
      clientId: claims.aud,
      email: claims.email,
      isEmailProven: isEmailProven(request, claims),
    };
  };
}
