import { View } from 'react-native';

import AppText from '../../../components/AppText';
import SelectionIndicator from '../../../components/SelectionIndicator';
import Touchable from '../../../components/Touchable';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectIsBillingPending } from '../../../store/selectors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { defineThemedStyles } from '../../../theme/themeContext';
import type { Plan, PlanId } from '../../../types/billing';
import { joinLabelParts } from '../../../utils/displayText';

const OPTION_HEIGHT = 72;

type PlanOptionProps = {
  planId: PlanId;
  plan: Plan;
  isSelected: boolean;
  onSelect: (planId: PlanId) => void;
};

const PlanOption = ({ planId, plan, isSelected, onSelect }: PlanOptionProps) => {
  const isPending = useAppState(selectIsBillingPending);
  const localization = useLocalization();
  const { getText } = localization;
  const styles = useStyles();

  const name = getText(`subscription.${planId}`);
  const interval = getText(`paywall.${planId}.interval`);
  const trial = plan.trialDays > 0 && getText('paywall.trial', { trialDays: plan.trialDays });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabelParts(localization, [name, `${plan.price} ${interval}`, trial])}
      disabled={isPending && !isSelected}
      onPress={() => onSelect(planId)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionIndicator isSelected={isSelected} />
      <View style={styles.text}>
        <View style={styles.name}>
          <AppText variant="title">{name}</AppText>
          {trial && (
            <AppText variant="labelStrong" color="primary">
              {trial}
            </AppText>
          )}
        </View>
        <AppText variant="bodyStrong">
          {`${plan.price} `}
          <AppText variant="label" color="secondary">
            {interval}
          </AppText>
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: OPTION_HEIGHT,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
}));

export default PlanOption;
