export const TEXTS_33_TO_48 = {
  33: {
    image: 'The mountain climbs, and the sky calmly stays out of reach.',
    general:
      'Withdrawing at the right moment is a form of strength. Go early, go politely and without bitterness, and you keep everything that matters for another day.',
    action: 'Decline one thing pleasantly, without giving a reason.',
    love: 'A little distance would do more good than another talk. Step back with kindness, so that it reads as breathing space and not as punishment.',
    career:
      'This contest is not worth what it would take from you. Hand over tidily, stay on good terms, and save your powers for better ground.',
    wealth:
      'Knowing how to leave is half of any venture. Review what you are in only from inertia, and find out what an orderly exit involves.',
    wellbeing:
      'You need some hours in which nobody can reach you. Take them before you are desperate, and leave the phone in another room.',
    home: 'Everyone under a roof needs somewhere to be alone. A chair turned to the window, with a wall behind it, will serve as a hermitage.',
  },
  34: {
    image: 'Thunder rolls across the top of heaven.',
    general:
      'You have real force now, and the only question is its use. The ram that charges the hedge gets its horns stuck, so take the open gate and do what is right.',
    action: 'Spend your best hour on the hardest task, then stop.',
    love: 'Your feelings carry more weight than you realise, and can flatten a quieter voice. Use that strength to protect, and ask before you steer.',
    career:
      'Momentum is on your side, so there is no call to shove. Press ahead through proper channels, and leave opponents their dignity.',
    wealth:
      'Feeling strong is when people overreach. Negotiate firmly, and stake nothing that you would need in order to back out.',
    wellbeing:
      'Vigour wants using, so lift, climb or dig. Warm up first, and do not let pride choose the weight.',
    home: 'Now is the moment for the heavy job: the wardrobe, the shed, the overgrown hedge. Measure the doorway before you heave.',
  },
  35: {
    image: 'The sun lifts clear of the earth, and the whole plain brightens.',
    general:
      'Progress comes easily, and it is being noticed. Rise as the sun does, by clearing away what dims you, and do not fret over each gain and loss.',
    action: 'Show someone a piece of work that you have kept to yourself.',
    love: 'Things are growing clearer and warmer between you. Let the affection be seen in daylight, among friends and family.',
    career:
      'Those above you are ready to listen, and perhaps to reward. Step forward, and bring along the people who helped you get there.',
    wealth:
      'It is a fair moment to ask what your work is worth. If more comes in, decide its purpose before your habits expand to meet it.',
    wellbeing:
      'Mornings are your ally at present. Get outside early, and take encouragement from how far you have already come.',
    home: 'Find where the first light enters, and clear its path. Breakfast in that spot will start the whole household better.',
  },
  36: {
    image: 'The sun has gone down into the earth, and is shining still.',
    general:
      'The surroundings do not welcome your brightness just now. Veil it without letting it go out, as a lantern is carried under a coat through wind.',
    action: 'Write down one thing that you know to be true, and keep it private.',
    love: 'A hurt has made you careful, and that is allowed. Show your tenderness only where it has been handled well, and do not conclude that it was a mistake to have it.',
    career:
      'Being the cleverest in this room is not safe or useful. Do sound work, keep your own counsel and your own records, and look about quietly.',
    wealth:
      'Discretion suits your affairs at the moment. Keep what you have out of conversation, and maintain a reserve that is yours alone.',
    wellbeing:
      'Putting on a face all day uses a great deal of oil. Find one person with whom you can take it off, and let the nights be properly dark.',
    home: 'When the world is harsh, the inside of a home matters more than its front. Draw the curtains, and make one corner glow.',
  },
  37: {
    image: 'Warm wind rises from the hearth and goes out into the world.',
    general:
      'Order spreads from the inside outward. When each person has a real part, and words are backed by conduct, the household holds, and so does all that it touches.',
    action: 'Keep one small promise made to someone at home.',
    love: 'Love is living in the practical arrangements just now. Talk over who does what, and make sure that the division was chosen and not merely inherited.',
    career:
      'A team works like a family, for better and worse. Make the roles clear, and be the same person on Friday that you were on Monday.',
    wealth:
      'Prosperity begins with whoever keeps the household book. Sit everyone concerned at one table, and agree on what comes first.',
    wellbeing:
      'Your habits are catching, and so are those of the people you live with. Change the shared supper or the shared bedtime, and nobody has to struggle alone.',
    home: 'This card is at home here, and it points to the stove. Cook, gather, and be neither so strict that no one laughs nor so lax that no one helps.',
  },
  38: {
    image: 'Fire leaps up and the lake seeps down, like two sisters with different plans.',
    general:
      'You see things differently, and great joint ventures must wait. Small agreements are still possible, and the mud-covered monster on the road may prove to be a friend.',
    action: 'Find one point on which you agree with someone who irritates you.',
    love: 'You are two people, which is both the trouble and the attraction. Check your darkest reading of their behaviour against the facts before you act on it.',
    career:
      'Aims have diverged, and a show of unity would fool nobody. Co-operate on something minor, and try an informal word in the corridor.',
    wealth:
      'One of you saves and the other spends, or you are both by turns. Keep separate pots for separate aims, and share only what is agreed.',
    wellbeing:
      'Part of you wants rest while another part wants to run. Give each its own hour instead of making them fight over all of them.',
    home: 'Tastes clash under this roof, and blending them yields only beige. Let each person have one territory to arrange without comment.',
  },
  39: {
    image: 'Water ahead and a steep mountain behind: the road gives out.',
    general:
      'Pressing on brings more trouble, and turning back brings help. Take the easy ground for now, seek good advice, and ask what the obstacle shows you about yourself.',
    action: 'Ask one capable person for help with the thing that is stuck.',
    love: 'You have hit the same wall from several angles. Leave off blaming, look at your own half of it, and consider a wise third party.',
    career:
      'The direct route is closed, however hard you work at it. Fall back among colleagues, and return by the longer road with company.',
    wealth:
      'A setback calls for a revised route and no heroics. Speak early to whoever can ease the terms, as people help more readily before a deadline.',
    wellbeing:
      'When you are limping, in body or in spirit, distance is the wrong goal. Choose the level path, and let somebody qualified take a look.',
    home: 'Something in the layout makes every day slightly harder. Walk your usual route with full hands, and move whatever you have to edge around.',
  },
  40: {
    image: 'The storm breaks, the rain falls, and every bud splits open.',
    general:
      'The knot is coming loose. Finish quickly whatever still needs doing, forgive what can be forgiven, and get back to ordinary life without a victory parade.',
    action: 'Forgive one small debt or slight, and do not mention it.',
    love: 'The air has cleared, or is about to. Let the offence wash away entirely, and keep no copy for future use.',
    career:
      'Pressure is lifting, which leaves a short time for tying off loose ends. Do that promptly, and free yourself from the hangers-on of the crisis.',
    wealth:
      'Use any slack to undo a binding obligation. Closing one small account for good brings more ease than a treat would.',
    wellbeing:
      'Your shoulders have not yet heard that the emergency is over. Breathe out at length, take a long bath, and cry or laugh if it comes.',
    home: 'Throw the windows open after rain. Take out whatever reminds you of a hard time, and let the rooms go back to normal.',
  },
  41: {
    image: 'The lake gives up its mist, and the mountain above grows green.',
    general:
      'Something is being taken from one place to enrich another. Less is no disgrace: two plain bowls, sincerely offered, are enough for any ceremony.',
    action: 'Give up one small comfort for a day, and notice what takes its place.',
    love: 'Give up a little of being right, or of being busy, for this person’s sake. Do not give so much that there is nobody left to love.',
    career:
      'Cut the list until what remains can be done properly. A sacrifice of scope or status now goes to feed something higher.',
    wealth:
      'Simplify without shame. Choose the two or three expenses that really matter to you, and let the others evaporate.',
    wellbeing:
      'A crowded life is eased more by subtraction than by addition. Take away one late night or one source of irritation before starting any regime.',
    home: 'The room wants something removed. Carry out one object at a time until what is left can breathe.',
  },
  42: {
    image: 'Wind and thunder lend each other strength.',
    general:
      'This is a time of increase, and it favours going somewhere. When you see something good, copy it; when you find a fault, drop it; and pass the benefit downward.',
    action: 'Borrow one good habit from a person you admire, starting now.',
    love: 'Generosity multiplies here, as each kindness prompts the next. Be the one who gives first, and keep no tally.',
    career:
      'Support is available for an ambitious step. Take it while it is offered, and choose the project that does most for other people.',
    wealth:
      'Gain is meant to circulate, and goes stale when clutched. Favour tools, learning and the people who depend on you over display.',
    wellbeing:
      'Good habits are feeding one another at present. Add a second to the one that is working, while the wind is behind you.',
    home: 'An improvement made now will be felt by everyone. Put it where the least-considered member of the household benefits, and add a growing plant.',
  },
  43: {
    image: 'The lake has risen to the sky, and the cloudburst is a moment away.',
    general:
      'One last obstruction remains, and it must be named openly. Be resolute and unarmed: tell the truth, warn your own side first, and do not fight on its terms.',
    action: 'State one decision aloud to the person whom it affects.',
    love: 'It is time to say the thing clearly, whether it is yes or no. Speak without heat, and do not soften it into something that can be misheard.',
    career:
      'Bring the matter to the proper forum, with evidence. Advance by proposing what is better, which works where attacking what is bad does not.',
    wealth:
      'What piles up too high invites a spill. Make the decision that you have been circling, and distribute what ought to be distributed.',
    wellbeing:
      'A half-quit habit keeps its roots. Tell people what you have resolved, and put something pleasant in the gap.',
    home: 'One last pile has survived every tidying. Announce its departure to the household, and see it out of the door.',
  },
  44: {
    image: 'A wind gets up under heaven and touches everything it meets.',
    general:
      'Something has turned up uninvited, small and rather charming. Meet it courteously, and see what it might grow into before you give it a key.',
    action: 'Sleep on one attractive offer before you reply.',
    love: 'A sudden spark is exciting and tells you very little. Enjoy the meeting, and make no vows until you have seen an ordinary month.',
    career:
      'A chance contact or a stray request could take over more than you intend. Be open to it, and apply the brake while it is still light.',
    wealth:
      'The offer that comes looking for you has its own reasons. Small recurring charges and easy credit are simplest to refuse at the door.',
    wellbeing:
      'Just this once is how most habits introduce themselves. Notice what has lately crept into your evenings, and decide whether it may stay.',
    home: 'Mind what crosses the threshold, from free furniture to the first moth. A draught or a stain is easily dealt with in its first week.',
  },
  45: {
    image: 'Waters collect into a lake upon the earth, and people collect around a shrine.',
    general:
      'A gathering needs a centre and something worth honouring. Give generously to the occasion, and prepare for the jostling that comes wherever many meet.',
    action: 'Fix a date to bring a few people together.',
    love: 'A bond is strengthened by being woven among others. Meet each other’s people, or if you are looking, go where your own kind assemble.',
    career:
      'Get everybody into one room, and remind them what it is all for. Collect yourself first, since a group takes its tone from whoever convenes it.',
    wealth:
      'Scattered sums are hard to look after. Bring them into one view, and set a share aside for the unforeseen.',
    wellbeing:
      'Your attention is spread over too many places. Call it in with a daily ceremony, however slight, and sing or eat with others when you can.',
    home: 'Give the household a focus: photographs of those who came before, or a table that seats everyone. Check the locks and alarms before the guests arrive.',
  },
  46: {
    image: 'A tree grows up through the earth, bending round stones and never pausing.',
    general:
      'You are climbing by effort, one step upon another, and nothing is in the way. Go and see the person who can help, and do not be anxious about it.',
    action: 'Write to someone further along the path, and ask for twenty minutes.',
    love: 'Trust is growing at the pace of wood, too slowly to watch and strong enough to build with. Take the next natural step.',
    career:
      'Advancement comes from accumulated competence, and yours is adding up. Ask for the meeting with the senior person, who is likelier to welcome it than you fear.',
    wealth:
      'Heap up the small to make the high. Raise what you put by a notch at a time, so that you hardly feel the stair.',
    wellbeing:
      'Add a little to what you managed last week, and no more. Keep a record, because slow gains are invisible from inside.',
    home: 'Improve the place in stages, from the ground up. A tall plant or an upward lamp will lift a low room meanwhile.',
  },
  47: {
    image: 'The water has drained from the lake, and a tree stands boxed in by walls.',
    general:
      'Resources are low, and explanations are not being believed. Save your breath, keep your good cheer where nobody can confiscate it, and let this show you what you are made of.',
    action: 'Stop explaining yourself in one matter, and take a rest instead.',
    love: 'Neither of you has much to give at present, and talk comes out wrong. Sit together without solving anything, and let deeds carry the message.',
    career:
      'You are constrained and under-credited, and protest will not mend it yet. Do the essential part faithfully, and keep hold of why you began.',
    wealth:
      'When the pond is low, count what is left without flinching. Put needs in order, accept help that is honestly offered, and remember that a balance is not a character reference.',
    wellbeing:
      'This is tiredness of the sort that pushing makes worse. Treat it as real, and tell someone who can take a share.',
    home: 'The walls feel close just now. Clear a single windowsill so that the eye has somewhere to go, and get out once a day.',
  },
  48: {
    image: 'The town may be moved, but the well stays where it is.',
    general:
      'The source is deep and does not run out, but it needs a long enough rope and a sound jug. Look after whatever you and others draw from.',
    action: 'Spend a quarter of an hour on something that always restores you.',
    love: 'Beneath the changes, what each of you needs has stayed the same. Let the rope down further than small talk reaches.',
    career:
      'You have clear water that nobody is drinking. Reline your skills, and make it easier for people to find and use what you know.',
    wealth:
      'Look to the thing that produces your living, and not only to the bucketful. Upkeep is dull to pay for and dearer to skip.',
    wellbeing:
      'You cannot keep pouring for others from a silted spring. Go back to sleep, water and quiet, the three that have always worked.',
    home: 'Unglamorous systems keep a house alive. Service the boiler, clear the drains, and look after the spot where everyone comes to fill a glass.',
  },
};
