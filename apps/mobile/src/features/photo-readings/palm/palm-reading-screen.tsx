import { MAX_CORRECTIONS } from '@fsf/contract/images';
import type { PalmFacts } from '@fsf/contract/palm';
import type { ReadingOfKind } from '@fsf/contract/readings';
import { PALM_LINES, type Element } from '@fsf/metaphysics';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState } from 'react';

import { useRecord } from '../../../data/records';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/divider';
import { IconButton } from '../../../ui/icon-button';
import { XIcon } from '../../../ui/icons';
import { Notice } from '../../../ui/notice';
import { Reading } from '../../../ui/reading';
import { ReadingSections } from '../../../ui/reading-sections';
import { Segmented } from '../../../ui/segmented';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import { getSection } from '../result/get-section';
import { PhotoReadingFrame } from '../result/photo-reading-frame';
import { UnfinishedReading } from '../result/unfinished-reading';
import { useCorrection, type Correction } from '../result/use-correction';
import { PalmPhoto, type PalmLayer, type PalmSelection } from './palm-photo';
import { PalmSection } from './palm-section';
import { ShapeSheet } from './shape-sheet';

const SECTION_KEYS = [...PALM_LINES, 'mounts', 'shape'] as const;
const LAYER_OPTIONS = [
  { value: 'lines', label: 'Lines' },
  { value: 'mounts', label: 'Mounts' },
] as const;

export function PalmReadingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord('reading', id);
  const correction = useCorrection();
  const reading = record?.kind === 'palm' ? record : undefined;

  if (!reading?.facts) return <UnfinishedReading kind="palm" id={id} reading={reading} />;
  return (
    <PalmReading key={id} id={id} reading={reading} facts={reading.facts} correction={correction} />
  );
}

type Props = {
  id: string;
  reading: ReadingOfKind<'palm'>;
  facts: PalmFacts;
  correction: Correction;
};

function PalmReading({ id, reading, facts, correction }: Props) {
  const { sections, imageRef, inputs } = reading;
  const [layer, setLayer] = useState<PalmLayer>('lines');
  const [selection, setSelection] = useState<PalmSelection>();
  const [isShapeSheetOpen, setIsShapeSheetOpen] = useState(false);
  const clearSelection = () => setSelection(undefined);
  useHardwareBack(selection && clearSelection);

  function showLayer(nextLayer: PalmLayer) {
    setLayer(nextLayer);
    clearSelection();
  }

  function confirmShape(shape: Element) {
    correction.correctReading({
      kind: 'palm',
      imageRef,
      inputs: { ...inputs, correction: { shape } },
    });
  }

  const shapeButton = facts.correctionCount < MAX_CORRECTIONS && (
    <Button
      label={facts.traits.isShapeConfirmed ? 'Change the shape' : 'Confirm or change the shape'}
      variant="outline"
      onPress={() => setIsShapeSheetOpen(true)}
    />
  );
  const dock = selection && (
    <>
      <PalmSection
        facts={facts}
        sections={sections}
        {...selection}
        right={<IconButton icon={XIcon} label="Close" onPress={clearSelection} />}
      />
      {selection.section === 'shape' && shapeButton}
    </>
  );

  return (
    <PhotoReadingFrame
      id={id}
      reading={reading}
      caption={`${facts.isOwnHand ? 'Your' : 'Their'} ${facts.side} hand`}
      dock={dock}
      renderPhoto={(uri) => (
        <PalmPhoto
          uri={uri}
          facts={facts}
          layer={layer}
          selection={selection}
          onSelect={setSelection}
        />
      )}
    >
      <Segmented
        label="Marks on the photo"
        options={LAYER_OPTIONS}
        value={layer}
        onChange={showLayer}
      />
      <Reading>{getSection(sections, 'overview').text}</Reading>
      {facts.usesStoredTraits && (
        <Notice text="These traits come from this hand’s first reading. To measure it again, choose “read afresh” with your next photo." />
      )}
      {SECTION_KEYS.map((section) => (
        <Fragment key={section}>
          <Divider />
          <PalmSection facts={facts} sections={sections} section={section} />
        </Fragment>
      ))}
      {shapeButton}
      <ReadingSections sections={[getSection(sections, 'action')]} />
      {isShapeSheetOpen && (
        <ShapeSheet
          facts={facts}
          correction={correction}
          onConfirm={confirmShape}
          onClose={() => setIsShapeSheetOpen(false)}
        />
      )}
    </PhotoReadingFrame>
  );
}
