import { getUncertainty } from './uncertainty';
import { createProfile } from '../tests/helpers/factories';

it.each([
  ['2027-01-05', null],
  ['2027-01-29', null],
  ['2027-01-30', 'mayShift'],
  ['2027-02-03', 'mayShift'],
  ['2027-02-04', null],
  ['2027-03-01', 'mayShift'],
  ['2027-03-02', 'roughEstimate'],
])('after a known start on Jan 4, labels %s as %s', (date, expected) => {
  expect(getUncertainty(createProfile(), date)).toBe(expected);
});
