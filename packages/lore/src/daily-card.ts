import type { DerivedChart } from '@fsf/metaphysics';
import { describeCardElement, describeKuaTrigram } from './hexagram-chart';
import type { HexagramText } from './hexagram-texts';
import type { Hexagram } from './hexagrams';
import { addArticle, formatYearSign } from './names';

/** The sections of the free card's reading, which the device writes without the server. */
export function composeDailyCard(hexagram: Hexagram, text: HexagramText, chart: DerivedChart) {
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
