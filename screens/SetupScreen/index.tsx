import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useCallback, useState } from 'react';

import LengthFields from './components/LengthFields';
import AppButton from '../../components/AppButton';
import FormScreen from '../../components/FormScreen';
import StartDatePicker from '../../components/StartDatePicker';
import StatusMessage from '../../components/StatusMessage';
import {
  applyEstimate,
  changeStartDate,
  createCycleForm,
  getCycleInput,
} from '../../domain/cycleForm';
import { useActions, useAppState, useDevice } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import type { CycleInput, IsoDate } from '../../types/cycle';
import type { ScreenProps } from '../../types/navigation';

type Outcome = 'imported' | 'importedDateOnly' | 'noRecords' | 'saveFailed';

const SetupScreen = ({ navigation, route }: ScreenProps<'Setup' | 'EditCycle'>) => {
  const profile = useAppState((state) => state.profile);
  const today = useAppState((state) => state.today);
  const canImport = useAppState((state) => state.healthAccess !== 'unavailable');
  const { importCycle, saveCycle } = useActions();
  const { playHaptic } = useDevice();
  const { getText } = useLocalization();
  const [form, setForm] = useState(() => createCycleForm(profile));
  const [pendingAction, setPendingAction] = useState<'import' | 'save' | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const isEditing = route.name === 'EditCycle';
  const validInput = getCycleInput(form, today);

  const handleDateChange = useCallback(
    (date: IsoDate) => setForm((currentForm) => changeStartDate(currentForm, date)),
    [],
  );

  const handleImport = async () => {
    setPendingAction('import');
    setOutcome(null);
    const estimate = await importCycle();
    setPendingAction(null);
    if (estimate === null) {
      setOutcome('noRecords');
    } else {
      setForm((currentForm) => applyEstimate(currentForm, estimate));
      setOutcome(estimate.cycleLength === null ? 'importedDateOnly' : 'imported');
    }
  };

  const handleSave = async (input: CycleInput) => {
    playHaptic();
    setPendingAction('save');
    setOutcome(null);
    try {
      await saveCycle(input);
      if (isEditing) {
        navigation.popTo('Forecast');
      }
    } catch {
      setPendingAction(null);
      setOutcome('saveFailed');
    }
  };

  return (
    <FormScreen
      title={getText(isEditing ? 'settings.editCycle' : 'setup.title')}
      question={getText('setup.question')}
      footer={
        <>
          {outcome && (
            <StatusMessage
              isError={outcome === 'saveFailed' || outcome === 'noRecords'}
              text={getText(`setup.${outcome}`)}
            />
          )}
          <AppButton
            label={getText('common.save')}
            isDisabled={validInput === null || pendingAction === 'import'}
            isLoading={pendingAction === 'save'}
            onPress={() => validInput && void handleSave(validInput)}
          />
        </>
      }
    >
      <StartDatePicker date={form.lastPeriodStart} onChange={handleDateChange} />
      <LengthFields form={form} onChange={setForm} />
      {canImport && (
        <AppButton
          isCompact
          variant="text"
          icon={HeartPulse}
          label={getText(pendingAction === 'import' ? 'setup.importing' : 'setup.import')}
          isLoading={pendingAction === 'import'}
          onPress={() => void handleImport()}
        />
      )}
    </FormScreen>
  );
};

export default SetupScreen;
