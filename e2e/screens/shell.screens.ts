import { test } from './support/capture';
import { addPerson, pressButton, signIn } from '../support/actions';
import { openApp } from '../support/fixtures';
import { restartApp } from '../support/restart';
import { injectReading } from '../support/sync';

test('a screen that crashes', async ({ page, createSeeker, captureState }) => {
  // A finished spread without sections cannot be rendered.
  await injectReading(page, {
    kind: 'spread',
    spreadId: 'love',
    cardNumbers: [3, 53, 35],
    inputs: {},
    status: 'done',
  });
  await openApp(page, await createSeeker(), '/history');
  await pressButton(page, /Love ·/);
  await captureState('crash', 'This screen didn’t open');
});

test('an edit that the server rejects', async ({ page, createSeeker, captureState }) => {
  // The form accepts this birth date only because the device's clock is wrong.
  await page.clock.install({ time: '2091-01-01T12:00:00Z' });
  await openApp(page, await createSeeker(), '/compatibility');
  await addPerson(page, 'Sam', '2090-06-15');
  await captureState('rejected', 'A change wasn’t saved');
});

test('an expired session', async ({ page, createSeeker, captureState }) => {
  const seeker = await createSeeker();
  await openApp(page, seeker, '/card');
  await page.route('/sync', (route) => route.abort());
  await pressButton(page, 'Turn today’s card');
  await page.request.post('/auth/sign-out', {
    headers: { Authorization: `Bearer ${seeker.token}` },
  });
  await restartApp(page, '/');
  await captureState('expired', 'Please sign in again');

  await signIn(page, await createSeeker());
  await captureState('other-account', 'Discard unsent changes?');
});
