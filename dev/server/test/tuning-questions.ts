import type { QuestionSet } from './chat-expectations';

/** Model-written questions that the template engine's patterns were adjusted to. */
export const TUNING_QUESTIONS: QuestionSet = {
  bed: [
    'Which way should my bed point?',
    'Best sleeping direction?',
    'I keep waking up at 3am, is my bedroom wrong?',
    'where do i put the headboard',
  ],
  badHeading: [
    'Is it OK to sleep with my head to the south-west?',
    'My desk faces southwest. Problem?',
  ],
  desk: [
    'Where should my desk go? I can’t settle to work.',
    'How do I set up my home office?',
    'Which way do I face when working?',
  ],
  door: [
    'Which way should my front door face?',
    'We are flat hunting, what facing should I look for?',
  ],
  bestDirection: [
    'What is my best direction?',
    'What’s my Kua number?',
    'Am I east or west group?',
  ],
  poorDirections: ['Which directions should I avoid?', 'What is my worst direction?'],
  kitchen: ['Any tips for the kitchen?', 'My sink is next to the cooker'],
  bathroom: ['The toilet is opposite the front door, what do I do?'],
  livingRoom: ['How should I arrange the living room?', 'Where does the couch go?'],
  colorToWear: [
    'What colour suits me today?',
    'What should I wear to the interview?',
    'What is my lucky color?',
  ],
  colorForHome: ['What colour should I paint the bedroom?'],
  money: [
    'How do I attract more money?',
    'Where is my wealth corner?',
    'What is the wealth sector?',
  ],
  love: ['Will I find love?', 'How can I improve my marriage?'],
  work: [
    'How can I get promoted?',
    'Should I change jobs this year?',
    'Will my career change this year?',
  ],
  movingDate: ['When should we move?', 'Find me a lucky day for moving house'],
  weddingDate: ['When should we get married?', 'Good wedding dates?'],
  today: [
    'How is my day?',
    'Is today lucky for me?',
    'What should I focus on today?',
    'What should I avoid today?',
  ],
  crystals: ['Which crystal is right for me?', 'What is my birthstone?'],
  citrine: ['What is citrine good for?'],
  ownCard: ['What does my card mean?', 'Explain the hexagram I drew'],
  card11: ['Tell me about hexagram 11', 'What does the Peace card mean?'],
  elements: ['What element am I missing?', 'What is my element?', 'What are the elements I lack?'],
  sign: ['What is my zodiac animal?', 'Who am I compatible with?'],
  luckiestSector: ['Which part of my home is luckiest this year?', 'Where are the good stars?'],
  sectorOfConcern: ['Which corner should I be careful with?', 'Where is the Five Yellow?'],
  qi: ['What is qi?', 'What does chi mean in feng shui?'],
  taiSui: ['Who is Tai Sui?'],
  bagua: ['Explain the bagua'],
};
