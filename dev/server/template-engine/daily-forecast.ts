import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import {
  ANIMAL_OPENINGS,
  NEUTRAL_OPENINGS,
  RELATION_OPENINGS,
} from '@fsf/lore/daily/animal-openings';
import { STEM_OPENINGS, TEN_GOD_OPENINGS } from '@fsf/lore/daily/stem-openings';
import { TERM_THEMES } from '@fsf/lore/daily/term-themes';
import { CLASH_THEMES, OFFICER_THEMES, type DailyTheme } from '@fsf/lore/daily/themes';
import { ANIMAL_NAMES, ELEMENT_NAMES } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { getCyclicItem } from '@fsf/metaphysics';

/** The day's animal and the day's officer both recur after twelve days. */
const ROUND_LENGTH = 12;

function listNeutralOpenings({ chart, day, fourPillars }: SeekerFacts): string[] {
  const { stem, branch } = day.almanac.pillar;
  return [
    STEM_OPENINGS[chart.yearElement][stem],
    TEN_GOD_OPENINGS[fourPillars.tenGodOfDay](ELEMENT_NAMES[day.dayElement]),
    NEUTRAL_OPENINGS[branch](ANIMAL_NAMES[chart.zodiac]),
  ];
}

// The indexes include `round`, since dayIndex alone would tie each animal to one sentence.
function writeOpening(facts: SeekerFacts, dayIndex: number, round: number): string {
  const { rule, dayBranch, zodiac } = facts.day.dayRating.reason;
  if (rule === 'neutral') return getCyclicItem(listNeutralOpenings(facts), dayIndex + round);
  const pairOpening = ANIMAL_OPENINGS[zodiac][dayBranch];
  if (pairOpening && round % 2 === 0) return pairOpening;
  const writeSentence = getCyclicItem(RELATION_OPENINGS[rule], dayIndex + Math.floor(round / 2));
  return writeSentence(ANIMAL_NAMES[dayBranch], ANIMAL_NAMES[zodiac]);
}

/**
 * An officer or a clash occurs at most once in a round, so no theme returns within 84 days. The
 * exception, an officer repeated as the solar month turns, is a day that takes its term's theme.
 */
function pickTheme({ day }: SeekerFacts, round: number): DailyTheme {
  const { officer, term, isTermStart } = day.almanac;
  if (day.dayRating.rating === 'caution') return getCyclicItem(CLASH_THEMES, round);
  if (!isTermStart) return getCyclicItem(OFFICER_THEMES[officer], round);
  const [headline, text] = TERM_THEMES[term];
  return [headline, `The calendar turns to the solar term ${SOLAR_TERM_LORE[term].name}. ${text}`];
}

/** An observation about the seeker, the almanac's reason, and one small act. */
export function writeForecast(facts: SeekerFacts, dayIndex: number) {
  const round = Math.floor(dayIndex / ROUND_LENGTH);
  const [headline, text] = pickTheme(facts, round);
  return { headline, forecast: `${writeOpening(facts, dayIndex, round)} ${text}` };
}
