import { WEEKDAYS, type DateQuery } from '@fsf/metaphysics';

import { useBirthPeople, type BirthPerson } from '../../data/birth-people';
import { useRecords } from '../../data/records';
import type { SearchConditions } from './search-params';

export interface NamedConditions extends Omit<DateQuery, 'from' | 'to'> {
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
export function useDateConditions(search: SearchConditions): NamedConditions {
  const people = useBirthPeople();
  const homes = useMeasuredHomes();
  return {
    activity: search.activity,
    people: people.filter(({ id }) => search.personIds.includes(id)),
    weekdays: search.weekdays.length > 0 ? search.weekdays : WEEKDAYS,
    avoidGhostMonth: search.avoidGhostMonth,
    homeFacing: homes.find(({ id }) => id === search.homeId)?.facing,
  };
}
