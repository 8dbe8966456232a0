import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import InfoRow from '../../../components/InfoRow';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';
import type { Tone } from '../../../theme/tones';
import type { TextKey } from '../../../utils/translation';

type TopicProps = {
  icon: LucideIcon;
  tone?: Tone;
  titleKey: TextKey;
  /** A text of several lines is shown as a bulleted list. */
  textKey: TextKey;
};

const Topic = ({ icon, tone, titleKey, textKey }: TopicProps) => {
  const { getText } = useLocalization();
  const lines = getText(textKey).split('\n');

  return (
    <View style={styles.topic}>
      <InfoRow isDense icon={icon} tone={tone} title={getText(titleKey)} />
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          {lines.length > 1 && (
            <AppText aria-hidden color="secondary">
              •
            </AppText>
          )}
          <AppText color="secondary" style={styles.text}>
            {line}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  topic: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.xs },
  text: { flex: 1 },
});

export default Topic;
