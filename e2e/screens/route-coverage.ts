import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { ROUTES } from './support/routes';

test('every route file has a screenshot', async () => {
  const fileNames = await readdir(path.join(test.info().project.outputDir, 'phone'));
  const capturedNames = new Set(fileNames.map((fileName) => fileName.split('.')[0]));

  expect(ROUTES.map(({ name }) => name).filter((name) => !capturedNames.has(name))).toEqual([]);
});
