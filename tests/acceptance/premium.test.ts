import { screen } from '@testing-library/react-native';

import {
  launchApp,
  launchOnNewDevice,
  listDayCards,
  markImportant,
  pressButton,
} from '../helpers/app';
import { createEvent, parseTime } from '../helpers/factories';

const events = [createEvent({ title: 'Interview', start: '2027-01-28T14:00' })];

describe('check 7, free horizon', () => {
  beforeEach(() => launchOnNewDevice());

  it('ends on day 14', async () => {
    const cards = await listDayCards();

    expect(cards.at(-1)).toHaveAccessibleName(/^Monday, February 8,/);
  });

  it('opens the Paywall from the locked row', async () => {
    await listDayCards();

    await pressButton(/^See up to 90 days/);

    expect(screen.getByText('Hiyori Premium')).toBeVisible();
  });
});

describe('check 8, premium horizon and reminders', () => {
  it('shows 90 days', async () => {
    await launchOnNewDevice({ subscription: 'yearly' });

    expect(await listDayCards()).toHaveLength(90);
  });

  it('schedules one notification at 20:00 on the day before an Important event', async () => {
    const device = await launchOnNewDevice({ events, subscription: 'yearly' });

    await markImportant('2027-01-28');

    expect(device.notifications.scheduled).toMatchObject([
      { fireAt: parseTime('2027-01-27T20:00'), body: 'Tomorrow: Interview — forecast Sensitive' },
    ]);
  });
});

it('check 9, premium lapse: the next launch has 14 days and no notification', async () => {
  const device = await launchOnNewDevice({ events, subscription: 'monthly' });
  await markImportant('2027-01-28');

  device.billing.expireSubscription();
  await launchApp(device);

  expect(await listDayCards()).toHaveLength(14);
  expect(device.notifications.scheduled).toEqual([]);
});
