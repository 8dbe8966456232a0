import { useNavigation } from '@react-navigation/native';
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
  /** `stack` has a Back button and `modal` a Close button. `home` styles title as the app's name. */
  variant?: 'stack' | 'modal' | 'home';
}>;

/** children are the trailing buttons. */
const TopBar = ({ title, variant = 'stack', children }: TopBarProps) => {
  const navigation = useNavigation();
  const { getText } = useLocalization();
  const insets = useSafeAreaInsets();
  const isHome = variant === 'home';
  const isModal = variant === 'modal';

  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      {!isHome && (
        <RoundButton
          icon={isModal ? X : ArrowLeft}
          label={getText(isModal ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={isHome ? 'brand' : 'barTitle'}
          style={[styles.title, isHome && styles.brand]}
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
