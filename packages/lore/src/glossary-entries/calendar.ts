export const CALENDAR_ENTRIES = {
  chineseYear: {
    title: 'Chinese year',
    text: 'In feng shui the year begins with spring, not on 1 January or at Lunar New Year. This app starts it on 4 February, so anyone born earlier in the year takes the animal, element and Kua number of the year before.',
  },
  liChun: {
    title: 'Li Chun',
    characters: '立春',
    text: 'The Start of Spring, the solar term that opens the feng shui year. It comes when the Sun is halfway between the December solstice and the March equinox, at a different moment each year between 3 and 5 February.',
  },
  lunarNewYear: {
    title: 'Lunar New Year',
    characters: '春节',
    text: 'The Spring Festival, held at a new moon between 21 January and 20 February. Popular zodiac tables change the animal on that day. Feng shui follows the Sun instead, so people born between the two dates have a different animal in each.',
  },
  lunarDate: {
    title: 'Lunar date',
    characters: '农历',
    text: 'The date in the traditional Chinese calendar, where each month begins at a new moon and has 29 or 30 days. About every third year a leap month is added to keep the months in step with the seasons.',
  },
  solarTerm: {
    title: 'Solar term',
    characters: '节气',
    text: 'One of 24 steps of about fifteen days that divide the Sun’s year, with names such as Rain Water and Frost Falls. Every second one begins a new month for birth charts, flying stars and the almanac.',
  },
  almanac: {
    title: 'Almanac',
    characters: '通胜',
    text: 'The Tong Sheng or Tong Shu, the traditional household calendar. For each day it prints the pillar, the day officer and lists of what the day suits and what to avoid. It is the same for everyone, and its editions differ in detail.',
  },
  dayOfficer: {
    title: 'Day officer',
    characters: '建除',
    text: 'One of twelve words that the almanac gives to the days in turn, such as Establish, Remove, Success and Close. It comes from how far the day’s animal stands from the month’s, and says what kind of work the day favours.',
  },
  dayRating: {
    title: 'Day rating',
    text: 'How the day’s animal gets on with yours. Three days in twelve are in harmony with it and one clashes; the rest are neutral. It is personal to you, so it can differ from the almanac’s advice for everyone.',
  },
  doubleHour: {
    title: 'Double hour',
    characters: '时辰',
    text: 'The traditional Chinese hour, two of ours long. Twelve make a day, each with its own animal, starting with the Rat from 23:00 to 01:00. A good hour is one whose animal suits both the day and you.',
  },
  yellowPath: {
    title: 'Yellow Path',
    characters: '黄道',
    text: 'The almanac hands each day and hour to one of twelve guardians in turn. Six are kindly, and their days and hours are said to lie on the Yellow Path. The phrase is everyday Chinese for a lucky day.',
  },
  virtueStar: {
    title: 'Virtue star',
    characters: '天德',
    text: 'A mark in the almanac, such as Heavenly Virtue or Monthly Virtue, on days whose signs agree with the month’s. It is not a star in the sky. It is said to soften small faults in a day, so it helps to choose between good ones.',
  },
  yearBreaker: {
    title: 'Year breaker',
    characters: '岁破日',
    text: 'A day whose animal stands opposite the year’s, such as a Rat day in a Horse year. It comes once in twelve days, and is among the first that a date-chooser strikes out for an important beginning.',
  },
  monthBreaker: {
    title: 'Month breaker',
    characters: '月破',
    text: 'A day whose animal stands opposite the month’s. The almanac counts it fit for pulling things down and little else, so it is passed over for weddings, moves and openings.',
  },
  fourSeparations: {
    title: 'Four Separations',
    characters: '四离',
    text: 'The day before each equinox and each solstice. The season’s energy is said to divide then, so tradition keeps these four days for ordinary business.',
  },
  fourExtinctions: {
    title: 'Four Extinctions',
    characters: '四绝',
    text: 'The last day of each season, on the eve of the start of spring, summer, autumn or winter. The old season is spent and the new one has not begun, so tradition starts nothing large.',
  },
  ghostMonth: {
    title: 'Ghost Month',
    characters: '鬼月',
    text: 'The seventh lunar month, around August, when many families make offerings to the dead and put off weddings and house moves. It is a folk custom rather than a rule of the almanac, so keeping it is your choice.',
  },
  luckyNumbers: {
    title: 'Lucky numbers',
    text: 'Numbers drawn from your birth date and today’s date, so that they are your own and stay the same until midnight. They are for fun. No number is more likely than another to win a lottery.',
  },
};
