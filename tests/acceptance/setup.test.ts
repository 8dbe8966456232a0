import { screen } from '@testing-library/react-native';

import { launchOnNewDevice, listDayCards, pressButton, selectOption } from '../helpers/app';

beforeEach(async () => {
  await launchOnNewDevice({ now: '2027-01-12T10:00', profile: null });
  await pressButton('Get started');
});

it('check 1, setup to forecast: 14 cards start today on day 4, period, Sensitive', async () => {
  await selectOption('Saturday, January 9');
  await pressButton('Save');

  const cards = await listDayCards();

  expect(cards).toHaveLength(14);
  expect(cards[0]).toHaveAccessibleName('Today, Tuesday, January 12, Sensitive, Period, Day 4');
});

it('check 2, future date rejected: tomorrow shows an error and Save stays disabled', async () => {
  await selectOption('Wednesday, January 13');

  expect(screen.getByRole('alert')).toHaveTextContent(/That date is in the future/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('check 3, cycle length bounds: the stepper stops at 21', async () => {
  for (let cycleLength = 28; cycleLength > 20; cycleLength -= 1) {
    await pressButton('Decrease: Cycle length');
  }

  expect(screen.getByRole('adjustable', { name: 'Cycle length' })).toHaveTextContent('21');
});
