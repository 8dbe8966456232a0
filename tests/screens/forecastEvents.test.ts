import { screen } from '@testing-library/react-native';

import {
  findDayCard,
  launchOnNewDevice,
  listDayCards,
  pressButton,
  queryDayCard,
} from '../helpers/app';
import { createEvent, createSeries } from '../helpers/factories';

it('shows no warning on a Normal day', async () => {
  await launchOnNewDevice({ events: [createEvent({ start: '2027-01-26T14:00' })] });

  const card = await queryDayCard('2027-01-26');

  expect(card.getByText('Planning')).toBeVisible();
  expect(card.queryByTestId('warning-icon', { hidden: true })).toBeNull();
});

it('shows trips that cross either end of the horizon on each day within it', async () => {
  await launchOnNewDevice({
    now: '2027-01-20T10:00',
    events: [
      createEvent({ title: 'Osaka', start: '2027-01-18', end: '2027-01-23', allDay: true }),
      createEvent({ title: 'Seoul', start: '2027-01-31', end: '2027-02-06', allDay: true }),
    ],
  });

  const labels = (await listDayCards()).map((card) => card.props.accessibilityLabel);

  expect(labels.filter((label) => label.includes('plan'))).toEqual([
    expect.stringMatching(/January 20.*1 plan$/),
    expect.stringMatching(/January 21.*1 plan$/),
    expect.stringMatching(/January 22.*1 plan$/),
    expect.stringMatching(/January 31.*1 plan to prepare for$/),
    expect.stringMatching(/February 1.*1 plan to prepare for$/),
    expect.stringMatching(/February 2.*1 plan to prepare for$/),
  ]);
});

it.each([
  ['2027-01-26', 'From 6:00 PM'],
  ['2027-01-27', 'All day'],
  ['2027-01-28', 'Until 11:00 AM'],
])('labels %s of a multi-day event "%s"', async (date, expectedText) => {
  await launchOnNewDevice({
    events: [createEvent({ start: '2027-01-26T18:00', end: '2027-01-28T11:00' })],
  });

  expect((await queryDayCard(date)).getByText(expectedText)).toBeVisible();
});

it('follows the device’s 24-hour setting', async () => {
  await launchOnNewDevice({
    locale: { uses24HourClock: true },
    events: [createEvent({ start: '2027-01-26T18:30' })],
  });

  expect(screen.getByText('18:30')).toBeVisible();
});

it('shows an event that is in two calendars once', async () => {
  const start = '2027-01-26T14:00';
  await launchOnNewDevice({
    events: [createEvent({ start }), createEvent({ start, eventId: 'copy', calendarId: '2' })],
  });

  expect(screen.getAllByText('Planning')).toHaveLength(1);
});

it('expands a card with "+N more"', async () => {
  const hours = ['11', '12', '13', '14', '15'];
  await launchOnNewDevice({ events: createSeries(hours.map((hour) => `2027-01-26T${hour}:00`)) });
  expect(screen.getAllByText('Planning')).toHaveLength(3);

  await pressButton(/^\+2 more/);

  expect(screen.getAllByText('Planning')).toHaveLength(5);
});

it('opens the day of the next plan from the summary', async () => {
  await launchOnNewDevice({ events: [createEvent({ start: '2027-01-29T14:00' })] });

  await pressButton('1 plan to prepare for, Next: Planning, Friday');

  expect(screen.getByRole('heading', { name: 'Fri, Jan 29' })).toBeVisible();
});

it('gives a card one label with its date, level, phase and plans to prepare for', async () => {
  await launchOnNewDevice({ events: createSeries(['2027-02-01T10:00', '2027-02-01T15:00']) });

  expect(await findDayCard('2027-02-01')).toHaveAccessibleName(
    'Monday, February 1, Rest, Period, Day 1, 2 plans to prepare for',
  );
});
