import { describe, expect, test } from 'vitest';

import { CHECK_CASES } from '../../../test/layout-check-cases';
import { analyzePlan, buildCouplePlan, buildPlan, getPiece } from '../../../test/plans';
import { getClashingBranch } from '../../stems-branches';
import { replacePiece } from '../plan';
import { planChangeover } from './changeover';
import { listTasks } from './tasks';

describe('listTasks', () => {
  test('lists the most serious first, and free remedies before purchases', () => {
    const tasks = listTasks(analyzePlan(buildPlan('l_shaped')));
    const groups = tasks.map(
      ({ severity, isFree }) => `${severity} ${isFree ? 'free' : 'purchase'}`,
    );

    expect(groups.filter((group, index) => group !== groups[index - 1])).toEqual([
      'high free',
      'medium free',
      'medium purchase',
      'low free',
    ]);
  });

  test('puts the Five Yellow of 2026 in the room that covers the south', () => {
    const plan = buildPlan('two_bedroom');

    expect(listTasks(analyzePlan(plan)).find(({ key }) => key === 'star_5.2026')).toMatchObject({
      reason: { sector: 'S' },
      roomId: getPiece(plan, 'sofa').roomId,
    });
  });

  test('a task keeps its key when its piece moves', () => {
    const plan = buildPlan('two_bedroom');
    const bed = getPiece(plan, 'bed');
    const [before, after] = [plan, replacePiece(plan, { ...bed, x: bed.x + 10 })].map(
      (version) => listTasks(analyzePlan(version))[0]?.key,
    );

    expect([before, after]).toEqual([`head_under_window.${bed.id}`, `head_under_window.${bed.id}`]);
  });

  test.each([
    [0, false],
    [15, true],
  ])('at a facing of %i°, a north-west stove has compass sensitivity %s', (degrees, expected) => {
    const tasks = listTasks(
      analyzePlan(buildPlan(CHECK_CASES.northwest_stove.build(300), degrees)),
    );

    expect(tasks.find(({ key }) => key.startsWith('northwest_stove'))?.isCompassSensitive).toBe(
      expected,
    );
  });

  test.each([
    [600, ['heading']],
    [160, []],
  ])('a bed that points west in a room %i cm deep has the heading tasks %j', (depth, expected) => {
    // In the shallow room the bed fits only under the east window or against the west wall.
    const plan = buildPlan([
      {
        type: 'bedroom',
        rect: [0, 0, 600, depth],
        openings: [['window', 'left', 0, depth]],
        furniture: [['bed', 400, 0, 'right', 100]],
      },
    ]);
    const rules = listTasks(analyzePlan(plan)).map(({ reason }) => reason.rule);

    expect(rules.filter((rule) => rule === 'heading')).toEqual(expected);
  });

  test('an empty plan has no tasks', () => {
    expect(listTasks(analyzePlan(buildPlan('empty')))).toEqual([]);
  });
});

describe('planChangeover', () => {
  const analysis = analyzePlan(buildCouplePlan('two_bedroom'));

  test('moves the Five Yellow’s cure from the south to the north for 2027', () => {
    const { deadline, moves } = planChangeover(analysis, '2027-01-07', [
      { birthDate: '1986-06-15' },
    ]);

    expect(deadline).toBe('2027-02-04');
    expect(moves[0]).toMatchObject({ star: 5, from: { sector: 'S' }, to: { sector: 'N' } });
  });

  test('a move has the key of the same cure in the new year’s to-do list', () => {
    const [move] = planChangeover(analysis, '2027-01-07', []).moves;
    const newYearTasks = listTasks({ ...analysis, chineseYear: 2027 });

    expect(newYearTasks.find(({ key }) => key === move?.taskKey)?.reason).toEqual({
      rule: 'annual_star',
      star: 5,
      sector: 'N',
    });
  });

  test('names the rooms of 2027’s Tai Sui, Sui Po and Three Killings', () => {
    const { afflictedRooms } = planChangeover(analysis, '2027-01-07', []);

    expect(afflictedRooms.map(({ sector }) => sector)).toEqual(['SW', 'NE', 'W']);
  });

  test('picks a day that is still to come and clashes with nobody', () => {
    const tigerAndHorse = [{ birthDate: '1986-06-15' }, { birthDate: '1990-06-15' }];
    const { day } = planChangeover(analysis, '2027-01-20', tigerAndHorse);

    expect(day?.date).toMatch(/^2027-(01-[23]\d|02-0[1-3])$/);
    expect([getClashingBranch('tiger'), getClashingBranch('horse')]).not.toContain(
      day?.almanac.pillar.branch,
    );
  });

  test('looks to the following year from 4 February', () => {
    expect(planChangeover(analysis, '2027-02-04', []).deadline).toBe('2028-02-04');
  });
});
