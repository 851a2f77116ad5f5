export const CHART_ENTRIES = {
  qi: {
    title: 'Qi',
    characters: '气',
    text: 'The breath or vitality that Chinese thought sees moving through people, rooms and seasons. It is said to gather where a place is sheltered and open, and to scatter in draughts and long straight runs. In practice it is a way to talk about how a place feels.',
  },
  yinYang: {
    title: 'Yin and yang',
    characters: '阴阳',
    text: 'The shaded and the sunny side of one hill. Yin is quiet, cool and receiving; yang is active, warm and outgoing. Neither is better, and each turns into the other. Every element, year and day has a yin and a yang form.',
  },
  fiveElements: {
    title: 'Five Elements',
    characters: '五行',
    text: 'Wood, Fire, Earth, Metal and Water: five phases of change rather than five substances. Wood grows, Fire rises, Earth settles, Metal draws in and Water sinks. Each has its own season, colours and directions, and each feeds one of the others and restrains another.',
  },
  generatingCycle: {
    title: 'Generating cycle',
    characters: '相生',
    text: 'The order in which the elements feed one another. Wood fuels Fire, Fire leaves Earth, Earth bears Metal, Metal gathers Water, and Water grows Wood. To strengthen an element, add it or the one before it. To calm it, add the one after it.',
  },
  controllingCycle: {
    title: 'Controlling cycle',
    characters: '相克',
    text: 'The order in which the elements restrain one another. Wood breaks Earth, Earth dams Water, Water puts out Fire, Fire melts Metal, and Metal cuts Wood. Some control gives shape, as pruning does. Too much is felt as friction.',
  },
  yearElement: {
    title: 'Year element',
    text: 'The element of the Chinese year in which you were born. The year’s last digit gives it: 0 and 1 are Metal, 2 and 3 Water, 4 and 5 Wood, 6 and 7 Fire, 8 and 9 Earth. It is the Fire in “Fire Tiger”.',
  },
  season: {
    title: 'Birth season',
    text: 'Spring belongs to Wood, summer to Fire, autumn to Metal and winter to Water. They begin on 4 February, 5 May, 7 August and 7 November, and the last 18 days of each belong to Earth. The same dates are used south of the equator.',
  },
  aura: {
    title: 'Aura colour',
    text: 'A colour to wear or keep near you today. Usually it is the colour of the element that feeds your year element. On days that restrain that element, it becomes the colour of your own. It is a modern custom built on the Five Elements, not a classical teaching.',
  },
  zodiac: {
    title: 'Zodiac animal',
    characters: '生肖',
    text: 'One of twelve animals that name the years in turn: Rat, Ox, Tiger, Rabbit, Dragon, Snake, Horse, Goat, Monkey, Rooster, Dog and Pig. Months, days and hours follow the same round. Yours is the animal of your birth year, counted from 4 February.',
  },
  stem: {
    title: 'Heavenly stem',
    characters: '天干',
    text: 'One of ten signs that count years, months, days and hours. Each is one of the Five Elements in its yang or yin form, so Jia is Yang Wood and Yi is Yin Wood. The stem is the first of a pillar’s two characters.',
  },
  branch: {
    title: 'Earthly branch',
    characters: '地支',
    text: 'One of twelve signs that count years, months, days and hours, better known by their animals. Each has an element and a place on the compass. The branch is the second of a pillar’s two characters.',
  },
  pillar: {
    title: 'Pillar',
    characters: '干支',
    text: 'A stem and a branch together, read as an element and an animal, such as Fire Dog. There are sixty pairs, and they repeat in a fixed order. Every year, month, day and two-hour period has one.',
  },
  sixHarmony: {
    title: 'Six Harmonies',
    characters: '六合',
    text: 'Six pairs of animals that are said to complete each other: Rat and Ox, Tiger and Pig, Rabbit and Dog, Dragon and Rooster, Snake and Monkey, Horse and Goat. Your partner in the pair is sometimes called your secret friend.',
  },
  trine: {
    title: 'Trine',
    characters: '三合',
    text: 'One of four teams of three animals, also called the Three Harmonies, that pull the same way: Monkey, Rat and Dragon; Pig, Rabbit and Goat; Tiger, Horse and Dog; Snake, Rooster and Ox. Team-mates are born four or eight years apart.',
  },
  clash: {
    title: 'Clash',
    characters: '六冲',
    text: 'Two animals that stand opposite each other in the circle of twelve, such as Rat and Horse. A clash means friction and movement rather than misfortune. People traditionally leave big beginnings for a day that does not clash with their animal.',
  },
  harm: {
    title: 'Harm',
    characters: '六害',
    text: 'A lesser friction between two animals, each of which clashes with the other’s closest ally. It is read as small misunderstandings. It does not change a day’s colour or a compatibility score.',
  },
  punishment: {
    title: 'Punishment',
    characters: '相刑',
    text: 'An old name for groups of animals that are said to bring out each other’s stubborn side. It sounds far worse than it is read. It does not change a day’s colour or a compatibility score.',
  },
  fourPillars: {
    title: 'Four Pillars',
    characters: '八字',
    text: 'The full Chinese birth chart, also called BaZi or Eight Characters. It writes your year, month, day and hour of birth as four pillars, then weighs their elements against the day’s stem. Its years and months turn at the exact moment of a solar term.',
  },
  dayMaster: {
    title: 'Day master',
    characters: '日主',
    text: 'The stem of your birth day, which stands for you in a Four Pillars chart. It is called strong when the season and the other characters support it, and weak when they draw on it. Neither is better: each calls for different elements.',
  },
  hiddenStems: {
    title: 'Hidden stems',
    characters: '藏干',
    text: 'The one to three stems that each branch is said to hold inside it. The Tiger, for instance, is mostly Wood but also carries Fire and Earth. They explain why a chart can contain an element that does not show on its surface.',
  },
  tenGods: {
    title: 'Ten gods',
    characters: '十神',
    text: 'Ten roles, not deities, that a stem can play towards your day master. It can match you, feed you, be fed by you, restrain you or be restrained by you, each in the same or the opposite polarity. They stand for peers, support, expression, duty and wealth.',
  },
  helpfulElements: {
    title: 'Helpful elements',
    characters: '用神',
    text: 'The elements that bring a Four Pillars chart nearer to balance. A weak day master welcomes its own element and the one that feeds it. A strong one welcomes those that put it to work. Practitioners weigh this differently, so treat it as a first reading.',
  },
  luckPillars: {
    title: 'Luck pillars',
    characters: '大运',
    text: 'A row of pillars, ten years each, that steps forwards or backwards from your birth month. Each lends its elements to a decade of your life. The age at which the first begins depends on how near to a solar term you were born.',
  },
  solarTime: {
    title: 'True solar time',
    characters: '真太阳时',
    text: 'The time that a sundial would have shown at your birthplace. Time zones, summer time and the Earth’s uneven pace can put a clock an hour or more away from it, which is enough to change the hour pillar.',
  },
  stemCombination: {
    title: 'Stem combination',
    characters: '五合',
    text: 'Five pairs of stems, one yang and one yin, that are said to attract each other: Jia and Ji, Yi and Geng, Bing and Xin, Ding and Ren, Wu and Gui. Between two people’s birth days it is read as an easy bond.',
  },
};
