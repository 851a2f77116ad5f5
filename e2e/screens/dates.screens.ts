import { test } from './support/capture';
import { FIRE_TIGER } from './support/sample-data';
import { fillDate, getButton, getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';

test('Lucky days', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER), '/lucky');
  await openTab(page, 'Numbers');
  await captureState('numbers', 'Lottery picks');
  await pressButton(page, 'Change pool and count');
  await getField(page, 'Highest number').fill('91');
  await pressButton(page, 'Save');
  await captureState('invalid', 'Enter a whole number');
});

test('Four Pillars', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker(FIRE_TIGER);
  const birthplace = { name: 'Shanghai, China', zone: 'Asia/Shanghai', longitude: 121.46 };
  const data = { name: 'Jun', birthDate: '1988-07-12', birthTime: '11:30', birthplace };
  await seeker.saveRecords([{ kind: 'person', data }]);
  await openApp(page, seeker, '/four-pillars');
  await captureState('default', 'Without the hour');

  await page.getByRole('radio', { name: 'Jun' }).click();
  await openTab(page, 'Classical table');
  await captureState('classical', 'Roles in this chart');
  await pressButton(page, 'Why does another calculator differ?');
  await captureState('conventions', 'Only these change this chart');
});

test('Find a date', async ({ page, createSeeker, captureState }) => {
  await page.clock.setSystemTime('2027-04-01T12:00:00');
  await openApp(page, await createSeeker({ birthDate: '1990-06-15' }), '/find-date');
  await captureState('default', 'What is it for?');
  await openTab(page, 'Kept');
  await captureState('empty', 'No kept dates yet');

  await openTab(page, 'Search');
  await pressButton(page, 'Find dates');
  await captureState('default', 'Best first');
  await getButton(page, /^\w+day \d+ \w+ 2027/)
    .first()
    .click();
  await captureState('default', 'Keep this date');
  await pressButton(page, 'Keep this date');
  await captureState('form', 'Name (optional)');
  await pressButton(page, 'Save');
  await captureState('kept', 'Add to my calendar');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Kept');
  await captureState('kept', 'In 4 days');

  // A Rat day, which clashes with the seeker's Horse year.
  await openTab(page, 'Search');
  await fillDate(page, 'From', '2027-04-15');
  await fillDate(page, 'Until', '2027-04-14');
  await pressButton(page, 'Find dates');
  await captureState('invalid', 'The last day can’t be before the first.');
  await fillDate(page, 'Until', '2027-04-15');
  await pressButton(page, 'Find dates');
  await captureState('empty', 'No suitable day');

  await pressButton(page, 'Back');
  await openTab(page, 'Check my date');
  await fillDate(page, 'Date', '2027-04-15');
  await captureState('check', 'Check this date');
  await pressButton(page, 'Check this date');
  await captureState('clash', 'Best avoided');
});
