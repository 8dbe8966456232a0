import { applyOptimistically } from './applyOptimistically';
import type { SliceContext } from './types';
import { deleteMarks, insertMark } from '../database/importantMarkRepository';
import type { ImportantMark } from '../types/calendar';
import type { Database } from '../types/services';

export function addMark(context: SliceContext, database: Database, mark: ImportantMark) {
  const marks = [...context.getState().marks, mark];
  return applyOptimistically(context, 'marks', marks, () => insertMark(database, mark));
}

export function removeMarks(context: SliceContext, database: Database, marks: ImportantMark[]) {
  const remainingMarks = context.getState().marks.filter((mark) => !marks.includes(mark));
  return applyOptimistically(context, 'marks', remainingMarks, () => deleteMarks(database, marks));
}
