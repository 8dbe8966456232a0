import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  findDayCard,
  launchOnNewDevice,
  listDayCards,
  resumeApp,
} from '../helpers/app';
import { createEvent, createProfile, LOS_ANGELES, parseTime } from '../helpers/factories';

function getTodayCard() {
  return screen.getByRole('button', { name: /^Today, / });
}

it.each(['00:01', '23:59'])('runs from day 3 on Jan 6 through Jan 19 at %s', async (time) => {
  await launchOnNewDevice({ now: `2027-01-06T${time}` });

  const cards = await listDayCards();

  expect(cards[0]).toHaveAccessibleName('Today, Wednesday, January 6, Sensitive, Period, Day 3');
  expect(cards.at(-1)).toHaveAccessibleName(/January 19/);
});

it('keeps its dates after westward travel to the day before the start', async () => {
  const device = await launchOnNewDevice({ now: '2027-01-04T07:00', subscription: 'yearly' });

  device.system.getTimeZone.mockReturnValue(LOS_ANGELES);
  await resumeApp(device);

  expect(getTodayCard()).toHaveAccessibleName(/January 3, .*Day 28/);
  expect(await findDayCard('2027-02-01')).toHaveAccessibleName(/Rest/);
  expect(await findDayCard('2027-02-02')).toHaveAccessibleName(/Rest/);
});

it('counts calendar days across the start of daylight saving', async () => {
  await launchOnNewDevice({
    now: '2027-03-15T00:30-04:00',
    timeZone: 'America/New_York',
    profile: createProfile({ lastPeriodStart: '2027-03-10' }),
  });

  expect(getTodayCard()).toHaveAccessibleName(/Good, Follicular, Day 6/);
});

it('moves to the next day at midnight while open', async () => {
  await launchOnNewDevice({ now: '2027-01-26T23:59' });

  await advanceTime(60_000);

  expect(getTodayCard()).toHaveAccessibleName(/January 27/);
});

it('moves to the current day on resume', async () => {
  const device = await launchOnNewDevice();

  jest.setSystemTime(parseTime('2027-02-02T08:00'));
  await resumeApp(device);

  expect(getTodayCard()).toHaveAccessibleName(/February 2, Rest/);
});

it('drops a plan from the summary once it has ended', async () => {
  await launchOnNewDevice({
    now: '2027-01-27T10:58',
    events: [createEvent({ start: '2027-01-27T10:00' })],
  });
  expect(screen.getByText('1 plan to prepare for')).toBeVisible();

  await advanceTime(3 * 60_000);

  expect(screen.queryByText('1 plan to prepare for')).toBeNull();
});

it.each([
  ['2027-01-09', 'No Sensitive days expected for two weeks.'],
  ['2027-01-15', 'Sensitive days are likely from Jan 27.'],
  ['2027-01-26', 'Sensitive days are likely from tomorrow.'],
  ['2027-01-28', 'Rest days are likely from Monday.'],
  ['2027-02-01', 'Things may ease from Saturday.'],
])('on %s shows the outlook "%s"', async (date, expectedOutlook) => {
  await launchOnNewDevice({ now: `${date}T10:00` });

  expect(screen.getByText(expectedOutlook)).toBeVisible();
});
