import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';

import {
  findOverflowingText,
  findSmallTargets,
  getDrawnColorScheme,
  measureScrollableHeight,
  waitForStableLayout,
} from './layout';
import { getRouteName } from './routes';
import { getVisibleText } from '../../support/actions';
import { test as base } from '../../support/fixtures';

const MIN_TARGET_SIZE = 44;
const DEFAULT_FONT_SIZE = 16;
const MAX_FULL_HEIGHT = 4000;

type AxeOptions = Parameters<AxeBuilder['options']>[0];

interface Variant {
  /** The directory that its screenshots go to. */
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale?: number;
  safeAreaInsets?: { top: number; bottom: number };
  /** Lengthens the window until nothing scrolls. */
  isFullHeight?: boolean;
  /** Without it, axe is not run. */
  axeOptions?: AxeOptions;
}

const PHONE = { width: 390, height: 844 };
const NOTCHED_PHONE = { ...PHONE, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568 };
const DEFAULT_VARIANT: Variant = {
  name: 'phone',
  ...NOTCHED_PHONE,
  colorScheme: 'light',
  axeOptions: {},
};

const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  {
    name: 'phone-dark',
    ...NOTCHED_PHONE,
    colorScheme: 'dark',
    axeOptions: { runOnly: 'color-contrast' },
  },
  { name: 'tablet-dark', width: 820, height: 1180, colorScheme: 'dark' },
  { name: 'small-phone-dark-full', ...SMALL_PHONE, colorScheme: 'dark', isFullHeight: true },
  { name: 'small-phone', ...SMALL_PHONE, colorScheme: 'light' },
  { name: 'desktop', width: 1280, height: 720, colorScheme: 'light' },
  { name: 'large-text', ...PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'large-text-full', ...PHONE, colorScheme: 'light', fontScale: 2, isFullHeight: true },
];

async function applyColorScheme(page: Page, colorScheme: Variant['colorScheme']) {
  await page.emulateMedia({ colorScheme });
  await expect.poll(() => page.evaluate(getDrawnColorScheme)).toBe(colorScheme);
}

async function applyVariant(page: Page, devTools: CDPSession, variant: Variant) {
  const { width, height, colorScheme, fontScale = 1, safeAreaInsets = {}, isFullHeight } = variant;
  await applyColorScheme(page, colorScheme);
  await Promise.all([
    page.setViewportSize({ width, height }),
    // This is the browser's own font size setting.
    devTools.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } }),
    devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets }),
  ]);
  await page.evaluate(waitForStableLayout);
  if (!isFullHeight) return;

  const fullHeight = height + (await page.evaluate(measureScrollableHeight));
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_FULL_HEIGHT) });
  await page.evaluate(waitForStableLayout);
}

async function findAxeViolations(page: Page, options: AxeOptions): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a second page for each run.
    .setLegacyMode()
    .options({ ...options, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

/**
 * Saves the open screen as `<variant>/<route>.<stateName>.png` in every variant, and checks each.
 * `expectedText`, a visible text or an accessible label, shows that the screen is in that state.
 */
type CaptureState = (stateName: string, expectedText: string | RegExp) => Promise<void>;

export const test = base.extend<{ captureState: CaptureState }>({
  captureState: async ({ page, context }, use, { project }) => {
    const devTools = await context.newCDPSession(page);

    await use(async (stateName, expectedText) => {
      const marker = getVisibleText(page, expectedText)
        .or(page.getByLabel(expectedText).filter({ visible: true }))
        .first();
      await expect(marker).toBeVisible();
      const fileName = `${getRouteName(page.url())}.${stateName}.png`;
      const problems: string[] = [];

      for (const variant of VARIANTS) {
        await applyVariant(page, devTools, variant);
        const file = path.join(variant.name, fileName);
        await page.screenshot({ path: path.join(project.outputDir, file), animations: 'disabled' });
        const variantProblems = [
          ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE)),
          ...(await page.evaluate(findOverflowingText)),
          ...(variant.axeOptions ? await findAxeViolations(page, variant.axeOptions) : []),
        ];
        problems.push(...variantProblems.map((problem) => `${file}: ${problem}`));
      }

      await applyVariant(page, devTools, DEFAULT_VARIANT);
      await expect(marker, `${fileName} kept its state during the capture`).toBeVisible();
      expect.soft([...new Set(problems)]).toEqual([]);
    });
  },
});
