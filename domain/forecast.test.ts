import * as fc from 'fast-check';

import { buildForecast } from './forecast';
import { createProfile, PROPERTY_SEED } from '../tests/helpers/factories';
import { addDays } from '../utils/isoDate';

/** Lays a cycle out stretch by stretch, independently of the comparisons in forecast.ts. */
function listExpectedCycle(cycleLength, periodLength) {
  const stretches = [
    [2, 'period', 'rest'],
    [periodLength - 2, 'period', 'sensitive'],
    [cycleLength - 16 - periodLength, 'follicular', 'good'],
    [3, 'ovulation', 'normal'],
    [8, 'luteal', 'normal'],
    [5, 'luteal', 'sensitive'],
  ];
  return stretches
    .flatMap(([dayCount, phase, level]) => Array(dayCount).fill({ phase, level }))
    .map((day, index) => ({ ...day, cycleDay: index + 1 }));
}

function listValidLengths() {
  const lengths = [];
  for (let cycleLength = 21; cycleLength <= 45; cycleLength += 1) {
    for (let periodLength = 2; periodLength <= Math.min(10, cycleLength - 17); periodLength += 1) {
      lengths.push({ cycleLength, periodLength });
    }
  }
  return lengths;
}

it.each([
  ['2027-01-03', 28, 'luteal', 'sensitive'],
  ['2027-01-05', 2, 'period', 'rest'],
  ['2027-01-06', 3, 'period', 'sensitive'],
  ['2027-01-09', 6, 'follicular', 'good'],
  ['2027-01-16', 13, 'ovulation', 'normal'],
  ['2027-01-19', 16, 'luteal', 'normal'],
  ['2027-01-27', 24, 'luteal', 'sensitive'],
  ['2028-01-03', 1, 'period', 'rest'],
])('forecasts %s as day %i, %s, %s', (date, cycleDay, phase, level) => {
  expect(buildForecast(createProfile(), date, 1)).toEqual([{ date, cycleDay, phase, level }]);
});

it('repeats the same cycle for every valid pair of lengths when no check-in is answered', () => {
  for (const { cycleLength, periodLength } of listValidLengths()) {
    const property = fc.property(
      fc.nat(1500),
      fc.integer({ min: -1, max: 30 }),
      (startOffset, cycleIndex) => {
        const lastPeriodStart = addDays('2026-01-01', startOffset);
        const profile = createProfile({ lastPeriodStart, cycleLength, periodLength });

        const days = buildForecast(
          profile,
          addDays(lastPeriodStart, cycleIndex * cycleLength),
          cycleLength,
        );

        expect(days).toMatchObject(listExpectedCycle(cycleLength, periodLength));
      },
    );
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 10 });
  }
});
