import { test } from './support/capture';
import { FIRE_TIGER } from './support/sample-data';
import { addPerson, getButton, getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

// The calculated tools need no server, so they have no waiting, failed or offline state.
test.beforeEach(async ({ page, createSeeker }) => {
  await openApp(page, await createSeeker(FIRE_TIGER));
  await openTab(page, 'Tools');
});

test('Kua, Five Elements, Flying Stars and the glossary', async ({ page, captureState }) => {
  await captureState('default', 'Readings and calculators');
  await pressButton(page, 'Kua');
  await captureState('default', 'Face south-east');
  await pressButton(page, /^South-east/);
  await captureState('direction', 'How to use a direction');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change year or gender');
  await getField(page, 'Birth year').fill('86');
  await pressButton(page, 'Find my directions');
  await captureState('invalid', 'Enter the year with four digits');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Five Elements');
  await captureState('default', 'From your birth year and season');
  await pressButton(page, 'Back');

  await pressButton(page, 'Glossary');
  await captureState('default', 'Search');
  await getField(page, 'Search').fill('zzz');
  await captureState('empty', 'Nothing matches');
  await pressButton(page, 'Back');

  await pressButton(page, 'Flying Stars');
  await pressButton(page, 'Next year');
  await captureState('next-year', 'What to move by 4 February');
  await pressButton(page, 'Previous year');
  await getButton(page, /^Centre, star/)
    .first()
    .click();
  await captureState('sector', 'Make the most of it');
  await page.getByRole('dialog').getByText('Why?').click();
  await captureState('why', 'Annual star');
});

test('Bagua', async ({ page, captureState }) => {
  await pressButton(page, 'Bagua');
  await captureState('empty', 'Map your home');
  await page.getByRole('radio', { name: 'East', exact: true }).click();
  await captureState('default', 'Bagua map');
  await pressButton(page, /^Wealth/);
  await captureState('life-area', 'Make the most of it');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save this home');
  await getField(page, 'Name').fill('Canal flat');
  await captureState('form', 'Name this home');
  await pressButton(page, 'Save');
  await captureState('default', 'Delete home');
  await pressButton(page, 'Edit home');
  await captureState('form', 'The front door faces');
});

test('Compatibility', async ({ page, captureState }) => {
  await pressButton(page, 'Compatibility');
  await captureState('empty', 'No people yet');
  await addPerson(page, 'Alexandra', '1990-06-15');
  await captureState('default', 'Beyond the score');
  await pressButton(page, 'Edit person');
  await captureState('default', 'Birth time');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureState('default', 'Add a person');
  await pressButton(page, 'Add a person');
  await captureState('empty', 'Birth time');
});

test('Crystals', async ({ page, captureState }) => {
  await pressButton(page, 'Crystals');
  await captureState('empty', 'Add your first crystal');
  await pressButton(page, 'Add a crystal');
  await captureState('default', 'Choose a crystal');
  await pressButton(page, 'Green Aventurine');
  await captureState('default', 'Placement');
  await pressButton(page, 'Add to my collection');
  await getField(page, 'Note').fill('From the market');
  await captureState('form', 'Yours since');
  await pressButton(page, 'Save');
  await captureState('default', 'Today’s insight');
});
