import { CATEGORY_KEYWORDS, NON_ATTENDANCE_KEYWORDS, type Keywords } from './eventKeywords';
import type { EventCategory } from '../types/tip';
import { normalizeText } from '../utils/text';

/** English keywords match whole words. Japanese has no word boundaries, so those match anywhere. */
function compileKeywords({ english, japanese }: Keywords): RegExp {
  return new RegExp(`\\b(?:${english.join('|')})\\b|${japanese.join('|')}`);
}

const NON_ATTENDANCE_PATTERN = compileKeywords(NON_ATTENDANCE_KEYWORDS);

const CATEGORY_PATTERNS = CATEGORY_KEYWORDS.map(({ category, included, excluded }) => ({
  category,
  included: compileKeywords(included),
  excluded: compileKeywords(excluded),
}));

/** Returns null unless title clearly names a category: a wrong tip is worse than a general one. */
export function classifyEventTitle(title: string): EventCategory | null {
  const text = normalizeText(title);
  if (NON_ATTENDANCE_PATTERN.test(text)) {
    return null;
  }
  const match = CATEGORY_PATTERNS.find(
    ({ included, excluded }) => included.test(text) && !excluded.test(text),
  );
  return match?.category ?? null;
}
