import { gunzipSync } from 'node:zlib';

import type { Event } from '@sentry/node';

import { sendJson, startHttpServer } from './http-server';

/** Accepts Sentry envelopes, which are JSON documents separated by line feeds. */
export async function startSentrySink() {
  const envelopes: string[] = [];
  const server = await startHttpServer((request, body, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    envelopes.push((isCompressed ? gunzipSync(body) : body).toString());
    sendJson(response, 200, {});
  });

  return {
    envelopes,
    close: server.close,
    dsn: `${server.url.replace('//', '//publickey@')}/1`,
    listEvents: (): Event[] =>
      envelopes
        .flatMap((envelope) => envelope.split('\n').map((line) => JSON.parse(line)))
        .filter((item) => 'exception' in item),
  };
}
