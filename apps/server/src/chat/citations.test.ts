import { createSamplePlan, FIRE_TIGER, SAMPLE_DATE } from '@fsf/dev-server/test/sample-seekers';
import { expect, test } from 'vitest';
import { buildChatContext } from './chat-context';
import { findCitations } from './citations';

const seeker = { ...FIRE_TIGER, floorPlan: createSamplePlan(0) };
const context = buildChatContext(seeker, SAMPLE_DATE, 'How is 15 January?', []);

test.each([
  ['Face south-east.', { fact: 'direction', kua: 1, direction: 'SE' }],
  ['Star 4 is in the northeast.', { fact: 'star', star: 4, sector: 'NE', chineseYear: 2026 }],
  ['Star 4 moves to the south.', { fact: 'star', star: 4, sector: 'S', chineseYear: 2027 }],
  ['Air your kitchen.', { fact: 'room', roomType: 'kitchen', sector: 'NW' }],
  ['15 January suits you.', { fact: 'day', date: '2027-01-15', zodiac: 'tiger' }],
  ['Your aura is green.', { fact: 'aura', date: SAMPLE_DATE, yearElement: 'fire' }],
  ['Earth is your weakest element.', { fact: 'weakestElement', element: 'earth' }],
])('%j cites its fact', (reply, expected) => {
  expect(findCitations(reply, context)).toEqual([expected]);
});

test.each(['Star 4 is in the west.', 'Your aura is red.', 'Marry on 31 February or 9 October.'])(
  '%j cites nothing, since the facts do not support it',
  (reply) => {
    expect(findCitations(reply, context)).toEqual([]);
  },
);
