import { BOUNDARY_TOPICS, SMALL_TALK_TOPICS } from './boundary-topics';
import { CHART_TOPICS, COMPATIBILITY_TOPICS } from './chart-topics';
import { DATE_TOPICS } from './date-topics';
import { DAY_TOPICS, TIMING_TOPICS } from './day-topics';
import { DOOR_TOPIC, FURNITURE_TOPICS } from './furniture-topics';
import { BARE_TERM_TOPIC, GLOSSARY_TOPICS } from './glossary-topics';
import { FIRST_STEPS_TOPIC, LAYOUT_TOPICS } from './layout-topics';
import { LIFE_CHART_TOPICS } from './life-chart-topics';
import { LIFE_TOPICS } from './life-topics';
import { NEW_YEAR_TOPICS } from './new-year-topics';
import { OBJECT_TOPICS } from './object-topics';
import { ORACLE_TOPICS } from './oracle-topics';
import { OTHER_PERSON_TOPICS } from './other-person-topics';
import { ROOM_TOPICS } from './room-topics';
import {
  BUILDING_SITE_TOPIC,
  CHANGE_TOPIC,
  LUCKIEST_SECTOR_TOPIC,
  NAMED_STAR_TOPIC,
  STAR_TOPICS,
} from './star-topics';
import type { Topic } from './topic';

/** Narrow topics come first: "What colour for my bedroom?" is about color, not about the room. */
const TOPICS: Topic[] = [
  ...BOUNDARY_TOPICS,
  ...OTHER_PERSON_TOPICS,
  ...NEW_YEAR_TOPICS,
  ...GLOSSARY_TOPICS,
  ...ORACLE_TOPICS,
  CHANGE_TOPIC,
  NAMED_STAR_TOPIC,
  BUILDING_SITE_TOPIC,
  ...LAYOUT_TOPICS,
  ...DATE_TOPICS,
  ...TIMING_TOPICS,
  ...OBJECT_TOPICS,
  ...FURNITURE_TOPICS,
  ...ROOM_TOPICS,
  DOOR_TOPIC,
  ...COMPATIBILITY_TOPICS,
  ...LIFE_CHART_TOPICS,
  ...LIFE_TOPICS,
  FIRST_STEPS_TOPIC,
  ...CHART_TOPICS,
  ...STAR_TOPICS,
  ...DAY_TOPICS,
  BARE_TERM_TOPIC,
  LUCKIEST_SECTOR_TOPIC,
  ...SMALL_TALK_TOPICS,
];

/** `question` must be normalized. */
export function findTopics(question: string): Topic[] {
  return TOPICS.filter(({ patterns }) => patterns.every((pattern) => pattern.test(question)));
}
