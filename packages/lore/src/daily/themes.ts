import type { Officer } from '@fsf/metaphysics';

/** A headline and the one small act that ends the forecast. */
export type DailyTheme = readonly [headline: string, action: string];

// Every list has eight themes, and no action occurs twice. Actions stay smaller than the
// undertakings that the almanac lists, so that none can go against a day's "avoid" column.

// prettier-ignore
export const OFFICER_THEMES: Record<Officer, readonly DailyTheme[]> = {
  establish: [
    ['A day for first steps', 'Give ten minutes to the thing you keep meaning to start.'],
    ['Write the first line', 'Open the blank page and put one bad sentence on it.'],
    ['A day to say it aloud', 'Tell one person about the plan you have only told yourself.'],
    ['Set the first stone', 'Choose a habit small enough to keep, and keep it once.'],
    ['A day for hellos', 'Learn the name of someone you have only nodded to.'],
    ['Mark out the ground', 'Give a “one day” plan a date in the diary.'],
    ['A day to go first', 'When the room goes quiet, be the one who suggests something.'],
    ['Lay out your tools', 'Put everything a new project needs in one place, ready.'],
  ],
  remove: [
    ['A day for letting go', 'Cross off the task you have copied onto three lists running.'],
    ['Travel a little lighter', 'Empty your bag, and put back only what you used this week.'],
    ['A day for a kind no', 'Bow out of something you agreed to only from politeness.'],
    ['Make a little room', 'Find one coat or jumper that someone else would wear more.'],
    ['A day for less noise', 'Silence the three alerts that interrupt you most.'],
    ['Out with the stale', 'Look at the back of the fridge, and be honest.'],
    ['A day to cut it short', 'Take a third out of the next thing you write.'],
    ['Put an old thing down', 'Pick one small grudge, and stop rehearsing it.'],
  ],
  full: [
    ['A day with plenty in it', 'Cook more than you need, and give a portion away.'],
    ['Count what is there', 'Write down three things you once wanted and now have.'],
    ['A day for the good cups', 'Use something you have been saving for best.'],
    ['Fill the rice jar', 'Top up whatever always runs out at the worst moment.'],
    ['A day to be generous', 'Praise someone’s work to a person whose opinion they value.'],
    ['Enough is a feast', 'Make supper entirely from what is already in the cupboards.'],
    ['A day for thanks', 'Thank someone for a thing they have probably forgotten doing.'],
    ['Stop at the brim', 'Add nothing to today’s list, and enjoy one thing on it.'],
  ],
  balance: [
    ['A day for level ground', 'Offer to split the difference on something small.'],
    ['Even things out', 'Take over a chore that always falls to someone else.'],
    ['A day for both sides', 'Put the other person’s case, aloud, before you put your own.'],
    ['Smooth the path', 'Fix the small snag that you step around every morning.'],
    ['A day to call it quits', 'Return a favour that has been on your mind.'],
    ['Keep an even pace', 'For every hour you sit, stand at a window for five minutes.'],
    ['A day for the middle way', 'Where you have two options, write down a third between them.'],
    ['Half talk, half listen', 'In one conversation, ask a second question before you give your view.'],
  ],
  stable: [
    ['A day for settling', 'Make the small decision you keep reopening, and leave it made.'],
    ['Stay with one thing', 'Give your main task a whole hour with the door shut.'],
    ['A day for old friends', 'Write to the person who has known you longest.'],
    ['Build it to last', 'Give something you enjoy a fixed hour in your week.'],
    ['A day to keep your word', 'Do the thing you said you would “get round to”.'],
    ['Steady what wobbles', 'Tighten the loose handle, hinge or chair leg.'],
    ['A day for the known way', 'Cook the dish you could make with your eyes closed.'],
    ['Give it a home', 'Choose one place for your keys, and start using it.'],
  ],
  initiate: [
    ['A day to take hold', 'Do the task you least want to, before you read any messages.'],
    ['Pick up the thread', 'Go back to something you left half done, and add one piece.'],
    ['A day to own it', 'Say “leave that with me” about one thing, and mean it.'],
    ['Catch it as it passes', 'Carry paper, and write down the idea you would usually lose.'],
    ['A day for a firm grip', 'Make the phone call that a message would only postpone.'],
    ['Hold your ground', 'Guard one hour in your diary against all comers.'],
    ['A day for your hands', 'Make or mend something you can hold when it is done.'],
    ['Take up the reins', 'Choose the three things that matter today, and do them in order.'],
  ],
  destruction: [
    ['A day for undoing', 'Skip one habit on purpose, and see whether you miss it.'],
    ['Break it into pieces', 'Split the job that daunts you into five, and stop there.'],
    ['A day to find the crack', 'Ask what would make your plan fail, and note the first answer.'],
    ['Let the old draft go', 'Drop the paragraph, or the plan, that you keep patching.'],
    ['A day for small things', 'Leave launches for later, and flatten the boxes in the hall.'],
    ['Say goodbye to the chipped', 'Retire the cracked cup that you always reach past.'],
    ['A day to change your mind', 'Name one opinion you have outgrown.'],
    ['Unpick one knot', 'Untangle the cables, and let the harder knots wait.'],
  ],
  danger: [
    ['A day for sure footing', 'Leave ten minutes early, and arrive unhurried.'],
    ['Look twice, then go', 'Read the important message aloud before you send it.'],
    ['A day for the long view', 'Find a high window, and think about next year instead of next week.'],
    ['Keep a hand on the rail', 'Back up the photographs you would hate to lose.'],
    ['A day to ask first', 'Show your plan to someone who will tell you the truth.'],
    ['Carry one thing at a time', 'Finish each task before you so much as look at the next.'],
    ['A day for margins', 'Leave one gap in the diary, and defend it.'],
    ['Pause on the ledge', 'Take three slow breaths before you answer anything that stings.'],
  ],
  success: [
    ['A day for finishing', 'Take the job that is nine-tenths done, and do the last tenth.'],
    ['Ask for it plainly', 'Make the request you have been rehearsing, in two sentences.'],
    ['A day to show your work', 'Let someone see the thing you have been polishing.'],
    ['Things come together', 'Introduce two people who ought to know each other.'],
    ['A day to press send', 'Find the oldest message in your drafts, and let it go.'],
    ['Pick what is ripe', 'Start with the easiest win, and let it carry you to the next.'],
    ['A day to mark the moment', 'Celebrate something you finished and never stopped to notice.'],
    ['Take the compliment', 'When someone praises you, say thank you and nothing else.'],
  ],
  receive: [
    ['A day for gathering in', 'Ask for the thing you lent and still miss.'],
    ['Let someone help', 'Say yes to the first offer of help, even if you could manage.'],
    ['A day for listening', 'Ask someone older how they would handle it.'],
    ['Bring in the harvest', 'Gather your scattered notes onto a single page.'],
    ['A day to follow up', 'Send a friendly nudge about the answer you are waiting for.'],
    ['Use what you were given', 'Find the gift or voucher you put away, and enjoy it.'],
    ['A day for taking in', 'Read one of the things you saved for later.'],
    ['Hold out your bowl', 'Ask one person what you could do better, and only listen.'],
  ],
  open: [
    ['A day for open doors', 'Say yes to something you would usually think over.'],
    ['Take the other street', 'Go home by a way you have never tried.'],
    ['A day to break the silence', 'Write to someone you have left it too long to write to.'],
    ['Let the air through', 'Open windows on two sides of your home for five minutes.'],
    ['A day to be a beginner', 'Ask the question you feel you should know the answer to.'],
    ['Open the envelope', 'Look at the letter or message you have been walking past.'],
    ['A day for new tastes', 'Order, cook or play something you cannot pronounce.'],
    ['Leave the gate ajar', 'Tell someone what you are looking for; they may know where it is.'],
  ],
  close: [
    ['A day for drawing in', 'Shut the laptop at a set hour, and leave it shut.'],
    ['Keep it to yourself', 'Let a new idea go one more day without an audience.'],
    ['A day for stopping gaps', 'Find one draught, drip or forgotten subscription, and stop it.'],
    ['Bank the fire', 'Go to bed half an hour before you need to.'],
    ['A day for loose ends', 'Answer three old messages, and start no new threads.'],
    ['Put the lid on', 'File the papers from something that is over.'],
    ['A day for your own company', 'Eat one meal with no screen and no hurry.'],
    ['Draw the curtains early', 'Leave your phone in another room for the evening.'],
  ],
};

/** For a day that clashes with the seeker's animal. These replace the officer's themes. */
// prettier-ignore
export const CLASH_THEMES: readonly DailyTheme[] = [
  ['A day to bend a little', 'Let someone else have the last word, once.'],
  ['Go round, not through', 'If a door sticks, do something easy and try it tomorrow.'],
  ['A day for light loads', 'Move one thing on your list to later in the week.'],
  ['Sleep on it', 'Write the sharp reply if you must, and leave it unsent.'],
  ['A day for the slow lane', 'Allow half as long again for everything.'],
  ['Keep to the near shore', 'Stick to work you know well, and do it beautifully.'],
  ['A day to watch and wait', 'Speak last in one conversation, and notice what you learn.'],
  ['Let the wind pass', 'Plan a quiet evening now, so that you have it to look forward to.'],
];
