import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services';
import { createCalendarFile, type CalendarEvent } from './calendar-file';

/** Opens the share sheet with an `.ics` file on a phone, and downloads it in a browser. */
export function useCalendarExport() {
  const { sharing } = useServices().device;
  return useMutation({
    mutationFn: async (event: CalendarEvent) => {
      await sharing.shareTextFile({
        fileName: `${event.date}.ics`,
        mimeType: 'text/calendar',
        text: await createCalendarFile(event, new Date()),
      });
    },
  });
}
