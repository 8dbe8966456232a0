import type { BillingFake } from './billing.fake';
import type { Fakes } from './fakes';

/** Maps a switch's label to its action. */
export type Switches = Record<string, () => void>;

/** Longer than the app's billing timeout. */
const SLOW_CALL_MS = 20_000;

/** The app notices a changed fake when it resumes. */
function appendResume(switches: Switches, emitResume: () => void): Switches {
  const entries = Object.entries(switches).map(([label, applySwitch]): [string, () => void] => [
    label,
    () => {
      applySwitch();
      emitResume();
    },
  ]);
  return Object.fromEntries(entries);
}

export function listBillingSwitches(billing: BillingFake, emitResume: () => void): Switches {
  const subscriptionSwitches = {
    'Start free': () => billing.startSubscription('free'),
    'Start monthly': () => billing.startSubscription('monthly'),
    'Start yearly': () => billing.startSubscription('yearly'),
    'Start trial': () => billing.startSubscription('trial'),
    Expire: billing.expireSubscription,
  };
  return {
    ...appendResume(subscriptionSwitches, emitResume),
    'Fail the next call': billing.failNextCall,
    'Delay the next call': () => billing.delayNextCall(SLOW_CALL_MS),
    'Cancel the next purchase': billing.cancelNextPurchase,
  };
}

export function listDeviceSwitches(
  { calendar, notifications }: Fakes,
  emitResume: () => void,
): Switches {
  const switches = {
    'Grant calendar access': () => (calendar.permission.status = 'granted'),
    'Revoke calendar access': () => (calendar.permission.status = 'blocked'),
    'Toggle failing calendar reads': () => (calendar.isFailing = !calendar.isFailing),
    'Allow notifications': () => (notifications.permission.status = 'granted'),
    'Block notifications': () => (notifications.permission.status = 'blocked'),
    'Tap a scheduled reminder': () => {
      const [notification] = notifications.scheduled;
      if (notification) {
        notifications.tapNotification(notification.date);
      }
    },
  };
  return appendResume(switches, emitResume);
}
