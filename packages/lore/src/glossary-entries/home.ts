export const HOME_ENTRIES = {
  fengShui: {
    title: 'Feng shui',
    characters: '风水',
    text: '“Wind and water”, the Chinese art of placing homes, rooms and furniture so that people feel sheltered and at ease. It weighs the shape of a place, its directions and the time. It is a tradition for reflection, not a science.',
  },
  flyingStars: {
    title: 'Flying Stars',
    characters: '飞星',
    text: 'The school of feng shui that follows time. Nine “stars”, which are numbered qualities and not lights in the sky, move through the nine sectors of a home along a fixed path. Stars 1, 4, 6, 8 and 9 are welcome, 2 and 5 call for care, and 3 and 7 are neutral. Nothing is reversed south of the equator.',
  },
  loShu: {
    title: 'Lo Shu square',
    characters: '洛书',
    text: 'An ancient three-by-three square of the numbers 1 to 9 in which every line adds up to 15. Following its numbers in order traces the path of the flying stars: centre, north-west, west, north-east, south, north, south-west, east, south-east.',
  },
  annualStar: {
    title: 'Annual star',
    characters: '年星',
    text: 'The flying star that stays in a sector for one Chinese year. All nine move on 4 February, when the number in the centre goes down by one. They are the same for every home.',
  },
  monthlyStar: {
    title: 'Monthly star',
    characters: '月星',
    text: 'A flying star that visits a sector for one solar month, moving on between the 4th and the 8th or so. It colours the annual star for a few weeks and counts for less.',
  },
  sector: {
    title: 'Sector',
    characters: '宫',
    text: 'One of nine parts of a home or a room: the centre and the eight compass directions around it. To find one, stand in the middle with a compass. The south-east sector is the part that lies to your south-east.',
  },
  taiSui: {
    title: 'Tai Sui',
    characters: '太岁',
    text: 'The Grand Duke, the guardian of the year, who sits in the 15° of the compass that belong to the year’s animal. Custom is to leave that side of the home free of digging and drilling, and to sit with it at your back.',
  },
  suiPo: {
    title: 'Sui Po',
    characters: '岁破',
    text: 'The Year Breaker: the 15° of the compass directly opposite Tai Sui. It is treated in the same way. Live there as usual, and leave building work for another year if you can.',
  },
  threeKillings: {
    title: 'Three Killings',
    characters: '三煞',
    text: 'San Sha, one side of the compass that stands against the year’s team of animals. The name is fiercer than the advice, which is to put off renovation on that side and to face it rather than sit with your back to it.',
  },
  fiveYellow: {
    title: 'Five Yellow',
    characters: '五黄',
    text: 'Star 5, the flying star that practitioners treat with most care. It is an Earth star linked with upsets, and is said to be stirred by noise and fire. The usual answer is quiet, and something made of metal.',
  },
  period: {
    title: 'Period',
    characters: '元运',
    text: 'One of nine spans of twenty years, each ruled by one star. Period 8 ran from 2004, and Period 9 runs from February 2024 to February 2044. A home keeps the period in which it was finished, though some schools count from moving in.',
  },
  houseChart: {
    title: 'House chart',
    characters: '宅盘',
    text: 'A home’s own flying-star chart, worked out from its period and the direction that it faces. Unlike the annual stars, it stays the same from year to year. Each sector holds a mountain star, a water star and a base star.',
  },
  mountainStar: {
    title: 'Mountain star',
    characters: '山星',
    text: 'The number in each sector of a house chart that speaks of rest and relationships. A good one likes stillness and solid things, so it marks a fine place for a bedroom.',
  },
  waterStar: {
    title: 'Water star',
    characters: '向星',
    text: 'The number in each sector of a house chart that speaks of work and livelihood. A good one likes movement and open space, so it suits a door, a living room or a desk.',
  },
  bagua: {
    title: 'Bagua',
    characters: '八卦',
    text: 'A map that gives each of a home’s nine sectors one area of life, such as career in the north and wealth in the south-east. This app lays it by the compass, then turns it so that your front door is at the bottom. Nothing is reversed south of the equator.',
  },
  cure: {
    title: 'Cure',
    characters: '化解',
    text: 'A small change that calms something unhelpful in a place: moving a chair, closing a door, or adding the element that drains a troublesome star. It has nothing to do with medicine, and the best ones cost nothing.',
  },
  enhancer: {
    title: 'Enhancer',
    text: 'Something added to a sector to encourage what is already good there, usually in the sector’s own element or the one that feeds it. A lamp, a plant or simply spending time there all count.',
  },
  form: {
    title: 'Form',
    characters: '峦头',
    text: 'The oldest school of feng shui, which reads shapes rather than directions: what is behind you, what you can see, and where doors and walkways point. When it disagrees with the compass, form comes first.',
  },
  commandingPosition: {
    title: 'Commanding position',
    text: 'A place for a bed, desk or stove with a solid wall behind it and a view of the door, but out of the door’s direct line. Most people relax more easily when nobody can come up behind them.',
  },
  missingCorner: {
    title: 'Missing corner',
    characters: '缺角',
    text: 'A sector of which more than a third lies outside the home, as in an L-shaped flat. Its area of life is said to get less support. A lamp on the nearest wall is the usual answer, and some schools ignore it altogether.',
  },
};
