import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = new URL('../../../apps/mobile/src/app', import.meta.url);
/** Layouts, and `+not-found`, which only redirects. */
const NON_SCREEN_FILE = /^[_+]/;
const OMITTED_SEGMENT = /^(index|\(.+\))$/;

const isDynamicSegment = (segment: string) => segment.startsWith('[');

function parseRouteFile(file: string) {
  const segments = file
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => !OMITTED_SEGMENT.test(segment));
  return {
    name: segments.join('-').replace(/[[\]]/g, '') || 'today',
    segments,
    dynamicSegmentCount: segments.filter(isDynamicSegment).length,
  };
}

/** The app's screens, in the order in which the router matches them. */
export const ROUTES = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !NON_SCREEN_FILE.test(path.basename(file)))
  .map(parseRouteFile)
  .sort((first, second) => first.dynamicSegmentCount - second.dynamicSegmentCount);

export function getRouteName(url: string): string {
  const urlSegments = new URL(url).pathname.split('/').filter(Boolean);
  const route = ROUTES.find(
    ({ segments }) =>
      segments.length === urlSegments.length &&
      segments.every(
        (segment, index) => isDynamicSegment(segment) || segment === urlSegments[index],
      ),
  );
  if (!route) throw new Error(`No route file matches ${url}`);
  return route.name;
}
