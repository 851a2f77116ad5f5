import type { QuestionSet } from './chat-expectations';

/**
 * 100 model-written questions that the template engine was not adjusted to. After changing a
 * pattern because of one, move them all to the tuning set and write a new set.
 */
export const HELD_OUT_QUESTIONS: QuestionSet = {
  bed: [
    'New flat, empty bedroom: where would you put the bed?',
    'Which end should the pillows be at?',
    'I never feel rested in the mornings',
    'Is there a lucky way to lie when sleeping?',
    'can my bed be under the window',
    'Help me sleep better',
  ],
  badHeading: [
    'At work I sit looking south-west. Is that hurting me?',
    'The front door opens to the southwest, good or bad?',
  ],
  desk: [
    'What’s the ideal desk position for me?',
    'I have my back to the door while I type, does that matter?',
    'Setting up a WFH corner, advice?',
    'Which wall for my office desk',
    'How would you lay out my study?',
  ],
  door: [
    'What should my entryway look like?',
    'If I buy a house, which way ought it to face?',
    'front door direction for kua 1',
    'Is there a best side for the main door?',
  ],
  bestDirection: [
    'Which way is lucky for me?',
    'Remind me of my Kua',
    'what are my four good directions',
    'What’s my power direction?',
  ],
  poorDirections: [
    'Which ways are bad for me to face?',
    'Tell me the directions that don’t suit me',
  ],
  kitchen: [
    'Where does the stove belong?',
    'We have an island with the sink in it, OK?',
    'kitchen feng shui basics please',
  ],
  bathroom: [
    'There’s a WC right by the entrance',
    'How do I stop energy leaking out of the shower room?',
    'Should the bathroom door stay closed?',
  ],
  livingRoom: [
    'How can I make the front room more welcoming?',
    'Is it bad for the settee to back onto a window?',
    'tips for my living area',
  ],
  colorToWear: [
    'What colours are lucky for me?',
    'Red or blue jumper today?',
    'I have a presentation, how should I dress?',
    'Today’s aura?',
    'what color do i wear for luck',
  ],
  colorForHome: [
    'Best paint for our lounge?',
    'Which colour bedding should I get?',
    'What colour scheme would suit my place?',
  ],
  money: [
    'How do I stop money slipping through my fingers?',
    'Where’s the abundance area?',
    'Any feng shui for paying the bills?',
    'I’d like to earn more this year',
    'Is my wealth luck good?',
    'Things are financially rough at the moment',
  ],
  love: [
    'When will I meet my soulmate?',
    'Dating apps aren’t working for me',
    'How do we get the spark back?',
    'Where is the relationship corner?',
    'I miss my ex',
    'I’m tired of being alone',
  ],
  work: [
    'How do I land a better job?',
    'Can feng shui help my business grow?',
    'My colleagues take credit for my ideas',
    'I want a pay rise',
    'career advice?',
    'Thinking of handing in my notice',
  ],
  movingDate: [
    'Which date is best for our house move?',
    'We’re moving, can you give us some good days?',
    'when to move into new condo',
    'Our tenancy is ending, when is it lucky to change address?',
  ],
  weddingDate: [
    'Help us choose our wedding day',
    'What would be an auspicious date for marriage?',
    'We got engaged! When should the wedding be?',
  ],
  openingDate: [
    'Grand opening date for my restaurant?',
    'When’s a good time to start my own company?',
  ],
  signingDate: ['Which day is safest for signing papers?', 'When should we exchange contracts?'],
  travelDate: ['Good days for a long journey?', 'When should I book my holiday for?'],
  renovationDate: ['Best time to remodel the kitchen?'],
  today: [
    'How does today look?',
    'What kind of day is it for a Tiger?',
    'Is luck on my side today?',
    'What’s today good for?',
    'daily guidance please',
  ],
  crystals: [
    'Are there crystals for my sign?',
    'Which gem brings me luck?',
    'I’m starting a stone collection, what first?',
    'best crystal to keep on my desk',
  ],
  citrine: ['How do I clean citrine?', 'Tell me about citrine'],
  ownCard: [
    'What’s the message of my daily card?',
    'Is the card I got a good one?',
    'Help me understand my hexagram',
  ],
  card11: ['What is the 11th hexagram about?', 'My friend drew card 11, what does it say?'],
  elements: [
    'What’s my weakest element?',
    'How are my five elements?',
    'which element dominates my chart',
  ],
  sign: ['What year of the zodiac was I born in?', 'Who is my best match?'],
  luckiestSector: [
    'What’s the most auspicious spot in my flat?',
    'Which room has the best flying star for me?',
  ],
  sectorOfConcern: [
    'Which side of the house should I leave undisturbed?',
    'Where are the bad stars this year?',
  ],
  qi: ['Define chi for me'],
  taiSui: ['Am I offending Tai Sui?'],
  bagua: ['How does the bagua work?'],
};
