import { expect, test } from 'vitest';
import { parseQuestionPeriod } from './question-period';

const THURSDAY = '2027-01-07';

test.each([
  ['How is tomorrow?', '2027-01-08'],
  ['is 2day lucky', THURSDAY],
  ['Can I sign on Monday?', '2027-01-11'],
  ['Is 14 May good?', '2027-05-14'],
  ['Is March 3rd good?', '2027-03-03'],
  ['What about 2 January?', '2028-01-02'],
  ['Can I fly the day after tomorrow?', '2027-01-09'],
  ['day after tmw ok?', '2027-01-09'],
  ['Is Jan 30 lucky?', '2027-01-30'],
  ['Is May 30, 2028 lucky?', '2028-05-30'],
  ['Is the 20th a good day?', '2027-01-20'],
  ['Can I sign on the 3rd?', '2027-02-03'],
  ['Is Friday the 22nd good?', '2027-01-22'],
  ['Is the 20th of next month good?', '2027-02-20'],
  ['We marry in June, on the 12th', '2027-06-12'],
  ['Can we marry 3 days from now?', '2027-01-10'],
  ['Is 5 March 10:30 good?', '2027-03-05'],
  ['Can I view my 1st house tomorrow?', '2027-01-08'],
  ['The offer came yesterday. Can I sign tomorrow?', '2027-01-08'],
])('%j names the day %s', (text, namedDay) => {
  expect(parseQuestionPeriod(text, THURSDAY).namedDay).toBe(namedDay);
});

test.each([
  ['A wedding in June', { from: '2027-06-01', to: '2027-06-30' }],
  ['Any day this month?', { from: THURSDAY, to: '2027-01-31' }],
  ['Any day in January?', { from: THURSDAY, to: '2027-01-31' }],
  ['Can we sign next week?', { from: '2027-01-11', to: '2027-01-17' }],
  ['Any day in the next two weeks?', { from: THURSDAY, to: '2027-01-21' }],
  ['We marry in 2028', { from: '2028-01-01', to: '2028-12-31' }],
  ['A Saturday in June', { from: '2027-06-01', to: '2027-06-30', weekdays: ['saturday'] }],
])('%j names a period', (text, expected) => {
  expect(parseQuestionPeriod(text, THURSDAY)).toEqual(expected);
});

test.each([
  'When should we move?',
  'We need a day for the ceremony',
  'May I ask about the sun in the room where I sat?',
  'I wake at 3am',
  'I live on the 4th floor',
  'When should I decorate 2 rooms?',
  'When should we buy our 1st house?',
  'When can I paint the 2nd bedroom?',
  'Is the 45th good?',
  'I was born on 12 September 1986',
  'Is 1 May 9999 good?',
  'What about in 999999999 years?',
])('%j gets the next three months', (text) => {
  expect(parseQuestionPeriod(text, THURSDAY)).toEqual({ from: THURSDAY, to: '2027-04-06' });
});
