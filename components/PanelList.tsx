import type { ReactNode, Ref } from 'react';
import { Animated, View, type FlatList, type FlatListProps } from 'react-native';

import FloatingBar from './FloatingBar';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useScrollFade } from '../hooks/useScrollFade';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

/** The number of screen heights that stay mounted. */
const WINDOW_SIZE = 5;
/** Small batches leave time between them to answer a tap. */
const RENDER_BATCH_SIZE = 4;

// Animated.FlatList's type does not accept a generic item type.
const AnimatedList = Animated.FlatList as unknown as typeof FlatList;

type PanelListProps<Item> = FlatListProps<Item> & {
  topBar: ReactNode;
  /** Starts behind the top bar and scrolls away. The panel overlaps its last RADIUS.panel dp. */
  header: ReactNode;
  /** The colour at the top of header, which also fills the overscroll area. */
  headerColor: string;
  /** The content of the panel above the first item. */
  panelHeader: ReactNode;
  ref?: Ref<FlatList<Item>>;
};

/** One virtualized list of a header and a rounded panel, below a top bar that stays in place. */
const PanelList = <Item,>({
  topBar,
  header,
  headerColor,
  panelHeader,
  ...listProps
}: PanelListProps<Item>) => {
  const { opacity, handleScroll } = useScrollFade();
  const bottomPadding = useBottomPadding();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <FloatingBar backgroundOpacity={opacity}>{topBar}</FloatingBar>
      <View style={[styles.overscroll, { backgroundColor: headerColor }]} />
      <AnimatedList
        {...listProps}
        windowSize={WINDOW_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        contentContainerStyle={[styles.content, bottomPadding]}
        onScroll={handleScroll}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.panelHeader}>{panelHeader}</View>
          </>
        }
      />
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.panel },
  overscroll: { position: 'absolute', width: '100%', height: '50%' },
  content: { flexGrow: 1, backgroundColor: palette.panel },
  panelHeader: {
    minHeight: RADIUS.panel,
    marginTop: -RADIUS.panel,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: palette.panel,
  },
}));

export default PanelList;
