import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

type SheetScreenProps = PropsWithChildren<{
  header: ReactNode;
  /** Sits at the bottom of the screen, or after children when they overflow. */
  footer: ReactNode;
}>;

/** An illustrated header overlapped by a rounded sheet. */
const SheetScreen = ({ header, footer, children }: SheetScreenProps) => {
  const bottomPadding = useBottomPadding();
  const styles = useStyles();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {header}
      <View style={[styles.sheet, bottomPadding]}>
        <View style={styles.group}>{children}</View>
        <View style={styles.group}>{footer}</View>
      </View>
    </ScrollView>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    marginTop: -RADIUS.panel,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: palette.background,
  },
  group: { gap: SPACING.sm },
}));

export default SheetScreen;
