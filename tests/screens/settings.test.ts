import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  openSetting,
  pressButton,
  resumeApp,
  selectOption,
} from '../helpers/app';
import { createDevice } from '../helpers/device';
import { createCalendar, createProfile } from '../helpers/factories';

it('keeps the chosen language after a relaunch', async () => {
  const device = await launchOnNewDevice();
  await openSetting(/^Language/);
  await selectOption('日本語');

  await launchApp(device);

  expect(screen.getByRole('button', { name: '設定' })).toBeVisible();
});

it('leaves holiday calendars unchecked by default', async () => {
  await launchOnNewDevice({
    calendars: [createCalendar('1'), createCalendar('2', { isBirthdayOrHoliday: true })],
  });

  await openSetting('Calendars, 1 of 2');

  expect(screen.getByRole('checkbox', { name: /^Calendar 2/ })).not.toBeChecked();
});

it('offers calendar access in place of the checklist', async () => {
  await launchOnNewDevice({ calendarPermission: 'undetermined' });
  await openSetting(/^Calendars/);

  await pressButton('Allow calendar access');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('updates a permission’s status on resume', async () => {
  const device = await launchOnNewDevice();
  await pressButton('Settings');

  device.notifications.permission.status = 'blocked';
  await resumeApp(device);

  expect(screen.getByRole('button', { name: 'Notifications, Off' })).toBeVisible();
});

it('prompts for a permission that was never requested', async () => {
  await launchOnNewDevice();

  await openSetting('Notifications, Not asked');

  expect(screen.getByRole('button', { name: 'Notifications, Allowed' })).toBeVisible();
});

it.each([
  ['Calendar, Allowed', 'system', 'openSettings'],
  ['Health Connect, Off', 'healthImport', 'openSettings'],
  ['Manage subscription', 'billing', 'openManage'],
])('"%s" calls %s.%s', async (rowName, serviceName, methodName) => {
  const device = await createDevice();
  const openScreen = jest.spyOn(device[serviceName], methodName);
  await launchApp(device);

  await openSetting(rowName);

  expect(openScreen).toHaveBeenCalledTimes(1);
});

it('shows the version in Privacy and about', async () => {
  await launchOnNewDevice();

  await openSetting('Privacy and about');

  expect(screen.getByText('Hiyori 1.2.3')).toBeVisible();
});

it.each([
  ['before', null],
  ['after', createProfile()],
])('opens the privacy text from Health Connect’s link %s Setup', async (_moment, profile) => {
  const device = await launchOnNewDevice({ profile });
  const [listener] = device.system.subscribeToPrivacyLink.mock.lastCall;

  act(listener);
  await advanceTime();

  expect(screen.getByText('Stored only on this phone')).toBeVisible();
});
