import { expect, test } from 'vitest';

import { createCalendarFile } from './calendar-file';

const NOW = new Date('2027-01-07T09:30:00Z');
const EVENT = { id: 'abc', date: '2027-12-31', title: 'Wedding', notes: ['First', 'Second'] };

async function listUnfoldedLines(title: string): Promise<string[]> {
  const text = await createCalendarFile({ ...EVENT, title }, NOW);
  return text.replaceAll('\r\n ', '').split('\r\n');
}

test('the file holds one all-day event that ends on the next date', async () => {
  expect(await listUnfoldedLines('Wedding')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Feng Shui Fortune//EN',
    'BEGIN:VEVENT',
    'UID:abc@feng-shui-fortune',
    'DTSTAMP:20270107T093000Z',
    'DTSTART;VALUE=DATE:20271231',
    'DTEND;VALUE=DATE:20280101',
    'SUMMARY:Wedding',
    'DESCRIPTION:First\\nSecond',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('separators and line breaks in a title stay text', async () => {
  expect(await listUnfoldedLines('Tea, cake; \\\r\nEND:VEVENT')).toContain(
    String.raw`SUMMARY:Tea\, cake\; \\ END:VEVENT`,
  );
});

test('a long title is folded into lines of at most 75 octets without losing a character', async () => {
  const title = 'Our婚礼👰'.repeat(10);

  const text = await createCalendarFile({ ...EVENT, title, notes: ['x'.repeat(200)] }, NOW);

  const lines = text.split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(await listUnfoldedLines(title)).toContain(`SUMMARY:${title}`);
});
