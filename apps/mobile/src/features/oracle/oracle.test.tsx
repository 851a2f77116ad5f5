import { getSpread, getSpreadSections } from '@fsf/lore/spreads';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';

const SPREAD_READING = {
  kind: 'spread',
  spreadId: 'love',
  cardNumbers: [3, 53, 35],
  inputs: { question: 'Shall I write?' },
  sections: [],
};

test('the free card turns without the server, with one haptic tap', async () => {
  const playEffect = jest.fn();
  await renderApp('/card', { device: { haptics: { playEffect } } });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn today’s card' }));

  expect(await screen.findByText('For a Fire Tiger')).toBeOnTheScreen();
  expect(playEffect.mock.calls).toEqual([['impact']]);
});

test('a spread asks for a connection, and does not sell, while purchases are unconfirmed', async () => {
  await renderApp('/spreads/love');

  expect(await screen.findByText('Connect to confirm your purchases')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock this spread' })).toBeNull();
});

test('a failed spread shows its question and cards above Retry', async () => {
  await renderApp('/readings/failed', {
    records: [{ kind: 'reading', id: 'failed', data: { ...SPREAD_READING, status: 'failed' } }],
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('“Shall I write?”')).toBeOnTheScreen();
  expect(screen.getByLabelText('Card 53, Step by Step')).toBeOnTheScreen();
});

test('a pending spread within its lease offers no Retry', async () => {
  const pendingUntil = new Date(Date.now() + 45_000).toISOString();
  await renderApp('/readings/pending', {
    records: [
      {
        kind: 'reading',
        id: 'pending',
        data: { ...SPREAD_READING, status: 'pending', pendingUntil },
      },
    ],
  });

  expect(await screen.findByLabelText('Writing your reading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('the shared picture of a spread leaves out the seeker’s question', async () => {
  const sections = getSpreadSections(getSpread('love')).map((section) => ({
    ...section,
    text: 'Go step by step.',
  }));
  await renderApp('/readings/done', {
    records: [
      { kind: 'reading', id: 'done', data: { ...SPREAD_READING, status: 'done', sections } },
    ],
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  const preview = within(screen.getByLabelText('Share as a picture'));
  expect(preview.getByText('Go step by step.')).toBeOnTheScreen();
  expect(preview.queryByText(/Shall I write/)).toBeNull();
});
