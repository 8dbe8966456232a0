import type { Entitlement } from '../types/billing';
import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  includedCalendarIds: null,
  reminderTime: '20:00',
  onboardingDone: false,
  setupDate: null,
  dismissedCheckInStart: null,
};

export const FREE_ENTITLEMENT: Entitlement = { premium: false, plan: 'none', inTrial: false };
