import type { Officer } from '@fsf/metaphysics';

/** A headline, and the end of a forecast: the day's reason, then one small act. */
export type DailyTheme = readonly [headline: string, text: string];

// Every list has eight themes, and no action occurs twice. Actions stay smaller than the
// undertakings that the almanac lists, so that none can go against a day's "avoid" column.

// prettier-ignore
export const OFFICER_THEMES: Record<Officer, readonly DailyTheme[]> = {
  establish: [
    ['A day for first steps', 'The almanac’s round of twelve starts again with Establish. Give ten minutes to the thing you keep meaning to start.'],
    ['Write the first line', 'On an Establish day, any beginning counts. Open the blank page and put one bad sentence on it.'],
    ['A day to say it aloud', 'The almanac keeps Establish days for declaring intentions. Tell one person about the plan you have only told yourself.'],
    ['Set the first stone', 'What is set down on an Establish day is said to take root. Choose a habit small enough to keep, and keep it once.'],
    ['A day for hellos', 'An Establish day is the traditional time to pay a first call. Learn the name of someone you have only nodded to.'],
    ['Mark out the ground', 'This is an Establish day, when a wish can become a plan. Give a “one day” plan a date in the diary.'],
    ['A day to go first', 'An Establish day leads the almanac’s round, and likes a volunteer. When the room goes quiet, be the one who suggests something.'],
    ['Lay out your tools', 'The almanac marks today Establish, and getting ready is a way of starting. Put everything a new project needs in one place, ready.'],
  ],
  remove: [
    ['A day for letting go', 'On a Remove day, taking away does more than adding. Cross off the task you have copied onto three lists running.'],
    ['Travel a little lighter', 'The almanac marks today Remove, for shedding what you carry from habit. Empty your bag, and put back only what you used this week.'],
    ['A day for a kind no', 'A Remove day is the almanac’s permission to decline. Bow out of something you agreed to only from politeness.'],
    ['Make a little room', 'Remove days see the old out before the new comes in. Find one coat or jumper that someone else would wear more.'],
    ['A day for less noise', 'The almanac says Remove, and that goes for noise as well as dust. Silence the three alerts that interrupt you most.'],
    ['Out with the stale', 'Households have long saved their scrubbing for a Remove day like this. Look at the back of the fridge, and be honest.'],
    ['A day to cut it short', 'This Remove day has an editor’s eye. Take a third out of the next thing you write.'],
    ['Put an old thing down', 'Not everything cleared on a Remove day fits in a bin. Pick one small grudge, and stop rehearsing it.'],
  ],
  full: [
    ['A day with plenty in it', 'The almanac marks today Full, like a granary after harvest. Cook more than you need, and give a portion away.'],
    ['Count what is there', 'Whatever you dwell on is said to multiply on a Full day. Write down three things you once wanted and now have.'],
    ['A day for the good cups', 'A Full day is no time for thrift with small pleasures. Use something you have been saving for best.'],
    ['Fill the rice jar', 'Storehouses were once stocked on Full days like this one. Top up whatever always runs out at the worst moment.'],
    ['A day to be generous', 'What you give out on a Full day is said to come back larger. Praise someone’s work to a person whose opinion they value.'],
    ['Enough is a feast', 'The almanac says Full, so the cup needs no more pouring. Make supper entirely from what is already in the cupboards.'],
    ['A day for thanks', 'A Full day is for noticing who did the filling. Thank someone for a thing they have probably forgotten doing.'],
    ['Stop at the brim', 'On a Full day, one drop more only spills. Add nothing to today’s list, and enjoy one thing on it.'],
  ],
  balance: [
    ['A day for level ground', 'Neither side has the hill on a Balance day. Offer to split the difference on something small.'],
    ['Even things out', 'The almanac marks today Balance, so look at who carries what. Take over a chore that always falls to someone else.'],
    ['A day for both sides', 'A Balance day gives each side the same hearing. Put the other person’s case, aloud, before you put your own.'],
    ['Smooth the path', 'Villages once levelled their roads on Balance days like this. Fix the small snag that you step around every morning.'],
    ['A day to call it quits', 'The almanac says Balance, and small debts count too. Return a favour that has been on your mind.'],
    ['Keep an even pace', 'A Balance day asks for rest in proportion to effort. For every hour you sit, stand at a window for five minutes.'],
    ['A day for the middle way', 'On a Balance day, the answer is seldom at either end. Where you have two options, write down a third between them.'],
    ['Half talk, half listen', 'It is a Balance day, in talk as in everything. In one conversation, ask a second question before you give your view.'],
  ],
  stable: [
    ['A day for settling', 'What is decided on a Stable day tends to stay decided. Make the small decision you keep reopening, and leave it made.'],
    ['Stay with one thing', 'The almanac marks today Stable, which rewards staying put. Give your main task a whole hour with the door shut.'],
    ['A day for old friends', 'A Stable day favours the lasting over the new. Write to the person who has known you longest.'],
    ['Build it to last', 'Routines begun on a Stable day are said to hold. Give something you enjoy a fixed hour in your week.'],
    ['A day to keep your word', 'Promises were traditionally sealed on Stable days like this. Do the thing you said you would “get round to”.'],
    ['Steady what wobbles', 'The almanac says Stable, and you may take that literally. Tighten the loose handle, hinge or chair leg.'],
    ['A day for the known way', 'Nothing needs reinventing on a Stable day. Cook the dish you could make with your eyes closed.'],
    ['Give it a home', 'Things stay where you put them on a Stable day. Choose one place for your keys, and start using it.'],
  ],
  initiate: [
    ['A day to take hold', 'This is an Initiate day, written with the character for grasping. Do the task you least want to, before you read any messages.'],
    ['Pick up the thread', 'On an Initiate day, what has drifted can be steered again. Go back to something you left half done, and add one piece.'],
    ['A day to own it', 'The almanac marks today Initiate, for taking things in hand. Say “leave that with me” about one thing, and mean it.'],
    ['Catch it as it passes', 'Nets were once cast on Initiate days like this one. Carry paper, and write down the idea you would usually lose.'],
    ['A day for a firm grip', 'An Initiate day prefers the direct approach. Make the phone call that a message would only postpone.'],
    ['Hold your ground', 'The almanac’s word for today, Initiate, also means to hold fast. Guard one hour in your diary against all comers.'],
    ['A day for your hands', 'An Initiate day likes something solid to grip. Make or mend something you can hold when it is done.'],
    ['Take up the reins', 'On an Initiate day, whoever picks up the reins sets the course. Choose the three things that matter today, and do them in order.'],
  ],
  destruction: [
    ['A day for undoing', 'The almanac says Destruction, which only means pulling down before building. Skip one habit on purpose, and see whether you miss it.'],
    ['Break it into pieces', 'A Destruction day is good for one thing: taking big things apart. Split the job that daunts you into five, and stop there.'],
    ['A day to find the crack', 'A Destruction day shows where the weak joints are. Ask what would make your plan fail, and note the first answer.'],
    ['Let the old draft go', 'Despite its name, a Destruction day is merely better for endings than starts. Drop the paragraph, or the plan, that you keep patching.'],
    ['A day for small things', 'The almanac begins nothing on a Destruction day. Leave launches for later, and flatten the boxes in the hall.'],
    ['Say goodbye to the chipped', 'A Destruction day is gentler than it sounds, and sees off what is already broken. Retire the cracked cup that you always reach past.'],
    ['A day to change your mind', 'Old walls come down on a Destruction day, and old ideas can too. Name one opinion you have outgrown.'],
    ['Unpick one knot', 'Destruction days are for undoing, and a little is plenty. Untangle the cables, and let the harder knots wait.'],
  ],
  danger: [
    ['A day for sure footing', 'The almanac says Danger, in the sense of a high path: go attentively. Leave ten minutes early, and arrive unhurried.'],
    ['Look twice, then go', 'A Danger day asks for care rather than worry. Read the important message aloud before you send it.'],
    ['A day for the long view', 'The almanac marks today Danger, an old word for standing somewhere high. Find a high window, and think about next year instead of next week.'],
    ['Keep a hand on the rail', 'A Danger day is only the almanac’s reminder to take precautions. Back up the photographs you would hate to lose.'],
    ['A day to ask first', 'On a Danger day, the wise traveller asks about the road. Show your plan to someone who will tell you the truth.'],
    ['Carry one thing at a time', 'A Danger day is a narrow bridge, easy enough in single file. Finish each task before you so much as look at the next.'],
    ['A day for margins', 'All that a Danger day wants from you is room to spare. Leave one gap in the diary, and defend it.'],
    ['Pause on the ledge', 'A Danger day is no threat to a steady mind. Take three slow breaths before you answer anything that stings.'],
  ],
  success: [
    ['A day for finishing', 'The almanac marks today Success, a word that also means completion. Take the job that is nine-tenths done, and do the last tenth.'],
    ['Ask for it plainly', 'This is a Success day, the most obliging of the almanac’s twelve. Make the request you have been rehearsing, in two sentences.'],
    ['A day to show your work', 'On a Success day, things are readier than they look. Let someone see the thing you have been polishing.'],
    ['Things come together', 'Matchmakers have always favoured a Success day like this. Introduce two people who ought to know each other.'],
    ['A day to press send', 'A Success day is wasted on hesitating. Find the oldest message in your drafts, and let it go.'],
    ['Pick what is ripe', 'Earlier effort ripens on a Success day. Start with the easiest win, and let it carry you to the next.'],
    ['A day to mark the moment', 'The almanac says Success, and some of yours is already behind you. Celebrate something you finished and never stopped to notice.'],
    ['Take the compliment', 'Half the art of a Success day is admitting to one. When someone praises you, say thank you and nothing else.'],
  ],
  receive: [
    ['A day for gathering in', 'The almanac marks today Receive, when things find their way home. Ask for the thing you lent and still miss.'],
    ['Let someone help', 'A Receive day is better for taking in than for giving out. Say yes to the first offer of help, even if you could manage.'],
    ['A day for listening', 'Pupils once went to meet their teachers on Receive days. Ask someone older how they would handle it.'],
    ['Bring in the harvest', 'On a Receive day, the crop comes into the barn. Gather your scattered notes onto a single page.'],
    ['A day to follow up', 'Merchants kept Receive days like this for calling in what was owed. Send a friendly nudge about the answer you are waiting for.'],
    ['Use what you were given', 'The almanac says Receive, and a present in a drawer has not quite arrived. Find the gift or voucher you put away, and enjoy it.'],
    ['A day for taking in', 'A Receive day suits filling the mind as well as the barn. Read one of the things you saved for later.'],
    ['Hold out your bowl', 'On a Receive day, even criticism arrives as a gift. Ask one person what you could do better, and only listen.'],
  ],
  open: [
    ['A day for open doors', 'The almanac marks today Open, when the gates are unbarred. Say yes to something you would usually think over.'],
    ['Take the other street', 'An Open day has more ways through it than usual. Go home by a way you have never tried.'],
    ['A day to break the silence', 'Doors that seemed stuck give more easily on an Open day. Write to someone you have left it too long to write to.'],
    ['Let the air through', 'The almanac says Open, and your rooms would agree. Open windows on two sides of your home for five minutes.'],
    ['A day to be a beginner', 'Studies were traditionally begun on an Open day like this. Ask the question you feel you should know the answer to.'],
    ['Open the envelope', 'On an Open day, most things are smaller than their envelopes. Look at the letter or message you have been walking past.'],
    ['A day for new tastes', 'An Open day welcomes whatever is new. Order, cook or play something you cannot pronounce.'],
    ['Leave the gate ajar', 'Shopkeepers choose an Open day to take down the shutters. Tell someone what you are looking for; they may know where it is.'],
  ],
  close: [
    ['A day for drawing in', 'The almanac ends its round of twelve with Close, a day of rest. Shut the laptop at a set hour, and leave it shut.'],
    ['Keep it to yourself', 'On a Close day, seeds do better underground. Let a new idea go one more day without an audience.'],
    ['A day for stopping gaps', 'Farmers once mended their dykes on Close days like this. Find one draught, drip or forgotten subscription, and stop it.'],
    ['Bank the fire', 'The almanac says Close: keep what you have, and rest. Go to bed half an hour before you need to.'],
    ['A day for loose ends', 'A Close day is for tying off rather than casting on. Answer three old messages, and start no new threads.'],
    ['Put the lid on', 'Storehouses were sealed on a Close day. File the papers from something that is over.'],
    ['A day for your own company', 'On a Close day, it is no rudeness to shut the gate. Eat one meal with no screen and no hurry.'],
    ['Draw the curtains early', 'The almanac marks today Close, and the world can wait outside. Leave your phone in another room for the evening.'],
  ],
};

/** For a day that clashes with the seeker's animal. These replace the officer's themes. */
// prettier-ignore
export const CLASH_THEMES: readonly DailyTheme[] = [
  ['A day to bend a little', 'Bamboo gets through such weather by bending. Let someone else have the last word, once.'],
  ['Go round, not through', 'Nothing is wrong, but pushing will cost more than usual. If a door sticks, do something easy and try it tomorrow.'],
  ['A day for light loads', 'Custom keeps big beginnings for another day. Move one thing on your list to later in the week.'],
  ['Sleep on it', 'Words land harder on such a day, in both directions. Write the sharp reply if you must, and leave it unsent.'],
  ['A day for the slow lane', 'A clash seldom means more than small delays. Allow half as long again for everything.'],
  ['Keep to the near shore', 'It is a poor day for new waters, and a fine one for old skills. Stick to work you know well, and do it beautifully.'],
  ['A day to watch and wait', 'You will see more from the bank than from the current. Speak last in one conversation, and notice what you learn.'],
  ['Let the wind pass', 'By tomorrow it will have blown over. Plan a quiet evening now, so that you have it to look forward to.'],
];
