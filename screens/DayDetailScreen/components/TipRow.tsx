import { memo } from 'react';

import AppText from '../../../components/AppText';
import InfoRow from '../../../components/InfoRow';
import type { SelectedTip } from '../../../domain/tips';
import { useLocalization } from '../../../hooks/useLocalization';
import { usePalette } from '../../../theme/themeContext';
import { TIP_ICONS } from '../../../theme/tipIcons';
import { formatTip } from '../../../utils/displayText';

const TipRow = (selectedTip: SelectedTip) => {
  const localization = useLocalization();
  const palette = usePalette();
  const { tip, event } = selectedTip;

  return (
    <InfoRow icon={TIP_ICONS[tip.icon]} tone={tip.level}>
      {event && (
        <AppText
          variant="labelStrong"
          numberOfLines={2}
          style={{ color: palette.level[tip.level].foreground }}
        >
          {localization.getText('tips.forEvent', { title: localization.formatTitle(event.title) })}
        </AppText>
      )}
      <AppText>{formatTip(localization, selectedTip)}</AppText>
    </InfoRow>
  );
};

export default memo(TipRow);
