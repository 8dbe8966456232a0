import { screen } from '@testing-library/react-native';

import { launchOnNewDevice, openDay, pressButton } from '../helpers/app';
import { createEvent } from '../helpers/factories';

async function launchOnDay(date, options) {
  await launchOnNewDevice(options);
  await openDay(date);
}

it.each([
  ['2027-01-28', /^You may tire sooner before your period/],
  ['2027-02-04', /^Your period may be easing/],
])('describes the Sensitive day %s by its phase', async (date, expectedDescription) => {
  await launchOnDay(date);

  expect(screen.getByText(expectedDescription)).toBeVisible();
});

it.each([
  ['Next day', 'Fri, Jan 29'],
  ['Previous day', 'Wed, Jan 27'],
])('moves with "%s"', async (buttonName, expectedTitle) => {
  await launchOnDay('2027-01-28');

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

it.each([
  ['Previous day', '2027-01-26'],
  ['Next day', '2027-02-08'],
])('disables "%s" at the end of the horizon', async (name, date) => {
  await launchOnDay(date, { settings: { setupDate: '2027-01-20' } });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('says that ovulation is an estimate and not for contraception', async () => {
  await launchOnDay('2027-01-17', { now: '2027-01-15T10:00' });

  expect(screen.getByText(/estimate. It is not for contraception/)).toBeVisible();
});

it('explains that days near a projected start may shift', async () => {
  await launchOnDay('2027-02-01');

  expect(screen.getByText(/^This may shift by a few days/)).toBeVisible();
});

it.each([
  ['2027-01-26', ['On the day', 'Day before']],
  ['2027-01-27', ['Day before', 'On the day']],
])('orders the tip sections of %s as %j', async (date, expectedHeadings) => {
  await launchOnDay(date);

  const headings = screen.getAllByRole('heading', { name: /^(On the day|Day before)$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(expectedHeadings);
});

it('names the start of free time in a tip', async () => {
  await launchOnDay('2027-02-01', { events: [createEvent({ start: '2027-02-01T14:30' })] });

  expect(screen.getByText(/^You have a gap from 3:30 PM\./)).toBeVisible();
});

it('does not call the day empty when the calendar cannot be read', async () => {
  await launchOnDay('2027-01-28', { calendarPermission: 'denied' });

  expect(screen.queryByText(/^Nothing on your calendar/)).toBeNull();
  expect(screen.getByText('Your plans are hidden')).toBeVisible();
});

it.each([
  ['300 characters', 'x'.repeat(300), 'x'.repeat(300)],
  ['emoji', '🧘‍♀️🌿', '🧘‍♀️🌿'],
  ['nothing', '', 'No title'],
  ['white space', ' \u3000', 'No title'],
  ['a placeholder', 'Dinner with %{name} $&', 'Dinner with %{name} $&'],
])('shows a title of %s', async (_kind, title, expectedText) => {
  await launchOnDay('2027-01-28', { events: [createEvent({ title, start: '2027-01-28T14:00' })] });

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('Prepare for tomorrow', () => {
  const FIRST_TIP = 'Slip a few period supplies into your bag. Periods sometimes come early.';

  it('opens tomorrow, where its tip is, from today’s card', async () => {
    await launchOnNewDevice();

    await pressButton(`Prepare for tomorrow, ${FIRST_TIP}`);

    expect(screen.getByRole('heading', { name: 'Wed, Jan 27' })).toBeVisible();
    expect(screen.getByText(FIRST_TIP)).toBeVisible();
  });

  it('opens tomorrow from today’s detail', async () => {
    await launchOnDay('2027-01-26');

    await pressButton(/^Prepare for tomorrow/);

    expect(screen.getByRole('heading', { name: 'Wed, Jan 27' })).toBeVisible();
  });

  it('is absent before a Normal day', async () => {
    await launchOnNewDevice({ now: '2027-01-25T10:00' });

    expect(screen.queryByText('Prepare for tomorrow')).toBeNull();
  });
});
