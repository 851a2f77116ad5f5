import type { FloorPlan } from '@fsf/metaphysics/home';

import { Chip } from '../../../ui/chip';
import { ChoiceChips } from '../../../ui/choice-chips';
import { Field } from '../../../ui/field';
import { Grid } from '../../../ui/grid';
import { useHomePlan } from '../home-plan';

const ZOOM_FACTOR = 1.6;
const UNIT_OPTIONS = [
  { value: 'meters', label: 'Metres' },
  { value: 'feet', label: 'Feet' },
] as const;

type Props = {
  onZoom: (scale: number) => void;
  onFit: () => void;
  onEdit: (plan: FloorPlan) => void;
};

export function ViewPanel({ onZoom, onFit, onEdit }: Props) {
  const { plan } = useHomePlan();

  return (
    <>
      <Field label="Zoom" hint="Zooming centres on whatever is selected.">
        <Grid columnCount={3}>
          <Chip isInGrid label="Zoom in" onPress={() => onZoom(ZOOM_FACTOR)} />
          <Chip isInGrid label="Zoom out" onPress={() => onZoom(1 / ZOOM_FACTOR)} />
          <Chip isInGrid label="Show all" onPress={onFit} />
        </Grid>
      </Field>
      <ChoiceChips
        label="Units"
        options={UNIT_OPTIONS}
        value={plan.unit}
        onChange={(unit) => onEdit({ ...plan, unit })}
      />
    </>
  );
}
