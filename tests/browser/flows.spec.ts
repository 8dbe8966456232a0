import { expect, test } from '@playwright/test';

import { getButton, openScenario, openScreenState } from '../helpers/browser';
import { SCREEN_STATES } from '../helpers/screenStates';

async function clickButtons(page, labels) {
  for (const label of labels) {
    await getButton(page, label).click();
  }
}

test('three taps lead to a forecast that survives a reload', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Get started').click();
  await page.getByRole('radio').first().click();
  await getButton(page, 'Save').click();
  await page.getByTestId('forecast-list').waitFor();

  await page.reload();

  await expect(page.getByText(/^Based on your period of \w+ 1$/)).toBeVisible();
});

test('scrolling to the locked row leads to a trial and a longer forecast', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['forecast-end'], 'en');

  await clickButtons(page, ['See up to 90 days', 'Start free trial']);

  await expect(page.getByTestId('day-card-2027-01-26')).toBeVisible();
});

test('a walk through every screen requests only the app’s own files', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).origin}`),
  );
  page.on('websocket', (socket) => requests.push(socket.url()));

  await openScenario(page, 'feedback-history');
  await page.getByTestId('overview-2027-01-14').click();
  await page.getByRole('switch').click();
  await getButton(page, 'Start free trial').click();
  await page.getByRole('switch').click();
  await clickButtons(page, ['Back', 'My period started', 'Save', 'Look back']);
  await page.getByRole('radio').first().click();
  await clickButtons(page, ['Back', 'Settings', 'Calendars', 'Back', 'Reminder time', 'Save']);
  await clickButtons(page, ['Language', 'Cancel', 'Privacy and about', 'Back']);
  await clickButtons(page, ['Delete all data', 'Delete', 'Get started']);
  await clickButtons(page, ['Import from Health Connect', 'Save', 'Settings']);

  expect(new Set(requests)).toEqual(new Set([`GET ${baseURL}`]));
});

test('a 300-character title leaves its toggle on screen', async ({ page }) => {
  await openScenario(page, 'long-titles');

  await page.getByTestId('overview-2027-01-14').click();

  await expect(page.getByRole('switch').first()).toBeInViewport({ ratio: 1 });
});

for (const [locale, importLabel, saveLabel] of [
  ['en', 'Import from Health Connect', 'Save'],
  ['ja', 'ヘルスコネクトから読み込む', '保存'],
]) {
  test.describe(`Setup at 320 dp with 200% text in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    test.beforeEach(({ page }) =>
      openScreenState(page, SCREEN_STATES['setup-valid'], locale, { fontScale: 2 }),
    );

    test('shows the whole import label', async ({ page }) => {
      await getButton(page, importLabel).scrollIntoViewIfNeeded();

      await expect(page.getByText(importLabel)).toBeInViewport({ ratio: 1 });
    });

    test('keeps Save on screen', async ({ page }) => {
      await expect(getButton(page, saveLabel)).toBeInViewport({ ratio: 1 });
    });
  });
}
