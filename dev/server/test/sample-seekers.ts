import { addDays, createRange, GENDERS, getCyclicItem } from '@fsf/metaphysics';
import { createPlan, createTemplateLayout } from '@fsf/metaphysics/home/editing';
import type { SeekerRecords } from '@fsf/server/readings/seeker-records';

/** A Fire Tiger of Kua 1, whose weakest element is Earth. */
export const FIRE_TIGER: SeekerRecords = {
  profile: { birthDate: '1986-09-12', gender: 'female' },
  cardNumber: 5,
};

/** A Fire Dog day marked Receive, in the Chinese year 2026. */
export const SAMPLE_DATE = '2027-01-07';

export function createSamplePlan(facingDegrees: number) {
  const facing = {
    degrees: facingDegrees,
    side: 'bottom',
    basis: 'door',
    isEstimate: false,
  } as const;
  return createPlan(createTemplateLayout('two_bedroom'), facing);
}

/** Births 113 days apart from 1945. Every third seeker has a floor plan. */
export function createSampleSeekers(seekerCount: number): SeekerRecords[] {
  return createRange(0, seekerCount - 1).map((index) => ({
    profile: {
      birthDate: addDays('1945-01-01', index * 113),
      gender: getCyclicItem(GENDERS, index),
    },
    floorPlan: index % 3 === 0 ? createSamplePlan((index * 50) % 360) : undefined,
  }));
}
