import { getHexagramFigure, getItemAt, type Line, type Trigram } from '@fsf/metaphysics';
import { TRIGRAM_LORE } from './trigrams';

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
  /** Bottom to top. */
  lines: readonly Line[];
  counsel: Counsel;
  keywords: readonly [string, string, string];
}

type HexagramRow = [
  name: string,
  chinese: string,
  pinyin: string,
  counsel: Counsel,
  keywords: Hexagram['keywords'],
];

// prettier-ignore
const HEXAGRAM_ROWS: HexagramRow[] = [
  ['Initiative', '乾', 'qián', 'advance', ['creation', 'drive', 'persistence']],
  ['Receiving', '坤', 'kūn', 'wait', ['support', 'openness', 'devotion']],
  ['Sprouting', '屯', 'zhūn', 'wait', ['beginnings', 'confusion', 'helpers']],
  ['Learning', '蒙', 'méng', 'mend', ['inexperience', 'questions', 'teaching']],
  ['Waiting', '需', 'xū', 'wait', ['patience', 'timing', 'confidence']],
  ['Dispute', '讼', 'sòng', 'yield', ['conflict', 'fairness', 'compromise']],
  ['Discipline', '师', 'shī', 'advance', ['order', 'leadership', 'common cause']],
  ['Belonging', '比', 'bǐ', 'advance', ['alliance', 'loyalty', 'closeness']],
  ['Small Reserves', '小畜', 'xiǎo xù', 'wait', ['restraint', 'detail', 'gentle influence']],
  ['Treading', '履', 'lǚ', 'advance', ['conduct', 'courtesy', 'care']],
  ['Peace', '泰', 'tài', 'advance', ['harmony', 'exchange', 'flourishing']],
  ['Impasse', '否', 'pǐ', 'yield', ['standstill', 'distance', 'integrity']],
  ['Kinship', '同人', 'tóng rén', 'advance', ['fellowship', 'openness', 'shared aims']],
  ['Plenty', '大有', 'dà yǒu', 'advance', ['abundance', 'generosity', 'stewardship']],
  ['Modesty', '谦', 'qiān', 'yield', ['humility', 'balance', 'completion']],
  ['Readiness', '豫', 'yù', 'advance', ['enthusiasm', 'preparation', 'music']],
  ['Following', '随', 'suí', 'yield', ['adapting', 'trust', 'rest']],
  ['Repair', '蛊', 'gǔ', 'mend', ['neglect', 'inheritance', 'renovation']],
  ['Drawing Near', '临', 'lín', 'advance', ['approach', 'attention', 'opportunity']],
  ['Watching', '观', 'guān', 'wait', ['perspective', 'reflection', 'example']],
  ['Resolve', '噬嗑', 'shì hé', 'mend', ['obstacles', 'justice', 'firmness']],
  ['Adornment', '贲', 'bì', 'mend', ['beauty', 'form', 'simplicity']],
  ['Wearing Away', '剥', 'bō', 'yield', ['erosion', 'endings', 'foundations']],
  ['Return', '复', 'fù', 'wait', ['turning point', 'recovery', 'fresh start']],
  ['Sincerity', '无妄', 'wú wàng', 'advance', ['innocence', 'spontaneity', 'honesty']],
  ['Deep Reserves', '大畜', 'dà xù', 'wait', ['stored strength', 'study', 'self-command']],
  ['Nourishing', '颐', 'yí', 'mend', ['sustenance', 'speech', 'care']],
  ['Heavy Load', '大过', 'dà guò', 'mend', ['strain', 'excess', 'bold measures']],
  ['Deep Water', '坎', 'kǎn', 'wait', ['difficulty', 'courage', 'steadiness']],
  ['Radiance', '离', 'lí', 'advance', ['clarity', 'warmth', 'dependence']],
  ['Attraction', '咸', 'xián', 'advance', ['influence', 'courtship', 'receptiveness']],
  ['Constancy', '恒', 'héng', 'wait', ['endurance', 'commitment', 'rhythm']],
  ['Stepping Back', '遁', 'dùn', 'yield', ['retreat', 'boundaries', 'dignity']],
  ['Great Strength', '大壮', 'dà zhuàng', 'advance', ['power', 'momentum', 'self-control']],
  ['Daybreak', '晋', 'jìn', 'advance', ['progress', 'recognition', 'visibility']],
  ['Hidden Light', '明夷', 'míng yí', 'yield', ['discretion', 'endurance', 'inner clarity']],
  ['Household', '家人', 'jiā rén', 'mend', ['family', 'roles', 'consistency']],
  ['Difference', '睽', 'kuí', 'mend', ['opposition', 'individuality', 'small agreements']],
  ['Hard Going', '蹇', 'jiǎn', 'yield', ['obstruction', 'detour', 'asking for help']],
  ['Release', '解', 'xiè', 'advance', ['relief', 'forgiveness', 'untangling']],
  ['Less', '损', 'sǔn', 'yield', ['simplicity', 'sacrifice', 'restraint']],
  ['More', '益', 'yì', 'advance', ['increase', 'generosity', 'improvement']],
  ['Deciding', '夬', 'guài', 'advance', ['breakthrough', 'candour', 'resolution']],
  ['Encounter', '姤', 'gòu', 'wait', ['the unexpected', 'temptation', 'discernment']],
  ['Gathering', '萃', 'cuì', 'advance', ['community', 'purpose', 'preparation']],
  ['Rising', '升', 'shēng', 'advance', ['growth', 'effort', 'mentors']],
  ['Hemmed In', '困', 'kùn', 'wait', ['exhaustion', 'limits', 'inner resolve']],
  ['The Well', '井', 'jǐng', 'mend', ['source', 'depth', 'upkeep']],
  ['Renewal', '革', 'gé', 'mend', ['transformation', 'timing', 'shedding']],
  ['The Vessel', '鼎', 'dǐng', 'advance', ['refinement', 'culture', 'offering']],
  ['Awakening', '震', 'zhèn', 'mend', ['shock', 'alertness', 'composure']],
  ['Stillness', '艮', 'gèn', 'wait', ['rest', 'presence', 'stopping']],
  ['Step by Step', '渐', 'jiàn', 'advance', ['gradual progress', 'sequence', 'fidelity']],
  ['Second Place', '归妹', 'guī mèi', 'yield', ['unequal terms', 'tact', 'the long view']],
  ['Fullness', '丰', 'fēng', 'advance', ['peak', 'brilliance', 'the present']],
  ['The Traveller', '旅', 'lǚ', 'yield', ['transience', 'courtesy', 'travelling light']],
  ['Gentleness', '巽', 'xùn', 'yield', ['persuasion', 'persistence', 'flexibility']],
  ['Joy', '兑', 'duì', 'advance', ['delight', 'conversation', 'friendship']],
  ['Thaw', '涣', 'huàn', 'mend', ['dissolving', 'reunion', 'flow']],
  ['Measure', '节', 'jié', 'mend', ['limits', 'proportion', 'moderation']],
  ['Inner Trust', '中孚', 'zhōng fú', 'advance', ['truthfulness', 'empathy', 'good faith']],
  ['Small Things', '小过', 'xiǎo guò', 'yield', ['detail', 'humility', 'staying low']],
  ['Across', '既济', 'jì jì', 'mend', ['completion', 'vigilance', 'maintenance']],
  ['Not Yet', '未济', 'wèi jì', 'wait', ['transition', 'promise', 'the last step']],
];

/** The oracle deck. The long texts are in `hexagram-texts`, so that a list need not load them. */
export const HEXAGRAMS: readonly Hexagram[] = HEXAGRAM_ROWS.map(
  ([name, chinese, pinyin, counsel, keywords], index) => {
    const { number, upper, lower, lines } = getHexagramFigure(index + 1);
    return {
      number,
      name,
      chinese,
      pinyin,
      trigramUpper: upper,
      trigramLower: lower,
      lines,
      counsel,
      keywords,
    };
  },
);

export function getHexagram(number: number): Hexagram {
  return getItemAt(HEXAGRAMS, number - 1);
}

/** For example "Mountain over Lake". */
export function formatTrigrams({ trigramLower, trigramUpper }: Hexagram): string {
  return `${TRIGRAM_LORE[trigramUpper].image} over ${TRIGRAM_LORE[trigramLower].image}`;
}
