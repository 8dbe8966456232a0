import { useState, type ReactNode, type Ref } from 'react';
import { Animated, View, type FlatList, type FlatListProps } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

/** The scroll offsets over which the top bar turns opaque, before the header's text reaches it. */
const BAR_FADE_RANGE = [0, SPACING.xxl];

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
  const [{ barOpacity, handleScroll }] = useState(createScrollAnimation);
  const bottomPadding = useBottomPadding();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <View style={styles.topBar}>
        <Animated.View style={[styles.barBackground, { opacity: barOpacity }]}>
          <View style={styles.cornerClip}>
            <View style={styles.cornerMask} />
          </View>
        </Animated.View>
        {topBar}
      </View>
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

function createScrollAnimation() {
  const scrollOffset = new Animated.Value(0);
  return {
    barOpacity: scrollOffset.interpolate({
      inputRange: BAR_FADE_RANGE,
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
    handleScroll: Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
      useNativeDriver: true,
    }),
  };
}

const useStyles = defineThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.panel },
  topBar: { position: 'absolute', zIndex: 1, width: '100%' },
  barBackground: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
    backgroundColor: palette.background,
  },
  // The inner edge of a thick rounded border draws the panel's corners below the bar.
  cornerClip: { top: '100%', height: RADIUS.panel, overflow: 'hidden' },
  cornerMask: {
    height: 4 * RADIUS.panel,
    margin: -RADIUS.panel,
    borderWidth: RADIUS.panel,
    borderRadius: 2 * RADIUS.panel,
    borderColor: palette.background,
  },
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
