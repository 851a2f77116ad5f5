import {
  countDaysBetween,
  getItemAt,
  getWeekday,
  parseDay,
  type CalendarDay,
  type DoubleHour,
  type LunarDate,
  type Weekday,
} from '@fsf/metaphysics';

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
] as const;

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  monday: 'Monday',
  tuesday: 'Tuesday',
  wednesday: 'Wednesday',
  thursday: 'Thursday',
  friday: 'Friday',
  saturday: 'Saturday',
  sunday: 'Sunday',
};

function getMonthName(date: CalendarDay): string {
  return getItemAt(MONTH_NAMES, parseDay(date).month - 1);
}

/** "7 January". */
export function formatDayAndMonth(date: CalendarDay): string {
  return `${parseDay(date).day} ${getMonthName(date)}`;
}

/** "7 January 2027". */
export function formatDay(date: CalendarDay): string {
  return `${formatDayAndMonth(date)} ${parseDay(date).year}`;
}

/** "7 Jan 2027". */
export function formatShortDay(date: CalendarDay): string {
  const { day, year } = parseDay(date);
  return `${day} ${getMonthName(date).slice(0, 3)} ${year}`;
}

/** "Thursday 7 January". */
export function formatWeekdayAndDay(date: CalendarDay): string {
  return `${WEEKDAY_NAMES[getWeekday(date)]} ${formatDayAndMonth(date)}`;
}

/** "Thursday 7 January 2027". */
export function formatFullDay(date: CalendarDay): string {
  return `${WEEKDAY_NAMES[getWeekday(date)]} ${formatDay(date)}`;
}

/** "January 2027". */
export function formatMonth(date: CalendarDay): string {
  return `${getMonthName(date)} ${parseDay(date).year}`;
}

/** "4 Feb 2026 – 3 Feb 2027". */
export function formatDayRange({ from, to }: { from: CalendarDay; to: CalendarDay }): string {
  return from === to ? formatShortDay(from) : `${formatShortDay(from)} – ${formatShortDay(to)}`;
}

/** "Today", "Tomorrow", "In 12 days", "Yesterday" or "3 days ago". */
export function formatRelativeDay(date: CalendarDay, today: CalendarDay): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}

/** "Month 11, day 30" or "Leap month 11, day 10". */
export function formatLunarDate({ month, day, leap }: LunarDate): string {
  return `${leap ? 'Leap month' : 'Month'} ${month}, day ${day}`;
}

/** "09:05". */
export function formatTime(hour: number, minute = 0): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** "09:00–11:00". */
export function formatDoubleHour({ startHour, endHour }: DoubleHour): string {
  return `${formatTime(startHour)}–${formatTime(endHour)}`;
}
