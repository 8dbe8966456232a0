import { chooseLocale, createLocalization } from './localization';

it.each([
  ['system', ['fr-FR', 'ja-JP', 'en-US'], 'ja-JP'],
  ['system', ['fr-FR'], 'en'],
  ['system', ['ja-JP-u-ca-japanese'], 'ja-JP'],
  ['en', ['ja-JP', 'en-GB'], 'en-GB'],
  ['ja', ['en-US'], 'ja'],
])('for language %s on a device with %j chooses %s', (language, languageTags, expectedLocale) => {
  expect(chooseLocale(language, languageTags)).toBe(expectedLocale);
});

it.each([
  ['en-US', true, /^00:30$/],
  ['en-US', false, /^12:30\sAM$/],
  ['ja-JP', true, /^0:30$/],
  ['ja-JP', false, /^午前0:30$/],
])('formats 00:30 in %s with uses24HourClock %s', (locale, uses24HourClock, expectedPattern) => {
  expect(
    createLocalization(locale, 'Asia/Tokyo', uses24HourClock).formatClockTime('00:30'),
  ).toMatch(expectedPattern);
});
