import type { SolarTerm } from '@fsf/metaphysics';

interface SolarTermLore {
  name: string;
  characters: string;
}

export const SOLAR_TERM_LORE: Record<SolarTerm, SolarTermLore> = {
  xiaohan: { name: 'Minor Cold', characters: '小寒' },
  dahan: { name: 'Major Cold', characters: '大寒' },
  lichun: { name: 'Start of Spring', characters: '立春' },
  yushui: { name: 'Rain Water', characters: '雨水' },
  jingzhe: { name: 'Insects Waken', characters: '惊蛰' },
  chunfen: { name: 'Spring Equinox', characters: '春分' },
  qingming: { name: 'Clear and Bright', characters: '清明' },
  guyu: { name: 'Grain Rain', characters: '谷雨' },
  lixia: { name: 'Start of Summer', characters: '立夏' },
  xiaoman: { name: 'Grain Buds', characters: '小满' },
  mangzhong: { name: 'Grain in Ear', characters: '芒种' },
  xiazhi: { name: 'Summer Solstice', characters: '夏至' },
  xiaoshu: { name: 'Minor Heat', characters: '小暑' },
  dashu: { name: 'Major Heat', characters: '大暑' },
  liqiu: { name: 'Start of Autumn', characters: '立秋' },
  chushu: { name: 'End of Heat', characters: '处暑' },
  bailu: { name: 'White Dew', characters: '白露' },
  qiufen: { name: 'Autumn Equinox', characters: '秋分' },
  hanlu: { name: 'Cold Dew', characters: '寒露' },
  shuangjiang: { name: 'Frost Falls', characters: '霜降' },
  lidong: { name: 'Start of Winter', characters: '立冬' },
  xiaoxue: { name: 'Minor Snow', characters: '小雪' },
  daxue: { name: 'Major Snow', characters: '大雪' },
  dongzhi: { name: 'Winter Solstice', characters: '冬至' },
};
