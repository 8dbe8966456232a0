import type { SliceContext } from './types';
import { deleteMarks, insertMark } from '../database/importantMarkRepository';
import type { ImportantMark } from '../types/calendar';
import type { Database } from '../types/services';

export async function addMark(
  { getState, setState }: SliceContext,
  database: Database,
  mark: ImportantMark,
): Promise<void> {
  await insertMark(database, mark);
  setState({ marks: [...getState().marks, mark] });
}

export async function removeMarks(
  { getState, setState }: SliceContext,
  database: Database,
  marks: ImportantMark[],
): Promise<void> {
  await deleteMarks(database, marks);
  setState({ marks: getState().marks.filter((mark) => !marks.includes(mark)) });
}
