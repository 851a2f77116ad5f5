// Exports the production app for iOS, Android and the web, and reads each bundle's source map to
// prove that it holds no development or test code and nothing meant for another platform.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './run-expo';

// Sources are relative to the repository's root.
const DEVELOPMENT_SOURCE = /^\/dev\/|^\/(?!.*node_modules\/).*(\/test\/|\.test\.tsx?$)/;

const PLATFORMS = [
  { name: 'ios', extension: '.hbc', device: 'phone', otherDevice: 'browser' },
  { name: 'android', extension: '.hbc', device: 'phone', otherDevice: 'browser' },
  { name: 'web', extension: '.js', device: 'browser', otherDevice: 'phone' },
];

async function listSources(bundlePath: string): Promise<string[]> {
  const sourceMap = await readFile(`${bundlePath}.map`, 'utf8');
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fsf-bundles-'));
try {
  await runExpo(path.resolve(import.meta.dirname, '../production/mobile'), [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  for (const { name, extension, device, otherDevice } of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', name);
    const bundlePaths = (await readdir(bundleDirectory))
      .filter((fileName) => fileName.endsWith(extension))
      .map((fileName) => path.join(bundleDirectory, fileName));
    const sources = (await Promise.all(bundlePaths.map(listSources))).flat();

    const deviceSource = `/apps/mobile/src/device/${device}/index.ts`;
    assert.ok(sources.includes(deviceSource), `The ${name} export lacks ${deviceSource}`);
    const forbiddenSources = sources.filter(
      (source) => DEVELOPMENT_SOURCE.test(source) || source.includes(`/src/device/${otherDevice}/`),
    );
    assert.deepEqual(
      forbiddenSources,
      [],
      `The ${name} export includes ${forbiddenSources.join()}`,
    );

    const stats = await Promise.all(bundlePaths.map((bundlePath) => stat(bundlePath)));
    const kilobytes = Math.round(stats.reduce((total, { size }) => total + size, 0) / 1000);
    console.log(`${name}: ${sources.length} modules, ${kilobytes} kB of ${extension}`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
