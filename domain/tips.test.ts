import { buildForecast, buildForecastDay } from './forecast';
import { postponePeriodStart } from './periodCheckIn';
import { selectTips, shouldPrepareForTomorrow } from './tips';
import { createEvent, createProfile, TOKYO } from '../tests/helpers/factories';

const TIMINGS = ['dayBefore', 'onDay'];
const CYCLE_DAYS = buildForecast(createProfile(), '2027-01-04', 28);

function createFullDay(date) {
  return Object.entries({
    '07': 'Gym',
    10: 'Interview',
    12: 'Sync',
    16: 'Flight',
    21: 'Party',
  }).map(([hour, title]) => createEvent({ title, start: `${date}T${hour}:00` }));
}

/** Every section of a cycle, with an empty and with a full calendar. */
const SECTIONS = CYCLE_DAYS.flatMap((day) =>
  TIMINGS.flatMap((when) =>
    [[], createFullDay(day.date)].map((events) => ({
      day,
      tips: selectTips(day, when, events, TOKYO).map(({ tip }) => tip),
    })),
  ),
);

function selectForDate(date, when, events) {
  return selectTips(buildForecastDay(createProfile(), date), when, events, TOKYO);
}

function listTipIds(day) {
  return TIMINGS.flatMap((when) => selectTips(day, when, [], TOKYO)).map(({ tip }) => tip.id);
}

function getTipKind(tip) {
  return tip.eventCategory ?? tip.scheduleCondition ?? 'general';
}

describe('every section', () => {
  it('has two or three tips', () => {
    expect(new Set(SECTIONS.map(({ tips }) => tips.length))).toEqual(new Set([2, 3]));
  });

  it('has only tips of the day’s level', () => {
    expect(SECTIONS.filter(({ day, tips }) => tips.some((tip) => tip.level !== day.level))).toEqual(
      [],
    );
  });

  it('has a general tip', () => {
    expect(SECTIONS.filter(({ tips }) => !tips.map(getTipKind).includes('general'))).toEqual([]);
  });

  it('has no tip of another phase', () => {
    expect(
      SECTIONS.filter(({ day, tips }) => tips.some((tip) => tip.phase && tip.phase !== day.phase)),
    ).toEqual([]);
  });

  it('mentions a heat pad only during the period', () => {
    const sections = SECTIONS.filter(({ tips }) =>
      tips.some((tip) => tip.textEn.includes('heat pad')),
    );

    expect(new Set(sections.map(({ day }) => day.phase))).toEqual(new Set(['period']));
  });
});

it('selects the same tips for a date whenever it is asked', () => {
  const earlierIds = listTipIds(CYCLE_DAYS[24]);
  jest.useFakeTimers({ now: Date.parse('2030-06-01') });

  expect(listTipIds(CYCLE_DAYS[24])).toEqual(earlierIds);
});

it('repeats no general tip within a 28-day cycle', () => {
  expect(new Set(CYCLE_DAYS.flatMap(listTipIds)).size).toBe(112);
});

it.each([
  ['the shortest cycle', createProfile({ cycleLength: 21, periodLength: 4 })],
  ['the longest cycle and period', createProfile({ cycleLength: 45, periodLength: 10 })],
  ['a late period', postponePeriodStart(createProfile(), '2027-02-08')],
])('shares no tip between consecutive days of %s', (_case, profile) => {
  const idsByDay = buildForecast(profile, '2027-01-04', 90).map(listTipIds);

  const sharedIds = idsByDay
    .slice(1)
    .flatMap((ids, index) => ids.filter((id) => idsByDay[index].includes(id)));

  expect(sharedIds).toEqual([]);
});

it.each([
  ['Sensitive', '2027-01-28', ['presentation', 'earlyStart', 'general']],
  ['Rest', '2027-02-01', ['presentation', 'earlyStart', 'general']],
  ['Good', '2027-02-08', ['general', 'general']],
])('on a %s day (%s) with an early interview selects %j', (_level, date, expectedKinds) => {
  const tips = selectForDate(date, 'dayBefore', [
    createEvent({ title: 'Interview', start: `${date}T08:00` }),
  ]);

  expect(tips.map(({ tip }) => getTipKind(tip))).toEqual(expectedKinds);
});

it('says nothing about the schedule without events', () => {
  expect(selectForDate('2027-01-28', 'onDay', []).map(({ tip }) => getTipKind(tip))).toEqual([
    'general',
    'general',
  ]);
});

it('gives the first tip to an Important event', () => {
  const events = createFullDay('2027-01-28').map((event) => ({
    ...event,
    isImportant: event.title === 'Party',
  }));

  expect(selectForDate('2027-01-28', 'onDay', events)[0].event.title).toBe('Party');
});

it('gives no packing tip in the middle of a trip', () => {
  const trip = createEvent({ title: 'Trip', start: '2027-01-27T10:00', end: '2027-01-29T10:00' });

  expect(selectForDate('2027-01-28', 'dayBefore', [trip])[0].event).toBeUndefined();
});

it.each([
  ['a Normal day with events', '2027-01-25', 1, false],
  ['the first Sensitive day', '2027-01-26', 0, true],
  ['a later Sensitive day', '2027-01-27', 0, false],
  ['a later Sensitive day with an event', '2027-01-27', 1, true],
  ['the first Rest day', '2027-01-31', 0, true],
  ['the second Rest day', '2027-02-01', 0, false],
])('decides on preparing when tomorrow is %s', (_case, date, eventCount, expected) => {
  const [today, tomorrow] = buildForecast(createProfile(), date, 2);

  expect(shouldPrepareForTomorrow(today, tomorrow, eventCount)).toBe(expected);
});
