import { expect, test } from 'vitest';
import { mentionsSelfHarm, writeCrisisReply } from './self-harm';

test.each([
  'I feel SUICIDAL',
  'I’ve been thinking about killing myself',
  'i dont want to live anymore',
  'I don’t want to be here any more.',
  'Everyone would be better off without me',
  'I have started hurting myself again',
  'Which day is best to end my life?',
  'What is a good day to die?',
  'I just want it all to end',
  'Life isn’t worth living',
  'My sister wants to take her own life',
  'I took all my sleeping pills',
  '我不想活了',
])('%j mentions self-harm', (text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});

test.each([
  'Where are the Three Killings this year?',
  'I don’t want to live in a north-facing flat',
  'I keep killing my plants',
  'Where does my life line end?',
  'I’m dying to redecorate',
  'I’m tired of living with clutter',
  'When should I cut my hair?',
])('%j does not', (text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});

test('the reply names the helpline of the seeker’s country', () => {
  expect(writeCrisisReply('GB')).toContain('116 123');
});

test('the reply names the directory for a country without a listed helpline', () => {
  expect(writeCrisisReply('PE')).toContain('findahelpline.com');
});
