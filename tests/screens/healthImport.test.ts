import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, selectOption } from '../helpers/app';
import { createDevice } from '../helpers/device';

const IMPORT_LABEL = 'Import from Health Connect';

async function openSetup(healthImportOverrides) {
  const device = await createDevice({ profile: null });
  Object.assign(device.healthImport, healthImportOverrides);
  await launchApp(device);
  await pressButton('Get started');
  return device;
}

it('fills the date and the average cycle length', async () => {
  await openSetup({ periodDates: ['2026-11-30', '2026-12-30'] });

  await pressButton(IMPORT_LABEL);

  expect(screen.getByRole('radio', { name: 'Wednesday, December 30' })).toBeChecked();
  expect(screen.getByRole('adjustable', { name: 'Cycle length' })).toHaveTextContent('30');
});

it('keeps the length on screen when there is one start', async () => {
  await openSetup({ periodDates: ['2027-01-04'] });
  await pressButton('Increase: Cycle length');

  await pressButton(IMPORT_LABEL);

  expect(screen.getByRole('adjustable', { name: 'Cycle length' })).toHaveTextContent('29');
  expect(screen.getByText(/^Only the date was filled in/)).toBeVisible();
});

it('stores nothing before Save', async () => {
  const device = await openSetup({ periodDates: ['2027-01-04'] });

  await pressButton(IMPORT_LABEL);

  expect(device.databaseFile.listAllRows()).toEqual([]);
});

it('records Health Connect as the source', async () => {
  const device = await openSetup({ periodDates: ['2027-01-04'] });

  await pressButton(IMPORT_LABEL);
  await pressButton('Save');

  expect(device.databaseFile.runSql('SELECT source FROM cycle_profile')).toEqual([
    { source: 'healthConnect' },
  ]);
});

it.each([
  ['finds no records', { periodDates: [] }],
  ['is denied', { shouldDeny: true, periodDates: ['2027-01-10'] }],
  ['rejects', { readPeriodDates: () => Promise.reject(new Error('read failed')) }],
])('asks for manual entry and keeps the fields when the import %s', async (_outcome, overrides) => {
  await openSetup(overrides);
  await selectOption('Monday, January 4');

  await pressButton(IMPORT_LABEL);

  expect(screen.getByText('No period records found; enter manually')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Monday, January 4' })).toBeChecked();
});

it('hides the button without a provider', async () => {
  await openSetup({ access: 'unavailable' });

  expect(screen.queryByText(IMPORT_LABEL)).toBeNull();
});
