import fc from 'fast-check';
import { ChildLimit, Gender, SolarTime } from 'tyme4ts';
import { expect, test } from 'vitest';
import {
  createDay,
  fourPillars,
  GENDERS,
  getLuckCycle,
  getTenGod,
  HIDDEN_STEMS,
  listPillars,
  parseDay,
  type TenGod,
} from '..';
import { toPillarName } from '../../test/characters';
import { createDateArbitrary, timeArbitrary } from '../../test/date-arbitraries';

/** tyme4ts reads every time as UTC+8, without China's historic summer time. */
const CHINA_STANDARD_ZONE = 'Etc/GMT-8';

const TEN_GOD_NAMES: Record<TenGod, string> = {
  friend: '比肩',
  robWealth: '劫财',
  eatingGod: '食神',
  hurtingOfficer: '伤官',
  indirectWealth: '偏财',
  directWealth: '正财',
  sevenKillings: '七杀',
  directOfficer: '正官',
  indirectResource: '偏印',
  directResource: '正印',
};

const birthArbitrary = fc.record({
  date: createDateArbitrary('1920-01-01', '2030-12-31'),
  // tyme4ts turns the day at 23:00, which would give another day master.
  time: timeArbitrary.filter((time) => time < '23:00'),
  gender: fc.constantFrom(...GENDERS),
});

const BIRTHS = fc
  .sample(birthArbitrary, { seed: 1, numRuns: 1000 })
  .map(({ date, time, gender }) => {
    const { year, month, day } = parseDay(date);
    const solarTime = SolarTime.fromYmdHms(
      year,
      month,
      day,
      Number(time.slice(0, 2)),
      Number(time.slice(3)),
      0,
    );
    return {
      label: `${date} ${time} ${gender}`,
      gender,
      pillars: fourPillars({ date, time, zone: CHINA_STANDARD_ZONE }),
      reference: ChildLimit.fromSolarTime(solarTime, gender === 'male' ? Gender.MAN : Gender.WOMAN),
    };
  });

test('the ten gods of every stem and hidden stem agree with tyme4ts on 1,000 births', () => {
  for (const { label, pillars, reference } of BIRTHS) {
    const chart = reference.getEightChar();
    const expected = [chart.getYear(), chart.getMonth(), chart.getDay(), chart.getHour()]
      .flatMap((pillar) => [pillar, ...pillar.getEarthBranch().getHideHeavenStems()])
      .map((holder) => chart.getDay().getHeavenStem().getTenStar(holder.getHeavenStem()).getName());

    const actual = listPillars(pillars)
      .flatMap(({ pillar }) => [pillar.stem, ...HIDDEN_STEMS[pillar.branch]])
      .map((stem) => TEN_GOD_NAMES[getTenGod(pillars.day.stem, stem)]);

    expect(actual, label).toEqual(expected);
  }
});

test('the luck pillars, their order and their start agree with tyme4ts on 1,000 births', () => {
  for (const { label, gender, pillars, reference } of BIRTHS) {
    const cycle = getLuckCycle(pillars, gender);
    const start = reference.getEndTime();

    expect(
      {
        ...cycle,
        from: cycle.pillars[0]?.from,
        pillars: cycle.pillars.map(({ pillar }) => toPillarName(pillar)),
      },
      label,
    ).toEqual({
      order: reference.isForward() ? 'forward' : 'backward',
      startAge: { years: reference.getYearCount(), months: reference.getMonthCount() },
      from: createDay({ year: start.getYear(), month: start.getMonth(), day: start.getDay() }),
      pillars: Array.from({ length: 10 }, (_, index) =>
        reference.getStartDecadeFortune().next(index).getName(),
      ),
    });
  }
});
