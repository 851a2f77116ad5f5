import { getLotteryPicks, type CalendarDay } from '@fsf/metaphysics';
import { useState } from 'react';

import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { LotterySettingsSheet, type LotterySettings } from './lottery-settings-sheet';
import { NumberDisc } from './number-disc';

export function LotteryPicks({
  today,
  settings,
}: {
  today: CalendarDay;
  settings: LotterySettings;
}) {
  const { birthDate } = useSeeker().profile;
  // The usual six picks fit in one row.
  const discSize = useIsNarrowScreen() ? 34 : 44;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Section title="Lottery picks">
      <Panel style={{ gap: SPACING.md }}>
        <Text
          variant="row"
          align="center"
        >{`${settings.picks} numbers from 1 to ${settings.poolMax}`}</Text>
        <Row wrap justify="center" role="list" aria-label="Lottery picks">
          {getLotteryPicks(birthDate, today, settings).map((value) => (
            <Stack key={value} role="listitem">
              <NumberDisc value={value} color="ink" size={discSize} />
            </Stack>
          ))}
        </Row>
        <Text variant="note" align="center">
          For fun only. They hold until midnight, and are no more likely to come up than any others.
        </Text>
        <Button
          label="Change pool and count"
          variant="outline"
          onPress={() => setIsEditing(true)}
        />
      </Panel>
      {isEditing && (
        <LotterySettingsSheet settings={settings} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
