import { applyCycleInput } from './cycleProfile';
import { createProfile } from '../tests/helpers/factories';

const input = { lastPeriodStart: '2027-02-03', cycleLength: 29, periodLength: 5, source: 'manual' };
const profile = createProfile({
  ...input,
  enteredCycleLength: 28,
  confirmedCycleLengths: [30],
  isLatestGapRecorded: true,
  postponement: { projectedStart: '2027-03-04', expectedStart: '2027-03-05' },
});

it('keeps the check-in answers when nothing was changed', () => {
  expect(applyCycleInput(profile, input)).toEqual(profile);
});

it('clears the recorded gaps when the cycle length changes', () => {
  expect(applyCycleInput(profile, { ...input, cycleLength: 31 })).toMatchObject({
    enteredCycleLength: 31,
    confirmedCycleLengths: [],
  });
});

it('keeps the recorded gaps when only the date changes', () => {
  expect(
    applyCycleInput(profile, { ...input, lastPeriodStart: '2027-03-01' }).confirmedCycleLengths,
  ).toEqual([30]);
});

it.each([{ lastPeriodStart: '2027-03-01' }, { cycleLength: 30 }, { periodLength: 6 }])(
  'clears the postponement after the change %j',
  (change) => {
    expect(applyCycleInput(profile, { ...input, ...change }).postponement).toBeNull();
  },
);
