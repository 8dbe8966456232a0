import { screen } from '@testing-library/react-native';

import { createBilling } from '../../services/billing';
import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  markImportant,
  openDay,
  openSetting,
  pressButton,
  resumeApp,
  selectOption,
} from '../helpers/app';
import { createDevice } from '../helpers/device';
import { createEvent } from '../helpers/factories';

const UNAVAILABLE = 'Store unavailable, try again.';

async function openPaywall(options) {
  const device = await launchOnNewDevice(options);
  await openSetting(/^Subscription/);
  return device;
}

function getSubscriptionRow() {
  return screen.getByRole('button', { name: /^Subscription/ });
}

it('shows the store’s prices, with the trial on the yearly plan only', async () => {
  await openPaywall();

  expect(screen.getAllByRole('radio').map((plan) => plan.props.accessibilityLabel)).toEqual([
    'Yearly, $19.99 / year, 14-day free trial',
    'Monthly, $2.99 / month',
  ]);
});

it('purchases the selected plan', async () => {
  await openPaywall();

  await selectOption(/^Monthly/);
  await pressButton('Subscribe');

  expect(getSubscriptionRow()).toHaveAccessibleName('Subscription, Monthly');
});

it('returns to the Day detail whose toggle opened it', async () => {
  await launchOnNewDevice({ events: [createEvent({ start: '2027-01-28T14:00' })] });
  await markImportant('2027-01-28');

  await pressButton('Start free trial');

  expect(screen.getByRole('heading', { name: 'Thu, Jan 28' })).toBeVisible();
});

it.each(['Start free trial', 'Restore purchases'])('reports a refused "%s"', async (buttonName) => {
  const device = await openPaywall();
  device.billing.failNextCall();

  await pressButton(buttonName);

  expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
});

describe('a purchase that takes 20 seconds', () => {
  let purchase;

  beforeEach(async () => {
    const device = await openPaywall();
    purchase = jest.spyOn(device.billing, 'purchase');
    device.billing.delayNextCall(20_000);
    await pressButton('Start free trial');
  });

  it('ignores a second tap', async () => {
    await pressButton('Start free trial');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('is reported as unavailable after 15 seconds', async () => {
    await advanceTime(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
  });

  it('still grants premium when it succeeds', async () => {
    await advanceTime(20_000);

    expect(getSubscriptionRow()).toHaveAccessibleName('Subscription, Free trial');
  });
});

it('stays silent when the user cancels', async () => {
  const device = await openPaywall();
  device.billing.cancelNextPurchase();

  await pressButton('Start free trial');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Start free trial' })).not.toBeBusy();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(screen.getByText('No subscription was found to restore.')).toBeVisible();
});

it('restores a subscription', async () => {
  const device = await openPaywall();
  device.billing.startSubscription('yearly');

  await pressButton('Restore purchases');

  expect(getSubscriptionRow()).toHaveAccessibleName('Subscription, Yearly');
});

it('loads the plans again on Retry', async () => {
  const device = await launchOnNewDevice();
  device.billing.failNextCall();
  await openSetting(/^Subscription/);

  await pressButton('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('offers a subscriber no plans', async () => {
  await openPaywall({ subscription: 'yearly' });

  expect(screen.getByText('You have Premium')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('shows no price with the production Billing', async () => {
  await launchApp({ ...(await createDevice()), billing: createBilling() });

  await openSetting(/^Subscription/);

  expect(screen.getByText(UNAVAILABLE)).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

describe('the entitlement check', () => {
  it('keeps the cached entitlement when it fails', async () => {
    const device = await launchOnNewDevice({ subscription: 'yearly' });
    device.billing.isOffline = true;

    await launchApp(device);
    await pressButton('Settings');

    expect(getSubscriptionRow()).toHaveAccessibleName('Subscription, Yearly');
  });

  it('does not delay the forecast or its events', async () => {
    const device = await createDevice({ events: [createEvent({ start: '2027-01-26T14:00' })] });
    device.billing.delayNextCall(60_000);

    await launchApp(device);

    expect(screen.getByText('Planning')).toBeVisible();
  });

  it('does not undo a purchase that completed after it began', async () => {
    const device = await openPaywall();
    const staleEntitlement = await device.billing.getEntitlement();
    device.billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, staleEntitlement));
    await resumeApp(device);

    await pressButton('Start free trial');
    await advanceTime(5000);

    expect(getSubscriptionRow()).toHaveAccessibleName('Subscription, Free trial');
  });

  it('closes the detail of day 15 when premium has lapsed', async () => {
    const device = await launchOnNewDevice({ subscription: 'yearly' });
    await openDay('2027-02-08');
    await pressButton('Next day');

    device.billing.expireSubscription();
    await resumeApp(device);

    expect(screen.getByText('Today · Tue, Jan 26')).toBeVisible();
  });
});
