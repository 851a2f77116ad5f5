export const TEXTS_17_TO_32 = {
  17: {
    image: 'Thunder has gone to rest inside the lake, as one goes indoors at dusk.',
    general:
      'To be followed, first learn to follow. Move with the hour, choose carefully whose lead you take, and when evening comes, go in and rest.',
    action: 'Let someone else choose the plan, and go along wholeheartedly.',
    love: 'Take turns at leading, as dancers do. You cannot keep every admirer and one true companion, so let the lesser attachment go.',
    career:
      'The situation has moved on from your plan, and it is wiser than the plan. Serve what is really needed, under someone worth learning from.',
    wealth:
      'Adjust your spending to the life you have now. Before going along with a crowd, find out who is at the front of it and why.',
    wellbeing:
      'Daylight is a better timetable than the one on your phone. Wind down when the sky does, and let tiredness have the last word.',
    home: 'Let the house change with its people and its seasons. Move the chair to where the sun now falls, and dim the lamps after supper.',
  },
  18: {
    image: 'Wind is trapped below the mountain, and what is never aired begins to spoil.',
    general:
      'What neglect has damaged, work can restore, even if the neglect was someone else’s. Think for three days before you begin, and watch for three days after.',
    action: 'Fix, or throw out, one thing that has been broken for over a month.',
    love: 'An old pattern is at work, perhaps one learnt at a parent’s table. Name it without blame, and try the next scene a different way.',
    career:
      'You have inherited a mess, and clearing it may be the making of you. Learn how it came about before you tear anything out.',
    wealth:
      'Something has been left unopened for too long. Go through the old statements and forgotten subscriptions, because dread is usually larger than the figure.',
    wellbeing:
      'A matter that you keep putting off deserves a proper look. Book the overdue appointment, and retire one habit that has gone stale.',
    home: 'Look behind things for the drip, the damp and the jar from two summers ago. An afternoon of mending lifts the air of the whole place.',
  },
  19: {
    image: 'The bank leans over the lake, and the year leans towards spring.',
    general:
      'Good things are approaching, and you should go to meet them. The opening will not last past its season, so give it your close and generous attention now.',
    action: 'Visit in person someone whom you would normally message.',
    love: 'The distance is closing, and a step from you would halve it. Come near with warmth and curiosity, and without a list of improvements.',
    career:
      'Your influence is growing, so spend it down where the work is done. Teach patiently, and start the important thing while the tide is making.',
    wealth:
      'Conditions are kinder than they were. Look closely at the chance in front of you, and plan from the outset for the leaner month that follows any spring.',
    wellbeing:
      'Sap is rising, and it is a good moment to begin again. Build the habit now that you will lean on when the days shorten.',
    home: 'Get down to the level at which your home is lived in. See it from the child’s height or the guest’s chair, and make the entrance more welcoming.',
  },
  20: {
    image: 'Wind passes over the land, seen from the top of a lookout.',
    general:
      'The hands are washed and the offering not yet made: this is the hush before acting. Look at the whole scene, your own part included, and know that others are looking to you.',
    action: 'Sit by a window for ten minutes, and only notice things.',
    love: 'Peering through a crack in the door shows you a sliver of a person. Watch what they do over time, and ask what they see when they watch you.',
    career:
      'Climb high enough to see how the whole business fits together. Tour it, take notes, and remember that your conduct is teaching somebody.',
    wealth:
      'Observe before you alter anything. A month of simply recording what comes and goes will tell you more than any tip.',
    wellbeing:
      'Become a friendly witness to your own days. See what reliably leaves you brighter or duller, and hold off judging either.',
    home: 'Stand at your front door as though you had never been inside. Whatever meets the eye first is setting the tone for all the rest.',
  },
  21: {
    image: 'Lightning and thunder arrive together, like jaws closing on something tough.',
    general:
      'An obstacle sits between things that belong together, and it will not melt. See it clearly, bite through it once, and make the remedy fit the offence.',
    action: 'Make the awkward call first, before anything else.',
    love: 'Something unsaid is stuck between you like gristle. Deal with that one matter directly and fairly, without serving up the whole history.',
    career:
      'A rule is being bent, or a blockage indulged, and everyone knows it. Establish the facts, act in proportion, and be done.',
    wealth:
      'Chase what you are owed, and challenge the charge that looks wrong. Firmness over a small breach spares you a large one.',
    wellbeing:
      'You already know which habit is in the way. Give it one clear rule with no exceptions, which is easier to keep than a vague intention.',
    home: 'A house rule means nothing until it is upheld. Agree on it out loud, and while you are at it, free the door that always sticks.',
  },
  22: {
    image: 'Firelight at the mountain’s foot makes every rock and leaf glow.',
    general:
      'Beauty eases small matters and should not decide great ones. Take pleasure in the form, and note that this hexagram ends in plain white, the finest ornament of all.',
    action: 'Make one ordinary thing beautiful: a plate, a page, a windowsill.',
    love: 'Dress up, light the candle and enjoy the ceremony of it. Then check that you also like each other on a wet weekday morning.',
    career:
      'Presentation deserves an hour of your care, though not the whole week. Make the work handsome, and judge the serious question on substance alone.',
    wealth:
      'Gloss adds to the price more than to the worth. Allow yourself a small lovely thing, and strip the wrapping off any large one before deciding.',
    wellbeing:
      'Grooming and good clothes can honestly lift a day. Just do not let the mirror be the only one who is asked how you are.',
    home: 'Low, warm light flatters a room more than new furniture does. Show one fine object with space around it, and put its rivals away.',
  },
  23: {
    image: 'Rain and years wear the mountain down onto the plain.',
    general:
      'Something is coming to its end, and propping it up wastes your strength. Stay still and look after the base, for one large fruit remains uneaten, and it holds the seed.',
    action: 'Let go of one thing that is already finished.',
    love: 'A version of this bond, or of your hopes for one, is peeling away. Do not force a decision while it falls; see what is still alive underneath.',
    career:
      'The ground under a role or a project is thinning. Launch nothing, be good to the people below you, and keep hold of the skill that you could plant elsewhere.',
    wealth:
      'This is a time for guarding the floor and forgetting the ceiling. Shed the costs that belong to an earlier life, and leave the seed corn alone.',
    wellbeing:
      'You have been running on the outer layers, and they are worn. Cancel what can be cancelled, and go to bed as if it were an appointment.',
    home: 'Attend to what everything else rests on: floors, frames and the legs of the bed. Strip back what is flaking before you think about colour.',
  },
  24: {
    image: 'At midwinter, thunder lies deep in the earth, and one bright line comes back.',
    general:
      'The turn has come, though it is still very small. Go back to the path without scolding yourself, and shelter the new light instead of putting it straight to work.',
    action: 'Take up again, for five minutes, something that you used to love.',
    love: 'Warmth is finding its way back after a cold stretch. Meet it simply, and do not demand an account of where it has been.',
    career:
      'A wrong turning costs little if you retrace it soon. Go back to the work that first drew you in, and restart on a small scale.',
    wealth:
      'The sensible habit that you dropped is still where you left it. Resume with a token amount, and let it gather pace by itself.',
    wellbeing:
      'Energy comes home by inches, like daylight in January. Guard the first of it, and do less than you feel able to.',
    home: 'Coming home deserves a small ritual. Put a light and a clear shelf by the door, and restore one thing to the way you liked it.',
  },
  25: {
    image: 'Thunder moves under heaven, and each creature answers in its own nature.',
    general:
      'Act from the first honest impulse, before calculation gets to it. Plough for the sake of the ploughing, and if chance takes something from you, do not read it as a judgement.',
    action: 'Do one kind thing on impulse, with no thought of return.',
    love: 'Tactics would spoil this. Say what you feel in the words that come, and let yourself be liked, or not, as you are.',
    career:
      'Do the task in front of you well, without one eye on who is watching. Straight dealing will cope with surprises that no scheme could foresee.',
    wealth:
      'Do not spend a harvest that is still in the ground. Earn in ways that you could describe to anyone, and keep a margin for plain bad luck.',
    wellbeing:
      'Hunger, thirst and sleepiness are honest messengers. Answer them promptly, and give the gadgets and scores a day off.',
    home: 'Arrange the place for the people who really live in it. If you never dine formally and always read on the floor, furnish for that.',
  },
  26: {
    image: 'Heaven itself is stored inside the mountain.',
    general:
      'Great power is being held back so that it can grow greater. Study what wise people did before you, practise daily, and the restraint will turn into range.',
    action: 'Read ten pages by someone who mastered what you are attempting.',
    love: 'Strong feeling becomes trustworthy when it can be held without spilling. Let it deepen for a while, and learn each other’s histories.',
    career:
      'The delay is an apprenticeship in disguise. Drill like a charioteer, because the work that is coming will take you well beyond your own doorstep.',
    wealth:
      'A full storehouse gives you the freedom to say no. Add to it steadily, and fence it off from your own passing enthusiasms.',
    wellbeing:
      'Stamina is laid down in layers, with rest between them. Finish each effort with something still in hand.',
    home: 'Good storage is the hidden half of a calm room. Stock the pantry, and give the family’s books and papers a dry, honoured shelf.',
  },
  27: {
    image: 'Thunder under a mountain: one jaw moves, and the other keeps still.',
    general:
      'The six lines draw an open mouth. You can know people by what they feed, so watch what you take in and what you let out as words.',
    action: 'Eat one meal sitting down, with no screen in sight.',
    love: 'A bond lives on what it is fed each day, and most of that is talk. Ask what makes the other feel cared for, as it may not be your own favourite dish.',
    career:
      'Consider whether this work feeds you or only fills you. Give time to the people and skills that you want to see grow, and starve the gossip.',
    wealth:
      'Your spending is a portrait of your appetites. Sort what sustains you from what merely passes the time, and stop eyeing the next person’s bowl.',
    wellbeing:
      'Diet includes news, noise and company as well as food. Choose each a little more deliberately, and chew.',
    home: 'The kitchen is asking for attention. Clean the stove, use every burner in turn, and put the wholesome things at eye level.',
  },
  28: {
    image: 'The lake has risen over the trees, and the roof beam sags.',
    general:
      'The weight is more than the structure was built for, and ordinary measures will not do. Move promptly and gently, and be willing to stand alone in it.',
    action: 'Take one commitment off your list, and tell the person concerned.',
    love: 'Too much is resting on one person, or on one hope. Redistribute it now, even if the arrangement that works looks odd from outside.',
    career:
      'Being capable has earned you more than anybody could carry. Say so before the beam cracks, and propose a different structure instead of longer hours.',
    wealth:
      'Obligations are heavy in the middle and thinly supported at the ends. Lighten the largest first, and take proper advice early if the sums will not meet.',
    wellbeing:
      'Strain that has become normal is still strain. Put something down this week, and let another person see how much you were holding.',
    home: 'Look for the bowed shelf and the overloaded socket. The house is holding more than it should, and a carload needs to leave.',
  },
  29: {
    image: 'Water follows water through the gorge, filling each hollow and flowing on.',
    general:
      'One difficulty comes on the heels of another. Do as water does: stay true to your nature, fill the place where you are, and move on when it brims.',
    action: 'Name the next small step, take it, and think no further tonight.',
    love: 'These are deep waters, and cleverness will not get you across. A simple, sincere gesture, like a bowl passed through a window, is enough.',
    career:
      'The same hard problem keeps returning, and it is making you skilful. Aim for small gains, keep your word, and do not thrash.',
    wealth:
      'Where you cannot see the bottom, do not dive. Cover the essentials, and never try to win back a loss with a bigger risk.',
    wellbeing:
      'Low stretches are got through an hour at a time. Hold on to the plain routines, and reach for a friend or a professional sooner than pride suggests.',
    home: 'Let home be the dry ledge above the torrent. See to the taps and gutters, and light the darkest passage.',
  },
  30: {
    image: 'Flame rises on flame, bright because it clings to the wood.',
    general:
      'Clarity is yours, and like any fire it depends on what feeds it. Attach yourself to what is worthy, and tend it as patiently as one keeps a cow.',
    action: 'Light a candle, and thank someone on whom you depend.',
    love: 'Needing someone is no weakness, for every flame needs its log. Aim for the steady glow, since a sudden blaze leaves little by morning.',
    career:
      'You can see the matter clearly and make others see it too. Explain, publish or present, and acknowledge the sources of your light.',
    wealth:
      'Shine a lamp on exactly where your income comes from. Look after that source, and check how fast you are burning through it.',
    wellbeing:
      'Bright minds burn late and then gutter. Rest your eyes, and take on fuel before you are down to embers.',
    home: 'Light is the first furnishing. Wash the windows, replace the dead bulbs, and give the evening a single warm centre.',
  },
  31: {
    image: 'A lake rests in the hollow of a mountain top, and each feeds the other.',
    general:
      'Two things are moving each other without trying. The summit holds water because it is hollow, so keep some emptiness in you for others to enter.',
    action: 'Tell someone, simply, what you like about them.',
    love: 'This is the hexagram of courtship, and the pull is felt on both sides. Woo by putting yourself second, however long you have known each other.',
    career:
      'Rapport will open what argument cannot. Go into the room ready to be changed, and notice which people and projects quicken you.',
    wealth:
      'Notice what is tugging at you, and who arranged for it to tug. The good bargain is one that both sides would happily make again.',
    wellbeing:
      'Feelings arrive in the body first, from the toes upward. Stop now and then to ask where this one has lodged.',
    home: 'Keep the things to which you respond, and question the rest. Chairs and lamps set in pairs invite two people to linger.',
  },
  32: {
    image: 'Thunder and wind travel together, always moving and always the same.',
    general:
      'What lasts is not what stands still, but what keeps renewing itself on one course. Hold your direction, and do not demand depth from something just begun.',
    action: 'Repeat one good habit at the same hour as yesterday.',
    love: 'After courtship comes the long, interesting middle. Keep the small rituals going, and let them alter as the two of you do.',
    career:
      'Staying the course is the bold choice at present. Only make sure that there is game in the field, since persistence cannot make up for the wrong spot.',
    wealth:
      'A dull plan followed for years asks more character than a brilliant one. Make it automatic, and stop pulling it up to inspect the roots.',
    wellbeing:
      'What you do most days outweighs what you do occasionally. Settle on a rhythm that survives holidays and bad weather.',
    home: 'Households are held together by things that happen every week. Keep the shared meal, and buy only what you would be glad to repair.',
  },
};
