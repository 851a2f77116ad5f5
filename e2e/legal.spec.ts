import { getField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

for (const [path, title] of [
  ['/privacy', 'Privacy policy'],
  ['/terms', 'Terms of use'],
] as const) {
  test(`a guest opens ${path} directly`, async ({ page }) => {
    await page.goto(path);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

test('the public deletion page leads through sign-in to deletion', async ({
  page,
  request,
  createSeeker,
}) => {
  const { email, password } = await createSeeker();
  await page.goto('/delete-account');

  await pressButton(page, 'Sign in to continue');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue to deletion');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  const signIn = () => request.post('/auth/sign-in', { data: { email, password } });
  await expect.poll(async () => (await signIn()).status()).toBe(401);
});
