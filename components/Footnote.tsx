import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import AppText from './AppText';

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
