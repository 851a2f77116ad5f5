import { TEXT_LIMITS } from '@fsf/contract/limits';
import { addDays, getCyclicItem } from '@fsf/metaphysics';
import { buildSeekerFacts } from '@fsf/server/readings/seeker-facts';
import { expect, test } from 'vitest';
import { checkText } from '../../../../scripts/model-vetting/text-checks';
import { askQuestions } from '../../test/ask-questions';
import { listQuestions } from '../../test/chat-expectations';
import { HELD_OUT_QUESTIONS } from '../../test/held-out-questions';
import {
  createSamplePlan,
  createSampleSeekers,
  FIRE_TIGER,
  SAMPLE_DATE,
} from '../../test/sample-seekers';
import { TUNING_QUESTIONS } from '../../test/tuning-questions';

function listMisses(questions: ReturnType<typeof listQuestions>) {
  return questions.filter(
    ({ question, expected }) => !expected.test(askQuestions([question]).join()),
  );
}

test('at least 85 of 100 held-out questions get the expected fact', () => {
  const questions = listQuestions(HELD_OUT_QUESTIONS);

  expect(questions).toHaveLength(100);
  expect(listMisses(questions).length).toBeLessThanOrEqual(15);
});

test('every tuning question gets the expected fact', () => {
  expect(listMisses(listQuestions(TUNING_QUESTIONS))).toEqual([]);
});

test('for any seeker, no reply or follow-up is false, banned or too long', () => {
  const seekers = createSampleSeekers(200);
  const questions = [...listQuestions(HELD_OUT_QUESTIONS), ...listQuestions(TUNING_QUESTIONS)];

  const faultyReplies = questions.flatMap(({ question }, index) => {
    const seeker = getCyclicItem(seekers, index);
    const date = addDays(SAMPLE_DATE, index * 3);
    const facts = buildSeekerFacts(seeker, date);
    return askQuestions([question, 'Why?', 'What else?', 'What else?'], seeker, date).filter(
      (reply) => checkText(reply, facts).length > 0 || reply.length > TEXT_LIMITS.chatMessage,
    );
  });

  expect(faultyReplies).toEqual([]);
});

test('a date that clashes with a housemate is advised against', () => {
  // 14 May 2027 is a Snake day, and 1983 is a Pig year.
  const seeker = { ...FIRE_TIGER, housemates: [{ birthDate: '1983-05-05' }] };

  const [reply] = askQuestions(['Is 14 May good for moving?'], seeker);

  expect(reply).toContain('is best avoided. This Snake day stands opposite a housemate’s Pig year');
});

test('an answer uses the rooms of the floor plan', () => {
  const [reply] = askQuestions(['Where is my wealth corner?'], {
    ...FIRE_TIGER,
    floorPlan: createSamplePlan(0),
  });

  expect(reply).toContain('the south-east, in your living room');
});

test('a card that has not been turned is not revealed', () => {
  const [reply] = askQuestions(['What is my card?'], { profile: FIRE_TIGER.profile });

  expect(reply).toContain('still face down');
});

test.each([
  ['wich way shud my dsek face', 'Which way should my desk face?'],
  ['when to hold the weding', 'When to hold the wedding?'],
  ['carreer luck', 'Career luck'],
  ['is tmrw lucky', 'Is tomorrow lucky?'],
])('%j is answered like %j', (misspelled, correct) => {
  expect(askQuestions([misspelled])).toEqual(askQuestions([correct]));
});

test('a real word is not corrected to a keyword', () => {
  const [reply] = askQuestions(['Is Friday good for lunch?']);

  expect(reply).toMatch(/^Friday 8 January is a Fire Pig day/);
});

test('an idiom is not read word by word', () => {
  expect(askQuestions(['I am always in the red']).join()).toContain('The wealth area');
});

test.each([
  'which way for my bed and desk',
  'where does the bed go and which way should my desk face',
])('%j gets both answers', (question) => {
  expect(askQuestions([question]).join()).toMatch(/head pointing east.*\n\n.*face south-east/);
});

test('"Why?" after two questions gives both reasons', () => {
  const [, reason] = askQuestions(['Which way for my bed and desk?', 'Why?']);

  expect(reason).toMatch(/Tian Yi.*\n\n.*Sheng Qi/);
});

test.each([
  ['How can I attract money?', 'the element of wealth is Metal'],
  ['How can I find love?', 'fresh flowers due east'],
  ['How can I help my marriage?', 'face south, your direction of lasting bonds'],
  ['How can I get promoted?', 'the chair that faces south-east'],
])('%j is answered from its own rule', (question, expected) => {
  expect(askQuestions([question]).join()).toContain(expected);
});

test('a question about days to avoid is not given the best day', () => {
  expect(askQuestions(['When shouldn’t I travel?']).join()).toContain(
    'Go gently on Sunday 17 January',
  );
});

test.each([
  'Who won the World Cup?',
  'How do I fix my laptop?',
  'Will it rain tomorrow?',
  '🙂',
  '我的床',
])('%j is admitted to be unanswerable', (question) => {
  expect(askQuestions([question]).join()).toContain('I can’t answer that');
});

test('each unanswerable question gets a different tip from the seeker’s facts', () => {
  expect(askQuestions(['Who won the World Cup?', 'What is the capital of France?'])).toEqual([
    expect.stringContaining('Your aura today is green'),
    expect.stringContaining('your luckiest sector is the south-east'),
  ]);
});
