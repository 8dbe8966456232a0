import * as ExpoCalendar from 'expo-calendar';
import { PermissionsAndroid } from 'react-native';

import { createCalendarReader } from '../../services/calendar';
import { launchApp, pressButton, selectOption } from '../helpers/app';
import { visitEveryScreen } from '../helpers/appTour';
import { createDevice } from '../helpers/device';
import { accessedNames, createNativeEvent, recordAccess } from '../helpers/nativeCalendar';

const WRITE_METHOD_PATTERN = /^(add|create|delete|edit|open|present|update)/;

jest.mock('expo-calendar', () => {
  const helpers = jest.requireActual('../helpers/nativeCalendar');
  return helpers.recordAccess({ __esModule: true, ...helpers.createCalendarLibraryMock() });
});

it('check 6, read-only calendar: no screen reaches a write method of the library', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  ExpoCalendar.getCalendars.mockResolvedValue([recordAccess({ id: '1', title: 'Work' })]);
  ExpoCalendar.listEvents.mockResolvedValue([recordAccess(createNativeEvent())]);
  const device = await createDevice({ settings: { setupDate: '2027-01-25' } });
  await launchApp({ ...device, calendar: createCalendarReader() });

  await visitEveryScreen('en');
  await pressButton('Delete');
  await pressButton('Get started');
  await selectOption('Monday, January 4');
  await pressButton('Save');

  expect(accessedNames).toContain('listEvents');
  expect([...accessedNames].filter((name) => WRITE_METHOD_PATTERN.test(name))).toEqual([]);
});
