import { test } from '@playwright/test';

import { openScreenState } from '../helpers/browser';
import { SCREEN_STATES } from '../helpers/screenStates';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } };

const VARIANTS = {
  'light-en': { ...PHONE, colorScheme: 'light', language: 'en' },
  'dark-en': { ...PHONE, colorScheme: 'dark', language: 'en' },
  'light-ja': { ...PHONE, colorScheme: 'light', language: 'ja' },
  'dark-ja': { ...PHONE, colorScheme: 'dark', language: 'ja' },
  'narrow-en': { ...SMALL_PHONE, colorScheme: 'light', language: 'en' },
  'narrow-ja': { ...SMALL_PHONE, colorScheme: 'light', language: 'ja' },
  'large-text-en': { ...SMALL_PHONE, colorScheme: 'light', language: 'en', fontScale: 2 },
  'large-text-ja': { ...SMALL_PHONE, colorScheme: 'light', language: 'ja', fontScale: 2 },
};

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  const { viewport, insets, colorScheme, language, fontScale = 1 } = variant;

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme, locale: language, deviceScaleFactor: 2 });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScreenState(page, state, language, { fontScale });
        // A phone has no hover state.
        await page.mouse.move(0, 0);
        await page.screenshot({
          path: `screenshots/${variantName}/${stateName}.png`,
          animations: 'disabled',
        });
      });
    }
  });
}
