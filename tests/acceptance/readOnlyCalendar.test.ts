import * as ExpoCalendar from 'expo-calendar';
import { PermissionsAndroid } from 'react-native';

import { createCalendarReader } from '../../services/calendar';
import { launchApp, pressButton, selectOption } from '../helpers/app';
import { visitEveryScreen } from '../helpers/appTour';
import { createDevice } from '../helpers/device';
import { createNativeEvent } from '../helpers/nativeCalendar';

const WRITE_METHOD_PATTERN = /^(add|create|delete|edit|open|present|update)/;

const mockAccessedNames = new Set();

/** Records every property that is read from target, whether or not it exists. */
function mockRecordAccess(target) {
  return new Proxy(target, {
    get(_target, name) {
      // Imports are resolved before mockAccessedNames is initialized.
      mockAccessedNames?.add(String(name));
      return target[name];
    },
  });
}

jest.mock('expo-calendar', () => {
  const { createCalendarLibraryMock } = jest.requireActual('../helpers/nativeCalendar');
  return mockRecordAccess({ __esModule: true, ...createCalendarLibraryMock() });
});

it('check 6, read-only calendar: no screen reaches a write method of the library', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  ExpoCalendar.getCalendars.mockResolvedValue([mockRecordAccess({ id: '1', title: 'Work' })]);
  ExpoCalendar.listEvents.mockResolvedValue([mockRecordAccess(createNativeEvent())]);
  const device = await createDevice({ settings: { setupDate: '2027-01-25' } });
  await launchApp({ ...device, calendar: createCalendarReader() });

  await visitEveryScreen('en');
  await pressButton('Delete');
  await pressButton('Get started');
  await selectOption('Monday, January 4');
  await pressButton('Save');

  expect(mockAccessedNames).toContain('listEvents');
  expect([...mockAccessedNames].filter((name) => WRITE_METHOD_PATTERN.test(name))).toEqual([]);
});
