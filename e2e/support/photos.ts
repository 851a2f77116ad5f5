import type { Page } from '@playwright/test';

import { pressButton } from './actions';

export async function chooseFile(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
}

/** Picks a photo from the library and accepts the cropper's initial frame. */
export async function pickPhoto(page: Page, jpeg: Buffer) {
  await chooseFile(page, jpeg);
  await pressButton(page, 'Use photo');
}

export async function submitPhoto(page: Page, jpeg: Buffer) {
  await pickPhoto(page, jpeg);
  await pressButton(page, 'Submit');
}
