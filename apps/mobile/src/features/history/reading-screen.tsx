import type { DailyReading, ReadingOfKind } from '@fsf/contract/readings';
import { getDailyReadingId } from '@fsf/contract/records';
import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { getItemAt } from '@fsf/metaphysics';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import { useRecord } from '../../data/records';
import { Button } from '../../ui/button';
import { CardHeading } from '../../ui/card-heading';
import { CardPicture } from '../../ui/card-picture';
import { DailyReadingPicture } from '../../ui/daily-reading-picture';
import { EmptyState } from '../../ui/empty-state';
import { HistoryIcon } from '../../ui/icons';
import { NavBar } from '../../ui/nav-bar';
import { FULL_CARD_WIDTH, OracleCard } from '../../ui/oracle-card';
import { ReadingSections } from '../../ui/reading-sections';
import { ScoreRing } from '../../ui/score-ring';
import { Screen } from '../../ui/screen';
import { Seal } from '../../ui/seal';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ReadingFrame } from './reading-frame';
import { SpreadReading } from './spread-reading';

function MissingReading() {
  const router = useRouter();
  return (
    <Screen header={<NavBar fallbackHref="/history" />}>
      <EmptyState
        icon={HistoryIcon}
        title="This reading isn’t here"
        text="It may have been deleted."
        action="Open History"
        onPress={() => router.dismissTo('/history')}
      />
    </Screen>
  );
}

function ForecastReading({ id, reading }: { id: string; reading: DailyReading }) {
  const picture = <DailyReadingPicture reading={reading} />;
  return (
    <ReadingFrame
      title="Daily reading"
      entry={{ kind: 'dailyReading', id, data: reading }}
      picture={picture}
      isAiWritten
    >
      {picture}
      <ReadingSections sections={[{ key: 'action', title: reading.tipTitle, text: reading.tip }]} />
    </ReadingFrame>
  );
}

function CardReading({ id, reading }: { id: string; reading: ReadingOfKind<'daily_card'> }) {
  const router = useRouter();
  const number = getItemAt(reading.cardNumbers, 0);
  const picture = (
    <CardPicture
      number={number}
      label={formatWeekdayAndDay(reading.date)}
      caption={reading.sections[0]?.text}
    />
  );
  return (
    <ReadingFrame
      title="Daily card"
      entry={{ kind: 'reading', id, data: reading }}
      picture={picture}
    >
      <Stack align="center">
        <OracleCard number={number} width={FULL_CARD_WIDTH} />
      </Stack>
      <CardHeading number={number} />
      <ReadingSections sections={reading.sections} />
      <Button
        label="More about this card"
        variant="outline"
        onPress={() => router.push(`/cards/${number}`)}
      />
    </ReadingFrame>
  );
}

function SavedDailyReading({ id }: { id: string }) {
  const reading = useRecord('dailyReading', id);
  return reading ? <ForecastReading id={id} reading={reading} /> : <MissingReading />;
}

function SavedReading({ id }: { id: string }) {
  const reading = useRecord('reading', id);
  if (!reading) return <MissingReading />;
  const entry = { kind: 'reading', id, data: reading } as const;

  switch (reading.kind) {
    case 'spread':
      return <SpreadReading id={id} reading={reading} />;
    case 'daily_card':
      return <CardReading id={id} reading={reading} />;
    case 'compat':
      return (
        <ReadingFrame title="Compatibility" entry={entry}>
          <Text variant="title" align="center">{`You and ${reading.personName}`}</Text>
          <Stack align="center" style={{ marginBottom: SPACING.md }}>
            <ScoreRing score={reading.score} />
          </Stack>
          <ReadingSections sections={reading.sections} />
        </ReadingFrame>
      );
    case 'chat_summary':
      return (
        <ReadingFrame title="Summary" entry={entry} isAiWritten>
          <Seal character="师" size={48} />
          <Text variant="title">A talk with the master</Text>
          <ReadingSections sections={reading.sections} />
        </ReadingFrame>
      );
    case 'palm':
    case 'room':
      return <Redirect href={`/${reading.kind}/${id}`} />;
  }
}

export function ReadingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id.startsWith(getDailyReadingId('')) ? (
    <SavedDailyReading id={id} />
  ) : (
    <SavedReading id={id} />
  );
}
