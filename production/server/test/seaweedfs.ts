import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';
import { execa } from 'execa';
import { assert, vi } from 'vitest';
import which from 'which';

import { startHttpServer } from './http-server';

const PORT_OPTIONS = ['master', 'volume', 'filer', 's3'].flatMap((component) => [
  `${component}.port`,
  `${component}.port.grpc`,
]);

async function findFreePorts(count: number): Promise<string[]> {
  const servers = await Promise.all(Array.from({ length: count }, () => startHttpServer(() => {})));
  await Promise.all(servers.map((server) => server.close()));
  return servers.map(({ url }) => new URL(url).port);
}

/** Starts SeaweedFS's `weed` from PATH on loopback, with one bucket that requires signatures. */
export async function startSeaweedFs() {
  const executable = await which('weed');
  const directory = await mkdtemp(path.join(tmpdir(), 'fsf-seaweedfs-'));
  const credentials = { accessKey: 'test', secretKey: randomUUID() };
  const identity = { name: 'test', credentials: [credentials], actions: ['Admin'] };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_OPTIONS.length);
  const subprocess = execa(
    executable,
    [
      ...['server', '-dir=.', '-ip=127.0.0.1', '-master.peers=none', '-volume.minFreeSpace=0'],
      ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
      ...['-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
      ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
    ],
    { cwd: directory, stdio: 'ignore', reject: false },
  );

  const bucketUrl = `http://127.0.0.1:${ports[PORT_OPTIONS.indexOf('s3.port')]}/photos`;
  const { accessKey: accessKeyId, secretKey: secretAccessKey } = credentials;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  await vi.waitFor(async () => assert((await client.fetch(bucketUrl, { method: 'PUT' })).ok), {
    timeout: 60_000,
    interval: 250,
  });
  // A new cluster holds its second write for about 15 s, which is the store's request timeout.
  for (const key of ['warm-up-1', 'warm-up-2']) {
    await client.fetch(`${bucketUrl}/${key}`, { method: 'PUT', body: key });
  }

  return {
    settings: {
      S3_BUCKET_URL: bucketUrl,
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    async close() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await rm(directory, { recursive: true });
    },
  };
}
