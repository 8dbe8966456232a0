import type { Services } from '../types/services';
import { createBilling } from './billing';
import { createCalendarReader } from './calendar';
import { createDatabaseFile } from './databaseFile';
import { createHealthImport } from './healthConnect';
import { createNotificationScheduler } from './notifications';
import { createDeviceSystem } from './system';

export function createDeviceServices(): Services {
  return {
    billing: createBilling(),
    calendar: createCalendarReader(),
    databaseFile: createDatabaseFile('hiyori.db'),
    healthImport: createHealthImport(),
    notifications: createNotificationScheduler(),
    system: createDeviceSystem(),
  };
}
