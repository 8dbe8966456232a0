import { waitForDelay } from './delay';
import type { IsoDate } from '../types/cycle';
import type { HealthAccess, HealthImport } from '../types/services';

export interface HealthImportFake extends HealthImport {
  /** `unavailable` stands for a device without the provider. */
  access: HealthAccess;
  shouldDeny: boolean;
  periodDates: IsoDate[];
  delayMs: number;
}

export function createHealthImportFake(): HealthImportFake {
  const fake: HealthImportFake = {
    access: 'notGranted',
    shouldDeny: false,
    periodDates: [],
    delayMs: 0,
    getAccess: () => Promise.resolve(fake.access),
    requestPermission() {
      fake.access = fake.shouldDeny ? 'notGranted' : 'granted';
      return Promise.resolve(!fake.shouldDeny);
    },
    async readPeriodDates() {
      await waitForDelay(fake.delayMs);
      return fake.periodDates;
    },
    openSettings: () => undefined,
  };
  return fake;
}
