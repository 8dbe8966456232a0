import { getCycleStart } from './forecast';
import { clampPeriodLength, isValidCycleLength } from './validation';
import { AVERAGED_GAP_COUNT, SAME_PERIOD_DAYS } from '../constants/cycle';
import type { CycleProfile, IsoDate } from '../types/cycle';
import { addDays, getDayDifference } from '../utils/isoDate';
import { getRoundedMean } from '../utils/math';

const PROMPT_DAYS_AFTER_START = 7;
const OVERDUE_DAYS = 7;
/** A gap above this multiple of cycleLength probably spans a start that was never confirmed. */
const MAX_GAP_RATIO = 1.5;

/** Returns the recorded gaps that precede date's own gap, and that gap if it has one. */
function getGaps(profile: CycleProfile, date: IsoDate) {
  const { confirmedCycleLengths, isLatestGapRecorded, lastPeriodStart } = profile;
  const dayDifference = getDayDifference(lastPeriodStart, date);
  const isCorrection = Math.abs(dayDifference) <= SAME_PERIOD_DAYS;
  if (!isCorrection) {
    return { earlierGaps: confirmedCycleLengths, gap: dayDifference };
  }
  const recordedGap = confirmedCycleLengths.at(-1);
  if (isLatestGapRecorded && recordedGap !== undefined) {
    return { earlierGaps: confirmedCycleLengths.slice(0, -1), gap: recordedGap + dayDifference };
  }
  return { earlierGaps: confirmedCycleLengths, gap: null };
}

export function confirmPeriodStart(profile: CycleProfile, date: IsoDate): CycleProfile {
  const { earlierGaps, gap } = getGaps(profile, date);
  const isGapValid =
    gap !== null && isValidCycleLength(gap) && gap <= MAX_GAP_RATIO * profile.cycleLength;
  const gaps = isGapValid ? [...earlierGaps, gap].slice(-AVERAGED_GAP_COUNT) : earlierGaps;
  const cycleLength = getRoundedMean([profile.enteredCycleLength, ...gaps]);
  return {
    ...profile,
    lastPeriodStart: date,
    cycleLength,
    periodLength: clampPeriodLength(profile.periodLength, cycleLength),
    source: 'manual',
    confirmedCycleLengths: gaps,
    isLatestGapRecorded: isGapValid,
    postponement: null,
  };
}

export function postponePeriodStart(profile: CycleProfile, today: IsoDate): CycleProfile {
  const { postponement } = profile;
  const cycleStart = getCycleStart(profile, today);
  const isSamePeriod = postponement !== null && cycleStart <= postponement.expectedStart;
  return {
    ...profile,
    postponement: {
      projectedStart: isSamePeriod ? postponement.projectedStart : cycleStart,
      expectedStart: addDays(today, 1),
    },
  };
}

/** Returns the projected start that the check-in asks about today, or null when none is due. */
export function getCheckInStart(profile: CycleProfile, today: IsoDate): IsoDate | null {
  const cycleStart = getCycleStart(profile, today);
  const isProjected = cycleStart > profile.lastPeriodStart;
  const isRecent = getDayDifference(cycleStart, today) <= PROMPT_DAYS_AFTER_START;
  return isProjected && isRecent ? cycleStart : null;
}

/** Only "Not yet" answers make a period overdue; an unanswered prompt says nothing about it. */
export function isPeriodOverdue({ postponement }: CycleProfile, today: IsoDate): boolean {
  if (postponement === null) {
    return false;
  }
  const overdueDate = addDays(postponement.projectedStart, OVERDUE_DAYS);
  const lastPromptDate = addDays(postponement.expectedStart, PROMPT_DAYS_AFTER_START);
  return (
    postponement.expectedStart >= overdueDate && today >= overdueDate && today <= lastPromptDate
  );
}
