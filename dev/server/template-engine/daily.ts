import type { Section } from '@fsf/contract/sections';
import type { SeekerFacts } from '@fsf/contract/seeker-facts';
import { getEpochDay, hashString } from '@fsf/metaphysics';
import { writeForecast } from './daily-forecast';
import { writeDailyTip } from './daily-tip';

export function writeDailyReading(facts: SeekerFacts): Section[] {
  // Rises by one a day, from a starting point that differs between charts.
  const dayIndex = getEpochDay(facts.day.date) + hashString(JSON.stringify(facts.chart));
  const { headline, forecast } = writeForecast(facts, dayIndex);
  const tip = writeDailyTip(facts, dayIndex);
  return [
    { key: 'headline', title: 'Headline', text: headline },
    { key: 'forecast', title: 'Forecast', text: forecast },
    { key: 'tip', title: `At home · ${tip.subject}`, text: tip.text },
  ];
}
