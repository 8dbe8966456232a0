import type { CycleEstimate } from './periodImport';
import {
  clampPeriodLength,
  getStartDateError,
  isValidCycleLength,
  isValidPeriodLength,
} from './validation';
import { DEFAULT_CYCLE_LENGTH, DEFAULT_PERIOD_LENGTH } from '../constants/cycle';
import type { CycleInput, IsoDate } from '../types/cycle';

/** The fields of Setup while they are being edited. */
export interface CycleForm extends Omit<CycleInput, 'lastPeriodStart'> {
  lastPeriodStart: IsoDate | null;
  /** True after a shorter cycleLength has lowered periodLength. */
  isPeriodLowered: boolean;
}

export function createCycleForm(input: CycleInput | null): CycleForm {
  return {
    lastPeriodStart: input?.lastPeriodStart ?? null,
    cycleLength: input?.cycleLength ?? DEFAULT_CYCLE_LENGTH,
    periodLength: input?.periodLength ?? DEFAULT_PERIOD_LENGTH,
    source: input?.source ?? 'manual',
    isPeriodLowered: false,
  };
}

export function changeStartDate(form: CycleForm, lastPeriodStart: IsoDate): CycleForm {
  return { ...form, lastPeriodStart, source: 'manual' };
}

export function changeCycleLength(form: CycleForm, cycleLength: number): CycleForm {
  const periodLength = clampPeriodLength(form.periodLength, cycleLength);
  const isPeriodLowered = cycleLength < form.cycleLength && periodLength < form.periodLength;
  return {
    ...form,
    cycleLength,
    periodLength: isPeriodLowered ? periodLength : form.periodLength,
    source: 'manual',
    isPeriodLowered,
  };
}

export function changePeriodLength(form: CycleForm, periodLength: number): CycleForm {
  return { ...form, periodLength, isPeriodLowered: false };
}

export function applyEstimate(form: CycleForm, estimate: CycleEstimate): CycleForm {
  return {
    ...changeCycleLength(form, estimate.cycleLength ?? form.cycleLength),
    lastPeriodStart: estimate.lastPeriodStart,
    source: 'healthConnect',
  };
}

/** Returns null unless every field is valid. */
export function getCycleInput(form: CycleForm, today: IsoDate): CycleInput | null {
  const { lastPeriodStart, cycleLength, periodLength, source } = form;
  const isValid =
    lastPeriodStart !== null &&
    getStartDateError(lastPeriodStart, today) === null &&
    isValidCycleLength(cycleLength) &&
    isValidPeriodLength(periodLength, cycleLength);
  return isValid ? { lastPeriodStart, cycleLength, periodLength, source } : null;
}
