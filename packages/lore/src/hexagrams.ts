import type { Trigram } from '@fsf/metaphysics';
import { TRIGRAM_LORE, type Line } from './trigrams';

/** The broad course that a hexagram advises. Spreads compare cards by it. */
export type Counsel = 'advance' | 'wait' | 'mend' | 'yield';

export interface Hexagram {
  /** 1 to 64, in King Wen order. */
  number: number;
  name: string;
  chinese: string;
  pinyin: string;
  trigramUpper: Trigram;
  trigramLower: Trigram;
  counsel: Counsel;
  keywords: readonly [string, string, string];
}

type HexagramRow = [
  name: string,
  chinese: string,
  pinyin: string,
  trigramUpper: Trigram,
  trigramLower: Trigram,
  counsel: Counsel,
  keywords: Hexagram['keywords'],
];

// prettier-ignore
const HEXAGRAM_ROWS: HexagramRow[] = [
  ['Initiative', '乾', 'qián', 'qian', 'qian', 'advance', ['creation', 'drive', 'persistence']],
  ['Receiving', '坤', 'kūn', 'kun', 'kun', 'wait', ['support', 'openness', 'devotion']],
  ['Sprouting', '屯', 'zhūn', 'kan', 'zhen', 'wait', ['beginnings', 'confusion', 'helpers']],
  ['Learning', '蒙', 'méng', 'gen', 'kan', 'mend', ['inexperience', 'questions', 'teaching']],
  ['Waiting', '需', 'xū', 'kan', 'qian', 'wait', ['patience', 'timing', 'confidence']],
  ['Dispute', '讼', 'sòng', 'qian', 'kan', 'yield', ['conflict', 'fairness', 'compromise']],
  ['Discipline', '师', 'shī', 'kun', 'kan', 'advance', ['order', 'leadership', 'common cause']],
  ['Belonging', '比', 'bǐ', 'kan', 'kun', 'advance', ['alliance', 'loyalty', 'closeness']],
  ['Small Reserves', '小畜', 'xiǎo xù', 'xun', 'qian', 'wait', ['restraint', 'detail', 'gentle influence']],
  ['Treading', '履', 'lǚ', 'qian', 'dui', 'advance', ['conduct', 'courtesy', 'care']],
  ['Peace', '泰', 'tài', 'kun', 'qian', 'advance', ['harmony', 'exchange', 'flourishing']],
  ['Impasse', '否', 'pǐ', 'qian', 'kun', 'yield', ['standstill', 'distance', 'integrity']],
  ['Kinship', '同人', 'tóng rén', 'qian', 'li', 'advance', ['fellowship', 'openness', 'shared aims']],
  ['Plenty', '大有', 'dà yǒu', 'li', 'qian', 'advance', ['abundance', 'generosity', 'stewardship']],
  ['Modesty', '谦', 'qiān', 'kun', 'gen', 'yield', ['humility', 'balance', 'completion']],
  ['Readiness', '豫', 'yù', 'zhen', 'kun', 'advance', ['enthusiasm', 'preparation', 'music']],
  ['Following', '随', 'suí', 'dui', 'zhen', 'yield', ['adapting', 'trust', 'rest']],
  ['Repair', '蛊', 'gǔ', 'gen', 'xun', 'mend', ['neglect', 'inheritance', 'renovation']],
  ['Drawing Near', '临', 'lín', 'kun', 'dui', 'advance', ['approach', 'attention', 'opportunity']],
  ['Watching', '观', 'guān', 'xun', 'kun', 'wait', ['perspective', 'reflection', 'example']],
  ['Resolve', '噬嗑', 'shì hé', 'li', 'zhen', 'mend', ['obstacles', 'justice', 'firmness']],
  ['Adornment', '贲', 'bì', 'gen', 'li', 'mend', ['beauty', 'form', 'simplicity']],
  ['Wearing Away', '剥', 'bō', 'gen', 'kun', 'yield', ['erosion', 'endings', 'foundations']],
  ['Return', '复', 'fù', 'kun', 'zhen', 'advance', ['turning point', 'recovery', 'fresh start']],
  ['Sincerity', '无妄', 'wú wàng', 'qian', 'zhen', 'advance', ['innocence', 'spontaneity', 'honesty']],
  ['Deep Reserves', '大畜', 'dà xù', 'gen', 'qian', 'wait', ['stored strength', 'study', 'self-command']],
  ['Nourishing', '颐', 'yí', 'gen', 'zhen', 'mend', ['sustenance', 'speech', 'care']],
  ['Heavy Load', '大过', 'dà guò', 'dui', 'xun', 'mend', ['strain', 'excess', 'bold measures']],
  ['Deep Water', '坎', 'kǎn', 'kan', 'kan', 'wait', ['difficulty', 'courage', 'steadiness']],
  ['Radiance', '离', 'lí', 'li', 'li', 'advance', ['clarity', 'warmth', 'dependence']],
  ['Attraction', '咸', 'xián', 'dui', 'gen', 'advance', ['influence', 'courtship', 'receptiveness']],
  ['Constancy', '恒', 'héng', 'zhen', 'xun', 'wait', ['endurance', 'commitment', 'rhythm']],
  ['Stepping Back', '遁', 'dùn', 'qian', 'gen', 'yield', ['retreat', 'boundaries', 'dignity']],
  ['Great Strength', '大壮', 'dà zhuàng', 'zhen', 'qian', 'advance', ['power', 'momentum', 'self-control']],
  ['Daybreak', '晋', 'jìn', 'li', 'kun', 'advance', ['progress', 'recognition', 'visibility']],
  ['Hidden Light', '明夷', 'míng yí', 'kun', 'li', 'yield', ['discretion', 'endurance', 'inner clarity']],
  ['Household', '家人', 'jiā rén', 'xun', 'li', 'mend', ['family', 'roles', 'consistency']],
  ['Difference', '睽', 'kuí', 'li', 'dui', 'mend', ['opposition', 'individuality', 'small agreements']],
  ['Hard Going', '蹇', 'jiǎn', 'kan', 'gen', 'yield', ['obstruction', 'detour', 'asking for help']],
  ['Release', '解', 'xiè', 'zhen', 'kan', 'advance', ['relief', 'forgiveness', 'untangling']],
  ['Less', '损', 'sǔn', 'gen', 'dui', 'yield', ['simplicity', 'sacrifice', 'restraint']],
  ['More', '益', 'yì', 'xun', 'zhen', 'advance', ['increase', 'generosity', 'improvement']],
  ['Deciding', '夬', 'guài', 'dui', 'qian', 'advance', ['breakthrough', 'candour', 'resolution']],
  ['Encounter', '姤', 'gòu', 'qian', 'xun', 'wait', ['the unexpected', 'temptation', 'discernment']],
  ['Gathering', '萃', 'cuì', 'dui', 'kun', 'advance', ['community', 'purpose', 'preparation']],
  ['Rising', '升', 'shēng', 'kun', 'xun', 'advance', ['growth', 'effort', 'mentors']],
  ['Hemmed In', '困', 'kùn', 'dui', 'kan', 'wait', ['exhaustion', 'limits', 'inner resolve']],
  ['The Well', '井', 'jǐng', 'kan', 'xun', 'mend', ['source', 'depth', 'upkeep']],
  ['Renewal', '革', 'gé', 'dui', 'li', 'mend', ['transformation', 'timing', 'shedding']],
  ['The Vessel', '鼎', 'dǐng', 'li', 'xun', 'advance', ['refinement', 'culture', 'offering']],
  ['Awakening', '震', 'zhèn', 'zhen', 'zhen', 'mend', ['shock', 'alertness', 'composure']],
  ['Stillness', '艮', 'gèn', 'gen', 'gen', 'wait', ['rest', 'presence', 'stopping']],
  ['Step by Step', '渐', 'jiàn', 'xun', 'gen', 'advance', ['gradual progress', 'sequence', 'fidelity']],
  ['Second Place', '归妹', 'guī mèi', 'zhen', 'dui', 'yield', ['unequal terms', 'tact', 'the long view']],
  ['Fullness', '丰', 'fēng', 'zhen', 'li', 'advance', ['peak', 'brilliance', 'the present']],
  ['The Traveller', '旅', 'lǚ', 'li', 'gen', 'yield', ['transience', 'courtesy', 'travelling light']],
  ['Gentleness', '巽', 'xùn', 'xun', 'xun', 'yield', ['persuasion', 'persistence', 'flexibility']],
  ['Joy', '兑', 'duì', 'dui', 'dui', 'advance', ['delight', 'conversation', 'friendship']],
  ['Thaw', '涣', 'huàn', 'xun', 'kan', 'mend', ['dissolving', 'reunion', 'flow']],
  ['Measure', '节', 'jié', 'kan', 'dui', 'mend', ['limits', 'proportion', 'moderation']],
  ['Inner Trust', '中孚', 'zhōng fú', 'xun', 'dui', 'advance', ['truthfulness', 'empathy', 'good faith']],
  ['Small Things', '小过', 'xiǎo guò', 'zhen', 'gen', 'yield', ['detail', 'humility', 'staying low']],
  ['Across', '既济', 'jì jì', 'kan', 'li', 'mend', ['completion', 'vigilance', 'maintenance']],
  ['Not Yet', '未济', 'wèi jì', 'li', 'kan', 'wait', ['transition', 'promise', 'the last step']],
];

/** The oracle deck. The long texts are in `hexagram-texts`, so that a list need not load them. */
export const HEXAGRAMS: readonly Hexagram[] = HEXAGRAM_ROWS.map(
  ([name, chinese, pinyin, trigramUpper, trigramLower, counsel, keywords], index) => ({
    number: index + 1,
    name,
    chinese,
    pinyin,
    trigramUpper,
    trigramLower,
    counsel,
    keywords,
  }),
);

export function getHexagram(number: number): Hexagram {
  const hexagram = HEXAGRAMS[number - 1];
  if (!hexagram)
    throw new RangeError(`Hexagram number must be an integer from 1 to 64, received ${number}`);
  return hexagram;
}

/** The six lines from the bottom up, the order in which a hexagram is cast and read. */
export function getHexagramLines({ trigramLower, trigramUpper }: Hexagram): Line[] {
  return [...TRIGRAM_LORE[trigramLower].lines, ...TRIGRAM_LORE[trigramUpper].lines];
}

/** For example "Mountain over Lake". */
export function formatTrigrams({ trigramLower, trigramUpper }: Hexagram): string {
  return `${TRIGRAM_LORE[trigramUpper].image} over ${TRIGRAM_LORE[trigramLower].image}`;
}
