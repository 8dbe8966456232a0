import { screen } from '@testing-library/react-native';

import {
  launchOnNewDevice,
  listScreenTexts,
  openSetting,
  pressButton,
  selectOption,
} from '../helpers/app';
import { visitEveryScreen } from '../helpers/appTour';
import { createEvent } from '../helpers/factories';

const PRODUCT_NAMES =
  /Hiyori|Android|Figtree|Fraunces|Zen Maru Gothic|Lucide|(SIL Open Font|ISC) License/g;
const CALENDAR_DATA = /Calendar \d|Local|Interview/g;

function listEnglishTexts() {
  return listScreenTexts().filter(
    (text) =>
      text !== 'English' &&
      /[a-z]/i.test(text.replace(PRODUCT_NAMES, '').replace(CALENDAR_DATA, '')),
  );
}

describe('check 12, Japanese', () => {
  async function launchAndChooseJapanese() {
    await launchOnNewDevice({
      events: [createEvent({ title: 'Interview', start: '2027-01-28T14:00' })],
      settings: { setupDate: '2027-01-25' },
    });
    await openSetting(/^Language/);
    await selectOption('日本語');
    await pressButton('戻る');
  }

  it('leaves no English text on any screen after the language is set', async () => {
    await launchAndChooseJapanese();
    const englishTexts = [];

    await visitEveryScreen('ja', () => englishTexts.push(...listEnglishTexts()));

    expect(englishTexts).toEqual([]);
  });

  it('leaves no English text on Welcome and Setup on a Japanese device', async () => {
    await launchOnNewDevice({ profile: null, locale: { languageTags: ['ja-JP'] } });
    const welcomeTexts = listEnglishTexts();

    await pressButton('はじめる');

    expect([...welcomeTexts, ...listEnglishTexts()]).toEqual([]);
  });

  it('formats dates in Japanese', async () => {
    await launchAndChooseJapanese();

    expect(screen.getByText('今日 · 1月26日(火)')).toBeVisible();
  });
});
