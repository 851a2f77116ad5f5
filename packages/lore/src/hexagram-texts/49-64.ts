export const TEXTS_49_TO_64 = {
  49: {
    image: 'Fire burns within the lake, and an animal sheds its coat.',
    general:
      'The old form has had its day. Change it thoroughly, but only when the time is ripe and the matter has been talked over three times, for then you will be believed.',
    action: 'Replace one arrangement that suited the person you used to be.',
    love: 'The terms on which you began no longer fit who you are. Renegotiate them openly, since a new skin is how living things stay whole.',
    career:
      'Tinkering has reached its limit, and a real change is due. Build the case, win the trust, and pick the date with care.',
    wealth:
      'Arrangements made for another stage of life need redrawing. Review them from a blank page, and switch once instead of fidgeting.',
    wellbeing:
      'You are in a different season, and the old regimen belongs to the last one. Expect to feel raw for a while as the new one grows in.',
    home: 'A room may need a new purpose altogether. Ask those who use it, then change it in one go.',
  },
  50: {
    image: 'Wood feeds the fire, and in the bronze pot raw things become a feast.',
    general:
      'You have the ingredients, and a vessel to transform them. Tip out the stale remains, stand squarely on your feet, and make something fit to offer.',
    action: 'Make a proper meal from what you already have, and share it.',
    love: 'Two lives are simmering into something that neither was alone. Keep the heat even, and empty out what was left over from earlier loves.',
    career:
      'Your abilities are finding their proper use. Take the position that fits them, and no more than your legs will bear, or the dinner ends up on the floor.',
    wealth:
      'Raw means become worth through skill and time. Think about what you could refine or combine before you go shopping for more.',
    wellbeing:
      'Warm, slow and regular is the recipe. Give experiences time to be digested, just as you would a good stew.',
    home: 'Bring out the heavy pot and the inherited dish. A home gains dignity from things made in it and served with some ceremony.',
  },
  51: {
    image: 'Thunder comes, and comes again, and afterwards there is laughter.',
    general:
      'A jolt wakes you, and it is right to be shaken. The one to imitate is the celebrant who hears it a hundred miles around and does not spill the ladle.',
    action: 'When something startles you, take three slow breaths before you answer.',
    love: 'A surprise shows each of you what you would hate to lose. Let the noise die away before responding, and then say that.',
    career:
      'Sudden news rearranges the board. Keep hold of the task in your hands, and do not chase what scatters, as much of it comes back.',
    wealth:
      'Treat a fright as a free drill. Make no move in the first alarm, then see how you would manage if it happened in earnest.',
    wellbeing:
      'Your nerves are ringing like a struck bell. Walk it off, go easy on the coffee, and let a good laugh finish the job.',
    home: 'Be ready for the bang in the night. Know where the torch and the stopcock are, and quieten the door that slams.',
  },
  52: {
    image: 'Mountain stands beside mountain, and neither is going anywhere.',
    general:
      'Stop when it is time to stop. Let the back grow quiet, keep your thoughts within the place where you are, and the next movement will start from solid ground.',
    action: 'Sit upright and do nothing at all for five minutes.',
    love: 'Not every silence needs filling, nor every feeling acting on. Rest in your own company, or beside theirs, and want nothing for an evening.',
    career:
      'Keep to your own remit, and let other people’s problems pass by. A deliberate halt now is part of the work.',
    wealth:
      'Doing nothing is a decision, and sometimes the skilled one. Leave things where they lie, and check them less often.',
    wellbeing:
      'Calm starts in the spine and reaches the mind later. Do not force it; sit, soften, and let the breath settle by itself.',
    home: 'A home needs one place where nothing flashes or hums. Put a solid wall behind the bed, and stop rearranging for now.',
  },
  53: {
    image: 'A tree grows slowly on the mountain, and wild geese come in by stages.',
    general:
      'Shore, rock, plateau, treetop: the geese reach the heights in order. What develops at its proper pace puts down roots that no gale can lift.',
    action: 'Do the very next step of a long plan, and not the one after.',
    love: 'This is the card of the long betrothal, and geese pair for life. Let every stage be fully lived before the next is proposed.',
    career:
      'Your standing is being built in the right sequence. Get the qualification, serve the term, and be seen from far off in the end.',
    wealth:
      'Slow growth on a windy slope makes the densest timber. Distrust anything that offers to skip the stages.',
    wellbeing:
      'Change that holds is almost too gradual to boast about. Think in seasons, and find a safe perch at each level.',
    home: 'A home is accumulated and cannot be installed. Live with a room through some weather before you choose the next piece.',
  },
  54: {
    image: 'Thunder stirs the lake, and a younger sister marries into another’s house.',
    general:
      'You are entering on terms that you did not set. Pushing for first place goes badly, so use tact, and judge the passing moment by what you want in the end.',
    action: 'Write down what you really want from one lopsided arrangement.',
    love: 'Desire may have hurried you into a part smaller than the one you hoped for. See the terms as they are, and ask whether you could be content with them for years.',
    career:
      'You are the junior party here, whatever the title says. Be useful without overstepping, and know that it is fine to wait for a better match.',
    wealth:
      'Wanting something badly weakens your hand. Look inside the basket before you accept it, and be ready to walk away.',
    wellbeing:
      'Fitting around everyone else leaves your own needs for last. Claim one modest thing that is not up for negotiation.',
    home: 'You may be living in a space shaped by someone else. Respect their ways, and make one shelf or corner unmistakably yours.',
  },
  55: {
    image: 'Thunder and lightning fill the sky together, at the very height of noon.',
    general:
      'This is the peak, and peaks do not last. The old text says not to grieve over that: be like the midday sun, and shine on everything while you are there.',
    action: 'Celebrate one thing that is going well, before it is over.',
    love: 'There is a richness here that deserves your whole attention. Do not spoil it by asking how long it will stay, or let busyness curtain it off.',
    career:
      'You have both the insight and the power to act, which is rare. Settle the big questions now, while everything can be seen.',
    wealth:
      'High water is a poor guide to the usual level. Enjoy a full season, and base your commitments on an average one.',
    wellbeing:
      'A brimming diary can block out the sun as well as any cloud. Savour what is best in it, and schedule the quiet afternoon that must follow.',
    home: 'A house can grow so full and fine that it screens its people from each other. Pull back the drapes, and let visitors in.',
  },
  56: {
    image: 'Fire runs over the mountain, and does not stay in one place.',
    general:
      'You are a guest in this situation, with few claims on anyone. Travel light, be courteous to the innkeeper, and do not drag out any quarrel.',
    action: 'Take a different route, and greet a stranger on it.',
    love: 'One of you is passing through, in fact or in feeling. Be gracious, promise only what a traveller can, and value the stretch of road you share.',
    career:
      'Treat this post as a stay in a foreign town. Learn the customs, avoid the local feuds, and keep your skills packed and portable.',
    wealth:
      'Keep your purse close and your commitments short. In unfamiliar territory, being able to move is worth more than owning.',
    wellbeing:
      'Unsettled days wear on you more than they seem to. Carry one small routine with you wherever you sleep.',
    home: 'Even a temporary lodging deserves to be unpacked in. A few familiar objects, set out the same way, make a hearth anywhere.',
  },
  57: {
    image: 'Wind follows wind, and finds its way in everywhere.',
    general:
      'Soft pressure in one direction does what a blow cannot. Know where you are heading, repeat yourself patiently, and do not let deliberation turn into hiding under the bed.',
    action: 'Make one request again, kindly, in fresh words.',
    love: 'Tenderness gets through gaps that insistence never finds. Be consistent in it, and still say what you prefer when you are asked.',
    career:
      'Ideas take hold here by being met several times. Have the quiet conversations first, and keep the message the same in each.',
    wealth:
      'Slight, steady forces shape a fortune, and fees are one of them. Choose a direction, and stop consulting one more opinion.',
    wellbeing:
      'Go for suppleness before strength. Stretch, breathe low and slow, and speak to yourself in a milder voice.',
    home: 'Air should be able to wander through every room. Ease the furniture off the walls, and let a breeze reach the stalest corner.',
  },
  58: {
    image: 'Two lakes lie joined, and each keeps the other from drying up.',
    general:
      'Real gladness is firm inside and soft outside. It grows by being exchanged, above all among friends who talk and learn together.',
    action: 'Ring a friend for no reason but the pleasure of it.',
    love: 'Laughter is doing the serious work in this bond. Talk for the fun of talking, and prefer honest delight to flattery.',
    career:
      'People take on hard things for someone who makes them enjoyable. Think aloud with your peers, and trade what you know.',
    wealth:
      'Spend on the pleasures that you remember afterwards, which usually involve company. Be a little deaf to charming salespeople.',
    wellbeing:
      'Enjoyment is a need and not a prize for finishing. Learn to tell what refreshes you from what only distracts.',
    home: 'Turn the seats towards each other and away from the screen. A room in which people chat is already well arranged.',
  },
  59: {
    image: 'Spring wind blows over the water, and the ice breaks up.',
    general:
      'What had hardened is ready to dissolve. Melt the barrier with warmth, let the fragments float off, and give scattered people something larger to gather round.',
    action: 'Send a friendly word to someone with whom things have gone cool.',
    love: 'Coolness has set in where there was only hurt to begin with. Be the first to thaw, and recall together what you were for.',
    career:
      'Camps and silos are blocking the current. Break up your own little faction first, and restate the purpose that everyone shares.',
    wealth:
      'Money may be frozen in one place and dribbling away in another. Free the first, channel the second, and give something to a common cause.',
    wellbeing:
      'Tension has been held so long that it feels like structure. Warm water, a good sweat or a long sigh will begin to loosen it.',
    home: 'Things have silted up in heaps, and people in separate rooms. Disperse the heaps, and call everybody to one table.',
  },
  60: {
    image: 'A lake holds water because it has banks, as bamboo stands by its joints.',
    general:
      'Limits give a life its shape and its strength. Set ones that are sweet enough to keep, because a bitter rule does not last.',
    action: 'Set one limit that you would be content to keep for a month.',
    love: 'Clear edges make closeness safer. Say what you can and cannot offer, and leave the rules loose enough to dance in.',
    career:
      'Define where the job stops, in scope and in hours. Work within a frame gets finished, and finished work gets trusted.',
    wealth:
      'Give each kind of spending its banks. Include an allowance for pleasure, or the whole dam will go in one weekend.',
    wellbeing:
      'Enough is a quantity that you can learn by feel. Be moderate in your strictness too.',
    home: 'Let the shelf decide how many books you keep. When each activity has its bounds, a small home feels ample.',
  },
  61: {
    image: 'Wind moves on the lake, and a crane calls from the shade to her young.',
    general:
      'What is true at the centre is felt at a distance, even by pigs and fishes. Empty yourself of the verdict that you had prepared, and you will be understood.',
    action: 'Tell one plain truth that you would normally dress up.',
    love: 'You are heard most clearly when you are not performing. Say the real thing softly, and believe the reply.',
    career:
      'Your word is your chief equipment. Understand the difficult person from the inside before judging, and promise exactly what you will do.',
    wealth:
      'Deal where there is good faith, and be worthy of it yourself. If your spending and your values tell different stories, trust the unease.',
    wellbeing:
      'You have a quiet sense of how you really are. Give it a hearing, and report it honestly to those who look after you.',
    home: 'This hexagram is open in the middle, and a home should be too. Clear the centre of the main room, and display only what means something.',
  },
  62: {
    image: 'Thunder sounds on the mountain, and a small bird does well to fly low.',
    general:
      'This is a time for little matters done with more care than seems necessary. Be a shade too polite and a shade too thrifty, and leave great flights for another day.',
    action: 'Finish three tiny tasks that you have been stepping over.',
    love: 'The remembered detail counts for more than the sweeping gesture. Err on the side of thoughtfulness, and stay near the nest.',
    career:
      'Check the figures twice, and answer the minor message. Ambition is best served just now by being impeccable at ground level.',
    wealth:
      'Be slightly more careful than the occasion requires. Modest transactions are favoured, and the grand one can stay on the branch.',
    wellbeing:
      'Lower the bar until you can step over it daily. Small comforts, such as dry feet and an early night, are not beneath you.',
    home: 'Go round with a screwdriver and an oil can. A dozen trifling repairs add up to a different house.',
  },
  63: {
    image: 'The kettle sits over the fire, and every line is in its place.',
    general:
      'You are over the river, and all is in order, which is just when things begin to slip. Enjoy the arrival, and keep an eye on the pot.',
    action: 'Check one finished job for the loose end that it left.',
    love: 'Having found each other is not the end of the story. Keep paying the attentions that got you here, especially the ones that now seem unnecessary.',
    career:
      'The goal is met, and the less glamorous work of keeping it begins. Write down how it runs, and plug small leaks while they are small.',
    wealth:
      'Balance, once reached, drifts unless it is watched. Put a regular review in the calendar, and do not celebrate away the margin.',
    wellbeing:
      'Feeling better is when people drop what helped. Carry on with it a good while longer.',
    home: 'All is more or less as you wanted it. A short weekly round will keep it so, with special care wherever water meets heat.',
  },
  64: {
    image: 'Fire stands above water, and a young fox tests the ice.',
    general:
      'The book ends with a crossing still to be made. Everything is possible and nothing is in place, so listen at each step, most of all the last, where the fox wets its tail.',
    action: 'Pick one nearly finished thing, and list what it still needs.',
    love: 'This story has not settled into its form, and that is its hope. Do not announce the ending early; take the next step attentively.',
    career:
      'You are close enough to be careless. Sort out what belongs where, and save some strength for the final tenth.',
    wealth:
      'Nothing is yours until it has cleared. Keep each sum in its proper place, and hold the toast until the far bank.',
    wellbeing:
      'You are between an old way of living and a new one. Be patient with the wobble, and go on placing one foot at a time.',
    home: 'No home is ever finished, and yours is in an interesting draft. Return strayed things to their rooms, and leave space for what comes next.',
  },
};
