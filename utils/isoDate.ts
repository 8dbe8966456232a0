// Date-only arithmetic is done in UTC, where every day has 24 hours.
import type { IsoDate } from '../types/cycle';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const DAYS_PER_WEEK = 7;

export function getUtcMidnight(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function getUtcDate(instant: number): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Negative when endDate is before startDate. */
export function getDayDifference(startDate: IsoDate, endDate: IsoDate): number {
  return (getUtcMidnight(endDate) - getUtcMidnight(startDate)) / DAY_MS;
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

/** Returns the first date of the month that is monthOffset months after the month of date. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const utcDate = new Date(getUtcMidnight(date));
  return getUtcDate(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset, 1));
}

export function isSameMonth(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}
