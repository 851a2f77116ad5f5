import {
  BRANCHES,
  getItemAt,
  LUNAR_MANSIONS,
  OFFICERS,
  SOLAR_TERMS,
  STEMS,
  type AlmanacDay,
  type Branch,
  type Pillar,
  type Pillars,
  type Stem,
} from '../src';
import reference from './fixtures/stems-branches.json';

// The reference data and tyme4ts name everything in Chinese characters.

const TERM_NAMES = (
  '小寒 大寒 立春 雨水 惊蛰 春分 清明 谷雨 立夏 小满 芒种 夏至 ' +
  '小暑 大暑 立秋 处暑 白露 秋分 寒露 霜降 立冬 小雪 大雪 冬至'
).split(' ');

export function toStemName(stem: Stem): string {
  return getItemAt(reference.stems, STEMS.indexOf(stem)).name;
}

export function toBranchName(branch: Branch): string {
  return getItemAt(reference.branches, BRANCHES.indexOf(branch)).name;
}

export function toPillarName({ stem, branch }: Pillar): string {
  return toStemName(stem) + toBranchName(branch);
}

export function toPillarNames({ year, month, day, hour }: Pillars) {
  return {
    year: toPillarName(year),
    month: toPillarName(month),
    day: toPillarName(day),
    hour: hour ? toPillarName(hour) : null,
  };
}

export function toAlmanacNames(day: AlmanacDay) {
  return {
    date: day.date,
    day: toPillarName(day.pillar),
    month: toPillarName(day.monthPillar),
    officer: reference.officerOrder[OFFICERS.indexOf(day.officer)],
    mansion: reference.mansionOrder[LUNAR_MANSIONS.indexOf(day.mansion)],
    lunar: day.lunar,
    term: day.isTermStart ? TERM_NAMES[SOLAR_TERMS.indexOf(day.term)] : null,
  };
}
