import { MAX_CORRECTIONS } from '@fsf/contract/images';
import type { ReadingOfKind } from '@fsf/contract/readings';
import type { RoomCorrection, RoomFacts } from '@fsf/contract/room';
import { PHOTO_ROOM_NAMES } from '@fsf/lore/room';
import {
  explainRoomPalette,
  explainRoomPriorities,
  explainRoomSector,
} from '@fsf/lore/room-reasons';
import type { RoomSector } from '@fsf/metaphysics';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRecord } from '../../../data/records';
import { Button } from '../../../ui/button';
import { PencilIcon } from '../../../ui/icons';
import { Reading } from '../../../ui/reading';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { WhyLink } from '../../../ui/why-link';
import { getSection } from '../result/get-section';
import { PhotoReadingFrame } from '../result/photo-reading-frame';
import { UnfinishedReading } from '../result/unfinished-reading';
import { useCorrection, type Correction } from '../result/use-correction';
import { ContentsSheet } from './contents-sheet';
import { PaletteBar } from './palette-bar';
import { RoomPhoto } from './room-photo';
import { RoomPriorities } from './room-priorities';
import { RoomSectors } from './room-sectors';

export function RoomReadingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord('reading', id);
  const correction = useCorrection();
  const reading = record?.kind === 'room' ? record : undefined;

  if (!reading?.facts) return <UnfinishedReading kind="room" id={id} reading={reading} />;
  return (
    <RoomReading key={id} id={id} reading={reading} facts={reading.facts} correction={correction} />
  );
}

type Props = {
  id: string;
  reading: ReadingOfKind<'room'>;
  facts: RoomFacts;
  correction: Correction;
};

function RoomReading({ id, reading, facts, correction }: Props) {
  const { sections, imageRef, inputs } = reading;
  const [openSector, setOpenSector] = useState<RoomSector>();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const paletteSection = getSection(sections, 'palette');

  function correctContents(contents: RoomCorrection) {
    correction.correctReading({
      kind: 'room',
      imageRef,
      inputs: { ...inputs, correction: contents },
    });
  }

  return (
    <PhotoReadingFrame
      id={id}
      reading={reading}
      caption={PHOTO_ROOM_NAMES[facts.roomType]}
      renderPhoto={(uri) => <RoomPhoto uri={uri} facts={facts} />}
    >
      <Reading>{getSection(sections, 'overview').text}</Reading>
      {facts.correctionCount < MAX_CORRECTIONS && (
        <Button
          label="Correct what was seen"
          variant="outline"
          icon={PencilIcon}
          onPress={() => setIsCorrecting(true)}
        />
      )}
      <Section
        title="Three things to do first"
        right={<WhyLink explanation={explainRoomPriorities(facts.priorities)} />}
      >
        <RoomPriorities sections={sections} />
      </Section>
      <Section title="The nine sectors">
        <RoomSectors facts={facts} onSelect={setOpenSector} />
      </Section>
      <Section title={paletteSection.title}>
        <PaletteBar palette={facts.contents.palette} />
        <Reading why={explainRoomPalette(facts.contents)}>{paletteSection.text}</Reading>
      </Section>

      {openSector && (
        <Sheet
          isOpen
          title={getSection(sections, openSector.sector).title}
          onClose={() => setOpenSector(undefined)}
        >
          <Reading why={explainRoomSector(facts, openSector)}>
            {getSection(sections, openSector.sector).text}
          </Reading>
        </Sheet>
      )}
      {isCorrecting && (
        <ContentsSheet
          facts={facts}
          correction={correction}
          onConfirm={correctContents}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </PhotoReadingFrame>
  );
}
