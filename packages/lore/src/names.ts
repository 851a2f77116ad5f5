import {
  getStemElement,
  getStemPolarity,
  type AuraColor,
  type Branch,
  type Element,
  type KuaGroup,
  type MountainCode,
  type Pillar,
  type Rating,
  type Sector,
  type Stem,
  type YearSign,
} from '@fsf/metaphysics';

export const ELEMENT_NAMES: Record<Element, string> = {
  wood: 'Wood',
  fire: 'Fire',
  earth: 'Earth',
  metal: 'Metal',
  water: 'Water',
};

export const ELEMENT_CHARACTERS: Record<Element, string> = {
  wood: '木',
  fire: '火',
  earth: '土',
  metal: '金',
  water: '水',
};

// prettier-ignore
export const ANIMAL_NAMES: Record<Branch, string> = {
  rat: 'Rat', ox: 'Ox', tiger: 'Tiger', rabbit: 'Rabbit', dragon: 'Dragon', snake: 'Snake',
  horse: 'Horse', goat: 'Goat', monkey: 'Monkey', rooster: 'Rooster', dog: 'Dog', pig: 'Pig',
};

// prettier-ignore
export const ANIMAL_CHARACTERS: Record<Branch, string> = {
  rat: '鼠', ox: '牛', tiger: '虎', rabbit: '兔', dragon: '龙', snake: '蛇',
  horse: '马', goat: '羊', monkey: '猴', rooster: '鸡', dog: '狗', pig: '猪',
};

// prettier-ignore
export const BRANCH_CHARACTERS: Record<Branch, string> = {
  rat: '子', ox: '丑', tiger: '寅', rabbit: '卯', dragon: '辰', snake: '巳',
  horse: '午', goat: '未', monkey: '申', rooster: '酉', dog: '戌', pig: '亥',
};

// prettier-ignore
export const STEM_NAMES: Record<Stem, string> = {
  jia: 'Jia', yi: 'Yi', bing: 'Bing', ding: 'Ding', wu: 'Wu',
  ji: 'Ji', geng: 'Geng', xin: 'Xin', ren: 'Ren', gui: 'Gui',
};

// prettier-ignore
export const STEM_CHARACTERS: Record<Stem, string> = {
  jia: '甲', yi: '乙', bing: '丙', ding: '丁', wu: '戊',
  ji: '己', geng: '庚', xin: '辛', ren: '壬', gui: '癸',
};

// prettier-ignore
export const MOUNTAIN_CHARACTERS: Record<MountainCode, string> = {
  N1: '壬', N2: '子', N3: '癸', NE1: '丑', NE2: '艮', NE3: '寅',
  E1: '甲', E2: '卯', E3: '乙', SE1: '辰', SE2: '巽', SE3: '巳',
  S1: '丙', S2: '午', S3: '丁', SW1: '未', SW2: '坤', SW3: '申',
  W1: '庚', W2: '酉', W3: '辛', NW1: '戌', NW2: '乾', NW3: '亥',
};

/** Also names the eight directions. */
export const SECTOR_NAMES: Record<Sector, string> = {
  N: 'North',
  NE: 'North-east',
  E: 'East',
  SE: 'South-east',
  S: 'South',
  SW: 'South-west',
  W: 'West',
  NW: 'North-west',
  C: 'Centre',
};

export const KUA_GROUP_NAMES: Record<KuaGroup, string> = {
  east: 'East group',
  west: 'West group',
};

export const AURA_COLOR_NAMES: Record<AuraColor, string> = {
  green: 'Green',
  red: 'Red',
  yellow: 'Yellow',
  white: 'White',
  blue: 'Blue',
};

export const RATING_NAMES: Record<Rating, string> = {
  good: 'Good',
  neutral: 'Neutral',
  caution: 'Caution',
};

/** For the middle of a sentence: "south-east". */
export function formatSector(sector: Sector): string {
  return SECTOR_NAMES[sector].toLowerCase();
}

/** "Fire Tiger". */
export function formatYearSign({ yearElement, zodiac }: YearSign): string {
  return `${ELEMENT_NAMES[yearElement]} ${ANIMAL_NAMES[zodiac]}`;
}

/** "Fire Dog". */
export function formatPillar({ stem, branch }: Pillar): string {
  return formatYearSign({ yearElement: getStemElement(stem), zodiac: branch });
}

/** "丙戌". */
export function formatPillarCharacters({ stem, branch }: Pillar): string {
  return STEM_CHARACTERS[stem] + BRANCH_CHARACTERS[branch];
}

/** "Yang Fire". */
export function formatStem(stem: Stem): string {
  const polarity = getStemPolarity(stem) === 'yang' ? 'Yang' : 'Yin';
  return `${polarity} ${ELEMENT_NAMES[getStemElement(stem)]}`;
}

/** "Wood, Fire and Earth". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** "an Ox", "a Fire Dog". Decides by the first letter, which is right for every name above. */
export function addArticle(name: string): string {
  return `${/^[aeiou]/i.test(name) ? 'an' : 'a'} ${name}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
