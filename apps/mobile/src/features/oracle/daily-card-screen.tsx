import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { useRouter } from 'expo-router';

import { useDailyCard } from '../../data/daily-card';
import { usePictureSharing } from '../../data/picture-sharing';
import { Button } from '../../ui/button';
import { CardHeading } from '../../ui/card-heading';
import { CardPicture } from '../../ui/card-picture';
import { NavBar } from '../../ui/nav-bar';
import { FULL_CARD_WIDTH } from '../../ui/oracle-card';
import { Reading } from '../../ui/reading';
import { ReadingSections } from '../../ui/reading-sections';
import { Screen } from '../../ui/screen';
import { ShareButton } from '../../ui/share-button';
import { Stack } from '../../ui/stack';
import { Term } from '../../ui/term';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CardKeywords } from './card-keywords';
import { DailyFlipCard } from './daily-flip-card';

export function DailyCardScreen() {
  const router = useRouter();
  const { date, cardNumber, reading } = useDailyCard();
  const sharing = usePictureSharing(`card-${date}`);
  const openCard = () => router.push(`/cards/${cardNumber}`);
  const shareButton = reading && (
    <ShareButton {...sharing}>
      <CardPicture
        number={cardNumber}
        label={formatWeekdayAndDay(date)}
        caption={reading.sections[0]?.text}
      />
    </ShareButton>
  );

  return (
    <Screen header={<NavBar title="Today’s card" right={shareButton} />}>
      <Stack align="center">
        <DailyFlipCard width={FULL_CARD_WIDTH} onOpen={openCard} />
      </Stack>
      {reading ? (
        <>
          <CardHeading number={cardNumber} />
          <CardKeywords number={cardNumber} />
          <ReadingSections sections={reading.sections} />
          <Button label="More about this card" variant="outline" onPress={openCard} />
          <Text variant="note" align="center">
            Saved to History. A new card comes at midnight.
          </Text>
        </>
      ) : (
        <Stack gap="sm" align="center" style={{ marginTop: SPACING.lg }}>
          <Text variant="label">{formatWeekdayAndDay(date)}</Text>
          <Text variant="title" align="center">
            One card for today
          </Text>
          <Reading align="center">Hold a question in mind, then tap the card.</Reading>
          <Term term="hexagram">It is one of the 64 hexagrams</Term>
        </Stack>
      )}
    </Screen>
  );
}
