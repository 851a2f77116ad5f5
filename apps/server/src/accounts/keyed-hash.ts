import { createHmac } from 'node:crypto';

/** Codes and addresses are guessable, so a plain hash of one in the database could be reversed. */
export function hashWithSecret(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
