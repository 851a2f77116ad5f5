import { test } from './support/capture';
import { holdRequests } from './support/network';
import { FIRE_TIGER } from './support/sample-data';
import { drawPalm } from '../../packages/vision/test/drawn-palm';
import { drawChair, drawRoom } from '../../packages/vision/test/drawn-room';
import { getField, openTab, pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';
import { chooseFile, pickPhoto, submitPhoto } from '../support/photos';

test('taking a palm photo', async ({ page, context, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER), '/palm');
  await captureState('empty', 'Show your palm');
  await submitPhoto(page, await drawChair());
  await captureState('no-palm', 'Couldn’t see a palm');

  await chooseFile(page, await drawPalm());
  await captureState('cropper', 'Use photo');
  await pressButton(page, 'Use photo');
  await context.setOffline(true);
  await captureState('offline', 'A palm reading needs a connection');
  await context.setOffline(false);

  const failReading = await holdRequests(page, '/reading');
  await pressButton(page, 'Submit');
  await captureState('waiting', 'Reading the palm');
  await failReading();
  await captureState('failed', 'Retry');
});

test('a palm reading', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker({ ...FIRE_TIGER, consents: ['ai'] }), '/palm');
  await submitPhoto(page, await drawPalm());
  await captureState('consent', 'May we measure your hand?');
  await pressButton(page, 'I agree');
  await captureState('default', 'Heart line');
  await openTab(page, 'Mounts');
  await pressButton(page, 'Kan palace');
  await captureState('mount', 'The palace of');
  await pressButton(page, 'Confirm or change the shape');
  await captureState('correction', 'Which shape fits?');

  await page.goto('/palm/deleted');
  await captureState('empty', 'This reading isn’t here');
});

test('a room reading', async ({ page, createSeeker, captureState }) => {
  await openApp(page, await createSeeker(FIRE_TIGER), '/room');
  await captureState('empty', 'Show your room');
  await pickPhoto(page, await drawRoom());
  await page.getByRole('radio', { name: 'Bedroom' }).click();
  await getField(page, 'Facing in degrees (optional)').fill('0');
  await captureState('default', 'The photo looks north');
  await pressButton(page, 'Submit');
  await captureState('default', 'The nine sectors');
  await pressButton(page, /^North, Career/);
  await captureState('sector', /^Close$/);
  await pressButton(page, 'Close');
  await pressButton(page, 'Correct what was seen');
  await captureState('correction', 'What’s in this room?');
});
