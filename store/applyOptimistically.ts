import type { SliceContext, StoredState } from './types';

/** Shows value without waiting for the disk, and restores the previous one if write fails. */
export async function applyOptimistically<Key extends keyof StoredState>(
  { getState, setState }: SliceContext,
  key: Key,
  value: StoredState[Key],
  write: () => Promise<void>,
): Promise<void> {
  const previousValue = getState()[key];
  setState({ [key]: value });
  try {
    await write();
  } catch (error) {
    setState({ [key]: previousValue });
    throw error;
  }
}
