import type { DateFacts } from '@fsf/contract/chat';
import type { Section } from '@fsf/contract/sections';
import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { formatAvoids, formatSuits, OFFICER_LORE } from '@fsf/lore/almanac';
import { LIFE_AREA_LORE } from '@fsf/lore/bagua';
import { CRYSTALS } from '@fsf/lore/crystals';
import { formatFullDay, formatLunarDate } from '@fsf/lore/dates';
import { describeDayRating, formatGoodHours } from '@fsf/lore/day-reasons';
import { MANSION_LORE } from '@fsf/lore/directions';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { GLOSSARY } from '@fsf/lore/glossary';
import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { formatTrigrams, getHexagram } from '@fsf/lore/hexagrams';
import { formatPillar } from '@fsf/lore/names';
import { composePalmSections } from '@fsf/lore/palm-reading';
import { composeRoomSections } from '@fsf/lore/room-reading';
import { SOLAR_TERM_LORE } from '@fsf/lore/solar-terms';
import type { SpreadTheme } from '@fsf/lore/spread-positions';
import { getSpread } from '@fsf/lore/spreads';
import { describeSectorStar } from '@fsf/lore/star-reasons';
import {
  getItemAt,
  mapSectors,
  rateStar,
  SECTOR_ELEMENTS,
  SECTOR_LIFE_AREAS,
  type DayFacts,
  type DerivedChart,
} from '@fsf/metaphysics';
import type { EngineInputs, EngineKind } from '@fsf/server/services';

function describeCard(cardNumber: number, theme: SpreadTheme) {
  const hexagram = getHexagram(cardNumber);
  const text = getHexagramText(cardNumber);
  return {
    number: cardNumber,
    name: hexagram.name,
    trigrams: formatTrigrams(hexagram),
    counsel: hexagram.counsel,
    notes: [text.image, text[theme], text.action],
  };
}

function describeDay({ date, almanac, dayRating, aura, goodHours }: DayFacts) {
  const officer = OFFICER_LORE[almanac.officer];
  return {
    date: formatFullDay(date),
    pillar: formatPillar(almanac.pillar),
    lunarDate: formatLunarDate(almanac.lunar),
    solarTerm: SOLAR_TERM_LORE[almanac.term].name,
    ratingForSeeker: { rating: dayRating.rating, note: describeDayRating(dayRating).text },
    officer: { name: officer.name, note: officer.meaning },
    suits: formatSuits(almanac),
    avoids: formatAvoids(almanac),
    auraColor: aura.color,
    goodHours: formatGoodHours(goodHours),
  };
}

function describeSeeker(facts: SeekerFacts) {
  const { day, directions, elementBalance, cardNumber, ownedCrystalIds, year, ...rest } = facts;
  const { stars, ...yearFacts } = year;
  return {
    ...rest,
    today: describeDay(day),
    todaysCard: cardNumber && describeCard(cardNumber, 'general'),
    elementBalance: { ...elementBalance, note: ELEMENT_LORE[elementBalance.weakest].strengthening },
    directions: directions.map(({ direction, rating, mansion }) => {
      const { name, rank, advice } = MANSION_LORE[mansion];
      return { direction, rating, name, rank, note: advice };
    }),
    year: {
      ...yearFacts,
      sectors: mapSectors((sector) => ({
        element: SECTOR_ELEMENTS[sector],
        lifeArea: LIFE_AREA_LORE[SECTOR_LIFE_AREAS[sector]].name,
        star: stars[sector],
        starRating: rateStar(stars[sector]),
        note: describeSectorStar(facts.chart.kua, sector, stars[sector]),
      })),
    },
    crystals: CRYSTALS.map(({ id, name, element, zodiacs, use }) => ({
      name,
      element,
      use,
      isOwned: ownedCrystalIds.includes(id),
      matchesZodiac: zodiacs.includes(facts.chart.zodiac),
    })).filter(({ isOwned, matchesZodiac }) => isOwned || matchesZodiac),
  };
}

function indexNotes(sections: Section[]): Record<string, string> {
  return Object.fromEntries(sections.map(({ key, text }) => [key, text]));
}

const READING_GROUNDERS: {
  [Kind in EngineKind]: (chart: DerivedChart, inputs: EngineInputs[Kind]) => object;
} = {
  daily: (_chart, { facts }) => ({ ...describeSeeker(facts), nextYear: undefined }),
  chat_summary: (chart) => ({ chart }),

  spread(chart, { date, spreadId, cardNumbers }) {
    const { title, topic, positions } = getSpread(spreadId);
    const cards = positions.map(({ key, subject, theme }, index) => ({
      section: key,
      speaksOf: subject,
      card: describeCard(getItemAt(cardNumbers, index), theme),
    }));
    return { date, chart, spread: { title, topic }, cards };
  },

  palm(chart, { date, facts }) {
    const { overlay, correctionCount, ...measurements } = facts;
    return { date, chart, measurements, notes: indexNotes(composePalmSections(chart, facts)) };
  },

  room(chart, { date, facts }) {
    const { contents, correctionCount, ...room } = facts;
    const furnishings = contents.items.map(({ furnishing }) => furnishing);
    const measurements = { furnishings, palette: contents.palette, clutter: contents.clutter };
    return {
      date,
      chart,
      room,
      measurements,
      notes: indexNotes(composeRoomSections(chart, facts)),
    };
  },
};

/** The calculated facts with the lore that matches them. It holds no text that a seeker typed. */
export function groundReading<Kind extends EngineKind>(
  kind: Kind,
  chart: DerivedChart,
  inputs: EngineInputs[Kind],
): object {
  return { ...READING_GROUNDERS[kind](chart, inputs), sections: inputs.sections };
}

/** `message` only selects glossary entries. */
export function groundChat(message: string, facts: SeekerFacts, dates: DateFacts): object {
  const { namedDay } = dates;
  return {
    ...describeSeeker(facts),
    dates: { ...dates, namedDay: namedDay && { ...namedDay, facts: describeDay(namedDay.facts) } },
    glossary: Object.values(GLOSSARY).filter(({ title }) =>
      message.toLowerCase().includes(title.toLowerCase()),
    ),
  };
}
