import type { ParsedQuestion } from '../question/parse-question';
import { PRONOUN_PATTERN } from '../question/patterns';
import type { Topic } from '../topic';
import { ACTIVITY_DATE_TOPICS } from './activity-dates';
import { CARD_TOPICS, NAMED_CARD_TOPIC } from './cards';
import { CHART_TOPICS } from './chart';
import { COLOR_TOPICS } from './colors';
import { COMING_DAYS_TOPICS, OFFICER_TOPICS } from './coming-days';
import { COMPATIBILITY_TOPICS } from './compatibility';
import { CRYSTAL_TOPIC } from './crystals';
import { DAY_DETAIL_TOPICS, DAY_TOPIC } from './day';
import { DISTRESS_TOPICS, MOOD_TOPICS } from './feelings';
import { DOOR_TOPIC, FURNITURE_TOPICS } from './furniture';
import { BARE_TERM_TOPIC, GLOSSARY_TOPICS } from './glossary';
import { FIRST_STEPS_TOPIC, LAYOUT_TOPICS } from './layout';
import { LIFE_TOPICS } from './life';
import { NUMBER_TOPIC } from './numbers';
import { CLUTTER_TOPIC, OBJECT_TOPICS } from './objects';
import { OTHER_PERSON_TOPICS } from './other-people';
import { REFUSAL_TOPICS } from './refusals';
import { ROOM_CHOICE_TOPICS, ROOM_TOPICS } from './rooms';
import { SMALL_TALK_TOPICS } from './small-talk';
import { LUCKIEST_SECTOR_TOPIC, SECTOR_TOPICS, STAR_TOPICS } from './stars';
import { NEW_YEAR_TOPICS, YEAR_TOPIC } from './year';

/** Broad subjects, whose words also occur in narrower questions. */
const BROAD_TOPICS: Topic[] = [
  ...MOOD_TOPICS,
  FIRST_STEPS_TOPIC,
  ...CHART_TOPICS,
  ...SECTOR_TOPICS,
  ...COMING_DAYS_TOPICS,
  DAY_TOPIC,
  YEAR_TOPIC,
  BARE_TERM_TOPIC,
  LUCKIEST_SECTOR_TOPIC,
  ...SMALL_TALK_TOPICS,
];

/** Not to be answered from the seeker's own chart, whichever part of the message matches. */
const GUARD_TOPICS: Topic[] = [...REFUSAL_TOPICS, ...OTHER_PERSON_TOPICS, ...COMPATIBILITY_TOPICS];

/** The first match answers: "What colour for my bedroom?" is about color, not about the room. */
const TOPICS: Topic[] = [
  ...GUARD_TOPICS,
  // Terms of art.
  ...NEW_YEAR_TOPICS,
  NAMED_CARD_TOPIC,
  ...GLOSSARY_TOPICS,
  ...CARD_TOPICS,
  CRYSTAL_TOPIC,
  ...STAR_TOPICS,
  ...OFFICER_TOPICS,
  // Particular situations and things.
  ...DISTRESS_TOPICS,
  ...LAYOUT_TOPICS,
  ...ACTIVITY_DATE_TOPICS,
  NUMBER_TOPIC,
  ...DAY_DETAIL_TOPICS,
  ...OBJECT_TOPICS,
  ...COLOR_TOPICS,
  CLUTTER_TOPIC,
  ...ROOM_CHOICE_TOPICS,
  ...FURNITURE_TOPICS,
  ...ROOM_TOPICS,
  DOOR_TOPIC,
  ...LIFE_TOPICS,
  ...BROAD_TOPICS,
];

/** A request on one of these usually takes its subject from the back-story: "Is the hall good?" */
const DEPENDENT_TOPICS = new Set([...ROOM_TOPICS, ...BROAD_TOPICS]);
const OVERRIDING_TOPICS = new Set([...GUARD_TOPICS, ...DISTRESS_TOPICS]);

function findMatchingTopic(text: string): Topic | undefined {
  return TOPICS.find(
    ({ patterns, exclusion }) =>
      patterns.every((pattern) => pattern.test(text)) && !exclusion?.test(text),
  );
}

/** A request with a subject of its own outranks another subject in the back-story. */
export function findTopic({ question, request }: ParsedQuestion): Topic | undefined {
  const topic = findMatchingTopic(question);
  if (topic && (OVERRIDING_TOPICS.has(topic) || PRONOUN_PATTERN.test(request))) return topic;
  const requestTopic = findMatchingTopic(request);
  if (!topic || !requestTopic) return topic ?? requestTopic;
  return DEPENDENT_TOPICS.has(requestTopic) || requestTopic.subject === topic.subject
    ? topic
    : requestTopic;
}
