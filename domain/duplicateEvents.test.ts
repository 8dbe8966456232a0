import { removeDuplicateEvents } from './duplicateEvents';
import { createEvent } from '../tests/helpers/factories';

const original = createEvent({ title: 'Team sync', start: '2027-01-26T10:00', calendarId: '9' });

it.each(['Team sync', 'TEAM SYNC', 'Ｔｅａｍ　ｓｙｎｃ', ' Team  sync '])(
  'keeps the lowest calendarId when the copy is titled "%s"',
  (title) => {
    const copy = { ...original, title, calendarId: '10' };

    expect(removeDuplicateEvents([copy, original], new Set())).toEqual([original]);
  },
);

it('keeps the marked copy', () => {
  const copy = { ...original, calendarId: '10' };

  expect(removeDuplicateEvents([original, copy], new Set([copy]))).toEqual([copy]);
});

it('keeps events that differ only in their end', () => {
  expect(
    removeDuplicateEvents([original, { ...original, end: original.end + 1 }], new Set()),
  ).toHaveLength(2);
});
