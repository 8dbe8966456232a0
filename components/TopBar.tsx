import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import RoundButton from './RoundButton';
import { useLocalization } from '../hooks/useLocalization';
import { SPACING, TOP_BAR_HEIGHT } from '../theme/metrics';

type TopBarProps = PropsWithChildren<{
  title?: string;
  /** Absent on the home screen, whose title is the app's name. */
  onBack?: () => void;
  /** Shows Close in place of Back. */
  isModal?: boolean;
}>;

/** children are the trailing buttons. */
const TopBar = ({ title, onBack, isModal, children }: TopBarProps) => {
  const { getText } = useLocalization();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      {onBack && (
        <RoundButton
          icon={isModal ? X : ArrowLeft}
          label={getText(isModal ? 'common.close' : 'common.back')}
          onPress={onBack}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={onBack ? 'barTitle' : 'brand'}
          style={[styles.title, !onBack && styles.brand]}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  brand: { paddingLeft: SPACING.sm },
});

export default TopBar;
