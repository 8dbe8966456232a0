import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from './AppButton';
import AppText from './AppText';
import { useLocalization } from '../hooks/useLocalization';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

const MAX_DIALOG_WIDTH = 340;

type AppDialogProps = PropsWithChildren<{
  title: string;
  onDismiss: () => void;
  /** Shown after Cancel. */
  confirmButton?: ReactNode;
  /** Keeps the dialog clear of the keyboard. */
  isTopAligned?: boolean;
}>;

/** Built on Paper's Modal, because its Dialog labels the backdrop in English only. */
const AppDialog = ({ title, onDismiss, confirmButton, isTopAligned, children }: AppDialogProps) => {
  const { getText } = useLocalization();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // The content carries the size, because on iOS Paper splits its container's style over two views.
  const size = {
    width: Math.min(MAX_DIALOG_WIDTH, width - SPACING.lg),
    maxHeight: height - insets.top - insets.bottom - SPACING.xxxl,
  };

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={getText('common.close')}
        onDismiss={onDismiss}
        style={isTopAligned && styles.topAligned}
        contentContainerStyle={styles.dialog}
      >
        <View role="dialog" aria-label={title} style={size}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="number">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <AppButton
              isCompact
              variant="text"
              label={getText('common.cancel')}
              onPress={onDismiss}
            />
            {confirmButton}
          </View>
        </View>
      </Modal>
    </Portal>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  topAligned: { justifyContent: 'flex-start', paddingTop: SPACING.lg },
  dialog: {
    alignSelf: 'center',
    borderRadius: RADIUS.panel,
    backgroundColor: palette.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xxl, paddingBottom: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
}));

export default AppDialog;
