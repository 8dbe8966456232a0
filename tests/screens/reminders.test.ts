import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  markImportant,
  openSetting,
  pressButton,
  pressElement,
  queryDayCard,
  resumeApp,
  selectOption,
} from '../helpers/app';
import { createDevice } from '../helpers/device';
import { createEvent, LOS_ANGELES, parseTime } from '../helpers/factories';

/** Marks the only event, which is on Jan 28 unless eventOverrides moves it. */
async function launchAndMark(eventOverrides = {}, { promptResult = 'granted', ...options } = {}) {
  const eventFields = { start: '2027-01-28T14:00', ...eventOverrides };
  const device = await launchOnNewDevice({
    events: [createEvent(eventFields)],
    subscription: 'yearly',
    ...options,
  });
  device.notifications.permission.promptResult = promptResult;
  await markImportant(eventFields.start.slice(0, 10));
  return device;
}

describe('the Important toggle', () => {
  it('says when the reminder will come', async () => {
    await launchAndMark();

    expect(screen.getByText('Reminder: tomorrow at 8:00 PM')).toBeVisible();
  });

  it('marks the event on its forecast card', async () => {
    await launchAndMark();

    await pressButton('Back');

    const card = await queryDayCard('2027-01-28');
    expect(card.getByTestId('important-icon', { hidden: true })).toBeOnTheScreen();
  });

  it('cancels the reminder when switched off', async () => {
    const device = await launchAndMark();

    await pressElement(screen.getByRole('switch', { name: 'Important, Planning', checked: true }));

    expect(device.notifications.scheduled).toEqual([]);
  });

  it('schedules nothing once the reminder time has passed, and says so', async () => {
    const device = await launchAndMark({}, { now: '2027-01-27T20:30' });

    expect(device.notifications.scheduled).toEqual([]);
    expect(screen.getByText('The reminder time has already passed.')).toBeVisible();
  });

  it('keeps the mark and says so when notifications are refused', async () => {
    await launchAndMark({}, { promptResult: 'blocked' });

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText('Reminders are off in system settings.')).toBeVisible();
  });
});

describe('a reminder', () => {
  it.each([
    ['%{level} $& {{title}}', 'Tomorrow: %{level} $& {{title}} — forecast Sensitive'],
    ["'); DROP TABLE settings; --", "Tomorrow: '); DROP TABLE settings; -- — forecast Sensitive"],
    ['', 'Tomorrow: No title — forecast Sensitive'],
  ])('keeps the title "%s" as text', async (title, body) => {
    const device = await launchAndMark({ title });

    expect(device.notifications.scheduled).toMatchObject([{ body }]);
  });

  it('is scheduled after notifications are allowed in system settings', async () => {
    const device = await launchAndMark({}, { promptResult: 'blocked' });

    device.notifications.permission.status = 'granted';
    await resumeApp(device);

    expect(device.notifications.scheduled).toHaveLength(1);
  });

  it('follows an edited cycle', async () => {
    const device = await launchAndMark({ start: '2027-02-08T14:00' }, { now: '2027-02-07T10:00' });
    await pressButton('Back');

    await openSetting(/^Edit cycle/);
    await pressButton('Next month');
    await selectOption('Sunday, February 7');
    await pressButton('Save');

    expect(device.notifications.scheduled).toMatchObject([
      { body: 'Tomorrow: Planning — forecast Rest' },
    ]);
  });

  it('follows a check-in answer', async () => {
    const device = await launchAndMark({ start: '2027-02-03T14:00' }, { now: '2027-02-01T10:00' });
    await pressButton('Back');

    await pressButton('Not yet');

    expect(device.notifications.scheduled).toMatchObject([
      { body: 'Tomorrow: Planning — forecast Rest' },
    ]);
  });

  it('follows the language', async () => {
    const device = await launchAndMark();
    await pressButton('Back');

    await openSetting(/^Language/);
    await selectOption('日本語');

    expect(device.notifications.scheduled).toMatchObject([
      { body: '明日：Planning — 予報は「ゆらぎ」' },
    ]);
  });

  it('follows the reminder time', async () => {
    const device = await launchAndMark({}, { locale: { uses24HourClock: true } });
    await pressButton('Back');

    await openSetting(/^Reminder time/);
    await pressButton('Type the time');
    fireEvent.changeText(screen.getByDisplayValue('20'), '7');
    fireEvent.changeText(screen.getByDisplayValue('00'), '30');
    await pressButton('Save');

    expect(device.notifications.scheduled).toMatchObject([
      { fireAt: parseTime('2027-01-27T07:30') },
    ]);
  });

  it('follows the time zone for an all-day event', async () => {
    const device = await launchAndMark({ start: '2027-02-08', end: '2027-02-09', allDay: true });

    jest.setSystemTime(parseTime('2027-02-05T10:00-08:00'));
    device.system.getTimeZone.mockReturnValue(LOS_ANGELES);
    await resumeApp(device);

    expect(device.notifications.scheduled).toMatchObject([
      { fireAt: parseTime('2027-02-07T20:00-08:00') },
    ]);
  });

  it('survives a resume while its delivery is a few minutes late', async () => {
    const device = await launchAndMark();

    jest.setSystemTime(parseTime('2027-01-27T20:10'));
    await resumeApp(device);

    expect(device.notifications.scheduled).toHaveLength(1);
  });

  it('is scheduled exactly once after the OS has lost it', async () => {
    const device = await launchAndMark();
    device.notifications.scheduled = [];

    await launchApp(device);
    await launchApp(device);

    expect(device.notifications.scheduled).toHaveLength(1);
  });

  it.each([
    ['at launch', 1, launchApp],
    ['on resume', 0, resumeApp],
  ])(
    'that is still listed is rescheduled %s %i times',
    async (_moment, expectedCount, startApp) => {
      const device = await launchAndMark();
      const scheduleNotification = jest.spyOn(device.notifications, 'scheduleNotification');

      await startApp(device);

      expect(scheduleNotification).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('tapping a notification', () => {
  it('opens its day while the app is running', async () => {
    const device = await launchOnNewDevice();

    act(() => device.notifications.tapNotification('2027-01-27'));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Wed, Jan 27' })).toBeVisible();
  });

  it.each([
    ['its day', '2027-01-27', 'Wed, Jan 27'],
    ['Forecast when its day is out of range', '2026-01-01', 'Hiyori'],
  ])('opens %s from a cold start', async (_screenName, date, expectedHeading) => {
    const device = await createDevice();
    device.notifications.tapNotification(date);

    await launchApp(device);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});
