import type { ReadingOfKind } from '@fsf/contract/readings';
import type { Section } from '@fsf/contract/sections';
import { formatDay } from '@fsf/lore/dates';
import type { ReactNode } from 'react';

import { getLocalDate } from '../../../data/local-date';
import { usePhotoUri } from '../../../data/photo-cache';
import type { PhotoKind } from '../../../data/photo-readings';
import { useReport } from '../../../data/reports';
import { Divider } from '../../../ui/divider';
import { NavBar } from '../../../ui/nav-bar';
import { Notice } from '../../../ui/notice';
import { ReportButton } from '../../../ui/report-button';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

export function getSection(sections: readonly Section[], key: string): Section {
  const section = sections.find((candidate) => candidate.key === key);
  if (!section) throw new Error(`The reading has no section with key "${key}"`);
  return section;
}

type Props = {
  id: string;
  reading: ReadingOfKind<PhotoKind>;
  title: string;
  /** What the photo shows, such as "Left hand". */
  caption: string;
  /** `uri` is undefined until the photo is on this device. */
  renderPhoto: (uri: string | undefined) => ReactNode;
  dock?: ReactNode;
  children: ReactNode;
};

/** The heading, photo and closing lines that finished palm and room readings share. */
export function ReadingFrame({ id, reading, title, caption, renderPhoto, dock, children }: Props) {
  const photo = usePhotoUri(reading.imageRef);
  const report = useReport('reading', id);
  const date = formatDay(getLocalDate(new Date(reading.createdAt)));

  return (
    <Screen header={<NavBar title={title} fallbackHref="/history" />} dock={dock}>
      <Stack gap="sm">
        <Text variant="label" align="center">{`${caption} · ${date}`}</Text>
        <Text variant="title" size={28} align="center">
          {getSection(reading.sections, 'overview').title}
        </Text>
      </Stack>
      {renderPhoto(photo.data)}
      {photo.isError && (
        <Notice
          kind="offline"
          text="The photo isn’t on this device yet."
          onRetry={() => void photo.refetch()}
        />
      )}
      {children}
      <Divider />
      <Row>
        <Stack flex>
          <Text variant="note">Saved to History</Text>
          <Text variant="note">AI-written, for entertainment</Text>
        </Stack>
        <ReportButton {...report} />
      </Row>
    </Screen>
  );
}
