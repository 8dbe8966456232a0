import { selectCardEvents, summarizePlans } from './eventPriority';
import { buildForecast } from './forecast';
import { createEvent, createProfile, parseTime, TOKYO } from '../tests/helpers/factories';

it('selects Important, then one-off, then recurring events for a card, in time order', () => {
  const events = [
    { title: 'Stand-up', isRecurring: true },
    { title: 'Sync', isRecurring: true },
    { title: 'Dentist', isRecurring: false },
    { title: 'Board', isRecurring: true, isImportant: true },
  ];

  expect(selectCardEvents(events).map(({ title }) => title)).toEqual([
    'Stand-up',
    'Dentist',
    'Board',
  ]);
});

it.each([
  ['a one-off event on a Sensitive day', 1, { start: '2027-01-28T10:00' }],
  ['a multi-day event', 1, { start: '2027-01-28T10:00', end: '2027-02-02T10:00' }],
  [
    'an Important recurring event',
    1,
    { start: '2027-01-28T10:00', isRecurring: true, isImportant: true },
  ],
  ['a recurring event', 0, { start: '2027-01-28T10:00', isRecurring: true }],
  ['an event that has ended', 0, { start: '2027-01-27T10:00' }],
  ['an event on a Good day', 0, { start: '2027-02-07T10:00' }],
])('the summary counts %s %i times', (_kind, expectedCount, fields) => {
  const days = buildForecast(createProfile(), '2027-01-27', 14);

  const summary = summarizePlans(days, [createEvent(fields)], parseTime('2027-01-27T12:00'), TOKYO);

  expect(summary?.planCount ?? 0).toBe(expectedCount);
});
