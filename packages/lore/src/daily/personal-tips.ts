import type { Element, Mansion } from '@fsf/metaphysics';

interface DirectionTip {
  mansion: Mansion;
  writeTip: (direction: string, kua: number) => string;
}

// prettier-ignore
export const DIRECTION_TIPS: readonly DirectionTip[] = [
  { mansion: 'shengQi', writeTip: (direction, kua) => `Turn your chair to face ${direction} for the hardest hour of work. For Kua ${kua}, that is the best direction of the eight.` },
  { mansion: 'tianYi', writeTip: (direction, kua) => `Take the seat that faces ${direction} at breakfast. It is the restoring direction for Kua ${kua}.` },
  { mansion: 'yanNian', writeTip: (direction, kua) => `Face ${direction} when you ring someone you love. For Kua ${kua}, it is the direction of lasting bonds.` },
  { mansion: 'fuWei', writeTip: (direction, kua) => `Sit facing ${direction} for five minutes with nothing in your hands. That is where Kua ${kua} finds calm.` },
  { mansion: 'shengQi', writeTip: (direction, kua) => `Look ${direction} from your usual seat, and tidy the first thing you see. Kua ${kua} draws its vitality from that side.` },
  { mansion: 'tianYi', writeTip: (direction, kua) => `If you lie down for a rest, point your head ${direction}. Tradition calls it the Heavenly Doctor for Kua ${kua}.` },
  { mansion: 'yanNian', writeTip: (direction, kua) => `Stand a photograph of your favourite people on the ${direction} side of a room. For Kua ${kua}, that side keeps people close.` },
  { mansion: 'fuWei', writeTip: (direction, kua) => `Read facing ${direction} tonight. It is the steadiest direction for Kua ${kua}, and good for taking things in.` },
  { mansion: 'shengQi', writeTip: (direction, kua) => `Have your first drink of the day looking ${direction}. It is the liveliest direction for Kua ${kua}.` },
  { mansion: 'tianYi', writeTip: (direction, kua) => `Stretch for two minutes facing ${direction}, the direction that Kua ${kua} turns to when tired.` },
  { mansion: 'yanNian', writeTip: (direction, kua) => `At a shared table, choose the chair that faces ${direction}. For Kua ${kua}, it makes for easy company.` },
  { mansion: 'fuWei', writeTip: (direction, kua) => `Write tomorrow’s list facing ${direction}. It is home ground for Kua ${kua}, where things look their true size.` },
];

/** Six tips for each element, for a seeker whose weakest element it is. */
export const ELEMENT_TIPS: Record<Element, readonly string[]> = {
  wood: [
    'Put something green and growing where you see it on waking. Wood is your weakest element.',
    'Stand a spring onion root in a glass on the sill, and watch it shoot. Your chart is short of Wood.',
    'Swap one plastic thing you handle daily for a wooden one. Wood is your weakest element.',
    'Move your chair until you can see a tree from it. Your chart is short of Wood, and a view counts.',
    'Stand a toppled pile of books upright. Tall shapes are Wood, your weakest element.',
    'Keep a bunch of mint or parsley in a jug where you cook. Your chart is short of Wood.',
  ],
  fire: [
    'Eat supper by candlelight, and blow it out when you leave the table. Fire is your weakest element.',
    'Open every curtain as soon as you are up. Your chart is short of Fire, and daylight is the free kind.',
    'Move something red to where you sit most. Fire is your weakest element.',
    'Replace the dead or coldest bulb in your home with a warm one. Your chart is short of Fire.',
    'Cook on the ring of the stove that you never use. The stove is the home’s Fire, your weakest element.',
    'Leave a wool blanket over your usual chair. Wool counts as warmth, and your chart is short of Fire.',
  ],
  earth: [
    'Drink from your heaviest pottery mug today. Earth is your weakest element.',
    'Put a clay bowl by the door for whatever is in your pockets. Your chart is short of Earth.',
    'Bring a pebble home and keep it where you work. Earth is your weakest element.',
    'Sit on the floor for a few minutes, and see the room from there. Your chart is short of Earth.',
    'Square up the rug and the table. Low, level shapes are Earth, your weakest element.',
    'Move something ochre or sand-coloured to your bedside. Your chart is short of Earth.',
  ],
  metal: [
    'Leave one surface completely bare. Clear space belongs to Metal, your weakest element.',
    'Polish the kettle or the taps until they shine. Your chart is short of Metal.',
    'Put white sheets or a white towel out today. Metal is your weakest element.',
    'Gather stray small things on a round tray. Your chart is short of Metal, whose shape is the circle.',
    'Sharpen the kitchen knife you use most, then put it away. Metal is your weakest element.',
    'Tap a bell or a steel bowl, and listen until the note ends. Your chart is short of Metal.',
  ],
  water: [
    'Keep a glass jug of water where you work. Water is your weakest element.',
    'Clean the mirror you use most. Glass stands in for a pool, and your chart is short of Water.',
    'Move something navy or black to where you sit. Water is your weakest element.',
    'Play the sound of rain while you tidy. Your chart is short of Water.',
    'Let a scarf or throw fall in loose folds. Wavy shapes are Water, your weakest element.',
    'Float a flower or a leaf in a bowl. Your chart is short of Water.',
  ],
};
