import type { Topic } from '../topic';
import { ACTIVITY_DATE_TOPICS } from './activity-dates';
import { CARD_TOPICS } from './cards';
import { CHART_TOPICS } from './chart';
import { COLOR_TOPICS } from './colors';
import { COMING_DAYS_TOPICS } from './coming-days';
import { COMPATIBILITY_TOPICS } from './compatibility';
import { CRYSTAL_TOPIC } from './crystals';
import { DAY_DETAIL_TOPICS, DAY_TOPIC } from './day';
import { DISTRESS_TOPICS, MOOD_TOPICS } from './feelings';
import { DOOR_TOPIC, FURNITURE_TOPICS } from './furniture';
import { BARE_TERM_TOPICS, GLOSSARY_TOPICS } from './glossary';
import { FIRST_STEPS_TOPIC, LAYOUT_TOPICS } from './layout';
import { LIFE_TOPICS } from './life';
import { CLUTTER_TOPIC, OBJECT_TOPICS } from './objects';
import { OTHER_PERSON_TOPICS } from './other-people';
import { REFUSAL_TOPICS } from './refusals';
import { ROOM_TOPICS } from './rooms';
import { SMALL_TALK_TOPICS } from './small-talk';
import { LUCKIEST_SECTOR_TOPIC, SECTOR_TOPICS, STAR_TOPICS } from './stars';
import { NEW_YEAR_TOPICS, YEAR_TOPIC } from './year';

/** The first match answers: "What colour for my bedroom?" is about color, not about the room. */
const TOPICS: Topic[] = [
  // Not to be answered from the seeker's own chart.
  ...REFUSAL_TOPICS,
  ...OTHER_PERSON_TOPICS,
  ...COMPATIBILITY_TOPICS,
  // Terms of art.
  ...NEW_YEAR_TOPICS,
  ...GLOSSARY_TOPICS,
  ...CARD_TOPICS,
  CRYSTAL_TOPIC,
  ...STAR_TOPICS,
  // Particular situations and things.
  ...DISTRESS_TOPICS,
  ...LAYOUT_TOPICS,
  ...ACTIVITY_DATE_TOPICS,
  ...DAY_DETAIL_TOPICS,
  ...OBJECT_TOPICS,
  ...COLOR_TOPICS,
  CLUTTER_TOPIC,
  ...FURNITURE_TOPICS,
  ...ROOM_TOPICS,
  DOOR_TOPIC,
  // Broad subjects, whose words also occur in narrower questions.
  ...LIFE_TOPICS,
  ...MOOD_TOPICS,
  FIRST_STEPS_TOPIC,
  ...CHART_TOPICS,
  ...SECTOR_TOPICS,
  ...COMING_DAYS_TOPICS,
  DAY_TOPIC,
  YEAR_TOPIC,
  ...BARE_TERM_TOPICS,
  LUCKIEST_SECTOR_TOPIC,
  ...SMALL_TALK_TOPICS,
];

export function findTopic(question: string): Topic | undefined {
  return TOPICS.find(
    ({ patterns, exclusion }) =>
      patterns.every((pattern) => pattern.test(question)) && !exclusion?.test(question),
  );
}
