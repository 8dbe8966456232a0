import { screen } from '@testing-library/react-native';

import { launchOnNewDevice, pressButton, selectOption } from '../helpers/app';

it('check 10, accuracy: 2 hits and 1 miss show 67%', async () => {
  await launchOnNewDevice({ settings: { setupDate: '2027-01-23' } });
  await pressButton('Look back');

  await selectOption('Hit, Monday, January 25');
  await selectOption('Hit, Sunday, January 24');
  await selectOption('Miss, Saturday, January 23');

  expect(screen.getByText('67%')).toBeVisible();
});
