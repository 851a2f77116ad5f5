import { getHexagramText } from '@fsf/lore/hexagram-texts';
import type { Counsel, Hexagram } from '@fsf/lore/hexagrams';
import type { SpreadTheme } from '@fsf/lore/spread-positions';
import { getCyclicItem } from '@fsf/metaphysics';

const THEMED_ACTIONS: Record<Exclude<SpreadTheme, 'general'>, Record<Counsel, string[]>> = {
  love: {
    advance: [
      'Suggest something definite to the person on your mind, with a day and a place.',
      'Tell someone dear one thing that you admire in them and have never said.',
    ],
    wait: [
      'When you next want to press for an answer, give it one more day.',
      'Plan one unhurried evening this week on which nothing has to be settled.',
    ],
    mend: [
      'Ask someone close what you could do differently, and only listen to the answer.',
      'Make the one apology that you have been carrying about.',
    ],
    yield: [
      'The next time you disagree over something small, let them have it their way.',
      'Take an afternoon for yourself, and say kindly that you are doing so.',
    ],
  },
  career: {
    advance: [
      'Ask this week for twenty minutes with the person who can say yes.',
      'Put your proposal on one page, and send it before you polish it again.',
    ],
    wait: [
      'Set a date a month off for deciding, and list what you need to know by then.',
      'Give an hour this week to the skill that your next role will need.',
    ],
    mend: [
      'Clear the oldest unfinished task on your list before you take on a new one.',
      'Ask one frank colleague what you should fix first.',
    ],
    yield: [
      'Hand one duty to someone who would be glad of it.',
      'Withdraw from one argument at work, and keep the hour that it was costing you.',
    ],
  },
  wealth: {
    advance: [
      'Write down what your next spare sum is for, before it arrives.',
      'Find out what others are paid for work like yours.',
    ],
    wait: [
      'Put your next large purchase on a note, and look at it again in thirty days.',
      'Record everything that you spend for one week, and change nothing yet.',
    ],
    mend: [
      'Read last month’s statement line by line, and query one thing on it.',
      'Gather your loose bills and papers into one folder, most urgent on top.',
    ],
    yield: [
      'Cancel one regular payment that you would not start today.',
      'Choose one day this week on which to buy nothing.',
    ],
  },
  wellbeing: {
    advance: [
      'Go outside within an hour of waking tomorrow, and walk until you are warm.',
      'Put one thing that you do purely for joy into this week’s diary.',
    ],
    wait: [
      'Go to bed half an hour early tonight, and leave the phone outside the door.',
      'Drink your next cup of tea sitting down, doing nothing else.',
    ],
    mend: [
      'Book the one appointment that you keep postponing.',
      'Change one thing in the bedroom that has been spoiling your rest.',
    ],
    yield: [
      'Cross one engagement out of this week, and leave the gap empty.',
      'Ask someone to take over one chore, and let them do it their way.',
    ],
  },
  home: {
    advance: [
      'Bring one living plant into the room where you spend most time.',
      'Invite someone to eat at your table within the fortnight.',
    ],
    wait: [
      'Sit for five minutes in each room, and note what you would miss about it.',
      'Mark out the change that you have in mind with tape, and live with it for a week.',
    ],
    mend: [
      'Mend the first broken thing that you pass on coming in at the front door.',
      'Empty one cupboard, clean it, and put back only what you use.',
    ],
    yield: [
      'Fill one bag with things to give away, and take it out of the house today.',
      'Clear one whole surface, and keep it bare for a week.',
    ],
  },
};

export function getClosingAction(theme: SpreadTheme, card: Hexagram): string {
  if (theme === 'general') return getHexagramText(card.number).action;
  return getCyclicItem(THEMED_ACTIONS[theme][card.counsel], card.number);
}
