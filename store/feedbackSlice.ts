import { applyOptimistically } from './applyOptimistically';
import type { FeedbackActions, SliceContext } from './types';
import { saveFeedback } from '../database/feedbackRepository';
import type { ForecastFeedback } from '../types/cycle';

export function createFeedbackSlice(context: SliceContext): FeedbackActions {
  const { getState, writeData } = context;

  return {
    async saveVerdict(day, verdict) {
      await writeData(async (database) => {
        const { feedback } = getState();
        const previousEntry = feedback.find(({ date }) => date === day.date);
        const entry: ForecastFeedback = {
          date: day.date,
          levelShown: previousEntry?.levelShown ?? day.level,
          phaseShown: previousEntry?.phaseShown ?? day.phase,
          verdict,
          markedAt: Date.now(),
        };
        const entries = [...feedback.filter(({ date }) => date !== day.date), entry];
        await applyOptimistically(context, 'feedback', entries, () =>
          saveFeedback(database, entry),
        );
      });
    },
  };
}
