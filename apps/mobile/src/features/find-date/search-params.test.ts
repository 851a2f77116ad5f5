import { expect, test } from 'vitest';

import {
  conditionParamsSchema,
  createRangeFormSchema,
  toRouteParams,
  type SearchConditions,
} from './search-params';

const schema = createRangeFormSchema('2027-01-07');

test.each([
  ['', '2027-06-01', 'from', 'Enter a real date.'],
  ['2027-01-07', '2027-02-30', 'to', 'Enter a real date.'],
  ['2027-01-06', '2027-06-01', 'from', 'Choose today or a later date.'],
  ['2027-06-02', '2027-06-01', 'to', 'The last day can’t be before the first.'],
  ['2027-01-07', '2029-01-08', 'to', 'Search up to two years at a time.'],
  ['2100-06-01', '2101-01-01', 'to', 'The almanac covers the years 1900 to 2100.'],
])('the range "%s" to "%s" has one error, on `%s`', (from, to, field, message) => {
  expect(schema.safeParse({ from, to }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('a range of exactly two years is accepted', () => {
  expect(schema.safeParse({ from: '2027-01-07', to: '2029-01-07' }).success).toBe(true);
});

test('conditions survive a round trip through route parameters', () => {
  const conditions: SearchConditions = {
    activity: 'moving',
    personIds: [],
    weekdays: ['friday', 'saturday'],
    avoidGhostMonth: false,
    homeId: '',
  };

  expect(conditionParamsSchema.parse(toRouteParams(conditions))).toEqual(conditions);
});
