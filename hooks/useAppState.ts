import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Actions, AppState, AppStore } from '../store/types';
import type { Services } from '../types/services';

export interface AppContextValue {
  store: AppStore;
  services: Services;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (context === null) {
    throw new Error('AppContext has no provider');
  }
  return context;
}

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppContext().store, selectValue);
}

export function useActions(): Actions {
  return useAppContext().store.getState().actions;
}

/** The device calls that involve no app state. All others are made by actions. */
export function useDevice() {
  const { system, notifications, healthImport } = useAppContext().services;
  return {
    ...system,
    subscribeToNotificationTaps: notifications.subscribeToTaps,
    openHealthSettings: healthImport.openSettings,
  };
}
