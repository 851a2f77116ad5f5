import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { buildServer } from './build-server';
import { exportWebApp } from './export-web-app';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../dist');
const WEB_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'web');

/** The server sends a `.br` or `.gz` sibling in place of a file when the browser accepts it. */
async function compressWebFiles(): Promise<void> {
  const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|css|html|wasm|ttf)$/.test(name))) {
    const filePath = path.join(WEB_DIRECTORY, fileName);
    const content = await readFile(filePath);
    await writeFile(`${filePath}.br`, brotliCompressSync(content));
    await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await buildServer(OUTPUT_DIRECTORY);
await exportWebApp({
  projectDirectory: path.resolve(import.meta.dirname, '../production/mobile'),
  outputDirectory: WEB_DIRECTORY,
});
await compressWebFiles();

console.log(`Built ${OUTPUT_DIRECTORY}. Start it there with: node --env-file=.env server.js`);
