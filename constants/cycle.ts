export const MIN_CYCLE_LENGTH = 21;
export const MAX_CYCLE_LENGTH = 45;
export const DEFAULT_CYCLE_LENGTH = 28;

export const MIN_PERIOD_LENGTH = 2;
export const MAX_PERIOD_LENGTH = 10;
export const DEFAULT_PERIOD_LENGTH = 5;

export const MAX_START_AGE_DAYS = 180;

/** A date at most this many days from a period's first date belongs to that period. */
export const SAME_PERIOD_DAYS = 10;

/** The number of most recent gaps that a cycle length is averaged over. */
export const AVERAGED_GAP_COUNT = 6;

export const FREE_HORIZON_DAYS = 14;
export const PREMIUM_HORIZON_DAYS = 90;
export const LOOK_BACK_DAYS = 60;
