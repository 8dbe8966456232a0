import type { CalendarState, DeviceState, StoredState } from './types';
import { DEFAULT_SETTINGS, FREE_ENTITLEMENT } from '../constants/defaults';
import type { DeviceSystem } from '../types/services';
import { getLocalDate } from '../utils/timeZone';

/** The user's data on a fresh install and after Delete all data. */
export const EMPTY_USER_STATE: StoredState & CalendarState = {
  profile: null,
  storedDays: [],
  feedback: [],
  marks: [],
  settings: DEFAULT_SETTINGS,
  entitlement: FREE_ENTITLEMENT,
  calendarStatus: 'loading',
  calendars: [],
  events: [],
};

export function readDeviceState(system: DeviceSystem): DeviceState {
  const now = Date.now();
  const timeZone = system.getTimeZone();
  return { now, timeZone, today: getLocalDate(now, timeZone), deviceLocale: system.getLocale() };
}
