import { CALENDAR_ENTRIES } from './glossary-entries/calendar';
import { CHART_ENTRIES } from './glossary-entries/chart';
import { DIRECTION_ENTRIES } from './glossary-entries/directions';
import { HOME_ENTRIES } from './glossary-entries/home';
import { READING_ENTRIES } from './glossary-entries/readings';

const ENTRIES = {
  ...CHART_ENTRIES,
  ...CALENDAR_ENTRIES,
  ...DIRECTION_ENTRIES,
  ...HOME_ENTRIES,
  ...READING_ENTRIES,
};

export type GlossaryTerm = keyof typeof ENTRIES;

type GlossaryEntry = { title: string; characters?: string; text: string };

export const GLOSSARY: Record<GlossaryTerm, GlossaryEntry> = ENTRIES;

export const GLOSSARY_TERMS = Object.keys(GLOSSARY) as GlossaryTerm[];
