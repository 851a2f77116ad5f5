import { getHexagramText } from '@fsf/lore/hexagram-texts';
import { HEXAGRAMS, type Hexagram } from '@fsf/lore/hexagrams';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { useCardDrawCounts } from '../../data/card-draw-counts';
import { usePictureSharing } from '../../data/picture-sharing';
import { CardHeading } from '../../ui/card-heading';
import { CardPicture } from '../../ui/card-picture';
import { NavBar } from '../../ui/nav-bar';
import { FULL_CARD_WIDTH, OracleCard } from '../../ui/oracle-card';
import { ReadingSections } from '../../ui/reading-sections';
import { Screen } from '../../ui/screen';
import { ShareButton } from '../../ui/share-button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CardKeywords } from './card-keywords';
import { CardTrigrams } from './card-trigrams';

const TEXT_SECTIONS = [
  { key: 'image', title: 'The image' },
  { key: 'general', title: 'The meaning' },
  { key: 'action', title: 'One small act' },
  { key: 'love', title: 'In love' },
  { key: 'career', title: 'At work' },
  { key: 'wealth', title: 'With money' },
  { key: 'wellbeing', title: 'For wellbeing' },
  { key: 'home', title: 'At home' },
] as const;

function formatDrawCount(drawCount = 0): string {
  if (drawCount === 0) return 'You have not met this card in a reading yet.';
  return drawCount === 1
    ? 'You have met this card once.'
    : `You have met this card ${drawCount} times.`;
}

function CardDetails({ hexagram }: { hexagram: Hexagram }) {
  const { number } = hexagram;
  const text = getHexagramText(number);
  const drawCounts = useCardDrawCounts();
  const sharing = usePictureSharing(`card-${number}`);
  const shareButton = (
    <ShareButton {...sharing}>
      <CardPicture number={number} label="From the I Ching" caption={text.image} />
    </ShareButton>
  );

  return (
    <Screen
      header={<NavBar title={`Hexagram ${number}`} right={shareButton} fallbackHref="/deck" />}
    >
      <Stack align="center" gap="md">
        <OracleCard number={number} width={FULL_CARD_WIDTH} />
        <Text variant="note" align="center">
          {drawCounts ? formatDrawCount(drawCounts.get(number)) : 'Looking through your readings…'}
        </Text>
      </Stack>
      <CardHeading number={number} />
      <CardKeywords number={number} />
      <ReadingSections
        sections={TEXT_SECTIONS.map((section) => ({ ...section, text: text[section.key] }))}
      />
      <CardTrigrams hexagram={hexagram} />
    </Screen>
  );
}

export function CardScreen() {
  const params = useLocalSearchParams<{ number: string }>();
  const hexagram = HEXAGRAMS.find(({ number }) => String(number) === params.number);
  return hexagram ? <CardDetails hexagram={hexagram} /> : <Redirect href="/deck" />;
}
