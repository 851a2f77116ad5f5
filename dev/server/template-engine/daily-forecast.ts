import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { OFFICER_LORE } from '@fsf/lore/almanac';
import { ANIMAL_OPENINGS, HOUR_OPENINGS, RELATION_OPENINGS } from '@fsf/lore/daily/animal-openings';
import { CLASH_REASONS, OFFICER_REASONS } from '@fsf/lore/daily/officer-reasons';
import { STEM_OPENINGS, TEN_GOD_OPENINGS } from '@fsf/lore/daily/stem-openings';
import { TERM_THEMES } from '@fsf/lore/daily/term-themes';
import { CLASH_THEMES, OFFICER_THEMES, type DailyTheme } from '@fsf/lore/daily/themes';
import { formatDoubleHour } from '@fsf/lore/dates';
import { ANIMAL_NAMES, ELEMENT_NAMES } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { getCyclicItem, modulo, OFFICERS } from '@fsf/metaphysics';

/** The day's animal and the day's officer both recur after twelve days. */
const ROUND_LENGTH = 12;

/** Three kinds of opening against ten stems: a pairing returns only after thirty days. */
function writeNeutralOpening({ chart, day, fourPillars }: SeekerFacts, dayIndex: number): string {
  const { stem, branch } = day.almanac.pillar;
  const goodHour = day.goodHours.find(({ startHour }) => startHour >= 9);
  const variant = modulo(dayIndex, 3);
  if (variant === 0)
    return TEN_GOD_OPENINGS[fourPillars.tenGodOfDay](ELEMENT_NAMES[day.dayElement]);
  if (variant === 1 && goodHour) {
    const writeOpening = getCyclicItem(HOUR_OPENINGS, dayIndex);
    return writeOpening(
      ANIMAL_NAMES[branch],
      ANIMAL_NAMES[chart.zodiac],
      formatDoubleHour(goodHour),
    );
  }
  return STEM_OPENINGS[chart.yearElement][stem];
}

function writeOpening(facts: SeekerFacts, dayIndex: number, round: number): string {
  const { rule, dayBranch, zodiac } = facts.day.dayRating.reason;
  if (rule === 'neutral') return writeNeutralOpening(facts, dayIndex);
  const pairOpening = ANIMAL_OPENINGS[zodiac][dayBranch];
  if (pairOpening && round % 2 === 0) return pairOpening;
  // A relation's days are multiples of four apart, so dayIndex alone would repeat one sentence.
  const writeSentence = getCyclicItem(RELATION_OPENINGS[rule], dayIndex + Math.floor(round / 2));
  return writeSentence(ANIMAL_NAMES[dayBranch], ANIMAL_NAMES[zodiac]);
}

/**
 * An officer or a clash occurs at most once in a round, so no theme returns within 85 days. The
 * exception, an officer repeated as the solar month turns, is a day that takes its term's theme.
 */
function pickTheme({ day }: SeekerFacts, round: number): { reason: string; theme: DailyTheme } {
  const { officer, term, isTermStart } = day.almanac;
  const officerName = OFFICER_LORE[officer].name;
  if (day.dayRating.rating === 'caution') {
    const reason = getCyclicItem(CLASH_REASONS, round)(officerName);
    return { reason, theme: getCyclicItem(CLASH_THEMES, round) };
  }
  if (isTermStart) {
    const reason = `The solar term ${SOLAR_TERM_LORE[term].name} begins today.`;
    return { reason, theme: TERM_THEMES[term] };
  }
  // Offsetting by the officer keeps consecutive days from sharing a sentence pattern.
  const variant = round + OFFICERS.indexOf(officer);
  const reason = getCyclicItem(OFFICER_REASONS[officer], variant)(officerName);
  return { reason, theme: getCyclicItem(OFFICER_THEMES[officer], variant) };
}

/** An observation about the seeker, the almanac's reason, and one small act. */
export function writeForecast(facts: SeekerFacts, dayIndex: number) {
  const round = Math.floor(dayIndex / ROUND_LENGTH);
  const { reason, theme } = pickTheme(facts, round);
  const [headline, action] = theme;
  return { headline, forecast: `${writeOpening(facts, dayIndex, round)} ${reason} ${action}` };
}
