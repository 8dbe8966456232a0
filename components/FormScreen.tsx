import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import AppText from './AppText';
import TopBar from './TopBar';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

type FormScreenProps = PropsWithChildren<{
  title: string;
  question: string;
  /** Stays visible below the scrolling fields. */
  footer: ReactNode;
}>;

const FormScreen = ({ title, question, footer, children }: FormScreenProps) => {
  const bottomPadding = useBottomPadding();
  const styles = useStyles();

  return (
    <View style={styles.form}>
      <TopBar title={title} />
      <ScrollView contentContainerStyle={styles.fields}>
        <AppText role="heading" variant="headline" style={styles.question}>
          {question}
        </AppText>
        {children}
      </ScrollView>
      <View style={[styles.footer, bottomPadding]}>{footer}</View>
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  form: { flex: 1, backgroundColor: palette.panel },
  fields: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  question: { padding: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm },
}));

export default FormScreen;
