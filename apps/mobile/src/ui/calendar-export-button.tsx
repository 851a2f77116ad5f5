import { Button } from './button';
import { CalendarPlusIcon } from './icons';
import { Notice } from './notice';

type Props = { status: 'idle' | 'pending' | 'success' | 'error'; onPress: () => void };

export function CalendarExportButton({ status, onPress }: Props) {
  return (
    <>
      {status === 'error' && (
        <Notice kind="failed" text="The calendar file couldn’t be made. Try again." />
      )}
      <Button
        label="Add to my calendar"
        icon={CalendarPlusIcon}
        isBusy={status === 'pending'}
        onPress={onPress}
      />
    </>
  );
}
