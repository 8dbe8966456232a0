import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconTile from './IconTile';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/tones';

export type InfoRowProps = PropsWithChildren<{
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  description?: string;
  isDense?: boolean;
}>;

/** An icon tile beside a text column. children follow the title and description. */
const InfoRow = ({ icon, tone, title, description, isDense, children }: InfoRowProps) => {
  // Enlarged text needs the width of the tile, which is decorative unless it is a warning.
  const hasTile = !useIsLargeText() || tone === 'warning';

  return (
    <View style={[styles.row, isDense && styles.dense]}>
      {hasTile && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
            {title}
          </AppText>
        )}
        {description !== undefined && (
          <AppText variant="label" color="secondary">
            {description}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  dense: { paddingVertical: SPACING.sm },
  text: { flex: 1 },
});

export default InfoRow;
