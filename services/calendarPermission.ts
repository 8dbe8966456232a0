import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { convertPermissionResponse } from './permissionResponse';
import type { CalendarReader, PermissionStatus } from '../types/services';

type CalendarPermission = Pick<CalendarReader, 'getPermission' | 'requestPermission'>;

const READ_CALENDAR = 'android.permission.READ_CALENDAR';

/** expo-calendar's permission calls also require WRITE_CALENDAR, which the manifest blocks. */
function createAndroidPermission(): CalendarPermission {
  // PermissionsAndroid.check returns a boolean, so only a request reveals the kind of refusal.
  let refusalStatus: PermissionStatus = 'undetermined';
  return {
    async getPermission() {
      return (await PermissionsAndroid.check(READ_CALENDAR)) ? 'granted' : refusalStatus;
    },
    async requestPermission() {
      const result = await PermissionsAndroid.request(READ_CALENDAR);
      if (result === 'granted') {
        return 'granted';
      }
      refusalStatus = result === 'never_ask_again' ? 'blocked' : 'denied';
      return refusalStatus;
    },
  };
}

function createIosPermission(): CalendarPermission {
  return {
    getPermission: async () => convertPermissionResponse(await getCalendarPermissions()),
    requestPermission: async () => convertPermissionResponse(await requestCalendarPermissions()),
  };
}

export function createCalendarPermission(): CalendarPermission {
  return Platform.OS === 'android' ? createAndroidPermission() : createIosPermission();
}
