import {
  addDays,
  addMonths,
  createDay,
  getWeekday,
  isValidDay,
  MAX_SEARCH_MONTHS,
  parseDay,
  WEEKDAYS,
  type CalendarDay,
  type Weekday,
} from '@fsf/metaphysics';
import { GB as britishDateParser, type ParsedResult } from 'chrono-node/en';

interface QuestionPeriod {
  from: CalendarDay;
  to: CalendarDay;
  weekdays?: Weekday[];
  namedDay?: CalendarDay;
}

const DEFAULT_MONTH_COUNT = 3;
const NEARBY_DAY_COUNT = 30;

/** "Jan 30", but not the hour in "5 March 10:30". */
const MONTH_AND_DAY_PATTERN =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?) \d\d?\b(?![:.]\d| ?[ap]m\b)/gi;

/** Spellings that the parser misses or misreads: it takes "2day" for two days from now. */
const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/\b2day\b/gi, 'today'],
  [/\b(tmrw?|tmw|tomoz|(2|to)mm?orr?ow?)\b/gi, 'tomorrow'],
  [/\bwk\b/gi, 'week'],
  [/\bwknd\b/gi, 'weekend'],
  [/\bvalentine[’']?s day\b/gi, '14 February'],
  [/(?<!end )\bof the (week|month|year)\b/gi, 'this $1'],
  // "Jan 30" would be read as January 2030.
  [MONTH_AND_DAY_PATTERN, '$&th'],
];

/** "Friday the 22nd" or "the 5th of next month", but not "my 1st job" or "the 31st of June". */
const DAY_OF_MONTH_PATTERN =
  /(?<!\b(?:an?|my|our|your|his|her|their) )\b(\d\d?)(?:st|nd|rd|th)\b(?! (?:of (?!this|next)|floor|\w*room|house|hexagram|card|birthday|anniversary|best|date|time|child|year))/i;

function getStartDay({ start }: ParsedResult): CalendarDay {
  const date = start.date();
  return createDay({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

function createMonthPeriod(from: CalendarDay, monthCount: number): QuestionPeriod {
  return { from, to: addDays(addMonths(from, monthCount), -1) };
}

function createDayPeriod(day: CalendarDay): QuestionPeriod {
  return {
    from: addDays(day, -NEARBY_DAY_COUNT),
    to: addDays(day, NEARBY_DAY_COUNT),
    namedDay: day,
  };
}

function toPeriod(result: ParsedResult, today: CalendarDay): QuestionPeriod {
  const day = getStartDay(result);
  if (/\b(next|within) .*(day|week|month)s$/i.test(result.text)) return { from: today, to: day };
  if (/\bweek(end)?$/i.test(result.text)) {
    const monday = addDays(day, -WEEKDAYS.indexOf(getWeekday(day)));
    return { from: monday, to: addDays(monday, 6) };
  }
  if (/\byear$/i.test(result.text)) return createMonthPeriod(`${day.slice(0, 4)}-01-01`, 12);
  if (!result.start.isCertain('day') && result.start.isCertain('month')) {
    // The parser looks forward from the first of a month, which would skip the current one.
    const isCurrentMonth =
      !result.start.isCertain('year') && parseDay(day).month === parseDay(today).month;
    return createMonthPeriod(`${(isCurrentMonth ? today : day).slice(0, 7)}-01`, 1);
  }
  return createDayPeriod(day);
}

/** "A Saturday" and "Saturdays" restrict a search, whereas "on Saturday" names one day. */
function findWeekdays(text: string): Weekday[] | undefined {
  if (/\bweekends?\b/i.test(text)) return ['saturday', 'sunday'];
  const weekdays = WEEKDAYS.filter((weekday) =>
    new RegExp(`\\b((a|any|which|good|best|lucky) ${weekday}|${weekday}s)\\b`, 'i').test(text),
  );
  return weekdays.length > 0 ? weekdays : undefined;
}

/**
 * Rejects times of day, words like "now" and "sun", durations, absurd years, and a weekday that
 * only restricts a search.
 */
function isPeriodPhrase({ start, text }: ParsedResult, hasWeekdayFilter: boolean): boolean {
  if (
    /^((now|sun|sat|wed|the year|the day)$|for |an? day\b)/i.test(text) ||
    !/^20\d\d$/.test(String(start.get('year')))
  )
    return false;
  if (start.isCertain('month') || start.isCertain('year')) return true;
  return start.isCertain('weekday')
    ? !hasWeekdayFilter || /\b(this|next)\b/i.test(text)
    : /\bweek$/i.test(text);
}

/** The first day numbered `dayOfMonth` on or after `from`. Every number recurs within three months. */
function findDayOfMonth(dayOfMonth: number, from: CalendarDay): CalendarDay | undefined {
  return [0, 1, 2]
    .map((monthCount) => createDay({ ...parseDay(addMonths(from, monthCount)), day: dayOfMonth }))
    .find((day) => isValidDay(day) && day >= from);
}

/** The parser ignores an ordinal without a month. One that is part of a parsed date is left to it. */
function findOrdinalDay(text: string, today: CalendarDay, results: ParsedResult[]) {
  const [, digits] = DAY_OF_MONTH_PATTERN.exec(text) ?? [];
  if (!digits || results.some((result) => result.text.includes(digits))) return undefined;
  const month = results.find(({ start }) => start.isCertain('month') && !start.isCertain('day'));
  const from = month ? toPeriod(month, today).from : today;
  return findDayOfMonth(Number(digits), from < today ? today : from);
}

function findNamedPeriod(text: string, today: CalendarDay, hasWeekdayFilter: boolean) {
  const { year, month, day } = parseDay(today);
  const normalizedText = SPELLINGS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text,
  );
  const results = britishDateParser
    .parse(normalizedText, new Date(year, month - 1, day, 12), { forwardDate: true })
    .filter((result) => isPeriodPhrase(result, hasWeekdayFilter));
  const ordinalDay = findOrdinalDay(normalizedText, today, results);
  if (ordinalDay) return createDayPeriod(ordinalDay);
  const periods = results.map((result) => toPeriod(result, today));
  if (periods.length > 0) return periods.find(({ namedDay, to }) => (namedDay ?? to) >= today);
  const namedYear = /\b20\d\d\b/.exec(text)?.[0];
  return namedYear ? createMonthPeriod(`${namedYear}-01-01`, 12) : undefined;
}

function findPreviousRange(previousText: string, today: CalendarDay): QuestionPeriod | undefined {
  const period = findNamedPeriod(previousText, today, true);
  return period?.namedDay ? undefined : period;
}

/**
 * The days that a question is about. A period outside the next two years is ignored. A question
 * that names only weekdays keeps the period of `previousText`.
 */
export function parseQuestionPeriod(
  text: string,
  today: CalendarDay,
  previousText = '',
): QuestionPeriod {
  const weekdays = findWeekdays(text);
  const period =
    findNamedPeriod(text, today, weekdays !== undefined) ??
    (weekdays && findPreviousRange(previousText, today));
  const latestDay = addMonths(today, MAX_SEARCH_MONTHS);
  if (!period || (period.namedDay ?? period.to) < today || period.from > latestDay) {
    return { ...createMonthPeriod(today, DEFAULT_MONTH_COUNT), weekdays };
  }
  return { ...period, from: period.from < today ? today : period.from, weekdays };
}
