import { randomUUID } from 'node:crypto';

import { addResident, createPlan, createTemplateLayout } from '@fsf/metaphysics/home/editing';

import type { Seeker } from '../../support/fixtures';

export const FIRE_TIGER = { birthDate: '1986-09-12', gender: 'female' } as const;

/** Saves a one-bedroom flat that the seeker shares with a Kua 8 partner. */
export async function saveSharedHome(seeker: Seeker) {
  const homeId = randomUUID();
  const partnerId = randomUUID();
  const facing = { degrees: 2, side: 'bottom', basis: 'door', isEstimate: false } as const;
  const plan = addResident(createPlan(createTemplateLayout('one_bedroom'), facing), partnerId);

  await seeker.saveRecords([
    {
      kind: 'person',
      id: partnerId,
      data: { name: 'Sam', birthDate: '1990-06-15', gender: 'female' },
    },
    { kind: 'home', id: homeId, data: { name: 'Canal flat', doorDirection: 'N' } },
    { kind: 'floorPlan', id: `plan:${homeId}`, data: { ...plan, homeId, periodYear: 2010 } },
  ]);
  return { homeId };
}
