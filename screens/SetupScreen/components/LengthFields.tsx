import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import Stepper from './Stepper';
import Card from '../../../components/Card';
import StatusMessage from '../../../components/StatusMessage';
import {
  MAX_CYCLE_LENGTH,
  MAX_PERIOD_LENGTH,
  MIN_CYCLE_LENGTH,
  MIN_PERIOD_LENGTH,
} from '../../../constants/cycle';
import { changeCycleLength, changePeriodLength, type CycleForm } from '../../../domain/cycleForm';
import { getMaxPeriodLength, isValidPeriodLength } from '../../../domain/validation';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';

type LengthFieldsProps = {
  form: CycleForm;
  onChange: (form: CycleForm) => void;
};

const LengthFields = ({ form, onChange }: LengthFieldsProps) => {
  const { getText } = useLocalization();
  const { cycleLength, periodLength } = form;

  return (
    <Card>
      <Stepper
        label={getText('setup.cycleLength')}
        hint={getText('setup.cycleLengthHint')}
        value={cycleLength}
        range={[MIN_CYCLE_LENGTH, MAX_CYCLE_LENGTH]}
        onChange={(value) => onChange(changeCycleLength(form, value))}
      />
      <Divider bold />
      <Stepper
        label={getText('setup.periodLength')}
        hint={getText('setup.periodLengthHint')}
        value={periodLength}
        range={[MIN_PERIOD_LENGTH, MAX_PERIOD_LENGTH]}
        onChange={(value) => onChange(changePeriodLength(form, value))}
      />
      {form.isPeriodLowered && (
        <StatusMessage
          text={getText('setup.periodLowered', { periodLength })}
          style={styles.message}
        />
      )}
      {!isValidPeriodLength(periodLength, cycleLength) && (
        <StatusMessage
          isError
          text={getText('setup.periodTooLong', {
            cycleLength,
            maxLength: getMaxPeriodLength(cycleLength),
          })}
          style={styles.message}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
});

export default memo(LengthFields);
