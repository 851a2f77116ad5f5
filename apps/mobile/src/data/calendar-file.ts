import { addDays, type CalendarDay } from '@fsf/metaphysics';

export interface CalendarEvent {
  /** Stable, so that importing the file twice updates one event. */
  id: string;
  date: CalendarDay;
  title: string;
  notes: string[];
}

/** iCalendar text cannot hold control characters, and ical.js escapes only the line feed. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

/** An iCalendar (RFC 5545) file with one all-day event. */
export async function createCalendarFile(
  { id, date, title, notes }: CalendarEvent,
  now: Date,
): Promise<string> {
  // The dynamic import keeps the library out of the first-load bundle.
  const { default: ICAL } = await import('ical.js');
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `${id}@feng-shui-fortune`);
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
  event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(date));
  event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(addDays(date, 1)));
  event.addPropertyWithValue('summary', replaceControlCharacters(title));
  event.addPropertyWithValue('description', notes.map(replaceControlCharacters).join('\n'));

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Feng Shui Fortune//EN');
  calendar.addSubcomponent(event);
  // The limit of 75 octets includes a folded line's leading space, which ical.js does not count.
  ICAL.foldLength = 74;
  return `${calendar.toString()}\r\n`;
}
