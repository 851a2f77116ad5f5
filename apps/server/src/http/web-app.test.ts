import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startSuiteServer } from '../../test/suite-server';

const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const PAGE_HEADERS = { accept: 'text/html' };

const directory = await mkdtemp(path.join(tmpdir(), 'fsf-web-'));
afterAll(() => rm(directory, { recursive: true }));
await writeFile(path.join(directory, 'index.html'), 'app shell');
await writeFile(path.join(directory, BUNDLE_NAME), 'bundle');
await writeFile(path.join(directory, `${BUNDLE_NAME}.gz`), gzipSync('bundle'));

const { guest } = await startSuiteServer({
  settings: { web: { directory, extraOrigins: ['https://billing.example'] } },
});

test.each(['/', '/planner/1'])(
  'loading the page %s returns the uncached app shell',
  async (pagePath) => {
    const { body, headers } = await guest.get<Buffer>(pagePath, PAGE_HEADERS);

    expect(body.toString()).toBe('app shell');
    expect(headers.get('cache-control')).toBe('no-cache');
  },
);

test('a hashed file is served precompressed and immutable', async () => {
  const { headers } = await guest.get(`/${BUNDLE_NAME}`, { 'accept-encoding': 'gzip' });

  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
});

test.each([
  ['/missing.js', {}],
  ['/assets/missing.png', PAGE_HEADERS],
  ['/dev/mailbox', PAGE_HEADERS],
])('%s gets 404, not the app shell', async (missingPath, headers) => {
  expect((await guest.get(missingPath, headers)).body.code).toBe('not_found');
});

test('the script policy allows WebAssembly and the extra origins', async () => {
  const { headers } = await guest.get('/');

  expect(headers.get('content-security-policy')).toContain(
    "script-src 'self' https://billing.example 'wasm-unsafe-eval';",
  );
});

test('the cross-origin policies allow sign-in pop-ups', async () => {
  const { headers } = await guest.get('/');

  expect(headers.get('cross-origin-opener-policy')).toBe('same-origin-allow-popups');
  expect(headers.has('cross-origin-embedder-policy')).toBe(false);
});
