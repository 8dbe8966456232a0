import { expect } from '@playwright/test';

import { translateText } from '../../utils/translation';

/** A Tuesday morning in the configured time zone. */
const START_TIME = new Date('2027-01-12T09:41+09:00');

export async function openScenario(page, scenario, parameters = {}) {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(`/?${new URLSearchParams({ scenario, ...parameters })}`);
  await page.getByRole('button').first().waitFor();
}

/** Matches a button whose label is text, alone or followed by further label parts. */
export function getButton(page, text) {
  return page.getByRole('button', { name: new RegExp(`^${text}($|, |、)`) }).first();
}

export async function openScreenState(page, [scenario, ...steps], language, parameters) {
  await openScenario(page, scenario, parameters);
  for (const step of steps) {
    if (typeof step === 'function') {
      await step(page);
    } else if (step.startsWith('#')) {
      await page.getByTestId(step.slice(1)).click();
    } else {
      await getButton(page, translateText(language, step)).click();
    }
  }
  // Dialogs and the snackbar fade in.
  await page.waitForTimeout(400);
  const errorTitle = page.getByText(translateText(language, 'unexpectedError.title'));
  await expect(errorTitle).toBeVisible({ visible: scenario === 'unexpected-error' });
}
