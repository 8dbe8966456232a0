import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, View } from 'react-native';

import PlanOption from './PlanOption';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Footnote from '../../../components/Footnote';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocalization } from '../../../hooks/useLocalization';
import type { PlansResult } from '../../../hooks/usePlans';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { defineThemedStyles, usePalette } from '../../../theme/themeContext';
import type { PlanId } from '../../../types/billing';

const PLAN_IDS: PlanId[] = ['yearly', 'monthly'];
/** The height of the two options, so that nothing moves when they arrive. */
const STATUS_HEIGHT = 152;

type PlanPickerProps = {
  plans: PlansResult;
  selectedPlan: PlanId;
  onSelect: (plan: PlanId) => void;
};

const PlanPicker = ({ plans, selectedPlan, onSelect }: PlanPickerProps) => {
  const { getText } = useLocalization();
  const palette = usePalette();
  const styles = useStyles();
  useAnnouncement(plans === 'unavailable' ? getText('paywall.unavailable') : null);

  return (
    <>
      {typeof plans === 'string' ? (
        <View style={styles.status}>
          {plans === 'loading' ? (
            <ActivityIndicator aria-hidden color={palette.primary} />
          ) : (
            <AppIcon icon={CloudOff} size="large" color={palette.textSecondary} />
          )}
          <AppText color="secondary" isCentered>
            {getText(`paywall.${plans}`)}
          </AppText>
        </View>
      ) : (
        <View role="radiogroup" style={styles.options}>
          {PLAN_IDS.map((planId) => (
            <PlanOption
              key={planId}
              planId={planId}
              plan={plans[planId]}
              isSelected={planId === selectedPlan}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
      <Footnote text={getText('paywall.freeFeatures')} />
    </>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  options: { gap: SPACING.sm },
  status: {
    minHeight: STATUS_HEIGHT,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
}));

export default PlanPicker;
