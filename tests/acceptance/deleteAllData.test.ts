import { screen } from '@testing-library/react-native';

import {
  deleteAllData,
  launchOnNewDevice,
  markImportant,
  pressButton,
  selectOption,
} from '../helpers/app';
import { createEvent } from '../helpers/factories';

it('check 11, delete all data: Welcome returns with empty tables and no notification', async () => {
  const device = await launchOnNewDevice({
    events: [createEvent({ start: '2027-01-28T14:00' })],
    settings: { setupDate: '2027-01-25' },
    subscription: 'yearly',
  });
  await markImportant('2027-01-28');
  await pressButton('Back');
  await pressButton('Look back');
  await selectOption(/^Hit/);
  await pressButton('Back');

  await deleteAllData();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(device.databaseFile.listAllRows()).toEqual([]);
  expect(device.notifications.scheduled).toEqual([]);
});
