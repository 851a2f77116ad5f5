import type { PhotoKind } from '@fsf/contract/images';
import { router } from 'expo-router';

import { usePagedRecords } from '../../../data/records';
import { IconButton } from '../../../ui/icon-button';
import { HistoryIcon } from '../../../ui/icons';

export function LastReadingButton({ kind }: { kind: PhotoKind }) {
  const [lastReading] = usePagedRecords('reading', kind).records;
  if (!lastReading) return null;

  return (
    <IconButton
      icon={HistoryIcon}
      label={`Open your last ${kind} reading`}
      onPress={() => router.push(`/${kind}/${lastReading.id}`)}
    />
  );
}
