import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScreenState } from '../helpers/browser';
import { SCREEN_STATES } from '../helpers/screenStates';

/** Every screen and dialog, in the state that shows the most of it. */
const STATE_NAMES = [
  'welcome',
  'setup-future-date',
  'forecast-sensitive',
  'forecast-check-in-banner',
  'forecast-check-in-date',
  'forecast-check-in-undo',
  'day-many-events',
  'day-reminders-off',
  'day-past-hit',
  'look-back-empty',
  'look-back-no-marks',
  'paywall-plans',
  'paywall-unavailable',
  'settings-free',
  'settings-calendars',
  'settings-time',
  'settings-language',
  'settings-delete',
  'settings-about',
  'app-database-unreadable',
  'app-unexpected-error',
];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const stateName of STATE_NAMES) {
      test(`${stateName} has no serious or critical axe finding`, async ({ page }) => {
        await openScreenState(page, SCREEN_STATES[stateName], 'en');

        const { violations } = await new AxeBuilder({ page }).analyze();

        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect(findings).toEqual([]);
      });
    }
  });
}
