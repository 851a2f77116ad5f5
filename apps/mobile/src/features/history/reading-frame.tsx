import { formatDay } from '@fsf/lore/dates';
import type { ReactNode } from 'react';

import type { HistoryEntry } from '../../data/history-entries';
import { usePictureSharing } from '../../data/picture-sharing';
import { useReport } from '../../data/reports';
import { NavBar } from '../../ui/nav-bar';
import { ReadingFooter } from '../../ui/reading-footer';
import { Screen } from '../../ui/screen';
import { ShareButton } from '../../ui/share-button';
import { getEntryDate } from './entry-date';

type Props = {
  title: string;
  entry: HistoryEntry;
  /** What sharing captures. Without it the reading cannot be shared. */
  picture?: ReactNode;
  isAiWritten?: boolean;
  children: ReactNode;
};

/** The screen around a finished reading: sharing, its date and origin, and reporting. */
export function ReadingFrame({ title, entry, picture, isAiWritten, children }: Props) {
  const date = getEntryDate(entry);
  const sharing = usePictureSharing(`reading-${date}`);
  const report = useReport(entry.kind, entry.id);

  return (
    <Screen
      header={
        <NavBar
          title={title}
          fallbackHref="/history"
          right={picture && <ShareButton {...sharing}>{picture}</ShareButton>}
        />
      }
    >
      {children}
      <ReadingFooter
        note={`Saved to History on ${formatDay(date)}`}
        isAiWritten={isAiWritten}
        report={report}
      />
    </Screen>
  );
}
