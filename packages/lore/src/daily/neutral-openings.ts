import type { Branch } from '@fsf/metaphysics';

/**
 * For a day that has no relation with the seeker's animal. Keyed by the day's animal, which has
 * five days in sixty and a sentence for each.
 */
// prettier-ignore
export const NEUTRAL_OPENINGS: Record<Branch, readonly ((ownAnimal: string) => string)[]> = {
  rat: [
    (own) => `The Rat day is busy with its own hoard, and leaves your ${own} year a free hand.`,
    (own) => `This Rat day notices small things, a knack that your ${own} year is free to borrow.`,
    (own) => `The Rat day slips past your ${own} year like a neighbour on an early errand.`,
    (own) => `This Rat day gives your ${own} year a fair price, and returns what you put in.`,
    (own) => `Your ${own} year owes the thrifty Rat day nothing, so its hours are your own.`,
  ],
  ox: [
    (own) => `The Ox day plods beside your ${own} year, neither pulling nor in the way.`,
    (own) => `Between the Ox day and your ${own} year, the road is level.`,
    (own) => `This Ox day offers your ${own} year no short cuts, and sets no traps.`,
    (own) => `The Ox day keeps to its own furrow, and trusts your ${own} year to do likewise.`,
    (own) => `For your ${own} year, this Ox day is plain rice: good with whatever you bring.`,
  ],
  tiger: [
    (own) => `The Tiger day is hunting elsewhere, though your ${own} year may borrow its nerve.`,
    (own) => `This Tiger day dozes in the sun, and your ${own} year may walk where it pleases.`,
    (own) => `The Tiger day rules its own mountain, and leaves the valley to your ${own} year.`,
    (own) => `Your ${own} year hears this Tiger day only as a far-off roar, just enough to wake you.`,
    (own) => `This Tiger day likes a bold start, but will not push your ${own} year into one.`,
  ],
  rabbit: [
    (own) => `The Rabbit day treads softly round your ${own} year, so the pace is yours to set.`,
    (own) => `This Rabbit day is all ears, and lets your ${own} year do the talking.`,
    (own) => `Your ${own} year shares a bench with the Rabbit day, in comfortable silence.`,
    (own) => `The Rabbit day is too polite to steer your ${own} year, so habit will.`,
    (own) => `This Rabbit day keeps three burrows, and leaves your ${own} year as many ways to go.`,
  ],
  dragon: [
    (own) => `The Dragon day passes high over your ${own} year, and its weather need not be yours.`,
    (own) => `This Dragon day has grand plans, and none of them commits your ${own} year.`,
    (own) => `Your ${own} year meets still air on this Dragon day, so you go where you row.`,
    (own) => `The Dragon day is off chasing its pearl, and your ${own} year can pick its own prize.`,
    (own) => `This Dragon day holds a parade, which your ${own} year may join or simply watch.`,
  ],
  snake: [
    (own) => `The Snake day keeps its own counsel, which gives your ${own} year room to think.`,
    (own) => `This Snake day lies coiled on a warm stone, and asks nothing of your ${own} year.`,
    (own) => `The Snake day weighs both sides, and leaves the casting vote to your ${own} year.`,
    (own) => `Your ${own} year will get no hints from this Snake day, so trust what you already know.`,
    (own) => `This Snake day takes the winding way, while your ${own} year is free to go straight.`,
  ],
  horse: [
    (own) => `The Horse day canters past your ${own} year, and you need not keep up.`,
    (own) => `This Horse day stands saddled, and your ${own} year may ride or walk.`,
    (own) => `The Horse day has its eye on the horizon, and leaves nearer things to your ${own} year.`,
    (own) => `Your ${own} year holds the reins on this Horse day, with no tug either way.`,
    (own) => `This Horse day raises some dust, and none of it settles on your ${own} year.`,
  ],
  goat: [
    (own) => `The Goat day grazes quietly next to your ${own} year, and makes no demands.`,
    (own) => `This Goat day is in no hurry, and will not hurry your ${own} year.`,
    (own) => `The Goat day picks its own way up the hill, and leaves your ${own} year the path.`,
    (own) => `Your ${own} year finds this Goat day mild, like weather that nobody remarks on.`,
    (own) => `This Goat day stops to admire things, a habit that your ${own} year might try.`,
  ],
  monkey: [
    (own) => `The Monkey day saves its tricks for others, and lets your ${own} year get on.`,
    (own) => `This Monkey day chatters in the next tree, and your ${own} year need not answer.`,
    (own) => `The Monkey day has ideas to spare, and your ${own} year may take one or none.`,
    (own) => `Your ${own} year can enjoy this Monkey day from the audience, with no part to learn.`,
    (own) => `This Monkey day tries every branch, while your ${own} year need choose only one.`,
  ],
  rooster: [
    (own) => `The Rooster day runs to time, and finds no fault with your ${own} year.`,
    (own) => `This Rooster day crows for everyone alike, and your ${own} year may rise when ready.`,
    (own) => `The Rooster day has ruled the page neatly, and hands your ${own} year the pen.`,
    (own) => `Your ${own} year passes this Rooster day’s inspection, and is free to go.`,
    (own) => `This Rooster day is counting its own grain, and keeps no tally on your ${own} year.`,
  ],
  dog: [
    (own) => `The Dog day knows your ${own} year by sight, and lets you through without barking.`,
    (own) => `This Dog day guards another gate, so your ${own} year comes and goes freely.`,
    (own) => `The Dog day plays fair with your ${own} year: no favours, and no tricks.`,
    (own) => `Your ${own} year can let this Dog day sleep, and step quietly round it.`,
    (own) => `This Dog day will trot along behind your ${own} year, whichever way you turn.`,
  ],
  pig: [
    (own) => `The Pig day is easy company for your ${own} year, and has no plans for you.`,
    (own) => `This Pig day keeps open house, and your ${own} year may drop in or pass by.`,
    (own) => `The Pig day came last in the great race, and sets your ${own} year no deadline.`,
    (own) => `Your ${own} year has nothing to prove to this good-natured Pig day.`,
    (own) => `This Pig day lingers over lunch, and leaves the afternoon to your ${own} year.`,
  ],
};
