import { afterAll, expect, test } from 'vitest';
import { renderSvg } from '../test/render-svg';
import { AnalyzerBusyError, createPhotoAnalyzer } from './photo-analyzer';

const analyzer = createPhotoAnalyzer();
afterAll(() => analyzer.close());

const blackJpeg = await renderSvg({ width: 64, height: 64 }, ['<rect width="64" height="64"/>']);
const TOO_DARK = { analysis: { status: 'no_subject', reason: 'too_dark' } };

test('rejects the tasks beyond its queue before any accepted task finishes', async () => {
  const acceptedTasks = Array.from({ length: 7 }, () => analyzer.analyzePhoto('palm', blackJpeg));
  const overflowTask = analyzer.analyzePhoto('palm', blackJpeg);

  await expect(Promise.race([...acceptedTasks, overflowTask])).rejects.toThrow(AnalyzerBusyError);
  expect(await Promise.all(acceptedTasks)).toMatchObject(Array(7).fill(TOO_DARK));
});

test('keeps working after a photo that cannot be decoded', async () => {
  await expect(analyzer.analyzePhoto('room', blackJpeg.subarray(0, 100))).rejects.toThrow(
    /corrupt/,
  );

  expect(await analyzer.analyzePhoto('room', blackJpeg)).toMatchObject(TOO_DARK);
});
