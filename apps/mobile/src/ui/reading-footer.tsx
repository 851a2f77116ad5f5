import type { ComponentProps } from 'react';
import { Divider } from './divider';
import { ReportButton } from './report-button';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';

type Props = { note: string; isAiWritten?: boolean; report: ComponentProps<typeof ReportButton> };

export function ReadingFooter({ note, isAiWritten, report }: Props) {
  return (
    <>
      <Divider />
      <Row>
        <Stack flex>
          <Text variant="note">{note}</Text>
          {isAiWritten && <Text variant="note">AI-written, for entertainment</Text>}
        </Stack>
        <ReportButton {...report} />
      </Row>
    </>
  );
}
