import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { SPACING } from '../theme/metrics';

type FootnoteProps = { text: string };

const Footnote = ({ text }: FootnoteProps) => (
  <AppText variant="caption" color="secondary" isCentered style={styles.footnote}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  footnote: { padding: SPACING.xs },
});

export default Footnote;
