import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import AppText from './AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useActions, useAppState } from '../hooks/useAppState';
import { useLocalization } from '../hooks/useLocalization';
import type { Notice } from '../store/types';
import { RADIUS, SPACING } from '../theme/metrics';
import { MAX_FONT_SCALES, TYPE_SCALES } from '../theme/typography';
import type { Localization } from '../utils/localization';

const NOTICE_DURATION_MS = 8000;

function formatNotice({ getText, formatDate }: Localization, notice: Notice): string {
  if (notice.kind === 'message') {
    return getText(notice.textKey);
  }
  const { profile, previousProfile } = notice;
  if (profile.postponement !== null) {
    return getText('checkIn.postponed');
  }
  const lines = [
    getText('checkIn.confirmed', { date: formatDate(profile.lastPeriodStart, 'monthDay') }),
  ];
  if (profile.cycleLength !== previousProfile.cycleLength) {
    lines.push(getText('checkIn.cycleLengthChanged', { count: profile.cycleLength }));
  }
  if (profile.periodLength !== previousProfile.periodLength) {
    lines.push(getText('checkIn.periodLengthChanged', { count: profile.periodLength }));
  }
  return lines.join('\n');
}

const NoticeSnackbar = () => {
  const notice = useAppState((state) => state.notice);
  const { dismissNotice, restoreProfile } = useActions();
  const localization = useLocalization();
  const text = notice && formatNotice(localization, notice);
  useAnnouncement(text);

  if (notice === null) {
    return null;
  }

  const undoAction =
    notice.kind === 'checkIn'
      ? {
          label: localization.getText('checkIn.undo'),
          labelStyle: TYPE_SCALES[localization.language].barTitle,
          maxFontSizeMultiplier: MAX_FONT_SCALES.barTitle,
          onPress: () => void restoreProfile(notice.previousProfile),
        }
      : undefined;

  return (
    // The key restarts the duration when one notice replaces another.
    <Snackbar
      key={text}
      visible
      action={undoAction}
      duration={NOTICE_DURATION_MS}
      onDismiss={dismissNotice}
      style={styles.snackbar}
    >
      <AppText variant="bodyMedium" color="inverse">
        {text}
      </AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});

export default NoticeSnackbar;
