import type { Page } from '@playwright/test';

import { test } from './support/capture';
import { FIRE_TIGER } from './support/sample-data';
import { drawRoom } from '../../packages/vision/test/drawn-room';
import { pressButton } from '../support/actions';
import { openApp } from '../support/fixtures';
import { pickPhoto } from '../support/photos';

/** Gives the browser a compass that points south-east, reminders and a camera permission. */
function addPhoneCapabilities(page: Page, permission: 'granted' | 'denied') {
  return page.addInitScript((isGranted) => {
    window.createDeviceStandIns = ({ photos }) => ({
      compass: {
        async watchHeading(onHeading) {
          if (!isGranted) return { status: 'denied' };
          onHeading({ degrees: 140, needsCalibration: false });
          return { status: 'active', remove: () => undefined };
        },
      },
      reminders: {
        requestPermission: async () => isGranted,
        replaceSchedule: async () => undefined,
        addTapListener: () => () => undefined,
      },
      photos: isGranted
        ? photos
        : { ...photos, pickPhoto: async () => ({ status: 'camera_denied' }) },
      openSettings: async () => undefined,
    });
  }, permission === 'granted');
}

test('the compass and reminders', async ({ page, createSeeker, captureState }) => {
  await addPhoneCapabilities(page, 'granted');
  await openApp(page, await createSeeker(FIRE_TIGER), '/kua');
  await pressButton(page, 'Find it with the compass');
  await captureState('compass', 'You are facing south-east');

  await page.goto('/bagua');
  await pressButton(page, 'Measure with the compass');
  await captureState('compass', 'Use south-east');

  await page.goto('/planner/new/studio');
  await pressButton(page, 'Measure with the compass');
  await captureState('compass', 'Take reading 1');

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureState('reminder', 'Remind me at');

  await page.goto('/room');
  await pickPhoto(page, await drawRoom());
  await pressButton(page, 'Use the compass');
  await captureState('compass', 'Use this facing');
});

test('denied permissions', async ({ page, createSeeker, captureState }) => {
  await addPhoneCapabilities(page, 'denied');
  await openApp(page, await createSeeker(FIRE_TIGER), '/palm');
  await pressButton(page, 'Take a photo');
  await captureState('denied', 'The camera needs your permission');

  await page.goto('/kua');
  await pressButton(page, 'Find it with the compass');
  await captureState('denied', 'The compass needs your permission');

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureState('denied', 'Notifications are turned off');
});
