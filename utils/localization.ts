import { weakMapMemoize } from 'reselect';

import { getUtcMidnight } from './isoDate';
import { translateText, type TextKey, type TextParameters } from './translation';
import type { IsoDate } from '../types/cycle';
import type { ClockTime, Language, Settings } from '../types/settings';

const DATE_FORMATS = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  month: { month: 'long' },
  yearMonth: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

/** Matches the language and region of a tag, without extensions such as `-u-ca-japanese`. */
const SUPPORTED_LOCALE_PATTERN = /^(?:en|ja)(?:-[A-Z]{2})?\b/;

export interface Localization {
  language: Language;
  getText: (key: TextKey, parameters?: TextParameters) => string;
  formatDate: (date: IsoDate, format: DateFormat) => string;
  formatTime: (instant: number) => string;
  formatClockTime: (time: ClockTime) => string;
  /** Returns "No title" for a blank title. */
  formatTitle: (title: string) => string;
}

/** Returns the app's language with the region that the device uses for it, such as `en-GB`. */
export function chooseLocale(language: Settings['language'], languageTags: string[]): string {
  const locales = languageTags.flatMap((tag) => SUPPORTED_LOCALE_PATTERN.exec(tag)?.[0] ?? []);
  if (language === 'system') {
    return locales[0] ?? 'en';
  }
  return locales.find((locale) => locale.startsWith(language)) ?? language;
}

/** Formatters and their results are memoized, because Intl calls are slow on Hermes. */
export function createLocalization(
  locale: string,
  timeZone: string,
  uses24HourClock: boolean,
): Localization {
  const language = locale.startsWith('ja') ? 'ja' : 'en';
  // Japanese writes 12:30 PM as 午後0:30.
  const twelveHourCycle = language === 'ja' ? 'h11' : 'h12';

  const getDateFormatter = weakMapMemoize(
    (format: DateFormat) =>
      new Intl.DateTimeFormat(locale, { ...DATE_FORMATS[format], timeZone: 'UTC' }),
  );
  const getTimeFormatter = weakMapMemoize(
    (formatterTimeZone: string) =>
      new Intl.DateTimeFormat(locale, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : twelveHourCycle,
        timeZone: formatterTimeZone,
      }),
  );

  return {
    language,
    getText: (key, parameters) => translateText(language, key, parameters),
    formatDate: weakMapMemoize((date: IsoDate, format: DateFormat) =>
      getDateFormatter(format).format(getUtcMidnight(date)),
    ),
    // A no-break space keeps "PM" on the line of its time.
    formatTime: weakMapMemoize((instant: number) =>
      getTimeFormatter(timeZone).format(instant).replace(/\s/g, '\u00a0'),
    ),
    formatClockTime: (time) => getTimeFormatter('UTC').format(Date.parse(`2000-01-01T${time}:00Z`)),
    formatTitle: (title) => title.trim() || translateText(language, 'event.noTitle'),
  };
}
