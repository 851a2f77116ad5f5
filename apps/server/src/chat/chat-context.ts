import type { ChatContext, ChatTurn, DateFacts, RatedDate } from '@fsf/contract/chat';
import { explainDateVerdict } from '@fsf/lore/date-search';
import type { ExplanationPoint } from '@fsf/lore/explanation';
import {
  checkDate,
  DATE_ACTIVITIES,
  findDates,
  getDayFacts,
  getYearSign,
  type CalendarDay,
  type DateVerdict,
} from '@fsf/metaphysics';
import { buildSeekerFacts } from '../readings/seeker-facts';
import type { SeekerRecords } from '../readings/seeker-records';
import { getFollowUpKind } from './follow-up';
import { parseQuestionPeriod } from './question-period';

const NEXT_BEST_COUNT = 5;

/** Some texts begin with an "It" that refers to the point's title. */
function toSentence({ term, title, text }: ExplanationPoint): string {
  if (term === 'dayOfficer') return `${title}.`;
  return term === 'almanac' ? text.replace(/^It /, 'The almanac ') : text;
}

/** The seeker is the first participant. The others are never named. */
function toRatedDate(verdict: DateVerdict): RatedDate {
  const people = verdict.zodiacs.map((_, index) => ({
    name: 'a housemate',
    isSeeker: index === 0,
  }));
  const { points } = explainDateVerdict(verdict, people);
  return { date: verdict.date, rating: verdict.rating, reasons: points.map(toSentence) };
}

function buildDateFacts(
  records: SeekerRecords,
  today: CalendarDay,
  [question = '', previousQuestion]: string[],
): DateFacts {
  const { namedDay, ...period } = parseQuestionPeriod(question, today, previousQuestion);
  const people = [records.profile, ...(records.housemates ?? [])];
  const searches = DATE_ACTIVITIES.map((activity) => {
    const [best, ...others] = findDates({ activity, people, ...period });
    const nextBest = others.slice(0, NEXT_BEST_COUNT).map(({ date }) => date);
    return { activity, best: best && toRatedDate(best), nextBest };
  });
  const dateFacts = { ...period, participantCount: people.length, searches };
  if (!namedDay) return dateFacts;

  const facts = getDayFacts(getYearSign(records.profile.birthDate), namedDay);
  const verdicts = DATE_ACTIVITIES.map((activity) => ({
    activity,
    ...toRatedDate(checkDate(namedDay, { activity, people })),
  }));
  return { ...dateFacts, namedDay: { facts, verdicts } };
}

export function buildChatContext(
  records: SeekerRecords,
  today: CalendarDay,
  text: string,
  history: ChatTurn[],
): ChatContext {
  // "Why?" is about the period of the question before it.
  const questions = [...history.filter(({ role }) => role === 'user'), { text }]
    .map((turn) => turn.text)
    .filter((question) => !getFollowUpKind(question))
    .reverse();
  return {
    facts: buildSeekerFacts(records, today),
    dates: buildDateFacts(records, today, questions),
    history,
  };
}
