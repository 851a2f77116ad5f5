import type { DailyReading } from '@fsf/contract/readings';
import { getDailyReadingId } from '@fsf/contract/records';

import { usePictureSharing } from '../../data/picture-sharing';
import { useReport } from '../../data/reports';
import { DailyReadingPicture } from '../../ui/daily-reading-picture';
import { ReportButton } from '../../ui/report-button';
import { Row } from '../../ui/row';
import { ShareButton } from '../../ui/share-button';
import { Text } from '../../ui/text';

export function ReadingActions({ reading }: { reading: DailyReading }) {
  const sharing = usePictureSharing(`reading-${reading.date}`);
  const report = useReport('dailyReading', getDailyReadingId(reading.date));
  return (
    <Row gap="none">
      <Text variant="note" style={{ flex: 1 }}>
        AI-written, for entertainment
      </Text>
      <ShareButton {...sharing}>
        <DailyReadingPicture reading={reading} />
      </ShareButton>
      <ReportButton {...report} />
    </Row>
  );
}
