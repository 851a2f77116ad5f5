export const TEXTS_1_TO_16 = {
  1: {
    image: 'Heaven turns above heaven, day after day, and never tires.',
    general:
      'Six unbroken lines: the force that starts things is yours to use. Its secret is timing, for the dragon lies low before it flies, and regrets only flying too high.',
    action: 'Give twenty minutes to the thing you keep meaning to start.',
    love: 'Someone has to speak first, and this card says it is you. Be plain about what you want, then leave room for an answer that you did not write.',
    career:
      'This is a time to originate: the proposal, the first draft, the plan nobody asked for. Lead by being the one who keeps going, and stop before leading turns into looming.',
    wealth:
      'Your own effort is the asset here, more than any windfall. Put it behind one venture that you understand, and set a ceiling before confidence sets one for you.',
    wellbeing:
      'There is plenty of energy about, and it sours when it has nowhere to go. Spend some daily, at a pace that you could keep up for a year.',
    home: 'The household is waiting for somebody to decide. Choose the project, name the day, and open the curtains wide while you begin.',
  },
  2: {
    image: 'Earth lies upon earth, wide enough to carry everything.',
    general:
      'Six open lines: strength that takes in a seed and brings it to harvest. The old text praises the mare, who goes astray when she leads and covers any distance when she follows.',
    action: 'Let someone finish a whole thought before you add yours.',
    love: 'Affection grows here by being given ground to stand on. Listen longer than feels natural, and accept care as readily as you hand it out.',
    career:
      'An idea needs someone to make it real, and that is honourable work. Take the brief, do it thoroughly, and let the finished thing speak of you.',
    wealth:
      'Think like a field, which gains by holding what falls on it. Regular, unexciting habits suit this time better than a clever stroke.',
    wellbeing:
      'Your body asks to be listened to before it is improved. Eat slowly, walk on real ground, and lie down when you are tired.',
    home: 'A home serves best when it can hold whatever the day brings in. Clear a broad surface and a soft seat, and leave both empty for whoever needs them.',
  },
  3: {
    image: 'Thunder stirs under rain, and a shoot pushes at hard ground.',
    general:
      'Beginnings are tangled, and the muddle is no sign that you chose badly. Sort the threads one at a time, and find helpers before you try to travel.',
    action: 'Write down the first three steps, and ask someone for help with one.',
    love: 'New feeling comes out awkwardly, in false starts and crossed messages. Give it time to find its shape before you ask what it is.',
    career:
      'The early days of any job feel like hunting in a forest without a guide. Find the person who knows the paths, and get the basics in order before promising results.',
    wealth:
      'Young ventures eat before they feed anyone. Keep the first outlay small, and write down where every coin goes while the sums are still simple.',
    wellbeing:
      'A new habit is at its weakest in the first fortnight. Make it so small that a bad day cannot stop it, and recruit a companion.',
    home: 'Boxes, lists and half-done corners belong to settling in. Finish one room so that you have somewhere calm from which to face the others.',
  },
  4: {
    image: 'A spring wells up at the mountain’s foot, not yet knowing its way.',
    general:
      'Not knowing is a fine place to stand, provided that you admit it. Ask once, sincerely, and act on the answer, since asking again and again only muddies the water.',
    action: 'Ask the question you have been embarrassed to ask.',
    love: 'You know less about this person, or about what you want, than you suppose. Be a beginner at them, and swap one assumption for a question.',
    career:
      'Go to the teacher; do not wait for the teacher to come to you. A season spent as an apprentice will outlast a season spent bluffing.',
    wealth:
      'If you cannot explain an offer to a child, you are not ready to sign it. Learn the terms first, and let your early mistakes be cheap ones.',
    wellbeing:
      'Advice from ten sources cancels itself out. Pick one trustworthy guide, learn the simple form properly, and practise it without shopping for another.',
    home: 'Your rooms have things to teach you about how you really live. Notice where the keys and coats land by themselves, and put the hooks there.',
  },
  5: {
    image: 'Clouds have climbed the sky, and the rain will come when it comes.',
    general:
      'What you need is on its way and cannot be hurried. The counsel is unusually pleasant: eat, drink and keep good company, so that you are fresh when the river can be crossed.',
    action: 'Cook something slow tonight, and do not check your messages while it simmers.',
    love: 'An answer pressed for is worth less than one that arrives by itself. Fill the interval with a life you enjoy, and stop watching the door.',
    career:
      'The decision rests with others for now, and chasing will not move it. Have your tools sharp and your papers ready for the day it lands.',
    wealth:
      'Impatience is the costliest item on the list. Let a tempting purchase sit for a week, and see whether it still calls to you.',
    wellbeing:
      'Bracing for something is tiring work that achieves nothing. Unclench, have a proper meal, and treat the pause as part of the journey.',
    home: 'The move or the makeover has its own season. Meanwhile live fully in the place you have, with the good plates on the table.',
  },
  6: {
    image: 'Heaven climbs while water sinks, and the two draw apart.',
    general:
      'You may well be in the right, and still lose by fighting to the end. Stop halfway, find a fair listener, and next time settle the terms at the start.',
    action: 'Concede one small point that you have been defending out of habit.',
    love: 'Winning this argument would leave you living with the loser. Look under the quarrel for the plain request that neither of you has made.',
    career:
      'Friction at work usually traces back to something left vague on the first day. Put the agreement in writing, and bring in a neutral person before positions harden.',
    wealth:
      'A contested sum can cost more to pursue than to split. Read the small print, keep your receipts, and prefer a decent settlement to a glorious one.',
    wellbeing:
      'Rehearsing your case at midnight keeps only you awake. Write the grievance down once, close the notebook, and let your jaw go slack.',
    home: 'The same squabble keeps starting in the same spot. Change the spot: a second shelf or a clear rota ends more rows than a speech does.',
  },
  7: {
    image: 'Water gathers unseen beneath the earth, as an army lives among farmers.',
    general:
      'There is strength enough, but it is scattered and needs a commander. Give it a just cause and simple rules, and treat the ranks generously.',
    action: 'Choose tomorrow’s one priority, and give it a fixed hour.',
    love: 'Devotion shows here as reliability: turning up, on time, again. Face the difficulty side by side, as allies with a plan.',
    career:
      'People will work hard for a leader who is clear and shares the mud. Say who does what by when, and do not let five hands hold the reins.',
    wealth:
      'Give every part of your income a post and a duty. A budget is only a muster roll, and stragglers are found by calling it regularly.',
    wellbeing:
      'Routine can carry you on the days when willpower deserts. Fix your hours for rising and resting, and be a kind officer to yourself.',
    home: 'A household runs on supply lines that nobody sees. Share out the chores by name, and give each thing a station to return to.',
  },
  8: {
    image: 'Water lies on the earth, and every stream finds the others.',
    general:
      'This is the time to join, and those who hang back find the circle closed. Choose your people with care, and leave a way out for any who would sooner go.',
    action: 'Say yes to an invitation, or send one, before evening.',
    love: 'Closeness holds when both are free to leave and neither wants to. If your heart has chosen, do not make it wait outside for proof.',
    career:
      'Good allies matter more just now than a good argument. Attach yourself to the team whose conduct you admire, and commit early.',
    wealth:
      'Some things come cheaper and safer when they are shared. Pool resources only with people whom you would trust with your door key.',
    wellbeing:
      'Company is a kind of nourishment, and you may be short of it. Do the walk or the class alongside others, where you would be missed.',
    home: 'A dwelling does not end at its walls. Learn a neighbour’s name, and draw your chairs close enough for easy talk.',
  },
  9: {
    image: 'Wind drives thick cloud across the sky, but no rain falls yet.',
    general:
      'Something slight is holding back something large, and force will not shift it. Polish the details and gather a little at a time until the cloud is heavy enough.',
    action: 'Improve one small thing that people see: a greeting, a signature, a doorstep.',
    love: 'A grand declaration would be too much for this moment. Light touches, often repeated, are what persuade a cautious heart.',
    career:
      'You have influence but not yet authority. Use it on tone, timing and presentation, and let the big proposal ripen in the drawer.',
    wealth:
      'Little amounts are the whole story for now. Catch the minor leaks, put the difference aside, and do not despise how slowly the jar fills.',
    wellbeing:
      'An overhaul is more than you have room for. Ten minutes of air, or bed a quarter of an hour sooner, is the right size of change.',
    home: 'The large renovation can wait its turn. New handles, a straightened picture and one orderly drawer will alter the mood surprisingly.',
  },
  10: {
    image: 'The lake lies under the sky, and someone steps softly behind a tiger.',
    general:
      'You are close to something more powerful than you are. Good manners and good humour get you past: the old text says that the tail is trodden on, and the tiger does not bite.',
    action: 'Reread one delicate message before sending it, and soften a line.',
    love: 'There is a tender subject between you, and it can be approached. Go lightly, ask permission, and keep the courtesy that you would show a stranger.',
    career:
      'You can say a bold thing to a senior person if you say it properly. Know your standing, observe the forms, and smile.',
    wealth:
      'The other party to this deal is bigger than you and wrote the rules. Follow the procedure exactly, and test each plank before putting weight on it.',
    wellbeing:
      'Respect your limits as you would a large animal. Attend to form and footing, and leave showing off to others.',
    home: 'Shared space stays sweet through small courtesies. Knock, lower your voice at night, and clear whatever people trip on in the passage.',
  },
  11: {
    image: 'Heaven has placed itself beneath the earth, and the two mingle like spring air.',
    general:
      'High and low are talking to each other, so everything grows. Enjoy it and use it, remembering that no plain goes on for ever without a slope.',
    action: 'Use the calm to settle one matter that would be harder in a storm.',
    love: 'Each of you is willing to take the lower seat, which is why things feel easy. Say aloud what is going well, so that you can find the way back to it.',
    career:
      'Word is travelling freely between those who decide and those who do. Bring forward your best idea while the doors stand open.',
    wealth:
      'Small outlays and fair returns are in balance. A mild season is the right one for mending the barn and laying something by.',
    wellbeing:
      'Mind and body are on speaking terms. Note what your days contain at present, because this is the recipe that you will want later.',
    home: 'Air and people both move well through a contented house. Open windows on opposite sides, and have someone round to eat.',
  },
  12: {
    image: 'The sky withdraws upward, the earth sinks, and nothing passes between them.',
    general:
      'The way is shut for now, through no failing of yours. Keep your standards, spend little of yourself, and decline prizes that come with strings, for a standstill also ends.',
    action: 'Stop pushing at one closed door for a week, and mark the date.',
    love: 'You are talking past each other, and more words will only add to the heap. Stay civil, keep your own warmth alive, and let the silence run its course.',
    career:
      'Good work is going unheard in this climate. Do not flatter your way through; build your skill out of sight until the weather turns.',
    wealth:
      'Little is flowing in either direction. Live plainly for a while, and be wary of anyone who offers a short cut out of a dry spell.',
    wellbeing:
      'Flat days are a season and not a verdict on you. Ask less of yourself, keep the basics going, and tell someone how it is.',
    home: 'People can share a roof and live on separate floors of the mind. Unblock one doorway, and keep a lamp on in the room where paths might cross.',
  },
  13: {
    image: 'A fire burns under open sky, and people come to it from all sides.',
    general:
      'Fellowship formed in the open can cross great rivers. It fails only when it shrinks into a clique, so name the common aim and let unlike people in.',
    action: 'Start a conversation with someone outside your usual circle.',
    love: 'Friendship is the sound timber in this bond. Find something beyond yourselves to care about together, and keep no hidden agenda in the bushes.',
    career:
      'The task is too large for one department or one sort of mind. Share what you know where everyone can see it, and recruit across the fence.',
    wealth:
      'Joint undertakings go well when the books lie open on the table. Make sure that each person can say what the money is for.',
    wellbeing:
      'You keep going longer when the effort is shared and out of doors. Look for a club, a team or a Saturday crowd in the park.',
    home: 'Every home needs a hearth, even if it is only a kitchen table. Make yours the kind at which an extra chair is no trouble.',
  },
  14: {
    image: 'The sun stands high in heaven and lights everything you have.',
    general:
      'You hold more than you have counted, and it came through being open-handed. A big wagon is for carrying things somewhere, so decide what your plenty is for.',
    action: 'List ten things that you have enough of, and share one.',
    love: 'There is a great deal of love available, and no need to ration or guard it. Be lavish with praise, and wear your luck modestly.',
    career:
      'Talent and backing are gathered around you. Hold the centre lightly, give credit by name, and able people will want to stay.',
    wealth:
      'Having is a skill distinct from getting. Take a full inventory, give a portion away, and keep pride out of the accounts.',
    wellbeing:
      'Count what your body does well before listing its faults. Feast when there is a feast, and know the pleasant moment to stop.',
    home: 'Your cupboards hold good things that never see daylight. Bring the best into use, and pass the duplicates to someone setting up house.',
  },
  15: {
    image: 'A mountain stands hidden inside the level earth.',
    general:
      'This is the one hexagram in which every line is favourable. What is full gets emptied and what is low gets filled, so take the lower place and finish the job.',
    action: 'Do one useful thing, and tell nobody.',
    love: 'Being easy to live with is an underrated form of romance. Apologise without a footnote, and notice who has been carrying more.',
    career:
      'Solid work, plainly reported, travels further than you think. Neither boast nor shrink: state what you did and move on to what remains.',
    wealth:
      'Live a little below what you could afford to display. Trim where there is too much, and move it to where there is too little.',
    wellbeing:
      'Aim for the middle of your range instead of the edge. A moderate effort that you complete beats a heroic one that you abandon.',
    home: 'Rooms need not impress anybody to be deeply comfortable. Even things out, taking from the crowded corner to furnish the bare one.',
  },
  16: {
    image: 'The first thunder of spring rolls out of the ground, and everything wants to dance.',
    general:
      'The mood is with you, and people will move gladly if the rhythm suits them. Prepare well, then sound the drum, but do not mistake the excitement for the deed.',
    action: 'Put on music, and get everything ready for the thing you look forward to.',
    love: 'Delight is catching, so let yours show. Plan something to look forward to together, since the anticipation is half the gift.',
    career:
      'You can rally people now without pushing them. Pitch the idea along the grain of what they already want, and have the next step ready when they say yes.',
    wealth:
      'High spirits loosen purse strings. Decide on the figure for fun before the band starts, and then enjoy every bit of it.',
    wellbeing:
      'Movement that feels like play is the kind you will repeat. Dance in the kitchen, sing on the stairs, and let that count.',
    home: 'The place could do with some noise. Set a date for a gathering, and let the deadline sweep the floors for you.',
  },
};
