import {
  addDays,
  addMonths,
  createDay,
  getWeekday,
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

function getStartDay({ start }: ParsedResult): CalendarDay {
  const date = start.date();
  return createDay({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

function createMonthPeriod(from: CalendarDay, monthCount: number): QuestionPeriod {
  return { from, to: addDays(addMonths(from, monthCount), -1) };
}

function toPeriod(result: ParsedResult, today: CalendarDay): QuestionPeriod {
  const day = getStartDay(result);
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
  return {
    from: addDays(day, -NEARBY_DAY_COUNT),
    to: addDays(day, NEARBY_DAY_COUNT),
    namedDay: day,
  };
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
    /^((now|sun|sat|wed)$|for |an? day\b)/i.test(text) ||
    !/^20\d\d$/.test(String(start.get('year')))
  )
    return false;
  if (start.isCertain('month') || start.isCertain('year')) return true;
  return start.isCertain('weekday')
    ? !hasWeekdayFilter || /\b(this|next)\b/i.test(text)
    : /\bweek$/i.test(text);
}

function findNamedPeriod(text: string, today: CalendarDay, hasWeekdayFilter: boolean) {
  const { year, month, day } = parseDay(today);
  // The parser reads "2day" as two days from now.
  const normalizedText = text.replace(/\b2day\b/gi, 'today');
  const result = britishDateParser
    .parse(normalizedText, new Date(year, month - 1, day, 12), { forwardDate: true })
    .find((candidate) => isPeriodPhrase(candidate, hasWeekdayFilter));
  if (result) return toPeriod(result, today);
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
