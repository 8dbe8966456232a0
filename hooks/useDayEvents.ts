import { useShallow } from 'zustand/shallow';

import { selectDayEvents } from '../store/selectors';
import type { DisplayEvent } from '../types/calendar';
import type { IsoDate } from '../types/cycle';
import { useAppState } from './useAppState';

export function useDayEvents(date: IsoDate): DisplayEvent[] {
  return useAppState(useShallow((state) => selectDayEvents(state, date)));
}
