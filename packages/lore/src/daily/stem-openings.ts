import type { Element, Stem, TenGod } from '@fsf/metaphysics';

/**
 * Keyed by the seeker's year element, then by the day's stem. Each stem has its classical image:
 * tall tree, vine, sun, lamp, mountain, field, axe, jewel, river and rain.
 */
export const STEM_OPENINGS: Record<Element, Record<Stem, string>> = {
  wood: {
    jia: 'Today’s Wood stands beside your Wood like a second tree: company, and a little competition.',
    yi: 'Today’s Wood is a vine on your Wood, so someone may want to lean on you.',
    bing: 'Today’s Fire is sunshine on your Wood, and draws out whatever is ready to flower.',
    ding: 'Your Wood feeds today’s Fire like a wick: you give good light, and it costs a little.',
    wu: 'Today’s Earth is a hillside, where your Wood roots slowly but holds well.',
    ji: 'Today’s Earth is garden soil, which your Wood can shape as it likes.',
    geng: 'Today’s Metal is an axe to your Wood, and that is how timber becomes useful.',
    xin: 'Today’s Metal prunes your Wood, so a small criticism may do you good.',
    ren: 'Today’s Water is a river past your Wood, bringing more than you can drink at once.',
    gui: 'Today’s Water falls on your Wood as soft rain, and you grow without trying.',
  },
  fire: {
    jia: 'Today’s Wood is a whole log for your Fire: slow to catch, long to burn.',
    yi: 'Today’s Wood is kindling to your Fire, so enthusiasm comes quickly.',
    bing: 'Today’s Fire is the noon sun beside your Fire, and you may have to share the sky.',
    ding: 'Today’s Fire joins your Fire like one candle lit from another.',
    wu: 'Your Fire is warming today’s Earth, a whole mountain of it, so results come slowly.',
    ji: 'Today’s Earth is clay, and your Fire is the kiln that makes something of it.',
    geng: 'Today’s Metal is raw iron, which your Fire can bend with steady heat.',
    xin: 'Today’s Metal is fine silver, and needs only the tip of your Fire.',
    ren: 'Today’s Water is a wide lake that cools your Fire, and also reflects it.',
    gui: 'Today’s Water is drizzle on your Fire, so you may glow rather than blaze.',
  },
  earth: {
    jia: 'Today’s Wood pushes roots through your Earth, loosening what had set hard.',
    yi: 'Today’s Wood spreads over your Earth like grass: many small demands, none heavy.',
    bing: 'Today’s Fire is morning sun on your Earth, and you warm to things sooner.',
    ding: 'Today’s Fire is a hearth to your Earth, and the warmth comes from close by.',
    wu: 'Today’s Earth rises beside your Earth, hill next to hill, and neither is easily moved.',
    ji: 'Today’s Earth borders your Earth like a neighbour’s field, and work is easily shared.',
    geng: 'Today’s Metal is mined from your Earth, so people may want what you know.',
    xin: 'Today’s Metal is a gem in your Earth: something small of yours deserves showing.',
    ren: 'Today’s Water runs high, and your Earth is the bank that gives it a course.',
    gui: 'Today’s Water soaks into your Earth, and small gains stay where they fall.',
  },
  metal: {
    jia: 'Today’s Wood is standing timber, honest work for the edge of your Metal.',
    yi: 'Today’s Wood is only a green stem, so your Metal can afford to be gentle.',
    bing: 'Today’s Fire glares on your Metal, showing both the shine and the scratches.',
    ding: 'Today’s Fire is a forge to your Metal: some pressure, and a better shape after.',
    wu: 'Today’s Earth is the mountain your Metal came from, solid at your back.',
    ji: 'Today’s Earth cushions your Metal, and ordinary routines restore you.',
    geng: 'Today’s Metal rings against your Metal, so talk is frank and clears the air.',
    xin: 'Today’s Metal is a fine file to your Metal, and your eye for detail is keen.',
    ren: 'Today’s Water rinses your Metal bright, and words come more freely than usual.',
    gui: 'Today’s Water gathers on your Metal like dew, and ideas arrive a drop at a time.',
  },
  water: {
    jia: 'Today’s Wood drinks deeply of your Water, so choose what you want to grow.',
    yi: 'Today’s Wood is a seedling, and a little of your Water goes a long way.',
    bing: 'Today’s Fire is sunlight on your Water, and you are more visible than you think.',
    ding: 'Today’s Fire is a lantern on your Water: one small thing is worth steering for.',
    wu: 'Today’s Earth dams your Water, and what cannot run on gets deeper.',
    ji: 'Today’s Earth clouds your Water a little, and it clears if you do not stir.',
    geng: 'Today’s Metal is the rock your Water springs from, so there is more in reserve.',
    xin: 'Today’s Metal holds your Water like a silver cup, and your thoughts keep their shape.',
    ren: 'Today’s Water meets your Water as two rivers do, and the current quickens.',
    gui: 'Today’s Water is rain on your Water, and other people’s moods mix easily with yours.',
  },
};

/** What the day's stem is to the day master of the seeker's Four Pillars, in plain words. */
export const TEN_GOD_OPENINGS: Record<TenGod, (dayElement: string) => string> = {
  friend: (element) =>
    `Today’s ${element} matches the day you were born on, so you know your own mind.`,
  robWealth: (element) =>
    `In your Four Pillars, today’s ${element} is a lively friend: good company, hard on the purse.`,
  eatingGod: (element) =>
    `Today’s ${element} wakes the part of your birth chart that loves good food and unhurried work.`,
  hurtingOfficer: (element) =>
    `Today’s ${element} is the performer in your birth chart: witty, and a little too honest.`,
  indirectWealth: (element) =>
    `In your Four Pillars, today’s ${element} stands for chances that come by the side door.`,
  directWealth: (element) =>
    `Your birth chart reads today’s ${element} as earned reward, the kind that comes of showing up.`,
  sevenKillings: (element) =>
    `Today’s ${element} is your birth chart’s sparring partner, and brings out your nerve.`,
  directOfficer: (element) =>
    `In your Four Pillars, today’s ${element} stands for duty and a good name.`,
  indirectResource: (element) =>
    `Your birth chart reads today’s ${element} as intuition, so a hunch deserves a hearing.`,
  directResource: (element) =>
    `Today’s ${element} is the parent in your birth chart, and you may feel looked after.`,
};
