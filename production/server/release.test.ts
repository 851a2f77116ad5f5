import { randomUUID } from 'node:crypto';

import type { ChallengeResponse, SessionResponse } from '@fsf/contract/auth';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../apps/server/test/api-client';
import {
  createProfileRow,
  DAILY_REQUEST,
  SPREAD_REQUEST,
} from '../../apps/server/test/sample-data';
import { findStoredTraces } from '../../apps/server/test/stored-traces';
import { drawPalm } from '../../packages/vision/test/drawn-palm';
import { drawEmptyRoom } from '../../packages/vision/test/drawn-room';
import { prepareRelease } from './test/release';
import { createWebhookBody } from './test/revenuecat-double';

const MARKER = 'zq7marker';

const release = await prepareRelease();
const sharedServer = await release.startServer('anthropic');
const guest = createApiClient(sharedServer.url);

beforeEach(release.model.setValidAnswer);
afterAll(async () => {
  await sharedServer.stop();
  await release.close();
});

async function startDedicatedServer(protocol: 'anthropic' | 'openai') {
  const server = await release.startServer(protocol);
  onTestFinished(server.stop);
  return server;
}

/** The address, password and name all contain MARKER. */
async function signUp(url: string) {
  const { post } = createApiClient(url);
  const email = `${MARKER}-${randomUUID()}@example.com`;
  const challenge = await post<ChallengeResponse>('/auth/sign-up', { email, password: MARKER });
  const code = release.mailbox.listMessages(email)[0]?.code;
  const session = await post<SessionResponse>('/auth/confirm', { ...challenge.body, code });

  const { userId, token } = session.body;
  const client = createApiClient(url, token);
  await client.pushRows([createProfileRow({ displayName: MARKER })]);

  async function buyCareerSpread() {
    release.revenueCat.addSandboxPurchase(userId, 'spread.career');
    const event = createWebhookBody('NON_RENEWING_PURCHASE', { app_user_id: userId });
    const authorization = release.revenueCat.settings.REVENUECAT_WEBHOOK_AUTHORIZATION;
    await post('/webhooks/store', event, { authorization });
  }
  const grantConsent = (kind: string) =>
    client.request('PUT', `/consents/${kind}`, { granted: true });
  return { ...client, userId, email, grantConsent, buyCareerSpread };
}

test.each(['anthropic', 'openai'] as const)(
  'a seeker goes from sign-up to deletion with the %s protocol',
  async (protocol) => {
    const seeker = await signUp((await startDedicatedServer(protocol)).url);
    const getStatus = async (request: object) => (await seeker.requestReading(request)).body.status;
    await seeker.grantConsent('ai');
    expect(await getStatus(DAILY_REQUEST)).toBe('done');

    await seeker.grantConsent('palm');
    const { body: image } = await seeker.uploadImage(await drawPalm());
    expect(await getStatus({ kind: 'palm', imageRef: image.id, inputs: {} })).toBe('done');

    expect((await seeker.requestReading(SPREAD_REQUEST)).status).toBe(402);
    await seeker.buyCareerSpread();
    expect(await getStatus(SPREAD_REQUEST)).toBe('done');
    expect(release.model.requests).toHaveLength(3);

    await seeker.request('DELETE', '/account');
    expect((await seeker.get('/entitlements')).status).toBe(410);
    expect(await findStoredTraces(release, [seeker.userId, seeker.email])).toEqual([]);
    expect(release.revenueCat.customers.has(seeker.userId)).toBe(false);
  },
);

test('the model can accept a room in which no furniture was detected', async () => {
  const seeker = await signUp(sharedServer.url);
  await seeker.grantConsent('ai');
  const { body: image } = await seeker.uploadImage(await drawEmptyRoom());

  const request = { kind: 'room', imageRef: image.id, inputs: { roomType: 'bedroom' } };
  const { body } = await seeker.requestReading(request);

  expect(body.status).toBe('done');
});

test('nothing reaches the model without consent', async () => {
  const seeker = await signUp(sharedServer.url);

  const { body } = await seeker.requestReading(DAILY_REQUEST);

  expect(body).toMatchObject({ code: 'ai_consent_required' });
  expect(release.model.requests).toEqual([]);
});

test.each(['https://accounts.google.com', 'accounts.google.com'])(
  'a Google ID token issued by %s signs in',
  async (iss) => {
    const claims = { iss, sub: iss, email: `${randomUUID()}@gmail.com`, email_verified: true };
    const idToken = await release.issuer.signIdToken(claims);

    const { body } = await guest.post('/auth/id-token', { provider: 'google', idToken });

    expect(body).toHaveProperty('token');
  },
);

test('deleting an account revokes its Apple grant', async () => {
  const credential = await release.apple.authorizeUser(release.apple.settings.APPLE_BUNDLE_ID);
  const request = { provider: 'apple', ...credential };
  const { body } = await guest.post<SessionResponse>('/auth/id-token', request);
  expect(release.apple.grants.size).toBe(1);

  await createApiClient(sharedServer.url, body.token).request('DELETE', '/account');

  expect(release.apple.grants.size).toBe(0);
});

test('failed readings reach Sentry by kind, and no typed text reaches Sentry or the log', async () => {
  const server = await startDedicatedServer('openai');
  const seeker = await signUp(server.url);
  await seeker.grantConsent('ai');
  await seeker.buyCareerSpread();
  release.sentry.envelopes.length = 0;

  await seeker.post('/auth/sign-in', { email: seeker.email, password: `${MARKER}-wrong` });
  await seeker.post(`/chat?text=${MARKER}`, `{"text":${MARKER}`);
  release.model.setAnswer({ status: 400, error: { message: `Invalid prompt: ${MARKER}` } });
  await seeker.post('/chat', { text: MARKER });
  release.model.setAnswer({ content: `Not JSON: ${MARKER}` });
  await seeker.requestReading({ ...SPREAD_REQUEST, inputs: { question: MARKER } });
  await server.stop();

  const kinds = release.sentry.listEvents().map(({ tags }) => tags?.kind);
  expect(kinds.sort()).toEqual(['chat', 'spread']);
  expect(server.getOutput()).toContain('"msg":"model usage"');
  expect(server.getOutput() + release.sentry.envelopes.join()).not.toContain(MARKER);
});

test('a database error that quotes a name reaches Sentry and the log without it', async () => {
  const seeker = await signUp(sharedServer.url);
  const runSql = async (statement: string) => void (await release.db.$client.query(statement));
  await runSql('alter table records add constraint reject_writes check (false) not valid');
  onTestFinished(() => runSql('alter table records drop constraint reject_writes'));
  release.sentry.envelopes.length = 0;

  await seeker.pushRows([createProfileRow({ displayName: `${MARKER} II` })]);

  await expect.poll(release.sentry.listEvents, { timeout: 10_000 }).toHaveLength(1);
  expect(sharedServer.getOutput() + release.sentry.envelopes.join()).not.toContain(MARKER);
});

test.each([
  ['POST', '/dev/seekers'],
  ['POST', '/dev/purchases'],
  ['GET', '/dev/mailbox'],
])('%s %s answers 404', async (method, path) => {
  expect((await guest.request(method, path, undefined, { accept: 'text/html' })).status).toBe(404);
});

test('a page load gets the web app', async () => {
  const { body } = await guest.get('/delete-account', { accept: 'text/html' });

  expect(String(body)).toBe('<title>Web app</title>');
});

test('a start without settings names them and fails', async () => {
  const { exitCode, stderr } = await release.runServer({});

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL: missing[^]*AI_MODEL: missing/);
});
