import { test } from './support/capture';
import { FIRE_TIGER } from './support/sample-data';
import { getField, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

test('an owned crystal', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await seeker.saveRecords([{ kind: 'ownedCrystal', data: { crystalId: 'jade' } }]);
  await openApp(page, seeker, '/crystals/jade');
  await captureState('owned', 'In your collection');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit Jade');
  await getField(page, 'Note').fill('From the market');
  await pressButton(page, 'Close');
  await captureState('discard', 'Discard your changes?');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Delete Jade');
  await captureState('confirmation', 'It leaves your collection');
});

test('a person born between the two new years', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  await seeker.saveRecords([
    { kind: 'person', data: { name: 'Aunt Margaret', birthDate: '1984-02-03' } },
  ]);
  await openApp(page, seeker, '/compatibility');
  await pressButton(page, /Aunt Margaret/);
  await captureState('festival-note', 'You may know');
  await pressButton(page, 'Delete person');
  await captureState('confirmation', 'Delete Aunt Margaret?');
});

test('a glossary term', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(), '/glossary');
  await pressButton(page, /^Bagua/);
  await captureState('term', /^Close$/);
});
