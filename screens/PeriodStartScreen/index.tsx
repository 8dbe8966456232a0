import { useState } from 'react';

import AppButton from '../../components/AppButton';
import Footnote from '../../components/Footnote';
import FormScreen from '../../components/FormScreen';
import StartDatePicker from '../../components/StartDatePicker';
import { getStartDateError } from '../../domain/validation';
import { useActions, useAppState, useDevice } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../types/navigation';

const PeriodStartScreen = ({ navigation }: ScreenProps<'PeriodStart'>) => {
  const today = useAppState((state) => state.today);
  const { confirmPeriod } = useActions();
  const { playHaptic } = useDevice();
  const { getText } = useLocalization();
  const [date, setDate] = useState(today);
  const [isSaving, setIsSaving] = useState(false);

  const handleSave = async () => {
    playHaptic();
    setIsSaving(true);
    if (await confirmPeriod(date)) {
      navigation.popTo('Forecast');
    } else {
      setIsSaving(false);
    }
  };

  return (
    <FormScreen
      title={getText('checkIn.started')}
      question={getText('checkIn.dateQuestion')}
      footer={
        <AppButton
          label={getText('common.save')}
          isDisabled={getStartDateError(date, today) !== null}
          isLoading={isSaving}
          onPress={() => void handleSave()}
        />
      }
    >
      <StartDatePicker date={date} onChange={setDate} />
      <Footnote text={getText('checkIn.dateHint')} />
    </FormScreen>
  );
};

export default PeriodStartScreen;
