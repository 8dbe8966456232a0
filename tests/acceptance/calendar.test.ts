import { screen } from '@testing-library/react-native';

import {
  findDayCard,
  launchOnNewDevice,
  listDayCards,
  pressElement,
  queryDayCard,
} from '../helpers/app';
import { createEvent } from '../helpers/factories';

const events = [createEvent({ title: 'Board presentation', start: '2027-02-01T14:00' })];

describe('check 4, overlap warning', () => {
  beforeEach(() => launchOnNewDevice({ events }));

  it('shows the warning icon on the card of a Rest day', async () => {
    const card = await queryDayCard('2027-02-01');

    expect(card.getByText('Rest')).toBeVisible();
    expect(card.getByText('Board presentation')).toBeVisible();
    expect(card.getByTestId('warning-icon', { hidden: true })).toBeOnTheScreen();
  });

  it('lists the event with its tips in Day detail', async () => {
    await pressElement(await findDayCard('2027-02-01'));

    expect(
      screen.getByLabelText('Board presentation, 2:00 PM – 3:00 PM, falls on a Rest day'),
    ).toBeVisible();
    expect(screen.getAllByText('For Board presentation')).toHaveLength(2);
    expect(screen.getByText(/^Check how long it runs/)).toBeVisible();
  });
});

it('check 5, calendar denied: the forecast shows with the banner and no events', async () => {
  await launchOnNewDevice({ events, calendarPermission: 'denied' });

  expect(await listDayCards()).toHaveLength(14);
  expect(screen.queryByText('Board presentation')).toBeNull();
  expect(screen.getByRole('button', { name: 'Allow calendar access' })).toBeVisible();
});
