import type { PhotoKind } from '@fsf/contract/images';
import type { ReadingOfKind } from '@fsf/contract/readings';
import { formatDay } from '@fsf/lore/dates';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { getLocalDate } from '../../../data/local-date';
import { usePhotoUri } from '../../../data/photo-cache';
import { useReport } from '../../../data/reports';
import { NavBar } from '../../../ui/nav-bar';
import { Notice } from '../../../ui/notice';
import { ReadingFooter } from '../../../ui/reading-footer';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useReducedMotion } from '../../../ui/use-reduced-motion';
import { PHOTO_TOOL_TITLES } from '../titles';
import { getSection } from './get-section';

type Props = {
  id: string;
  reading: ReadingOfKind<PhotoKind>;
  /** What the photo shows, such as "Left hand". */
  caption: string;
  /** `uri` is undefined until the photo is on this device. */
  renderPhoto: (uri: string | undefined) => ReactNode;
  dock?: ReactNode;
  children: ReactNode;
};

/** The heading, photo and closing lines that finished palm and room readings share. */
export function PhotoReadingFrame({ id, reading, caption, renderPhoto, dock, children }: Props) {
  const photo = usePhotoUri(reading.imageRef);
  const report = useReport('reading', id);
  const date = formatDay(getLocalDate(new Date(reading.createdAt)));
  const scrollRef = useRef<ScrollView>(null);
  const photoOffset = useRef(0);
  const isReducedMotion = useReducedMotion();
  const hasDock = Boolean(dock);

  // On a short screen, the dock would otherwise cover the mark that it describes.
  useEffect(() => {
    if (hasDock)
      scrollRef.current?.scrollTo({ y: photoOffset.current, animated: !isReducedMotion });
  }, [hasDock, isReducedMotion]);

  return (
    <Screen
      header={<NavBar title={PHOTO_TOOL_TITLES[reading.kind]} fallbackHref="/history" />}
      dock={dock}
      scrollRef={scrollRef}
    >
      <Stack
        gap="sm"
        onLayout={({ nativeEvent: { layout } }) =>
          (photoOffset.current = layout.y + layout.height + SPACING.sm)
        }
      >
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
      <ReadingFooter note="Saved to History" isAiWritten report={report} />
    </Screen>
  );
}
