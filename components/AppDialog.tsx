import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useLocalization } from '../hooks/useLocalization';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';
import AppButton from './AppButton';
import AppText from './AppText';

type AppDialogProps = PropsWithChildren<{
  title: string;
  onDismiss: () => void;
  /** Shown after Cancel. */
  confirmButton?: ReactNode;
}>;

/** Built on Paper's Modal, because its Dialog labels the backdrop in English only. */
const AppDialog = ({ title, onDismiss, confirmButton, children }: AppDialogProps) => {
  const { getText } = useLocalization();
  const styles = useStyles();

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={getText('common.close')}
        onDismiss={onDismiss}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="number">
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <AppButton
              isCompact
              variant="text"
              label={getText('common.cancel')}
              onPress={onDismiss}
            />
            {confirmButton}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACING.xxl,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xxl, paddingBottom: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
}));

export default AppDialog;
