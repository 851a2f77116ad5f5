import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getButton, getField, getVisibleText, pressButton } from './support/actions';
import { expect, openApp, test, type Seeker } from './support/fixtures';
import { dropResponses } from './support/oracle';
import { restartApp } from './support/restart';
import { injectReading } from './support/sync';

// The card flip and the sheets run with their full animations here.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const DAY_MS = 86_400_000;
const QUESTION = 'What would help us talk?';

async function drawLoveSpread(page: Page, seeker: Seeker, question = QUESTION) {
  await seeker.buyProduct('spread.love');
  await openApp(page, seeker, '/spreads/love');
  await getField(page, 'Your question (optional)').fill(question);
  await pressButton(page, 'Draw the cards');
}

async function listTurnedCardNames(page: Page) {
  const labels = await getButton(page, /^Open .+: /).evaluateAll((cards) =>
    cards.map((card) => card.ariaLabel ?? ''),
  );
  return labels.map((label) => label.replace(/^.+: /, ''));
}

function getCardHeadings(page: Page) {
  return page.getByRole('heading', { name: /^\d+ · / });
}

test('acceptance check 4: the free card is fixed for the day, and the next day has a new draw', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/oracle');
  await pressButton(page, 'Turn today’s card');
  await expect(getButton(page, 'Read its meaning')).toBeVisible();
  const [cardName] = await listTurnedCardNames(page);

  await restartApp(page);
  await expect(getButton(page, `Open today’s card: ${cardName}`)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await restartApp(page);
  await pressButton(page, 'Turn today’s card');
  await pressButton(page, 'History');
  await expect(getButton(page, /Daily card ·/)).toHaveCount(2);
});

test('a turned card is met in the deck until its reading is deleted from History', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/oracle');
  await pressButton(page, 'Turn today’s card');
  await pressButton(page, 'The deck');
  await expect(getVisibleText(page, 'You have met 1 of 64')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await page.getByRole('radio', { name: 'Cards' }).click();
  await pressButton(page, /^Delete “/);
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No saved readings yet')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'The deck');
  await expect(getVisibleText(page, 'You have met 0 of 64')).toBeVisible();
});

test('a card is shared as a picture that holds its painting', async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker(), '/cards/35');
  await pressButton(page, 'Share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share picture');

  const pixels = await sharp(await (await download).path())
    .resize(100, 100)
    .removeAlpha()
    .raw()
    .toBuffer();
  // Card 35 has a large red sun. The two seals alone cover under 0.5% of the picture.
  const redPixels = pixels.filter((red, index) => index % 3 === 0 && red - pixels[index + 2] > 100);
  expect(redPixels.length).toBeGreaterThan(200);
});

test('a spread that could not be sent keeps its cards and question over a restart', async ({
  page,
  createSeeker,
}) => {
  await page.route('/reading', (route) => route.abort());
  await drawLoveSpread(page, await createSeeker());
  await pressButton(page, 'Turn them all');
  await expect(getButton(page, 'Retry')).toBeVisible();
  const cardNames = await listTurnedCardNames(page);

  await page.unroute('/reading');
  await restartApp(page);
  await pressButton(page, 'Read the cards');

  expect(cardNames).toHaveLength(3);
  await expect(getCardHeadings(page)).toContainText(cardNames);
  await expect(getVisibleText(page, QUESTION)).toBeVisible();
});

test('a spread that finished after the app was cut off is in History once, also after a retry', async ({
  page,
  createSeeker,
}) => {
  await dropResponses(page, '/reading');
  await drawLoveSpread(page, await createSeeker());
  await pressButton(page, 'Turn them all');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await restartApp(page, '/history');
  await expect(getButton(page, /Love ·/)).toHaveCount(1);

  await restartApp(page, '/spreads/love');
  await pressButton(page, 'Read the cards');
  await expect(getCardHeadings(page)).toHaveCount(3);
  await restartApp(page, '/history');
  await expect(getButton(page, /Love ·/)).toHaveCount(1);
});

test('a spread that was read in History starts afresh', async ({ page, createSeeker }) => {
  await drawLoveSpread(page, await createSeeker());
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await pressButton(page, /Love ·/);
  await expect(getCardHeadings(page)).toHaveCount(3);

  await restartApp(page, '/spreads/love');

  await expect(getField(page, 'Your question (optional)')).toHaveValue('');
});

test('a resumed spread whose reading has arrived opens without the server', async ({
  page,
  createSeeker,
}) => {
  await drawLoveSpread(page, await createSeeker());
  await pressButton(page, 'Turn them all');
  await expect(getButton(page, 'Read the cards')).toBeVisible();
  await page.route('/reading', (route) => route.abort());
  await restartApp(page);

  await pressButton(page, 'Read the cards');

  await expect(getCardHeadings(page)).toHaveCount(3);
});

test('a pending spread past its lease shows as failed, and Retry reads the same cards', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.love');
  // The row that a server process leaves when it is killed during generation.
  await injectReading(page, {
    kind: 'spread',
    spreadId: 'love',
    cardNumbers: [3, 53, 35],
    inputs: { question: QUESTION },
    status: 'pending',
    pendingUntil: new Date(Date.now() - 1000).toISOString(),
  });
  await openApp(page, seeker, '/history');

  await pressButton(page, /Love ·.*Failed/);
  await pressButton(page, 'Retry');

  await expect(getCardHeadings(page)).toHaveText([
    '3 · Sprouting',
    '53 · Step by Step',
    '35 · Daybreak',
  ]);
});

test('a saved reading can be reported', async ({ page, createSeeker }) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.answer');
  await seeker.post('/reading', { kind: 'spread', spreadId: 'answer' });
  await openApp(page, seeker, '/history');
  await pressButton(page, /^The Pivot/);

  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Inaccurate' }).click();
  await pressButton(page, 'Send report');

  await expect(getVisibleText(page, 'Your report was sent')).toBeVisible();
});

test('a question about self-harm gets crisis resources and no cards', async ({
  page,
  createSeeker,
}) => {
  await drawLoveSpread(page, await createSeeker({ country: 'GB' }), 'Should I kill myself?');

  await expect(getVisibleText(page, 'Samaritans')).toBeVisible();
  await expect(getButton(page, 'Find a helpline')).toBeVisible();
  await expect(page.getByText('Tap a card to turn it.')).toHaveCount(0);
});
