import type { Counsel } from '@fsf/lore/hexagrams';

/** The first sentence for each position of the spreads of up to six cards, by the card's counsel. */
export const SHORT_SPREAD_OPENINGS: Record<string, Record<Counsel, string>> = {
  pivot: {
    advance: 'The matter turns on your willingness to go forward.',
    wait: 'The matter turns on timing more than on effort.',
    mend: 'The matter turns on something that needs putting in order first.',
    yield: 'The matter turns on how lightly you can hold it.',
  },
  yang: {
    advance: 'If you act, you will be moving with the current.',
    wait: 'If you act, expect to be kept waiting all the same.',
    mend: 'If you act, the first job will be to put something in order.',
    yield: 'If you act, you may have to settle for less than you set out for.',
  },
  yin: {
    advance:
      'If you let it be, things will move on, and you may wish that you had moved with them.',
    wait: 'If you let it be, time does some of the work for you.',
    mend: 'If you let it be, something will still be asking for your attention.',
    yield: 'If you let it be, you give up a little and keep your peace.',
  },
  affinity: {
    advance: 'Love answers when you take a step towards it.',
    wait: 'What draws people to you now is that you do not rush them.',
    mend: 'The pull comes through something that is still being worked out.',
    yield: 'Love comes nearer when you stop reaching for it.',
  },
  share: {
    advance: 'Your part is the active one.',
    wait: 'Your part is to hold steady, which is harder than it looks.',
    mend: 'Your part is the upkeep, and nobody else can do it.',
    yield: 'Your part is to make room.',
  },
  harmony: {
    advance: 'Followed onward, the thread leads into open country.',
    wait: 'The far end of the thread is some way off, and it will not be tugged closer.',
    mend: 'The thread leads to a piece of work that is best done by two.',
    yield: 'The thread holds best when it is left a little slack.',
  },
  essence: {
    advance: 'Your reserves are better than you may think.',
    wait: 'Your reserves need time more than they need topping up.',
    mend: 'Your reserves are asking for some upkeep.',
    yield: 'Your reserves will stretch if you ask less of them.',
  },
  breath: {
    advance: 'Day to day, your energy wants somewhere to go.',
    wait: 'Much of your daily energy goes on holding steady.',
    mend: 'Some of each day’s energy is lost to a thing that could be adjusted.',
    yield: 'Your days go better at a lower gear.',
  },
  spirit: {
    advance: 'Your spirit lifts when you feel yourself moving.',
    wait: 'Your spirit lifts when nothing is hurrying it.',
    mend: 'Your spirit lifts when something has been properly seen to.',
    yield: 'Your spirit lifts when you put a burden down.',
  },
  hidden: {
    advance: 'Under the surface is more drive than your work has called on.',
    wait: 'Your unused gift is staying power.',
    mend: 'You have a knack for setting things right that has hardly been tapped.',
    yield: 'Your hidden skill is knowing when not to push.',
  },
  field: {
    advance: 'From outside, you look like someone on the way up.',
    wait: 'To colleagues, you seem to be biding your time.',
    mend: 'Others think of you when something needs sorting out.',
    yield: 'You are less visible at work than you might suppose.',
  },
  leap: {
    advance: 'As for the move that you are weighing, the footing is good.',
    wait: 'The move that you are weighing can stand a longer look.',
    mend: 'Before you make your move, there is something to attend to.',
    yield: 'The wiser leap may be a short one, or a sideways one.',
  },
  flight: {
    advance: 'At its height, this path gives you room to stretch.',
    wait: 'This path gains its height slowly.',
    mend: 'This path leads towards being the one who makes things work.',
    yield: 'The summit of this path may be quieter than the one that you pictured.',
  },
  sowing: {
    advance: 'The ground is warm enough for sowing.',
    wait: 'It is early for sowing, so begin with preparation.',
    mend: 'Begin by clearing the field.',
    yield: 'What you begin now should be small, and easy to stop.',
  },
  growth: {
    advance: 'Something is already growing, and deserves your water.',
    wait: 'What is growing mostly needs to be left in the ground.',
    mend: 'The growing crop needs weeding.',
    yield: 'Thin the rows, so that what remains has room.',
  },
  harvest: {
    advance: 'There is something ripe enough to bring in.',
    wait: 'The harvest is not in yet, whatever the calendar says.',
    mend: 'What you gather now comes from good housekeeping.',
    yield: 'This harvest is a modest one, and part of it is a lesson.',
  },
  store: {
    advance: 'Protect your ability to say yes when the moment comes.',
    wait: 'What most needs protecting is your patience.',
    mend: 'The storehouse needs looking over before winter.',
    yield: 'You keep the most by needing less.',
  },
  seat: {
    advance: 'At its centre, this is a home with life moving through it.',
    wait: 'At its centre, this home feels like a pause between chapters.',
    mend: 'At its centre, this home is asking to be looked after.',
    yield: 'At its centre, this home wants life to be simpler.',
  },
  tortoise: {
    advance: 'The hill at your back is solid, and you can build against it.',
    wait: 'What backs this household is its ability to last.',
    mend: 'The support behind the household needs some care of its own.',
    yield: 'The household is held up by quiet give and take.',
  },
  dragon: {
    advance: 'On the dragon’s side, something is ready to grow.',
    wait: 'On the dragon’s side, growth is still underground.',
    mend: 'On the dragon’s side, growth starts with putting things straight.',
    yield: 'On the dragon’s side, what wants to grow is breathing space.',
  },
  tiger: {
    advance: 'The tiger here is restlessness, and it settles when given a job.',
    wait: 'The tiger here is impatience with how things stand.',
    mend: 'The tiger here is a nuisance that has been put up with for too long.',
    yield: 'The tiger here lies down when nobody insists on winning.',
  },
  bird: {
    advance: 'The view from your door is open.',
    wait: 'The view from your door is misty for now, so look to what is near.',
    mend: 'What lies ahead is a spell of useful work.',
    yield: 'What lies ahead is a lighter way of living.',
  },
  first: {
    advance: 'The change begins with a push from you.',
    wait: 'The change begins before there is anything to show.',
    mend: 'The change begins with something that cannot stay as it is.',
    yield: 'The change begins with loosening your grip.',
  },
  second: {
    advance: 'Inwardly, you are steadied by keeping on the move.',
    wait: 'Inwardly, you are steadied by going slowly.',
    mend: 'Inwardly, you are steadied by taking proper care.',
    yield: 'Inwardly, you are steadied by expecting less of each day.',
  },
  third: {
    advance: 'At the threshold, the risk is hesitating too long.',
    wait: 'At the threshold, the risk is forcing the door.',
    mend: 'At the threshold, the risk is skipping what needs to be dealt with.',
    yield: 'At the threshold, the risk is pride.',
  },
  fourth: {
    advance: 'Once across, you can afford to be seen.',
    wait: 'Once across, take time to learn the ground.',
    mend: 'Once across, begin with whatever needs putting straight.',
    yield: 'Once across, tread lightly at first.',
  },
  fifth: {
    advance: 'At its height, the change carries you with it.',
    wait: 'At its height, the change asks for steady nerves.',
    mend: 'At its height, the change rearranges more than you planned.',
    yield: 'At its height, the change asks you to travel with less.',
  },
  top: {
    advance: 'You will know that it is done when your energy turns to something new.',
    wait: 'The ending will not be sharp, so do not strain to see it.',
    mend: 'Stop when the last thing has been put in its place.',
    yield: 'Stop a little sooner than you want to.',
  },
};
