import type { SolarTerm } from '@fsf/metaphysics';
import type { DailyTheme } from './themes';

/** For the first day of each solar term. The actions hold in either hemisphere. */
// prettier-ignore
export const TERM_THEMES: Record<SolarTerm, DailyTheme> = {
  xiaohan: ['A day for the slow pot', 'Custom calls for rice porridge; anything that simmers will do.'],
  dahan: ['The year’s last stretch', 'List what you would like finished before the year turns in February.'],
  lichun: ['The solar year begins', 'Eat something crisp and green, which custom calls biting the spring.'],
  yushui: ['A day for gentle watering', 'Give your plants a drink, and one slow plan a little attention.'],
  jingzhe: ['Something stirs', 'Wake up a project that has slept for months.'],
  chunfen: ['Light and dark draw level', 'Try the old game of standing an egg on its end.'],
  qingming: ['A day for remembering', 'Tell a story about someone who came before you.'],
  guyu: ['A day for new tea', 'Brew a pot properly, and drink it doing nothing else.'],
  lixia: ['A day to take your measure', 'Note how far one thing has grown since February.'],
  xiaoman: ['Nearly full is just right', 'Leave one good thing slightly unfinished, for tomorrow.'],
  mangzhong: ['Reap one, sow one', 'Finish one job, and begin the next before you sit down.'],
  xiazhi: ['The sun stands still', 'Custom calls for noodles; eat them by daylight if you can.'],
  xiaoshu: ['A day for airing', 'Shake out the bedding, as households once sunned their books and robes.'],
  dashu: ['A day to seek the shade', 'Do the hard thing early, and take a real break at noon.'],
  liqiu: ['The first leaf turns', 'Choose which of this year’s plans you really mean to finish.'],
  chushu: ['The heat goes out of it', 'Return to a disagreement that has had time to cool.'],
  bailu: ['A day to be up early', 'Step outside before breakfast, and look closely at one leaf.'],
  qiufen: ['The scales hang level', 'Give this evening as much thought as you gave the working day.'],
  hanlu: ['A day for small comforts', 'The proverb says to keep your feet covered now; find your best socks.'],
  shuangjiang: ['Sweeter for the wait', 'Persimmons ripen late, so check on something you had given up on.'],
  lidong: ['A day for laying in', 'Custom calls for dumplings; make enough to put some by.'],
  xiaoxue: ['A day for preserving', 'Pickle something, or print a photograph worth keeping.'],
  daxue: ['A day for hush', 'Spend a quarter of an hour with nothing playing.'],
  dongzhi: ['The turning of the light', 'Ring someone in the family, as this is a day for reunion.'],
};
