import type { ReadingOfKind } from '@fsf/contract/readings';
import { explainCardInPosition } from '@fsf/lore/spread-explanation';
import { findSpread, type Spread } from '@fsf/lore/spreads';
import { getItemAt } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { getErrorMessage } from '../../data/api-error';
import { useEntitlements } from '../../data/entitlements';
import { useReadingStatus } from '../../data/readings';
import { useFinishSpreadDraft } from '../../data/spread-draft';
import { useSpreadRequest } from '../../data/spread-request';
import { CardHeading } from '../../ui/card-heading';
import { Divider } from '../../ui/divider';
import { NavBar } from '../../ui/nav-bar';
import { OracleCard } from '../../ui/oracle-card';
import { Reading } from '../../ui/reading';
import { ReadingSections } from '../../ui/reading-sections';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Seal } from '../../ui/seal';
import { Skeleton } from '../../ui/skeleton';
import { SpreadFailureNotice } from '../../ui/spread-failure-notice';
import { SpreadHeading } from '../../ui/spread-heading';
import { SpreadLayout } from '../../ui/spread-layout';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ReadingFrame } from './reading-frame';

type Props = { id: string; reading: ReadingOfKind<'spread'> };
type KnownSpreadProps = Props & { spread: Spread };

function DrawnCards({ spread, reading }: Omit<KnownSpreadProps, 'id'>) {
  const router = useRouter();
  return (
    <>
      <SpreadHeading title={spread.title} question={reading.inputs.question} />
      <SpreadLayout
        positions={spread.positions}
        renderCard={(_position, index, width) => {
          const number = getItemAt(reading.cardNumbers, index);
          return (
            <Touchable onPress={() => router.push(`/cards/${number}`)}>
              <OracleCard number={number} width={width} />
            </Touchable>
          );
        }}
      />
    </>
  );
}

/** Leaves out the question, which is private. */
function SpreadPicture({ spread, reading }: Omit<KnownSpreadProps, 'id'>) {
  return (
    <>
      <Text variant="heading" align="center">
        {spread.title}
      </Text>
      <SpreadLayout
        positions={spread.positions}
        inset={GUTTER}
        renderCard={(_position, index, width) => (
          <OracleCard number={getItemAt(reading.cardNumbers, index)} width={width} />
        )}
      />
      <Reading align="center">{reading.sections.at(-1)?.text}</Reading>
    </>
  );
}

function FinishedSpread({ id, spread, reading }: KnownSpreadProps) {
  useFinishSpreadDraft(spread.id, id);

  return (
    <ReadingFrame
      title={spread.topic}
      entry={{ kind: 'reading', id, data: reading }}
      picture={<SpreadPicture spread={spread} reading={reading} />}
      isAiWritten
    >
      <DrawnCards spread={spread} reading={reading} />
      {spread.positions.map((position, index) => {
        const number = getItemAt(reading.cardNumbers, index);
        const paragraphs = getItemAt(reading.sections, index).text.split(/\n{2,}/);
        return (
          <Stack key={position.key} gap="md">
            <Divider />
            <Row>
              <Seal character={position.chinese} size={24} />
              <Text variant="label">{position.name}</Text>
            </Row>
            <CardHeading number={number} />
            {paragraphs.slice(0, -1).map((paragraph, paragraphIndex) => (
              <Reading key={paragraphIndex}>{paragraph}</Reading>
            ))}
            <Reading why={explainCardInPosition(number, position)}>{paragraphs.at(-1)}</Reading>
          </Stack>
        );
      })}
      <Divider />
      <ReadingSections sections={reading.sections.slice(spread.cardCount)} />
    </ReadingFrame>
  );
}

function UnfinishedSpread({ id, spread, reading }: KnownSpreadProps) {
  const { mutate, isPending, error } = useSpreadRequest();
  const isWriting = useReadingStatus(reading) === 'pending' || isPending;
  const isLocked = useEntitlements().getAccess(spread.productId) === 'locked';
  const footer = isWriting ? (
    <>
      <Text variant="note">Your reading is being written. It will be in History if you leave.</Text>
      <Skeleton label="Writing your reading" lineCount={2} />
    </>
  ) : (
    <SpreadFailureNotice
      message={
        error ? getErrorMessage(error) : 'The reading wasn’t finished, and it has cost you nothing.'
      }
      lockedProductId={isLocked ? spread.productId : undefined}
      onRetry={() => mutate({ ...reading, readingId: id })}
    />
  );

  return (
    <Screen header={<NavBar title={spread.topic} fallbackHref="/history" />} footer={footer}>
      <DrawnCards spread={spread} reading={reading} />
    </Screen>
  );
}

export function SpreadReading({ id, reading }: Props) {
  const spread = findSpread(reading.spreadId);
  // A newer version of the app may have saved a spread whose layout this one lacks.
  if (!spread) {
    return (
      <ReadingFrame title="Spread" entry={{ kind: 'reading', id, data: reading }} isAiWritten>
        <ReadingSections sections={reading.sections} />
      </ReadingFrame>
    );
  }
  const SpreadView = reading.status === 'done' ? FinishedSpread : UnfinishedSpread;
  return <SpreadView id={id} spread={spread} reading={reading} />;
}
