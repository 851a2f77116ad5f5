import { expect, test } from 'vitest';
import { askQuestions } from '../../test/ask-questions';

test.each([
  ['Which direction brings me money?', 'For money, your own direction is south-east'],
  ['Is this a good year for love?', 'For love, the Fire Horse year sides with your Tiger'],
  ['What should I put in my wealth corner?', 'One thing is enough in your wealth area'],
  ['Which way should I not sleep?', 'Your four directions to avoid'],
  ['Which room should I sleep in?', 'For you, a bedroom is best in the east'],
  ['Which stone helps with sleep?', 'For rest and calm, custom chooses Amethyst'],
])('the reply to %j opens with what was asked', (question, expected) => {
  expect(askQuestions([question]).join().slice(0, expected.length)).toBe(expected);
});

test('the request outranks another subject in the back-story', () => {
  const [reply] = askQuestions(['I am moving next month. Where should my bed go?']);

  expect(reply).toContain('head pointing east');
});

test('a request without a subject takes it from the back-story', () => {
  const [reply] = askQuestions(['Money slips through my fingers. What can I do?']);

  expect(reply).toContain('tradition looks for leaks');
});

test('a negation in the back-story does not turn the request into one about avoidance', () => {
  const [reply] = askQuestions(['I have never tried this. What is my best direction?']);

  expect(reply).toContain('your best direction is south-east');
});
