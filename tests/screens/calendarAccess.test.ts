import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchOnNewDevice,
  pressButton,
  pressElement,
  resumeApp,
} from '../helpers/app';
import { createEvent } from '../helpers/factories';

const events = [createEvent({ start: '2027-01-26T14:00' })];

it('does not prompt for access at launch', async () => {
  const device = await launchOnNewDevice({ calendarPermission: 'undetermined' });

  expect(device.calendar.permission.status).toBe('undetermined');
});

it('shows events after access is allowed from the banner', async () => {
  await launchOnNewDevice({ events, calendarPermission: 'undetermined' });

  await pressButton('Allow calendar access');

  expect(screen.getByText('Planning')).toBeVisible();
});

it('opens system settings once the system no longer prompts', async () => {
  const device = await launchOnNewDevice({ calendarPermission: 'blocked' });

  await pressButton('Open settings');

  expect(device.system.openSettings).toHaveBeenCalledTimes(1);
});

it('drops events on resume after access is revoked', async () => {
  const device = await launchOnNewDevice({ events });

  device.calendar.permission.status = 'blocked';
  await resumeApp(device);

  expect(screen.queryByText('Planning')).toBeNull();
});

describe('after a failed read', () => {
  let device;

  beforeEach(async () => {
    device = await launchOnNewDevice({ events });
    device.calendar.isFailing = true;
    await resumeApp(device);
  });

  it('shows a notice instead of events', () => {
    expect(screen.getByText('Couldn’t read your calendar')).toBeVisible();
    expect(screen.queryByText('Planning')).toBeNull();
  });

  it('reads again on Retry', async () => {
    device.calendar.isFailing = false;

    await pressButton('Retry');

    expect(screen.getByText('Planning')).toBeVisible();
  });
});

it('ignores a selected calendar that was deleted', async () => {
  await launchOnNewDevice({ events, settings: { includedCalendarIds: ['1', '9'] } });

  expect(screen.getByText('Planning')).toBeVisible();
});

it('leads from the notice of no selected calendars to the checklist and back to events', async () => {
  await launchOnNewDevice({ events, settings: { includedCalendarIds: [] } });
  expect(screen.queryByText('Planning')).toBeNull();

  await pressButton('Choose calendars');
  await pressElement(screen.getByRole('checkbox', { name: 'Calendar 1, Local' }));
  await pressButton('Back');

  expect(screen.getByText('Planning')).toBeVisible();
});

it('reloads the calendar on pull to refresh', async () => {
  const device = await launchOnNewDevice();
  device.calendar.events = events;

  act(screen.getByTestId('forecast-list').props.refreshControl.props.onRefresh);
  await advanceTime();

  expect(screen.getByText('Planning')).toBeVisible();
});

it('does not let a slow read overwrite a newer one', async () => {
  const device = await launchOnNewDevice();
  device.calendar.delayMs = 5000;
  await resumeApp(device);

  Object.assign(device.calendar, { events, delayMs: 0 });
  await resumeApp(device);
  await advanceTime(5000);

  expect(screen.getByText('Planning')).toBeVisible();
});
