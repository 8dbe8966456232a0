import { createBillingFake } from './billing.fake';
import { createCalendarFake } from './calendar.fake';
import { createHealthImportFake } from './healthImport.fake';
import { createNotificationsFake } from './notifications.fake';

export type Fakes = ReturnType<typeof createFakes>;

export function createFakes() {
  return {
    billing: createBillingFake(),
    calendar: createCalendarFake(),
    healthImport: createHealthImportFake(),
    notifications: createNotificationsFake(),
  };
}
