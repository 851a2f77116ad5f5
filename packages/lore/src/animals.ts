import type { Branch } from '@fsf/metaphysics';

type AnimalLore = {
  epithet: string;
  /** Completes "A Rat brings …". */
  gift: string;
  /** Advice to anyone who shares their days with this animal. */
  handling: string;
};

export const ANIMAL_LORE: Record<Branch, AnimalLore> = {
  rat: {
    epithet: 'Quick to notice, good at putting by.',
    gift: 'foresight and a sharp eye',
    handling: 'A Rat relaxes once the plan is known, so share yours early.',
  },
  ox: {
    epithet: 'Slow to promise, sure to deliver.',
    gift: 'steadiness and kept promises',
    handling: 'An Ox digs in when hurried, so ask today and collect the answer tomorrow.',
  },
  tiger: {
    epithet: 'Quick to begin, warm to be near.',
    gift: 'courage and first moves',
    handling: 'A Tiger needs something to lead, so hand over one thing whole.',
  },
  rabbit: {
    epithet: 'Soft of step, hard to fool.',
    gift: 'tact and a peaceful home',
    handling: 'A Rabbit goes quiet rather than quarrel, so ask twice, and gently.',
  },
  dragon: {
    epithet: 'Large in hope, generous in fair weather and foul.',
    gift: 'vision and generosity',
    handling: 'A Dragon thinks aloud and large, so hear the whole idea before you trim it.',
  },
  snake: {
    epithet: 'Still on the surface, three moves ahead.',
    gift: 'insight and composure',
    handling: 'A Snake decides in private, so leave room for an evening alone.',
  },
  horse: {
    epithet: 'Happiest in motion, honest to a fault.',
    gift: 'momentum and candour',
    handling: 'A Horse talks best on the move, so take hard subjects for a walk.',
  },
  goat: {
    epithet: 'Gentle in manner, stubborn about kindness.',
    gift: 'kindness and an eye for beauty',
    handling: 'A Goat remembers the tone longer than the words, so begin with what you liked.',
  },
  monkey: {
    epithet: 'Never short of another way.',
    gift: 'invention and play',
    handling: 'A Monkey tires of instructions, so bring the puzzle and leave the method open.',
  },
  rooster: {
    epithet: 'Up early, with every detail counted.',
    gift: 'order and plain speaking',
    handling: 'A Rooster shows care by correcting, so be on time and hear the care in it.',
  },
  dog: {
    epithet: 'Fair-minded, and there when it matters.',
    gift: 'loyalty and a sense of fairness',
    handling: 'A Dog worries in silence, so say where you stand before being asked.',
  },
  pig: {
    epithet: 'Open of hand, easy to come home to.',
    gift: 'warmth and a full table',
    handling: 'A Pig gives without counting, so notice it, and take your turn.',
  },
};
