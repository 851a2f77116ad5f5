import { randomBytes } from 'node:crypto';
import { emailSchema, type SessionResponse } from '@fsf/contract/auth';
import { CONSENT_KINDS } from '@fsf/contract/consents';
import { profileSchema } from '@fsf/contract/profile';
import { PROFILE_ID } from '@fsf/contract/records';
import { upsertAccount } from '@fsf/server/accounts/account-store';
import { hashPassword } from '@fsf/server/accounts/passwords';
import { createSession } from '@fsf/server/accounts/sessions';
import { runTransaction, type Database } from '@fsf/server/db/database';
import type { App } from '@fsf/server/dependencies';
import { saveConsent } from '@fsf/server/privacy/consents';
import { findRecord, writeRecords } from '@fsf/server/records/record-store';
import * as z from 'zod';

const DEFAULT_PROFILE = {
  displayName: 'Mei',
  birthDate: '1990-06-15',
  gender: 'female',
  country: 'GB',
} as const;

const seekerOptionsSchema = profileSchema
  .omit({ createdAt: true })
  .extend({
    birthDate: profileSchema.shape.birthDate.refine(
      (date) => date < '2100',
      'The Kua formula ends in 2099.',
    ),
    email: emailSchema,
    password: z.string(),
    consents: z.array(z.enum(CONSENT_KINDS)),
  })
  .partial();
export type SeekerOptions = z.infer<typeof seekerOptionsSchema>;

export type ReadySeeker = SessionResponse & { password: string };

/** Signs in an account that has a profile and consents. An existing account keeps its own. */
export async function createReadySeeker(
  db: Database,
  aiProviderName: string | undefined,
  options: SeekerOptions = {},
): Promise<ReadySeeker> {
  const {
    email = `seeker-${randomBytes(6).toString('hex')}@example.com`,
    password = randomBytes(9).toString('base64url'),
    consents = CONSENT_KINDS,
    ...profile
  } = options;
  const passwordHash = await hashPassword(password);

  return runTransaction(db, async (tx) => {
    const account = await upsertAccount(tx, email, passwordHash);
    const userId = account.id;
    if (!(await findRecord(tx, userId, 'profile', PROFILE_ID))) {
      const data = { ...DEFAULT_PROFILE, ...profile, createdAt: new Date().toISOString() };
      await writeRecords(tx, userId, [{ kind: 'profile', id: PROFILE_ID, data }]);
      for (const kind of consents) {
        await saveConsent(tx, {
          userId,
          kind,
          isGranted: true,
          providerName: aiProviderName ?? null,
        });
      }
    }
    return { ...(await createSession(tx, account)), password };
  });
}

export function registerSeekerRoutes(
  app: App,
  createSeeker: (options: SeekerOptions) => Promise<ReadySeeker>,
): void {
  app.post('/dev/seekers', { schema: { body: seekerOptionsSchema } }, ({ body }) =>
    createSeeker(body),
  );
}
