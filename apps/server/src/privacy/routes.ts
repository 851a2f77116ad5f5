import { Readable } from 'node:stream';
import {
  CONSENT_KINDS,
  consentRequestSchema,
  consentsResponseSchema,
} from '@fsf/contract/consents';
import * as z from 'zod';
import { runAccountTransaction } from '../db/account-transaction';
import { deleteExpiredImages } from '../images/cleanup';
import type { App, Dependencies } from '../dependencies';
import { deleteAccount } from './account-deletion';
import { serializeAccount } from './account-export';
import { getConsents, saveConsent } from './consents';
import { saveMarker } from './restore-markers';

export function registerPrivacyRoutes(app: App, dependencies: Dependencies): void {
  const { db, monitoring } = dependencies;
  const { providerName } = dependencies.engine;

  app.get(
    '/consents',
    { schema: { summary: 'List consents', response: { 200: consentsResponseSchema } } },
    ({ userId }) => getConsents(db, userId, providerName),
  );

  app.put(
    '/consents/:kind',
    {
      schema: {
        summary: 'Give, decline or withdraw a consent',
        params: z.object({ kind: z.enum(CONSENT_KINDS) }),
        body: consentRequestSchema,
        response: { 200: consentsResponseSchema },
      },
    },
    async ({ userId, params: { kind }, body: { granted } }) => {
      await runAccountTransaction(db, userId, (tx) =>
        saveConsent(tx, { userId, kind, isGranted: granted, providerName: providerName ?? null }),
      );
      if (!granted) {
        // The withdrawal is committed, so an outage of the image store does not fail the request.
        await Promise.all([
          saveMarker(dependencies, kind, userId).catch((error: unknown) =>
            monitoring.captureError(error, { task: 'saveMarker' }),
          ),
          deleteExpiredImages(dependencies, userId),
        ]);
      }
      return getConsents(db, userId, providerName);
    },
  );

  app.get(
    '/account/export',
    {
      schema: {
        summary: 'Download everything stored about the account',
        response: { 200: z.unknown() },
      },
    },
    ({ userId }, reply) =>
      reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="feng-shui-fortune-data.json"')
        .send(Readable.from(serializeAccount(dependencies, userId))),
  );

  app.delete(
    '/account',
    {
      schema: { summary: 'Delete the account and all its data', response: { 204: z.undefined() } },
    },
    async ({ userId }, reply) => {
      await deleteAccount(dependencies, userId);
      return reply.code(204).send();
    },
  );
}
