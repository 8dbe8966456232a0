import { TIP_LIBRARY } from './tipLibrary';
import { TIP_ICONS } from '../theme/tipIcons';

it.each(['id', 'textEn', 'textJa'])('has a different %s for every tip', (field) => {
  expect(new Set(TIP_LIBRARY.map((tip) => tip[field])).size).toBe(TIP_LIBRARY.length);
});

it.each([
  ['level', ['good', 'normal', 'sensitive', 'rest']],
  ['when', ['dayBefore', 'onDay']],
  ['icon', Object.keys(TIP_ICONS)],
  ['phase', [undefined, 'period', 'ovulation', 'luteal']],
  ['eventCategory', [undefined, 'presentation', 'travel', 'exercise', 'social']],
  ['scheduleCondition', [undefined, 'earlyStart', 'lateEnd', 'busy', 'freeTime']],
])('uses exactly the declared values of %s', (field, expectedValues) => {
  expect(new Set(TIP_LIBRARY.map((tip) => tip[field]))).toEqual(new Set(expectedValues));
});

it.each(['textEn', 'textJa'])(
  'has a time placeholder in the %s of freeTime tips alone',
  (field) => {
    expect(TIP_LIBRARY.filter((tip) => tip[field].includes('%{time}'))).toEqual(
      TIP_LIBRARY.filter((tip) => tip.scheduleCondition === 'freeTime'),
    );
  },
);

it('mentions no medicine, supplement, fertility, performance or cancellation', () => {
  const excludedPattern =
    /medic|painkiller|ibuprofen|supplement|vitamin|fertil|pregnan|perform|mood|cancel|postpone|薬|サプリ|妊|キャンセル|延期/i;

  expect(TIP_LIBRARY.filter((tip) => excludedPattern.test(tip.textEn + tip.textJa))).toEqual([]);
});
