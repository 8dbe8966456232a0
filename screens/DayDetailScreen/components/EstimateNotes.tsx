import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import IconLabel from '../../../components/IconLabel';
import { getUncertainty } from '../../../domain/uncertainty';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectProfile } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { ForecastDay } from '../../../types/cycle';

type EstimateNotesProps = { day: ForecastDay; isPast: boolean };

const EstimateNotes = ({ day, isPast }: EstimateNotesProps) => {
  const profile = useAppState(selectProfile);
  const { getText } = useLocalization();
  const uncertainty = isPast ? null : getUncertainty(profile, day.date);
  const isOvulation = day.phase === 'ovulation';

  if (!uncertainty && !isOvulation) {
    return null;
  }

  return (
    <View style={styles.notes}>
      {isOvulation && <IconLabel icon={Info} text={getText('day.ovulationNote')} />}
      {uncertainty && (
        <IconLabel icon={Info} text={getText(`uncertainty.${uncertainty}.explanation`)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});

export default EstimateNotes;
