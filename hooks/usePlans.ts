import { useEffect, useState } from 'react';

import { useActions } from './useAppState';
import type { Plans } from '../types/billing';

export type PlansResult = Plans | 'loading' | 'unavailable';

/** Loads the store's plans when the component mounts, and again on reloadPlans. */
export function usePlans(): { plans: PlansResult; reloadPlans: () => void } {
  const { loadPlans } = useActions();
  const [plans, setPlans] = useState<PlansResult>('loading');

  useEffect(() => {
    if (plans === 'loading') {
      loadPlans().then(setPlans, () => setPlans('unavailable'));
    }
  }, [loadPlans, plans]);

  return { plans, reloadPlans: () => setPlans('loading') };
}
