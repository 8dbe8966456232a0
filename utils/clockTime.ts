import type { ClockTime } from '../types/settings';

export function parseClockTime(time: ClockTime): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

/** Hour 24 is midnight. */
export function buildClockTime(hours: number, minutes: number): ClockTime {
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}
