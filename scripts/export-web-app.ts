import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { generateSW } from 'workbox-build';

import { runExpo } from './run-expo';

// A separate file, because the server's content security policy forbids inline scripts.
const REGISTRATION_FILE_NAME = 'register-service-worker.js';
const REGISTRATION_SCRIPT =
  "addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));\n";

interface WebExportOptions {
  projectDirectory: string;
  /** An absolute path. Its contents are replaced. */
  outputDirectory: string;
  /** `EXPO_PUBLIC_*` settings to inline. */
  environment?: Record<string, string>;
}

/** Precaches every route and asset, so that the app reloads and navigates offline. */
async function addServiceWorker(outputDirectory: string): Promise<void> {
  const indexPath = path.join(outputDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  const scriptTag = `<script src="/${REGISTRATION_FILE_NAME}" defer></script>`;
  await writeFile(indexPath, html.replace('</body>', `${scriptTag}</body>`));
  await writeFile(path.join(outputDirectory, REGISTRATION_FILE_NAME), REGISTRATION_SCRIPT);

  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The Web Billing and Sentry chunks are large, load on demand and have no use offline.
    globIgnores: ['metadata.json', '**/*.map', '**/{web-billing,sentry}-*.js'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
    // Without skipWaiting an update waits for open tabs, which still need the old chunks.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}

/** Exports an Expo project as a single-page web app with a service worker. */
export async function exportWebApp(options: WebExportOptions): Promise<void> {
  const { projectDirectory, outputDirectory, environment } = options;
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  // On two cores Metro would otherwise use one.
  args.push('--max-workers', String(availableParallelism()));
  await runExpo(projectDirectory, args, environment);
  await addServiceWorker(outputDirectory);
}
