import type { DeviceSystem } from '../types/services';

/** Adds emitResume, which makes the app synchronize as it does on returning to the foreground. */
export function addResumeTrigger<System extends DeviceSystem>(system: System) {
  const listeners = new Set<() => void>();
  return {
    ...system,
    emitResume: () => listeners.forEach((listener) => listener()),
    subscribeToResume: (listener: () => void) => {
      const unsubscribe = system.subscribeToResume(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
  };
}
