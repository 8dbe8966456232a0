import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import LinkRow from '../../../components/LinkRow';
import { SPACING } from '../../../theme/metrics';

type PreferenceLinkProps = {
  icon: LucideIcon;
  label: string;
  value?: string;
  onPress: () => void;
};

const PreferenceLink = ({ icon, label, value, onPress }: PreferenceLinkProps) => (
  <LinkRow isDense icon={icon} labelParts={[label, value]} onPress={onPress}>
    <View style={styles.text}>
      <AppText variant="bodyMedium" style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="label" color="secondary">
          {value}
        </AppText>
      )}
    </View>
  </LinkRow>
);

const styles = StyleSheet.create({
  text: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});

export default PreferenceLink;
