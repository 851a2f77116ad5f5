import type { Page } from '@playwright/test';

import { getField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function submitKuaForm(page: Page, birthYear: string, gender: 'Male' | 'Female') {
  await getField(page, 'Birth year').fill(birthYear);
  await page.getByRole('radio', { name: gender, exact: true }).click();
  await pressButton(page, 'Find my directions');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Try Kua calculator');
});

// For 1985 the formula gives 8 + 5 → 4 and 10 − 4 = 6. It is the man born in 1986 who has Kua 2.
test('acceptance check 1: men born in 1985 and 1986 are Kua 6 and 2, West group', async ({
  page,
}) => {
  await submitKuaForm(page, '1985', 'Male');
  await expect(getVisibleText(page, '1985, male · Kua 6 · West group')).toBeVisible();

  await pressButton(page, 'Change year or gender');
  await submitKuaForm(page, '1986', 'Male');
  await expect(getVisibleText(page, '1986, male · Kua 2 · West group')).toBeVisible();
});

test('acceptance check 2: a woman born in 2003 is Kua 9, East group', async ({ page }) => {
  await submitKuaForm(page, '2003', 'Female');

  await expect(getVisibleText(page, '2003, female · Kua 9 · East group')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Face east' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Good' }).getByRole('button')).toHaveText([
    /^East\s*Sheng Qi/,
    /^South-east\s*Tian Yi/,
    /^North\s*Yan Nian/,
    /^South\s*Fu Wei/,
  ]);
});

test('a switch to dark mode keeps what was typed', async ({ page }) => {
  await getField(page, 'Birth year').fill('1985');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 22, 21)');
  await expect(getField(page, 'Birth year')).toHaveValue('1985');
});
