import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import RoundButton from '../../../components/RoundButton';
import { useDevice } from '../../../hooks/useAppState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING, TOUCH_TARGET } from '../../../theme/metrics';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type StepperProps = {
  label: string;
  hint: string;
  /** A number of days. */
  value: number;
  range: [minimum: number, maximum: number];
  onChange: (value: number) => void;
};

const Stepper = ({ label, hint, value, range: [minimum, maximum], onChange }: StepperProps) => {
  const { playHaptic } = useDevice();
  const { getText } = useLocalization();
  const isLargeText = useIsLargeText();

  const stepValue = (step: number) => {
    if (value + step >= minimum && value + step <= maximum) {
      playHaptic();
      onChange(value + step);
    }
  };

  return (
    <View style={[styles.field, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" color="secondary">
          {hint}
        </AppText>
      </View>
      <View style={styles.row}>
        <RoundButton
          icon={Minus}
          variant="tonal"
          label={getText('setup.decrease', { label })}
          isDisabled={value <= minimum}
          onPress={() => stepValue(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={value}
          aria-valuetext={getText('common.dayCount', { count: value })}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={(event) =>
            stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.value}
        >
          <AppText variant="number" isCentered>
            {value}
          </AppText>
        </View>
        <RoundButton
          icon={Plus}
          variant="tonal"
          label={getText('setup.increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingLeft: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  value: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.sm },
});

export default Stepper;
