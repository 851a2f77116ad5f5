import type { Point } from '@fsf/metaphysics/home';
import type { Page } from '@playwright/test';

/** Where the plan editor shows `planPoint` (in centimetres) on the page. */
export function locatePlanPoint(page: Page, planPoint: Point): Promise<Point> {
  return page.getByRole('img', { name: 'Plan being edited' }).evaluate((surface, { x, y }) => {
    const matrix = surface.parentElement
      ?.closest(':has(svg)')
      ?.querySelector('svg')
      ?.getScreenCTM();
    if (!matrix) throw new Error('The editor has no drawing');
    return { x: matrix.a * x + matrix.e, y: matrix.d * y + matrix.f };
  }, planPoint);
}

/** Moves one finger along each stroke, with real touch events. Playwright's own touchscreen only taps. */
export async function swipe(page: Page, strokes: [from: Point, to: Point][], stepCount = 10) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    strokes.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / stepCount),
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium swallows the tap that stops one.
  await page.waitForTimeout(100);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function dragOnPlan(page: Page, from: Point, to: Point, stepCount?: number) {
  await swipe(
    page,
    [[await locatePlanPoint(page, from), await locatePlanPoint(page, to)]],
    stepCount,
  );
}
