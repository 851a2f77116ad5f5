import type { DateConditions } from '@fsf/metaphysics';

import { useBirthPeople, type BirthPerson } from '../../data/birth-people';
import { useRecords } from '../../data/records';
import type { SearchConditions } from './search-params';

export interface NamedConditions extends DateConditions {
  people: BirthPerson[];
}

/** The homes whose facing was measured in the planner. An estimate is too coarse for a 30° rule. */
export function useMeasuredHomes() {
  const plans = useRecords('floorPlan');
  return useRecords('home').flatMap(({ id, data: { name } }) => {
    const facing = plans.find((plan) => plan.data.homeId === id)?.data.facing;
    return facing && !facing.isEstimate ? [{ id, name, facing: facing.degrees }] : [];
  });
}

/** Resolves record ids, ignoring those of people and homes that have since been deleted. */
export function useDateConditions({
  activity,
  personIds,
  avoidGhostMonth,
  homeId,
}: SearchConditions): NamedConditions {
  const people = useBirthPeople().filter(({ id }) => personIds.includes(id));
  const home = useMeasuredHomes().find(({ id }) => id === homeId);
  return { activity, people, avoidGhostMonth, homeFacing: home?.facing };
}
