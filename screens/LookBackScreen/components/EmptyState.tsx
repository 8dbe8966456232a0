import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import LevelIllustration from '../../../components/LevelIllustration';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';

const ILLUSTRATION_SIZE = 200;

const EmptyState = () => {
  const { getText } = useLocalization();

  return (
    <View style={styles.emptyState}>
      <View style={styles.illustration}>
        <LevelIllustration
          level="normal"
          motifSize={ILLUSTRATION_SIZE - SPACING.xxxl}
          motifAlignment="center"
        />
      </View>
      <AppText variant="title" isCentered>
        {getText('lookBack.empty')}
      </AppText>
      <AppText color="secondary" isCentered>
        {getText('lookBack.emptyHint')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  illustration: {
    overflow: 'hidden',
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginTop: SPACING.xxxl,
    marginBottom: SPACING.lg,
    borderRadius: ILLUSTRATION_SIZE / 2,
  },
});

export default EmptyState;
