import type { Branch, BranchRelation } from '@fsf/metaphysics';

/** Keyed by the seeker's animal, then by each day animal that has a relation with it. */
// prettier-ignore
export const ANIMAL_OPENINGS: Record<Branch, Partial<Record<Branch, string>>> = {
  rat: {
    rat: 'A Rat day doubles your Rat year: twice the ideas, and twice the fidgeting.',
    ox: 'The Ox day is your Rat year’s secret friend, lending patience to a quick mind.',
    dragon: 'A Dragon day gives your Rat year’s careful schemes a bigger stage.',
    monkey: 'A Monkey day keeps pace with your Rat year, so you need explain nothing twice.',
    horse: 'A Horse day clashes with your Rat year: it gallops while you are still counting.',
  },
  ox: {
    ox: 'An Ox day doubles your Ox year: great stamina, and no wish to change course.',
    rat: 'The Rat day is your Ox year’s secret friend, and knows a short cut or two.',
    snake: 'A Snake day sides with your Ox year, adding foresight to your staying power.',
    rooster: 'A Rooster day suits your Ox year, since both like a thing done properly.',
    goat: 'A Goat day clashes with your Ox year: it wanders where you would plough straight.',
  },
  tiger: {
    tiger: 'A Tiger day meets your Tiger year, and one mountain is small for two tigers.',
    pig: 'The Pig day is your Tiger year’s secret friend, and softens your landings.',
    horse: 'A Horse day runs with your Tiger year, so for once nobody asks you to slow down.',
    dog: 'A Dog day sides with your Tiger year, guarding your back while you look ahead.',
    monkey: 'A Monkey day clashes with your Tiger year: it teases, hoping you will pounce.',
  },
  rabbit: {
    rabbit: 'A Rabbit day doubles your Rabbit year, so you notice every change of tone.',
    dog: 'The Dog day is your Rabbit year’s secret friend, keeping watch so that you need not.',
    goat: 'A Goat day shares your Rabbit year’s taste for doing things gracefully.',
    pig: 'A Pig day sides with your Rabbit year, and tact is met with warmth.',
    rooster: 'A Rooster day clashes with your Rabbit year: it says bluntly what you would hint.',
  },
  dragon: {
    dragon: 'A Dragon day doubles your Dragon year, and you may be your own sternest judge.',
    rooster: 'The Rooster day is your Dragon year’s secret friend, minding the details you fly over.',
    rat: 'A Rat day sides with your Dragon year, finding the means for your large ideas.',
    monkey: 'A Monkey day plays well with your Dragon year, and makes ambition feel like fun.',
    dog: 'A Dog day clashes with your Dragon year: it wants proof where you offer vision.',
  },
  snake: {
    snake: 'A Snake day doubles your Snake year, so thinking could easily pass for doing.',
    monkey: 'The Monkey day is your Snake year’s secret friend, and coaxes you out of cover.',
    ox: 'An Ox day sides with your Snake year, and lets you take your time.',
    rooster: 'A Rooster day suits your Snake year, putting words to what you had only sensed.',
    pig: 'A Pig day clashes with your Snake year: it blurts out what you would keep close.',
  },
  horse: {
    horse: 'A Horse day doubles your Horse year: plenty of speed, and nobody on the reins.',
    goat: 'The Goat day is your Horse year’s secret friend, and shows you where to graze.',
    tiger: 'A Tiger day runs with your Horse year, giving all that energy a direction.',
    dog: 'A Dog day sides with your Horse year, and stays the distance with you.',
    rat: 'A Rat day clashes with your Horse year: all small print, when you want open country.',
  },
  goat: {
    goat: 'A Goat day doubles your Goat year, so your surroundings will set your mood.',
    horse: 'The Horse day is your Goat year’s secret friend, and carries you past hesitation.',
    rabbit: 'A Rabbit day sides with your Goat year, and a soft voice is enough.',
    pig: 'A Pig day is kind to your Goat year, and returns some of the care you give.',
    ox: 'An Ox day clashes with your Goat year: it keeps to the timetable, however you feel.',
  },
  monkey: {
    monkey: 'A Monkey day doubles your Monkey year, and every branch looks worth a leap.',
    snake: 'The Snake day is your Monkey year’s secret friend, giving depth to your quickness.',
    rat: 'A Rat day sides with your Monkey year, and gets the joke first time.',
    dragon: 'A Dragon day backs your Monkey year, putting weight behind a clever idea.',
    tiger: 'A Tiger day clashes with your Monkey year: it is in no mood to be outwitted.',
  },
  rooster: {
    rooster: 'A Rooster day doubles your Rooster year, so every crooked picture will catch your eye.',
    dragon: 'The Dragon day is your Rooster year’s secret friend, lifting your eyes from the details.',
    ox: 'An Ox day sides with your Rooster year, and thoroughness gets its due.',
    snake: 'A Snake day suits your Rooster year, adding good timing to your frankness.',
    rabbit: 'A Rabbit day clashes with your Rooster year: it bruises at your plain speaking.',
  },
  dog: {
    dog: 'A Dog day doubles your Dog year, and you may stand guard where nothing threatens.',
    rabbit: 'The Rabbit day is your Dog year’s secret friend, and lets you come off duty.',
    tiger: 'A Tiger day sides with your Dog year, lending nerve to your sense of fairness.',
    horse: 'A Horse day runs with your Dog year, and leaves some of your worries behind.',
    dragon: 'A Dragon day clashes with your Dog year: its big talk raises your hackles.',
  },
  pig: {
    pig: 'A Pig day doubles your Pig year, and “yes” may slip out too easily.',
    tiger: 'The Tiger day is your Pig year’s secret friend, and sticks up for you.',
    rabbit: 'A Rabbit day sides with your Pig year, so good nature is taken as meant.',
    goat: 'A Goat day shares your Pig year’s gift for making people comfortable.',
    snake: 'A Snake day clashes with your Pig year: it hints, where you take people at their word.',
  },
};

