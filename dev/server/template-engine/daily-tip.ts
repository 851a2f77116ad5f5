import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { DIRECTION_TIPS, ELEMENT_TIPS } from '@fsf/lore/daily/personal-tips';
import { STAR_TIPS } from '@fsf/lore/daily/star-tips';
import { ELEMENT_NAMES, formatSector, SECTOR_NAMES } from '@fsf/lore/names';
import {
  getAnnualStarSector,
  getCyclicItem,
  getMansionDirection,
  type Star,
} from '@fsf/metaphysics';
import { formatLocation } from './home-locations';

interface Tip {
  subject: string;
  text: string;
}

/** One round of subjects. Each has six tips for every entry here, so a tip returns after 72 days. */
const TIP_SCHEDULE = [9, 5, 'direction', 4, 3, 8, 'element', 2, 'direction', 1, 7, 6] as const;

function writeStarTip(facts: SeekerFacts, star: Star, round: number): Tip {
  const sector = getAnnualStarSector(facts.year.chineseYear, star);
  const text = getCyclicItem(STAR_TIPS[star], round)(formatLocation(facts, sector));
  return { subject: SECTOR_NAMES[sector], text };
}

function writeDirectionTip({ chart }: SeekerFacts, dayIndex: number): Tip {
  const halfRound = Math.floor(dayIndex / (TIP_SCHEDULE.length / 2));
  const { mansion, writeTip } = getCyclicItem(DIRECTION_TIPS, halfRound);
  const direction = getMansionDirection(chart.kua, mansion);
  return { subject: SECTOR_NAMES[direction], text: writeTip(formatSector(direction), chart.kua) };
}

export function writeDailyTip(facts: SeekerFacts, dayIndex: number): Tip {
  const subject = getCyclicItem(TIP_SCHEDULE, dayIndex);
  const round = Math.floor(dayIndex / TIP_SCHEDULE.length);
  if (subject === 'direction') return writeDirectionTip(facts, dayIndex);
  if (subject !== 'element') return writeStarTip(facts, subject, round);
  const { weakest } = facts.elementBalance;
  return { subject: ELEMENT_NAMES[weakest], text: getCyclicItem(ELEMENT_TIPS[weakest], round) };
}
