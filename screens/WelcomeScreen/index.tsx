import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import CoverIllustration from '../../components/CoverIllustration';
import InfoRow from '../../components/InfoRow';
import SheetScreen from '../../components/SheetScreen';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/navigation';

const FEATURES = [
  { key: 'forecast', icon: CloudSun },
  { key: 'plans', icon: CalendarDays },
  { key: 'privacy', icon: ShieldCheck },
] as const;

const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>) => {
  const { getText } = useLocalization();

  return (
    <SheetScreen
      header={<CoverIllustration level="good" />}
      footer={
        <>
          <AppText variant="caption" color="secondary" style={styles.disclaimer}>
            {getText('disclaimer.full')}
          </AppText>
          <AppButton
            label={getText('welcome.start')}
            onPress={() => navigation.navigate('Setup')}
          />
        </>
      }
    >
      <AppText variant="brand" color="primary">
        {getText('common.appName')}
      </AppText>
      <AppText role="heading" variant="headline">
        {getText('welcome.headline')}
      </AppText>
      <View>
        {FEATURES.map(({ key, icon }) => (
          <InfoRow
            key={key}
            isDense
            icon={icon}
            title={getText(`welcome.${key}.title`)}
            description={getText(`welcome.${key}.description`)}
          />
        ))}
      </View>
    </SheetScreen>
  );
};

const styles = StyleSheet.create({
  disclaimer: { marginBottom: SPACING.xs },
});

export default WelcomeScreen;
