import { useMutation } from '@tanstack/react-query';

import { useSeeker } from '../../../data/seeker';
import { useToday } from '../../../data/today';
import { useServices } from '../../../services';
import { Button } from '../../../ui/button';
import { ShareIcon } from '../../../ui/icons';
import { showToast } from '../../../ui/toast';
import { useHomePlan } from '../home-plan';
import { useTaskStatuses } from '../use-task-statuses';
import { formatReport } from './format-report';

export function ShareReportButton() {
  const { sharing } = useServices().device;
  const { chart: seekerChart } = useSeeker();
  const today = useToday();
  const { home, analysis, residents } = useHomePlan();
  const { getStatus: getTaskStatus } = useTaskStatuses();

  const { mutate: shareReport, isPending } = useMutation({
    mutationFn: () => {
      // Other people read the report, so it names the seeker instead of saying "you".
      const namedResidents = residents.map((resident) => ({ ...resident, isSeeker: false }));
      const html = formatReport({
        homeName: home.name,
        analysis,
        residents: namedResidents,
        getTaskStatus,
        seekerChart,
        today,
      });
      return sharing.sharePdf(html, `home-plan-${today}.pdf`);
    },
    onError: () => showToast('The report couldn’t be made. Please try again.', 'error'),
  });

  return (
    <Button
      label="Share or print the report"
      variant="outline"
      icon={ShareIcon}
      isBusy={isPending}
      onPress={shareReport}
    />
  );
}
