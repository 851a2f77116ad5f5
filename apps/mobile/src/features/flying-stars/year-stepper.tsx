import { formatDay } from '@fsf/lore/dates';
import { formatPillar } from '@fsf/lore/names';
import { getChineseYearRange, getYearPillar } from '@fsf/metaphysics';

import { Stepper } from '../../ui/stepper';

const MAX_YEAR_OFFSET = 5;

type Props = { year: number; currentYear: number; onChange: (year: number) => void };

export function YearStepper({ year, currentYear, onChange }: Props) {
  const { from, to } = getChineseYearRange(year);

  return (
    <Stepper
      title={`${year}, ${formatPillar(getYearPillar(year))}`}
      isLarge
      subtitle={`${formatDay(from)} to ${formatDay(to)}`}
      previousLabel="Previous year"
      nextLabel="Next year"
      onPrevious={year > currentYear - MAX_YEAR_OFFSET ? () => onChange(year - 1) : undefined}
      onNext={year < currentYear + MAX_YEAR_OFFSET ? () => onChange(year + 1) : undefined}
    />
  );
}
