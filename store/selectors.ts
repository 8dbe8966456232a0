import { createSelectorCreator, lruMemoize, weakMapMemoize } from 'reselect';

import type { AppState } from './types';
import { FREE_HORIZON_DAYS, PREMIUM_HORIZON_DAYS } from '../constants/cycle';
import { getSelectedCalendarIds } from '../domain/calendarSelection';
import { summarizePlans } from '../domain/eventPriority';
import { buildForecast, buildForecastDay } from '../domain/forecast';
import { getMarkedEvents, matchMarks } from '../domain/importantMarks';
import { calculateAccuracy, listElapsedDays } from '../domain/lookBack';
import { listDayEvents } from '../domain/overlap';
import type { DisplayEvent } from '../types/calendar';
import type { CycleProfile, ForecastDay, IsoDate } from '../types/cycle';
import type { PermissionStatus } from '../types/services';
import { chooseLocale, createLocalization } from '../utils/localization';

/** Each selector keeps its latest result only. */
const createSelector = createSelectorCreator(lruMemoize).withTypes<AppState>();

/** For the screens after Setup, which are mounted only while a profile exists. */
export function selectProfile({ profile }: AppState): CycleProfile {
  if (profile === null) {
    throw new Error('profile is null before Setup is saved');
  }
  return profile;
}

export function selectIsPremium(state: AppState): boolean {
  return state.entitlement.premium;
}

export function selectSubscriptionStatus({ entitlement }: AppState) {
  if (!entitlement.premium) {
    return 'none';
  }
  return entitlement.inTrial ? 'trial' : entitlement.plan;
}

export function selectIsBillingPending({ billingStatus }: AppState): boolean {
  return billingStatus === 'purchasing' || billingStatus === 'restoring';
}

export const selectLocalization = createSelector(
  [
    (state) => chooseLocale(state.settings.language, state.deviceLocale.languageTags),
    (state) => state.timeZone,
    (state) => state.deviceLocale.uses24HourClock,
  ],
  createLocalization,
);

export const selectForecastDays = createSelector(
  [
    selectProfile,
    (state) => state.today,
    (state) => (selectIsPremium(state) ? PREMIUM_HORIZON_DAYS : FREE_HORIZON_DAYS),
  ],
  buildForecast,
);

export const selectTodayForecast = createSelector(
  [selectProfile, (state) => state.today],
  buildForecastDay,
);

export const selectOverviewDays = createSelector([selectForecastDays], (days) =>
  days.slice(0, FREE_HORIZON_DAYS),
);

export const selectElapsedDays = createSelector(
  [
    selectProfile,
    (state) => state.storedDays,
    (state) => state.settings.setupDate ?? state.today,
    (state) => state.today,
  ],
  listElapsedDays,
);

/** Returns undefined for a date outside both Look back and the horizon. */
export function selectDay(state: AppState, date: IsoDate): ForecastDay | undefined {
  const days = date < state.today ? selectElapsedDays(state) : selectForecastDays(state);
  return days.find((day) => day.date === date);
}

export const selectAccuracy = createSelector([(state) => state.feedback], calculateAccuracy);

export const selectSelectedCalendarIds = createSelector(
  [(state) => state.calendars, (state) => state.settings.includedCalendarIds],
  getSelectedCalendarIds,
);

export const selectMarkMatches = createSelector(
  [(state) => state.marks, (state) => state.events, (state) => state.timeZone],
  matchMarks,
);

/** Unmarked events keep their identity, so a change of marks redraws only the marked ones. */
const selectDisplayEvents = createSelector(
  [(state) => state.events, selectMarkMatches],
  (events, matches): DisplayEvent[] => {
    const markedEvents = getMarkedEvents(matches);
    return events.map((event) =>
      markedEvents.has(event) ? { ...event, isImportant: true } : event,
    );
  },
);

const listMemoizedDayEvents = weakMapMemoize(listDayEvents<DisplayEvent>);

export function selectDayEvents(state: AppState, date: IsoDate): DisplayEvent[] {
  return listMemoizedDayEvents(selectDisplayEvents(state), date, state.timeZone);
}

export const selectPlansSummary = createSelector(
  [selectOverviewDays, selectDisplayEvents, (state) => state.now, (state) => state.timeZone],
  summarizePlans,
);

export type CalendarProblem =
  Exclude<AppState['calendarStatus'], 'loading' | 'loaded'> | 'noSelection';

/** Returns the reason that no events can be shown, or null when there is none. */
export function selectCalendarProblem(state: AppState): CalendarProblem | null {
  switch (state.calendarStatus) {
    case 'loading':
      return null;
    case 'loaded':
      return selectSelectedCalendarIds(state).length === 0 ? 'noSelection' : null;
    default:
      return state.calendarStatus;
  }
}

export function selectCalendarPermission({ calendarStatus }: AppState): PermissionStatus {
  const isRefused = calendarStatus === 'denied' || calendarStatus === 'blocked';
  return isRefused || calendarStatus === 'undetermined' ? calendarStatus : 'granted';
}
