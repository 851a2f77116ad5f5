import { timeSchema } from '@fsf/contract/text';
import { useState } from 'react';

import { getErrorMessage } from '../../data/api-error';
import { useReminderTime, useSetReminderTime } from '../../data/reminders';
import { useServices } from '../../services';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TimeField } from '../../ui/time-field';

const DEFAULT_TIME = '08:00';

export function ReminderSettings() {
  return (
    <Section title="Notifications">
      {useServices().device.reminders ? (
        <ReminderControls />
      ) : (
        <Text color="secondary">
          The phone app can remind you of your reading each day. A browser can’t.
        </Text>
      )}
    </Section>
  );
}

function ReminderControls() {
  const { openSettings } = useServices().device;
  const time = useReminderTime();
  const setTime = useSetReminderTime();

  return (
    <>
      <Panel>
        <SwitchRow
          label="Daily reminder"
          hint="One notification a day, scheduled on this phone."
          value={time !== undefined}
          onChange={(isOn) => setTime.mutate(isOn ? DEFAULT_TIME : null)}
        />
        {time && <ReminderTimeField time={time} onChange={setTime.mutate} />}
      </Panel>
      {setTime.data === 'permissionDenied' && (
        <Notice
          title="Notifications are turned off"
          text="Allow them for this app in your phone’s settings, then switch the reminder on."
          openSettings={openSettings}
        />
      )}
      {setTime.isError && <Notice kind="failed" text={getErrorMessage(setTime.error)} />}
    </>
  );
}

function ReminderTimeField({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const [error, setError] = useState<string>();

  function updateTime(typedTime: string | undefined) {
    const result = timeSchema.safeParse(typedTime);
    setError(result.error?.issues[0]?.message);
    if (result.success) onChange(result.data);
  }

  return <TimeField label="Remind me at" value={time} error={error} onChange={updateTime} />;
}