type RelationSentence = (dayAnimal: string, ownAnimal: string) => string;

/**
 * An animal has five days in sixty, and one sentence of its own, so each list needs at least four.
 * Every sentence names the day's animal, so two animals never share an opening.
 */
export const RELATION_OPENINGS: Record<
  Exclude<BranchRelation, 'neutral'>,
  readonly RelationSentence[]
> = {
  sixHarmony: [
    (day, own) => `${day} days pair with your ${own} year, so help tends to come quietly.`,
    (day, own) => `Of all twelve, the ${day} day is the closest companion to your ${own} year.`,
    (day, own) => `This ${day} day fits your ${own} year as a lid fits its teapot.`,
    (day, own) => `What your ${own} year tends to forget, the ${day} day remembers for you.`,
  ],
  trine: [
    (day, own) => `${day} days side with your ${own} year, so the wind is at your back.`,
    (day, own) => `The ${day} day is one of your ${own} year’s two old allies.`,
    (day, own) => `Your ${own} year is among friends on this ${day} day.`,
    (day, own) => `${day} days pull the same way as your ${own} year, and effort goes further.`,
    (day, own) => `This ${day} day is in harmony with your ${own} year, so expect less friction.`,
  ],
  clash: [
    (day, own) => `${day} days sit opposite your ${own} year, so expect a slight headwind.`,
    (day, own) => `One day in twelve clashes with your ${own} year, and this ${day} day is it.`,
    (day, own) => `This ${day} day cuts across the grain of your ${own} year, so work it slowly.`,
    (day, own) =>
      `Your ${own} year and this ${day} day want different things, and neither need win.`,
  ],
  same: [
    (day, own) => `This ${day} day holds a mirror to your ${own} year, habits and all.`,
    (day, own) => `The ${day} day shares your ${own} year’s strengths, and its blind spots.`,
    (day, own) => `The ${day} day has come round again, and your ${own} year is on home ground.`,
    (day, own) =>
      `This ${day} day speaks your ${own} year’s language, and may agree with you too readily.`,
  ],
};
