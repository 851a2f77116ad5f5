import type { Locator, Page } from '@playwright/test';

import { getButton, getField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';

function getPillar(scope: Page | Locator, position: string) {
  return scope.getByRole('group', { name: `${position} pillar` });
}

test('a man born in Los Angeles at 20:00 on 3 February 1990 sees both of his years', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker({ birthDate: '1990-02-03', gender: 'male' }));
  await openTab(page, 'Tools');
  await pressButton(page, /^Four Pillars/);
  await expect(getVisibleText(page, 'Two charts are possible')).toBeVisible();
  await expect(
    getVisibleText(page, 'The day pillar is the same in all twelve hours.'),
  ).toBeVisible();

  await pressButton(page, 'Add the time and place of birth');
  await getField(page, 'Birth time, hour').fill('20');
  await getField(page, 'Birth time, minute').fill('00');
  await pressButton(page, 'Birthplace');
  await getField(page, 'Search').fill('LOS ÁNGELES');
  await pressButton(page, /^Los Angeles California/);
  await expect(getButton(page, 'Birthplace: Los Angeles, California, United States')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getPillar(page, 'Year')).toContainText('庚午');
  await expect(getPillar(page, 'Month')).toContainText('戊寅');
  await expect(getPillar(page, 'Day')).toContainText('己亥');
  await expect(getPillar(page, 'Hour')).toContainText('甲戌');
  await expect(getVisibleText(page, /Earth Snake, Kua 2.*Metal Horse, Kua 1/)).toBeVisible();

  await openTab(page, 'Classical table');
  await expect(getPillar(page, 'Year')).toContainText('Hurting Officer');

  await pressButton(page, 'Why does another calculator differ?');
  const convention = page.getByRole('group', { name: /^If / });
  await expect(convention).toHaveAccessibleName('If the time is read as China time');
  await expect(getPillar(convention, 'Year')).toContainText('己巳');
});

test('a saved person’s hour pillar follows the solar time switch, which is remembered', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  const birthplace = { name: 'Shanghai, China', zone: 'Asia/Shanghai', longitude: 121.46 };
  await seeker.saveRecords([
    {
      kind: 'person',
      data: { name: 'Jun', birthDate: '1988-07-12', birthTime: '11:30', birthplace },
    },
  ]);
  await openApp(page, seeker, '/four-pillars');
  await page.getByRole('radio', { name: 'Jun' }).click();
  await expect(getPillar(page, 'Hour')).toContainText('丁巳');

  await page.getByRole('switch', { name: 'Use true solar time' }).click();
  await page.getByRole('radio', { name: 'You' }).click();
  await page.getByRole('radio', { name: 'Jun' }).click();

  await expect(getPillar(page, 'Hour')).toContainText('戊午');
});
