export const READING_ENTRIES = {
  iChing: {
    title: 'I Ching',
    characters: '易经',
    text: 'The Book of Changes, a Chinese classic some three thousand years old. It describes 64 situations and how each tends to unfold. People consult it less to learn the future than to see the present from another side.',
  },
  hexagram: {
    title: 'Hexagram',
    characters: '卦',
    text: 'A figure of six lines, each solid (yang) or broken (yin), read from the bottom up. There are 64, one for each chapter of the I Ching and each card of the oracle. Every hexagram is one trigram set on another.',
  },
  trigram: {
    title: 'Trigram',
    characters: '经卦',
    text: 'A figure of three solid or broken lines. The eight are Heaven, Earth, Thunder, Wind, Water, Fire, Mountain and Lake. Each has an element and a direction, which is how the I Ching and feng shui are joined.',
  },
  spread: {
    title: 'Spread',
    text: 'A set of oracle cards drawn for one question. Each place in the layout has its own subject, so the same card speaks of work in one place and of home in another. No card comes twice, and none is read upside down.',
  },
  birthCrystal: {
    title: 'Birth crystal',
    text: 'A stone matched to your zodiac animal, or whose element belongs to the season of your birth month. Stones take their element from colour and lustre. They are keepsakes and reminders, and have no effect on health.',
  },
  palmLines: {
    title: 'Palm lines',
    characters: '掌纹',
    text: 'The main creases of the hand. Chinese palmistry calls the heart, head and life lines Heaven, Human and Earth, and the fate line the Jade Pillar. They are read for temperament. The length of the life line says nothing about the length of a life.',
  },
  mounts: {
    title: 'Mounts',
    characters: '八宫',
    text: 'The eight pads around the hollow of the palm. Chinese palmistry calls them palaces and names each for a trigram, so that the hand becomes a small bagua with its own areas of life.',
  },
  mingTang: {
    title: 'Ming Tang',
    characters: '明堂',
    text: 'The Bright Hall: an open place where qi can gather. In a home it is the space just inside or outside the front door. In a hand it is the hollow at the centre of the palm.',
  },
  handShape: {
    title: 'Hand shape',
    text: 'Chinese palmistry sorts hands by the Five Elements from the proportions of palm and fingers: long for Wood, tapering for Fire, thick for Earth, square for Metal and rounded for Water. It need not match your year element.',
  },
};
