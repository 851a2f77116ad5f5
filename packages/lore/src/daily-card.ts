import type { DerivedChart } from '@fsf/metaphysics';
import { describeCardElement, describeKuaTrigram } from './hexagram-chart';
import { getHexagramText } from './hexagram-texts';
import { getHexagram } from './hexagrams';
import { addArticle, formatYearSign } from './names';

/** The sections of the free card's reading, which the device writes without the server. */
export function composeDailyCard(number: number, chart: DerivedChart) {
  const hexagram = getHexagram(number);
  const text = getHexagramText(number);
  const chartSentences = [
    describeCardElement(hexagram, chart),
    describeKuaTrigram(hexagram, chart),
  ];
  return [
    { key: 'image', title: 'The image', text: text.image },
    { key: 'meaning', title: 'The meaning', text: text.general },
    {
      key: 'chart',
      title: `For ${addArticle(formatYearSign(chart))}`,
      text: chartSentences.filter(Boolean).join(' '),
    },
    { key: 'action', title: 'One small act', text: text.action },
  ];
}
