import { useEffect } from 'react';

import { useActions, useAppState, useDevice } from './useAppState';
import { MINUTE_MS } from '../utils/isoDate';

/** Synchronizes at launch, after Setup, on resume, and when the date or the time zone changes. */
export function useSynchronization(): void {
  const { synchronizeState, updateClock } = useActions();
  const { subscribeToResume } = useDevice();
  const onboardingDone = useAppState((state) => state.settings.onboardingDone);

  useEffect(() => {
    void synchronizeState();
  }, [onboardingDone, synchronizeState]);

  useEffect(
    () => subscribeToResume(() => void synchronizeState()),
    [subscribeToResume, synchronizeState],
  );

  useEffect(() => {
    // Ticks fall on whole minutes, so one of them is local midnight.
    const scheduleTick = () => setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    const handleTick = () => {
      void updateClock();
      timer = scheduleTick();
    };
    let timer = scheduleTick();
    return () => clearTimeout(timer);
  }, [updateClock]);
}
