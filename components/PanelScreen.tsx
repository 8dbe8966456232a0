import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import TopBar from './TopBar';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

type PanelScreenProps = PropsWithChildren<{ title: string }>;

/** A top bar above a rounded panel in which children scroll. */
const PanelScreen = ({ title, children }: PanelScreenProps) => {
  const bottomPadding = useBottomPadding();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <TopBar title={title} />
      <View style={styles.panel}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.content, bottomPadding]}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  screen: { flex: 1, gap: SPACING.xs },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: palette.panel,
  },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));

export default PanelScreen;
