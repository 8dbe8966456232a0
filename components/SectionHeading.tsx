import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { SPACING } from '../theme/metrics';

type SectionHeadingProps = { title: string };

const SectionHeading = ({ title }: SectionHeadingProps) => (
  <AppText role="heading" variant="labelStrong" color="secondary" style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  heading: { padding: SPACING.sm },
});

export default SectionHeading;
