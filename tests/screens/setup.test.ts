import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  launchApp,
  launchOnNewDevice,
  openSetting,
  pressButton,
  selectOption,
} from '../helpers/app';
import { createProfile, LOS_ANGELES, TOKYO } from '../helpers/factories';

async function openSetup(options) {
  const device = await launchOnNewDevice({ profile: null, ...options });
  await pressButton('Get started');
  return device;
}

async function openEditCycle(profileOverrides) {
  await launchOnNewDevice({ profile: createProfile(profileOverrides) });
  await openSetting(/^Edit cycle/);
}

it('disables Save until a date is picked', async () => {
  await openSetup();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each([
  [LOS_ANGELES, '2027-01-04T18:00-08:00'],
  [TOKYO, '2027-01-04T07:00+09:00'],
])('stores today’s date unshifted after two saves in %s', async (timeZone, now) => {
  const device = await openSetup({ timeZone, now });
  await selectOption('Monday, January 4');
  await pressButton('Save');

  await launchApp(device);
  await openSetting(/^Edit cycle/);
  await pressButton('Save');

  expect(
    device.databaseFile.runSql('SELECT last_period_start, version FROM cycle_profile'),
  ).toEqual([{ last_period_start: '2027-01-04', version: 2 }]);
});

it('lowers the period length to fit a shorter cycle, and says so', async () => {
  await openEditCycle({ cycleLength: 22 });

  await pressButton('Decrease: Cycle length');

  expect(screen.getByRole('adjustable', { name: 'Period length' })).toHaveTextContent('4');
  expect(screen.getByText('Period length lowered to 4 days to fit this cycle.')).toBeVisible();
});

it('rejects a period that is too long for the cycle', async () => {
  await openEditCycle({ cycleLength: 22 });

  await pressButton('Increase: Period length');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'With a 22-day cycle, choose 5 days or fewer.',
  );
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('rejects a stored start that has become older than 180 days', async () => {
  await openEditCycle({ lastPeriodStart: '2026-03-01' });

  expect(screen.getByRole('alert')).toHaveTextContent('Pick a date within the last 180 days.');
});

it('opens on the current month when the stored start is too old to pick', async () => {
  await openEditCycle({ lastPeriodStart: '2026-03-01' });

  expect(screen.getByText('January 2027')).toBeVisible();
});

it('picks a date in the previous month', async () => {
  await openSetup();

  await pressButton('Previous month');
  await selectOption('Wednesday, December 30');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Wednesday, December 30',
  );
});

it('keeps the input and shows an error when saving fails', async () => {
  const device = await openSetup();
  await selectOption('Monday, January 4');
  device.databaseFile.runSql('PRAGMA query_only = ON');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  expect(screen.getByRole('radio', { name: 'Monday, January 4' })).toBeChecked();
});

it('rolls the profile back when the settings cannot be written', async () => {
  const device = await openSetup();
  await selectOption('Monday, January 4');
  device.databaseFile.runSql('DROP TABLE settings');

  await pressButton('Save');

  expect(device.databaseFile.listAllRows()).toEqual([]);
});

it('announces a validation error', async () => {
  await openSetup();

  await selectOption('Wednesday, January 27');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'That date is in the future. Pick today or earlier.',
  );
});

it('adjusts a stepper through the screen reader’s increment action', async () => {
  await openSetup();
  const stepper = screen.getByRole('adjustable', { name: 'Cycle length' });

  fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(stepper).toHaveAccessibilityValue({ text: '29 days' });
});
