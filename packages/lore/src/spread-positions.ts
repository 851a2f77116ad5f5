export type SpreadTheme = 'general' | 'love' | 'career' | 'wealth' | 'wellbeing' | 'home';

export interface SpreadPosition {
  /** Also the key of this position's section in a reading. */
  key: string;
  name: string;
  chinese: string;
  /** What a card in this position speaks of, as a lower-case noun phrase. */
  subject: string;
  /** Selects which of the hexagram's texts is read here. */
  theme: SpreadTheme;
  /** Offset of the card from the layout's top left corner, in card widths and card heights. */
  column: number;
  row: number;
}

function definePosition(
  key: string,
  name: string,
  chinese: string,
  subject: string,
  theme: SpreadTheme,
  [column, row]: [number, number],
): SpreadPosition {
  return { key, name, chinese, subject, theme, column, row };
}

/** Each spread's positions, in the order in which the cards are drawn and read. */
export const SPREAD_POSITIONS = {
  answer: [
    definePosition('pivot', 'The Pivot', '极', 'what the whole matter turns on', 'general', [0, 0]),
  ],
  choice: [
    definePosition('yang', 'Yang', '阳', 'what comes of acting', 'general', [0, 0]),
    definePosition('yin', 'Yin', '阴', 'what comes of letting it be', 'general', [1, 0.3]),
  ],
  love: [
    definePosition('affinity', 'Affinity', '缘', 'what draws love towards you', 'love', [0, 0]),
    definePosition(
      'share',
      'Your Share',
      '分',
      'the part that is yours to play',
      'love',
      [1, 0.35],
    ),
    definePosition('harmony', 'Harmony', '和', 'where the thread leads', 'love', [2, 0]),
  ],
  wellbeing: [
    definePosition('essence', 'Essence', '精', 'what you have in reserve', 'wellbeing', [0, 1]),
    definePosition(
      'breath',
      'Breath',
      '气',
      'where your energy goes each day',
      'wellbeing',
      [1, 1],
    ),
    definePosition('spirit', 'Spirit', '神', 'what lifts your spirit', 'wellbeing', [0.5, 0]),
  ],
  career: [
    definePosition(
      'hidden',
      'Hidden Dragon',
      '潜',
      'the ability you are not yet using',
      'career',
      [0, 1.05],
    ),
    definePosition(
      'field',
      'Dragon in the Field',
      '见',
      'how your work looks to others',
      'career',
      [1, 0.7],
    ),
    definePosition(
      'leap',
      'Leaping Dragon',
      '跃',
      'the move you are weighing',
      'career',
      [2, 0.35],
    ),
    definePosition(
      'flight',
      'Flying Dragon',
      '飞',
      'where the work can take you',
      'career',
      [3, 0],
    ),
  ],
  wealth: [
    definePosition('sowing', 'Spring Sowing', '生', 'what to begin', 'wealth', [0, 0.5]),
    definePosition('growth', 'Summer Growth', '长', 'what to keep tending', 'wealth', [1, 0]),
    definePosition(
      'harvest',
      'Autumn Harvest',
      '收',
      'what is ready to be gathered',
      'wealth',
      [2, 0.5],
    ),
    definePosition('store', 'Winter Store', '藏', 'what to protect', 'wealth', [1, 1]),
  ],
  home: [
    definePosition('seat', 'The Seat', '穴', 'how it feels to live here', 'home', [1, 1]),
    definePosition(
      'tortoise',
      'Black Tortoise',
      '玄',
      'what stands behind the household',
      'home',
      [1, 2],
    ),
    definePosition('dragon', 'Azure Dragon', '龙', 'what wants to grow here', 'home', [0, 1]),
    definePosition('tiger', 'White Tiger', '虎', 'what needs calming', 'home', [2, 1]),
    definePosition('bird', 'Vermilion Bird', '雀', 'what lies ahead of your door', 'home', [1, 0]),
  ],
  change: [
    definePosition('first', 'First Line', '初', 'how the change begins', 'general', [0, 1.25]),
    definePosition(
      'second',
      'Second Line',
      '二',
      'what steadies you within',
      'wellbeing',
      [1, 1.125],
    ),
    definePosition('third', 'Third Line', '三', 'the awkward threshold', 'general', [2, 1]),
    definePosition(
      'fourth',
      'Fourth Line',
      '四',
      'your first steps on new ground',
      'general',
      [0, 0.25],
    ),
    definePosition('fifth', 'Fifth Line', '五', 'the change at its height', 'general', [1, 0.125]),
    definePosition('top', 'Top Line', '上', 'when to stop', 'general', [2, 0]),
  ],
  couple: [
    definePosition('weaver', 'The Weaver', '织', 'what you bring', 'love', [0, 2]),
    definePosition('herder', 'The Herder', '牛', 'what the other person brings', 'love', [3, 2]),
    definePosition('river', 'Silver River', '河', 'what lies between you', 'love', [1.5, 2]),
    definePosition('loom', 'The Loom', '机', 'the daily life you share', 'home', [0.3, 1]),
    definePosition('magpies', 'The Magpies', '鹊', 'what helps you across', 'general', [2.7, 1]),
    definePosition('bridge', 'The Bridge', '桥', 'where you meet', 'love', [1, 0]),
    definePosition('night', 'Seventh Night', '夕', 'what you can become together', 'love', [2, 0]),
  ],
  life: [
    definePosition('career', 'Career', '坎', 'the path you are on', 'career', [1, 2]),
    definePosition('love', 'Love', '坤', 'your closest bond', 'love', [2, 0]),
    definePosition('family', 'Family', '震', 'your roots and your household', 'home', [0, 1]),
    definePosition('wealth', 'Wealth', '巽', 'what you have and how it moves', 'wealth', [0, 0]),
    definePosition('health', 'Health', '中', 'the centre that holds the rest', 'wellbeing', [1, 1]),
    definePosition('helpers', 'Helpful People', '乾', 'the help within reach', 'general', [2, 2]),
    definePosition(
      'children',
      'Children',
      '兑',
      'what you are bringing into the world',
      'general',
      [2, 1],
    ),
    definePosition('knowledge', 'Knowledge', '艮', 'what you are learning', 'general', [0, 2]),
    definePosition('fame', 'Fame', '离', 'what you are known for', 'general', [1, 0]),
  ],
  year: [
    definePosition('jia', 'The Husk', '甲', 'what is breaking open', 'general', [1.5, 0]),
    definePosition(
      'yi',
      'The Shoot',
      '乙',
      'what needs care while it is young',
      'wellbeing',
      [1, 1],
    ),
    definePosition('bing', 'The Sun', '丙', 'what comes into view', 'career', [2, 1]),
    definePosition('ding', 'The Lamp', '丁', 'what warms you close at hand', 'love', [0.5, 2]),
    definePosition('wu', 'The Rampart', '戊', 'what shelters you', 'home', [1.5, 2]),
    definePosition('ji', 'The Field', '己', 'what repays steady work', 'wealth', [2.5, 2]),
    definePosition('geng', 'The Axe', '庚', 'what has to change', 'general', [0, 3]),
    definePosition('xin', 'The Jewel', '辛', 'what is worth refining', 'career', [1, 3]),
    definePosition('ren', 'The River', '壬', 'what carries you on', 'general', [2, 3]),
    definePosition('gui', 'The Dew', '癸', 'the seed of the year after', 'general', [3, 3]),
  ],
};
