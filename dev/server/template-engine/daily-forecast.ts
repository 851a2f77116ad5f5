import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { ANIMAL_OPENINGS, RELATION_OPENINGS } from '@fsf/lore/daily/animal-openings';
import { NEUTRAL_OPENINGS } from '@fsf/lore/daily/neutral-openings';
import { STEM_OPENINGS, TEN_GOD_OPENINGS } from '@fsf/lore/daily/stem-openings';
import { TERM_THEMES } from '@fsf/lore/daily/term-themes';
import { CLASH_THEMES, OFFICER_THEMES, type DailyTheme } from '@fsf/lore/daily/themes';
import { ANIMAL_NAMES, ELEMENT_NAMES } from '@fsf/lore/names';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import { getCyclicItem, type DayRating } from '@fsf/metaphysics';

/** The day's animal and the day's officer both recur after twelve days. */
const ROUND_LENGTH = 12;
const STEM_COUNT = 10;

/** A stem has six days in sixty. It opens two of them, each in another way. */
function writeStemOpening(facts: SeekerFacts, dayIndex: number): string | undefined {
  const { chart, day, fourPillars } = facts;
  const occurrence = (Math.floor(dayIndex / STEM_COUNT) + (dayIndex % STEM_COUNT)) % 6;
  if (occurrence === 0) return STEM_OPENINGS[chart.yearElement][day.almanac.pillar.stem];
  if (occurrence === 3)
    return TEN_GOD_OPENINGS[fourPillars.tenGodOfDay](ELEMENT_NAMES[day.dayElement]);
  return undefined;
}

function listAnimalOpenings({ rule, dayBranch, zodiac }: DayRating['reason']): string[] {
  const ownAnimal = ANIMAL_NAMES[zodiac];
  if (rule === 'neutral')
    return NEUTRAL_OPENINGS[dayBranch].map((writeSentence) => writeSentence(ownAnimal));
  const openings = RELATION_OPENINGS[rule].map((writeSentence) =>
    writeSentence(ANIMAL_NAMES[dayBranch], ownAnimal),
  );
  const pairOpening = ANIMAL_OPENINGS[zodiac][dayBranch];
  return pairOpening ? [pairOpening, ...openings] : openings;
}

/**
 * Each animal has at least five openings and advances by one a round, so none returns within 60
 * days. Its offset in the round keeps consecutive days from using the same sentence pattern.
 */
function writeOpening(facts: SeekerFacts, dayIndex: number, round: number): string {
  const { reason } = facts.day.dayRating;
  const stemOpening = reason.rule === 'neutral' ? writeStemOpening(facts, dayIndex) : undefined;
  return (
    stemOpening ?? getCyclicItem(listAnimalOpenings(reason), round + (dayIndex % ROUND_LENGTH))
  );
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
