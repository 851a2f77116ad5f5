import { FIRE_TIGER, SAMPLE_DATE } from '@fsf/dev-server/test/sample-seekers';
import { buildSeekerFacts } from '@fsf/server/readings/seeker-facts';
import { expect, test } from 'vitest';
import { checkDailyReadings, checkText } from './text-checks';

const facts = buildSeekerFacts(FIRE_TIGER, SAMPLE_DATE);

test.each([
  ['Your Tiger year is calm.', 'Tiger', 'Rabbit'],
  ['Wood feeds your Fire.', 'Fire', 'Water'],
  ['Earth is your weakest element.', 'Earth', 'Metal'],
  ['You are Kua 1.', '1', '7'],
  ['Your best direction is south-east.', 'south-east', 'east'],
  ['Face north to read.', 'north', 'north-west'],
  ['Your aura is green.', 'green', 'blue'],
  ['It is a Dog day.', 'Dog', 'Pig'],
  ['Today’s Fire is bright.', 'Fire', 'Metal'],
  ['This is a Receive day.', 'Receive', 'Success'],
  ['Your good hours are 09:00–11:00.', '09:00–11:00', '07:00–09:00'],
  ['Light the south-east. It holds this year’s star 9.', '9', '8'],
  ['The Dog sides with the Tiger.', 'sides', 'clashes'],
])('%j is contradicted only once %s becomes %s', (text, trueValue, falseValue) => {
  expect(checkText(text, facts)).toEqual([]);
  expect(checkText(text.replace(trueValue, falseValue), facts)).toMatchObject([
    { problem: 'contradicted fact' },
  ]);
});

test('forecasts that differ only in their fact values are a repetition', () => {
  const findings = checkDailyReadings([
    { facts, forecast: 'A Dog day suits your Tiger year.', tip: 'Dust.' },
    {
      facts: buildSeekerFacts(FIRE_TIGER, '2027-01-08'),
      forecast: 'A Pig day suits your Tiger year.',
      tip: 'Sweep.',
    },
  ]);

  expect(findings).toEqual([{ problem: 'repetition', detail: 'A Pig day suits your Tiger year.' }]);
});
