import categoryTips from '../assets/tips/eventCategories.json';
import goodTips from '../assets/tips/good.json';
import normalTips from '../assets/tips/normal.json';
import restTips from '../assets/tips/rest.json';
import scheduleTips from '../assets/tips/schedule.json';
import sensitiveTips from '../assets/tips/sensitive.json';
import type { Tip } from '../types/tip';

// JSON modules type their enum fields as string; tipLibrary.test.ts checks the values.
export const TIP_LIBRARY = [
  ...goodTips,
  ...normalTips,
  ...sensitiveTips,
  ...restTips,
  ...categoryTips,
  ...scheduleTips,
] as Tip[];
