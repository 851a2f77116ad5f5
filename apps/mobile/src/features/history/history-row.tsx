import type { Reading } from '@fsf/contract/readings';
import { formatShortDay } from '@fsf/lore/dates';
import { getHexagram } from '@fsf/lore/hexagrams';
import { PHOTO_ROOM_NAMES } from '@fsf/lore/room';
import { findSpread } from '@fsf/lore/spreads';
import { getItemAt } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '../../data/history-entries';
import { useReadingStatus } from '../../data/readings';
import { getAuraLandscapeNumber } from '../../ui/daily-reading-picture';
import { Icon, type IconComponent } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ArmchairIcon, HandIcon, MessageCircleIcon, TrashIcon, UsersIcon } from '../../ui/icons';
import { LandscapeThumbnail, THUMBNAIL_SIZE } from '../../ui/landscape';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme, type ColorName } from '../../ui/theme';
import { getEntryDate } from './entry-date';

const MAX_TITLE_LENGTH = 56;

interface EntrySummary {
  title: string;
  typeName: string;
  thumbnail: ReactNode;
}

function IconThumbnail({ icon, color }: { icon: IconComponent; color: ColorName }) {
  const { getTint } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: getTint(color) }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

function truncateTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
}

function summarizeEntry({ kind, data }: HistoryEntry): EntrySummary {
  if (kind === 'dailyReading') {
    return {
      title: data.headline,
      typeName: 'Daily reading',
      thumbnail: <LandscapeThumbnail number={getAuraLandscapeNumber(data)} />,
    };
  }
  switch (data.kind) {
    case 'daily_card': {
      const { name, number } = getHexagram(getItemAt(data.cardNumbers, 0));
      return {
        title: name,
        typeName: 'Daily card',
        thumbnail: <LandscapeThumbnail number={number} />,
      };
    }
    case 'spread': {
      const spread = findSpread(data.spreadId) ?? { title: 'Oracle spread', topic: 'Spread' };
      return {
        title: truncateTitle(data.inputs.question || spread.title),
        typeName: spread.topic,
        thumbnail: <LandscapeThumbnail number={getItemAt(data.cardNumbers, 0)} />,
      };
    }
    case 'palm':
      return {
        title: data.inputs.hand === 'other' ? 'Someone else’s palm' : 'Your palm',
        typeName: 'Palm reading',
        thumbnail: <IconThumbnail icon={HandIcon} color="earth" />,
      };
    case 'room':
      return {
        title: PHOTO_ROOM_NAMES[data.inputs.roomType],
        typeName: 'Room reading',
        thumbnail: <IconThumbnail icon={ArmchairIcon} color="wood" />,
      };
    case 'compat':
      return {
        title: `You and ${data.personName}`,
        typeName: 'Compatibility',
        thumbnail: <IconThumbnail icon={UsersIcon} color="fire" />,
      };
    case 'chat_summary':
      return {
        title: 'A talk with the master',
        typeName: 'Summary',
        thumbnail: <IconThumbnail icon={MessageCircleIcon} color="water" />,
      };
  }
}

function getEntryPathname({ kind, data }: HistoryEntry) {
  if (kind === 'reading' && (data.kind === 'palm' || data.kind === 'room'))
    return `/${data.kind}/[id]` as const;
  return '/readings/[id]';
}

function UnfinishedStatus({ reading }: { reading: Reading }) {
  return useReadingStatus(reading) === 'pending' ? (
    <Text variant="note">Writing…</Text>
  ) : (
    <Text variant="note" color="fire">
      Failed
    </Text>
  );
}

type Props = { entry: HistoryEntry; onDelete: (entry: HistoryEntry) => void };

export const HistoryRow = memo(function HistoryRow({ entry, onDelete }: Props) {
  const router = useRouter();
  const { title, typeName, thumbnail } = summarizeEntry(entry);
  const { id, kind, data } = entry;

  return (
    <Row gap="xs" style={styles.row}>
      <Stack flex>
        <ListRow
          title={title}
          subtitle={`${typeName} · ${formatShortDay(getEntryDate(entry))}`}
          leading={thumbnail}
          trailing={
            kind === 'reading' && data.status !== 'done' && <UnfinishedStatus reading={data} />
          }
          onPress={() => router.push({ pathname: getEntryPathname(entry), params: { id } })}
        />
      </Stack>
      <IconButton icon={TrashIcon} label={`Delete “${title}”`} onPress={() => onDelete(entry)} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
  },
});
