import {
  calculateKua,
  getKuaDirections,
  getKuaGroup,
  getKuaFormulaTerms,
  rateDirection,
  getBestDirection,
  wrapStar,
  type Direction,
  type Gender,
  type Kua,
} from '@fsf/metaphysics';

import { MANSION_LORE } from './directions';
import type { Explanation, ExplanationPoint } from './explanation';
import { KUA_GROUP_NAMES, SECTOR_NAMES, formatList, formatSector } from './names';

function describeFormula(chineseYear: number, gender: Gender): string {
  const { digitSum, constant, result } = getKuaFormulaTerms(chineseYear, gender);
  const era = chineseYear < 2000 ? 'before 2000' : 'in 2000 or later';
  const digit = wrapStar(result);
  const sentences = [
    gender === 'male'
      ? `For a man born ${era}: ${constant} − ${digitSum} = ${result}.`
      : `For a woman born ${era}: ${digitSum} + ${constant} = ${result}.`,
  ];
  if (result === 0) sentences.push('A result of 0 counts as 9.');
  if (result > 9) sentences.push(`Its digits add up to ${digit}.`);
  if (digit === 5)
    sentences.push(`There is no Kua 5, so it becomes ${calculateKua(chineseYear, gender)}.`);
  return sentences.join(' ');
}

function explainKuaGroup(kua: Kua): ExplanationPoint {
  const goodDirections = getKuaDirections(kua)
    .filter(({ rating }) => rating === 'good')
    .map(({ direction }) => formatSector(direction));
  return {
    title: `Kua ${kua} is in the ${KUA_GROUP_NAMES[getKuaGroup(kua)]}`,
    text: `Its good directions, best first, are ${formatList(goodDirections)}.`,
    term: 'kuaGroup',
  };
}

export function explainKua(chineseYear: number, gender: Gender): Explanation {
  const kua = calculateKua(chineseYear, gender);
  const { digitSum } = getKuaFormulaTerms(chineseYear, gender);
  const lastDigits = String(chineseYear).slice(-2);

  return {
    title: `Why Kua ${kua}?`,
    summary: `Your birth year and gender give the number, and the number makes ${formatSector(getBestDirection(kua))} your best direction.`,
    points: [
      {
        title: `Your year is ${chineseYear}`,
        text:
          lastDigits === '00'
            ? `It began on 4 February. Its last two digits, 00, count as ${digitSum}.`
            : `It began on 4 February. Its last two digits, ${lastDigits}, added until one digit is left, give ${digitSum}.`,
        term: 'chineseYear',
      },
      {
        title: `The formula gives ${kua}`,
        text: describeFormula(chineseYear, gender),
        term: 'kua',
      },
      explainKuaGroup(kua),
    ],
  };
}

export function explainMansion(kua: Kua, direction: Direction): ExplanationPoint {
  const { mansion, rating } = rateDirection(kua, direction);
  const { name, rank, meaning } = MANSION_LORE[mansion];
  return {
    rating,
    title: rating === 'good' ? 'A good direction for you' : 'Not one of your directions',
    text: `For Kua ${kua}, ${formatSector(direction)} is ${name}, the direction of ${meaning}. It is ${rank}.`,
    term: mansion,
  };
}

export function explainDirection(kua: Kua, direction: Direction): Explanation {
  const { mansion, rating } = rateDirection(kua, direction);
  return {
    title: `Why ${rating === 'good' ? 'face' : 'avoid'} ${formatSector(direction)}?`,
    summary: MANSION_LORE[mansion].advice,
    points: [
      explainMansion(kua, direction),
      { ...explainKuaGroup(kua), rating: 'neutral' },
      {
        rating: 'neutral',
        title: 'How to use a direction',
        text: `${SECTOR_NAMES[direction]} counts when you look that way from a chair, or the top of your head points that way in bed.`,
        term: 'eightMansions',
      },
    ],
  };
}
