import { screen } from '@testing-library/react-native';

import {
  launchApp,
  launchOnNewDevice,
  openSetting,
  pressButton,
  pressElement,
  selectOption,
} from '../helpers/app';
import { parseTime } from '../helpers/factories';

const QUESTION = 'Has your period started?';

function launchOn(date) {
  return launchOnNewDevice({ now: `${date}T10:00` });
}

function relaunchOn(device, date) {
  jest.setSystemTime(parseTime(`${date}T10:00`));
  return launchApp(device);
}

function getTodayCard() {
  return screen.getByRole('button', { name: /^Today, / });
}

it('starts a new cycle on "Today"', async () => {
  await launchOn('2027-02-03');

  await pressElement(screen.getByLabelText('Today'));

  expect(getTodayCard()).toHaveAccessibleName(/Rest, Period, Day 1$/);
});

it('says what a confirmation changed', async () => {
  await launchOn('2027-02-03');

  await pressElement(screen.getByLabelText('Today'));

  expect(
    screen.getByText('Period start set to Feb 3. Cycle length is now 29 days.'),
  ).toBeOnTheScreen();
});

it('confirms an earlier date through "Another day"', async () => {
  await launchOn('2027-02-03');

  await pressButton('Another day');
  await selectOption('Tuesday, February 2');
  await pressButton('Save');

  expect(screen.getByText('Based on your period of Feb 2')).toBeVisible();
});

it('does not accept a future date through "Another day"', async () => {
  await launchOn('2027-02-03');

  await pressButton('Another day');
  await selectOption('Thursday, February 4');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each(['Today', 'Not yet'])(
  'stores the previous profile again on Undo of "%s"',
  async (answer) => {
    const device = await launchOn('2027-02-03');
    await pressElement(screen.getByLabelText(answer));

    await pressButton('Undo');
    await launchApp(device);

    expect(getTodayCard()).toHaveAccessibleName(/Sensitive, Period, Day 3$/);
  },
);

it('keeps counting luteal days on "Not yet"', async () => {
  await launchOn('2027-02-01');

  await pressButton('Not yet');

  expect(getTodayCard()).toHaveAccessibleName(/Sensitive, Luteal, Day 29$/);
});

it('asks again on the day after "Not yet"', async () => {
  const device = await launchOn('2027-02-01');
  await pressButton('Not yet');
  expect(screen.queryByText(QUESTION)).toBeNull();

  await relaunchOn(device, '2027-02-02');

  expect(screen.getByText(QUESTION)).toBeVisible();
});

it('adds a calm line when the period is seven days late', async () => {
  await launchOn('2027-02-08');

  await pressButton('Not yet');

  expect(screen.getByText(/^Cycles vary/)).toBeVisible();
});

it.each([
  ['later in the cycle', '2027-02-02', 0],
  ['in the next cycle', '2027-03-01', 1],
])('after a dismissal, counts the prompts %s', async (_period, date, expectedCount) => {
  const device = await launchOn('2027-02-01');
  await pressButton('Don’t ask again this cycle');

  await relaunchOn(device, date);

  expect(screen.queryAllByText(QUESTION)).toHaveLength(expectedCount);
});

it('clears "Not yet" when Edit cycle saves a change', async () => {
  await launchOn('2027-02-01');
  await pressButton('Not yet');

  await openSetting(/^Edit cycle/);
  await pressButton('Increase: Period length');
  await pressButton('Save');

  expect(getTodayCard()).toHaveAccessibleName(/Rest, Period, Day 1$/);
});
