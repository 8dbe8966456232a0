import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, View } from 'react-native';

import FloatingBar from './FloatingBar';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useScrollFade } from '../hooks/useScrollFade';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

type SheetScreenProps = PropsWithChildren<{
  topBar?: ReactNode;
  header: ReactNode;
  /** Sits at the bottom of the screen, or after children when they overflow. */
  footer: ReactNode;
}>;

/** An illustrated header overlapped by a rounded sheet. */
const SheetScreen = ({ topBar, header, footer, children }: SheetScreenProps) => {
  const { opacity, handleScroll } = useScrollFade();
  const bottomPadding = useBottomPadding();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <FloatingBar backgroundOpacity={opacity}>{topBar}</FloatingBar>
      <Animated.ScrollView
        onScroll={handleScroll}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        {header}
        <View style={[styles.sheet, bottomPadding]}>
          <View style={styles.group}>{children}</View>
          <View style={styles.group}>{footer}</View>
        </View>
      </Animated.ScrollView>
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  screen: { flex: 1 },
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
