import type { Element, ElementRelation, PalmLine } from '@fsf/metaphysics';

/** `observation` completes "The heart line …". `epithet` and `act` go into the reading's frame. */
export const COURSE_MEANINGS = {
  straight: {
    observation: 'runs straight across the palm',
    meaning: 'Such a heart shows affection by deeds more than words, and is slow to change.',
    epithet: 'steady heart',
    act: 'Tell one person, in plain words, what you usually show by doing things for them.',
  },
  curved: {
    observation: 'curves up towards the fingers',
    meaning: 'Such a heart shows its warmth on the face, and is ready to make the first move.',
    epithet: 'open heart',
    act: 'Let someone else go first this week: ask a question, and wait for the whole answer.',
  },
  level: {
    observation: 'keeps a level course',
    meaning: 'Such a mind likes evidence, and trusts a plan once it has been tried.',
    epithet: 'practical mind',
    act: 'Take one walk this week without a destination, and see what comes to mind.',
  },
  sloping: {
    observation: 'slopes towards the heel of the hand',
    meaning: 'Such a mind works in pictures, and often reaches the answer before the reasons.',
    epithet: 'inventive mind',
    act: 'Choose one idea that keeps returning, and write down its first step tonight.',
  },
  close: {
    observation: 'keeps close to the thumb',
    meaning: 'Strength returns in familiar places, among a few well-known people.',
    epithet: 'love of home',
    act: 'Keep one evening this week free, and spend it at home.',
  },
  wide: {
    observation: 'sweeps wide into the palm',
    meaning: 'Strength returns through movement, company and a change of scene.',
    epithet: 'roving spirit',
    act: 'Go somewhere nearby that you have never been, and take a friend.',
  },
  upright: {
    observation: 'rises upright',
    meaning: 'Tradition reads a path chosen for oneself and built up one step at a time.',
    epithet: 'settled purpose',
    act: 'Give the first hour of tomorrow to the work that matters most.',
  },
  leaning: {
    observation: 'rises at a slant',
    meaning: 'Tradition reads a path opened by other people, through meetings and introductions.',
    epithet: 'gift for allies',
    act: 'Write a few lines of thanks to someone who once opened a door.',
  },
};

/** The three main lines read together, keyed by the courses of the heart, head and life lines. */
export const HAND_PORTRAITS: Partial<Record<string, string>> = {
  'straight level close':
    'This is the one who is trusted with the spare key: sparing with words, right about the details, and easily taken for granted.',
  'straight level wide':
    'This is the one who books the tickets and carries the bags, and is surprised to be asked what they are feeling.',
  'straight sloping close':
    'Far more goes on inside than is ever said. The best ideas come at home and alone, and need coaxing out of the drawer.',
  'straight sloping wide':
    'Plans and places change often, and loyalties hardly ever. Those left waiting may need to be told so.',
  'curved level close':
    'This is a natural host, quick to care and sensible about it, who notices everyone’s needs a little before their own.',
  'curved level wide':
    'Friends are made everywhere and few promises are forgotten, which is why the diary is always too full.',
  'curved sloping close':
    'Moods are caught easily, from rooms as much as from people, so a calm home is a need and not a luxury.',
  'curved sloping wide':
    'Beginnings come easily, in love and in work alike. It helps to keep a friend who likes finishing things.',
};

export const LENGTH_NAMES = { short: 'short', medium: 'of middling length', long: 'long' };

export const LENGTH_MEANINGS = {
  heart: {
    short: 'Love is kept for a small circle.',
    medium: 'Giving and receiving come about equally easily.',
    long: 'Much is given, and much is hoped for in return.',
  },
  head: {
    short: 'Decisions come quickly, and are seldom reopened.',
    medium: 'A question is weighed, then let go.',
    long: 'A question is turned over until every side has been seen.',
  },
  life: {
    short: 'Length speaks of pace, never of years: effort comes in bursts, with rests between.',
    medium: 'Length speaks of pace, never of years: work and rest keep an even rhythm.',
    long: 'Length speaks of pace, never of years: there is patience here for slow undertakings.',
  },
  fate: {
    short: 'Purpose gathers around one chapter at a time.',
    medium: 'A main thread holds, with room to change course.',
    long: 'One thread runs through many kinds of work.',
  },
};

export const UNCLEAR_LINE_NOTES: Record<PalmLine, string> = {
  heart:
    'That says nothing about the heart: a fine crease often shows only in light from the side.',
  head: 'That says nothing about the mind: a hand held very flat can smooth a crease away.',
  life: 'That says nothing about health or years, and usually comes down to the light.',
  fate: 'Many hands have only a faint one, or none at all, and nothing is read into that.',
};

/** Each is completed by the subject of the palace in which the line ends. */
export const LINE_END_MEANINGS: Record<PalmLine, string> = {
  heart: 'feeling is bound up with',
  head: 'thought keeps turning to',
  life: 'strength is drawn from',
  fate: 'work leads towards',
};

export const HAND_SHAPE_MEANINGS: Record<Element, string> = {
  wood: 'It belongs to the scholar, who keeps growing and wants to know why.',
  fire: 'It belongs to the one who begins things, quick to kindle and quick to share.',
  earth: 'It belongs to the keeper, who finishes what is started and can be leaned on.',
  metal: 'It belongs to the fair judge, who likes order and keeps a promise.',
  water: 'It belongs to the go-between, who finds a way round what cannot be pushed through.',
};

/** Keyed by the relation of the hand's element to the year element. */
export const SHAPE_RELATION_MEANINGS: Record<
  ElementRelation,
  (hand: string, year: string) => string
> = {
  same: (hand) => `Your year is ${hand} too, so the way you work and what you want agree.`,
  generates: (hand, year) => `${hand} feeds your ${year} year: working in this way restores you.`,
  generatedBy: (hand, year) =>
    `Your ${year} year feeds ${hand}: you pour yourself into what you do, so plan your rests.`,
  controls: (hand, year) =>
    `${hand} checks your ${year} year: your habits keep your nature in proportion.`,
  controlledBy: (hand, year) =>
    `Your ${year} year shapes ${hand}: this gift does best when you give it a task.`,
};
