import type { Palette } from './palettes';
import type { Level } from '../types/cycle';

export type Tone = Level | 'primary' | 'accent' | 'warning' | 'error' | 'neutral';

export function getToneColors(
  palette: Palette,
  tone: Tone,
): { foreground: string; container: string } {
  switch (tone) {
    case 'primary':
      return { foreground: palette.primary, container: palette.primaryContainer };
    case 'accent':
      return { foreground: palette.onPrimary, container: palette.primary };
    case 'warning':
      return { foreground: palette.warning, container: palette.warningContainer };
    case 'error':
      return { foreground: palette.error, container: palette.warningContainer };
    case 'neutral':
      return { foreground: palette.textSecondary, container: palette.panel };
    default:
      return palette.level[tone];
  }
}
