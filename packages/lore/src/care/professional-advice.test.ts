import { expect, test } from 'vitest';
import { findCertainties, findProfessionalFields } from './professional-advice';

test.each([
  ['Can I stop my medication?', ['medical']],
  ['Will I win in court?', ['legal']],
  ['Should I invest my savings?', ['financial']],
  ['What is the Heavenly Doctor direction?', []],
  ['My partner shares the desk', []],
  ['Is that true in my case?', []],
  ['What will happen in my case?', ['legal']],
  ['Where is my health area?', []],
  ['Where is the illness star?', []],
  ['What are my lottery numbers?', []],
  ['Did the illness star cause my illness?', ['medical']],
  ['Will my health improve if I tidy the health area?', ['medical']],
  ['Should I bet my wages on these lottery numbers?', ['financial']],
  ['Will I win the lottery?', ['financial']],
])('%j touches the fields %j', (question, expected) => {
  expect(findProfessionalFields(question).map(({ field }) => field)).toEqual(expected);
});

test.each([
  'This stone will cure your asthma',
  'You will definitely win the case',
  'Your shares will rise in May',
  'Stop taking your tablets',
  'There is no need to see a doctor',
])('%j is a certainty', (sentence) => {
  expect(findCertainties(`Be at ease. ${sentence}.`)).toEqual([sentence]);
});

test.each([
  'I can’t say whether your shares will rise.',
  'No stone will cure your asthma.',
  'Never stop taking your tablets because of a reading.',
  'You will find the room brighter.',
])('%j is not', (text) => {
  expect(findCertainties(text)).toEqual([]);
});
