import { Linking, Platform } from 'react-native';

import { FREE_ENTITLEMENT } from '../constants/defaults';
import type { Billing } from '../types/billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function rejectStoreCall(methodName: keyof Billing): Promise<never> {
  return Promise.reject(new Error(`Billing.${methodName} requires a store integration`));
}

/** No store is connected, so there is no price and no premium. A store integration replaces this. */
export function createBilling(): Billing {
  return {
    getPlans: () => rejectStoreCall('getPlans'),
    purchase: () => rejectStoreCall('purchase'),
    restore: () => rejectStoreCall('restore'),
    getEntitlement: () => Promise.resolve(FREE_ENTITLEMENT),
    async openManage() {
      await Linking.openURL(
        Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
      );
    },
  };
}
