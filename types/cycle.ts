/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type IsoDate = string;

export type Phase = 'period' | 'follicular' | 'ovulation' | 'luteal';

export type Level = 'good' | 'normal' | 'sensitive' | 'rest';

/** The values that Setup collects. */
export interface CycleInput {
  lastPeriodStart: IsoDate;
  cycleLength: number;
  periodLength: number;
  source: 'manual' | 'healthConnect';
}

export interface CycleProfile extends CycleInput {
  /** The length saved in Setup. cycleLength is the mean of this and confirmedCycleLengths. */
  enteredCycleLength: number;
  /** Gaps between confirmed starts, oldest first. */
  confirmedCycleLengths: number[];
  /** True when the last of confirmedCycleLengths ends at lastPeriodStart. */
  isLatestGapRecorded: boolean;
  /** Set by "Not yet": the period projected for projectedStart is now due on expectedStart. */
  postponement: { projectedStart: IsoDate; expectedStart: IsoDate } | null;
}

export interface ForecastDay {
  date: IsoDate;
  cycleDay: number;
  phase: Phase;
  level: Level;
}

export type Verdict = 'hit' | 'miss';

export interface ForecastFeedback {
  date: IsoDate;
  levelShown: Level;
  phaseShown: Phase;
  verdict: Verdict;
  markedAt: number;
}
