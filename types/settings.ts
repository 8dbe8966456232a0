import type { IsoDate } from './cycle';

export type Language = 'en' | 'ja';

/** A local time of day as `HH:mm`. */
export type ClockTime = string;

export interface Settings {
  language: Language | 'system';
  /** null includes every calendar except birthday and holiday calendars. */
  includedCalendarIds: string[] | null;
  reminderTime: ClockTime;
  onboardingDone: boolean;
  /** The first date that had a forecast. */
  setupDate: IsoDate | null;
  /** The projected start whose check-in prompt was dismissed. */
  dismissedCheckInStart: IsoDate | null;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference, such as `en-GB`. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
