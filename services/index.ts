import { createBilling } from './billing';
import { createCalendarReader } from './calendar';
import { createDatabaseFile } from './databaseFile';
import { createHealthImport } from './healthConnect';
import { createNotificationScheduler } from './notifications';
import { createDeviceSystem } from './system';
import type { Services } from '../types/services';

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
