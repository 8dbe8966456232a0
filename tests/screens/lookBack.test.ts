import { screen } from '@testing-library/react-native';

import {
  launchApp,
  launchOnNewDevice,
  openDay,
  openSetting,
  pressButton,
  renderWholeList,
  selectOption,
} from '../helpers/app';
import { createEvent } from '../helpers/factories';

async function openLookBack(setupDate, options) {
  const device = await launchOnNewDevice({ settings: { setupDate }, ...options });
  await pressButton('Look back');
  return device;
}

it('shows the empty state on the day of Setup', async () => {
  await openLookBack('2027-01-26');

  expect(screen.getByText('No past forecasts yet; check back after a few days.')).toBeVisible();
});

it('shows "—" before any day is marked', async () => {
  await openLookBack('2027-01-23');

  expect(screen.getByText('—')).toBeVisible();
});

it('lists at most 60 days', async () => {
  await openLookBack('2026-06-01');

  expect(await renderWholeList('look-back-list', /^past-day-/)).toHaveLength(60);
});

it('counts a changed verdict once', async () => {
  await openLookBack('2027-01-25');

  await selectOption(/^Hit/);
  await selectOption(/^Miss/);

  expect(screen.getByTestId('hit-count')).toHaveTextContent('0hits');
  expect(screen.getByTestId('miss-count')).toHaveTextContent('1miss');
});

it('keeps a verdict from Day detail after a relaunch', async () => {
  const device = await openLookBack('2027-01-25');
  await pressButton('Monday, January 25, Normal');
  await selectOption(/^Miss/);

  await launchApp(device);
  await pressButton('Look back');

  expect(screen.getByRole('radio', { name: /^Miss/ })).toBeChecked();
});

it('opens a past day with its events', async () => {
  await openLookBack('2027-01-25', { events: [createEvent({ start: '2027-01-25T10:00' })] });

  await pressButton('Monday, January 25, Normal');

  expect(screen.getByText('Planning')).toBeVisible();
});

it('offers no verdict for today', async () => {
  await launchOnNewDevice({ settings: { setupDate: '2027-01-20' } });

  await openDay('2027-01-26');

  expect(screen.queryByRole('radio')).toBeNull();
});

it('shows an error and no verdict when saving fails', async () => {
  const device = await openLookBack('2027-01-25');
  device.databaseFile.runSql('PRAGMA query_only = ON');

  await selectOption(/^Hit/);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Hit/ })).not.toBeChecked();
});

describe.each([
  ['Edit cycle', () => openSetting(/^Edit cycle/).then(() => pressButton('Next month'))],
  ['the check-in', () => pressButton('My period started')],
])('after %s changes the start to Feb 7 on Feb 8', (_screenName, openDatePicker) => {
  let device;

  beforeEach(async () => {
    device = await openLookBack('2027-02-01', { now: '2027-02-08T10:00' });
    await selectOption('Hit, Sunday, February 7');
    await pressButton('Back');
    await openDatePicker();
    await selectOption('Sunday, February 7');
    await pressButton('Save');
    await launchApp(device);
  });

  it('forecasts today from the new start', () => {
    expect(screen.getByRole('heading', { name: 'Rest' })).toBeVisible();
  });

  it('keeps the level of an unmarked elapsed day', async () => {
    await pressButton('Look back');

    expect(screen.getByRole('button', { name: 'Monday, February 1, Rest' })).toBeVisible();
  });

  it('keeps the saved feedback', () => {
    expect(device.databaseFile.runSql('SELECT * FROM forecast_feedback')).toMatchObject([
      { date: '2027-02-07', level_shown: 'good', phase_shown: 'follicular', verdict: 'hit' },
    ]);
  });
});
