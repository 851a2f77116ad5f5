export const MASTER_LABEL = 'An AI guide, for reflection and entertainment.';

export const MASTER_GREETING =
  'Sit a while. I have your chart and today’s almanac in front of me. Ask about a room, a direction or a day, and I will give you one thing to try.';

export const AI_REMINDER =
  'The master is an AI, not a person. Its replies are not medical, legal or financial advice.';

export const SUGGESTED_QUESTIONS = [
  'Which way should my bed point?',
  'Where should my desk go?',
  'What colour suits me today?',
  'When is a good day to move?',
];

export const FOLLOW_UP_QUESTION = 'What else?';
