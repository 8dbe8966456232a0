import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  deleteAllData,
  launchOnNewDevice,
  markImportant,
  openSetting,
  pressButton,
  resumeApp,
  selectOption,
} from '../helpers/app';
import { createEvent } from '../helpers/factories';

let device;

beforeEach(async () => {
  device = await launchOnNewDevice({
    events: [createEvent({ start: '2027-01-28T14:00' })],
    settings: { setupDate: '2026-12-01' },
    subscription: 'yearly',
  });
  await markImportant('2027-01-28');
  await pressButton('Back');
});

it('deletes nothing on Cancel', async () => {
  const rowsBefore = device.databaseFile.listAllRows();

  await openSetting('Delete all data');
  await pressButton('Cancel');

  expect(device.databaseFile.listAllRows()).toEqual(rowsBefore);
});

it('leaves no date in the bytes of the database', async () => {
  expect(device.databaseFile.readFileText()).toContain('2027-01-04');

  await deleteAllData();

  expect(device.databaseFile.readFileText()).not.toMatch(/\d{4}-\d{2}-\d{2}/);
});

it('lets work in flight leave no row and no notification', async () => {
  device.calendar.delayMs = 5000;
  device.billing.delayNextCall(5000);
  await resumeApp(device);

  await deleteAllData();
  await advanceTime(10_000);

  expect(device.databaseFile.listAllRows()).toEqual([]);
  expect(device.notifications.scheduled).toEqual([]);
});

it('restores premium with the next Setup', async () => {
  await deleteAllData();

  await pressButton('Get started');
  await selectOption('Monday, January 4');
  await pressButton('Save');
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Subscription, Yearly' })).toBeVisible();
});

it('says so when deleting fails', async () => {
  device.databaseFile.runSql('PRAGMA query_only = ON');

  await deleteAllData();

  expect(screen.getByText('Couldn’t finish deleting. Try again.')).toBeOnTheScreen();
});
