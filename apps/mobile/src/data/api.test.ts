import type { ServerResponse } from 'node:http';
import { configResponseSchema } from '@fsf/contract/config';
import { expect, onTestFinished, test, vi } from 'vitest';

import { sendJson, startHttpServer } from '../../../../production/server/test/http-server';
import { createApi } from './api';

const dropConnection = (response: ServerResponse) => void response.destroy();
const sendSuccess = (response: ServerResponse) => sendJson(response, 200, {});

/** Answers each request with the next of `handlers`, and later ones with success. */
async function startScriptedApi(...handlers: ((response: ServerResponse) => void)[]) {
  const receivedKeys: unknown[] = [];
  const server = await startHttpServer(({ headers }, _body, response) => {
    receivedKeys.push(headers['idempotency-key']);
    (handlers.shift() ?? sendSuccess)(response);
  });
  onTestFinished(server.close);
  return { api: createApi(server.url, { account: null }, vi.fn()), receivedKeys };
}

test('a GET succeeds after one dropped connection', async () => {
  const { api } = await startScriptedApi(dropConnection);

  await expect(api.request('/config')).resolves.toBeUndefined();
});

test('a GET fails after two dropped connections', async () => {
  const { api } = await startScriptedApi(dropConnection, dropConnection);

  await expect(api.request('/config')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a POST with an idempotency key is repeated with the same key', async () => {
  const { api, receivedKeys } = await startScriptedApi(dropConnection);

  await api.request('/chat', { method: 'POST', body: { text: 'Hello' }, idempotencyKey: 'key' });

  expect(receivedKeys).toEqual(['key', 'key']);
});

test('a POST without an idempotency key is not repeated', async () => {
  const { api } = await startScriptedApi(dropConnection);

  const request = api.request('/auth/sign-up', { method: 'POST' });

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test('a request that the server refused is not repeated', async () => {
  const { api } = await startScriptedApi((response) =>
    sendJson(response, 503, { code: 'service_unavailable', message: 'Try again shortly.' }),
  );

  await expect(api.request('/config')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a request that timed out is not repeated', async () => {
  const { api } = await startScriptedApi(() => undefined);

  await expect(api.request('/config', { timeoutMs: 200 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test.each([200, 502])('an HTML page with status %d gets a readable message', async (status) => {
  const { api } = await startScriptedApi((response) => {
    response.writeHead(status, { 'content-type': 'text/html' }).end('<html>Gateway</html>');
  });

  await expect(api.request('/config', { schema: configResponseSchema })).rejects.toThrow(
    'The server isn’t answering properly',
  );
});
