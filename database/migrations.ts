/**
 * The migration at index n upgrades schema version n to n + 1. Append new migrations, and never
 * change one that has been released.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE cycle_profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_period_start TEXT NOT NULL,
    cycle_length INTEGER NOT NULL,
    period_length INTEGER NOT NULL,
    source TEXT NOT NULL,
    entered_cycle_length INTEGER NOT NULL,
    confirmed_cycle_lengths TEXT NOT NULL,
    is_latest_gap_recorded INTEGER NOT NULL,
    projected_start TEXT,
    expected_start TEXT,
    version INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE forecast_day (
    date TEXT PRIMARY KEY,
    cycle_day INTEGER NOT NULL,
    phase TEXT NOT NULL,
    level TEXT NOT NULL,
    profile_version INTEGER NOT NULL
  );

  CREATE TABLE forecast_feedback (
    date TEXT PRIMARY KEY,
    level_shown TEXT NOT NULL,
    phase_shown TEXT NOT NULL,
    verdict TEXT NOT NULL,
    marked_at INTEGER NOT NULL
  );

  CREATE TABLE important_mark (
    event_id TEXT NOT NULL,
    occurrence_start INTEGER NOT NULL,
    calendar_id TEXT NOT NULL,
    notification_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    PRIMARY KEY (event_id, occurrence_start)
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL,
    included_calendar_ids TEXT,
    reminder_time TEXT NOT NULL,
    onboarding_done INTEGER NOT NULL,
    setup_date TEXT,
    dismissed_check_in_start TEXT
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    premium INTEGER NOT NULL,
    plan TEXT NOT NULL,
    in_trial INTEGER NOT NULL,
    checked_at INTEGER NOT NULL
  );
  `,
];
