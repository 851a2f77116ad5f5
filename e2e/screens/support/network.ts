import type { Page, Route } from '@playwright/test';

/** Leaves requests to `path` unanswered. The returned function fails them, and all later ones. */
export async function holdRequests(page: Page, path: string) {
  const heldRoutes: Route[] = [];
  await page.route(path, (route) => void heldRoutes.push(route));

  return async function failRequests() {
    const json = { code: 'service_unavailable', message: 'That didn’t work. Please try again.' };
    const failRoute = (route: Route) => route.fulfill({ status: 503, json });
    await page.route(path, failRoute);
    await Promise.all(heldRoutes.map(failRoute));
  };
}
