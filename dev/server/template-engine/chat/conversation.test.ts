import { splitSentences } from '@fsf/lore/mentions';
import { expect, test } from 'vitest';
import { askQuestions } from '../../test/ask-questions';

test('"Why?" gives the rule behind the last answer', () => {
  const [, reason] = askQuestions(['Where should my desk go?', 'But why is that?']);

  expect(reason).toContain('For Kua 1, south-east is Sheng Qi');
});

test('"What else?" gives new advice each time, then admits to having no more', () => {
  const replies = askQuestions([
    'Which way should my bed point?',
    ...Array<string>(4).fill('What else?'),
  ]);

  expect(new Set(replies).size).toBe(5);
  expect(replies.at(-1)).toContain('That is all I have');
});

test('a follow-up that names a month keeps the activity', () => {
  const [, reply] = askQuestions(['When should we move?', 'What about June?']);

  expect(reply).toMatch(/best day for moving in is \w+ \d+ June\./);
});

test('a follow-up that names a weekday keeps the activity and the month', () => {
  const [, reply] = askQuestions(['When can we marry in June?', 'A Saturday, please']);

  expect(reply).toMatch(/best Saturday for weddings is Saturday \d+ June\./);
});

test('a follow-up that names a direction keeps the piece of furniture', () => {
  const [, reply] = askQuestions(['Which way should my bed point?', 'What about north?']);

  expect(reply).toContain('North is the gentlest of your good directions. You can happily sleep');
});

test('another person is not given the seeker’s directions, but their own once their year is known', () => {
  const replies = askQuestions(['Which way should my son’s desk face?', 'He was born in 2012']);

  expect(replies).toEqual([
    expect.stringContaining('I hold only your chart'),
    expect.stringMatching(/Kua 6, of the West group.*looking west\./),
  ]);
});

test('a pronoun refers to the subject of the question before it', () => {
  const [, reply] = askQuestions(['Where do I put my selenite?', 'Can I get it wet?']);

  expect(reply).toContain('never soak it');
});

test('an objection gets further advice instead of the same answer', () => {
  const [, reply] = askQuestions(['Which way should my bed point?', 'I can’t move it']);

  expect(reply).toContain('any of your good directions will do');
});

test('small talk does not interrupt a follow-up', () => {
  const replies = askQuestions(['When should we move?', 'Thanks!', 'What about June?']);

  expect(replies.at(-1)).toMatch(/best day for moving in is \w+ \d+ June\./);
});

test('open questions on one subject share no sentence', () => {
  const replies = askQuestions(['Money tips?', 'How do I get rich?', 'I need more cash']);

  const sentences = replies.flatMap(splitSentences);
  expect(new Set(sentences).size).toBe(sentences.length);
});

test('a repeated question of fact gets the fact again, and then something new', () => {
  const [, reply] = askQuestions(['Which way should my bed point?', 'Best sleeping direction?']);

  expect(reply).toMatch(/head pointing east.*any of your good directions will do/);
});

test('"Why?" explains the last point made, not the first', () => {
  const replies = askQuestions(['Money tips?', 'What else?', 'Why?']);

  expect(replies.slice(1)).toEqual([
    expect.stringContaining('star 8'),
    expect.stringContaining('star 8'),
  ]);
});

test.each([
  ['Where should my desk go?', 'How did you work that out?', 'south-east is Sheng Qi'],
  ['How do I attract money?', 'Which crystal for that?', 'For money, custom chooses Citrine'],
  ['Where is the Five Yellow?', 'How do I cure it?', 'solid metal object'],
  ['Which way should my wife sleep? She was born in 1984', 'Are we compatible?', 'Wood Rat'],
])('after "%s", "%s" keeps the subject', (question, followUp, expectedText) => {
  const [, reply] = askQuestions([question, followUp]);

  expect(reply).toContain(expectedText);
});

test('"Why?" after an alternative date explains that date', () => {
  const replies = askQuestions(['Can I travel on the 20th?', 'What else?', 'Why?']);

  expect(replies.slice(1)).toEqual([
    expect.stringContaining('is Sunday 14 February'),
    expect.stringContaining('No traditional rule excludes 14 February'),
  ]);
});
