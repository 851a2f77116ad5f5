import type { Citation } from '@fsf/contract/chat';
import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatDayAndMonth, formatWeekdayAndDay } from '@fsf/lore/dates';
import { describeDayRating, explainAura } from '@fsf/lore/day-reasons';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import type { ExplanationPoint } from '@fsf/lore/explanation';
import { explainMansion } from '@fsf/lore/kua-reasons';
import { AURA_COLOR_NAMES, ELEMENT_NAMES, formatSector } from '@fsf/lore/names';
import { STAR_LORE } from '@fsf/lore/stars';
import { almanacDay, getAura, rateDay, rateStar } from '@fsf/metaphysics';

/** The label of a fact's chip, and its points in the "Why?" sheet. */
export function describeCitation(citation: Exclude<Citation, { fact: 'room' }>): {
  label: string;
  points: ExplanationPoint[];
} {
  switch (citation.fact) {
    case 'direction': {
      const { kua, direction } = citation;
      return {
        label: `Kua ${kua}, ${formatSector(direction)}`,
        points: [explainMansion(kua, direction)],
      };
    }
    case 'star': {
      const { star, sector, chineseYear } = citation;
      const label = `Star ${star}, ${formatSector(sector)}`;
      const text = `${STAR_LORE[star].meaning} It holds this sector for the year from 4 February ${chineseYear}.`;
      return {
        label,
        points: [{ rating: rateStar(star), title: label, text, term: 'flyingStars' }],
      };
    }
    case 'day': {
      const { date, zodiac } = citation;
      const point = describeDayRating(rateDay(zodiac, date));
      const text = `${point.text} The almanac marks this one ${OFFICER_LORE[almanacDay(date).officer].name}.`;
      return {
        label: formatDayAndMonth(date),
        points: [{ ...point, title: formatWeekdayAndDay(date), text }],
      };
    }
    case 'aura': {
      const aura = getAura(citation.yearElement, citation.date);
      return { label: `${AURA_COLOR_NAMES[aura.color]} aura`, points: explainAura(aura).points };
    }
    case 'weakestElement': {
      const name = ELEMENT_NAMES[citation.element];
      const text = `${name} brings ${ELEMENT_LORE[citation.element].quality}. Your birth year and season supply none.`;
      return {
        label: `Low in ${name}`,
        points: [{ title: `${name} is your weakest element`, text, term: 'fiveElements' }],
      };
    }
  }
}
