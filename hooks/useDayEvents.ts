import { useShallow } from 'zustand/shallow';

import { useAppState } from './useAppState';
import { selectDayEvents } from '../store/selectors';
import type { DisplayEvent } from '../types/calendar';
import type { IsoDate } from '../types/cycle';

export function useDayEvents(date: IsoDate): DisplayEvent[] {
  return useAppState(useShallow((state) => selectDayEvents(state, date)));
}
