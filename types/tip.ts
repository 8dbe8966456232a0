import type { Level, Phase } from './cycle';

export type EventCategory = 'presentation' | 'travel' | 'exercise' | 'social';

export type ScheduleCondition = 'earlyStart' | 'lateEnd' | 'busy' | 'freeTime';

export type TipTiming = 'dayBefore' | 'onDay';

export type TipIconName =
  | 'alarm'
  | 'bag'
  | 'basket'
  | 'bath'
  | 'bed'
  | 'book'
  | 'calendar'
  | 'checklist'
  | 'clock'
  | 'cup'
  | 'dumbbell'
  | 'flame'
  | 'footprints'
  | 'house'
  | 'luggage'
  | 'meal'
  | 'message'
  | 'music'
  | 'people'
  | 'presentation'
  | 'shirt'
  | 'snack'
  | 'sofa'
  | 'stretch'
  | 'sunrise'
  | 'water'
  | 'wind';

/** A tip with neither eventCategory nor scheduleCondition is a general tip. */
export interface Tip {
  id: string;
  level: Level;
  when: TipTiming;
  textEn: string;
  textJa: string;
  icon: TipIconName;
  phase?: Phase;
  eventCategory?: EventCategory;
  scheduleCondition?: ScheduleCondition;
}
