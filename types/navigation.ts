import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate } from './cycle';

export type RouteParameters = {
  Welcome: undefined;
  Setup: undefined;
  Forecast: undefined;
  DayDetail: { date: IsoDate };
  PeriodStart: undefined;
  LookBack: undefined;
  Paywall: undefined;
  Settings: undefined;
  EditCycle: undefined;
  Calendars: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Route
>;

export type Navigation = ScreenProps<keyof RouteParameters>['navigation'];
