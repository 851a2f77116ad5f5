import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

const OWNED_JADE = {
  kind: 'ownedCrystal',
  id: '0b1f6c1e-5d0c-4f0e-8a53-2f1d7c9b4e10',
  data: { crystalId: 'jade' },
};

test('an overlong note is refused and kept', async () => {
  const note = 'x'.repeat(201);
  await renderApp('/crystals', { records: [OWNED_JADE] });
  await userEvent.press(await screen.findByRole('button', { name: 'Edit Jade' }));
  await userEvent.paste(screen.getByLabelText('Note'), note);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
});

test('the page of an owned crystal says that it is owned', async () => {
  await renderApp('/crystals/jade', { records: [OWNED_JADE] });

  expect(await screen.findByText('In your collection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add another' })).toBeOnTheScreen();
});
