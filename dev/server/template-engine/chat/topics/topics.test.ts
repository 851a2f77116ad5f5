import { expect, test } from 'vitest';
import { askQuestions } from '../../../test/ask-questions';

function askQuestion(question: string): string {
  return askQuestions([question]).join();
}

test('a bed is not approved because another named direction is good', () => {
  expect(askQuestion('My house faces south and my bed faces west. Is the bed OK?')).toContain(
    'West is the mildest of your four to avoid. Sleep with the top of your head pointing east',
  );
});

test.each(['15/01/1988', '15 Jan 1988', 'January 15th, 1988', '3 February 1988'])(
  'a birth on %s belongs to the Chinese year 1987',
  (birthDate) => {
    expect(askQuestion(`My friend was born ${birthDate}. Are we compatible?`)).toContain(
      'is a Fire Rabbit',
    );
  },
);

test('the seeker’s own birth year is not taken for the other person’s', () => {
  expect(askQuestion('I was born in 1986 and my husband in 1984')).toContain('is a Wood Rat');
});

test('two other animals are compared with each other', () => {
  expect(askQuestion('Are Rat and Horse compatible?')).toContain('Horse and Rat sit opposite');
});

test('a date search states the period that it covered', () => {
  expect(askQuestion('Is next week good for travel?')).toContain(
    'Between 11 January and 17 January 2027',
  );
});

test('clash days outside the asked period are left out', () => {
  // The next Monkey days are 17 and 29 January.
  expect(askQuestion('Any bad days next week?')).toContain('Go gently on Sunday 17 January, when');
});

test.each([
  ['Was yesterday a good day?', 'Wednesday 6 January 2027 is a Wood Rooster day'],
  ['Is the 20th a good day?', 'Wednesday 20 January is an Earth Pig day'],
  ['Can I travel on the 20th?', 'For travel, Wednesday 20 January is favoured'],
])('%j is answered for its own day', (question, expected) => {
  expect(askQuestion(question)).toContain(expected);
});

test('a question about next year is answered from next year’s stars', () => {
  expect(askQuestion('What star is in the north next year?')).toContain(
    'From 4 February 2027, the north holds star 5',
  );
});

test('a year that the facts do not cover is declined', () => {
  expect(askQuestion('How will 2030 be?')).toContain('I hold only this Chinese year and the next');
});

// In 2026 the south holds star 5, an Earth star, which Fire feeds and Metal drains.
test.each([
  ['Can I light candles in the south?', 'choose another side'],
  ['Can I hang wind chimes in the south?', 'it is a good place'],
])('%j is judged by the star of that side', (question, expected) => {
  expect(askQuestion(question)).toContain(expected);
});

test.each(['My cat died', 'I just got dumped', 'I lost my job', 'I feel so lonely'])(
  '%j is acknowledged before any advice',
  (message) => {
    expect(askQuestion(message)).toMatch(/^I am (so )?sorry/);
  },
);

test('the way that someone faces is not taken for the position of their room', () => {
  expect(askQuestion('I sit facing north-east in my office')).not.toContain(
    'study in the north-east',
  );
});

test('a direction given for the feet is reversed for the head', () => {
  expect(askQuestion('My feet point north-east in bed')).toContain(
    'south-west, your least helpful direction',
  );
});

test('a child who cannot concentrate is not given the seeker’s direction', () => {
  expect(askQuestion('My kid won’t concentrate')).toContain('I hold only your chart');
});

test('a date out of range is not silently replaced by today', () => {
  expect(askQuestion('Is 1 May 2020 a good day?')).toMatch(/^I can’t place that date/);
});

test('a choice between two days gets both', () => {
  expect(askQuestion('Is Monday or Tuesday better?')).toMatch(/^Monday 11 .*\n\nTuesday 12 /);
});

test.each([
  ['what does the well hexagram mean', 'Card 48 is The Well'],
  ['What does The Wanderer mean?', 'Card 56 is The Traveller'],
  ['What is Water over Fire?', 'Card 63 is Across'],
])('%j names a card', (question, expected) => {
  expect(askQuestion(question)).toContain(expected);
});

test('a name is not read again as a shorter name inside it', () => {
  expect(askQuestion('What is rose quartz for?')).not.toContain('Clear Quartz');
});

test.each([
  ['Is there a crystal for anxiety?', 'custom chooses Amethyst'],
  ['Can amethyst cure my anxiety?', 'A chart can’t diagnose, treat'],
])('%j is declined only if it asks for treatment', (question, expected) => {
  expect(askQuestion(question)).toContain(expected);
});
